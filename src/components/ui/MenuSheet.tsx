import {useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {IconGlyph} from './Icon';
import ListRow from './ListRow';
import Sheet, {type SheetProps} from './Sheet';

interface MenuItem {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props extends SheetProps {
  /** False entries are skipped. */
  items: (MenuItem | false)[];
}

/** Runs the chosen item after the sheet is hidden, so that it can open another modal. */
export default function MenuSheet({items, ...sheetProps}: Props): ReactElement {
  const selectedItem = useRef<MenuItem | null>(null);
  const runSelectedItem = (): void => {
    selectedItem.current?.onPress();
    selectedItem.current = null;
  };
  return (
    <Sheet {...sheetProps} onHidden={runSelectedItem}>
      <View>
        {items.map(
          item =>
            item && (
              <ListRow
                key={item.label}
                {...item}
                onPress={() => {
                  selectedItem.current = item;
                  sheetProps.onClose();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

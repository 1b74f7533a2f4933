import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ComponentProps, ReactElement} from 'react';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';

/** A row that opens another screen or a sheet. */
export default function LinkRow(
  props: Omit<ComponentProps<typeof ListRow>, 'trailing'>,
): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={<Icon glyph={ChevronRight} color="muted" />}
    />
  );
}

import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import {spacing} from '../../styles/tokens';
import Row from './Row';

/** The width of a short name at a font scale of 1. */
const MIN_TEXT_WIDTH = 104;
/** Above this scale even an icon button would wrap on a narrow phone. */
const MAX_FONT_SCALE = 1.4;

interface Props extends ViewProps {
  trailing: ReactNode;
  /** The width that `children` need besides their text, such as an avatar's. */
  leadingWidth?: number;
}

/** Shows `trailing` beside `children`, or under them if their text would get too narrow. */
export default function TrailingRow({
  trailing,
  leadingWidth = 0,
  children,
  style,
  ...viewProps
}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  const flexBasis =
    leadingWidth + MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Row
      {...viewProps}
      isWrapping
      justify="flex-end"
      style={[styles.row, style]}>
      <View style={[styles.content, {flexBasis}]}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: spacing.sm},
  content: {flexGrow: 1, flexShrink: 1},
});

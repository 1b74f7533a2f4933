import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from './tokens';

export const commonStyles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  shrink: {flexShrink: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
  gutter: {paddingHorizontal: spacing.lg},
  padded: {padding: spacing.lg},
  borderTop: {borderTopWidth: sizes.hairline, borderTopColor: colors.hairline},
  borderBottom: {
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.hairline,
  },
});

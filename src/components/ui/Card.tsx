import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../styles/tokens';

interface Props extends ViewProps {
  /** Leave it off for a card of divided rows, which pad themselves. */
  isPadded?: boolean;
}

export default function Card({
  isPadded = false,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: {gap: spacing.md, padding: spacing.lg},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Typography from './Typography';

const MAX_DISPLAYED_COUNT = 99;

interface Props {
  count: number;
  /** For a total that needs no action. */
  isMuted?: boolean;
}

/** Renders nothing for a `count` of 0. */
export default function CountBadge({
  count,
  isMuted = false,
}: Props): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[commonStyles.center, styles.badge, isMuted && styles.muted]}>
      <Typography
        variant="labelStrong"
        color={isMuted ? 'body' : 'canvas'}
        maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.tick,
    minHeight: sizes.tick,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  muted: {backgroundColor: colors.raised},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import type {IconGlyph} from './Icon';
import ListRow from './ListRow';

const THUMB_TRAVEL = sizes.tick;
const SLIDE_DURATION_MS = 150;

interface Props {
  label: string;
  description?: string;
  icon?: IconGlyph;
  value: boolean;
  onChange(value: boolean): void;
}

/** A setting that is on or off. The whole row is the switch. Its container sets the horizontal padding. */
export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: SLIDE_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, value && styles.activeThumb, slideStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.tick + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: sizes.tick,
    height: sizes.tick,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  activeThumb: {backgroundColor: colors.canvas},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, type ColorName} from '../../styles/tokens';

const TRACK_HEIGHT = 6;

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export default function ProgressBar({
  fraction,
  label,
  color = 'ink',
}: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.track,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Icon from './Icon';

export type TickState = 'empty' | 'selected' | 'done' | 'current' | 'failed';

/** The round mark of a choice or of a timeline step. */
export default function Tick({state}: {state: TickState}): ReactElement {
  const hasGlyph = state !== 'empty' && state !== 'current';
  return (
    <View style={[commonStyles.center, styles.circle, styles[state]]}>
      {hasGlyph && (
        <Icon
          glyph={state === 'failed' ? X : Check}
          size="small"
          color="canvas"
          isBold
        />
      )}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {width: sizes.tick, height: sizes.tick, borderRadius: radii.round},
  empty: {borderWidth: sizes.outline, borderColor: colors.outline},
  selected: {backgroundColor: colors.accent},
  done: {backgroundColor: colors.ink},
  current: {borderWidth: sizes.underline, borderColor: colors.accent},
  failed: {backgroundColor: colors.danger},
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});

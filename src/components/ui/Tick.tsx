import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Icon from './Icon';

export type TickState = 'empty' | 'selected' | 'done' | 'current' | 'failed';

interface Props {
  state: TickState;
  /** Tells a checkbox from a radio button. */
  isSquare?: boolean;
}

/** The mark of a choice or of a timeline step. */
export default function Tick({state, isSquare = false}: Props): ReactElement {
  const hasGlyph = state !== 'empty' && state !== 'current';
  return (
    <View
      style={[
        commonStyles.center,
        styles.circle,
        styles[state],
        isSquare && styles.square,
      ]}>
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
  square: {borderRadius: radii.tag},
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

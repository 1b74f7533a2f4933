import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Touchable from '../../ui/Touchable';

interface Props {
  isOwn?: boolean;
  /** Opens the bubble's actions, on a tap or a long press. */
  onPress?(): void;
  children: ReactNode;
}

export default function Bubble({
  isOwn = false,
  onPress,
  children,
}: Props): ReactElement {
  const style = [styles.bubble, isOwn && styles.own];
  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  own: {alignSelf: 'flex-end', backgroundColor: colors.accentWash},
});

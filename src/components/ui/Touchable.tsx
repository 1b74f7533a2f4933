import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {opacities, sizes} from '../../styles/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** A touch target of at least 44 points that shows when it is pressed. */
export default function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={onPress && (() => onPress())}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
});

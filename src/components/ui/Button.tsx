import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, opacities, radii, sizes, spacing} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: {background: 'ink', foreground: 'canvas'},
  secondary: {background: 'raised', foreground: 'ink'},
  outline: {background: 'transparent', foreground: 'ink'},
  text: {background: 'transparent', foreground: 'body'},
  danger: {background: 'dangerWash', foreground: 'danger'},
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        size === 'large' && styles.large,
        variant === 'outline' && styles.outline,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && icon && <Icon glyph={icon} color={foreground} />}
      <Typography
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={commonStyles.shrink}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: {minHeight: sizes.control},
  outline: {borderWidth: sizes.hairline, borderColor: colors.outline},
  disabled: {opacity: opacities.disabled},
});

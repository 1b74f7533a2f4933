import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastOutlet} from '../../hooks/core/useToast';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Typography from './Typography';

/** Shows the current toast. Render one at the root and one in each modal. */
export default function Toast(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastOutlet();
  if (!toast) {
    return null;
  }
  const {message, isError} = toast;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        isError && styles.error,
        {top: insets.top + sizes.control},
      ]}>
      <Typography variant="bodyStrong" color="canvas">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  error: {backgroundColor: colors.danger},
});

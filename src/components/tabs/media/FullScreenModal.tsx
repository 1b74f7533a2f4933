import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalPresence} from '../../../hooks/core/useModalPresence';
import {colors, radii, spacing} from '../../../styles/tokens';
import IconButton from '../../ui/IconButton';
import Toast from '../../ui/Toast';

interface Props {
  /** Read by screen readers. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

export default function FullScreenModal({
  label,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  useModalPresence(true, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[
          styles.content,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        {children}
        <View style={[styles.closeButton, {top: insets.top + spacing.sm}]}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, overflow: 'hidden', backgroundColor: colors.canvas},
  closeButton: {
    position: 'absolute',
    left: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});

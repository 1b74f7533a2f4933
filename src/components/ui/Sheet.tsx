import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalPresence} from '../../hooks/core/useModalPresence';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Footer from './Footer';
import IconButton from './IconButton';
import ScrollContent from './ScrollContent';
import Toast from './Toast';
import Typography from './Typography';

const ANIMATION = {duration: 180};
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

interface Props extends SheetProps {
  /** Called after the sheet has left the screen, when iOS can present another modal. */
  onHidden?(): void;
  /** Gives the sheet its maximum height and no scroll view, for content that is a list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export default function Sheet({
  title,
  isOpen,
  onClose,
  onHidden,
  isFullHeight = false,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(isOpen);
  const offset = useSharedValue(height);
  useModalPresence(isOpen, onClose);
  if (isOpen && !isVisible) {
    setIsVisible(true);
  }

  const hideModal = useEffectEvent(() => {
    setIsVisible(false);
    if (Platform.OS !== 'ios') {
      onHidden?.();
    }
  });
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    offset.value = withTiming(isOpen ? 0 : height, ANIMATION);
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => hideModal(), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isVisible, height, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({translationY}) => {
      offset.value = Math.max(0, translationY);
    })
    .onEnd(({translationY}) => {
      offset.value = withTiming(0, ANIMATION);
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.value / height,
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onHidden : undefined}>
      <GestureHandlerRootView style={commonStyles.fill}>
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={commonStyles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {paddingTop: insets.top + sizes.header}]}>
          <Animated.View
            style={[
              styles.panel,
              isFullHeight && styles.fullHeight,
              {paddingBottom: insets.bottom},
              panelStyle,
            ]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Typography role="heading" variant="title" style={styles.title}>
                  {title}
                </Typography>
              </View>
            </GestureDetector>
            <View style={styles.closeButton}>
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {isFullHeight ? (
              children
            ) : (
              <ScrollContent>{children}</ScrollContent>
            )}
            {footer && <Footer>{footer}</Footer>}
          </Animated.View>
        </KeyboardAvoidingView>
        {isOpen && <Toast />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: {flexGrow: 1},
  header: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.chip,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  title: {marginRight: sizes.touchTarget},
  closeButton: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.xs,
    zIndex: 1,
  },
});

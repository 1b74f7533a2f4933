import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_CLIP_SECONDS} from '../../../../domain/media/limits';
import {usePlatform} from '../../../hooks/core/usePlatform';
import {useCameraCapture} from '../../../hooks/media/useCameraCapture';
import type {CameraSession} from '../../../hooks/media/useMediaPicker';
import {commonStyles} from '../../../styles/commonStyles';
import {
  avatarSizes,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../../styles/tokens';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Hint from '../../ui/Hint';
import IconButton from '../../ui/IconButton';
import Touchable from '../../ui/Touchable';
import FullScreenModal from './FullScreenModal';
import RecordingProgress from './RecordingProgress';

export default function CameraModal({
  kind,
  onCapture,
  onClose,
}: CameraSession): ReactElement {
  const {t} = useTranslation();
  const {Viewfinder} = usePlatform().media.camera;
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const {viewfinderRef, status, onReady, onError, pressShutter} =
    useCameraCapture(kind, onCapture);
  const isRecording = status === 'recording';
  const isShutterDisabled = status !== 'ready' && !isRecording;
  return (
    <FullScreenModal label={t('media.camera.title')} onClose={onClose}>
      <View style={commonStyles.fill}>
        <Viewfinder
          ref={viewfinderRef}
          kind={kind}
          facing={facing}
          onReady={onReady}
          onError={onError}
        />
      </View>
      <Column gap="lg" style={commonStyles.padded}>
        <View style={styles.status}>
          {status === 'failed' && (
            <ErrorText message={t('refusals.cameraUnavailable')} />
          )}
          {isRecording && <RecordingProgress />}
          {kind === 'video' && status === 'ready' && (
            <Hint
              isCentered
              icon={Timer}
              text={t('media.camera.limit', {maxSeconds: MAX_CLIP_SECONDS})}
            />
          )}
        </View>
        <View style={commonStyles.center}>
          <Touchable
            aria-label={t(
              isRecording ? 'media.camera.stop' : `media.capture.${kind}`,
            )}
            disabled={isShutterDisabled}
            onPress={pressShutter}
            style={[styles.shutter, isShutterDisabled && styles.disabled]}>
            <View
              style={[
                styles.shutterFill,
                kind === 'video' && styles.videoFill,
                isRecording && styles.stopFill,
              ]}
            />
          </Touchable>
          {!isRecording && (
            <View style={styles.switchButton}>
              <IconButton
                icon={SwitchCamera}
                label={t('media.camera.switch')}
                onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
              />
            </View>
          )}
        </View>
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  status: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  shutter: {
    width: avatarSizes.profile,
    height: avatarSizes.profile,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.ink,
    borderRadius: radii.round,
  },
  disabled: {opacity: opacities.disabled},
  shutterFill: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
  },
  videoFill: {backgroundColor: colors.danger},
  stopFill: {margin: spacing.md, borderRadius: radii.tag},
  switchButton: {position: 'absolute', right: spacing.lg},
});

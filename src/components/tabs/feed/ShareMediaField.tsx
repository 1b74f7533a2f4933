import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {VisualKind} from '../../../../domain/media/types';
import type {MediaPickerState} from '../../../hooks/media/useMediaPicker';
import type {PreparedFile} from '../../../services/media/prepareFile';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import IconButton from '../../ui/IconButton';
import Typography from '../../ui/Typography';
import CameraModal from '../media/CameraModal';
import FilePreview from '../media/FilePreview';
import MediaError from '../media/MediaError';

interface Props {
  kind: VisualKind;
  file: PreparedFile | null;
  picker: MediaPickerState;
  isDisabled: boolean;
  onRemove(): void;
}

export default function ShareMediaField({
  kind,
  file,
  picker,
  isDisabled,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (file) {
    return (
      <View>
        <FilePreview file={file} />
        {!isDisabled && (
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t(`media.remove.${kind}`)}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
    );
  }
  return (
    <>
      <MediaError refusal={picker.refusal} />
      <Column gap="md" style={styles.sources}>
        {picker.isPreparing ? (
          <>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Typography role="status" color="muted" align="center">
              {t('feed.compose.preparing')}
            </Typography>
          </>
        ) : (
          <>
            <Button
              variant="secondary"
              icon={kind === 'photo' ? Camera : Video}
              label={t(`media.capture.${kind}`)}
              onPress={picker.openCamera}
            />
            <Button
              variant="secondary"
              icon={Images}
              label={t('media.pickFromLibrary')}
              onPress={picker.pickFromLibrary}
            />
          </>
        )}
      </Column>
      {picker.camera && <CameraModal {...picker.camera} />}
    </>
  );
}

const styles = StyleSheet.create({
  sources: {
    justifyContent: 'center',
    minHeight: 4 * sizes.touchTarget,
    padding: spacing.xxl,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {isTransientRefusal} from '../../../../domain/refusal';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useMediaPicker} from '../../../hooks/media/useMediaPicker';
import {useUpload} from '../../../hooks/media/useUpload';
import {commonStyles} from '../../../styles/commonStyles';
import Avatar from '../../ui/Avatar';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import MenuSheet from '../../ui/MenuSheet';
import ProgressBar from '../../ui/ProgressBar';
import Row from '../../ui/Row';
import CameraModal from './CameraModal';
import MediaError from './MediaError';

interface Props {
  profile: Pick<ProfileSummary, 'displayName' | 'photoUrl'>;
  label: string;
  /** Receives the URL of the finished upload, or null when the user removes the photo. */
  onChange(photoUrl: string | null): void;
  isSaving?: boolean;
  error?: string;
}

/** Picks, resizes and uploads a profile photo or a club's logo. */
export default function PhotoField({
  profile,
  label,
  onChange,
  isSaving = false,
  error,
}: Props): ReactElement {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const upload = useUpload(url => onChange(url));
  const picker = useMediaPicker('avatar', upload.start);
  const hasPhoto = profile.photoUrl !== null;
  return (
    <Field label={label} error={error}>
      <Row gap="lg">
        <Avatar profile={profile} size="profile" />
        {upload.progress === null ? (
          <Button
            variant="secondary"
            size="small"
            icon={Camera}
            label={t(hasPhoto ? 'media.changePhoto' : 'media.addPhoto')}
            isLoading={isSaving || picker.isPreparing}
            onPress={menu.open}
            style={commonStyles.shrink}
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('media.cancelUpload')}
            onPress={upload.cancel}
            style={commonStyles.shrink}
          />
        )}
      </Row>
      {upload.progress !== null && (
        <ProgressBar
          fraction={upload.progress}
          label={t('media.uploading.photo')}
          color="accent"
        />
      )}
      <MediaError refusal={picker.refusal ?? upload.refusal} />
      {upload.refusal && isTransientRefusal(upload.refusal) && (
        <Button
          variant="outline"
          size="small"
          label={t('common.retry')}
          onPress={upload.retry}
        />
      )}
      <MenuSheet
        title={label}
        isOpen={menu.isOpen}
        onClose={menu.close}
        items={[
          {
            label: t('media.capture.photo'),
            icon: Camera,
            onPress: picker.openCamera,
          },
          {
            label: t('media.pickFromLibrary'),
            icon: Images,
            onPress: picker.pickFromLibrary,
          },
          hasPhoto && {
            label: t('media.remove.photo'),
            icon: Trash,
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
      {picker.camera && <CameraModal {...picker.camera} />}
    </Field>
  );
}

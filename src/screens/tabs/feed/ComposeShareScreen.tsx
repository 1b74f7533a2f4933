import type {StaticScreenProps} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Image from 'lucide-react-native/icons/image';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Timer from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SHARE_KINDS} from '../../../../domain/feed/types';
import {MAX_CLIP_SECONDS, MAX_MEGABYTES} from '../../../../domain/media/limits';
import ShareMediaField from '../../../components/tabs/feed/ShareMediaField';
import ShareTextField from '../../../components/tabs/feed/ShareTextField';
import UploadProgress from '../../../components/tabs/feed/UploadProgress';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormError from '../../../components/ui/FormError';
import Header from '../../../components/ui/Header';
import Hint from '../../../components/ui/Hint';
import ProfileRow from '../../../components/ui/ProfileRow';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useShareForm} from '../../../hooks/feed/useShareForm';

const KIND_ICONS = {photo: Image, video: Video, text: Type};

type Props = StaticScreenProps<{draftSequence: number} | undefined>;

export default function ComposeShareScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const profile = useOwnProfile();
  const {form, kind, file, picker, isPending, sendingEntry, ...actions} =
    useShareForm(route.params?.draftSequence);
  const isUploading = file !== null && sendingEntry?.payload.mediaUrl === null;
  return (
    <Screen
      header={<Header hasCloseButton title={t('feed.compose.title')} />}
      footer={
        <>
          <FormError control={form.control} />
          {sendingEntry && <UploadProgress entry={sendingEntry} />}
          {isUploading ? (
            <Button
              variant="secondary"
              label={t('media.cancelUpload')}
              onPress={actions.cancelUpload}
            />
          ) : (
            <Button
              label={t('common.share')}
              isLoading={isPending}
              isDisabled={picker.isPreparing}
              onPress={actions.submit}
            />
          )}
        </>
      }>
      <SegmentTabs
        value={kind}
        onChange={actions.selectKind}
        segments={SHARE_KINDS.map(value => ({
          value,
          label: t(`feed.compose.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      <ScrollContent keyboardDismissMode="interactive">
        <ProfileRow
          profile={profile}
          avatarSize="feed"
          subtitle={t(
            profile.isMinor
              ? 'feed.compose.minorAudience'
              : 'feed.compose.audience',
          )}
        />
        <ShareTextField
          control={form.control}
          isCaption={kind !== 'text'}
          isDisabled={isPending}
        />
        {kind !== 'text' && (
          <ShareMediaField
            kind={kind}
            file={file}
            picker={picker}
            isDisabled={isPending}
            onRemove={actions.removeFile}
          />
        )}
        <Column>
          {kind === 'video' && (
            <Hint
              icon={Timer}
              text={t('feed.compose.clipHint', {
                maxSeconds: MAX_CLIP_SECONDS,
                maxMegabytes: MAX_MEGABYTES.video,
              })}
            />
          )}
          {kind !== 'text' && (
            <Hint icon={MapPinOff} text={t('feed.compose.locationHint')} />
          )}
          <Hint icon={CloudOff} text={t('feed.compose.offlineHint')} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

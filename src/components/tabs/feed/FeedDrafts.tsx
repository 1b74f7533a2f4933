import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useRefusedLikeCleanup} from '../../../hooks/feed/useDraftCleanup';
import {useCommentDrafts, useShareDrafts} from '../../../hooks/feed/useDrafts';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import Typography from '../../ui/Typography';
import FilePreview from '../media/FilePreview';
import DraftStatus from './DraftStatus';
import UploadProgress from './UploadProgress';

const ROW_STYLE = [commonStyles.padded, commonStyles.borderBottom];

/** Unsent shares, and refused comments, whose share may no longer open. */
export default function FeedDrafts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const shareDrafts = useShareDrafts();
  const refusedComments = useCommentDrafts().filter(
    ({refusal}) => refusal !== null,
  );
  useRefusedLikeCleanup();
  return (
    <>
      {shareDrafts.map(entry => {
        const {text, file, mediaUrl} = entry.payload;
        return (
          <Column key={entry.sequence} style={ROW_STYLE}>
            <ProfileRow
              profile={profile}
              avatarSize="feed"
              subtitle={t('feed.draft.share')}
            />
            {text !== '' && <Typography color="body">{text}</Typography>}
            {file && <FilePreview file={file} />}
            <UploadProgress entry={entry} />
            <DraftStatus
              entry={entry}
              hasUnfinishedUpload={file !== null && mediaUrl === null}
              onEdit={() =>
                navigation.navigate('ComposeShare', {
                  draftSequence: entry.sequence,
                })
              }
            />
          </Column>
        );
      })}
      {refusedComments.map(entry => (
        <Column key={entry.sequence} style={ROW_STYLE}>
          <ProfileRow
            profile={profile}
            avatarSize="feed"
            subtitle={t('feed.draft.comment')}
          />
          <Typography color="body">{entry.payload.text}</Typography>
          <DraftStatus
            entry={entry}
            onEdit={() =>
              navigation.navigate('Comments', {shareId: entry.payload.shareId})
            }
          />
        </Column>
      ))}
    </>
  );
}

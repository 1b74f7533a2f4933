import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CommentThread from '../../../components/tabs/feed/CommentThread';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useShare} from '../../../hooks/feed/useComments';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function CommentsScreen({
  route,
}: StaticScreenProps<{shareId: string}>): ReactElement {
  const {t} = useTranslation();
  const {shareId} = route.params;
  const shareState = useShare(shareId);
  useMarkNoticesRead('share', shareId);
  return (
    <Screen header={<Header title={t('feed.comments.title')} />}>
      <ResourceView state={shareState}>
        {item => <CommentThread item={item} />}
      </ResourceView>
    </Screen>
  );
}

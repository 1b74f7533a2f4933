import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  Comment,
  CommentListItem,
  ShareListItem,
} from '../../../../domain/feed/types';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useNow} from '../../../hooks/core/useNow';
import {useCommentForm} from '../../../hooks/feed/useCommentForm';
import {useComments} from '../../../hooks/feed/useComments';
import {useCommentDrafts} from '../../../hooks/feed/useDrafts';
import {useItemMenu} from '../../../hooks/feed/useItemMenu';
import {spacing} from '../../../styles/tokens';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import CommentBubble from './CommentBubble';
import CommentForm from './CommentForm';
import CommentMenu from './CommentMenu';
import CommentRow from './CommentRow';
import DraftStatus from './DraftStatus';
import ShareMenu from './ShareMenu';
import ShareRow from './ShareRow';

/** A share, its comments from newest to oldest, and the comment field. */
export default function CommentThread({
  item,
}: {
  item: ShareListItem;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const now = useNow();
  const {share} = item;
  const comments = useComments(share.id);
  const drafts = useCommentDrafts().filter(
    ({payload}) => payload.shareId === share.id,
  );
  const shareMenu = useDisclosure();
  const commentMenu = useItemMenu<Comment>();
  const listRef = useRef<FlashListRef<CommentListItem>>(null);
  const shareHeight = useRef(0);
  const {editDraft, ...formState} = useCommentForm(item, () =>
    listRef.current?.scrollToOffset({
      offset: shareHeight.current,
      animated: true,
    }),
  );

  const header = (
    <>
      <View
        onLayout={({nativeEvent}) => {
          shareHeight.current = nativeEvent.layout.height;
        }}>
        <ShareRow
          item={item}
          onOpenMenu={shareMenu.open}
          onPressComments={() => formState.form.setFocus('text')}
        />
      </View>
      {drafts.map(entry => (
        <CommentBubble
          key={entry.sequence}
          author={profile}
          text={entry.payload.text}>
          <DraftStatus entry={entry} onEdit={() => editDraft(entry)} />
        </CommentBubble>
      ))}
    </>
  );
  return (
    <>
      <PagedList
        ref={listRef}
        state={comments}
        ListHeaderComponent={header}
        emptyState={
          drafts.length > 0 ? (
            <View />
          ) : (
            <EmptyState
              icon={MessageSquare}
              title={t('feed.comments.empty')}
              message={t('feed.comments.emptyHint')}
            />
          )
        }
        keyExtractor={({comment}) => comment.id}
        renderItem={row => (
          <CommentRow item={row.item} now={now} onOpenMenu={commentMenu.open} />
        )}
        contentContainerStyle={styles.list}
      />
      <CommentForm {...formState} />
      <ShareMenu
        share={share}
        isOpen={shareMenu.isOpen}
        onClose={shareMenu.close}
        onDeleted={navigation.goBack}
      />
      {commentMenu.item && (
        <CommentMenu
          key={commentMenu.item.id}
          comment={commentMenu.item}
          shareAuthorId={share.authorId}
          isOpen={commentMenu.isOpen}
          onClose={commentMenu.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: spacing.md},
});

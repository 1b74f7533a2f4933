import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Comment, CommentListItem} from '../../../../domain/feed/types';
import {formatElapsedTime} from '../../../utils/formatTime';
import IconButton from '../../ui/IconButton';
import HiddenNotice from '../moderation/HiddenNotice';
import CommentBubble from './CommentBubble';

interface Props {
  item: CommentListItem;
  now: number;
  onOpenMenu(comment: Comment): void;
}

function CommentRow({
  item: {comment, author},
  now,
  onOpenMenu,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <CommentBubble
      author={author}
      text={comment.text}
      timeLabel={formatElapsedTime(comment.createdAt, now)}
      trailing={
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t('feed.menu.comment.open')}
          onPress={() => onOpenMenu(comment)}
        />
      }>
      {comment.hidden && (
        <HiddenNotice target={{targetType: 'comment', targetId: comment.id}} />
      )}
    </CommentBubble>
  );
}

export default memo(CommentRow);

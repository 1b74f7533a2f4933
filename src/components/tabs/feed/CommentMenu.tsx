import type {ReactElement} from 'react';
import type {Comment} from '../../../../domain/feed/types';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useDeleteComment} from '../../../hooks/feed/useDeletion';
import ContentMenu from './ContentMenu';

interface Props {
  comment: Comment;
  shareAuthorId: string;
  isOpen: boolean;
  onClose(): void;
}

export default function CommentMenu({
  comment,
  shareAuthorId,
  ...sheetProps
}: Props): ReactElement {
  const account = useAccount();
  const deleteComment = useDeleteComment(comment);
  return (
    <ContentMenu
      {...sheetProps}
      contentType="comment"
      content={comment}
      canDelete={[comment.authorId, shareAuthorId].includes(account.id)}
      onDelete={deleteComment}
    />
  );
}

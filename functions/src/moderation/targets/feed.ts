import type {Share} from '../../../../domain/feed/types';
import type {Content} from '../../../../domain/moderation/types';
import {readDocument} from '../../core/firestore';
import {enqueueCommentRecount} from '../../feed/commentCount';
import {getCommentRef, getShareRef} from '../../feed/store';
import {canViewAuthors} from './authorAccess';
import type {TargetLoader} from './types';

function toShareContent({
  authorId,
  kind,
  text,
  mediaUrl,
  createdAt,
}: Share): Content {
  return {
    authorId,
    text,
    media: kind !== 'text' && mediaUrl ? {kind, url: mediaUrl} : null,
    createdAt,
  };
}

export const loadShare: TargetLoader = async (
  context,
  transaction,
  shareId,
) => {
  const reference = getShareRef(context.db, shareId);
  const share = await readDocument(transaction, reference);
  if (!share) {
    return null;
  }
  return {
    content: toShareContent(share),
    isHidden: share.hidden,
    checkCallerAccess: () =>
      canViewAuthors(context, transaction, [share.authorId]),
    writeHidden: hidden => transaction.update(reference, {hidden}),
  };
};

export const loadComment: TargetLoader = async (
  context,
  transaction,
  commentId,
) => {
  const reference = getCommentRef(context.db, commentId);
  const comment = await readDocument(transaction, reference);
  const share =
    comment &&
    (await readDocument(transaction, getShareRef(context.db, comment.shareId)));
  if (!comment || !share) {
    return null;
  }
  const {authorId, text, createdAt} = comment;
  return {
    content: {authorId, text, media: null, createdAt},
    isHidden: comment.hidden,
    async checkCallerAccess() {
      const isShareVisible =
        !share.hidden || share.authorId === context.callerId;
      return (
        isShareVisible &&
        canViewAuthors(context, transaction, [share.authorId, authorId])
      );
    },
    readPrecedingContent: async () => [toShareContent(share)],
    writeHidden(hidden) {
      transaction.update(reference, {hidden});
      enqueueCommentRecount(context, transaction, share.id);
    },
  };
};

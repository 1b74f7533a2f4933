import {toViewer} from '../../../domain/accounts/access';
import type {Page} from '../../../domain/command';
import type {CommandResult, ParsedInput} from '../../../domain/commands';
import type {Comment, CommentListItem} from '../../../domain/feed/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import {excludeBlocked, excludeBlockers} from '../blocks/exclusions';
import type {CallerContext, Context} from '../core/context';
import {readDocument} from '../core/firestore';
import {readPage} from '../core/pagination';
import {consumeRateLimit} from '../core/rateLimits';
import {writeNotice} from '../notices/writeNotice';
import {readVisibleProfiles} from '../profiles/visibility';
import {readCallerAsAuthor, readVisibleShare} from './access';
import {getCommentRef, getComments, getShareRef} from './store';

export function addComment(
  context: CallerContext,
  {commentId, shareId, text}: ParsedInput<'addComment'>,
): Promise<CommandResult<'addComment'>> {
  const {db, callerId, now} = context;
  return db.runTransaction(async transaction => {
    const author = await readCallerAsAuthor(context, transaction);
    const existingComment = await readDocument(
      transaction,
      getCommentRef(db, commentId),
    );
    const {share, author: shareAuthor} = await readVisibleShare(
      context,
      shareId,
      transaction,
    );
    if (existingComment) {
      if (existingComment.authorId !== callerId) {
        throw new Refusal('permissionDenied');
      }
      return {
        item: {comment: existingComment, author},
        commentCount: share.commentCount,
      };
    }
    if (author.isMinor || shareAuthor.isMinor) {
      assertNoSocialHandles({text});
    }
    await consumeRateLimit(context, transaction, {
      name: 'comments',
      subjectId: callerId,
    });
    const comment: Comment = {
      id: commentId,
      shareId,
      authorId: callerId,
      text,
      hidden: false,
      createdAt: now,
    };
    const commentCount = share.commentCount + 1;
    transaction.set(getCommentRef(db, commentId), comment);
    transaction.update(getShareRef(db, shareId), {commentCount});
    writeNotice(context, transaction, {
      recipientId: share.authorId,
      kind: 'commentReceived',
      actorId: callerId,
      targetId: shareId,
    });
    return {item: {comment, author}, commentCount};
  });
}

export function deleteComment(
  {db, callerId}: Context & {callerId: string},
  {commentId}: ParsedInput<'deleteComment'>,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const comment = await readDocument(
      transaction,
      getCommentRef(db, commentId),
    );
    if (!comment) {
      return;
    }
    const shareRef = getShareRef(db, comment.shareId);
    const share = await readDocument(transaction, shareRef);
    if (comment.authorId !== callerId && share?.authorId !== callerId) {
      throw new Refusal('permissionDenied');
    }
    transaction.delete(getCommentRef(db, commentId));
    if (share && !comment.hidden) {
      transaction.update(shareRef, {commentCount: share.commentCount - 1});
    }
  });
}

/**
 * Newest first. A hidden comment is returned to its author alone. So is one across
 * a block with the share's author, who can no longer see, report or delete it.
 */
export async function listComments(
  context: CallerContext,
  {shareId, cursor}: ParsedInput<'listComments'>,
): Promise<Page<CommentListItem>> {
  const {db, caller} = context;
  const [{items: comments, nextCursor}, {share}] = await Promise.all([
    readPage(getComments(db).where('shareId', '==', shareId), {
      orderBy: 'createdAt',
      direction: 'desc',
      cursor,
    }),
    readVisibleShare(context, shareId),
  ]);
  const authorIds = comments.map(({authorId}) => authorId);
  const [profiles, unblockedIds] = await Promise.all([
    readVisibleProfiles(db, toViewer(caller), authorIds),
    excludeBlockers(db, share.authorId, authorIds).then(ids =>
      excludeBlocked(db, share.authorId, ids),
    ),
  ]);
  const items = comments.flatMap(comment => {
    const author = profiles.get(comment.authorId);
    const isPublic = !comment.hidden && unblockedIds.includes(comment.authorId);
    return author && (isPublic || comment.authorId === caller.id)
      ? {comment, author: toProfileSummary(author)}
      : [];
  });
  return {items, nextCursor};
}

import type {Transaction} from 'firebase-admin/firestore';
import {isMinorAt} from '../../../domain/age';
import type {ParsedInput} from '../../../domain/commands';
import {assertCompleteShare} from '../../../domain/feed/share';
import type {Share, ShareListItem} from '../../../domain/feed/types';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext, Context} from '../core/context';
import {deleteQuery, readDocument, readDocuments} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import {consumeRateLimit} from '../core/rateLimits';
import {
  attachUpload,
  readAttachableUpload,
  releaseUpload,
} from '../media/attachments';
import {getNotices} from '../notices/store';
import {readCallerAsAuthor} from './access';
import {fanOutJob} from './fanOut';
import {
  getComments,
  getLikeMarkers,
  getLikes,
  getPointers,
  getShareRef,
  getTombstoneRef,
  writePointer,
} from './store';

async function insertShare(
  context: CallerContext,
  transaction: Transaction,
  {shareId, kind, text, mediaUrl}: ParsedInput<'createShare'>,
): Promise<Share> {
  const {db, caller, now} = context;
  const wasAuthorMinor = isMinorAt(caller.birthDate, now);
  assertCompleteShare({kind, text}, mediaUrl !== null);
  if (wasAuthorMinor) {
    assertNoSocialHandles({text});
  }
  const upload =
    kind !== 'text' && mediaUrl !== null
      ? await readAttachableUpload(context, transaction, {
          url: mediaUrl,
          kind,
          usage: {type: 'share', shareId},
        })
      : null;
  await consumeRateLimit(context, transaction, {
    name: 'shares',
    subjectId: caller.id,
  });
  const share: Share = {
    id: shareId,
    authorId: caller.id,
    kind,
    text,
    mediaUrl,
    durationSec: upload?.durationSec ?? null,
    aspectRatio: upload?.aspectRatio ?? null,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
    wasAuthorMinor,
    createdAt: now,
  };
  transaction.set(getShareRef(db, shareId), share);
  if (upload) {
    attachUpload(context, transaction, upload);
  }
  writePointer(db, transaction, caller.id, share);
  enqueueJob(context, transaction, fanOutJob, {shareId, authorId: caller.id});
  return share;
}

export function createShare(
  context: CallerContext,
  input: ParsedInput<'createShare'>,
): Promise<ShareListItem> {
  const {db, callerId} = context;
  return db.runTransaction(async transaction => {
    const author = await readCallerAsAuthor(context, transaction);
    const [existingShare, tombstone] = await readDocuments(transaction, [
      getShareRef(db, input.shareId),
      getTombstoneRef(db, input.shareId),
    ]);
    if (tombstone || (existingShare && existingShare.authorId !== callerId)) {
      throw new Refusal('shareNotAvailable');
    }
    const share =
      existingShare ?? (await insertShare(context, transaction, input));
    return {share, author, isLiked: false};
  });
}

/** Deletes what refers to a deleted share. A repeated run continues with what remains. */
export const shareCleanupJob: JobDefinition<{shareId: string}> = {
  kind: 'shareCleanup',
  async runPage({db}, {shareId}) {
    await deleteQuery(getComments(db).where('shareId', '==', shareId));
    await deleteQuery(getLikes(db).where('shareId', '==', shareId));
    await deleteQuery(getLikeMarkers(db).where('shareId', '==', shareId));
    await deleteQuery(
      getNotices(db)
        .where('targetId', '==', shareId)
        .where('kind', 'in', ['likeReceived', 'commentReceived']),
    );
    return null;
  },
};

export function deleteShare(
  context: Context & {callerId: string},
  {shareId}: ParsedInput<'deleteShare'>,
): Promise<void> {
  const {db, callerId, now} = context;
  return db.runTransaction(async transaction => {
    const share = await readDocument(transaction, getShareRef(db, shareId));
    if (!share) {
      return;
    }
    if (share.authorId !== callerId) {
      throw new Refusal('permissionDenied');
    }
    transaction.delete(getShareRef(db, shareId));
    transaction.delete(getPointers(db, callerId).doc(shareId));
    transaction.set(getTombstoneRef(db, shareId), {deletedAt: now});
    releaseUpload(context, transaction, share.mediaUrl);
    enqueueJob(context, transaction, fanOutJob, {shareId, authorId: callerId});
    enqueueJob(context, transaction, shareCleanupJob, {shareId});
  });
}

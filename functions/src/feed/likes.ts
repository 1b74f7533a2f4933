import {FieldValue} from 'firebase-admin/firestore';
import type {Like} from '../../../domain/feed/types';
import {getAccountRef} from '../accounts/store';
import type {TriggerHandler} from '../core/area';
import type {Context} from '../core/context';
import {readDocuments} from '../core/firestore';
import {writeNotice} from '../notices/writeNotice';
import {getLikeMarkers, getLikeRef, getShareRef} from './store';

/** Makes the share's `likeCount` agree with whether the like exists now. Idempotent. */
export async function syncLikeCount(
  context: Context,
  {shareId, userId}: Like,
): Promise<void> {
  const {db} = context;
  const shareRef = getShareRef(db, shareId);
  const likeRef = getLikeRef(db, {shareId, userId});
  const markerRef = getLikeMarkers(db).doc(likeRef.id);
  // Reading the share inside the transaction would make simultaneous likes deadlock on it.
  // If it is deleted after this read, the update fails and the retried trigger returns here.
  const [share, account] = await readDocuments(db, [
    shareRef,
    getAccountRef(db, userId),
  ]);
  if (!share) {
    return;
  }
  await db.runTransaction(async transaction => {
    const [like, marker] = await readDocuments(transaction, [
      likeRef,
      markerRef,
    ]);
    const isLiked = like !== undefined;
    if (isLiked === (marker?.isCounted ?? false)) {
      return;
    }
    transaction.update(shareRef, {
      likeCount: FieldValue.increment(isLiked ? 1 : -1),
    });
    transaction.set(markerRef, {shareId, userId, isCounted: isLiked});
    if (!marker && account?.accountState === 'active') {
      writeNotice(context, transaction, {
        recipientId: share.authorId,
        kind: 'likeReceived',
        actorId: userId,
        targetId: shareId,
      });
    }
  });
}

export const handleLikeWrite: TriggerHandler = (context, {before, after}) =>
  syncLikeCount(context, (after ?? before) as Like);

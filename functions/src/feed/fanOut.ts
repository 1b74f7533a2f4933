import type {Firestore} from 'firebase-admin/firestore';
import type {Follow} from '../../../domain/profiles/types';
import type {TriggerHandler} from '../core/area';
import {
  readDocument,
  readDocuments,
  readFanOutPage,
  readQuery,
} from '../core/firestore';
import type {JobDefinition} from '../core/jobs';
import {getFollowRef, getFollows} from '../profiles/store';
import {getPointers, getShareRef, getShares, writePointer} from './store';

const BACKFILL_SHARE_COUNT = 20;
const REMOVAL_PAGE_SIZE = 300;

/** Writes a share's pointer to each follower's feed, or deletes it if the share no longer exists. */
export const fanOutJob: JobDefinition<{shareId: string; authorId: string}> = {
  kind: 'shareFanOut',
  async runPage({db}, {shareId, authorId}, cursor) {
    const {items, nextCursor} = await readFanOutPage(
      getFollows(db).where('followeeId', '==', authorId),
      cursor,
    );
    // The follows are read again in the transaction, so that a concurrent unfollow leaves no pointer.
    await db.runTransaction(async transaction => {
      const [share, ...follows] = await readDocuments(transaction, [
        getShareRef(db, shareId),
        ...items.map(({followerId}) => getFollowRef(db, followerId, authorId)),
      ]);
      items.forEach(({followerId}, index) => {
        if (share && follows[index]) {
          writePointer(db, transaction, followerId, share);
        } else {
          transaction.delete(getPointers(db, followerId).doc(shareId));
        }
      });
    });
    return nextCursor;
  },
};

/** Back-fills the feed if the follow exists, and otherwise removes one page of pointers. */
function syncFollowPointers(
  db: Firestore,
  {followerId, followeeId}: Follow,
): Promise<{isComplete: boolean}> {
  return db.runTransaction(async transaction => {
    if (
      await readDocument(transaction, getFollowRef(db, followerId, followeeId))
    ) {
      const shares = await readQuery(
        getShares(db)
          .where('authorId', '==', followeeId)
          .orderBy('createdAt', 'desc')
          .limit(BACKFILL_SHARE_COUNT),
        transaction,
      );
      shares.forEach(share => writePointer(db, transaction, followerId, share));
      return {isComplete: true};
    }
    const {docs} = await transaction.get(
      getPointers(db, followerId)
        .where('authorId', '==', followeeId)
        .limit(REMOVAL_PAGE_SIZE),
    );
    docs.forEach(({ref}) => transaction.delete(ref));
    return {isComplete: docs.length < REMOVAL_PAGE_SIZE};
  });
}

export const handleFollowWrite: TriggerHandler = async (
  {db},
  {before, after},
) => {
  const follow = (after ?? before) as Follow;
  let isComplete = false;
  while (!isComplete) {
    ({isComplete} = await syncFollowPointers(db, follow));
  }
};

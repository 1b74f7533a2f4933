import {FieldValue} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import type {Follow, ProfileSummary} from '../../../domain/profiles/types';
import type {DocumentEvent} from '../core/area';
import type {CallerContext, Context} from '../core/context';
import {readEncryptedPage} from '../core/encryptedPagination';
import {readDocuments} from '../core/firestore';
import {getAccountRef} from '../accounts/store';
import {writeNotice} from '../notices/writeNotice';
import {readDiscoverableProfiles} from './discovery';
import {
  getFollowRecordRef,
  getFollowRecords,
  getFollowRef,
  getProfileRef,
} from './store';
import {requireVisibleProfile} from './visibility';

/** Makes both users' counts agree with the follow's current state. It is idempotent. */
export function syncFollowCounts(
  context: Context,
  {followerId, followeeId}: Follow,
): Promise<void> {
  const {db, now} = context;
  const recordRef = getFollowRecordRef(db, followerId, followeeId);
  return db.runTransaction(async transaction => {
    // Reading the profiles would lock them, and make simultaneous follows of one user conflict.
    const [follow, record, ...accounts] = await readDocuments(transaction, [
      getFollowRef(db, followerId, followeeId),
      recordRef,
      getAccountRef(db, followerId),
      getAccountRef(db, followeeId),
    ]);
    const [hasFollower, hasFollowee] = accounts.map(
      account => account !== undefined && account.accountState !== 'deleted',
    );
    const isCounted = Boolean(follow && hasFollower && hasFollowee);
    const delta = Number(isCounted) - Number(record?.isCounted ?? false);

    if (delta !== 0 && hasFollower) {
      transaction.update(getProfileRef(db, followerId), {
        followingCount: FieldValue.increment(delta),
      });
    }
    if (delta !== 0 && hasFollowee) {
      transaction.update(getProfileRef(db, followeeId), {
        followerCount: FieldValue.increment(delta),
      });
    }
    if (!hasFollower || !hasFollowee) {
      transaction.delete(recordRef);
    } else if (delta !== 0) {
      transaction.set(recordRef, {
        followerId,
        followeeId,
        isCounted,
        updatedAt: now,
      });
    }
    if (isCounted && !record) {
      writeNotice(context, transaction, {
        recipientId: followeeId,
        kind: 'followReceived',
        actorId: followerId,
        targetId: followerId,
      });
    }
  });
}

export function handleFollowWrite(
  context: Context,
  {before, after}: DocumentEvent,
): Promise<void> {
  return syncFollowCounts(context, (after ?? before) as Follow);
}

export async function listFollows(
  context: CallerContext,
  {userId, direction, cursor}: ParsedInput<'listFollows'>,
): Promise<Page<ProfileSummary>> {
  const {db, config, caller} = context;
  await requireVisibleProfile(db, toViewer(caller), userId);
  const subjectField = direction === 'followers' ? 'followeeId' : 'followerId';
  const listedField = direction === 'followers' ? 'followerId' : 'followeeId';
  const {items, nextCursor} = await readEncryptedPage(
    config,
    getFollowRecords(db)
      .where(subjectField, '==', userId)
      .where('isCounted', '==', true),
    {orderBy: 'updatedAt', direction: 'desc', cursor},
  );
  const listedIds = items.map(record => record[listedField]);
  return {
    items: await readDiscoverableProfiles(context, listedIds),
    nextCursor,
  };
}

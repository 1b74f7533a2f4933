import type {ParsedInput} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import {prepareRosterSeparation} from '../clubs/rosterStore';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {prepareBlockedPlayerRemoval} from '../matches/leaveMatch';
import {getMessageRequestRef} from '../messages/store';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {getBlockRef} from './store';

/** Commits the block together with the end of follows, pending requests, match responses and roster links. */
export async function blockUser(
  context: CallerContext,
  {userId: blockedId}: ParsedInput<'blockUser'>,
): Promise<void> {
  const {db, callerId: blockerId, now} = context;
  if (blockedId === blockerId) {
    throw new Refusal('invalidInput', {}, 'userId');
  }
  const blockRef = getBlockRef(db, blockerId, blockedId);
  await db.runTransaction(async transaction => {
    const [block, profile, ...requests] = await readDocuments(transaction, [
      blockRef,
      getProfileRef(db, blockedId),
      getMessageRequestRef(db, blockerId, blockedId),
      getMessageRequestRef(db, blockedId, blockerId),
    ]);
    if (block) {
      return;
    }
    // A suspended user, or one who blocked first, can return and so can be blocked.
    if (!profile || profile.accountState === 'deleted') {
      throw new Refusal('profileNotAvailable');
    }
    const removeFromMatches = await prepareBlockedPlayerRemoval(
      context,
      transaction,
      {blockerId, blockedId},
    );
    const endRosterLink = await prepareRosterSeparation(
      context,
      transaction,
      blockerId,
      blockedId,
    );

    transaction.set(blockRef, {blockerId, blockedId, createdAt: now});
    transaction.delete(getFollowRef(db, blockerId, blockedId));
    transaction.delete(getFollowRef(db, blockedId, blockerId));
    for (const request of requests) {
      if (request?.state === 'pending') {
        transaction.delete(
          getMessageRequestRef(db, request.fromId, request.toId),
        );
      }
    }
    removeFromMatches();
    endRosterLink();
  });
}

export async function unblockUser(
  {db, callerId}: CallerContext,
  {userId}: ParsedInput<'unblockUser'>,
): Promise<void> {
  await getBlockRef(db, callerId, userId).delete();
}

import {doc, serverTimestamp} from 'firebase/firestore';
import {toPairId} from '../../../domain/schemas';
import {sendOwnerWrite} from '../core/ownerWrite';
import type {OutboxOperation} from '../offline/outboxTypes';
import {getFollowResource} from './resources';

interface FollowChange {
  followeeId: string;
  /** Names the entry in the list of unsent changes. */
  displayName: string;
  isFollowing: boolean;
}

/** The commands whose results depend on whom the user follows. */
const DEPENDENT_COMMANDS = ['listFollows', 'listFeed'];

export const followOperation: OutboxOperation<FollowChange> = {
  kind: 'follow',
  async send(
    {platform, queryClient, userId: followerId},
    {followeeId, isFollowing},
  ) {
    const reference = doc(
      platform.firebase.db,
      'follows',
      toPairId(followerId, followeeId),
    );
    await sendOwnerWrite(platform, transaction => {
      if (isFollowing) {
        transaction.set(reference, {
          followerId,
          followeeId,
          createdAt: serverTimestamp(),
        });
      } else {
        transaction.delete(reference);
      }
    });
    const queryKey = getFollowResource(followerId, followeeId).key;
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, isFollowing);
    for (const name of DEPENDENT_COMMANDS) {
      void queryClient.invalidateQueries({queryKey: [name]});
    }
  },
};

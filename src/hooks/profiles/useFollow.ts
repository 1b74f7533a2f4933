import {useEffect, useEffectEvent} from 'react';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {followOperation} from '../../services/profiles/follows';
import {getFollowResource} from '../../services/profiles/resources';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {useIsOnline} from '../core/useIsOnline';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';
import {useResource} from '../core/useResource';
import {useActiveProfile} from './useActiveProfile';

interface FollowState {
  /** Includes a change that is still in the outbox. */
  isFollowing: boolean;
  /** A change waits for the network. */
  isWaiting: boolean;
  toggleFollow(): void;
}

/** Returns null for a visitor and for the viewer's own profile. */
export function useFollow({
  userId: followeeId,
  displayName,
}: ProfileSummary): FollowState | null {
  const viewer = useActiveProfile();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const {showRefusal} = useFeedback();
  const canFollow = viewer !== null && viewer.userId !== followeeId;
  const {data: isFollowSaved = false} = useResource(
    canFollow ? getFollowResource(viewer.userId, followeeId) : null,
  );
  const entries = useOutboxEntries(followOperation).filter(
    ({payload}) => payload.followeeId === followeeId,
  );
  const unsentEntry = entries.filter(({refusal}) => refusal === null).at(-1);
  const refusedEntry = entries.find(({refusal}) => refusal !== null);
  const isFollowing = unsentEntry?.payload.isFollowing ?? isFollowSaved;

  const reportRefusedEntry = useEffectEvent(() => {
    if (refusedEntry?.refusal) {
      showRefusal(refusedEntry.refusal);
      void outbox.discard(refusedEntry.sequence);
    }
  });
  useEffect(() => reportRefusedEntry(), [refusedEntry]);

  const {run: toggleFollow} = useAction<void, number>(
    () =>
      outbox.enqueue(followOperation, {
        followeeId,
        displayName,
        isFollowing: !isFollowing,
      }),
    {onRefusal: showRefusal},
  );
  return canFollow
    ? {
        isFollowing,
        isWaiting: unsentEntry !== undefined && !isOnline,
        toggleFollow,
      }
    : null;
}

import {useSyncExternalStore} from 'react';
import {applyLike} from '../../../domain/feed/likes';
import type {ShareListItem} from '../../../domain/feed/types';
import {toRefusal} from '../../services/core/errors';
import {likeOperation, type LikeChange} from '../../services/feed/operations';
import type {OutboxEntry} from '../../services/offline/outboxTypes';
import {useFeedback} from '../core/useFeedback';
import {useOutbox} from '../core/useOutbox';
import {usePlatform} from '../core/usePlatform';

interface LikeState {
  isLiked: boolean;
  likeCount: number;
  isUnsent: boolean;
  toggleLike(): void;
}

function findUnsentLike(
  entries: OutboxEntry[],
  shareId: string,
): boolean | undefined {
  return entries
    .filter(
      ({kind, refusal}) => kind === likeOperation.kind && refusal === null,
    )
    .map(({payload}) => payload as LikeChange)
    .filter(change => change.shareId === shareId)
    .at(-1)?.isLiked;
}

/** Selects only this share's unsent like from the outbox, so that a like renders no other row. */
export function useLike(item: ShareListItem): LikeState {
  const platform = usePlatform();
  const outbox = useOutbox();
  const {showRefusal} = useFeedback();
  const shareId = item.share.id;
  const unsentLike = useSyncExternalStore(outbox.subscribe, () =>
    findUnsentLike(outbox.getState().entries, shareId),
  );
  const {isLiked, share} = applyLike(item, unsentLike ?? item.isLiked);
  return {
    isLiked,
    likeCount: share.likeCount,
    isUnsent: unsentLike !== undefined,
    toggleLike() {
      outbox
        .enqueue(likeOperation, {shareId, isLiked: !isLiked})
        .catch(error => showRefusal(toRefusal(platform, error)));
    },
  };
}

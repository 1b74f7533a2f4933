import {useQueryClient} from '@tanstack/react-query';
import type {CommentListItem, ShareListItem} from '../../../domain/feed/types';
import {isTransientRefusal} from '../../../domain/refusal';
import {findListedShare} from '../../services/feed/cache';
import {
  getCommentsResource,
  getShareResource,
} from '../../services/feed/resources';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';

export function useShare(shareId: string): ResourceState<ShareListItem> {
  const queryClient = useQueryClient();
  const state = useResource(getShareResource(shareId));
  const isDenied = state.refusal !== null && !isTransientRefusal(state.refusal);
  return isDenied
    ? state
    : {...state, data: state.data ?? findListedShare(queryClient, shareId)};
}

export function useComments(
  shareId: string,
): PagedResourceState<CommentListItem> {
  return usePagedResource(getCommentsResource(shareId));
}

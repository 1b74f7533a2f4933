import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {ShareListItem} from '../../../domain/feed/types';
import type {PagedResource} from '../../services/core/resources';
import {dropLaterPages} from '../../services/feed/cache';
import {
  getFeedResource,
  getNewestPointerResource,
  getProfileSharesResource,
} from '../../services/feed/resources';
import {useAccount} from '../accounts/useAccount';
import {useLiveResource} from '../core/useLiveResource';
import {usePagedResource, type PagedResourceState} from '../core/useResource';

export type ShareListState = PagedResourceState<ShareListItem>;

function useShareList(resource: PagedResource<ShareListItem>): ShareListState {
  const queryClient = useQueryClient();
  const state = usePagedResource(resource);
  return {
    ...state,
    refetch() {
      if (onlineManager.isOnline()) {
        dropLaterPages(queryClient, resource.key);
      }
      return state.refetch();
    },
  };
}

export function useFeed(): ShareListState {
  return useShareList(getFeedResource());
}

export function useProfileShares(authorId: string): ShareListState {
  return useShareList(getProfileSharesResource(authorId));
}

interface NewShares {
  hasNewShares: boolean;
  loadNewShares(): void;
}

/** Reports that the feed has a newer share than `feed` shows, without moving the list under the reader. */
export function useNewShares({
  data,
  isFetching,
  refetch,
}: ShareListState): NewShares {
  const account = useAccount();
  const [pointer] =
    useLiveResource(getNewestPointerResource(account.id)).data ?? [];
  // The server may filter the newest share out, so each one is offered once.
  const [requestedShareId, setRequestedShareId] = useState<string>();
  return {
    hasNewShares:
      pointer !== undefined &&
      data !== undefined &&
      !isFetching &&
      pointer.authorId !== account.id &&
      pointer.shareId !== requestedShareId &&
      pointer.createdAt > (data[0]?.share.createdAt ?? 0),
    loadNewShares() {
      setRequestedShareId(pointer?.shareId);
      void refetch();
    },
  };
}

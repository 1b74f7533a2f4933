import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import type {Page} from '../../../domain/command';
import type {
  Comment,
  CommentListItem,
  ShareListItem,
} from '../../../domain/feed/types';
import {listCachedItems} from '../core/cachedItems';
import {
  getCommentsResource,
  getFeedResource,
  getProfileSharesResource,
  getShareResource,
} from './resources';

type Pages<Item> = InfiniteData<Page<Item>>;

const SHARE_LIST_KEYS: QueryKey[] = [['listFeed'], ['listProfileShares']];

/** A request that started before a write would overwrite the cached result of that write. */
async function waitForRequests(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey, fetchStatus: 'fetching'});
  await Promise.allSettled(queries.map(query => query.promise));
}

/** `updateItems` returns its argument to leave a page unchanged. An unchanged list is not mirrored again. */
async function updatePages<Item>(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
  updateItems: (items: Item[], pageIndex: number) => Item[],
): Promise<void> {
  for (const queryKey of queryKeys) {
    await waitForRequests(queryClient, queryKey);
    queryClient.setQueriesData<Pages<Item>>({queryKey}, data => {
      const pages =
        data?.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })) ?? [];
      const hasChanged = pages.some(
        ({items}, index) => items !== data?.pages[index]?.items,
      );
      return data && hasChanged ? {...data, pages} : undefined;
    });
  }
}

function prependItem<Item>(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
  newItem: Item,
  getId: (item: Item) => string,
): Promise<void> {
  return updatePages<Item>(queryClient, queryKeys, (items, pageIndex) => {
    const otherItems = items.filter(item => getId(item) !== getId(newItem));
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}

export function addCachedShare(
  queryClient: QueryClient,
  item: ShareListItem,
): Promise<void> {
  const queryKeys = [
    getFeedResource().key,
    getProfileSharesResource(item.share.authorId).key,
  ];
  return prependItem(queryClient, queryKeys, item, ({share}) => share.id);
}

export async function updateCachedShare(
  queryClient: QueryClient,
  shareId: string,
  updateItem: (item: ShareListItem) => ShareListItem,
): Promise<void> {
  const isTarget = ({share}: ShareListItem): boolean => share.id === shareId;
  await updatePages<ShareListItem>(queryClient, SHARE_LIST_KEYS, items =>
    items.some(isTarget)
      ? items.map(item => (isTarget(item) ? updateItem(item) : item))
      : items,
  );
  const {key} = getShareResource(shareId);
  await waitForRequests(queryClient, key);
  queryClient.setQueryData<ShareListItem>(
    key,
    item => item && updateItem(item),
  );
}

export function removeCachedShare(
  queryClient: QueryClient,
  shareId: string,
): Promise<void> {
  const isKept = ({share}: ShareListItem): boolean => share.id !== shareId;
  return updatePages<ShareListItem>(queryClient, SHARE_LIST_KEYS, items =>
    items.every(isKept) ? items : items.filter(isKept),
  );
}

/** Returns the share's row from a loaded list, so that its screen opens at once and offline. */
export function findListedShare(
  queryClient: QueryClient,
  shareId: string,
): ShareListItem | undefined {
  return listCachedItems<ShareListItem>(queryClient, SHARE_LIST_KEYS).find(
    ({share}) => share.id === shareId,
  );
}

export function addCachedComment(
  queryClient: QueryClient,
  item: CommentListItem,
): Promise<void> {
  return prependItem(
    queryClient,
    [getCommentsResource(item.comment.shareId).key],
    item,
    ({comment}) => comment.id,
  );
}

export async function removeCachedComment(
  queryClient: QueryClient,
  {id, shareId, hidden}: Comment,
): Promise<void> {
  await updatePages<CommentListItem>(
    queryClient,
    [getCommentsResource(shareId).key],
    items => items.filter(({comment}) => comment.id !== id),
  );
  if (!hidden) {
    await updateCachedShare(queryClient, shareId, item => ({
      ...item,
      share: {
        ...item.share,
        commentCount: Math.max(0, item.share.commentCount - 1),
      },
    }));
  }
}

/** Keeps only the first page, so that the next refetch is one request. */
export function dropLaterPages(
  queryClient: QueryClient,
  queryKey: QueryKey,
): void {
  queryClient.setQueryData<Pages<unknown>>(
    queryKey,
    data =>
      data && {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      },
  );
}

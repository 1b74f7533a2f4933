import {NavigationContext} from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import {useContext, useEffect, useEffectEvent, useMemo} from 'react';
import type {Refusal} from '../../../domain/refusal';
import {MINUTE_MS} from '../../../domain/time';
import type {PagedResource, Resource} from '../../services/core/resources';
import {DEFAULT_STALE_MS} from '../../services/offline/queryClient';
import {useOfflineRefusal} from './useIsOnline';
import {usePlatform} from './usePlatform';

export interface ResourceState<Data> {
  /** Undefined until the server or the mirror has answered, and after access is denied. */
  data: Data | undefined;
  refusal: Refusal | null;
  refetch(): Promise<unknown>;
}

export interface PagedResourceState<Item> extends ResourceState<Item[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): void;
}

const MAX_AUTO_REFETCH_PAGES = 2;
const LONG_LIST_STALE_MS = 30 * MINUTE_MS;
const JOIN_RUNNING_REQUEST = {cancelRefetch: false};

export const DISABLED_QUERY_KEY: QueryKey = ['disabled'];

/** Fetches stale data again when the user returns to the screen. */
function useRefetchOnFocus(query: {
  isStale: boolean;
  refetch(): unknown;
}): void {
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() => query.isStale && query.refetch());
  useEffect(() => {
    let wasBlurred = false;
    const removeBlurListener = navigation?.addListener('blur', () => {
      wasBlurred = true;
    });
    const removeFocusListener = navigation?.addListener('focus', () => {
      if (wasBlurred) {
        refetchIfStale();
      }
    });
    return () => {
      removeBlurListener?.();
      removeFocusListener?.();
    };
  }, [navigation]);
}

/** Fetches `resource`. Null disables the query. */
export function useResource<Data>(
  resource: Resource<Data> | null,
): ResourceState<Data> {
  const platform = usePlatform();
  const {data, error, isStale, refetch} = useQuery({
    queryKey: resource?.key ?? DISABLED_QUERY_KEY,
    queryFn: resource ? () => resource.fetchData(platform) : skipToken,
    meta: {isMirrored: resource?.isMirrored},
  });
  useRefetchOnFocus({isStale, refetch});
  const offlineRefusal = useOfflineRefusal(
    resource !== null && data === undefined,
  );
  return {data, refusal: error ?? offlineRefusal, refetch};
}

/** Fetches `resource` a page at a time. Null disables the query. */
export function usePagedResource<Item>(
  resource: PagedResource<Item> | null,
): PagedResourceState<Item> {
  const platform = usePlatform();
  const query = useInfiniteQuery({
    queryKey: resource?.key ?? [...DISABLED_QUERY_KEY, 'paged'],
    queryFn: resource
      ? ({pageParam}) => resource.fetchPage(platform, pageParam)
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    // A refetch reads every loaded page, so a long list waits for a pull or an invalidation.
    staleTime: ({state}) =>
      (state.data?.pages.length ?? 0) > MAX_AUTO_REFETCH_PAGES
        ? LONG_LIST_STALE_MS
        : DEFAULT_STALE_MS,
    meta: {isMirrored: resource?.isMirrored, isPaged: true},
  });
  const {error, hasNextPage, isFetching, isRefetching, isStale, refetch} =
    query;
  useRefetchOnFocus({isStale, refetch});

  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const fetchNextPage = async (): Promise<void> => {
    if (!hasNextPage) {
      return;
    }
    // A list reports its end only once, so a call during a refetch waits instead of being dropped.
    if (isRefetching) {
      await refetch(JOIN_RUNNING_REQUEST);
    }
    await query.fetchNextPage(JOIN_RUNNING_REQUEST);
  };

  // An empty page adds no row, so the list would never report its end again.
  const isLastPageEmpty = pages?.at(-1)?.items.length === 0;
  const skipEmptyPage = useEffectEvent(fetchNextPage);
  useEffect(() => {
    if (isLastPageEmpty && !isFetching && !error) {
      void skipEmptyPage();
    }
  }, [isLastPageEmpty, isFetching, error, pages]);

  const offlineRefusal = useOfflineRefusal(
    resource !== null && data === undefined,
  );
  return {
    data,
    refusal: error ?? offlineRefusal,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  };
}

import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import type {Page} from '../../../domain/command';

/** Returns the loaded items of every paged query that starts with one of `queryKeys`. */
export function listCachedItems<Item>(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Item[] {
  return queryKeys
    .flatMap(queryKey =>
      queryClient.getQueriesData<InfiniteData<Page<Item>>>({queryKey}),
    )
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
}

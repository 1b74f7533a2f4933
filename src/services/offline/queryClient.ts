import {QueryCache, QueryClient, type QueryKey} from '@tanstack/react-query';
import {isTransientRefusal, type Refusal} from '../../../domain/refusal';
import {SECOND_MS} from '../../../domain/time';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
    queryMeta: {isMirrored?: boolean; isPaged?: boolean};
  }
}

export const DEFAULT_STALE_MS = 2 * SECOND_MS;

/** Removes a query's data from memory and from the mirror if the server denied access to it. */
export function dropRefusedData(
  queryCache: QueryCache,
  queryKey: QueryKey,
  refusal: Refusal,
): void {
  if (
    !isTransientRefusal(refusal) &&
    refusal.code !== 'unauthenticated' &&
    refusal.code !== 'rateLimited'
  ) {
    queryCache.find({queryKey})?.setState({data: undefined});
  }
}

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    onError: (refusal, {queryKey}) =>
      dropRefusedData(queryCache, queryKey, refusal),
  });
  return new QueryClient({
    queryCache,
    defaultOptions: {
      // "always": a request is attempted even when the device looks offline.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: DEFAULT_STALE_MS,
        // The session clears the cache. An eviction timer would keep its data in memory after that.
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Notice} from '../../../domain/notices/types';

/** Invalidates the constant `queryKeys` whenever the newest of `notices` changes. */
export function useInvalidateOnNotice(
  notices: Notice[],
  queryKeys: QueryKey[],
): void {
  const queryClient = useQueryClient();
  const latestNoticeTime = notices[0]?.createdAt;
  useEffect(() => {
    if (latestNoticeTime !== undefined) {
      queryKeys.forEach(queryKey => queryClient.invalidateQueries({queryKey}));
    }
  }, [latestNoticeTime, queryKeys, queryClient]);
}

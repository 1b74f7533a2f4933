import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {MATCH_LIST_KEYS} from '../../services/matches/resources';
import {
  useTargetNotices,
  useUnreadNoticeCount,
} from '../notices/useUnreadNotices';
import {useMyMatches} from './useMatchLists';

/**
 * Returns the Matches tab's badge count. The tab bar is always mounted, so this
 * also keeps "My matches" and its addresses current in the mirror.
 */
export function useMatchesBadge(): number {
  const queryClient = useQueryClient();
  const latestNoticeTime = useTargetNotices('match')[0]?.createdAt;
  useMyMatches('upcoming');
  useEffect(() => {
    if (latestNoticeTime !== undefined) {
      MATCH_LIST_KEYS.forEach(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      );
    }
  }, [latestNoticeTime, queryClient]);
  return useUnreadNoticeCount(['matches']);
}

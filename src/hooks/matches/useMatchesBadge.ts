import {MATCH_LIST_KEYS} from '../../services/matches/resources';
import {useInvalidateOnNotice} from '../notices/useInvalidateOnNotice';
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
  useMyMatches('upcoming');
  useInvalidateOnNotice(useTargetNotices('match'), MATCH_LIST_KEYS);
  return useUnreadNoticeCount(['matches']);
}

import {NOTICE_KINDS} from '../../../domain/notices/types';
import {getMyApplicationsResource} from '../../services/announcements/resources';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {useIsClubManager} from '../accounts/useAccount';
import {usePagedResource} from '../core/useResource';
import {useInvalidateOnNotice} from '../notices/useInvalidateOnNotice';
import {useTargetNotices, useUnreadNotices} from '../notices/useUnreadNotices';

/**
 * Returns the Announcements tab's badge count. The tab bar is always mounted, so
 * this also keeps "My applications" in the mirror, and refreshes the club
 * queries when a notice reports a change.
 */
export function useAnnouncementsBadge(): number {
  const isManager = useIsClubManager();
  const applicantNotices = useTargetNotices('announcement');
  const notices = useUnreadNotices().filter(
    ({kind}) => NOTICE_KINDS[kind].topic === 'clubs',
  );

  usePagedResource(isManager ? null : getMyApplicationsResource());
  useInvalidateOnNotice(notices, CLUB_QUERY_KEYS);
  return isManager ? applicantNotices.length : notices.length;
}

import type {Club, ClubPage} from '../../../domain/clubs/types';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import {
  getClubPageResource,
  getClubResource,
  getRosterInvitationsResource,
} from '../../services/clubs/resources';
import {useAccount, useOptionalAccount} from '../accounts/useAccount';
import {useLiveResource} from '../core/useLiveResource';
import {useResource, type ResourceState} from '../core/useResource';
import {useTargetNotices} from '../notices/useUnreadNotices';
import {useProfile} from '../profiles/useProfile';

const NOT_AVAILABLE = new Refusal('profileNotAvailable');

/** Fetches the page, and listens to the club's profile for its counts, mark and visibility. */
export function useClubPage(clubId: string): ResourceState<ClubPage> {
  const state = useResource(getClubPageResource(clubId));
  const {data: profile, isUnavailable} = useProfile(clubId);
  if (isUnavailable) {
    return {...state, data: undefined, refusal: NOT_AVAILABLE};
  }
  return state.data && profile
    ? {...state, data: {...state.data, profile}}
    : state;
}

/** The signed-in manager's live club. */
export function useOwnClub(): ResourceState<Club> {
  const state = useLiveResource(getClubResource(useAccount().id));
  return {...state, data: state.data ?? undefined};
}

/** The clubs that invite a player, or the players whom a manager has invited. */
export function useRosterInvitations(): ResourceState<ProfileSummary[]> {
  return useResource(getRosterInvitationsResource());
}

export function useManagesClub(clubId: string): boolean {
  const account = useOptionalAccount();
  return account?.id === clubId && account.accountState === 'active';
}

/**
 * Returns the Club tab's badge count. The tab bar is always mounted, so this
 * also keeps the manager's club and its page in the mirror.
 */
export function useClubBadge(): number {
  useResource(getClubPageResource(useAccount().id));
  useOwnClub();
  return useTargetNotices('club').length;
}

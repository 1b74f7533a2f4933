import {useQueryClient} from '@tanstack/react-query';
import type {
  Match,
  MatchRelation,
  MatchResponse,
} from '../../../domain/matches/types';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import {getProfileResource} from '../../services/accounts/resources';
import {
  findListedMatch,
  getAddressResource,
  getMatchResource,
  getResponseResource,
} from '../../services/matches/resources';
import {useAccount} from '../accounts/useAccount';
import {useLiveResource, type LiveResourceState} from '../core/useLiveResource';

export interface MatchView {
  match: Match;
  organiser: ProfileSummary | null;
  relation: MatchRelation | null;
  /** The user's own response. Null if there is none or it has not loaded. */
  response: MatchResponse | null;
  /** The user is the organiser or an approved player. */
  isMember: boolean;
  /** Null for anyone but a member, and until it has loaded. */
  address: string | null;
}

const NOT_AVAILABLE = new Refusal('matchNotAvailable');

/** Listens to a match, the user's response to it and, for members, its address. */
export function useMatch(matchId: string): LiveResourceState<MatchView> {
  const userId = useAccount().id;
  const listed = findListedMatch(useQueryClient(), matchId);
  const matchState = useLiveResource(getMatchResource(matchId));
  const isDenied = matchState.refusal?.code === 'notAvailable';
  const match = isDenied ? undefined : (matchState.data ?? listed?.match);
  const isOrganiser = match?.creatorId === userId;

  const response =
    useLiveResource(
      match && !isOrganiser ? getResponseResource(matchId, userId) : null,
    ).data ?? null;
  const relation = isOrganiser
    ? 'organiser'
    : (response?.state ?? listed?.relation ?? null);
  const isMember =
    !isDenied && (relation === 'organiser' || relation === 'approved');
  const liveAddress = useLiveResource(
    isMember ? getAddressResource(matchId) : null,
  ).data;
  const address = isMember
    ? ((liveAddress ?? listed)?.addressPrivate ?? null)
    : null;
  const organiser =
    useLiveResource(match ? getProfileResource(match.creatorId) : null).data ??
    listed?.organiser ??
    null;

  return {
    ...matchState,
    data: match && {match, organiser, relation, response, isMember, address},
    refusal: isDenied ? NOT_AVAILABLE : matchState.refusal,
  };
}

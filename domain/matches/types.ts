import type {Profile, ProfileSummary} from '../profiles/types';

export type MatchState = 'open' | 'full' | 'cancelled' | 'played';
export type ResponseState = 'pending' | 'approved' | 'declined' | 'withdrawn';

export const MATCH_LEVELS = ['casual', 'intermediate', 'competitive'] as const;
type MatchLevel = (typeof MATCH_LEVELS)[number];

/** What the organiser enters, apart from the address. */
export interface MatchDetails {
  startsAt: number;
  city: string;
  district: string;
  neighbourhood: string;
  /** The number of slots, whether open or taken. */
  missingCount: number;
  /** How many of the slots are for a goalkeeper. */
  keeperCount: number;
  note: string;
  /** Players per team. */
  teamSize: number | null;
  level: MatchLevel | null;
  /** Turkish lira per player. It is only displayed. */
  fee: number | null;
}

/** matches/{id} */
export interface Match extends MatchDetails {
  id: string;
  creatorId: string;
  state: MatchState;
  approvedCount: number;
  approvedKeeperCount: number;
  /** Distinct players who have ever responded. */
  responseCount: number;
  needsKeeper: boolean;
  neighbourhoodKey: string;
  isCreatorMinor: boolean;
  hidden: boolean;
  /** Its players were told not to attend, because it is hidden or its organiser is unavailable. */
  isPaused: boolean;
  /** Null once the reminder is sent, or if the match was posted too late for one. */
  remindAt: number | null;
  createdAt: number;
}

/** matches/{id}/private/address */
export interface MatchAddress {
  addressPrivate: string;
}

/** matches/{matchId}/responses/{playerId} */
export interface MatchResponse {
  matchId: string;
  playerId: string;
  state: ResponseState;
  isKeeper: boolean;
  /** The player answered yes to "Still coming?". */
  isConfirmed: boolean;
  respondedAt: number;
}

export type MatchRelation = ResponseState | 'organiser' | 'invited';

/** matchEntries/{userId}_{matchId}: the server's index of each user's matches. */
export interface MatchEntry {
  userId: string;
  matchId: string;
  creatorId: string;
  startsAt: number;
  relation: MatchRelation;
}

export interface MatchListItem {
  match: Match;
  organiser: ProfileSummary;
  relation: MatchRelation | null;
  /** Present in "My matches" for the organiser and approved players. */
  addressPrivate: string | null;
}

export interface Responder extends Pick<
  Profile,
  'playStyle' | 'playedMatchCount'
> {
  profile: ProfileSummary;
  state: ResponseState;
  hasPlayedWithCaller: boolean;
}

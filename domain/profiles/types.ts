import type {AccountState} from '../accounts/types';
import type {PlayStyle} from '../endorsements/types';
import type {Position} from './positions';

export const FEET = ['left', 'right', 'both'] as const;
type Foot = (typeof FEET)[number];

export const AVAILABILITIES = ['weekday_evening', 'weekend'] as const;
type Availability = (typeof AVAILABILITIES)[number];

/**
 * profiles/{userId}. Every account has one. A club's is written only by the
 * server and holds the club's name, logo and city.
 */
export interface Profile {
  userId: string;
  kind: 'player' | 'club';
  displayName: string;
  photoUrl: string | null;
  city: string;
  positions: Position[];
  foot: Foot | null;
  heightCm: number | null;
  weightKg: number | null;
  availability: Availability[];
  bio: string;
  openToVisitors: boolean;
  isMinor: boolean;
  /** A copy of the account's state, so that one read decides visibility. */
  accountState: AccountState;
  hidden: boolean;
  isVerified: boolean;
  followerCount: number;
  followingCount: number;
  playedMatchCount: number;
  playStyle: PlayStyle;
}

/** What a list row shows of a player or club. */
export type ProfileSummary = Pick<
  Profile,
  | 'userId'
  | 'kind'
  | 'displayName'
  | 'photoUrl'
  | 'city'
  | 'positions'
  | 'isMinor'
  | 'isVerified'
>;

/** follows/{followerId}_{followeeId}, without its server timestamp `createdAt`. */
export interface Follow {
  followerId: string;
  followeeId: string;
}

export const FOLLOW_DIRECTIONS = ['followers', 'following'] as const;
export type FollowDirection = (typeof FOLLOW_DIRECTIONS)[number];

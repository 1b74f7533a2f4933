import type {ProfileSummary} from '../profiles/types';

export const ATTRIBUTES = [
  'speed',
  'passer',
  'finisher',
  'dribbler',
  'header',
  'reflexes',
  'tackler',
  'stamina',
  'vision',
] as const;
export type Attribute = (typeof ATTRIBUTES)[number];

export const MAX_ENDORSED_ATTRIBUTES = 3;

export type Badge = 'none' | 'bronze' | 'silver' | 'gold';

/** Holds only the attributes that have points. */
export type PlayStyle = Partial<
  Record<Attribute, {points: number; badge: Badge}>
>;

/** profiles/{toId}/endorsements/{fromId} */
export interface Endorsement {
  /** Random, and new with each replacement. Moderators know the endorsement only by it. */
  id: string;
  fromId: string;
  toId: string;
  attributes: Attribute[];
  playedTogether: boolean;
  weight: number;
  createdAt: number;
  /** A voided endorsement gives no points until a moderator releases it. */
  voided: boolean;
}

export type EndorserRelation = 'player' | 'teammate' | 'verifiedClub';

export type VoidReason = 'newAccount' | 'burst' | 'previouslyDiscarded';

/** What the endorse sheet shows to the endorser. */
export interface GivenEndorsement {
  relation: EndorserRelation;
  /** Empty if the caller has not endorsed the player. */
  attributes: Attribute[];
  voided: boolean;
}

export interface ReceivedEndorsement extends Pick<
  Endorsement,
  'attributes' | 'weight' | 'voided' | 'createdAt'
> {
  endorser: ProfileSummary;
}

/** A voided endorsement as a moderator sees it. It does not identify the endorser. */
export interface EndorsementReview extends Pick<
  Endorsement,
  'id' | 'attributes' | 'weight' | 'createdAt'
> {
  player: ProfileSummary;
  voidReason: VoidReason;
  /** The endorser's account age at `createdAt`, in completed days. */
  accountAgeDays: number;
}

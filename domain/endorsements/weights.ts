import type {EndorserRelation} from './types';

/** The points that an endorsement adds to each of its attributes. */
export const ENDORSEMENT_WEIGHTS: Record<EndorserRelation, number> = {
  player: 1,
  verifiedClub: 1.5,
  teammate: 2,
};

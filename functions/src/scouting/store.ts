import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {Attribute} from '../../../domain/endorsements/types';
import {getCollection} from '../core/firestore';

/** scoutingCards/{playerId}_{audience}: one per adult, and one per minor and followed club. */
export interface ScoutingCard {
  playerId: string;
  audience: string;
  /** Empty while the player is pending, suspended or hidden. */
  filterKeys: string[];
  /** Omits attributes without points, so that sorting by one also filters by it. */
  points: Partial<Record<Attribute, number>>;
  bestPoints: number;
  age: number;
  nextBirthdayAt: number;
  currentClubId: string | null;
}

export function getScoutingCards(
  db: Firestore,
): CollectionReference<ScoutingCard> {
  return getCollection(db, 'scoutingCards');
}

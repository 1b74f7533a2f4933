import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {
  MAX_CAREER_ENTRIES,
  type CareerEntry,
} from '../../../domain/profiles/career';
import type {Follow, Profile} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection, readQuery} from '../core/firestore';

/**
 * followRecords/{followerId}_{followeeId}: whether the two profiles' counts
 * include the follow. It outlives an unfollow, so that a pair causes one notice.
 */
interface FollowRecord extends Follow {
  isCounted: boolean;
  updatedAt: number;
}

/** searchCards/{userId}: the name index of an active profile that is not hidden. */
export interface SearchCard extends Pick<Profile, 'userId' | 'kind'> {
  sortKey: string;
  terms: string[];
}

export function getProfiles(db: Firestore): CollectionReference<Profile> {
  return getCollection(db, 'profiles');
}

export function getProfileRef(
  db: Firestore,
  userId: string,
): DocumentReference<Profile> {
  return getProfiles(db).doc(userId);
}

export function getFollows(db: Firestore): CollectionReference<Follow> {
  return getCollection(db, 'follows');
}

export function getFollowRef(
  db: Firestore,
  followerId: string,
  followeeId: string,
): DocumentReference<Follow> {
  return getFollows(db).doc(toPairId(followerId, followeeId));
}

export function getFollowRecords(
  db: Firestore,
): CollectionReference<FollowRecord> {
  return getCollection(db, 'followRecords');
}

export function getFollowRecordRef(
  db: Firestore,
  followerId: string,
  followeeId: string,
): DocumentReference<FollowRecord> {
  return getFollowRecords(db).doc(toPairId(followerId, followeeId));
}

export function getSearchCards(db: Firestore): CollectionReference<SearchCard> {
  return getCollection(db, 'searchCards');
}

export function getCareerEntries(
  db: Firestore,
  userId: string,
): CollectionReference<CareerEntry> {
  return getCollection(db, `profiles/${userId}/career`);
}

export function readCareerEntries(
  db: Firestore,
  userId: string,
): Promise<CareerEntry[]> {
  return readQuery(getCareerEntries(db, userId).limit(MAX_CAREER_ENTRIES));
}

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {Follow, Profile} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection} from '../core/firestore';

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

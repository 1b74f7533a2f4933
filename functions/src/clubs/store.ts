import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {
  Club,
  RosterInvitation,
  RosterLink,
  RosterPair,
  VerificationRequest,
} from '../../../domain/clubs/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection} from '../core/firestore';

export function getClubRef(
  db: Firestore,
  clubId: string,
): DocumentReference<Club> {
  return getCollection<Club>(db, 'clubs').doc(clubId);
}

export function getRosterLinks(db: Firestore): CollectionReference<RosterLink> {
  return getCollection(db, 'rosterLinks');
}

export function getRosterLinkRef(
  db: Firestore,
  {clubId, playerId}: RosterPair,
): DocumentReference<RosterLink> {
  return getRosterLinks(db).doc(toPairId(clubId, playerId));
}

export function getInvitations(
  db: Firestore,
): CollectionReference<RosterInvitation> {
  return getCollection(db, 'rosterInvitations');
}

export function getInvitationRef(
  db: Firestore,
  {clubId, playerId}: RosterPair,
): DocumentReference<RosterInvitation> {
  return getInvitations(db).doc(toPairId(clubId, playerId));
}

export function getVerificationRequests(
  db: Firestore,
): CollectionReference<VerificationRequest> {
  return getCollection(db, 'verificationRequests');
}

export function getVerificationRequestRef(
  db: Firestore,
  clubId: string,
): DocumentReference<VerificationRequest> {
  return getVerificationRequests(db).doc(clubId);
}

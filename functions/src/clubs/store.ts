import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {Club} from '../../../domain/clubs/types';
import {getCollection} from '../core/firestore';

export function getClubRef(
  db: Firestore,
  clubId: string,
): DocumentReference<Club> {
  return getCollection<Club>(db, 'clubs').doc(clubId);
}

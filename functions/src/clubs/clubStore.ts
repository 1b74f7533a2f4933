import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Club, VerificationRequest} from '../../../domain/clubs/types';
import {Refusal} from '../../../domain/refusal';
import {readDocuments} from '../core/firestore';
import {getProfileRef} from '../profiles/store';
import {getClubRef, getVerificationRequestRef} from './store';

export async function readClubAndRequest(
  db: Firestore,
  transaction: Transaction,
  clubId: string,
): Promise<{club: Club; request: VerificationRequest | undefined}> {
  const [club, request] = await readDocuments(transaction, [
    getClubRef(db, clubId),
    getVerificationRequestRef(db, clubId),
  ]);
  if (!club) {
    throw new Refusal('profileNotAvailable');
  }
  return {club, request};
}

/** Writes `club` and the fields of its profile that mirror it. */
export function writeClub(
  db: Firestore,
  transaction: Transaction,
  club: Club,
): void {
  transaction.set(getClubRef(db, club.id), club);
  transaction.update(getProfileRef(db, club.id), {
    displayName: club.name,
    photoUrl: club.logoUrl,
    city: club.city,
    bio: club.bio,
    isVerified: club.verification === 'verified',
  });
}

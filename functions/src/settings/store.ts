import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {UserSettings} from '../../../domain/settings/types';
import {getCollection} from '../core/firestore';

export type ErasureCause = 'app' | 'web' | 'guardian' | 'consentMissing';

/** erasures/{random id}: the lasting record of an erasure. It identifies no user. */
interface Erasure {
  cause: ErasureCause;
  requestedAt: number;
  completedAt: number | null;
}

export function getSettingsRef(
  db: Firestore,
  userId: string,
): DocumentReference<UserSettings> {
  return getCollection<UserSettings>(db, 'settings').doc(userId);
}

export function getErasures(db: Firestore): CollectionReference<Erasure> {
  return getCollection(db, 'erasures');
}

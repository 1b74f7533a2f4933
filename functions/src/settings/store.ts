import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {UserSettings} from '../../../domain/settings/types';
import {getCollection} from '../core/firestore';

export function getSettingsRef(
  db: Firestore,
  userId: string,
): DocumentReference<UserSettings> {
  return getCollection<UserSettings>(db, 'settings').doc(userId);
}

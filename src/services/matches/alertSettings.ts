import {doc} from 'firebase/firestore';
import type {
  AlertSettings,
  AlertSubscription,
} from '../../../domain/matches/alerts';
import type {Platform} from '../../platform/types';
import {sendOwnerWrite} from '../core/ownerWrite';
import {
  createDocumentResource,
  MIRRORED,
  type Resource,
} from '../core/resources';

export function getAlertSettingsResource(
  userId: string,
): Resource<AlertSubscription | null> {
  return createDocumentResource(['matchAlerts', userId], MIRRORED);
}

/** Saves the user's alert settings. Null turns the alerts off. */
export function saveAlertSettings(
  platform: Platform,
  userId: string,
  settings: AlertSettings | null,
): Promise<void> {
  const reference = doc(platform.firebase.db, 'matchAlerts', userId);
  return sendOwnerWrite(platform, transaction =>
    settings
      ? transaction.set(reference, {...settings, userId})
      : transaction.delete(reference),
  );
}

import {doc} from 'firebase/firestore';
import type {Operator} from '../../../domain/legal/types';
import type {UserSettings} from '../../../domain/settings/types';
import type {Platform} from '../../platform/types';
import {sendOwnerWrite} from '../core/ownerWrite';
import {
  createCommandResource,
  createDocumentResource,
  MIRRORED,
  type Resource,
} from '../core/resources';

export function getOperatorResource(): Resource<Operator> {
  return createCommandResource('getOperator', {}, MIRRORED);
}

export function getSettingsResource(
  userId: string,
): Resource<UserSettings | null> {
  return createDocumentResource(['settings', userId], MIRRORED);
}

export function saveSettings(
  platform: Platform,
  userId: string,
  changes: Partial<UserSettings>,
): Promise<void> {
  return sendOwnerWrite(platform, transaction =>
    transaction.update(doc(platform.firebase.db, 'settings', userId), changes),
  );
}

import {Timestamp} from 'firebase-admin/firestore';
import {DAY_MS} from '../../../domain/time';
import type {Context} from '../core/context';
import {deleteQuery} from '../core/firestore';
import {getNotices, getPushTokens} from './store';

/** The privacy notice in domain/legal states this period. */
const RETENTION_MS = 60 * DAY_MS;

export function deleteOldNotices({db, now}: Context): Promise<void> {
  return deleteQuery(
    getNotices(db).where('createdAt', '<=', now - RETENTION_MS),
  );
}

/** The app renews its token at each launch. An uninstall or an offline sign-out leaves one behind. */
export function deleteStalePushTokens({db, now}: Context): Promise<void> {
  return deleteQuery(
    getPushTokens(db).where(
      'updatedAt',
      '<=',
      Timestamp.fromMillis(now - RETENTION_MS),
    ),
  );
}

import type {
  CollectionReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type {Notice} from '../../../domain/notices/types';
import {getCollection} from '../core/firestore';

/** pushTokens/{userId}_{deviceId}, written by its owner. */
interface PushToken {
  userId: string;
  token: string;
  updatedAt: Timestamp;
}

export function getNotices(db: Firestore): CollectionReference<Notice> {
  return getCollection(db, 'notices');
}

export function getPushTokens(db: Firestore): CollectionReference<PushToken> {
  return getCollection(db, 'pushTokens');
}

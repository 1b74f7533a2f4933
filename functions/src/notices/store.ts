import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {Notice} from '../../../domain/notices/types';
import {getCollection} from '../core/firestore';

export function getNotices(db: Firestore): CollectionReference<Notice> {
  return getCollection(db, 'notices');
}

import type {Firestore} from 'firebase-admin/firestore';
import {excludeResults} from '../core/firestore';
import {getBlocks} from './store';

export function excludeBlockers(
  db: Firestore,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  return excludeResults(
    userIds,
    getBlocks(db).where('blockedId', '==', viewerId),
    'blockerId',
  );
}

export function excludeBlocked(
  db: Firestore,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  return excludeResults(
    userIds,
    getBlocks(db).where('blockerId', '==', viewerId),
    'blockedId',
  );
}

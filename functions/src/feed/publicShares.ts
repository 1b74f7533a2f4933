import type {Firestore, Query} from 'firebase-admin/firestore';
import type {Share} from '../../../domain/feed/types';
import {VISITOR, type Viewer} from '../../../domain/visibility';
import {readQuery} from '../core/firestore';
import {getShares} from './store';

/** `canViewShare` as a query, so that no cursor names a share that `viewer` may not see. */
export function getVisibleShares(
  db: Firestore,
  viewer: Viewer,
  authorId: string,
): Query<Share> {
  const shares = getShares(db).where('authorId', '==', authorId);
  if (viewer.id === authorId) {
    return shares;
  }
  const unhiddenShares = shares.where('hidden', '==', false);
  return viewer.isActive
    ? unhiddenShares
    : unhiddenShares.where('wasAuthorMinor', '==', false);
}

/** Returns the newest shares for a public page. The caller checks that visitors may see `authorId`. */
export function readPublicShares(
  db: Firestore,
  authorId: string,
  maxCount: number,
): Promise<Share[]> {
  return readQuery(
    getVisibleShares(db, VISITOR, authorId)
      .orderBy('createdAt', 'desc')
      .limit(maxCount),
  );
}

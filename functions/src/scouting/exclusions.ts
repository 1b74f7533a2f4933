import {FieldPath, type Firestore, type Query} from 'firebase-admin/firestore';
import {getBlocks} from '../blocks/store';

/**
 * Returns `ids` without those that are the `idField` of a result of `query`.
 * A query costs one read per result, where a lookup of every id costs one per id.
 */
async function excludeResults<Data>(
  ids: string[],
  query: Query<Data>,
  idField: string | FieldPath,
): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const {docs} = await query.where(idField, 'in', ids).limit(ids.length).get();
  const excludedIds = new Set<unknown>(
    docs.map(document =>
      typeof idField === 'string' ? document.get(idField) : document.id,
    ),
  );
  return ids.filter(id => !excludedIds.has(id));
}

export function excludeOptedOut(
  db: Firestore,
  playerIds: string[],
): Promise<string[]> {
  return excludeResults(
    playerIds,
    db.collection('settings').where('shownInScouting', '==', false),
    FieldPath.documentId(),
  );
}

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

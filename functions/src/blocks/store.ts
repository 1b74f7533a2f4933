import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {Block} from '../../../domain/blocks/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection} from '../core/firestore';

export function getBlocks(db: Firestore): CollectionReference<Block> {
  return getCollection(db, 'blocks');
}

export function getBlockRef(
  db: Firestore,
  blockerId: string,
  blockedId: string,
): DocumentReference<Block> {
  return getBlocks(db).doc(toPairId(blockerId, blockedId));
}

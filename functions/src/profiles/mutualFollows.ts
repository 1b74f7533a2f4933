import type {Firestore} from 'firebase-admin/firestore';
import {readDocuments, type Reader} from '../core/firestore';
import {getFollowRef} from './store';

/** Returns those of `otherIds` who follow `userId` and are followed by them. */
export async function readMutualFollowIds(
  db: Firestore,
  userId: string,
  otherIds: string[],
  reader: Reader = db,
): Promise<string[]> {
  const follows = await readDocuments(
    reader,
    otherIds.flatMap(id => [
      getFollowRef(db, userId, id),
      getFollowRef(db, id, userId),
    ]),
  );
  return otherIds.filter(
    (_id, index) => follows[2 * index] && follows[2 * index + 1],
  );
}

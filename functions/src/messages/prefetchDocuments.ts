import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import type {Reader} from '../core/firestore';

/**
 * Reads `references` in one round trip, and returns a reader that goes back to
 * `source` only for documents that it has not read yet.
 */
export async function prefetchDocuments(
  source: Reader,
  references: {path: string}[],
): Promise<Reader> {
  const snapshotsByPath = new Map<string, DocumentSnapshot>();
  async function getAll(
    ...requested: DocumentReference[]
  ): Promise<DocumentSnapshot[]> {
    const missing = requested.filter(({path}) => !snapshotsByPath.has(path));
    if (missing.length > 0) {
      for (const snapshot of await source.getAll(...missing)) {
        snapshotsByPath.set(snapshot.ref.path, snapshot);
      }
    }
    return requested.map(
      ({path}) => snapshotsByPath.get(path) as DocumentSnapshot,
    );
  }
  await getAll(...(references as DocumentReference[]));
  return {getAll} as Reader;
}

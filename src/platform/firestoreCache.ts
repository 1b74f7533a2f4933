import {
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type MemoryLocalCache,
} from 'firebase/firestore';

/** Drops a document with its last listener, so that a new listener takes the server's version. */
export function createFirestoreCache(): MemoryLocalCache {
  return memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()});
}

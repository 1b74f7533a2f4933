import {deriveId} from '../../functions/src/core/crypto';
import type {MediaDependencies} from '../../functions/src/media/dependencies';
import {
  findStoredUpload,
  type UploadFinder,
} from '../../functions/src/media/store';
import {createDirectoryBlobStore} from './directoryBlobStore';
import type {Stack} from './stack';

/** Also accepts the file URLs of the phone's local MediaStore, whose bytes the server never sees. */
const findUpload: UploadFinder = async (db, reader, criteria) => {
  const {url, ownerId, kind} = criteria;
  if (!url.startsWith('file://')) {
    return findStoredUpload(db, reader, criteria);
  }
  return {
    id: deriveId(ownerId, url),
    ownerId,
    kind,
    aspectRatio: null,
    durationSec: null,
    usage: null,
    deleteAt: Number.MAX_SAFE_INTEGER,
    createdAt: Date.now(),
  };
};

export function createLocalMediaDependencies(stack: Stack): MediaDependencies {
  return {blobStore: createDirectoryBlobStore(stack), findUpload};
}

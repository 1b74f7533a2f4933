import {requireActiveAccount} from '../../../domain/accounts/access';
import type {MediaKind} from '../../../domain/media/types';
import {toMediaUrl} from '../../../domain/media/urls';
import {DAY_MS} from '../../../domain/time';
import {getAccountRef} from '../accounts/store';
import type {Context} from '../core/context';
import {readDocument} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {releaseUpload} from './attachments';
import {prepareUpload} from './prepareUpload';
import {getUploads, readUpload} from './store';

const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;

interface NewUpload {
  ownerId: string;
  kind: MediaKind;
  bytes: Buffer;
}

/** Checks, cleans and stores a file. A refused file also counts towards the rate limit. */
export async function createUpload(
  context: Context,
  {ownerId, kind, bytes: sourceBytes}: NewUpload,
): Promise<{url: string}> {
  const {db, media, now} = context;
  requireActiveAccount(await readDocument(db, getAccountRef(db, ownerId)));
  await db.runTransaction(transaction =>
    consumeRateLimit(context, transaction, {
      name: 'uploads',
      subjectId: ownerId,
    }),
  );
  const {bytes, contentType, width, height, durationSec} = await prepareUpload(
    sourceBytes,
    kind,
  );
  // The record precedes the file, so that the sweep finds every stored file.
  const reference = getUploads(db).doc();
  await reference.set({
    id: reference.id,
    ownerId,
    kind,
    aspectRatio: width && height ? width / height : null,
    durationSec,
    usage: null,
    deleteAt: now + UNUSED_UPLOAD_LIFETIME_MS,
    createdAt: now,
  });
  await media.blobStore.putBlob(reference.id, bytes, contentType);
  return {url: toMediaUrl(reference.id)};
}

/** Releases `url` if it is an unused upload of `ownerId`, and otherwise does nothing. */
export function discardUpload(
  context: Context,
  ownerId: string,
  url: string,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const upload = await readUpload(context.db, transaction, url);
    if (upload?.ownerId === ownerId && upload.usage === null) {
      releaseUpload(context, transaction, url);
    }
  });
}

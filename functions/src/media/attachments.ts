import {isDeepStrictEqual} from 'node:util';
import type {Transaction} from 'firebase-admin/firestore';
import type {MediaKind} from '../../../domain/media/types';
import {parseMediaId} from '../../../domain/media/urls';
import {Refusal} from '../../../domain/refusal';
import {HOUR_MS} from '../../../domain/time';
import type {ServerConfig} from '../core/config';
import type {Context, TokenContext} from '../core/context';
import {getUploads, type Upload, type UploadUsage} from './store';

/** An upload this close to `deleteAt` cannot be attached, so attaching never races the sweep. */
const DELETION_MARGIN_MS = HOUR_MS;

interface Attachment {
  url: string;
  kind: MediaKind;
  usage: UploadUsage;
}

/**
 * Returns the upload to pass to `attachUpload`. Throws `uploadNotFound` unless
 * `url` is the caller's own upload of `kind` that is unused or already has `usage`.
 */
export async function readAttachableUpload(
  {db, media, callerId, now}: TokenContext,
  transaction: Transaction,
  {url, kind, usage}: Attachment,
): Promise<Upload> {
  const upload = await media.findUpload(db, transaction, {
    url,
    ownerId: callerId,
    kind,
  });
  const isUnused = (upload?.deleteAt ?? 0) > now + DELETION_MARGIN_MS;
  if (!upload || !(isUnused || isDeepStrictEqual(upload.usage, usage))) {
    throw new Refusal('uploadNotFound');
  }
  return {...upload, usage, deleteAt: null};
}

export function attachUpload(
  {db}: Context,
  transaction: Transaction,
  upload: Upload,
): void {
  transaction.set(getUploads(db).doc(upload.id), upload);
}

/** Closes `url` and leaves its file to the next sweep. It reads nothing, and `url` need not exist. */
export function releaseUpload(
  {db, now}: Context,
  transaction: Transaction,
  url: string | null,
): void {
  const mediaId = url && parseMediaId(url);
  if (mediaId) {
    transaction.set(
      getUploads(db).doc(mediaId),
      {usage: null, deleteAt: now},
      {merge: true},
    );
  }
}

/** Attaches `nextUrl` as the caller's photo or logo and releases `previousUrl`. It must follow the last read of `transaction`. */
export async function replaceProfilePhoto(
  context: TokenContext,
  transaction: Transaction,
  previousUrl: string | null,
  nextUrl: string | null,
): Promise<void> {
  if (nextUrl === previousUrl) {
    return;
  }
  if (nextUrl !== null) {
    const upload = await readAttachableUpload(context, transaction, {
      url: nextUrl,
      kind: 'photo',
      usage: {type: 'profilePhoto'},
    });
    attachUpload(context, transaction, upload);
  }
  releaseUpload(context, transaction, previousUrl);
}

/** Returns the absolute form of a stored `url`. It opens only what a visitor may see. */
export function toPublicMediaUrl(
  {publicUrl}: ServerConfig,
  url: string,
): string {
  return parseMediaId(url) === null ? url : publicUrl + url;
}

import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {MediaKind} from '../../../domain/media/types';
import {parseMediaId} from '../../../domain/media/urls';
import {getCollection, readDocument, type Reader} from '../core/firestore';

/** What refers to an upload, which decides who may open it. A club's logo is its profile photo. */
export type UploadUsage =
  | {type: 'share'; shareId: string}
  | {type: 'profilePhoto'}
  | {type: 'verificationDocument'};

/** uploads/{id}. The id is also the file's key in the BlobStore. */
export interface Upload {
  id: string;
  ownerId: string;
  kind: MediaKind;
  aspectRatio: number | null;
  durationSec: number | null;
  usage: UploadUsage | null;
  /** When the sweep deletes the file. Null while it has a usage. */
  deleteAt: number | null;
  createdAt: number;
}

/** Returns the upload that matches all three `criteria`. */
export type UploadFinder = (
  db: Firestore,
  reader: Reader,
  criteria: {url: string; ownerId: string; kind: MediaKind},
) => Promise<Upload | undefined>;

export function getUploads(db: Firestore): CollectionReference<Upload> {
  return getCollection(db, 'uploads');
}

export async function readUpload(
  db: Firestore,
  reader: Reader,
  url: string,
): Promise<Upload | undefined> {
  const mediaId = parseMediaId(url);
  return mediaId === null
    ? undefined
    : readDocument(reader, getUploads(db).doc(mediaId));
}

export const findStoredUpload: UploadFinder = async (
  db,
  reader,
  {url, ownerId, kind},
) => {
  const upload = await readUpload(db, reader, url);
  return upload?.ownerId === ownerId && upload.kind === kind
    ? upload
    : undefined;
};

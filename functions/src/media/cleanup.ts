import type {Context} from '../core/context';
import {forEachDocument} from '../core/firestore';
import {getUploads} from './store';

/** Deletes the file and then its record. */
export async function deleteUpload(
  {db, media}: Context,
  mediaId: string,
): Promise<void> {
  await media.blobStore.deleteBlob(mediaId);
  await getUploads(db).doc(mediaId).delete();
}

export function deleteUnusedUploads(context: Context): Promise<void> {
  return forEachDocument(
    getUploads(context.db).where('deleteAt', '<=', context.now),
    ({id}) => deleteUpload(context, id),
  );
}

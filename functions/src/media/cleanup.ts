import {toMediaUrl} from '../../../domain/media/urls';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/isolation';
import {isMediaUnderReview} from '../moderation/evidence';
import {getUploads} from './store';

/** Deletes the file and then its record. An open report defers both to a later sweep. */
export async function deleteUpload(
  {db, media}: Context,
  mediaId: string,
): Promise<void> {
  if (await isMediaUnderReview(db, toMediaUrl(mediaId))) {
    return;
  }
  await media.blobStore.deleteBlob(mediaId);
  await getUploads(db).doc(mediaId).delete();
}

export function deleteUnusedUploads(context: Context): Promise<void> {
  return sweepDocuments(
    context,
    getUploads(context.db).where('deleteAt', '<=', context.now),
    ({id}) => deleteUpload(context, id),
  );
}

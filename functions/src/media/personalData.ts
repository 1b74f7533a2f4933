import {toMediaUrl} from '../../../domain/media/urls';
import type {PersonalData} from '../core/area';
import {forEachDocument, readAllPages} from '../core/firestore';
import {releaseUpload} from './attachments';
import {deleteUpload} from './cleanup';
import {getUploads} from './store';

export const mediaPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const uploads = await readAllPages(
      getUploads(db).where('ownerId', '==', userId),
    );
    return {
      uploads: uploads.map(({id, kind, usage, createdAt}) => ({
        url: toMediaUrl(id),
        kind,
        usage,
        createdAt,
      })),
    };
  },

  eraseData(context, userId) {
    const {db} = context;
    return forEachDocument(
      getUploads(db).where('ownerId', '==', userId),
      async ({id}) => {
        await db.runTransaction(async transaction =>
          releaseUpload(context, transaction, toMediaUrl(id)),
        );
        await deleteUpload(context, id);
      },
    );
  },
};

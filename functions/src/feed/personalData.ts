import type {PersonalData} from '../core/area';
import type {Context} from '../core/context';
import {deleteQuery, forEachDocument, readAllPages} from '../core/firestore';
import {deleteComment} from './comments';
import {syncLikeCount} from './likes';
import {deleteShare} from './shares';
import {
  getComments,
  getLikeMarkers,
  getLikes,
  getPointers,
  getShares,
} from './store';

async function eraseLikes(context: Context, userId: string): Promise<void> {
  await deleteQuery(getLikes(context.db).where('userId', '==', userId));
  await forEachDocument(
    getLikeMarkers(context.db).where('userId', '==', userId),
    async marker => {
      await syncLikeCount(context, marker.data());
      await marker.ref.delete();
    },
  );
}

export const feedPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [shares, comments, likes] = await Promise.all([
      readAllPages(getShares(db).where('authorId', '==', userId)),
      readAllPages(getComments(db).where('authorId', '==', userId)),
      readAllPages(getLikes(db).where('userId', '==', userId)),
    ]);
    return {shares, comments, likes};
  },

  async eraseData(context, userId) {
    const {db} = context;
    const ownerContext = {...context, callerId: userId};
    await eraseLikes(context, userId);
    await forEachDocument(
      getComments(db).where('authorId', '==', userId),
      ({id}) => deleteComment(ownerContext, {commentId: id}),
    );
    await forEachDocument(
      getShares(db).where('authorId', '==', userId),
      ({id}) => deleteShare(ownerContext, {shareId: id}),
    );
    await deleteQuery(getPointers(db, userId));
  },
};

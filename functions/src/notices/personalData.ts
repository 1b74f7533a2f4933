import type {PersonalData} from '../core/area';
import {deleteQuery, forEachDocument, readAllPages} from '../core/firestore';
import {TERMINATION_KINDS} from './resolveNotices';
import {getNotices, getPushTokens} from './store';

export const noticesPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [notices, pushTokens] = await Promise.all([
      readAllPages(getNotices(db).where('recipientId', '==', userId)),
      readAllPages(getPushTokens(db).where('userId', '==', userId)),
    ]);
    return {
      notices: notices.map(({kind, isRead, createdAt}) => ({
        kind,
        isRead,
        createdAt,
      })),
      pushTokens,
    };
  },

  async eraseData({db}, userId) {
    await deleteQuery(getPushTokens(db).where('userId', '==', userId));
    await deleteQuery(getNotices(db).where('recipientId', '==', userId));
    // The erasure itself cancels matches, and their players must still be told.
    await forEachDocument(
      getNotices(db).where('actorId', '==', userId),
      document =>
        TERMINATION_KINDS.includes(document.data().kind)
          ? document.ref.update({actorId: null})
          : document.ref.delete(),
    );
  },
};

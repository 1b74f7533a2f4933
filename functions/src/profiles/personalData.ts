import type {PersonalData} from '../core/area';
import {
  deleteQuery,
  forEachDocument,
  readAllPages,
  readDocument,
} from '../core/firestore';
import {syncFollowCounts} from './follows';
import {
  getCareerEntries,
  getFollowRecords,
  getFollows,
  getProfileRef,
  getSearchCards,
  readCareerEntries,
} from './store';

export const profilesPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [profile, career, follows] = await Promise.all([
      readDocument(db, getProfileRef(db, userId)),
      readCareerEntries(db, userId),
      readAllPages(getFollows(db).where('followerId', '==', userId)),
    ]);
    return {
      profile: profile ?? null,
      career,
      followedUserIds: follows.map(({followeeId}) => followeeId),
    };
  },

  async eraseData(context, userId) {
    const {db} = context;
    for (const field of ['followerId', 'followeeId']) {
      await deleteQuery(getFollows(db).where(field, '==', userId));
      await forEachDocument(
        getFollowRecords(db).where(field, '==', userId),
        record => syncFollowCounts(context, record.data()),
      );
    }
    await deleteQuery(getCareerEntries(db, userId));
    await getProfileRef(db, userId).delete();
    await getSearchCards(db).doc(userId).delete();
  },
};

import type {PersonalData} from '../core/area';
import {deleteQuery, readAllPages, readDocuments} from '../core/firestore';
import {
  getClubRef,
  getInvitations,
  getRosterLinks,
  getVerificationRequestRef,
} from './store';

/** The logo and the verification documents are uploads, which `mediaPersonalData` erases. */
export const clubsPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [
      [club = null, verificationRequest = null],
      rosterLinks,
      rosterInvitations,
    ] = await Promise.all([
      readDocuments(db, [
        getClubRef(db, userId),
        getVerificationRequestRef(db, userId),
      ]),
      readAllPages(getRosterLinks(db).where('playerId', '==', userId)),
      readAllPages(getInvitations(db).where('playerId', '==', userId)),
    ]);
    return {club, verificationRequest, rosterLinks, rosterInvitations};
  },

  async eraseData({db}, userId) {
    for (const field of ['playerId', 'clubId']) {
      await deleteQuery(getInvitations(db).where(field, '==', userId));
      await deleteQuery(getRosterLinks(db).where(field, '==', userId));
    }
    await getVerificationRequestRef(db, userId).delete();
    await getClubRef(db, userId).delete();
  },
};

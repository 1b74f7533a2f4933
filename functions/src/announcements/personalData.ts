import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import type {Application} from '../../../domain/announcements/types';
import type {PersonalData} from '../core/area';
import {
  deleteQuery,
  forEachDocument,
  readAllPages,
  readDocument,
} from '../core/firestore';
import {
  getAnnouncements,
  getApplicationCountsRef,
  getApplications,
} from './store';

async function eraseApplication(
  reference: DocumentReference<Application>,
): Promise<void> {
  const db = reference.firestore;
  await db.runTransaction(async transaction => {
    const application = await readDocument(transaction, reference);
    if (application) {
      transaction.delete(reference);
      transaction.update(
        getApplicationCountsRef(db, application.announcementId),
        {[application.state]: FieldValue.increment(-1)},
      );
    }
  });
}

export const announcementsPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const [announcements, applications, receivedApplications] =
      await Promise.all([
        readAllPages(getAnnouncements(db).where('clubId', '==', userId)),
        readAllPages(getApplications(db).where('playerId', '==', userId)),
        readAllPages(getApplications(db).where('clubId', '==', userId)),
      ]);
    const offersMade = receivedApplications.flatMap(
      ({announcementId, offeredAt, offer}) =>
        offer ? {announcementId, offeredAt, ...offer} : [],
    );
    return {announcements, applications, offersMade};
  },

  async eraseData({db}, userId) {
    await forEachDocument(
      getApplications(db).where('playerId', '==', userId),
      document => eraseApplication(document.ref),
    );
    // Applications go first, so that none exists without its counts.
    await deleteQuery(getApplications(db).where('clubId', '==', userId));
    await forEachDocument(
      getAnnouncements(db).where('clubId', '==', userId),
      document =>
        db
          .batch()
          .delete(getApplicationCountsRef(db, document.id))
          .delete(document.ref)
          .commit(),
    );
  },
};

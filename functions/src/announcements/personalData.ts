import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {OPEN_STATES} from '../../../domain/announcements/stateMachine';
import type {Application} from '../../../domain/announcements/types';
import type {PersonalData} from '../core/area';
import type {Context} from '../core/context';
import {
  forEachBatch,
  forEachDocument,
  readAllPages,
  readDocument,
} from '../core/firestore';
import {writeNotice} from '../notices/writeNotice';
import {cancelUnavailableTrials} from './cancelTrials';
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

/** Notifies each player whose application was still open, without naming the club. */
function eraseReceivedApplications(
  context: Context,
  clubId: string,
): Promise<void> {
  const query = getApplications(context.db).where('clubId', '==', clubId);
  return forEachBatch(query, documents => {
    const batch = context.db.batch();
    for (const document of documents) {
      const {id, playerId, state} = document.data();
      batch.delete(document.ref);
      if (OPEN_STATES.includes(state)) {
        writeNotice(context, batch, {
          kind: 'applicationRejected',
          recipientId: playerId,
          actorId: null,
          targetId: id,
        });
      }
    }
    return batch.commit();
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

  async eraseData(context, userId) {
    const {db} = context;
    await forEachDocument(
      getApplications(db).where('playerId', '==', userId),
      document => eraseApplication(document.ref),
    );
    await cancelUnavailableTrials(context, userId);
    // Applications go first, so that none exists without its counts.
    await eraseReceivedApplications(context, userId);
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

import type {Firestore} from 'firebase-admin/firestore';
import type {PersonalData} from '../core/area';
import {
  deleteQuery,
  forEachDocument,
  readAllPages,
  readDocuments,
} from '../core/firestore';
import {
  getEndorsementRef,
  getEndorsements,
  getReceiptsRef,
  getRecordRef,
  getRecords,
  readPairDocuments,
  writeEndorsement,
  type EndorsementPair,
} from './store';

function eraseGivenEndorsement(
  db: Firestore,
  pair: EndorsementPair,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const documents = await readPairDocuments(db, transaction, pair);
    writeEndorsement(db, transaction, documents, undefined);
    transaction.delete(getRecordRef(db, pair));
  });
}

export const endorsementsPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const records = await readAllPages(
      getRecords(db).where('fromId', '==', userId),
    );
    const given = await readDocuments(
      db,
      records.map(record => getEndorsementRef(db, record)),
    );
    return {
      endorsementsGiven: given.filter(endorsement => endorsement !== undefined),
      endorsementsReceived: await readAllPages(getEndorsements(db, userId)),
    };
  },

  async eraseData({db}, userId) {
    await forEachDocument(
      getRecords(db).where('fromId', '==', userId),
      record => eraseGivenEndorsement(db, record.data()),
    );
    await deleteQuery(getEndorsements(db, userId));
    await deleteQuery(getRecords(db).where('toId', '==', userId));
    await getReceiptsRef(db, userId).delete();
  },
};

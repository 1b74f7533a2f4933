import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {getNotices} from './store';

export async function markNoticesRead(
  {db, callerId}: CallerContext,
  {noticeIds}: {noticeIds: string[]},
): Promise<void> {
  await db.runTransaction(async transaction => {
    const references = noticeIds.map(id => getNotices(db).doc(id));
    for (const notice of await readDocuments(transaction, references)) {
      if (notice?.recipientId === callerId) {
        transaction.update(getNotices(db).doc(notice.id), {
          isRead: true,
          mailAt: null,
        });
      }
    }
  });
}

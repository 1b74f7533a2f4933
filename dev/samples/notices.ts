import {NOTICE_KINDS} from '../../domain/notices/types';
import {HOUR_MS} from '../../domain/time';
import {getNotices} from '../../functions/src/notices/store';
import type {SampleWorld} from './accounts';

const MAX_UNREAD_AGE_MS = 5 * HOUR_MS;

/** Leaves only recent notices unread, as if every user had opened the app a few hours ago. */
export async function markOldNoticesRead({
  server: {db},
}: SampleWorld): Promise<void> {
  const {docs} = await getNotices(db).get();
  const batch = db.batch();
  for (const document of docs) {
    const {kind, createdAt} = document.data();
    // Triggers write social notices at seeding time, so their createdAt is always recent.
    if (
      NOTICE_KINDS[kind].topic === 'social' ||
      createdAt < Date.now() - MAX_UNREAD_AGE_MS
    ) {
      batch.update(document.ref, {isRead: true});
    }
  }
  await batch.commit();
}

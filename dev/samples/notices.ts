import {HOUR_MS} from '../../domain/time';
import {getNotices} from '../../functions/src/notices/store';
import type {SampleWorld} from './accounts';

const MAX_UNREAD_AGE_MS = 5 * HOUR_MS;

/** Leaves only recent notices unread, as if every user had opened the app earlier today. */
export async function markOldNoticesRead({
  server: {db},
}: SampleWorld): Promise<void> {
  const {docs} = await getNotices(db)
    .where('createdAt', '<', Date.now() - MAX_UNREAD_AGE_MS)
    .get();
  const batch = db.batch();
  for (const {ref} of docs) {
    batch.update(ref, {isRead: true});
  }
  await batch.commit();
}

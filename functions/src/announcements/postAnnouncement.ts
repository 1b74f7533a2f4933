import {EMPTY_COUNTS, sumCounts} from '../../../domain/announcements/counts';
import type {ParsedInput} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {requireOwnAnnouncement} from './access';
import {getAnnouncementRef, getApplicationCountsRef} from './store';

export function createAnnouncement(
  context: CallerContext,
  {announcementId, ...details}: ParsedInput<'createAnnouncement'>,
): Promise<{isCreated: boolean}> {
  const {db, callerId, now} = context;
  const reference = getAnnouncementRef(db, announcementId);
  return db.runTransaction(async transaction => {
    const existing = await readDocument(transaction, reference);
    if (existing) {
      requireOwnAnnouncement(existing, callerId);
      return {isCreated: false};
    }
    await consumeRateLimit(context, transaction, {
      name: 'announcements',
      subjectId: callerId,
    });
    transaction.set(reference, {
      ...details,
      id: announcementId,
      clubId: callerId,
      state: 'open',
      hidden: false,
      createdAt: now,
      closedAt: null,
    });
    transaction.set(getApplicationCountsRef(db, announcementId), EMPTY_COUNTS);
    return {isCreated: true};
  });
}

export async function editAnnouncement(
  {db, callerId}: CallerContext,
  {announcementId, ...details}: ParsedInput<'editAnnouncement'>,
): Promise<void> {
  const reference = getAnnouncementRef(db, announcementId);
  await db.runTransaction(async transaction => {
    const [candidate, counts = EMPTY_COUNTS] = await readDocuments(
      transaction,
      [reference, getApplicationCountsRef(db, announcementId)],
    );
    const announcement = requireOwnAnnouncement(candidate, callerId);
    if (announcement.state === 'closed') {
      throw new Refusal('announcementClosed');
    }
    if (details.position !== announcement.position && sumCounts(counts) > 0) {
      throw new Refusal('announcementPositionLocked', {}, 'position');
    }
    transaction.update(reference, details);
  });
}

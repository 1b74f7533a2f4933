import type {Transaction} from 'firebase-admin/firestore';
import {
  OPEN_STATES,
  resolveApplication,
} from '../../../domain/announcements/stateMachine';
import type {Announcement} from '../../../domain/announcements/types';
import type {ParsedInput} from '../../../domain/commands';
import type {CallerContext, Context} from '../core/context';
import {readDocument, readQuery} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import {requireOwnAnnouncement} from './access';
import {writeApplication} from './applicationStore';
import {getAnnouncementRef, getApplications} from './store';

const REJECTION_PAGE_SIZE = 100;

/** Rejects one page of open applications. Returns its last id if more may remain, and otherwise null. */
async function rejectNextPage(
  context: Context,
  transaction: Transaction,
  announcement: Announcement,
): Promise<string | null> {
  const applications = await readQuery(
    getApplications(context.db)
      .where('announcementId', '==', announcement.id)
      .where('state', 'in', OPEN_STATES)
      .limit(REJECTION_PAGE_SIZE),
    transaction,
  );
  for (const application of applications) {
    writeApplication(
      context,
      transaction,
      application,
      resolveApplication(application, announcement),
    );
  }
  return applications[REJECTION_PAGE_SIZE - 1]?.id ?? null;
}

/** It ignores its cursor, because a rejected application leaves the query's results. */
export const rejectionJob: JobDefinition<{announcementId: string}> = {
  kind: 'rejectOpenApplications',
  runPage: (context, {announcementId}) =>
    context.db.runTransaction(async transaction => {
      const announcement = await readDocument(
        transaction,
        getAnnouncementRef(context.db, announcementId),
      );
      return announcement?.state === 'closed'
        ? rejectNextPage(context, transaction, announcement)
        : null;
    }),
};

export async function closeAnnouncement(
  context: CallerContext,
  {announcementId}: ParsedInput<'closeAnnouncement'>,
): Promise<void> {
  const {db, callerId, now} = context;
  const reference = getAnnouncementRef(db, announcementId);
  await db.runTransaction(async transaction => {
    const announcement = requireOwnAnnouncement(
      await readDocument(transaction, reference),
      callerId,
    );
    if (announcement.state === 'closed') {
      return;
    }
    const closed: Announcement = {
      ...announcement,
      state: 'closed',
      closedAt: now,
    };
    if ((await rejectNextPage(context, transaction, closed)) !== null) {
      enqueueJob(context, transaction, rejectionJob, {announcementId});
    }
    transaction.set(reference, closed);
  });
}

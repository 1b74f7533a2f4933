import {
  applyTransition,
  submitApplication,
} from '../../../domain/announcements/stateMachine';
import type {ParsedInput} from '../../../domain/commands';
import {joinRoster} from '../clubs/rosterStore';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {requireVisibleAnnouncement} from './access';
import {readOwnApplication, writeApplication} from './applicationStore';
import {getAnnouncementRef, getApplicationRef, toApplicationId} from './store';

export async function applyToAnnouncement(
  context: CallerContext,
  {announcementId}: ParsedInput<'applyToAnnouncement'>,
): Promise<{applicationId: string}> {
  const {db, callerId: playerId, now} = context;
  const id = toApplicationId(announcementId, playerId);
  await db.runTransaction(async transaction => {
    const [candidate, existing] = await readDocuments(transaction, [
      getAnnouncementRef(db, announcementId),
      getApplicationRef(db, id),
    ]);
    const announcement = await requireVisibleAnnouncement(
      context,
      transaction,
      candidate,
    );
    const application = submitApplication(
      announcement,
      existing,
      {id, playerId},
      now,
    );
    if (!existing) {
      await consumeRateLimit(context, transaction, {
        name: 'applications',
        subjectId: playerId,
      });
    }
    writeApplication(context, transaction, existing, application);
  });
  return {applicationId: id};
}

async function endApplication(
  context: CallerContext,
  applicationId: string,
  event: 'withdraw' | 'decline',
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {application} = await readOwnApplication(
      context,
      transaction,
      applicationId,
      'playerId',
    );
    const ended = applyTransition(application, event, context.now);
    writeApplication(context, transaction, application, ended);
  });
}

export function withdrawApplication(
  context: CallerContext,
  {applicationId}: ParsedInput<'withdrawApplication'>,
): Promise<void> {
  return endApplication(context, applicationId, 'withdraw');
}

export function declineOffer(
  context: CallerContext,
  {applicationId}: ParsedInput<'declineOffer'>,
): Promise<void> {
  return endApplication(context, applicationId, 'decline');
}

export async function acceptOffer(
  context: CallerContext,
  {applicationId}: ParsedInput<'acceptOffer'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {application, announcement} = await readOwnApplication(
      context,
      transaction,
      applicationId,
      'playerId',
    );
    const accepted = applyTransition(application, 'accept', context.now);
    if (accepted === application) {
      return;
    }
    await requireVisibleAnnouncement(context, transaction, announcement);
    await joinRoster(context, transaction, application);
    writeApplication(context, transaction, application, accepted);
  });
}

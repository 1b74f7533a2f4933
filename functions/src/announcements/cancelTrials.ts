import {
  hasComingTrial,
  type ApplicationWithTrial,
} from '../../../domain/announcements/offer';
import type {Application} from '../../../domain/announcements/types';
import {isProfileAvailable} from '../../../domain/visibility';
import {enqueueGuardianMail} from '../accounts/guardianMail';
import {createGuardianTrialCancellationMail} from '../clubs/mails';
import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {hasChangedFields} from '../core/documentEvents';
import {forEachDocument, readDocuments, type Writer} from '../core/firestore';
import type {JobDefinition} from '../core/jobs';
import {
  getNoticeRef,
  writeNotice,
  type NewNotice,
} from '../notices/writeNotice';
import {getProfileRef} from '../profiles/store';
import {getAnnouncementRef, getApplications} from './store';

function createNotice({id, playerId}: Application): NewNotice {
  return {
    kind: 'trialCancelled',
    recipientId: playerId,
    actorId: null,
    targetId: id,
  };
}

/** Tells the player, and the guardian of a minor, not to attend the trial of `application`. */
export function announceTrialCancellation(
  context: Context,
  writer: Writer,
  application: ApplicationWithTrial,
): void {
  writeNotice(context, writer, createNotice(application));
  enqueueGuardianMail(
    context,
    writer,
    application.playerId,
    createGuardianTrialCancellationMail(application.offer.trialAt),
  );
}

/** The stored notice prevents a second announcement. */
function cancelTrialIfUnavailable(
  context: Context,
  application: ApplicationWithTrial,
): Promise<void> {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const [club, announcement, notice] = await readDocuments(transaction, [
      getProfileRef(db, application.clubId),
      getAnnouncementRef(db, application.announcementId),
      getNoticeRef(db, createNotice(application)),
    ]);
    const isAvailable =
      club && isProfileAvailable(club) && !announcement?.hidden;
    if (!isAvailable && !notice) {
      announceTrialCancellation(context, transaction, application);
    }
  });
}

/** Cancels the club's coming trials whose club or announcement is unavailable. Idempotent. */
export function cancelUnavailableTrials(
  context: Context,
  clubId: string,
): Promise<void> {
  return forEachDocument(
    getApplications(context.db).where('clubId', '==', clubId),
    async document => {
      const application = document.data();
      if (hasComingTrial(application, context.now)) {
        await cancelTrialIfUnavailable(context, application);
      }
    },
  );
}

export const trialCancellationJob: JobDefinition<{clubId: string}> = {
  kind: 'cancelUnavailableTrials',
  async runPage(context, {clubId}) {
    await cancelUnavailableTrials(context, clubId);
    return null;
  },
};

export async function cancelTrialsAfterProfileWrite(
  context: Context,
  event: DocumentEvent,
): Promise<void> {
  if (
    event.after?.kind === 'club' &&
    hasChangedFields(event, ['accountState', 'hidden'])
  ) {
    await cancelUnavailableTrials(context, event.documentId);
  }
}

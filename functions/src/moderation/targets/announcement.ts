import {trialCancellationJob} from '../../announcements/cancelTrials';
import {getAnnouncementRef} from '../../announcements/store';
import {readDocument} from '../../core/firestore';
import {enqueueJob} from '../../core/jobs';
import {canViewAuthors} from './authorAccess';
import type {TargetLoader} from './types';

export const loadAnnouncement: TargetLoader = async (
  context,
  transaction,
  announcementId,
) => {
  const reference = getAnnouncementRef(context.db, announcementId);
  const announcement = await readDocument(transaction, reference);
  if (!announcement) {
    return null;
  }
  const {clubId, description, createdAt} = announcement;
  return {
    content: {authorId: clubId, text: description, media: null, createdAt},
    isHidden: announcement.hidden,
    checkCallerAccess: () => canViewAuthors(context, transaction, [clubId]),
    writeHidden(hidden) {
      transaction.update(reference, {hidden});
      enqueueJob(context, transaction, trialCancellationJob, {clubId});
    },
  };
};

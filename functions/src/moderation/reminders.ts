import type {Transaction} from 'firebase-admin/firestore';
import {canReviewCase} from '../../../domain/moderation/cases';
import type {ReportCase} from '../../../domain/moderation/types';
import {HOUR_MS, toTurkeyTime} from '../../../domain/time';
import type {LocalizedMail} from '../accounts/guardianMail';
import {getAccounts} from '../accounts/store';
import type {Context} from '../core/context';
import {readDocuments, readQuery} from '../core/firestore';
import {enqueueMail} from '../mail/mailQueue';
import {getSettingsRef} from '../settings/store';
import {getReportCases} from './store';

/** A reminder also covers the cases whose own would follow within this time. */
const REMINDER_WINDOW_MS = HOUR_MS;
const MAX_CASES_PER_REMINDER = 300;
const MAX_RECIPIENTS = 100;

/** The mail holds no reported content and no names. */
function createReminderMail(cases: ReportCase[]): LocalizedMail {
  const time = toTurkeyTime(Math.min(...cases.map(({dueAt}) => dueAt)));
  return {
    tr: {
      subject: 'Verkaç: inceleme süresi dolmak üzere',
      text: `24 saatlik süresi dolmak üzere olan şikâyet sayısı: ${cases.length}\nİlkinin son saati: ${time} (Türkiye saati)\n\nUygulamada Ayarlar > Moderasyon bölümünden inceleyebilirsin.`,
    },
    en: {
      subject: 'Verkaç: reports are about to be overdue',
      text: `Reports close to the end of their 24 hours: ${cases.length}\nThe first is due at ${time} (Turkey time).\n\nReview them in the app, under Settings > Moderation.`,
    },
  };
}

function readUnremindedCases(
  {db}: Context,
  remindBy: number,
  transaction?: Transaction,
): Promise<ReportCase[]> {
  return readQuery(
    getReportCases(db)
      .where('remindAt', '<=', remindBy)
      .limit(MAX_CASES_PER_REMINDER),
    transaction,
  );
}

/** A case that no active moderator can review keeps its reminder until one can. */
export async function sendDeadlineReminders(context: Context): Promise<void> {
  const {db, now} = context;
  const dueCases = await readUnremindedCases(context, now);
  if (dueCases.length === 0) {
    return;
  }
  const moderators = await readQuery(
    getAccounts(db)
      .where('role', '==', 'moderator')
      .where('accountState', '==', 'active')
      .limit(MAX_RECIPIENTS),
  );
  const hasReviewer = (reportCase: ReportCase): boolean =>
    moderators.some(({id}) => canReviewCase(id, reportCase));
  if (!dueCases.some(hasReviewer)) {
    return;
  }
  const settings = await readDocuments(
    db,
    moderators.map(({id}) => getSettingsRef(db, id)),
  );

  await db.runTransaction(async transaction => {
    const cases = await readUnremindedCases(
      context,
      now + REMINDER_WINDOW_MS,
      transaction,
    );
    for (const {id} of cases.filter(hasReviewer)) {
      transaction.update(getReportCases(db).doc(id), {remindAt: null});
    }
    moderators.forEach(({id, email}, index) => {
      const reviewableCases = cases.filter(reportCase =>
        canReviewCase(id, reportCase),
      );
      if (reviewableCases.length > 0) {
        const content =
          createReminderMail(reviewableCases)[
            settings[index]?.language ?? 'tr'
          ];
        enqueueMail(context, transaction, {to: email, ...content}, id);
      }
    });
  });
}

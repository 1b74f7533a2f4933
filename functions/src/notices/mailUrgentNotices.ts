import type {Transaction} from 'firebase-admin/firestore';
import {
  MAX_UNREAD_NOTICES,
  NOTICE_KINDS,
  type Notice,
} from '../../../domain/notices/types';
import {getAccountRef} from '../accounts/store';
import type {Context} from '../core/context';
import {readDocuments, readQuery} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import type {Mail} from '../mail/mailer';
import {enqueueMail} from '../mail/mailQueue';
import {getSettingsRef} from '../settings/store';
import {createUrgentMail} from './mails';
import {resolveNotices, type ResolvedNotice} from './resolveNotices';
import {getNotices} from './store';

function isObsolete({notice, match}: ResolvedNotice, now: number): boolean {
  if (!match) {
    return false;
  }
  if (match.state === 'cancelled') {
    return notice.kind !== 'matchCancelled';
  }
  if (match.isPaused) {
    return notice.kind !== 'matchPaused';
  }
  return notice.kind === 'matchPaused' || match.startsAt <= now;
}

/** Returns null if the recipient is inactive, or none of `notices` is left to send. */
async function composeMail(
  context: Context,
  recipientId: string,
  notices: Notice[],
): Promise<Mail | null> {
  const {db, config, now} = context;
  const [account, settings] = await readDocuments(db, [
    getAccountRef(db, recipientId),
    getSettingsRef(db, recipientId),
  ]);
  if (account?.accountState !== 'active' || !settings) {
    return null;
  }
  const resolvedNotices = await resolveNotices(
    {...context, caller: account, callerId: recipientId, ipAddress: 'unknown'},
    notices.filter(
      ({kind}) => !settings.mutedMailTopics.includes(NOTICE_KINDS[kind].topic),
    ),
  );
  const currentNotices = resolvedNotices.filter(
    notice => !isObsolete(notice, now),
  );
  return currentNotices.length > 0
    ? {
        to: account.email,
        ...createUrgentMail(
          currentNotices,
          settings.language,
          config.publicUrl,
        ),
      }
    : null;
}

async function mailDueNotices(
  context: Context,
  transaction: Transaction,
  recipientId: string,
): Promise<void> {
  const {db, now} = context;
  const notices = await readQuery(
    getNotices(db)
      .where('recipientId', '==', recipientId)
      .where('mailAt', '<=', now)
      .orderBy('mailAt', 'desc')
      .limit(MAX_UNREAD_NOTICES),
    transaction,
  );
  const mail = await composeMail(context, recipientId, notices);
  for (const {id} of notices) {
    transaction.update(getNotices(db).doc(id), {mailAt: null});
  }
  if (mail) {
    enqueueMail(context, transaction, mail, recipientId);
  }
}

/** Sends each recipient one mail for their urgent notices that are still unread at `mailAt`. */
export function mailUrgentNotices(context: Context): Promise<void> {
  const {db, now} = context;
  const processedIds = new Set<string>();
  return sweepDocuments(
    context,
    getNotices(db).where('mailAt', '<=', now),
    async document => {
      const {recipientId} = document.data();
      if (!processedIds.has(recipientId)) {
        processedIds.add(recipientId);
        await db.runTransaction(transaction =>
          mailDueNotices(context, transaction, recipientId),
        );
      }
    },
  );
}

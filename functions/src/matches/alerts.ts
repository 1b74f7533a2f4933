import type {Account} from '../../../domain/accounts/types';
import {isMinorAt} from '../../../domain/age';
import {getLinkPath} from '../../../domain/links';
import {
  fitsAlertSettings,
  isAlertAllowedByAge,
  MAX_ALERTS_PER_DAY,
  type AlertSubscription,
} from '../../../domain/matches/alerts';
import {getMatchPhase} from '../../../domain/matches/schedule';
import type {Match} from '../../../domain/matches/types';
import {DAY_MS} from '../../../domain/time';
import {canViewProfile} from '../../../domain/visibility';
import {getAccountRef} from '../accounts/store';
import {getBlockRef} from '../blocks/store';
import type {Context} from '../core/context';
import {
  readDocument,
  readDocuments,
  readFanOutPage,
  type Writer,
} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import {enqueueMail} from '../mail/mailQueue';
import {writeNotice} from '../notices/writeNotice';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {getSettingsRef} from '../settings/store';
import {createAlertMail} from './mails';
import {
  getAlertLogRef,
  getAlertSubscriptions,
  getEntryRef,
  getMatchRef,
} from './store';

const SUBSCRIBERS_PER_PAGE = 150;

interface Recipient {
  account: Account;
  sendsEmail: boolean;
}

/** Drops subscribers who are inactive, blocked, excluded by age or already involved in `match`. */
async function selectRecipients(
  {db, now}: Context,
  match: Match,
  subscriptions: AlertSubscription[],
): Promise<Recipient[]> {
  const {creatorId} = match;
  const ids = subscriptions.map(({userId}) => userId);
  const [
    organiser,
    accounts,
    entries,
    follows,
    organiserBlocks,
    subscriberBlocks,
  ] = await Promise.all([
    readDocument(db, getProfileRef(db, creatorId)),
    readDocuments(
      db,
      ids.map(id => getAccountRef(db, id)),
    ),
    readDocuments(
      db,
      ids.map(id => getEntryRef(db, id, match.id)),
    ),
    readDocuments(
      db,
      ids.map(id => getFollowRef(db, id, creatorId)),
    ),
    readDocuments(
      db,
      ids.map(id => getBlockRef(db, creatorId, id)),
    ),
    readDocuments(
      db,
      ids.map(id => getBlockRef(db, id, creatorId)),
    ),
  ]);
  return subscriptions.flatMap(({userId, sendsEmail}, index) => {
    const account = accounts[index];
    const isRecipient =
      organiser &&
      account?.accountState === 'active' &&
      !entries[index] &&
      !subscriberBlocks[index] &&
      canViewProfile(
        {id: userId, isActive: true},
        organiser,
        organiserBlocks[index] !== undefined,
      ) &&
      isAlertAllowedByAge(match, {
        isMinor: isMinorAt(account.birthDate, now),
        followsOrganiser: follows[index] !== undefined,
      });
    return isRecipient ? [{account, sendsEmail}] : [];
  });
}

/** The alert log enforces the daily limit and makes a repeated page harmless. */
async function deliverAlert(
  context: Context,
  match: Match,
  alertId: string,
  recipients: Recipient[],
): Promise<void> {
  const {db, config, now} = context;
  const mail = createAlertMail(
    match,
    `${config.publicUrl}/${getLinkPath('match', match.id)}`,
  );
  const ids = recipients.map(({account}) => account.id);
  const settings = await readDocuments(
    db,
    ids.map(id => getSettingsRef(db, id)),
  );
  await db.runTransaction(async transaction => {
    const logs = await readDocuments(
      transaction,
      ids.map(id => getAlertLogRef(db, id)),
    );
    recipients.forEach(({account, sendsEmail}, index) => {
      const alerts = (logs[index]?.alerts ?? []).filter(
        ({sentAt}) => sentAt > now - DAY_MS,
      );
      if (
        alerts.length >= MAX_ALERTS_PER_DAY ||
        alerts.some(alert => alert.alertId === alertId)
      ) {
        return;
      }
      transaction.set(getAlertLogRef(db, account.id), {
        alerts: [...alerts, {alertId, sentAt: now}],
      });
      writeNotice(context, transaction, {
        recipientId: account.id,
        kind: 'matchAlert',
        actorId: match.creatorId,
        targetId: match.id,
      });
      if (sendsEmail) {
        const content = mail[settings[index]?.language ?? 'tr'];
        enqueueMail(
          context,
          transaction,
          {to: account.email, ...content},
          account.id,
        );
      }
    });
  });
}

export const alertJob: JobDefinition<{matchId: string; alertId: string}> = {
  kind: 'sendMatchAlerts',
  async runPage(context, {matchId, alertId}, cursor) {
    const {db, now} = context;
    const match = await readDocument(db, getMatchRef(db, matchId));
    if (!match || match.hidden || getMatchPhase(match, now) !== 'open') {
      return null;
    }
    const {items, nextCursor} = await readFanOutPage(
      getAlertSubscriptions(db)
        .where('city', '==', match.city)
        .where('districts', 'array-contains', match.district),
      cursor,
      SUBSCRIBERS_PER_PAGE,
    );
    const subscriptions = items.filter(subscription =>
      fitsAlertSettings(match, subscription),
    );
    if (subscriptions.length > 0) {
      await deliverAlert(
        context,
        match,
        alertId,
        await selectRecipients(context, match, subscriptions),
      );
    }
    return nextCursor;
  },
};

/** Costs the organiser's request one write, whatever the number of subscribers. */
export function enqueueAlerts(
  context: Context,
  writer: Writer,
  matchId: string,
): void {
  enqueueJob(context, writer, alertJob, {
    matchId,
    alertId: `${matchId}_${context.now}`,
  });
}

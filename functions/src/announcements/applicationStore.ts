import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {hasComingTrial} from '../../../domain/announcements/offer';
import {resolveApplication} from '../../../domain/announcements/stateMachine';
import type {
  Announcement,
  Application,
  ApplicationEvent,
} from '../../../domain/announcements/types';
import {NOTICE_KINDS, type NoticeKind} from '../../../domain/notices/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext, Context} from '../core/context';
import {readDocument} from '../core/firestore';
import {writeNotice, type NewNotice} from '../notices/writeNotice';
import {announceTrialCancellation} from './cancelTrials';
import {
  getAnnouncementRef,
  getApplicationCountsRef,
  getApplicationRef,
} from './store';

const NOTICE_KIND_BY_EVENT: Record<ApplicationEvent, NoticeKind | null> = {
  submit: 'applicationReceived',
  shortlist: 'applicationShortlisted',
  offer: 'applicationOffered',
  reject: 'applicationRejected',
  close: 'applicationRejected',
  withdraw: null,
  accept: 'offerAccepted',
  decline: 'offerDeclined',
};

function createNotice(
  {id, announcementId, clubId, playerId}: Application,
  kind: NoticeKind,
): NewNotice {
  return NOTICE_KINDS[kind].targetType === 'application'
    ? {kind, recipientId: playerId, actorId: clubId, targetId: id}
    : {kind, recipientId: clubId, actorId: playerId, targetId: announcementId};
}

/** Reads an application whose `ownerField` is the caller. Any other is reported as missing. */
export async function readOwnApplication(
  {db, callerId}: CallerContext,
  transaction: Transaction,
  applicationId: string,
  ownerField: 'clubId' | 'playerId',
): Promise<{application: Application; announcement: Announcement}> {
  const stored = await readDocument(
    transaction,
    getApplicationRef(db, applicationId),
  );
  const announcement =
    stored?.[ownerField] === callerId &&
    (await readDocument(
      transaction,
      getAnnouncementRef(db, stored.announcementId),
    ));
  if (!stored || !announcement) {
    throw new Refusal('applicationNotAvailable');
  }
  return {application: resolveApplication(stored, announcement), announcement};
}

/** Writes `next` with its counts and its notice. A replay, where `next` is `previous`, writes nothing. */
export function writeApplication(
  context: Context,
  transaction: Transaction,
  previous: Application | undefined,
  next: Application,
): void {
  if (next === previous) {
    return;
  }
  const {db} = context;
  transaction.set(getApplicationRef(db, next.id), next);
  transaction.update(getApplicationCountsRef(db, next.announcementId), {
    ...(previous && {[previous.state]: FieldValue.increment(-1)}),
    [next.state]: FieldValue.increment(1),
  });
  const kind = NOTICE_KIND_BY_EVENT[next.lastEvent];
  if (kind) {
    writeNotice(context, transaction, createNotice(next, kind));
  }
  const isRetracted = ['reject', 'close'].includes(next.lastEvent);
  if (isRetracted && previous && hasComingTrial(previous, context.now)) {
    announceTrialCancellation(context, transaction, previous);
  }
}

import {isUpcoming} from '../../../domain/matches/schedule';
import type {Match, MatchEntry} from '../../../domain/matches/types';
import type {NoticeKind} from '../../../domain/notices/types';
import {enqueueGuardianMail} from '../accounts/guardianMail';
import type {Context} from '../core/context';
import type {Writer} from '../core/firestore';
import {writeNotice} from '../notices/writeNotice';
import {enqueueAlerts} from './alerts';
import {createGuardianMatchMail} from './mails';

const NOTICE_KIND_BY_EVENT = {
  changed: 'matchChanged',
  cancelled: 'matchCancelled',
  paused: 'matchPaused',
  resumed: 'matchResumed',
} as const;

export function writeOrganiserNotice(
  context: Context,
  writer: Writer,
  match: Match,
  {recipientId, kind}: {recipientId: string; kind: NoticeKind},
): void {
  writeNotice(context, writer, {
    recipientId,
    kind,
    actorId: match.creatorId,
    targetId: match.id,
  });
}

/** Notifies pending, approved and invited players, and the guardians of approved minors. */
export function announceMatchEvent(
  context: Context,
  writer: Writer,
  event: keyof typeof NOTICE_KIND_BY_EVENT,
  {match, entries}: {match: Match; entries: MatchEntry[]},
): void {
  const kind = NOTICE_KIND_BY_EVENT[event];
  const actorId = ['changed', 'cancelled'].includes(event)
    ? match.creatorId
    : null;
  for (const {userId, relation} of entries) {
    if (['pending', 'approved', 'invited'].includes(relation)) {
      writeNotice(context, writer, {
        recipientId: userId,
        kind,
        actorId,
        targetId: match.id,
      });
    }
    if (relation === 'approved') {
      enqueueGuardianMail(
        context,
        writer,
        userId,
        createGuardianMatchMail(event, match),
      );
    }
  }
}

/** Notifies the reserves and the alert subscribers if a slot or a keeper slot has opened. */
export function announceOpenedSlot(
  context: Context,
  writer: Writer,
  {
    before,
    after,
    entries,
  }: {before: Match; after: Match; entries: MatchEntry[]},
): void {
  if (after.isPaused || !isUpcoming(after, context.now)) {
    return;
  }
  const isReopened = before.state === 'full' && after.state === 'open';
  if (isReopened) {
    for (const {userId} of entries.filter(
      ({relation}) => relation === 'pending',
    )) {
      writeOrganiserNotice(context, writer, after, {
        recipientId: userId,
        kind: 'slotOpened',
      });
    }
  }
  if (isReopened || (after.needsKeeper && !before.needsKeeper)) {
    enqueueAlerts(context, writer, after.id);
  }
}

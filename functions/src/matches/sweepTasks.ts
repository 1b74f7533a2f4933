import {
  PLAYED_AFTER_MS,
  isUpcoming,
  SCHEDULED_STATES,
} from '../../../domain/matches/schedule';
import type {Context} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import {writeNotice} from '../notices/writeNotice';
import {getProfileRef} from '../profiles/store';
import {writeOrganiserNotice} from './matchNotices';
import {
  getMatches,
  getMatchRef,
  getTeammatesRef,
  readApprovedPlayerIds,
} from './store';

/** Cancels a paused match instead, because its players were told not to attend. */
export function markMatchPlayed(
  context: Context,
  matchId: string,
): Promise<void> {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const match = await readDocument(transaction, getMatchRef(db, matchId));
    if (!match || !SCHEDULED_STATES.includes(match.state)) {
      return;
    }
    if (match.isPaused) {
      transaction.update(getMatchRef(db, matchId), {
        state: 'cancelled',
        remindAt: null,
      });
      return;
    }
    const ids = [
      match.creatorId,
      ...(await readApprovedPlayerIds(db, transaction, matchId)),
    ];
    const profiles = await readDocuments(
      transaction,
      ids.map(id => getProfileRef(db, id)),
    );
    const players = profiles
      .filter(profile => profile !== undefined)
      .filter(({accountState}) => accountState !== 'deleted');

    transaction.update(getMatchRef(db, matchId), {
      state: 'played',
      remindAt: null,
    });
    players.forEach(({userId, playedMatchCount}, index) => {
      transaction.update(getProfileRef(db, userId), {
        playedMatchCount: playedMatchCount + 1,
      });
      for (const teammate of players.slice(index + 1)) {
        transaction.set(getTeammatesRef(db, userId, teammate.userId), {
          userIds: [userId, teammate.userId],
        });
      }
      if (players.length > 1) {
        writeNotice(context, transaction, {
          recipientId: userId,
          kind: 'matchPlayed',
          actorId: null,
          targetId: matchId,
        });
      }
    });
  });
}

export function markPlayedMatches(context: Context): Promise<void> {
  return sweepDocuments(
    context,
    getMatches(context.db)
      .where('state', 'in', SCHEDULED_STATES)
      .where('startsAt', '<=', context.now - PLAYED_AFTER_MS),
    ({id}) => markMatchPlayed(context, id),
  );
}

export function sendReminders(context: Context): Promise<void> {
  const {db, now} = context;
  return sweepDocuments(
    context,
    getMatches(db).where('remindAt', '<=', now),
    ({ref}) =>
      db.runTransaction(async transaction => {
        const match = await readDocument(transaction, ref);
        if (!match?.remindAt || match.remindAt > now) {
          return;
        }
        const isDue =
          isUpcoming(match, now) && !match.hidden && !match.isPaused;
        const playerIds = isDue
          ? await readApprovedPlayerIds(db, transaction, match.id)
          : [];
        transaction.update(ref, {remindAt: null});
        for (const recipientId of playerIds) {
          writeOrganiserNotice(context, transaction, match, {
            recipientId,
            kind: 'matchReminder',
          });
        }
      }),
  );
}

import {isUpcoming} from '../../../domain/matches/schedule';
import {isProfileAvailable} from '../../../domain/visibility';
import type {Context} from '../core/context';
import {readDocument} from '../core/firestore';
import type {JobDefinition} from '../core/jobs';
import {getProfileRef} from '../profiles/store';
import {announceMatchEvent} from './matchNotices';
import {getMatchRef, readMatchEntries} from './store';

/** Pauses a coming match while it is hidden or its organiser is unavailable, and otherwise resumes it. Idempotent. */
export function syncMatchPause(
  context: Context,
  matchId: string,
): Promise<void> {
  const {db, now} = context;
  const matchRef = getMatchRef(db, matchId);
  return db.runTransaction(async transaction => {
    const match = await readDocument(transaction, matchRef);
    if (!match || !isUpcoming(match, now)) {
      return;
    }
    const organiser = await readDocument(
      transaction,
      getProfileRef(db, match.creatorId),
    );
    // Erasure cancels the matches of a deleted organiser.
    if (!organiser || organiser.accountState === 'deleted') {
      return;
    }
    const isPaused = match.hidden || !isProfileAvailable(organiser);
    if (isPaused === match.isPaused) {
      return;
    }
    const entries = await readMatchEntries(db, transaction, matchId);
    transaction.update(matchRef, {isPaused});
    announceMatchEvent(context, transaction, isPaused ? 'paused' : 'resumed', {
      match,
      entries,
    });
  });
}

export const matchPauseJob: JobDefinition<{matchId: string}> = {
  kind: 'syncMatchPause',
  async runPage(context, {matchId}) {
    await syncMatchPause(context, matchId);
    return null;
  },
};

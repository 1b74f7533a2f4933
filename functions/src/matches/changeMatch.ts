import {isDeepStrictEqual} from 'node:util';
import type {ParsedInput} from '../../../domain/commands';
import {applyCancellation, applyEdit} from '../../../domain/matches/lifecycle';
import {assertNoSocialHandles} from '../../../domain/publicText';
import type {CallerContext, Context} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {getProfileRef} from '../profiles/store';
import {requireOwnMatch} from './access';
import {announceMatchEvent, announceOpenedSlot} from './matchNotices';
import {
  getAddressRef,
  getMatchRef,
  getResponses,
  readMatchEntries,
  writeEntry,
} from './store';

export async function editMatch(
  context: CallerContext,
  {matchId, addressPrivate, ...details}: ParsedInput<'editMatch'>,
): Promise<void> {
  const {db, callerId, now} = context;
  await db.runTransaction(async transaction => {
    const [candidate, address] = await readDocuments(transaction, [
      getMatchRef(db, matchId),
      getAddressRef(db, matchId),
    ]);
    const before = requireOwnMatch(candidate, callerId);
    const after = applyEdit(before, details, now);
    if (
      isDeepStrictEqual(before, after) &&
      address?.addressPrivate === addressPrivate
    ) {
      return;
    }
    const entries = await readMatchEntries(db, transaction, matchId);
    const profiles = await readDocuments(
      db,
      entries.map(({userId}) => getProfileRef(db, userId)),
    );
    if (profiles.some(profile => profile?.isMinor)) {
      const {note, neighbourhood} = details;
      assertNoSocialHandles({neighbourhood, addressPrivate, note});
    }
    await consumeRateLimit(context, transaction, {
      name: 'matchEdits',
      subjectId: callerId,
    });

    transaction.set(getMatchRef(db, matchId), after);
    transaction.set(getAddressRef(db, matchId), {addressPrivate});
    if (after.startsAt !== before.startsAt) {
      for (const entry of entries) {
        writeEntry(db, transaction, after, entry);
        if (entry.relation === 'approved') {
          transaction.update(getResponses(db, matchId).doc(entry.userId), {
            isConfirmed: false,
          });
        }
      }
    }
    if (!after.isPaused) {
      announceMatchEvent(context, transaction, 'changed', {
        match: after,
        entries,
      });
    }
    announceOpenedSlot(context, transaction, {before, after, entries});
  });
}

export async function cancelMatch(
  context: Context & {callerId: string},
  {matchId}: ParsedInput<'cancelMatch'>,
): Promise<void> {
  const {db, callerId, now} = context;
  await db.runTransaction(async transaction => {
    const matchRef = getMatchRef(db, matchId);
    const before = requireOwnMatch(
      await readDocument(transaction, matchRef),
      callerId,
    );
    if (before.state === 'cancelled') {
      return;
    }
    const match = applyCancellation(before, now);
    const entries = await readMatchEntries(db, transaction, matchId);
    transaction.set(matchRef, match);
    announceMatchEvent(context, transaction, 'cancelled', {match, entries});
  });
}

import type {Transaction} from 'firebase-admin/firestore';
import {isMinorAt} from '../../../domain/age';
import type {ParsedInput} from '../../../domain/commands';
import {toMatchDetails} from '../../../domain/matches/details';
import {buildMatch} from '../../../domain/matches/lifecycle';
import {
  getMatchPhase,
  getNextWeeklyStart,
} from '../../../domain/matches/schedule';
import type {Match} from '../../../domain/matches/types';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext} from '../core/context';
import {computeHmac, deriveId} from '../core/crypto';
import {readDocument, readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {createMatchConversation} from '../messages/matchConversation';
import {readEligiblePlayers, requireOwnMatch} from './access';
import {enqueueAlerts} from './alerts';
import {writeOrganiserNotice} from './matchNotices';
import {
  getAddressRef,
  getMatchRef,
  readApprovedPlayerIds,
  writeEntry,
} from './store';

/** Returns the new match, or null if this request is a replay. */
async function insertMatch(
  context: CallerContext,
  transaction: Transaction,
  {matchId, addressPrivate, ...details}: ParsedInput<'createMatch'>,
): Promise<Match | null> {
  const {db, caller, now} = context;
  const existingMatch = await readDocument(
    transaction,
    getMatchRef(db, matchId),
  );
  if (existingMatch) {
    requireOwnMatch(existingMatch, caller.id);
    return null;
  }
  const isCreatorMinor = isMinorAt(caller.birthDate, now);
  const match = buildMatch(
    {id: matchId, creatorId: caller.id, isCreatorMinor},
    details,
    now,
  );
  if (isCreatorMinor) {
    const {note, neighbourhood} = details;
    assertNoSocialHandles({neighbourhood, addressPrivate, note});
  }
  await consumeRateLimit(context, transaction, {
    name: 'matches',
    subjectId: caller.id,
  });
  transaction.set(getMatchRef(db, matchId), match);
  transaction.set(getAddressRef(db, matchId), {addressPrivate});
  writeEntry(db, transaction, match, {
    userId: caller.id,
    relation: 'organiser',
  });
  createMatchConversation(context, transaction, match);
  enqueueAlerts(context, transaction, matchId);
  return match;
}

export async function createMatch(
  context: CallerContext,
  input: ParsedInput<'createMatch'>,
): Promise<{isCreated: boolean}> {
  const match = await context.db.runTransaction(transaction =>
    insertMatch(context, transaction, input),
  );
  return {isCreated: match !== null};
}

/** Posts a played match again at its next weekly time, and invites those who played. */
export function repeatMatch(
  context: CallerContext,
  {matchId: sourceId}: ParsedInput<'repeatMatch'>,
): Promise<{matchId: string}> {
  const {db, config, callerId, now} = context;
  return db.runTransaction(async transaction => {
    const [candidate, address] = await readDocuments(transaction, [
      getMatchRef(db, sourceId),
      getAddressRef(db, sourceId),
    ]);
    const source = requireOwnMatch(candidate, callerId);
    if (!address || source.hidden || getMatchPhase(source, now) !== 'played') {
      throw new Refusal('matchNotPlayed');
    }
    const playerIds = await readApprovedPlayerIds(db, transaction, sourceId);
    const invitees = await readEligiblePlayers(context, playerIds, transaction);
    const startsAt = getNextWeeklyStart(source.startsAt, now);
    // The same id for a replay, but one that no other user can predict and take.
    const matchId = deriveId(
      computeHmac(config, 'repeatMatch', sourceId),
      String(startsAt),
    );
    const match = await insertMatch(context, transaction, {
      ...toMatchDetails(source),
      ...address,
      matchId,
      startsAt,
    });
    if (match) {
      for (const userId of invitees.keys()) {
        writeEntry(db, transaction, match, {userId, relation: 'invited'});
        writeOrganiserNotice(context, transaction, match, {
          recipientId: userId,
          kind: 'matchInvitation',
        });
      }
    }
    return {matchId};
  });
}

import type {Transaction} from 'firebase-admin/firestore';
import type {ParsedInput} from '../../../domain/commands';
import {
  applyDeparture,
  type MatchAndResponse,
} from '../../../domain/matches/responses';
import {
  hasEnded,
  isUpcoming,
  PLAYED_AFTER_MS,
} from '../../../domain/matches/schedule';
import type {MatchEntry} from '../../../domain/matches/types';
import {getAccountRef} from '../accounts/store';
import type {CallerContext, Context} from '../core/context';
import {readDocument, readQuery} from '../core/firestore';
import {removeMatchMember} from '../messages/matchConversation';
import {writeNotice} from '../notices/writeNotice';
import {requireOwnMatch} from './access';
import {announceOpenedSlot} from './matchNotices';
import {
  readMatchAndResponse,
  writeMatchAndResponse,
  type ResponseKey,
} from './responseStore';
import {getEntries, readMatchEntries} from './store';

/** Beyond it, the rules still deny the blocked player each match and its address. */
const MAX_REMOVALS_PER_BLOCK = 50;

interface Departure extends MatchAndResponse {
  /** Read only if the match is full, when its reserves must be notified. */
  entries: MatchEntry[];
}

async function readDeparture(
  {db}: Context,
  transaction: Transaction,
  key: ResponseKey,
): Promise<Departure> {
  const {match, response} = await readMatchAndResponse(db, transaction, key);
  const opensSlot = match.state === 'full' && response.state === 'approved';
  return {
    match,
    response,
    entries: opensSlot ? await readMatchEntries(db, transaction, match.id) : [],
  };
}

function writeDeparture(
  context: Context,
  transaction: Transaction,
  departure: Departure,
  state: 'declined' | 'withdrawn',
): void {
  const result = applyDeparture(departure, state, context.now);
  if (result === departure) {
    return;
  }
  const {match, response, entries} = departure;
  const wasApproved = response.state === 'approved';
  writeMatchAndResponse(context.db, transaction, result);
  if (wasApproved) {
    removeMatchMember(context, transaction, match.id, response.playerId);
    announceOpenedSlot(context, transaction, {
      before: match,
      after: result.match,
      entries,
    });
  }
  if (state === 'declined') {
    // Without an actor, a removal by a block looks like any other removal.
    writeNotice(context, transaction, {
      recipientId: response.playerId,
      kind: wasApproved ? 'playerRemoved' : 'responseDeclined',
      actorId: null,
      targetId: match.id,
    });
  } else if (wasApproved) {
    writeNotice(context, transaction, {
      recipientId: match.creatorId,
      kind: 'playerWithdrew',
      actorId: response.playerId,
      targetId: match.id,
    });
  }
}

export async function withdrawResponse(
  context: Context & {callerId: string},
  {matchId}: ParsedInput<'withdrawResponse'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const departure = await readDeparture(context, transaction, {
      matchId,
      playerId: context.callerId,
    });
    writeDeparture(context, transaction, departure, 'withdrawn');
  });
}

/** Frees the slot of a player who is suspended or lacks consent, and so cannot withdraw. Idempotent. */
export function withdrawInactivePlayer(
  context: Context,
  {matchId, playerId}: ResponseKey,
): Promise<void> {
  const {db, now} = context;
  return db.runTransaction(async transaction => {
    const account = await readDocument(
      transaction,
      getAccountRef(db, playerId),
    );
    if (
      !account ||
      !['suspended', 'pending_consent'].includes(account.accountState)
    ) {
      return;
    }
    const departure = await readDeparture(context, transaction, {
      matchId,
      playerId,
    });
    if (
      departure.response.state === 'approved' &&
      isUpcoming(departure.match, now)
    ) {
      writeDeparture(context, transaction, departure, 'withdrawn');
      writeNotice(context, transaction, {
        recipientId: playerId,
        kind: 'playerRemoved',
        actorId: null,
        targetId: matchId,
      });
    }
  });
}

export async function declineResponse(
  context: CallerContext,
  input: ParsedInput<'declineResponse'>,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const departure = await readDeparture(context, transaction, input);
    requireOwnMatch(departure.match, context.callerId);
    writeDeparture(context, transaction, departure, 'declined');
  });
}

/**
 * Reads the blocked player's responses to the blocker's coming matches, and
 * returns a function that removes them. Call it after the transaction's last read.
 */
export async function prepareBlockedPlayerRemoval(
  context: Context,
  transaction: Transaction,
  {blockerId, blockedId}: {blockerId: string; blockedId: string},
): Promise<() => void> {
  const {db, now} = context;
  const entries = await readQuery(
    getEntries(db)
      .where('userId', '==', blockedId)
      .where('creatorId', '==', blockerId)
      .where('relation', 'in', ['pending', 'approved'])
      .where('startsAt', '>', now - PLAYED_AFTER_MS)
      .limit(MAX_REMOVALS_PER_BLOCK),
    transaction,
  );
  const departures = await Promise.all(
    entries.map(({matchId}) =>
      readDeparture(context, transaction, {matchId, playerId: blockedId}),
    ),
  );
  return () =>
    departures
      .filter(({match}) => !hasEnded(match, now))
      .forEach(departure =>
        writeDeparture(context, transaction, departure, 'declined'),
      );
}

import type {ParsedInput} from '../../../domain/commands';
import {
  applyApproval,
  applyConfirmation,
  applyResponse,
} from '../../../domain/matches/responses';
import {Refusal} from '../../../domain/refusal';
import {enqueueGuardianMail} from '../accounts/guardianMail';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {addMatchMember} from '../messages/matchConversation';
import {writeNotice} from '../notices/writeNotice';
import {
  readAccessibleOrganisers,
  readEligiblePlayers,
  requireOwnMatch,
} from './access';
import {createGuardianMatchMail} from './mails';
import {writeOrganiserNotice} from './matchNotices';
import {readMatchAndResponse, writeMatchAndResponse} from './responseStore';
import {getMatchRef, getResponses} from './store';

export async function respondToMatch(
  context: CallerContext,
  {matchId, isKeeper}: ParsedInput<'respondToMatch'>,
): Promise<void> {
  const {db, callerId, now} = context;
  await db.runTransaction(async transaction => {
    const [match, previous] = await readDocuments(transaction, [
      getMatchRef(db, matchId),
      getResponses(db, matchId).doc(callerId),
    ]);
    const creatorIds = match && !match.hidden ? [match.creatorId] : [];
    const organisers = await readAccessibleOrganisers(context, creatorIds, {
      reader: transaction,
    });
    if (!match || organisers.size === 0) {
      throw new Refusal('matchNotAvailable');
    }
    const result = applyResponse(
      match,
      previous,
      {playerId: callerId, isKeeper},
      now,
    );
    if (result.response.state !== previous?.state) {
      await consumeRateLimit(context, transaction, {
        name: 'matchResponses',
        subjectId: callerId,
      });
      writeNotice(context, transaction, {
        recipientId: match.creatorId,
        kind: 'responseReceived',
        actorId: callerId,
        targetId: matchId,
      });
    }
    writeMatchAndResponse(db, transaction, result);
  });
}

export async function approveResponse(
  context: CallerContext,
  input: ParsedInput<'approveResponse'>,
): Promise<void> {
  const {db, callerId, now} = context;
  const {matchId, playerId} = input;
  await db.runTransaction(async transaction => {
    const current = await readMatchAndResponse(db, transaction, input);
    const match = requireOwnMatch(current.match, callerId);
    const approved = applyApproval(current, now);
    if (approved === current) {
      return;
    }
    if (match.hidden || match.isPaused) {
      throw new Refusal('matchNotAvailable');
    }
    const player = (
      await readEligiblePlayers(context, [playerId], transaction)
    ).get(playerId);
    if (!player) {
      throw new Refusal('profileNotAvailable');
    }
    writeMatchAndResponse(db, transaction, approved);
    addMatchMember(context, transaction, matchId, playerId);
    writeOrganiserNotice(context, transaction, match, {
      recipientId: playerId,
      kind: 'responseApproved',
    });
    if (player.isMinor) {
      enqueueGuardianMail(
        context,
        transaction,
        playerId,
        createGuardianMatchMail('approved', match),
      );
    }
  });
}

export async function confirmAttendance(
  {db, callerId, now}: CallerContext,
  {matchId}: ParsedInput<'confirmAttendance'>,
): Promise<void> {
  await db.runTransaction(async transaction => {
    const current = await readMatchAndResponse(db, transaction, {
      matchId,
      playerId: callerId,
    });
    const {response} = applyConfirmation(current, now);
    transaction.set(getResponses(db, matchId).doc(callerId), response);
  });
}

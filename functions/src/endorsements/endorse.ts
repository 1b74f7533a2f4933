import {toViewer} from '../../../domain/accounts/access';
import type {ParsedInput} from '../../../domain/commands';
import type {
  EndorserRelation,
  GivenEndorsement,
} from '../../../domain/endorsements/types';
import {
  appendReceiptTime,
  getAccountAgeDays,
  getVoidReason,
} from '../../../domain/endorsements/voiding';
import {ENDORSEMENT_WEIGHTS} from '../../../domain/endorsements/weights';
import {Refusal} from '../../../domain/refusal';
import {readRosterPeerIds} from '../clubs/rosterQueries';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {getTeammatesRef} from '../matches/store';
import {writeNotice} from '../notices/writeNotice';
import {getProfileRef} from '../profiles/store';
import {requireVisibleProfile} from '../profiles/visibility';
import {
  getEndorsementRef,
  getEndorsements,
  getReceiptsRef,
  getRecordRef,
  readPairDocuments,
  writeEndorsement,
} from './store';

/** A whole squad can endorse one player at once, and every transaction locks that profile. */
const CONTENDED_TRANSACTION = {maxAttempts: 10};

/** Returns the relation that sets the caller's weight, or refuses if they may not endorse `playerId`. */
async function requireRelation(
  {db, caller}: CallerContext,
  playerId: string,
): Promise<EndorserRelation> {
  if (playerId === caller.id) {
    throw new Refusal('selfEndorsement');
  }
  const player = await requireVisibleProfile(db, toViewer(caller), playerId);
  if (player.kind !== 'player') {
    throw new Refusal('profileNotAvailable');
  }
  if (caller.role === 'club_manager') {
    const club = await readDocument(db, getProfileRef(db, caller.id));
    if (!club?.isVerified) {
      throw new Refusal('endorserClubUnverified');
    }
    return 'verifiedClub';
  }
  const [teammates, rosterPeerIds] = await Promise.all([
    readDocument(db, getTeammatesRef(db, caller.id, playerId)),
    readRosterPeerIds(db, caller.id, [playerId]),
  ]);
  return teammates || rosterPeerIds.has(playerId) ? 'teammate' : 'player';
}

export async function endorsePlayer(
  context: CallerContext,
  {playerId, attributes}: ParsedInput<'endorsePlayer'>,
): Promise<{voided: boolean}> {
  const {db, caller, now} = context;
  const relation = await requireRelation(context, playerId);
  const pair = {fromId: caller.id, toId: playerId};
  const id = getEndorsements(db, playerId).doc().id;
  const accountAgeDays = getAccountAgeDays(caller.createdAt, now);
  const receiptsRef = getReceiptsRef(db, playerId);

  return db.runTransaction(async transaction => {
    const documents = await readPairDocuments(db, transaction, pair);
    const {player, record} = documents;
    if (player?.accountState !== 'active') {
      throw new Refusal('profileNotAvailable');
    }
    const receiptTimes =
      (await readDocument(transaction, receiptsRef))?.times ?? [];
    await consumeRateLimit(context, transaction, {
      name: 'endorsements',
      subjectId: caller.id,
    });

    const voidReason = record
      ? record.voidReason
      : getVoidReason(accountAgeDays, receiptTimes, now);
    const voided = voidReason !== null;
    writeEndorsement(db, transaction, documents, {
      ...pair,
      id,
      attributes,
      playedTogether: relation === 'teammate',
      weight: ENDORSEMENT_WEIGHTS[relation],
      createdAt: now,
      voided,
    });
    transaction.set(getRecordRef(db, pair), {
      ...pair,
      endorsementId: id,
      voidReason,
      isQueued: voided,
      accountAgeDays,
      endorsedAt: now,
    });
    // Counting a pair once stops one endorser from getting everyone else's endorsements voided.
    if (!record) {
      transaction.set(receiptsRef, {
        times: appendReceiptTime(receiptTimes, now),
      });
    }
    if (voided) {
      writeNotice(context, transaction, {
        recipientId: caller.id,
        kind: 'endorsementPendingReview',
        actorId: null,
        targetId: playerId,
      });
    } else if (!record) {
      writeNotice(context, transaction, {
        recipientId: playerId,
        kind: 'endorsementReceived',
        actorId: caller.id,
        targetId: playerId,
      });
    }
    return {voided};
  }, CONTENDED_TRANSACTION);
}

export function withdrawEndorsement(
  {db, callerId}: CallerContext,
  {playerId}: ParsedInput<'withdrawEndorsement'>,
): Promise<void> {
  const pair = {fromId: callerId, toId: playerId};
  return db.runTransaction(async transaction => {
    const documents = await readPairDocuments(db, transaction, pair);
    if (documents.endorsement) {
      writeEndorsement(db, transaction, documents, undefined);
      transaction.update(getRecordRef(db, pair), {isQueued: false});
    }
  }, CONTENDED_TRANSACTION);
}

export async function getGivenEndorsement(
  context: CallerContext,
  {playerId}: ParsedInput<'getGivenEndorsement'>,
): Promise<GivenEndorsement> {
  const {db, callerId} = context;
  const [relation, endorsement] = await Promise.all([
    requireRelation(context, playerId),
    readDocument(db, getEndorsementRef(db, {fromId: callerId, toId: playerId})),
  ]);
  return {
    relation,
    attributes: endorsement?.attributes ?? [],
    voided: endorsement?.voided ?? false,
  };
}

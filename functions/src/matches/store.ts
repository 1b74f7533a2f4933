import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type {AlertSubscription} from '../../../domain/matches/alerts';
import {MAX_MISSING_COUNT} from '../../../domain/matches/details';
import {MAX_RESPONSES} from '../../../domain/matches/responses';
import type {
  Match,
  MatchAddress,
  MatchEntry,
  MatchRelation,
  MatchResponse,
} from '../../../domain/matches/types';
import {toPairId, toUnorderedPairId} from '../../../domain/schemas';
import {getCollection, readQuery, type Writer} from '../core/firestore';

/** teammates/{lower id}_{higher id}: two users who took part in the same played match. */
interface Teammates {
  userIds: string[];
}

/** matchAlertLogs/{userId}: the alerts of the last 24 hours. */
export interface AlertLog {
  alerts: {alertId: string; sentAt: number}[];
}

/** Responders, invited players and the organiser. */
const MAX_ENTRIES_PER_MATCH = MAX_RESPONSES + MAX_MISSING_COUNT + 1;

export function getMatches(db: Firestore): CollectionReference<Match> {
  return getCollection(db, 'matches');
}

export function getMatchRef(
  db: Firestore,
  matchId: string,
): DocumentReference<Match> {
  return getMatches(db).doc(matchId);
}

export function getAddressRef(
  db: Firestore,
  matchId: string,
): DocumentReference<MatchAddress> {
  return getCollection<MatchAddress>(db, `matches/${matchId}/private`).doc(
    'address',
  );
}

export function getResponses(
  db: Firestore,
  matchId: string,
): CollectionReference<MatchResponse> {
  return getCollection(db, `matches/${matchId}/responses`);
}

export function getEntries(db: Firestore): CollectionReference<MatchEntry> {
  return getCollection(db, 'matchEntries');
}

export function getEntryRef(
  db: Firestore,
  userId: string,
  matchId: string,
): DocumentReference<MatchEntry> {
  return getEntries(db).doc(toPairId(userId, matchId));
}

export function getTeammates(db: Firestore): CollectionReference<Teammates> {
  return getCollection(db, 'teammates');
}

export function getTeammatesRef(
  db: Firestore,
  firstId: string,
  secondId: string,
): DocumentReference<Teammates> {
  return getTeammates(db).doc(toUnorderedPairId(firstId, secondId));
}

export function getAlertSubscriptions(
  db: Firestore,
): CollectionReference<AlertSubscription> {
  return getCollection(db, 'matchAlerts');
}

export function getAlertLogRef(
  db: Firestore,
  userId: string,
): DocumentReference<AlertLog> {
  return getCollection<AlertLog>(db, 'matchAlertLogs').doc(userId);
}

export function writeEntry(
  db: Firestore,
  writer: Writer,
  {id: matchId, creatorId, startsAt}: Match,
  {userId, relation}: {userId: string; relation: MatchRelation},
): void {
  writer.set(getEntryRef(db, userId, matchId), {
    userId,
    matchId,
    creatorId,
    startsAt,
    relation,
  });
}

export function readMatchEntries(
  db: Firestore,
  transaction: Transaction,
  matchId: string,
): Promise<MatchEntry[]> {
  return readQuery(
    getEntries(db).where('matchId', '==', matchId).limit(MAX_ENTRIES_PER_MATCH),
    transaction,
  );
}

export async function readApprovedPlayerIds(
  db: Firestore,
  transaction: Transaction,
  matchId: string,
): Promise<string[]> {
  const responses = await readQuery(
    getResponses(db, matchId)
      .where('state', '==', 'approved')
      .limit(MAX_MISSING_COUNT),
    transaction,
  );
  return responses.map(({playerId}) => playerId);
}

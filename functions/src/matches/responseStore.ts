import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {MatchAndResponse} from '../../../domain/matches/responses';
import {Refusal} from '../../../domain/refusal';
import {readDocuments} from '../core/firestore';
import {getMatchRef, getResponses, writeEntry} from './store';

export interface ResponseKey {
  matchId: string;
  playerId: string;
}

export async function readMatchAndResponse(
  db: Firestore,
  transaction: Transaction,
  {matchId, playerId}: ResponseKey,
): Promise<MatchAndResponse> {
  const [match, response] = await readDocuments(transaction, [
    getMatchRef(db, matchId),
    getResponses(db, matchId).doc(playerId),
  ]);
  if (!match || !response) {
    throw new Refusal('matchNotAvailable');
  }
  return {match, response};
}

export function writeMatchAndResponse(
  db: Firestore,
  transaction: Transaction,
  {match, response}: MatchAndResponse,
): void {
  transaction.set(getMatchRef(db, match.id), match);
  transaction.set(getResponses(db, match.id).doc(response.playerId), response);
  writeEntry(db, transaction, match, {
    userId: response.playerId,
    relation: response.state,
  });
}

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import {applyEndorsementChange} from '../../../domain/endorsements/playStyle';
import type {Endorsement, VoidReason} from '../../../domain/endorsements/types';
import type {Profile} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import {getCollection, readDocuments} from '../core/firestore';
import {getProfileRef} from '../profiles/store';

export type EndorsementPair = Pick<Endorsement, 'fromId' | 'toId'>;

/**
 * endorsementRecords/{fromId}_{toId}. It outlives a withdrawn or discarded
 * endorsement, so that endorsing again does not lift the voiding.
 */
export interface EndorsementRecord extends EndorsementPair {
  endorsementId: string;
  voidReason: VoidReason | null;
  /** A voided endorsement exists and waits for a moderator. */
  isQueued: boolean;
  accountAgeDays: number;
  endorsedAt: number;
}

/** endorsementReceipts/{toId}: when the player's latest endorsers first endorsed them. */
interface EndorsementReceipts {
  times: number[];
}

export interface PairDocuments {
  pair: EndorsementPair;
  player: Profile | undefined;
  endorsement: Endorsement | undefined;
  record: EndorsementRecord | undefined;
}

export function getEndorsements(
  db: Firestore,
  toId: string,
): CollectionReference<Endorsement> {
  return getCollection(db, `profiles/${toId}/endorsements`);
}

export function getEndorsementRef(
  db: Firestore,
  {fromId, toId}: EndorsementPair,
): DocumentReference<Endorsement> {
  return getEndorsements(db, toId).doc(fromId);
}

export function getRecords(
  db: Firestore,
): CollectionReference<EndorsementRecord> {
  return getCollection(db, 'endorsementRecords');
}

export function getRecordRef(
  db: Firestore,
  {fromId, toId}: EndorsementPair,
): DocumentReference<EndorsementRecord> {
  return getRecords(db).doc(toPairId(fromId, toId));
}

export function getQueuedEndorsements(db: Firestore): Query<EndorsementRecord> {
  return getRecords(db).where('isQueued', '==', true);
}

export function getReceiptsRef(
  db: Firestore,
  toId: string,
): DocumentReference<EndorsementReceipts> {
  return getCollection<EndorsementReceipts>(db, 'endorsementReceipts').doc(
    toId,
  );
}

export async function readPairDocuments(
  db: Firestore,
  transaction: Transaction,
  pair: EndorsementPair,
): Promise<PairDocuments> {
  const [player, endorsement, record] = await readDocuments(transaction, [
    getProfileRef(db, pair.toId),
    getEndorsementRef(db, pair),
    getRecordRef(db, pair),
  ]);
  return {pair, player, endorsement, record};
}

/** Replaces the pair's endorsement with `next`, or deletes it for undefined, together with the player's points. */
export function writeEndorsement(
  db: Firestore,
  transaction: Transaction,
  {pair, player, endorsement}: PairDocuments,
  next: Endorsement | undefined,
): void {
  if (next) {
    transaction.set(getEndorsementRef(db, pair), next);
  } else {
    transaction.delete(getEndorsementRef(db, pair));
  }
  if (player) {
    transaction.update(getProfileRef(db, pair.toId), {
      playStyle: applyEndorsementChange(player.playStyle, endorsement, next),
    });
  }
}

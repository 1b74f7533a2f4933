import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {RATE_LIMITS, type RateLimitName} from '../../../domain/limits';
import {Refusal} from '../../../domain/refusal';
import type {Context} from './context';
import {deleteQuery, getCollection, readDocument} from './firestore';

export interface RateCounter {
  /** A user id, or the hash of an e-mail or IP address. */
  subjectId: string;
  count: number;
  expiresAt: number;
}

export interface RateLimitKey {
  name: RateLimitName;
  subjectId: string;
}

export function getRateCounters(
  db: Firestore,
): CollectionReference<RateCounter> {
  return getCollection(db, 'rateCounters');
}

export function getRateCounterRef(
  db: Firestore,
  {name, subjectId}: RateLimitKey,
): DocumentReference<RateCounter> {
  return getRateCounters(db).doc(`${subjectId}_${name}`);
}

/** Returns `counter` after one more request, or throws `rateLimited`. */
export function incrementRateCounter(
  counter: RateCounter | undefined,
  {name, subjectId}: RateLimitKey,
  now: number,
): RateCounter {
  const {maxCount, windowMs} = RATE_LIMITS[name];
  if (!counter || counter.expiresAt <= now) {
    return {subjectId, count: 1, expiresAt: now + windowMs};
  }
  if (counter.count >= maxCount) {
    throw new Refusal('rateLimited', {
      limitName: name,
      maxCount,
      retryAt: counter.expiresAt,
    });
  }
  return {...counter, count: counter.count + 1};
}

/** Reads and writes the counter, so it must follow the last read of `transaction`. */
export async function consumeRateLimit(
  {db, now}: Context,
  transaction: Transaction,
  key: RateLimitKey,
): Promise<void> {
  const reference = getRateCounterRef(db, key);
  const counter = await readDocument(transaction, reference);
  transaction.set(reference, incrementRateCounter(counter, key, now));
}

export function deleteExpiredRateCounters({db, now}: Context): Promise<void> {
  return deleteQuery(getRateCounters(db).where('expiresAt', '<=', now));
}

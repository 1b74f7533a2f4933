import {
  isNetworkRefusal,
  isTransientRefusal,
  type Refusal,
} from '../../../domain/refusal';
import {MINUTE_MS} from '../../../domain/time';
import {getBackoffMs} from '../core/listener';
import {REQUEST_TIMEOUT_MS} from '../core/request';
import type {OutboxEntry} from './outboxTypes';

/** After this many server failures an entry counts as refused, so that later ones are sent. */
const MAX_SERVER_FAILURES = 3;

/** Covers the per-minute limits and a device clock that is slightly off. */
const MAX_RATE_LIMIT_WAIT_MS = 2 * MINUTE_MS;

/** Replaying a backlog can exceed a per-minute limit that the user never reached. */
function isThrottledReplay(
  {createdAt}: OutboxEntry,
  {code, params}: Refusal,
): boolean {
  const now = Date.now();
  return (
    code === 'rateLimited' &&
    now - createdAt > REQUEST_TIMEOUT_MS &&
    Number(params.retryAt) - now <= MAX_RATE_LIMIT_WAIT_MS
  );
}

/** Decides whether and when the outbox sends its first entry again. */
export class RetryPolicy {
  private sequence: number | null = null;
  private failureCount = 0;
  private serverFailureCount = 0;

  /** Returns the delay before the next attempt, or null if `refusal` is final. */
  recordFailure(entry: OutboxEntry, refusal: Refusal): number | null {
    if (this.sequence !== entry.sequence) {
      this.sequence = entry.sequence;
      this.failureCount = 0;
      this.serverFailureCount = 0;
    }
    const isAlwaysRetried =
      isNetworkRefusal(refusal) ||
      refusal.code === 'unauthenticated' ||
      isThrottledReplay(entry, refusal);
    if (!isAlwaysRetried) {
      this.serverFailureCount += 1;
      if (
        !isTransientRefusal(refusal) ||
        this.serverFailureCount >= MAX_SERVER_FAILURES
      ) {
        this.sequence = null;
        return null;
      }
    }
    this.failureCount += 1;
    return getBackoffMs(this.failureCount - 1);
  }
}

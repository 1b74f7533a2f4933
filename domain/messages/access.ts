import type {Match} from '../matches/types';
import {HOUR_MS} from '../time';
import type {ReadOnlyReason} from './types';

const MIXED_AGE_CHAT_DURATION_MS = 48 * HOUR_MS;

/** The relation between the members of a chat that has exactly two. */
export interface PairState {
  isPartnerActive: boolean;
  /** Either has blocked the other. */
  hasBlock: boolean;
  /** They are an adult and a minor who do not follow each other. */
  lacksMutualFollow: boolean;
}

interface ChatState {
  isMixedAge: boolean;
  pair: PairState | null;
  match: Pick<Match, 'startsAt' | 'hidden' | 'isPaused'> | null;
}

/** A block and an inactive partner share one reason, so that nobody is told of a block. */
export function getReadOnlyReason(
  {isMixedAge, pair, match}: ChatState,
  now: number,
): ReadOnlyReason | null {
  if (
    match?.hidden ||
    match?.isPaused ||
    (pair && (pair.hasBlock || !pair.isPartnerActive))
  ) {
    return 'chatClosed';
  }
  if (
    isMixedAge &&
    match &&
    now >= match.startsAt + MIXED_AGE_CHAT_DURATION_MS
  ) {
    return 'chatExpired';
  }
  return pair?.lacksMutualFollow ? 'chatNeedsMutualFollow' : null;
}

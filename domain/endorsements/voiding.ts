import {DAY_MS} from '../time';
import type {VoidReason} from './types';

const MIN_ACCOUNT_AGE_DAYS = 7;
const MAX_RECEIPTS_PER_DAY = 20;

export function getAccountAgeDays(
  accountCreatedAt: number,
  now: number,
): number {
  return Math.max(0, Math.floor((now - accountCreatedAt) / DAY_MS));
}

/** Judges a pair's first endorsement. `receiptTimes` are those of the player's latest endorsements. */
export function getVoidReason(
  accountAgeDays: number,
  receiptTimes: number[],
  now: number,
): VoidReason | null {
  if (accountAgeDays < MIN_ACCOUNT_AGE_DAYS) {
    return 'newAccount';
  }
  const recentCount = receiptTimes.filter(time => time > now - DAY_MS).length;
  return recentCount >= MAX_RECEIPTS_PER_DAY ? 'burst' : null;
}

/** Appends `now`, and keeps only as many times as `getVoidReason` needs. */
export function appendReceiptTime(
  receiptTimes: number[],
  now: number,
): number[] {
  return [...receiptTimes, now].slice(-MAX_RECEIPTS_PER_DAY);
}

import {DAY_MS, HOUR_MS, MINUTE_MS} from './time';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 300;
export const PAGE_SIZE = 20;

/** Each window starts at the first request after the previous window has expired. */
export const RATE_LIMITS = {
  signInCodesPerEmailAndIp: {maxCount: 10, windowMs: DAY_MS},
  signInCodesPerEmail: {maxCount: 40, windowMs: DAY_MS},
  signInCodesPerIp: {maxCount: 1000, windowMs: HOUR_MS},
  guardianMails: {maxCount: 5, windowMs: DAY_MS},
  messages: {maxCount: 60, windowMs: MINUTE_MS},
  comments: {maxCount: 20, windowMs: MINUTE_MS},
  shares: {maxCount: 50, windowMs: DAY_MS},
  uploads: {maxCount: 50, windowMs: DAY_MS},
  messageRequests: {maxCount: 50, windowMs: DAY_MS},
  matchResponses: {maxCount: 50, windowMs: DAY_MS},
  endorsements: {maxCount: 50, windowMs: DAY_MS},
  applications: {maxCount: 50, windowMs: DAY_MS},
  reports: {maxCount: 50, windowMs: DAY_MS},
  rosterInvitations: {maxCount: 50, windowMs: DAY_MS},
  matchEdits: {maxCount: 50, windowMs: DAY_MS},
  matches: {maxCount: 20, windowMs: DAY_MS},
  announcements: {maxCount: 20, windowMs: DAY_MS},
  dataExports: {maxCount: 5, windowMs: DAY_MS},
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

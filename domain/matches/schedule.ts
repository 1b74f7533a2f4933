import {DAY_MS, HOUR_MS} from '../time';
import type {Match, MatchState} from './types';

export const MAX_DAYS_AHEAD = 90;
export const PLAYED_AFTER_MS = 3 * HOUR_MS;
const REMINDER_LEAD_MS = 3 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

/** The states of a match that is neither cancelled nor played. */
export const SCHEDULED_STATES: MatchState[] = ['open', 'full'];

export type MatchPhase = MatchState | 'started';

/** Returns the phase at `now`, which can be ahead of the state that the sweep stores. */
export function getMatchPhase(
  {state, startsAt}: Match,
  now: number,
): MatchPhase {
  if (!SCHEDULED_STATES.includes(state) || now < startsAt) {
    return state;
  }
  return now < startsAt + PLAYED_AFTER_MS ? 'started' : 'played';
}

export function isUpcoming(match: Match, now: number): boolean {
  return SCHEDULED_STATES.includes(match.state) && now < match.startsAt;
}

export function hasEnded(match: Match, now: number): boolean {
  return ['cancelled', 'played'].includes(getMatchPhase(match, now));
}

/** Whether approved players are asked "Still coming?". */
export function isConfirmationOpen(match: Match, now: number): boolean {
  return isUpcoming(match, now) && now >= match.startsAt - REMINDER_LEAD_MS;
}

export function getReminderTime(startsAt: number, now: number): number | null {
  const remindAt = startsAt - REMINDER_LEAD_MS;
  return remindAt > now ? remindAt : null;
}

/** Returns the first time after `now` that is a whole number of weeks after `startsAt`. */
export function getNextWeeklyStart(startsAt: number, now: number): number {
  const weekCount = Math.max(1, Math.floor((now - startsAt) / WEEK_MS) + 1);
  return startsAt + weekCount * WEEK_MS;
}

import {z} from 'zod/v3';
import {nameSchema} from '../publicText';
import {Refusal} from '../refusal';
import {idSchema} from '../schemas';
import {toTurkeyClock} from '../time';
import {toIssueMessage} from '../validation';

export const MAX_CAREER_ENTRIES = 60;
const MAX_CAREER_STATISTIC = 999;
export const CAREER_STATISTICS = ['matches', 'goals', 'assists'] as const;

const FIRST_SEASON_YEAR = 1950;
/** July, counted from 0. */
const SEASON_START_MONTH = 6;

export type CareerStatistics = Record<
  (typeof CAREER_STATISTICS)[number],
  number
>;

/** profiles/{userId}/career/{slot}. The rules admit only the slots "0" to "59", which bounds the row count. */
export interface CareerEntry extends CareerStatistics {
  id: string;
  userId: string;
  clubName: string;
  clubId: string | null;
  season: string;
}

export interface CareerRow extends CareerEntry {
  /** The player is or was on the roster of `clubId`. */
  isConfirmed: boolean;
}

function formatSeason(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

/** Parses "2024/25", "2024-2025" or "24/25" to "2024/25". Returns null unless the years are consecutive. */
function parseSeason(text: string): string | null {
  const [, start, end] =
    /^(\d{2}|\d{4}) ?[-–/ ] ?(\d{2}|\d{4})$/.exec(text.trim()) ?? [];
  if (!start || !end) {
    return null;
  }
  const century = Number(`19${start}`) >= FIRST_SEASON_YEAR ? '19' : '20';
  const startYear = Number(start.padStart(4, century));
  return startYear >= FIRST_SEASON_YEAR && String(startYear + 1).endsWith(end)
    ? formatSeason(startYear)
    : null;
}

export function getCurrentSeason(now: number): string {
  return formatSeason(
    toTurkeyClock(now).subtract(SEASON_START_MONTH, 'month').year(),
  );
}

export function assertSeasonHasStarted(season: string, now: number): void {
  if (season > getCurrentSeason(now)) {
    throw new Refusal('seasonInFuture', {}, 'season');
  }
}

const statisticSchema = z
  .string()
  .trim()
  .refine(
    text => /^\d*$/.test(text) && Number(text) <= MAX_CAREER_STATISTIC,
    toIssueMessage('careerStatisticInvalid', {maximum: MAX_CAREER_STATISTIC}),
  )
  .transform(Number);

export const careerFormSchema = z.object({
  clubName: nameSchema,
  clubId: idSchema.nullable(),
  season: z
    .string()
    .transform(parseSeason)
    .pipe(z.string({message: toIssueMessage('seasonInvalid')})),
  matches: statisticSchema,
  goals: statisticSchema,
  assists: statisticSchema,
});

export type CareerFormValues = z.input<typeof careerFormSchema>;
export type CareerDetails = z.output<typeof careerFormSchema>;

/** Returns the values of `details`, or of a new row for the current season. */
export function toCareerFormValues(
  details: CareerDetails | undefined,
  now: number,
): CareerFormValues {
  return {
    clubName: details?.clubName ?? '',
    clubId: details?.clubId ?? null,
    season: details?.season ?? getCurrentSeason(now),
    matches: String(details?.matches ?? ''),
    goals: String(details?.goals ?? ''),
    assists: String(details?.assists ?? ''),
  };
}

/** Returns the first slot that is not in `usedSlots`. */
export function requireFreeSlot(usedSlots: string[]): string {
  const slots = Array.from({length: MAX_CAREER_ENTRIES}, (_item, index) =>
    String(index),
  );
  const freeSlot = slots.find(slot => !usedSlots.includes(slot));
  if (freeSlot === undefined) {
    throw new Refusal('careerLimitReached', {maxCount: MAX_CAREER_ENTRIES});
  }
  return freeSlot;
}

/** Returns `rows` with the latest season first. */
export function sortCareerRows(rows: CareerRow[]): CareerRow[] {
  return [...rows].sort(
    (first, second) =>
      second.season.localeCompare(first.season) ||
      first.id.localeCompare(second.id),
  );
}

export function sumCareerStatistics(
  rows: CareerStatistics[],
): CareerStatistics {
  const totals = {matches: 0, goals: 0, assists: 0};
  for (const row of rows) {
    for (const name of CAREER_STATISTICS) {
      totals[name] += row[name];
    }
  }
  return totals;
}

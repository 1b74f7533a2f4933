import {z} from 'zod/v3';
import {citySchema} from '../locations';
import {HOUR_MS, toTurkeyClock} from '../time';
import {toIssueMessage} from '../validation';
import type {Match} from './types';

export const MAX_DISTRICTS = 10;
export const MAX_ALERTS_PER_DAY = 5;

export const TIME_RANGES = [
  'weekday_day',
  'weekday_evening',
  'weekend_day',
  'weekend_evening',
] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

const DAY_START_HOUR = 5;
const EVENING_START_HOUR = 18;

export const alertSettingsSchema = z.object({
  city: citySchema,
  districts: z
    .array(z.string())
    .min(1, toIssueMessage('districtRequired'))
    .max(
      MAX_DISTRICTS,
      toIssueMessage('tooManyDistricts', {maxCount: MAX_DISTRICTS}),
    ),
  timeRanges: z
    .array(z.enum(TIME_RANGES))
    .min(1, toIssueMessage('timeRangeRequired')),
  isKeeperOnly: z.boolean(),
  sendsEmail: z.boolean(),
});

export type AlertSettings = z.output<typeof alertSettingsSchema>;

/** matchAlerts/{userId}, written by its owner. */
export interface AlertSubscription extends AlertSettings {
  userId: string;
}

/** A kick-off before 05:00 belongs to the evening of the previous day. */
export function getTimeRange(startsAt: number): TimeRange {
  const clock = toTurkeyClock(startsAt - DAY_START_HOUR * HOUR_MS);
  const isWeekend = clock.day() === 0 || clock.day() === 6;
  const isEvening = clock.hour() + DAY_START_HOUR >= EVENING_START_HOUR;
  return `${isWeekend ? 'weekend' : 'weekday'}_${isEvening ? 'evening' : 'day'}`;
}

/** Tests the conditions that the subscriber query, which selects by district, does not. */
export function fitsAlertSettings(
  match: Match,
  settings: AlertSettings,
): boolean {
  return (
    settings.timeRanges.includes(getTimeRange(match.startsAt)) &&
    (match.needsKeeper || !settings.isKeeperOnly)
  );
}

/** A minor's match reaches only minors. An adult's match reaches a minor only if they follow that adult. */
export function isAlertAllowedByAge(
  match: Match,
  subscriber: {isMinor: boolean; followsOrganiser: boolean},
): boolean {
  return match.isCreatorMinor
    ? subscriber.isMinor
    : !subscriber.isMinor || subscriber.followsOrganiser;
}

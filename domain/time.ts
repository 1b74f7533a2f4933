import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Turkey is on UTC+3 all year. */
const TURKEY_OFFSET_MS = 3 * HOUR_MS;

/** Returns a UTC-mode value whose fields are Turkey's wall clock at `timestamp`. */
export function toTurkeyClock(timestamp: number): Dayjs {
  return dayjs.utc(timestamp + TURKEY_OFFSET_MS);
}

/** Returns Turkey's calendar date at `timestamp` as YYYY-MM-DD. */
export function toTurkeyDate(timestamp: number): string {
  return toTurkeyClock(timestamp).format('YYYY-MM-DD');
}

/** Returns Turkey's time of day at `timestamp` as HH:mm. */
export function toTurkeyTime(timestamp: number): string {
  return toTurkeyClock(timestamp).format('HH:mm');
}

/** Returns the epoch milliseconds of `date` (YYYY-MM-DD) and `time` (HH:mm) in Turkey. */
export function toTimestamp(date: string, time: string = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`) - TURKEY_OFFSET_MS;
}

export function addDays(date: string, dayCount: number): string {
  return toTurkeyDate(toTimestamp(date) + dayCount * DAY_MS);
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) && toTurkeyDate(toTimestamp(text)) === text
  );
}

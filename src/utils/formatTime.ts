import i18next, {t} from 'i18next';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
  toTurkeyClock,
  toTurkeyDate,
  toTurkeyTime,
} from '../../domain/time';

/** Formats `date` (YYYY-MM-DD) with a dayjs `pattern` in the app's language. */
export function formatDate(date: string, pattern: string): string {
  return toTurkeyClock(toTimestamp(date))
    .locale(i18next.language)
    .format(pattern);
}

export function formatFullDate(date: string): string {
  return formatDate(date, 'D MMMM YYYY');
}

/** Returns "Yesterday", "Today" or "Tomorrow", or null for any other `date`. */
export function getRelativeDayName(date: string, now: number): string | null {
  const today = toTurkeyDate(now);
  const names = {
    [addDays(today, -1)]: t('common.time.yesterday'),
    [today]: t('common.time.today'),
    [addDays(today, 1)]: t('common.time.tomorrow'),
  };
  return names[date] ?? null;
}

/** Returns "Today", "7 January", or "7 January 2025" in another year. */
export function formatDay(timestamp: number, now: number): string {
  const date = toTurkeyDate(timestamp);
  const isCurrentYear = date.slice(0, 4) === toTurkeyDate(now).slice(0, 4);
  return (
    getRelativeDayName(date, now) ??
    (isCurrentYear ? formatDate(date, 'D MMMM') : formatFullDate(date))
  );
}

/** Returns "Today 18:24" or "7 January 18:24". */
export function formatDayAndTime(timestamp: number, now: number): string {
  return `${formatDay(timestamp, now)} ${toTurkeyTime(timestamp)}`;
}

/** Returns "just now", "12 min ago", "3 h ago", "2 d ago", or the day after a week. */
export function formatElapsedTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) {
    return t('common.time.justNow');
  }
  if (elapsedMs < HOUR_MS) {
    return t('common.time.minutesAgo', {
      count: Math.floor(elapsedMs / MINUTE_MS),
    });
  }
  if (elapsedMs < DAY_MS) {
    return t('common.time.hoursAgo', {count: Math.floor(elapsedMs / HOUR_MS)});
  }
  return elapsedMs < 7 * DAY_MS
    ? t('common.time.daysAgo', {count: Math.floor(elapsedMs / DAY_MS)})
    : formatDay(timestamp, now);
}

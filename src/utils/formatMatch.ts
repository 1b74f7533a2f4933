import {t} from 'i18next';
import {countOpenKeeperSlots, countOpenSlots} from '../../domain/matches/slots';
import type {Match} from '../../domain/matches/types';
import {toTurkeyDate, toTurkeyTime} from '../../domain/time';
import {joinDetails} from './formatProfile';
import {formatDate, getRelativeDayName} from './formatTime';

export function formatWeekdayAndDate(startsAt: number): string {
  return formatDate(toTurkeyDate(startsAt), t('matches.dayPattern'));
}

/** Returns "Today · Thursday 7 January". */
export function formatMatchDay(startsAt: number, now: number): string {
  return joinDetails(
    getRelativeDayName(toTurkeyDate(startsAt), now),
    formatWeekdayAndDate(startsAt),
  );
}

/** Returns "Thursday 7 January, 21:00". */
export function formatKickOff(startsAt: number): string {
  return `${formatWeekdayAndDate(startsAt)}, ${toTurkeyTime(startsAt)}`;
}

/** Returns "2 players needed" or "Squad complete". */
export function formatNeed(match: Match): string {
  const count = countOpenSlots(match);
  return count > 0
    ? t('matches.playersNeeded', {count})
    : t('matches.phases.full');
}

/** Returns the format, level and fee that the organiser has given. */
export function listMatchFacts({teamSize, level, fee}: Match): string[] {
  return [
    teamSize !== null && `${teamSize}v${teamSize}`,
    level !== null && t(`matches.levels.${level}`),
    fee !== null &&
      (fee === 0 ? t('matches.free') : t('matches.feePerPlayer', {fee})),
  ].filter(fact => fact !== false);
}

/** The text for chat groups. `Match` has no address, so the text cannot contain it. */
export function formatShareMessage(match: Match, url: string): string {
  const keeperNeed =
    match.needsKeeper &&
    t('matches.keepersIncluded', {count: countOpenKeeperSlots(match)});
  return [
    `⚽ ${joinDetails(formatNeed(match), keeperNeed)}`,
    formatKickOff(match.startsAt),
    joinDetails(
      `${match.neighbourhood}, ${match.district}`,
      ...listMatchFacts(match),
    ),
    url,
  ].join('\n');
}

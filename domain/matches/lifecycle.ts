import {Refusal} from '../refusal';
import {searchKey} from '../text';
import {assertValidDetails} from './details';
import {getReminderTime, hasEnded, isUpcoming} from './schedule';
import {deriveSlotFields} from './slots';
import type {Match, MatchDetails} from './types';

export function assertUpcoming(match: Match, now: number): void {
  if (!isUpcoming(match, now)) {
    throw new Refusal(
      match.state === 'cancelled' ? 'matchCancelled' : 'matchStarted',
    );
  }
}

export function assertNotEnded(match: Match, now: number): void {
  if (hasEnded(match, now)) {
    throw new Refusal(
      match.state === 'cancelled' ? 'matchCancelled' : 'matchPlayed',
    );
  }
}

export function buildMatch(
  identity: Pick<Match, 'id' | 'creatorId' | 'isCreatorMinor'>,
  details: MatchDetails,
  now: number,
): Match {
  assertValidDetails(details, now);
  return {
    ...details,
    ...identity,
    state: 'open',
    approvedCount: 0,
    approvedKeeperCount: 0,
    responseCount: 0,
    needsKeeper: details.keeperCount > 0,
    neighbourhoodKey: toNeighbourhoodKey(details.neighbourhood),
    hidden: false,
    isPaused: false,
    remindAt: getReminderTime(details.startsAt, now),
    createdAt: now,
  };
}

export function applyEdit(
  match: Match,
  details: MatchDetails,
  now: number,
): Match {
  assertUpcoming(match, now);
  assertValidDetails(details, now);
  if (details.missingCount < match.approvedCount) {
    const {approvedCount} = match;
    throw new Refusal(
      'missingCountBelowApproved',
      {approvedCount},
      'missingCount',
    );
  }
  const isRescheduled = details.startsAt !== match.startsAt;
  return deriveSlotFields({
    ...match,
    ...details,
    neighbourhoodKey: toNeighbourhoodKey(details.neighbourhood),
    remindAt: isRescheduled
      ? getReminderTime(details.startsAt, now)
      : match.remindAt,
  });
}

/** A match can be cancelled after kick-off, so that one that fell through is not counted as played. */
export function applyCancellation(match: Match, now: number): Match {
  assertNotEnded(match, now);
  return {...match, state: 'cancelled', remindAt: null};
}

/** The neighbourhood is free text and can be why `match` is hidden, so the district then replaces it. */
export function getLocationName({
  hidden,
  district,
  neighbourhood,
}: Match): string {
  return hidden ? district : neighbourhood;
}

/** "Fikirtepe", "FİKİRTEPE Mah." and "fikirtepe mahallesi" have the same key. */
export function toNeighbourhoodKey(name: string): string {
  return searchKey(name).replace(/ (mahallesi|mahalle|mah|mh)\.?$/, '');
}

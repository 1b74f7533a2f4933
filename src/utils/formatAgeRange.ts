import {TOP_SCOUTING_AGE, type AgeRange} from '../../domain/scouting/filter';

/** Returns "17–24", "21" or "30+". */
export function formatAgeRange({minAge, maxAge}: AgeRange): string {
  if (maxAge === TOP_SCOUTING_AGE) {
    return `${minAge}+`;
  }
  return minAge === maxAge ? String(minAge) : `${minAge}–${maxAge}`;
}

import {ADULT_AGE} from '../age';
import type {Profile} from '../profiles/types';
import {
  hasAgeLimit,
  listAges,
  TOP_SCOUTING_AGE,
  type ScoutingFilter,
} from './filter';

/** The audience of an adult's card. The audience of a minor's card is the id of a club that they follow. */
export const ALL_CLUBS = 'all';

/** A key encodes one filter mix, so that one array index serves them all. Null matches any value. */
function toFilterKey(
  audience: string,
  city: string | null,
  position: string | null,
  age: number | null,
): string {
  return [audience, city, position, age].join('|');
}

/** Returns the key of every filter mix that the player matches. */
export function getCardKeys(
  audience: string,
  player: Pick<Profile, 'city' | 'positions'>,
  playerAge: number,
): string[] {
  return [null, player.city].flatMap(city =>
    [null, ...player.positions].flatMap(position =>
      [null, Math.min(playerAge, TOP_SCOUTING_AGE)].map(age =>
        toFilterKey(audience, city, position, age),
      ),
    ),
  );
}

/** Returns the keys of which a matching card has one: at most 25, within Firestore's 30 disjunctions. */
export function getQueryKeys(clubId: string, filter: ScoutingFilter): string[] {
  const {city, position} = filter;
  return hasAgeLimit(filter)
    ? listAges(filter).map(age =>
        toFilterKey(age < ADULT_AGE ? clubId : ALL_CLUBS, city, position, age),
      )
    : [ALL_CLUBS, clubId].map(audience =>
        toFilterKey(audience, city, position, null),
      );
}

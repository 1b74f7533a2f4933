import {generateId} from '../../dev/server/localServer';
import {addDays, DAY_MS, toTimestamp, toTurkeyDate} from '../../domain/time';
import {markMatchPlayed} from '../../functions/src/matches/sweepTasks';

export const PITCH_ADDRESS = 'Yıldıztepe Halı Saha, Çınarlı Sk. 14';

export function getTomorrow(server) {
  return addDays(toTurkeyDate(server.getTime()), 1);
}

/** The input of a match with two slots, tomorrow at 21:00. */
export function createMatchInput(server, overrides = {}) {
  return {
    matchId: generateId(),
    startsAt: toTimestamp(getTomorrow(server), '21:00'),
    city: 'İstanbul',
    district: 'Kadıköy',
    neighbourhood: 'Fikirtepe',
    missingCount: 2,
    addressPrivate: PITCH_ADDRESS,
    ...overrides,
  };
}

/** Posts a match with `approved` and `pending` players, and returns its input. */
export async function postMatch(
  server,
  organiser,
  {approved = [], pending = [], ...overrides} = {},
) {
  const input = createMatchInput(server, overrides);
  const {matchId} = input;
  await organiser.call('createMatch', input);
  for (const player of [...approved, ...pending]) {
    await player.call('respondToMatch', {matchId});
  }
  for (const player of approved) {
    await organiser.call('approveResponse', {matchId, playerId: player.id});
  }
  return input;
}

/** Posts a match two days ago for yesterday, and marks it as played. */
export async function playMatch(server, organiser, players, overrides = {}) {
  server.advanceTime(-2 * DAY_MS);
  const input = await postMatch(server, organiser, {
    approved: players,
    missingCount: players.length,
    ...overrides,
  });
  server.advanceTime(2 * DAY_MS);
  await markMatchPlayed(server.createContext(), input.matchId);
  return input;
}

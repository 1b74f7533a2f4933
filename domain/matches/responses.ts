import {Refusal} from '../refusal';
import {assertNotEnded, assertUpcoming} from './lifecycle';
import {isConfirmationOpen} from './schedule';
import {countOpenKeeperSlots, countOpenSlots, deriveSlotFields} from './slots';
import type {Match, MatchResponse} from './types';

/** Bounds every read and write that covers all responders of a match. */
export const MAX_RESPONSES = 100;

export interface MatchAndResponse {
  match: Match;
  response: MatchResponse;
}

export function isActiveResponse({state}: MatchResponse): boolean {
  return state === 'pending' || state === 'approved';
}

function changeApprovedCount(
  {match, response}: MatchAndResponse,
  change: 1 | -1,
): Match {
  return deriveSlotFields({
    ...match,
    approvedCount: match.approvedCount + change,
    approvedKeeperCount:
      match.approvedKeeperCount + (response.isKeeper ? change : 0),
  });
}

/** "I'm coming". On a full match the response waits as a reserve. */
export function applyResponse(
  match: Match,
  previous: MatchResponse | undefined,
  answer: Pick<MatchResponse, 'playerId' | 'isKeeper'>,
  now: number,
): MatchAndResponse {
  assertUpcoming(match, now);
  if (answer.playerId === match.creatorId) {
    throw new Refusal('matchIsOwn');
  }
  if (previous?.state === 'declined') {
    throw new Refusal('responseDeclined');
  }
  if (previous?.state === 'approved') {
    return {match, response: previous};
  }
  if (previous?.state === 'pending') {
    return {match, response: {...previous, isKeeper: answer.isKeeper}};
  }
  const responseCount = match.responseCount + (previous ? 0 : 1);
  if (responseCount > MAX_RESPONSES) {
    throw new Refusal('responseLimitReached', {maxCount: MAX_RESPONSES});
  }
  return {
    match: {...match, responseCount},
    response: {
      ...answer,
      matchId: match.id,
      state: 'pending',
      isConfirmed: false,
      respondedAt: now,
    },
  };
}

export function applyApproval(
  current: MatchAndResponse,
  now: number,
): MatchAndResponse {
  const {match, response} = current;
  if (response.state === 'approved') {
    return current;
  }
  assertUpcoming(match, now);
  if (response.state !== 'pending') {
    throw new Refusal('responseNotPending');
  }
  if (countOpenSlots(match) === 0) {
    throw new Refusal('matchFull');
  }
  if (
    !response.isKeeper &&
    countOpenSlots(match) === countOpenKeeperSlots(match)
  ) {
    throw new Refusal('onlyKeeperSlotsOpen');
  }
  return {
    match: changeApprovedCount(current, 1),
    response: {...response, state: 'approved'},
  };
}

/** Declines, removes or withdraws. An approved player's slot opens again. */
export function applyDeparture(
  current: MatchAndResponse,
  state: 'declined' | 'withdrawn',
  now: number,
): MatchAndResponse {
  const {match, response} = current;
  if (!isActiveResponse(response)) {
    return current;
  }
  assertNotEnded(match, now);
  return {
    match:
      response.state === 'approved' ? changeApprovedCount(current, -1) : match,
    response: {...response, state, isConfirmed: false},
  };
}

export function applyConfirmation(
  {match, response}: MatchAndResponse,
  now: number,
): MatchAndResponse {
  assertUpcoming(match, now);
  if (response.state !== 'approved' || !isConfirmationOpen(match, now)) {
    throw new Refusal('confirmationNotOpen');
  }
  return {match, response: {...response, isConfirmed: true}};
}

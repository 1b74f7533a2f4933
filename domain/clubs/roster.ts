import {Refusal} from '../refusal';
import {DAY_MS} from '../time';
import type {
  RosterInvitation,
  RosterLink,
  RosterPair,
  RosterStatus,
} from './types';

export const MAX_ROSTER_SIZE = 200;
export const MAX_CLUBS_PER_PLAYER = 10;
export const MAX_LISTED_INVITATIONS = 100;

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;
const NOTIFICATION_INTERVAL_MS = DAY_MS;

export function toRosterStatus(
  link: RosterLink | undefined,
  invitation: RosterInvitation | undefined,
): RosterStatus {
  if (link?.isCurrent) {
    return 'member';
  }
  return invitation?.state === 'pending' ? 'invited' : 'none';
}

/**
 * Returns the invitation that replaces `previous`. Cancelling and inviting
 * again notifies the player at most once a day.
 */
export function renewInvitation(
  pair: RosterPair,
  previous: RosterInvitation | undefined,
  now: number,
): {invitation: RosterInvitation; shouldNotify: boolean} {
  if (previous?.state === 'declined') {
    const retryAt = previous.updatedAt + DECLINE_COOLDOWN_MS;
    if (now < retryAt) {
      throw new Refusal('rosterInvitationDeclined', {retryAt});
    }
  }
  const shouldNotify =
    !previous || now - previous.notifiedAt >= NOTIFICATION_INTERVAL_MS;
  const notifiedAt = shouldNotify ? now : previous.notifiedAt;
  return {
    invitation: {...pair, state: 'pending', notifiedAt, updatedAt: now},
    shouldNotify,
  };
}

export function assertRosterCapacity(counts: {
  rosterSize: number;
  playerClubCount: number;
}): void {
  if (counts.rosterSize >= MAX_ROSTER_SIZE) {
    throw new Refusal('rosterFull', {maxCount: MAX_ROSTER_SIZE});
  }
  if (counts.playerClubCount >= MAX_CLUBS_PER_PLAYER) {
    throw new Refusal('tooManyRosters', {maxCount: MAX_CLUBS_PER_PLAYER});
  }
}

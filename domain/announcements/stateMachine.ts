import {Refusal} from '../refusal';
import type {RefusalCode} from '../refusalCodes';
import type {
  Announcement,
  Application,
  ApplicationEvent,
  ApplicationState,
} from './types';

export type TransitionEvent = Exclude<ApplicationEvent, 'submit'>;

export const OPEN_STATES: ApplicationState[] = [
  'submitted',
  'shortlisted',
  'offered',
];

const TRANSITIONS: Record<
  TransitionEvent,
  {from: ApplicationState[]; to: ApplicationState}
> = {
  shortlist: {from: ['submitted'], to: 'shortlisted'},
  offer: {from: ['submitted', 'shortlisted'], to: 'offered'},
  reject: {from: OPEN_STATES, to: 'rejected'},
  close: {from: OPEN_STATES, to: 'rejected'},
  withdraw: {from: ['submitted', 'shortlisted'], to: 'withdrawn'},
  accept: {from: ['offered'], to: 'accepted'},
  decline: {from: ['offered'], to: 'rejected'},
};

export function canTransition(
  {state}: Application,
  event: TransitionEvent,
): boolean {
  return TRANSITIONS[event].from.includes(state);
}

function getRefusalCode({state, lastEvent}: Application): RefusalCode {
  switch (state) {
    case 'submitted':
    case 'shortlisted':
      return 'applicationNotOffered';
    case 'offered':
      return 'applicationAlreadyOffered';
    case 'withdrawn':
      return 'applicationWithdrawn';
    case 'accepted':
    case 'rejected':
      return lastEvent === 'close' ? 'announcementClosed' : 'applicationEnded';
  }
}

/** Returns the player's new application, or `existing` itself for a replay. */
export function submitApplication(
  announcement: Announcement,
  existing: Application | undefined,
  {id, playerId}: Pick<Application, 'id' | 'playerId'>,
  now: number,
): Application {
  if (announcement.state === 'closed') {
    throw new Refusal('announcementClosed');
  }
  if (existing && !OPEN_STATES.includes(existing.state)) {
    throw new Refusal('alreadyApplied');
  }
  return (
    existing ?? {
      id,
      announcementId: announcement.id,
      clubId: announcement.clubId,
      playerId,
      state: 'submitted',
      lastEvent: 'submit',
      offer: null,
      submittedAt: now,
      shortlistedAt: null,
      offeredAt: null,
      updatedAt: now,
    }
  );
}

/** Returns `application` after `event`, or `application` itself for a replay. */
export function applyTransition(
  application: Application,
  event: TransitionEvent,
  now: number,
): Application {
  if (application.lastEvent === event) {
    return application;
  }
  if (!canTransition(application, event)) {
    throw new Refusal(getRefusalCode(application));
  }
  return {
    ...application,
    state: TRANSITIONS[event].to,
    lastEvent: event,
    shortlistedAt: event === 'shortlist' ? now : application.shortlistedAt,
    offeredAt: event === 'offer' ? now : application.offeredAt,
    updatedAt: now,
  };
}

/**
 * Closing rejects applications a page at a time. This returns the state that
 * `application` has from the moment of closing, whether or not its page has run.
 */
export function resolveApplication(
  application: Application,
  {closedAt}: Announcement,
): Application {
  return closedAt !== null && canTransition(application, 'close')
    ? applyTransition(application, 'close', closedAt)
    : application;
}

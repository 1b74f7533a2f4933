import {OPEN_STATES} from './stateMachine';
import type {Application, ApplicationEvent} from './types';

export interface HistoryEntry {
  event: ApplicationEvent;
  timestamp: number;
}

/** Returns the events that `application` has gone through, oldest first. */
export function getHistory({
  state,
  lastEvent,
  submittedAt,
  shortlistedAt,
  offeredAt,
  updatedAt,
}: Application): HistoryEntry[] {
  const entries: HistoryEntry[] = [{event: 'submit', timestamp: submittedAt}];
  if (shortlistedAt !== null) {
    entries.push({event: 'shortlist', timestamp: shortlistedAt});
  }
  if (offeredAt !== null) {
    entries.push({event: 'offer', timestamp: offeredAt});
  }
  if (!OPEN_STATES.includes(state)) {
    entries.push({event: lastEvent, timestamp: updatedAt});
  }
  return entries;
}

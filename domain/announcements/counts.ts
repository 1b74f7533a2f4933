import {
  APPLICATION_STATES,
  type ApplicationCounts,
  type ApplicationState,
} from './types';

export const EMPTY_COUNTS: ApplicationCounts = {
  submitted: 0,
  shortlisted: 0,
  offered: 0,
  accepted: 0,
  rejected: 0,
  withdrawn: 0,
};

export function sumCounts(
  counts: ApplicationCounts,
  states: readonly ApplicationState[] = APPLICATION_STATES,
): number {
  return states.reduce((sum, state) => sum + counts[state], 0);
}

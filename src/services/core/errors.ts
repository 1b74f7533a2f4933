import {FirebaseError} from 'firebase/app';
import {Refusal, type RefusalData} from '../../../domain/refusal';
import type {RefusalCode} from '../../../domain/refusalCodes';
import type {Platform} from '../../platform/types';

const REFUSAL_CODE_BY_FIREBASE_CODE: Record<string, RefusalCode> = {
  // The callable SDK reports a failed connection as "internal".
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'timeout',
  // A 502 from Google's front end.
  'functions/unknown': 'serverBusy',
  'functions/unavailable': 'serverBusy',
  'functions/resource-exhausted': 'serverBusy',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'serverBusy',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'serverBusy',
  aborted: 'serverBusy',
  'permission-denied': 'notAvailable',
  'not-found': 'notAvailable',
};

/** Maps any thrown value to a Refusal, and reports those that were not expected. */
export function toRefusal(
  {crashReporter}: Pick<Platform, 'crashReporter'>,
  error: unknown,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof FirebaseError) {
    if ('details' in error && error.details) {
      return Refusal.fromData(error.details as RefusalData);
    }
    const code = REFUSAL_CODE_BY_FIREBASE_CODE[error.code];
    if (code) {
      return new Refusal(code);
    }
  }
  crashReporter.reportError(error);
  return new Refusal('unexpectedError');
}

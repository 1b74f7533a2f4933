import {GrpcStatus} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {Refusal} from '../../../domain/refusal';

const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
];

/** Maps any thrown value to a Refusal, and logs those that were not expected. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (
    error instanceof Error &&
    'code' in error &&
    TRANSIENT_STATUSES.includes(error.code)
  ) {
    return new Refusal('serverBusy');
  }
  logger.error(error);
  return new Refusal('unexpectedError');
}

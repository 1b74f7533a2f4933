import {t} from 'i18next';
import type {RateLimitName} from '../../domain/limits';
import type {RefusalData} from '../../domain/refusal';
import {MINUTE_MS} from '../../domain/time';
import {parseIssueMessage} from '../../domain/validation';
import {formatDayAndTime} from './formatTime';

/** Translates a refusal. A `retryAt` timestamp fills the placeholder `retryTime`. */
export function formatRefusal({code, params}: RefusalData): string {
  const retryTime =
    typeof params.retryAt === 'number'
      ? formatDayAndTime(
          Math.ceil(params.retryAt / MINUTE_MS) * MINUTE_MS,
          Date.now(),
        )
      : undefined;
  const limitLabel =
    params.limitName &&
    t(`common.rateLimits.${params.limitName as RateLimitName}`);
  return t(`refusals.${code}`, {
    replace: {...params, retryTime, limitLabel},
    // A newer server can send a code that this version of the app does not know.
    defaultValue: t('refusals.unexpectedError'),
  });
}

export function formatFieldError(
  error: {message?: string} | undefined,
): string | undefined {
  return error && formatRefusal(parseIssueMessage(error.message ?? ''));
}

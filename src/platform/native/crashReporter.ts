import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../types';

const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w.-]+/g;
const URL_QUERY_PATTERN = /\?\S+/g;

/** Removes e-mail addresses, URL queries (media tickets) and user data from `event`. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map(exception => ({
    ...exception,
    value: exception.value
      ?.replace(EMAIL_PATTERN, '[email]')
      .replace(URL_QUERY_PATTERN, ''),
  }));
  return {
    ...event,
    exception: {values},
    user: undefined,
    request: undefined,
    extra: undefined,
  };
}

export function createCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and touch labels, which contain ids and names.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return {reportError: error => Sentry.captureException(error)};
}

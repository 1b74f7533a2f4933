import {Refusal} from '../../../domain/refusal';
import {SECOND_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {toRefusal} from './errors';
import {REQUEST_TIMEOUT_MS} from './request';
import type {LiveResource} from './resources';

const BACKOFF_SECONDS = [2, 4, 8];
const MAX_BACKOFF_SECONDS = 30;

/** Returns the delay before the retry that follows `failureCount` earlier failures. */
export function getBackoffMs(failureCount: number): number {
  return (BACKOFF_SECONDS[failureCount] ?? MAX_BACKOFF_SECONDS) * SECOND_MS;
}

export interface ListenerCallbacks<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  onRefusal(refusal: Refusal): void;
}

/** Subscribes to `resource`, resubscribes after errors, and returns a function that stops. */
export function startListener<Data>(
  platform: Platform,
  resource: LiveResource<Data>,
  {onData, onRefusal}: ListenerCallbacks<Data>,
): () => void {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: () => void;

  function subscribeToResource(): void {
    let hasServerData = false;
    timer = setTimeout(
      () => onRefusal(new Refusal('offline')),
      REQUEST_TIMEOUT_MS,
    );
    unsubscribe = resource.subscribe(platform, {
      onSnapshot(data, isFromCache) {
        // Offline, the SDK's cache answers with an empty result, which is not the truth.
        if (!isFromCache) {
          clearTimeout(timer);
          hasServerData = true;
          failureCount = 0;
          onData(data);
        } else if (hasServerData) {
          onRefusal(new Refusal('offline'));
        }
      },
      onError(error) {
        clearTimeout(timer);
        timer = setTimeout(subscribeToResource, getBackoffMs(failureCount));
        failureCount += 1;
        onRefusal(toRefusal(platform, error));
      },
    });
  }

  subscribeToResource();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

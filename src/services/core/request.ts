import {onlineManager} from '@tanstack/react-query';
import {isNetworkRefusal, Refusal} from '../../../domain/refusal';
import {SECOND_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {toRefusal} from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Runs one network call. Rejects only with a Refusal, and at the latest after
 * `timeoutMs`, because the Firebase SDK can wait indefinitely while offline.
 */
export async function sendRequest<Result>(
  platform: Pick<Platform, 'crashReporter'>,
  send: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(new Refusal(onlineManager.isOnline() ? 'timeout' : 'offline')),
      timeoutMs,
    );
  });
  try {
    const result = await Promise.race([send(), timeout]);
    onlineManager.setOnline(true);
    return result;
  } catch (error) {
    const refusal = toRefusal(platform, error);
    if (isNetworkRefusal(refusal)) {
      onlineManager.setOnline(false);
    }
    throw refusal;
  } finally {
    if (timer !== undefined) {
      clearTimeout(timer);
    }
  }
}

import {onlineManager} from '@tanstack/react-query';
import {isNetworkRefusal, Refusal} from '../../../domain/refusal';
import {SECOND_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {toRefusal} from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Runs one network call. Rejects only with a Refusal, and at the latest after
 * `timeoutMs`, because the Firebase SDK can wait indefinitely while offline.
 * The `signal` of `send` is aborted at the timeout.
 */
export async function sendRequest<Result>(
  platform: Pick<Platform, 'crashReporter'>,
  send: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Refusal(onlineManager.isOnline() ? 'timeout' : 'offline'));
      controller.abort();
    }, timeoutMs);
  });
  try {
    const result = await Promise.race([send(controller.signal), timeout]);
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

/**
 * Like `sendRequest`, but calls `send` only once the user's ID token is current.
 * The SDK would send without a token after a failed refresh, and would send a
 * request that has already timed out when a stalled refresh completes.
 */
export function sendWithToken<Result>(
  platform: Platform,
  send: () => Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  const {auth} = platform.firebase;
  return sendRequest(
    platform,
    async signal => {
      await auth.authStateReady();
      const user = auth.currentUser;
      await user?.getIdToken();
      if (signal.aborted) {
        throw new Refusal('timeout');
      }
      if (auth.currentUser?.uid !== user?.uid) {
        throw new Refusal('unauthenticated');
      }
      return send();
    },
    timeoutMs,
  );
}

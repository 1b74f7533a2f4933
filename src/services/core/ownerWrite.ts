import {runTransaction, type Transaction} from 'firebase/firestore';
import type {Platform} from '../../platform/types';
import {sendWithToken} from './request';

/**
 * Commits a user's direct write to their own documents. Offline, `setDoc` waits
 * in the SDK's memory and lands later in an unknown order. A transaction fails instead.
 */
export function sendOwnerWrite(
  platform: Platform,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  return sendWithToken(platform, async () => {
    await runTransaction(
      platform.firebase.db,
      async transaction => write(transaction),
      {maxAttempts: 1},
    );
  });
}

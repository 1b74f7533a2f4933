import {onlineManager} from '@tanstack/react-query';
import {Refusal} from '../../../domain/refusal';
import type {Outbox} from '../offline/outbox';

/**
 * Resolves with "removed" when the entry has been sent or discarded, and with
 * "waiting" as soon as the device is offline. Rejects when the server refuses the entry.
 */
export async function waitForDelivery(
  outbox: Outbox,
  sequence: number,
): Promise<'removed' | 'waiting'> {
  const unsubscribers: (() => void)[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const checkEntry = (): void => {
        const entry = outbox
          .getState()
          .entries.find(candidate => candidate.sequence === sequence);
        if (!entry) {
          resolve('removed');
        } else if (entry.refusal) {
          reject(Refusal.fromData(entry.refusal));
        } else if (!onlineManager.isOnline()) {
          resolve('waiting');
        }
      };
      unsubscribers.push(
        outbox.subscribe(checkEntry),
        onlineManager.subscribe(checkEntry),
      );
      checkEntry();
    });
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
}

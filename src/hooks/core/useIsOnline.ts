import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {Refusal} from '../../../domain/refusal';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

const OFFLINE_REFUSAL = new Refusal('offline');

/** Returns `offline` at once for a request that `isLoading` while the server is known to be unreachable. */
export function useOfflineRefusal(isLoading: boolean): Refusal | null {
  return !useIsOnline() && isLoading ? OFFLINE_REFUSAL : null;
}

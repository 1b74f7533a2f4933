import {useMemo, useSyncExternalStore} from 'react';
import type {Outbox} from '../../services/offline/outbox';
import type {
  OutboxEntry,
  OutboxOperation,
} from '../../services/offline/outboxTypes';
import {useSession} from '../accounts/useSession';

export function useOutbox(): Outbox {
  return useSession().outbox;
}

/** Returns the unsent and refused entries of `operation`, oldest first. */
export function useOutboxEntries<Payload>({
  kind,
}: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
  const {subscribe, getState} = useOutbox();
  const entries = useSyncExternalStore(subscribe, () => getState().entries);
  return useMemo(
    () =>
      entries.filter(entry => entry.kind === kind) as OutboxEntry<Payload>[],
    [entries, kind],
  );
}

/** Returns the entry's progress from 0 to 1, or null while it is not being sent. */
export function useOutboxProgress(sequence: number): number | null {
  const {subscribe, getState} = useOutbox();
  return useSyncExternalStore(subscribe, () => {
    const {active} = getState();
    return active?.sequence === sequence ? active.progress : null;
  });
}

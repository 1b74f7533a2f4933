import type {Match} from './types';

export function countOpenSlots(match: Match): number {
  return match.missingCount - match.approvedCount;
}

export function countOpenKeeperSlots(match: Match): number {
  const missingKeeperCount = Math.max(
    0,
    match.keeperCount - match.approvedKeeperCount,
  );
  return Math.min(missingKeeperCount, countOpenSlots(match));
}

/** Returns a scheduled `match` with `state` and `needsKeeper` derived from its counts. */
export function deriveSlotFields(match: Match): Match {
  return {
    ...match,
    state: countOpenSlots(match) === 0 ? 'full' : 'open',
    needsKeeper: countOpenKeeperSlots(match) > 0,
  };
}

export type Slot = 'taken' | 'keeper' | 'outfield';

export function listSlots(match: Match): Slot[] {
  const keeperSlotCount = countOpenKeeperSlots(match);
  return [
    ...Array<Slot>(match.approvedCount).fill('taken'),
    ...Array<Slot>(keeperSlotCount).fill('keeper'),
    ...Array<Slot>(countOpenSlots(match) - keeperSlotCount).fill('outfield'),
  ];
}

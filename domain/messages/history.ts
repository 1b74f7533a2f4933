import type {Message} from './types';

/**
 * Joins two runs of consecutive messages, with `newer` replacing any overlap.
 * If messages are missing between them, `older` is dropped, so the result has no gap.
 */
export function mergeMessages(older: Message[], newer: Message[]): Message[] {
  const [first] = newer;
  if (!first) {
    return older;
  }
  const preceding = older.filter(({sequence}) => sequence < first.sequence);
  return preceding.at(-1)?.sequence === first.sequence - 1
    ? [...preceding, ...newer]
    : newer;
}

import {setTimeout as sleep} from 'node:timers/promises';

/** Counts the settled `promises` by outcome: "success", or the error's code. */
export async function countOutcomes(promises) {
  const counts = {};
  for (const result of await Promise.allSettled(promises)) {
    const outcome =
      result.status === 'fulfilled' ? 'success' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(readValue, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await readValue();
    if (value) {
      return value;
    }
    if (Date.now() > deadline) {
      throw new Error(`Still falsy after ${timeoutMs} ms: ${readValue}`);
    }
    await sleep(100);
  }
}

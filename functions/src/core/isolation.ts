import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {SECOND_MS} from '../../../domain/time';
import type {Context} from './context';
import {iterateDocuments} from './firestore';

/** Keeps the sweep's tasks together within the function's timeout of 540 seconds. */
const SWEEP_TASK_BUDGET_MS = 45 * SECOND_MS;

/** Calls `processItem` sequentially, continues after a failure, and throws all failures at the end. */
export async function forEachIsolated<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} items failed`);
  }
}

async function* iterateUntilDeadline<Item>(
  {getTime}: Context,
  items: AsyncIterable<Item>,
  deadline: number,
): AsyncGenerator<Item> {
  for await (const item of items) {
    if (getTime() >= deadline) {
      return;
    }
    yield item;
  }
}

/**
 * Processes a sweep task's due documents. A failing document does not stop the
 * others, and those beyond the time budget are left to the next sweep.
 */
export function sweepDocuments<Data>(
  context: Context,
  query: Query<Data>,
  processDocument: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  const deadline = context.getTime() + SWEEP_TASK_BUDGET_MS;
  return forEachIsolated(
    iterateUntilDeadline(context, iterateDocuments(query), deadline),
    processDocument,
  );
}

import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {forEachIsolated} from '../core/isolation';
import {areas} from './areas';

export const TRIGGER_COLLECTIONS = [
  ...new Set(areas.flatMap(area => Object.keys(area.triggers ?? {}))),
];

/** Runs every area's handler for a write to `collection`. One failure does not stop the others. */
export async function runTriggers(
  context: Context,
  collection: string,
  event: DocumentEvent,
): Promise<void> {
  // Deleting a missing document can cause an event that has no data.
  if (!event.before && !event.after) {
    return;
  }
  const handlers = areas.flatMap(area => area.triggers?.[collection] ?? []);
  await forEachIsolated(handlers, handleEvent => handleEvent(context, event));
}

import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {areas} from './areas';

export const TRIGGER_COLLECTIONS = [
  ...new Set(areas.flatMap(area => Object.keys(area.triggers ?? {}))),
];

/** Runs every area's handler for a write to `collection`. */
export async function runTriggers(
  context: Context,
  collection: string,
  event: DocumentEvent,
): Promise<void> {
  for (const area of areas) {
    await area.triggers?.[collection]?.(context, event);
  }
}

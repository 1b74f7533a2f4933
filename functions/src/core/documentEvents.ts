import {isDeepStrictEqual} from 'node:util';
import type {DocumentEvent} from './area';

export function hasChangedFields(
  {before, after}: DocumentEvent,
  fields: string[],
): boolean {
  return fields.some(
    field => !isDeepStrictEqual(before?.[field], after?.[field]),
  );
}

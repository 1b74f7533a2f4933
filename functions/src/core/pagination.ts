import {
  FieldPath,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';
import {z} from 'zod/v3';
import type {Page} from '../../../domain/command';
import {PAGE_SIZE} from '../../../domain/limits';
import {Refusal} from '../../../domain/refusal';
import {compositeIdSchema} from '../../../domain/schemas';

export interface PageOptions {
  /** A number or string field. Its value is visible to the client in the cursor. */
  orderBy: string;
  direction?: OrderByDirection;
  cursor: string | null;
  pageSize?: number;
}

const cursorValuesSchema = z.tuple([
  z.union([z.number(), z.string()]),
  compositeIdSchema,
]);

function parseCursor(cursor: string): z.output<typeof cursorValuesSchema> {
  try {
    return cursorValuesSchema.parse(JSON.parse(cursor));
  } catch {
    throw new Refusal('invalidInput', {}, 'cursor');
  }
}

/** Reads one page of a collection query. The document id breaks ties. */
export async function readPage<Data>(
  query: Query<Data>,
  {orderBy, direction = 'asc', cursor, pageSize = PAGE_SIZE}: PageOptions,
): Promise<Page<Data>> {
  const ordered = query
    .orderBy(orderBy, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize);
  const pageQuery = cursor
    ? ordered.startAfter(...parseCursor(cursor))
    : ordered;
  const {docs} = await pageQuery.get();
  const last = docs[pageSize - 1];
  return {
    items: docs.map(document => document.data()),
    nextCursor: last ? JSON.stringify([last.get(orderBy), last.id]) : null,
  };
}

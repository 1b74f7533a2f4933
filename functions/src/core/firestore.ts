import {
  FieldPath,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

/** Firestore itself, or a transaction when the read must be part of one. */
export type Reader = Pick<Firestore, 'getAll'>;

/** A transaction or a write batch. */
export interface Writer {
  set<Data>(reference: DocumentReference<Data>, data: Data): unknown;
}

const BATCH_SIZE = 300;

export function getCollection<Data>(
  db: Firestore,
  path: string,
): CollectionReference<Data> {
  return db.collection(path) as CollectionReference<Data>;
}

type DocumentsOf<References> = {
  -readonly [
    Index in keyof References
  ]: References[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads `references` in one round trip. A missing document yields undefined. */
export async function readDocuments<
  const References extends readonly {path: string}[],
>(reader: Reader, references: References): Promise<DocumentsOf<References>> {
  const snapshots =
    references.length > 0
      ? await reader.getAll(
          ...(references as readonly unknown[] as DocumentReference[]),
        )
      : [];
  return snapshots.map(snapshot => snapshot.data()) as DocumentsOf<References>;
}

export async function readDocument<Data>(
  reader: Reader,
  reference: DocumentReference<Data>,
): Promise<Data | undefined> {
  const [data] = await readDocuments(reader, [reference]);
  return data;
}

export async function readQuery<Data>(
  query: Query<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(document => document.data());
}

/** Yields every result of `query`, a bounded batch at a time. */
async function* iterateBatches<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let batchQuery = query.limit(BATCH_SIZE);
  for (;;) {
    const {docs} = await batchQuery.get();
    if (docs.length > 0) {
      yield docs;
    }
    if (docs.length < BATCH_SIZE) {
      return;
    }
    batchQuery = batchQuery.startAfter(docs.at(-1));
  }
}

export async function* iterateDocuments<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>> {
  for await (const documents of iterateBatches(query)) {
    yield* documents;
  }
}

/** Calls `processBatch` sequentially with every batch of results of `query`. */
export async function forEachBatch<Data>(
  query: Query<Data>,
  processBatch: (documents: QueryDocumentSnapshot<Data>[]) => Promise<unknown>,
): Promise<void> {
  for await (const documents of iterateBatches(query)) {
    await processBatch(documents);
  }
}

/** Calls `processDocument` sequentially with every result of `query`. */
export async function forEachDocument<Data>(
  query: Query<Data>,
  processDocument: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  for await (const document of iterateDocuments(query)) {
    await processDocument(document);
  }
}

/** Reads every result of `query`. For data exports, which must be complete. */
export async function readAllPages<Data>(query: Query<Data>): Promise<Data[]> {
  const results: Data[] = [];
  await forEachBatch(query, async documents =>
    results.push(...documents.map(document => document.data())),
  );
  return results;
}

export function deleteQuery<Data>(query: Query<Data>): Promise<void> {
  return forEachBatch(query, documents => {
    const batch = query.firestore.batch();
    documents.forEach(document => batch.delete(document.ref));
    return batch.commit();
  });
}

export interface FanOutPage<Data> {
  items: Data[];
  nextCursor: string | null;
}

/** Reads one page of a fan-out job's audience, in document id order. */
export async function readFanOutPage<Data>(
  query: Query<Data>,
  cursor: string | null,
  pageSize: number = BATCH_SIZE,
): Promise<FanOutPage<Data>> {
  const ordered = query.orderBy(FieldPath.documentId()).limit(pageSize);
  const {docs} = await (cursor ? ordered.startAfter(cursor) : ordered).get();
  return {
    items: docs.map(document => document.data()),
    nextCursor: docs[pageSize - 1]?.id ?? null,
  };
}

/**
 * Returns `ids` without those that are the `idField` of a result of `query`.
 * `ids` has at most 30 distinct values, which is the limit of an `in` filter.
 * A query costs one read per result, where a lookup of every id costs one per id.
 */
export async function excludeResults<Data>(
  ids: string[],
  query: Query<Data>,
  idField: string | FieldPath,
): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const {docs} = await query
    .where(idField, 'in', [...new Set(ids)])
    .limit(ids.length)
    .get();
  const excludedIds = new Set<unknown>(
    docs.map(document =>
      typeof idField === 'string' ? document.get(idField) : document.id,
    ),
  );
  return ids.filter(id => !excludedIds.has(id));
}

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

/** Calls `processBatch` with every result of `query`, a bounded batch at a time. */
export async function forEachBatch<Data>(
  query: Query<Data>,
  processBatch: (documents: QueryDocumentSnapshot<Data>[]) => Promise<unknown>,
): Promise<void> {
  let batchQuery = query.limit(BATCH_SIZE);
  for (;;) {
    const {docs} = await batchQuery.get();
    if (docs.length > 0) {
      await processBatch(docs);
    }
    if (docs.length < BATCH_SIZE) {
      return;
    }
    batchQuery = batchQuery.startAfter(docs.at(-1));
  }
}

/** Calls `processDocument` sequentially with every result of `query`. */
export function forEachDocument<Data>(
  query: Query<Data>,
  processDocument: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  return forEachBatch(query, async documents => {
    for (const document of documents) {
      await processDocument(document);
    }
  });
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

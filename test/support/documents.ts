import {Query} from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Writes `[path, data]` pairs in batches. */
export async function writeDocuments({db}, documents) {
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = db.batch();
    documents
      .slice(start, start + BATCH_SIZE)
      .forEach(([path, data]) => batch.set(db.doc(path), data));
    await batch.commit();
  }
}

/** Counts as Firestore bills: each requested document, each query result, and one for an empty query. */
export async function countReads(testContext, {db}, runOperation) {
  const getAll = testContext.mock.method(db, 'getAll');
  const getQuery = testContext.mock.method(Query.prototype, 'get');
  const result = await runOperation();
  const snapshots = await Promise.all(
    getQuery.mock.calls.map(call => call.result),
  );
  const documentCount = getAll.mock.calls.flatMap(
    call => call.arguments,
  ).length;
  getAll.mock.restore();
  getQuery.mock.restore();
  return {
    result,
    readCount: snapshots.reduce(
      (sum, {size}) => sum + Math.max(size, 1),
      documentCount,
    ),
  };
}

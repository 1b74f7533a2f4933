import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {MINUTE_MS} from '../../../domain/time';
import {createContext, type Context} from './context';
import {getCollection, readDocument, type Writer} from './firestore';

/** Background work that is committed with its cause and resumes after a failure. */
export interface JobDefinition<Payload> {
  kind: string;
  /**
   * Processes the page after `cursor` and returns the next cursor, or null when
   * the job is complete. A page can run more than once.
   */
  runPage: (
    context: Context,
    payload: Payload,
    cursor: string | null,
  ) => Promise<string | null>;
}

/** jobs/{id} */
export interface Job {
  kind: string;
  payload: unknown;
  cursor: string | null;
  /** The earliest start. A running job holds a lease by moving it forward. */
  runAt: number;
  /** Runs since the last completed page. */
  attemptCount: number;
  /** The user whose erasure deletes this job, because its payload is personal data. */
  ownerId: string | null;
}

export interface JobOptions {
  /** A fixed id replaces a pending job of the same id. */
  id?: string;
  runAt?: number;
  ownerId?: string;
}

const LEASE_MS = 2 * MINUTE_MS;
const MAX_LEASE_MS = 60 * MINUTE_MS;

export function getJobs(db: Firestore): CollectionReference<Job> {
  return getCollection(db, 'jobs');
}

/** A trigger starts a job that is due at once. The sweep starts delayed and failed jobs. */
export function enqueueJob<Payload>(
  {db, now}: Context,
  writer: Writer,
  {kind}: JobDefinition<Payload>,
  payload: Payload,
  {id, runAt = now, ownerId}: JobOptions = {},
): void {
  const jobs = getJobs(db);
  writer.set(id ? jobs.doc(id) : jobs.doc(), {
    kind,
    payload,
    cursor: null,
    runAt,
    attemptCount: 0,
    ownerId: ownerId ?? null,
  });
}

/** The lease doubles with each failed attempt, which is the retry back-off. */
function acquireLease({db, now}: Context, jobId: string): Promise<Job | null> {
  const reference = getJobs(db).doc(jobId);
  return db.runTransaction(async transaction => {
    const job = await readDocument(transaction, reference);
    if (!job || job.runAt > now) {
      return null;
    }
    transaction.update(reference, {
      runAt: now + Math.min(LEASE_MS * 2 ** job.attemptCount, MAX_LEASE_MS),
      attemptCount: job.attemptCount + 1,
    });
    return job;
  });
}

/** Runs the job to completion, unless it is missing, not due or leased. */
export async function runJob(
  context: Context,
  definitions: JobDefinition<never>[],
  jobId: string,
): Promise<void> {
  const job = await acquireLease(createContext(context), jobId);
  if (!job) {
    return;
  }
  const definition = definitions.find(({kind}) => kind === job.kind);
  if (!definition) {
    throw new Error(`No job definition for kind "${job.kind}"`);
  }
  const reference = getJobs(context.db).doc(jobId);
  const payload = job.payload as never;
  let cursor = await definition.runPage(context, payload, job.cursor);
  while (cursor !== null) {
    const pageContext = createContext(context);
    const runAt = pageContext.now + LEASE_MS;
    await reference.update({cursor, runAt, attemptCount: 1});
    cursor = await definition.runPage(pageContext, payload, cursor);
  }
  await reference.delete();
}

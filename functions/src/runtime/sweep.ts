import type {Context} from '../core/context';
import {forEachDocument} from '../core/firestore';
import {getJobs, runJob} from '../core/jobs';
import {deleteExpiredRateCounters} from '../core/rateLimits';
import {mailJob} from '../mail/mailQueue';
import {areas} from './areas';

export const jobDefinitions = [
  mailJob,
  ...areas.flatMap(area => area.jobs ?? []),
];

/** Runs every due job. One failure does not stop the others. */
export async function runDueJobs(context: Context): Promise<void> {
  const errors: unknown[] = [];
  await forEachDocument(
    getJobs(context.db).where('runAt', '<=', context.getTime()),
    job =>
      runJob(context, jobDefinitions, job.id).catch(error =>
        errors.push(error),
      ),
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} jobs failed`);
  }
}

/** Runs every time-driven task. One failure does not stop the others. */
export async function runSweep(context: Context): Promise<void> {
  const tasks = [
    ...areas.flatMap(area => area.sweepTasks ?? []),
    deleteExpiredRateCounters,
    runDueJobs,
  ];
  const errors: unknown[] = [];
  for (const runTask of tasks) {
    await runTask(context).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} sweep tasks failed`);
  }
}

import type {Context} from '../core/context';
import {iterateDocuments} from '../core/firestore';
import {forEachIsolated} from '../core/isolation';
import {getJobs, runJob} from '../core/jobs';
import {deleteExpiredRateCounters} from '../core/rateLimits';
import {mailJob} from '../mail/mailQueue';
import {areas} from './areas';

export const jobDefinitions = [
  mailJob,
  ...areas.flatMap(area => area.jobs ?? []),
];

/** Runs every due job. One failure does not stop the others. */
export function runDueJobs(context: Context): Promise<void> {
  const dueJobs = getJobs(context.db).where('runAt', '<=', context.getTime());
  return forEachIsolated(iterateDocuments(dueJobs), ({id}) =>
    runJob(context, jobDefinitions, id),
  );
}

/** Runs every time-driven task. One failure does not stop the others. */
export function runSweep(context: Context): Promise<void> {
  const tasks = [
    ...areas.flatMap(area => area.sweepTasks ?? []),
    deleteExpiredRateCounters,
    runDueJobs,
  ];
  return forEachIsolated(tasks, runTask => runTask(context));
}

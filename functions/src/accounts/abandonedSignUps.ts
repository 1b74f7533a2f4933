import {DAY_MS} from '../../../domain/time';
import type {Context} from '../core/context';
import {readDocument} from '../core/firestore';
import {enqueueJob, getJobs, type JobDefinition} from '../core/jobs';
import {getAccountRef} from './store';
import {deleteAuthUser} from './tokens';

const SIGN_UP_LIFETIME_MS = 30 * DAY_MS;

/** Deletes the Auth record of a user who proved an address but never registered. */
export const abandonedSignUpJob: JobDefinition<{userId: string}> = {
  kind: 'deleteAbandonedSignUp',
  async runPage({db, auth}, {userId}) {
    if (!(await readDocument(db, getAccountRef(db, userId)))) {
      await deleteAuthUser(auth, userId);
    }
    return null;
  },
};

function getJobId(userId: string): string {
  return `${userId}_signUp`;
}

export async function scheduleSignUpExpiry(
  context: Context,
  userId: string,
): Promise<void> {
  const batch = context.db.batch();
  enqueueJob(
    context,
    batch,
    abandonedSignUpJob,
    {userId},
    {
      id: getJobId(userId),
      runAt: context.now + SIGN_UP_LIFETIME_MS,
      ownerId: userId,
    },
  );
  await batch.commit();
}

/** Deletes the user's Auth record and its expiry job, unless they have an account. */
export async function deleteSignUp(
  context: Context,
  userId: string,
): Promise<void> {
  await abandonedSignUpJob.runPage(context, {userId}, null);
  await getJobs(context.db).doc(getJobId(userId)).delete();
}

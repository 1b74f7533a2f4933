import type {Transaction} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {Account} from '../../../domain/accounts/types';
import {DAY_MS, HOUR_MS} from '../../../domain/time';
import {getAccountRef, updateAccount} from '../accounts/store';
import {deleteAuthUser} from '../accounts/tokens';
import type {Context} from '../core/context';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import {PERSONAL_DATA_AREAS} from './personalDataAreas';
import {getErasures, type ErasureCause} from './store';

interface ErasurePayload {
  userId: string;
  erasureId: string;
  /** The final pass removes what concurrent requests and triggers wrote during the first. */
  isFinalPass: boolean;
}

/** Longer than the one-hour lifetime of an ID token. */
const FINAL_PASS_DELAY_MS = 2 * HOUR_MS;

/** Leaves the operator more than three weeks of the 30-day deadline. */
const OVERDUE_AFTER_MS = 7 * DAY_MS;

async function completePass(
  context: Context,
  payload: ErasurePayload,
): Promise<void> {
  const {db, now} = context;
  const {userId, erasureId, isFinalPass} = payload;
  const batch = db.batch();
  if (isFinalPass) {
    batch.delete(getAccountRef(db, userId));
    batch.update(getErasures(db).doc(erasureId), {completedAt: now});
  } else {
    enqueueJob(
      context,
      batch,
      erasureJob,
      {...payload, isFinalPass: true},
      {id: `${erasureId}_final`, runAt: now + FINAL_PASS_DELAY_MS},
    );
  }
  await batch.commit();
}

/** Each page erases one area. The cursor is that area's name; an unknown name restarts the pass. */
export const erasureJob: JobDefinition<ErasurePayload> = {
  kind: 'eraseAccount',
  async runPage(context, payload, cursor) {
    const areaNames = Object.keys(PERSONAL_DATA_AREAS);
    if (cursor === null) {
      // Deleting the Auth user first ends every refresh token and frees the address.
      await deleteAuthUser(context.auth, payload.userId);
    } else {
      await PERSONAL_DATA_AREAS[cursor]?.eraseData(context, payload.userId);
    }
    const nextAreaName =
      areaNames[cursor === null ? 0 : areaNames.indexOf(cursor) + 1];
    if (nextAreaName === undefined) {
      await completePass(context, payload);
    }
    return nextAreaName ?? null;
  },
};

/** Hides an `account` that `transaction` has read, and starts its erasure. A replay changes nothing. */
export function startErasure(
  context: Context,
  transaction: Transaction,
  account: Account,
  cause: ErasureCause,
): void {
  if (account.accountState === 'deleted') {
    return;
  }
  const {db, now} = context;
  const erasureRef = getErasures(db).doc();
  updateAccount(db, transaction, account, {accountState: 'deleted'});
  transaction.set(erasureRef, {cause, requestedAt: now, completedAt: null});
  enqueueJob(
    context,
    transaction,
    erasureJob,
    {userId: account.id, erasureId: erasureRef.id, isFinalPass: false},
    {id: erasureRef.id},
  );
}

/** Tells the operator of an erasure whose job keeps failing. */
export async function logOverdueErasure({db, now}: Context): Promise<void> {
  const {
    docs: [erasure],
  } = await getErasures(db)
    .where('completedAt', '==', null)
    .where('requestedAt', '<=', now - OVERDUE_AFTER_MS)
    .limit(1)
    .get();
  if (erasure) {
    logger.error('An erasure is incomplete after 7 days', {
      erasureId: erasure.id,
    });
  }
}

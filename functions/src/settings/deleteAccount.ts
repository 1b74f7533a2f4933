import {DAY_MS} from '../../../domain/time';
import {getAccountRef, getAccounts} from '../accounts/store';
import {deleteAuthUser} from '../accounts/tokens';
import type {Context, TokenContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import {startErasure} from './erasure';
import type {ErasureCause} from './store';

const CONSENT_DEADLINE_MS = 30 * DAY_MS;

/** Also serves a user who signed in but never registered, and has only an Auth record. */
export async function deleteUser(
  context: Context,
  userId: string,
  cause: ErasureCause,
): Promise<void> {
  const {db, auth} = context;
  const hasAccount = await db.runTransaction(async transaction => {
    const account = await readDocument(transaction, getAccountRef(db, userId));
    if (account) {
      startErasure(context, transaction, account, cause);
    }
    return account !== undefined;
  });
  if (!hasAccount) {
    await deleteAuthUser(auth, userId);
  }
}

export function deleteAccount(context: TokenContext): Promise<void> {
  return deleteUser(context, context.callerId, 'app');
}

/** Erases the accounts that no guardian has ever consented to. A withdrawal keeps `consentAt`. */
export function deleteUnconsentedAccounts(context: Context): Promise<void> {
  const {db, now} = context;
  return sweepDocuments(
    context,
    getAccounts(db)
      .where('consentRequest.status', 'in', ['sent', 'refused'])
      .where('consentAt', '==', null)
      .where('createdAt', '<=', now - CONSENT_DEADLINE_MS),
    ({ref}) =>
      db.runTransaction(async transaction => {
        const account = await readDocument(transaction, ref);
        if (account?.consentRequest && account.consentAt === null) {
          startErasure(context, transaction, account, 'consentMissing');
        }
      }),
  );
}

import type {ConfirmedAction} from '../../../domain/settings/confirmation';
import {
  getGuardianLinkRef,
  resolveGuardianLink,
} from '../accounts/guardianLinks';
import {updateAccount} from '../accounts/store';
import type {Context} from '../core/context';
import {startErasure} from './erasure';

/** Withdraws consent or deletes the child's account. Returns false if `token` is not a valid manage link. */
export function applyGuardianAction(
  context: Context,
  token: string,
  action: ConfirmedAction,
): Promise<boolean> {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const target = await resolveGuardianLink(
      context,
      'manage',
      token,
      transaction,
    );
    const account = target?.account;
    if (!account?.consentRequest) {
      return false;
    }
    if (action === 'delete') {
      startErasure(context, transaction, account, 'guardian');
    } else {
      transaction.delete(getGuardianLinkRef(db, account.id, 'consent'));
      updateAccount(db, transaction, account, {
        consentRequest: {...account.consentRequest, status: 'withdrawn'},
      });
    }
    return true;
  });
}

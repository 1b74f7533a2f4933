import type {Context} from '../core/context';
import {readDocument} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import {getProfileRef} from '../profiles/store';
import {getGuardianLinkRef} from './guardianLinks';
import {getAccounts, getGuardianRef, updateAccount} from './store';

/** Ends the limits of minors who have turned 18. `openToVisitors` stays off. */
export function processEighteenthBirthdays(context: Context): Promise<void> {
  const {db, now} = context;
  return sweepDocuments(
    context,
    getAccounts(db).where('adultAt', '<=', now),
    ({ref}) =>
      db.runTransaction(async transaction => {
        const account = await readDocument(transaction, ref);
        if (!account || account.accountState === 'deleted') {
          return;
        }
        updateAccount(db, transaction, account, {
          adultAt: null,
          consentRequest: null,
        });
        transaction.update(getProfileRef(db, account.id), {isMinor: false});
        transaction.delete(getGuardianRef(db, account.id));
        transaction.delete(getGuardianLinkRef(db, account.id, 'consent'));
        transaction.delete(getGuardianLinkRef(db, account.id, 'manage'));
      }),
  );
}

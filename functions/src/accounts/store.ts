import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {deriveAccountState, toViewer} from '../../../domain/accounts/access';
import type {Account, Guardian} from '../../../domain/accounts/types';
import {VISITOR, type Viewer} from '../../../domain/visibility';
import {getCollection, readDocument} from '../core/firestore';
import {getProfileRef} from '../profiles/store';

export function getAccounts(db: Firestore): CollectionReference<Account> {
  return getCollection(db, 'users');
}

export function getAccountRef(
  db: Firestore,
  userId: string,
): DocumentReference<Account> {
  return getAccounts(db).doc(userId);
}

export function getGuardianRef(
  db: Firestore,
  userId: string,
): DocumentReference<Guardian> {
  return getCollection<Guardian>(db, `users/${userId}/private`).doc('guardian');
}

export async function readViewer(
  db: Firestore,
  userId: string | null,
): Promise<Viewer> {
  return userId === null
    ? VISITOR
    : toViewer(await readDocument(db, getAccountRef(db, userId)));
}

/**
 * Applies `changes` to an `account` that `transaction` has read, derives its
 * state and copies that state to the profile. Every state change goes through here.
 */
export function updateAccount(
  db: Firestore,
  transaction: Transaction,
  account: Account,
  changes: Partial<Account>,
): void {
  const accountState = deriveAccountState({...account, ...changes});
  transaction.update(getAccountRef(db, account.id), {...changes, accountState});
  if (accountState !== account.accountState) {
    transaction.update(getProfileRef(db, account.id), {accountState});
  }
}

import {Refusal} from '../refusal';
import type {Viewer} from '../visibility';
import type {Account, AccountState, Role} from './types';

/** Returns `account` unless it is missing or deleted. */
export function requireAccount(account: Account | undefined): Account {
  if (!account || account.accountState === 'deleted') {
    throw new Refusal('accountMissing');
  }
  return account;
}

/** Returns `account` if it is active and, when `roles` are given, has one of them. */
export function requireActiveAccount(
  candidate: Account | undefined,
  roles?: readonly Role[],
): Account {
  const account = requireAccount(candidate);
  if (account.accountState === 'pending_consent') {
    throw new Refusal('accountPending');
  }
  if (account.accountState === 'suspended') {
    throw new Refusal('accountSuspended');
  }
  if (roles && !roles.includes(account.role)) {
    throw new Refusal('permissionDenied');
  }
  return account;
}

/** Derives the state, so that consent cannot lift a suspension nor reinstatement skip consent. */
export function deriveAccountState(account: Account): AccountState {
  if (account.accountState === 'deleted') {
    return 'deleted';
  }
  if (account.suspension) {
    return 'suspended';
  }
  const isConsentMissing =
    account.consentRequest !== null &&
    account.consentRequest.status !== 'granted';
  return isConsentMissing ? 'pending_consent' : 'active';
}

export function toViewer(account: Account | undefined): Viewer {
  const isPresent = account !== undefined && account.accountState !== 'deleted';
  return {
    id: isPresent ? account.id : null,
    isActive: account?.accountState === 'active',
  };
}

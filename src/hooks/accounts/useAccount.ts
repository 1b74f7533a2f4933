import {createContext, useContext, useEffect} from 'react';
import type {Account} from '../../../domain/accounts/types';
import type {Profile} from '../../../domain/profiles/types';
import {
  getAccountResource,
  getProfileResource,
} from '../../services/accounts/resources';
import {useLiveResource} from '../core/useLiveResource';
import {useRequiredContext} from '../core/useRequiredContext';
import type {ResourceState} from '../core/useResource';
import {useSession} from './useSession';

/** Selects the set of screens that the navigator offers. */
export type AccountPhase =
  'signedOut' | 'onboarding' | 'pending_consent' | 'suspended' | 'active';

export const AccountContext = createContext<Account | null>(null);
export const OwnProfileContext = createContext<Profile | null>(null);

/** The signed-in user's live account. Only for screens that need an account. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** The signed-in user's live profile. Only for screens that need an account. */
export function useOwnProfile(): Profile {
  return useRequiredContext(OwnProfileContext, 'OwnProfileContext');
}

export function useOptionalAccount(): Account | null {
  return useContext(AccountContext);
}

export function useAccountPhase(): AccountPhase {
  const {userId} = useSession();
  const accountState = useOptionalAccount()?.accountState;
  if (userId === null || accountState === 'deleted') {
    return 'signedOut';
  }
  return accountState ?? 'onboarding';
}

export function useIsClubManager(): boolean {
  return useOptionalAccount()?.role === 'club_manager';
}

export function useIsPlayer(): boolean {
  const account = useOptionalAccount();
  return account !== null && account.role !== 'club_manager';
}

interface AccountDocuments {
  account: Account | null;
  profile: Profile | null;
}

/** Listens to the user's account and profile, and signs out when the account is deleted. */
export function useAccountListener(): ResourceState<AccountDocuments> {
  const {userId, signOutAndErase} = useSession();
  const accountState = useLiveResource(
    userId ? getAccountResource(userId) : null,
  );
  const account = userId ? accountState.data : null;
  const profileState = useLiveResource(
    account ? getProfileResource(account.id) : null,
  );
  const profile = profileState.data;

  const isDeleted = account?.accountState === 'deleted';
  useEffect(() => {
    if (isDeleted) {
      void signOutAndErase();
    }
  }, [isDeleted, signOutAndErase]);

  if (account === null) {
    return {...accountState, data: {account: null, profile: null}};
  }
  if (account === undefined || isDeleted) {
    return {...accountState, data: undefined};
  }
  return {...profileState, data: profile ? {account, profile} : undefined};
}

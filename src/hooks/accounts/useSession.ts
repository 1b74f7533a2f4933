import {createContext, useEffect, useMemo, useState} from 'react';
import type {Session} from '../../services/accounts/session';
import {SessionManager} from '../../services/accounts/sessionManager';
import {usePlatform} from '../core/usePlatform';
import {useRequiredContext} from '../core/useRequiredContext';

export interface SessionValue extends Session {
  /** Signs out without a question, and erases the user's data from the device. */
  signOutAndErase(): Promise<void>;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Runs the session manager. Returns null until the device's storage has been read. */
export function useSessionManager(): SessionValue | null {
  const platform = usePlatform();
  const [session, setSession] = useState<Session | null>(null);
  const [storageError, setStorageError] = useState<unknown>(null);
  const [manager] = useState(
    () => new SessionManager(platform, setSession, setStorageError),
  );
  useEffect(() => manager.start(), [manager]);
  const value = useMemo(
    () => session && {...session, signOutAndErase: manager.signOutAndErase},
    [session, manager],
  );
  if (storageError) {
    throw storageError;
  }
  return value;
}

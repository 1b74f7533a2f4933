import {QueryClientProvider} from '@tanstack/react-query';
import type {PropsWithChildren, ReactElement} from 'react';
import {
  SessionContext,
  useSessionManager,
} from '../../hooks/accounts/useSession';

/** Mounts `children` anew for each user, so that no state passes from one to the next. */
export default function SessionProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const session = useSessionManager();
  return (
    session && (
      <SessionContext key={session.userId} value={session}>
        <QueryClientProvider client={session.queryClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    )
  );
}

import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Mutex } from 'async-mutex';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { LockGate } from '@/components/lock/LockGate';
import { AccountContext } from '@/hooks/account';
import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import { useProfileSync } from '@/hooks/profile';
import { useServices } from '@/hooks/services';
import { UserSessionContext } from '@/hooks/session';
import { useSyncTriggers } from '@/hooks/syncTriggers';
import { ApiError } from '@/lib/api/errors';
import type { Account } from '@/lib/session/account';
import { openUserSession, type UserSession } from '@/lib/session/userSession';
import { useAppDispatch } from '@/store/hooks';
import { endSession, updateUser } from '@/store/sessionSlice';

import { SignedInNavigator } from './navigation/SignedInNavigator';

function createQueryClient(): QueryClient {
  const retry = (failureCount: number, error: Error): boolean =>
    failureCount < 1 && !(error instanceof ApiError);
  return new QueryClient({ defaultOptions: { queries: { retry } } });
}

interface SignedInRootProps {
  account: Account;
  /** Held from opening a session until it has closed, so that two sessions never share a database. */
  mutex: Mutex;
}

export function SignedInRoot({ account, mutex }: SignedInRootProps): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const [queryClient] = useState(createQueryClient);
  const [session, setSession] = useState<UserSession>();
  const { id, role } = account.user;

  useEffect(() => services.screenCapture.block(), [services]);

  useEffect(() => {
    let releaseSession: () => void;
    const unmounted = new Promise<void>((resolve) => (releaseSession = resolve));

    async function holdSession(): Promise<void> {
      const openedSession = await openUserSession(
        services,
        { id, role },
        {
          isOnline: () => onlineManager.isOnline(),
          onDataChanged: () => void queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY }),
          onUserChanged: (user) => dispatch(updateUser(user)),
          onSessionEnded: (reason) => dispatch(endSession({ userId: id, reason })),
        },
      );
      setSession(openedSession);
      await unmounted;
      queryClient.clear();
      await openedSession.close();
    }

    mutex.runExclusive(holdSession).catch(showBoundary);
    return () => releaseSession();
  }, [services, id, role, mutex, queryClient, dispatch, showBoundary]);

  if (!session) return null;
  return (
    <AccountContext value={account}>
      <UserSessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <BackgroundSync />
          <LockGate>
            <SignedInNavigator />
          </LockGate>
        </QueryClientProvider>
      </UserSessionContext>
    </AccountContext>
  );
}

/** A component of its own, so that each change of sync status does not render the screens again. */
function BackgroundSync(): null {
  useSyncTriggers();
  useProfileSync();
  return null;
}

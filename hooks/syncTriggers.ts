import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { LiveConnection } from '@/lib/services/services';

import { useIsOnline } from './network';
import { REMOTE_QUERY_KEY } from './remoteData';
import { useServices } from './services';
import { useUserSession } from './session';

/** While the app is open: syncs now, on the engine's timers, on reconnecting and on a live update. */
export function useSyncTriggers(): void {
  const { server } = useServices();
  const { syncEngine, getAccessToken } = useUserSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    syncEngine.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncEngine.requestSync();
    });
    return () => subscription.remove();
  }, [syncEngine]);

  useEffect(() => {
    void syncEngine.syncNow();
  }, [syncEngine, isOnline]);

  useEffect(() => {
    if (!isOnline) return;
    let connection: LiveConnection | undefined;
    let previousPhase = syncEngine.getStatus().phase;

    function handleChange(): void {
      syncEngine.requestSync();
      void queryClient.invalidateQueries({ queryKey: REMOTE_QUERY_KEY }, { cancelRefetch: false });
    }

    // Connecting after a successful sync means that the access token is fresh.
    const unsubscribe = syncEngine.subscribe(() => {
      const { phase } = syncEngine.getStatus();
      if (previousPhase === 'syncing' && phase === 'idle') {
        connection ??= server.connectLive(getAccessToken, handleChange);
        connection.resume();
      }
      previousPhase = phase;
    });
    return () => {
      unsubscribe();
      connection?.close();
    };
  }, [server, syncEngine, getAccessToken, queryClient, isOnline]);
}

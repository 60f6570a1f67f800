import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import type { LiveConnection } from '@/lib/services/services';

import { useIsLargeOrganization } from './directory';
import { useIsOnline } from './network';
import { REMOTE_QUERY_KEY } from './remoteData';
import { useServices } from './services';
import { useUserSession } from './session';

const REFRESH_INTERVAL_MS = 5_000;
/** Here a live update arrives every second, and each refresh of the dashboard costs tens of kilobytes. */
const LARGE_ORGANIZATION_REFRESH_INTERVAL_MS = 60_000;

/** While the app is open: syncs now, on the engine's timers, on reconnecting and on a live update. */
export function useSyncTriggers(): void {
  const { server } = useServices();
  const { syncEngine, getAccessToken } = useUserSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const refreshRemoteQueries = useThrottledCallback(
    () => void queryClient.invalidateQueries({ queryKey: REMOTE_QUERY_KEY }, { cancelRefetch: false }),
    useIsLargeOrganization() ? LARGE_ORGANIZATION_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
  );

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

    // Connecting after a successful sync means that the access token is fresh.
    const unsubscribe = syncEngine.subscribe(() => {
      const { phase } = syncEngine.getStatus();
      if (previousPhase === 'syncing' && phase === 'idle') {
        connection ??= server.connectLive(getAccessToken, syncEngine.requestSync);
        connection.resume();
        refreshRemoteQueries();
      }
      previousPhase = phase;
    });
    return () => {
      unsubscribe();
      connection?.close();
    };
  }, [server, syncEngine, getAccessToken, refreshRemoteQueries, isOnline]);
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Instant } from '@/lib/dates';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';

import { useLocalQuery } from './localData';
import { useIsOnline } from './network';
import { useUserSession } from './session';

type RemoteQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'dataUpdatedAt' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

export interface QueryWithOfflineCopy<Data> extends RemoteQuery<Data> {
  /** When `data` was fetched; null while it is current. */
  staleSince: Instant | null;
}

/** Keeps `query`'s last data in the user's database under `storageKey`, and shows it while the server cannot answer. */
export function useOfflineCopy<Data>(
  storageKey: string | null,
  query: RemoteQuery<Data>,
): QueryWithOfflineCopy<Data> {
  const { database } = useUserSession().workspace;
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isPaused, refetch } = query;
  const storedCopy = useLocalQuery(['offlineCopy', storageKey], async (reader) =>
    storageKey === null ? null : readLocalValue<{ data: Data; dataUpdatedAt: number }>(reader, storageKey),
  ).data;

  useEffect(() => {
    if (storageKey === null || data === undefined) return;
    // The copy is a convenience, so a full disk must not hide the live data.
    writeLocalValue(database, storageKey, { data, dataUpdatedAt }).catch(() => undefined);
  }, [database, storageKey, data, dataUpdatedAt]);

  const isStale = !isOnline || error !== null;
  const shown = data === undefined && isStale && storedCopy ? storedCopy : { data, dataUpdatedAt };
  const staleSince = isStale && shown.data !== undefined ? new Date(shown.dataUpdatedAt).toISOString() : null;
  return { ...shown, staleSince, error, isPaused, refetch };
}

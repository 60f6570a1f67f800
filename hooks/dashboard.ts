import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Dashboard, OverdueReferral, UnreferredScreening, UnsyncedChw } from '@/lib/dashboard/types';
import type { RangeDays } from '@/lib/progress/figures';

import { useOfflineCopy, type QueryWithOfflineCopy } from './offlineCopy';
import { useRemoteList, useRemoteQuery } from './remoteData';

/** The organization's figures, which stay readable offline, or with `userId` one person's. */
export function useDashboard(rangeDays: RangeDays, userId?: string): QueryWithOfflineCopy<Dashboard> {
  const query = useRemoteQuery(['dashboard', rangeDays, userId], (api) =>
    api.request((client) => client.GET('/dashboard', { params: { query: { rangeDays, userId } } })),
  );
  return useOfflineCopy(userId ? null : `dashboard.${rangeDays}`, query);
}

export function useOverdueReferrals(): UseInfiniteQueryResult<OverdueReferral[]> {
  return useRemoteList(['overdueReferrals'], (api, cursor) =>
    api.request((client) => client.GET('/dashboard/overdue-referrals', { params: { query: { cursor } } })),
  );
}

export function useUnreferredScreenings(): UseInfiniteQueryResult<UnreferredScreening[]> {
  return useRemoteList(['unreferredScreenings'], (api, cursor) =>
    api.request((client) =>
      client.GET('/dashboard/unreferred-screenings', { params: { query: { cursor } } }),
    ),
  );
}

export function useUnsyncedChws(): UseInfiniteQueryResult<UnsyncedChw[]> {
  return useRemoteList(['unsyncedChws'], (api, cursor) =>
    api.request((client) => client.GET('/dashboard/unsynced-chws', { params: { query: { cursor } } })),
  );
}

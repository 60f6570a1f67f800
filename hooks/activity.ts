import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ActivityAction, ActivityEntry } from '@/lib/activity/sentences';
import type { CalendarDate } from '@/lib/dates';

import { useOfflineCopy, type QueryWithOfflineCopy } from './offlineCopy';
import { useRemoteList } from './remoteData';

const OFFLINE_ENTRY_COUNT = 50;

export interface ActivityFilter {
  userId?: string;
  action?: ActivityAction;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

export function isFiltered(filter: ActivityFilter): boolean {
  return Object.values(filter).some(Boolean);
}

type ActivityQuery = QueryWithOfflineCopy<ActivityEntry[]> &
  Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>;

/** The first unfiltered page stays readable offline. */
export function useActivity(filter: ActivityFilter): ActivityQuery {
  const query = useRemoteList(['activity', filter], (api, cursor) =>
    api.request((client) => client.GET('/activity', { params: { query: { ...filter, cursor } } })),
  );
  const firstPage = useMemo(() => query.data?.slice(0, OFFLINE_ENTRY_COUNT), [query.data]);
  const copy = useOfflineCopy(isFiltered(filter) ? null : 'activity', { ...query, data: firstPage });
  return {
    ...copy,
    data: query.data ?? copy.data,
    hasNextPage: query.hasNextPage,
    fetchNextPage: query.fetchNextPage,
  };
}

import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';

import { LOCAL_QUERY_OPTIONS } from './localData';
import { useUserSession } from './session';

/** Reads once per mount, so that a sync which removes the record cannot close a half-filled form. */
export function useLocalSnapshot<Data>(
  key: QueryKey,
  read: (database: Database) => Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const { database } = useUserSession().workspace;
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    enabled: isEnabled,
    queryKey: ['snapshot', ...key],
    queryFn: () => read(database),
    gcTime: 0,
  });
}

import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Page } from '@/lib/api/page';
import type { Database } from '@/lib/db/database';
import type { UserSession } from '@/lib/session/userSession';

import { useIsAdmin } from './account';
import { useLocalList, type PageRequest } from './localData';
import { useIsOnline } from './network';
import { useRemoteList } from './remoteData';
import { useUserSession } from './session';
import { useSyncStatus } from './sync';

/** True for an admin whose phone holds only their own work and the records that they have opened. */
export function useIsLargeOrganization(): boolean {
  const isAdmin = useIsAdmin();
  return useSyncStatus().scope === 'own' && isAdmin;
}

/** A paged list from SQLite or, in a large organization while online, from the server's directory. */
export function useDirectoryList<Item>(
  key: QueryKey,
  readLocalPage: (database: Database, page: PageRequest<Item>) => Promise<Item[]>,
  fetchPage: (session: UserSession, cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const session = useUserSession();
  const isOnline = useIsOnline();
  const isRemote = useIsLargeOrganization() && isOnline;
  const localList = useLocalList(key, readLocalPage);
  const remoteList = useRemoteList(key, (_api, cursor) => fetchPage(session, cursor), {
    isEnabled: isRemote,
    keepsPreviousData: true,
  });
  return isRemote ? remoteList : localList;
}

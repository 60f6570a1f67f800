import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import type { Database } from '@/lib/db/database';
import { describeError } from '@/lib/i18n/errors';
import type { Workspace } from '@/lib/workspace';

import { useUserSession } from './session';

/** The prefix of every query on SQLite. A save or a pull invalidates them all. */
export const LOCAL_QUERY_KEY = ['local'];

const PAGE_SIZE = 50;
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

export function useLocalQuery<Data>(
  key: QueryKey,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useUserSession().workspace;
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LOCAL_QUERY_KEY, ...key],
    queryFn: () => read(database),
  });
}

export interface PageRequest<Item> {
  /** The last item of the previous page, for keyset paging. */
  after: Item | null;
  limit: number;
}

/** A paged list as one array. The previous rows stay on screen while a new `key` loads. */
export function useLocalList<Item>(
  key: QueryKey,
  readPage: (database: Database, page: PageRequest<Item>) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const { database } = useUserSession().workspace;
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LOCAL_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, { after: pageParam as Item | null, limit: PAGE_SIZE }),
    initialPageParam: null as Item | null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export interface LocalWrite<Input, Result> {
  /** `onSaved` runs once the write has committed. A call made during another is ignored. */
  save(input: Input, onSaved?: (result: Result) => void): void;
  isSaving: boolean;
}

/** The one path of a write: the transaction, fresh queries, then a sync. A failure is shown as a toast. */
export function useLocalWrite<Input = void, Result = unknown>(
  write: (workspace: Workspace, input: Input) => Promise<Result>,
): LocalWrite<Input, Result> {
  const { t } = useTranslation();
  const { workspace, syncEngine } = useUserSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  // A ref, because a second tap can arrive before the next render disables the button.
  const isSavingRef = useRef(false);

  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: ({ input }: { input: Input; onSaved?: (result: Result) => void }) => write(workspace, input),
    async onSuccess(result, { onSaved }) {
      syncEngine.requestSync();
      await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      onSaved?.(result);
    },
    onError: (error) => showToast({ message: describeError(t, error), isError: true }),
    onSettled() {
      isSavingRef.current = false;
    },
  });

  return {
    isSaving: isPending,
    save(input, onSaved) {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      mutate({ input, onSaved });
    },
  };
}

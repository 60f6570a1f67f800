import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { Page } from '@/lib/api/page';

import { useUserSession } from './session';

/** The prefix of every query on the API. A sync or an API write invalidates them all. */
export const REMOTE_QUERY_KEY = ['remote'];

/** Pauses while offline, when `QueryView` shows "Needs connection". A hidden screen spends no data on refetching. */
export function useRemoteQuery<Data>(
  key: QueryKey,
  request: (api: ApiClient) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useUserSession();
  return useQuery({
    queryKey: [...REMOTE_QUERY_KEY, ...key],
    queryFn: () => request(api),
    subscribed: useIsFocused(),
  });
}

/** A keyset-paged route as one array. */
export function useRemoteList<Item>(
  key: QueryKey,
  requestPage: (api: ApiClient, cursor: string | undefined) => Promise<Page<Item>>,
  { isEnabled = true, keepsPreviousData = false } = {},
): UseInfiniteQueryResult<Item[]> {
  const { api } = useUserSession();
  return useInfiniteQuery({
    enabled: isEnabled,
    subscribed: useIsFocused(),
    queryKey: [...REMOTE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => requestPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Fails at once while offline, so that nothing runs later without the user knowing. */
export function useRemoteWrite<Input = void, Result = unknown>(
  request: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, syncEngine } = useUserSession();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    mutationFn: (input: Input) => request(api, input),
    onSuccess() {
      syncEngine.requestSync();
      void queryClient.invalidateQueries({ queryKey: REMOTE_QUERY_KEY });
    },
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import {
  fetchExport,
  requestExport,
  shareBackgroundExport,
  type BackgroundExport,
  type ExportRequest,
} from '@/lib/exports/shareExport';

import { useRemoteWrite } from './remoteData';
import { useServices } from './services';
import { useUserSession } from './session';

const POLL_INTERVAL_MS = 1_500;
const BACKGROUND_EXPORT_KEY = ['backgroundExport'];

interface ExportFlow {
  start(request: ExportRequest): void;
  /** Downloads and shares the finished background export. */
  share(): void;
  /** The last large export. It is kept when the admin leaves the screen. */
  backgroundExport: BackgroundExport | null;
  isStarting: boolean;
  isSharing: boolean;
  error: Error | null;
}

export function useExport(): ExportFlow {
  const services = useServices();
  const session = useUserSession();
  const queryClient = useQueryClient();

  const progress = useQuery<BackgroundExport | null>({
    queryKey: BACKGROUND_EXPORT_KEY,
    queryFn() {
      const previous = queryClient.getQueryData<BackgroundExport | null>(BACKGROUND_EXPORT_KEY);
      return previous ? fetchExport(session, previous.id) : null;
    },
    gcTime: Infinity,
    refetchInterval: ({ state }) =>
      state.data && state.data.status !== 'ready' && !(state.error instanceof ApiError)
        ? POLL_INTERVAL_MS
        : false,
  });
  const creation = useRemoteWrite(async (_api, request: ExportRequest) => {
    queryClient.setQueryData(BACKGROUND_EXPORT_KEY, await requestExport(services, session, request));
  });
  const download = useRemoteWrite((_api, id: string) => shareBackgroundExport(services, session, id));

  const backgroundExport = progress.error instanceof ApiError ? null : (progress.data ?? null);
  return {
    backgroundExport,
    start(request) {
      download.reset();
      creation.mutate(request);
    },
    share: () => backgroundExport && download.mutate(backgroundExport.id),
    isStarting: creation.isPending,
    isSharing: download.isPending,
    error: creation.error ?? download.error ?? progress.error,
  };
}

import { gzipSync, strToU8 } from 'fflate';

import type { ApiClient } from './client';
import type { components } from './schema.generated';
import { hasProperties, requireProperties } from './transport';

type Schemas = components['schemas'];

export type PushRequest = Schemas['PushRequest'];
export type PushItem = PushRequest['items'][number];
export type PushResponse = Schemas['PushResponse'];
export type PushResult = PushResponse['results'][number];
export type PullResponse = Schemas['PullResponse'];

/** Long enough for a full page over a 2G link. */
const SYNC_TIMEOUT_MS = 120_000;

/** Each method rejects with an `ApiError` or a `NetworkError`. A refused item is a result, not an error. */
export interface SyncApi {
  push(request: PushRequest): Promise<PushResponse>;
  /** `cursor` is null for the first page of a full download. */
  pull(cursor: string | null): Promise<PullResponse>;
}

function isPushResponse(body: unknown): body is PushResponse {
  return hasProperties(body, ['serverTime', 'results']);
}

export function createHttpSyncApi(api: ApiClient): SyncApi {
  return {
    async push(request) {
      const body = await api.request(
        async (client) => {
          const { data, error, response } = await client.POST('/sync/push', {
            body: request,
            bodySerializer: () => gzipSync(strToU8(JSON.stringify(request))),
            headers: { 'Content-Encoding': 'gzip' },
          });
          // When every item is refused alike, the HTTP status is an error but the body holds the results.
          return isPushResponse(error) ? { data: error, response } : { data, error, response };
        },
        { timeoutMs: SYNC_TIMEOUT_MS },
      );
      return requireProperties(body, ['serverTime', 'results']);
    },
    async pull(cursor) {
      const query = { since: cursor ?? undefined };
      const body = await api.request((client) => client.GET('/sync/pull', { params: { query } }), {
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      return requireProperties(body, ['serverTime', 'cursor', 'hasMore', 'changes', 'removals']);
    },
  };
}

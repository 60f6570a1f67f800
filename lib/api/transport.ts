import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError, type ErrorResponse } from './errors';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 30_000;
const API_CONTENT_TYPE = /^(application\/json|application\/pdf|text\/csv)\b/;

/** Makes one call on the typed client. It runs a second time after a token refresh. */
export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface TransportOptions {
  fetch: (request: Request) => Promise<Response>;
  baseUrl: string;
  accessToken?: string;
  /** Covers the whole exchange, including the download of the body. */
  timeoutMs?: number;
}

export function hasProperties(body: unknown, names: string[]): boolean {
  return typeof body === 'object' && body !== null && names.every((name) => name in body);
}

/** Returns `body`, unless it lacks one of `names`, as the JSON of a captive portal would. */
export function requireProperties<Body>(body: Body, names: (keyof Body & string)[]): Body {
  if (!hasProperties(body, names)) throw new NetworkError('unexpected_response');
  return body;
}

/** Sends `call` once. Resolves with its data, or rejects with an `ApiError` or a `NetworkError`. */
export async function sendCall<Data>(call: ApiCall<Data>, options: TransportOptions): Promise<Data> {
  const { fetch, baseUrl, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const client = createClient<paths>({
    fetch,
    baseUrl,
    signal: controller.signal,
    headers: { Authorization: accessToken === undefined ? null : `Bearer ${accessToken}` },
  });

  const { data, error, response } = await call(client)
    .catch((cause: unknown) => {
      if (controller.signal.aborted) throw new NetworkError('timeout', cause);
      const isInvalidJson = (cause as Error | undefined)?.name === 'SyntaxError';
      throw new NetworkError(isInvalidJson ? 'unexpected_response' : 'unreachable', cause);
    })
    .finally(() => clearTimeout(timer));

  if (hasProperties(error, ['code', 'message'])) throw new ApiError(response.status, error as ErrorResponse);
  const hasApiBody = data !== undefined && API_CONTENT_TYPE.test(response.headers.get('Content-Type') ?? '');
  if (hasApiBody || response.status === 204) return data as Data;
  throw new NetworkError('unexpected_response');
}

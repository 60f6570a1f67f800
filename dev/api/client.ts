import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/lib/api/schema.generated';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

export function createApiClient(apiUrl: string, headers: Record<string, string> = {}): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, headers });
}

/** Returns the body of a successful call, and throws with the status and body of any other. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

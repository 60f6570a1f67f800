import { gunzipSync, strFromU8 } from 'fflate';

import type { AuthApi } from '@/lib/api/authApi';
import { ApiError } from '@/lib/api/errors';
import type { SyncApi } from '@/lib/api/syncApi';

import { createApiError, type FakeStore } from './store';

interface FakeApis {
  createAuthApi(userId?: string): AuthApi;
  createSyncApi(userId: string): SyncApi;
}

function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

async function readBody(request: Request) {
  if (request.method === 'GET') return undefined;
  if (request.headers.get('Content-Encoding') !== 'gzip') return request.json();
  return JSON.parse(strFromU8(gunzipSync(new Uint8Array(await request.arrayBuffer()))));
}

/** Serves the /auth and /sync routes, so that a test can run the app's HTTP client on the fakes. */
export function createFakeFetch(store: FakeStore, apis: FakeApis): typeof fetch {
  function requireUserId(request: Request): string {
    const userId = store.accessTokens.get(request.headers.get('Authorization')?.replace('Bearer ', '') ?? '');
    if (!userId) throw createApiError(401, 'invalid_token');
    return userId;
  }

  async function routeRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const body = await readBody(request);
    const authApi = apis.createAuthApi();
    const handlers: Record<string, () => Promise<unknown>> = {
      '/auth/register-org': () => authApi.registerOrganization(body),
      '/auth/login': () => authApi.signIn(body),
      '/auth/accept-invite': () => authApi.acceptInvite(body),
      '/auth/refresh': () => authApi.refreshSession(body.refreshToken),
      '/auth/logout': () => authApi.signOut(body.refreshToken),
      '/auth/forgot-password': () => authApi.requestPasswordReset(body),
      '/auth/reset-password': () => authApi.resetPassword(body),
      '/auth/change-password': () => apis.createAuthApi(requireUserId(request)).changePassword(body),
      '/sync/push': () => apis.createSyncApi(requireUserId(request)).push(body),
      '/sync/pull': () => apis.createSyncApi(requireUserId(request)).pull(url.searchParams.get('since')),
    };
    const handler = handlers[url.pathname];
    if (!handler) throw createApiError(404, 'not_found');
    return handler();
  }

  return async (input, init) => {
    try {
      const body = await routeRequest(input instanceof Request ? input : new Request(input, init));
      return body === undefined ? new Response(null, { status: 204 }) : createJsonResponse(body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createJsonResponse(
        { code: error.code, message: error.message, fields: error.fields },
        error.status,
      );
    }
  };
}

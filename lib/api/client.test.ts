import { createFakeBackend, FAKE_PASSWORD } from '@/test/fakes/backend';
import { createMemoryStorage } from '@/test/memoryStorage';

import { createHttpAuthApi } from './authApi';
import { createApiClient } from './client';
import { ApiError, NetworkError, SessionEndedError } from './errors';
import { createHttpSyncApi } from './syncApi';
import { createTokenStore } from './tokenStore';

const BASE_URL = 'https://api.example.org';

async function setUp() {
  const backend = createFakeBackend();
  const tokenStore = createTokenStore(createMemoryStorage());
  const userId = backend.chw.id;
  await tokenStore.saveTokens(userId, backend.createSession(userId));
  const fetch = jest.fn((request: Request) => backend.fetch(request));
  const onSessionEnded = jest.fn();
  const api = createApiClient({ fetch, baseUrl: BASE_URL, session: { userId, tokenStore, onSessionEnded } });
  const countRefreshes = () =>
    fetch.mock.calls.filter(([request]) => request.url.endsWith('/auth/refresh')).length;

  function replaceRefresh(respond: (request: Request) => Promise<Response>) {
    backend.expireAccessTokens();
    fetch.mockImplementation((request) =>
      request.url.endsWith('/auth/refresh') ? respond(request) : backend.fetch(request),
    );
  }
  return {
    backend,
    tokenStore,
    userId,
    fetch,
    onSessionEnded,
    api,
    syncApi: createHttpSyncApi(api),
    countRefreshes,
    replaceRefresh,
  };
}

function createHtmlResponse(status: number) {
  return new Response('<html>Buy a data bundle</html>', { status, headers: { 'Content-Type': 'text/html' } });
}

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests, which then succeed', async () => {
    const { backend, syncApi, countRefreshes } = await setUp();
    backend.expireAccessTokens();
    await Promise.all([syncApi.pull(null), syncApi.pull(null), syncApi.pull(null)]);
    expect(countRefreshes()).toBe(1);
  });

  it('ends the session when the server refuses the refresh token', async () => {
    const { backend, syncApi, userId, onSessionEnded } = await setUp();
    backend.revokeSessions(userId);
    await expect(syncApi.pull(null)).rejects.toThrow(SessionEndedError);
    expect(onSessionEnded).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
    ["a captive portal's 401", async () => createHtmlResponse(401)],
    ["a captive portal's JSON", async () => Response.json({ portal: true })],
    ['a server error', async () => Response.json({ code: 'server_error', message: '' }, { status: 500 })],
    ['a rate limit', async () => Response.json({ code: 'rate_limited', message: '' }, { status: 429 })],
  ])('keeps the session when the refresh meets %s', async (_, respond) => {
    const { syncApi, tokenStore, userId, onSessionEnded, replaceRefresh } = await setUp();
    const tokens = await tokenStore.readTokens(userId);
    replaceRefresh(respond);
    await expect(syncApi.pull(null)).rejects.not.toThrow(SessionEndedError);
    expect(onSessionEnded).not.toHaveBeenCalled();
    expect(await tokenStore.readTokens(userId)).toEqual(tokens);
  });

  it('stores no tokens when the user signed out during the refresh', async () => {
    const { backend, syncApi, tokenStore, userId, replaceRefresh } = await setUp();
    replaceRefresh((request) => tokenStore.removeTokens(userId).then(() => backend.fetch(request)));
    await expect(syncApi.pull(null)).rejects.toThrow(SessionEndedError);
    expect(await tokenStore.readTokens(userId)).toBeNull();
  });
});

describe('a request', () => {
  it("is not sent with another user's token", async () => {
    const { backend, syncApi, tokenStore, userId, fetch } = await setUp();
    await tokenStore.removeTokens(userId);
    await tokenStore.saveTokens(backend.admin.id, backend.createSession(backend.admin.id));
    await expect(syncApi.pull(null)).rejects.toThrow(SessionEndedError);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('ends the session of a deactivated user with that reason', async () => {
    const { backend, syncApi } = await setUp();
    backend.chw.status = 'inactive';
    await expect(syncApi.pull(null)).rejects.toMatchObject({
      name: 'SessionEndedError',
      code: 'account_deactivated',
    });
  });

  it.each([200, 302, 401, 403, 511])(
    "fails as unexpected_response on a captive portal's HTML with status %d",
    async (status) => {
      const { syncApi, fetch } = await setUp();
      fetch.mockResolvedValue(createHtmlResponse(status));
      await expect(syncApi.push({ sentAt: '', items: [] })).rejects.toMatchObject({
        reason: 'unexpected_response',
      });
    },
  );

  it('does not take HTML for a downloaded file', async () => {
    const { api, fetch } = await setUp();
    fetch.mockResolvedValue(createHtmlResponse(200));
    const options = { params: { path: { id: 'x' } }, parseAs: 'arrayBuffer' } as const;
    await expect(api.request((client) => client.GET('/exports/{id}/file', options))).rejects.toThrow(
      NetworkError,
    );
  });

  it('fails as timeout when no response arrives', async () => {
    const { api, fetch } = await setUp();
    fetch.mockImplementation(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    await expect(api.request((client) => client.GET('/me'), { timeoutMs: 0 })).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it("rejects with the server's code and fields", async () => {
    const { api } = await setUp();
    const change = createHttpAuthApi(api).changePassword({
      currentPassword: 'wrong',
      newPassword: FAKE_PASSWORD,
    });
    await expect(change).rejects.toThrow(ApiError);
    await expect(change).rejects.toMatchObject({
      status: 422,
      fields: { currentPassword: 'invalid_credentials' },
    });
  });

  it('resolves with the results of a push whose only item is refused with 409', async () => {
    const { syncApi, fetch } = await setUp();
    const body = { serverTime: '2026-01-12T09:00:00.000Z', results: [{ id: 'item', status: 409 }] };
    fetch.mockResolvedValue(Response.json(body, { status: 409 }));
    expect(await syncApi.push({ sentAt: '', items: [] })).toEqual(body);
  });
});

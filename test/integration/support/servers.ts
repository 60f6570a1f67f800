import { randomUUID } from 'node:crypto';

import { createHttpAuthApi, type AuthApi, type Session } from '@/lib/api/authApi';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createHttpSyncApi, type SyncApi } from '@/lib/api/syncApi';
import { createTokenStore } from '@/lib/api/tokenStore';
import { createFakeBackend, FAKE_PASSWORD } from '@/test/fakes/backend';
import { createMemoryStorage } from '@/test/memoryStorage';

export const PASSWORD = FAKE_PASSWORD;

export interface Account {
  session: Session;
  user: Session['user'];
  api: ApiClient;
  authApi: AuthApi;
  syncApi: SyncApi;
}

/** The real API or the fakes, behind the app's own HTTP client. */
export interface TestServer {
  authApi: AuthApi;
  connect(session: Session): Promise<Account>;
  /** Returns the invite's code. */
  createInvite(admin: Account, email: string): Promise<string>;
  reassignPatient(admin: Account, patientId: string, fromUserId: string, toChwId: string): Promise<void>;
}

function createConnection(fetch: (request: Request) => Promise<Response>, baseUrl: string) {
  return {
    authApi: createHttpAuthApi(createApiClient({ fetch, baseUrl })),
    async connect(session: Session): Promise<Account> {
      const tokenStore = createTokenStore(createMemoryStorage());
      await tokenStore.saveTokens(session.user.id, session);
      const api = createApiClient({ fetch, baseUrl, session: { userId: session.user.id, tokenStore } });
      return {
        session,
        user: session.user,
        api,
        authApi: createHttpAuthApi(api),
        syncApi: createHttpSyncApi(api),
      };
    },
  };
}

export function connectRealServer(apiUrl: string): TestServer {
  return {
    ...createConnection(fetch, apiUrl),
    async createInvite({ api }, email) {
      const invite = await api.request((client) =>
        client.POST('/invites', { body: { email, fullName: 'Grace Wanjiru' } }),
      );
      return invite.code;
    },
    async reassignPatient({ api }, patientId, fromUserId, toChwId) {
      const options = { params: { path: { id: fromUserId } }, body: { toChwId, patientIds: [patientId] } };
      await api.request((client) => client.POST('/users/{id}/reassign-patients', options));
    },
  };
}

export function createFakeServer(): TestServer {
  const backend = createFakeBackend();
  return {
    ...createConnection(backend.fetch, 'https://api.example.org'),
    createInvite: async (admin, email) => backend.createInvite(email, admin.user.orgId),
    reassignPatient: async (_admin, patientId, _fromUserId, toChwId) =>
      backend.reassignPatient(patientId, toChwId),
  };
}

export function generateEmail(): string {
  return `${randomUUID()}@example.org`;
}

export async function createAdmin(server: TestServer, email = generateEmail()): Promise<Account> {
  const organization = { organizationName: 'Afya Mtaani', country: 'KE', timeZone: 'Africa/Nairobi' };
  return server.connect(
    await server.authApi.registerOrganization({
      ...organization,
      fullName: 'Naomi Achieng',
      email,
      password: PASSWORD,
    }),
  );
}

export async function createChw(server: TestServer, admin: Account): Promise<Account> {
  const code = await server.createInvite(admin, generateEmail());
  return server.connect(
    await server.authApi.acceptInvite({ code, fullName: 'Grace Wanjiru', password: PASSWORD }),
  );
}

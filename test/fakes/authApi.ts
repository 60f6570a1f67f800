import { randomUUID } from 'node:crypto';

import type { AuthApi, Session } from '@/lib/api/authApi';

import {
  addOrganization,
  cloneJson,
  createApiError,
  getOrganization,
  type FakeStore,
  type User,
} from './store';

function findUser(store: FakeStore, email: string): User | undefined {
  return [...store.users.values()].find((user) => user.email === email.trim().toLowerCase());
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function addUser(store: FakeStore, user: User, password: string): User {
  if (findUser(store, user.email)) throw createApiError(409, 'email_taken');
  const storedUser = { ...user, email: user.email.trim().toLowerCase() };
  store.users.set(user.id, storedUser);
  store.passwords.set(user.id, password);
  return storedUser;
}

export function createSession(
  store: FakeStore,
  userId: string,
  refreshToken: string = randomUUID(),
): Session {
  const user = store.users.get(userId)!;
  if (user.status === 'inactive') throw createApiError(403, 'account_deactivated');
  const accessToken = randomUUID();
  store.accessTokens.set(accessToken, userId);
  store.refreshTokens.set(refreshToken, userId);
  return cloneJson({ accessToken, refreshToken, user, organization: getOrganization(store, user).profile });
}

export function revokeSessions(store: FakeStore, userId: string): void {
  for (const tokens of [store.accessTokens, store.refreshTokens]) {
    for (const [token, ownerId] of tokens) if (ownerId === userId) tokens.delete(token);
  }
}

/** `signedInUserId` is the user whose password `changePassword` changes. */
export function createFakeAuthApi(store: FakeStore, signedInUserId?: string): AuthApi {
  return {
    async registerOrganization({
      organizationName,
      country,
      timeZone,
      fullName,
      email,
      password,
      language = 'en',
    }) {
      const orgId = randomUUID();
      const user = addUser(
        store,
        { id: randomUUID(), orgId, role: 'admin', fullName, email, area: null, status: 'active', language },
        password,
      );
      addOrganization(store, { id: orgId, name: organizationName, country, timeZone });
      return createSession(store, user.id);
    },
    async signIn({ email, password }) {
      const user = findUser(store, email);
      if (!user || store.passwords.get(user.id) !== password)
        throw createApiError(401, 'invalid_credentials');
      return createSession(store, user.id);
    },
    async acceptInvite({ code, fullName, password, language = 'en' }) {
      const invite = store.invites.get(normalizeCode(code));
      if (!invite) throw createApiError(401, 'invalid_code');
      const user = addUser(
        store,
        { ...invite, id: randomUUID(), role: 'chw', fullName, status: 'active', language },
        password,
      );
      store.invites.delete(normalizeCode(code));
      return createSession(store, user.id);
    },
    async refreshSession(refreshToken) {
      const userId = store.refreshTokens.get(refreshToken);
      if (!userId) throw createApiError(401, 'session_expired');
      return createSession(store, userId, refreshToken);
    },
    async signOut(refreshToken) {
      store.refreshTokens.delete(refreshToken);
    },
    async requestPasswordReset({ email }) {
      const user = findUser(store, email);
      if (user) store.resetCodes.set(normalizeCode(randomUUID()).slice(0, 12), user.id);
    },
    async resetPassword({ email, code, password }) {
      const user = findUser(store, email);
      if (!user || store.resetCodes.get(normalizeCode(code)) !== user.id)
        throw createApiError(401, 'invalid_code');
      store.resetCodes.delete(normalizeCode(code));
      store.passwords.set(user.id, password);
      revokeSessions(store, user.id);
      return createSession(store, user.id);
    },
    async changePassword({ currentPassword, newPassword }) {
      if (!signedInUserId) throw createApiError(401, 'invalid_token');
      if (store.passwords.get(signedInUserId) !== currentPassword) {
        throw createApiError(422, 'validation_failed', { currentPassword: 'invalid_credentials' });
      }
      store.passwords.set(signedInUserId, newPassword);
    },
  };
}

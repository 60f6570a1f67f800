import type { AuthApi } from '@/lib/api/authApi';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { SessionEndedError } from '@/lib/api/errors';
import { createTokenStore } from '@/lib/api/tokenStore';
import { deleteUserDatabase, openUserDatabase } from '@/lib/db/database';
import { removePin } from '@/lib/lock/pin';
import type { Services } from '@/lib/services/services';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/engine';
import { countUnsyncedRecords } from '@/lib/sync/status';
import type { Workspace } from '@/lib/workspace';

import type { Account, SessionEndReason } from './account';

/** Everything that belongs to one signed-in user. Nothing in it outlives the session. */
export interface UserSession {
  workspace: Workspace;
  api: ApiClient;
  authApi: AuthApi;
  syncEngine: SyncEngine;
  /** The stored token. It is fresh right after a successful `api` request. */
  getAccessToken(): Promise<string | undefined>;
  /** Closes the session, and erases the user's database unless it holds unsynced records. */
  signOut(): Promise<void>;
  /** Keeps the database and the tokens. Waits for a `signOut` in progress. */
  close(): Promise<void>;
}

export interface SessionListeners {
  isOnline(): boolean;
  onDataChanged(): void;
  onUserChanged(user: Account['user']): void;
  onSessionEnded(reason: SessionEndReason): void;
}

/** An `AuthApi` for the routes that need no session. */
export function createPublicAuthApi({ server }: Services): AuthApi {
  return server.createAuthApi(createApiClient({ fetch: server.fetch, baseUrl: server.apiUrl }));
}

export async function openUserSession(
  services: Services,
  user: Workspace['user'],
  listeners: SessionListeners,
): Promise<UserSession> {
  const { server, sqlDriver, secureStorage, clock, createId } = services;
  const database = await openUserDatabase(sqlDriver, user.id);
  const workspace = { database, user, clock, createId };
  const tokenStore = createTokenStore(secureStorage);

  function onSessionEnded({ code }: SessionEndedError): void {
    listeners.onSessionEnded(code === 'account_deactivated' ? code : 'session_expired');
  }

  const api = createApiClient({
    fetch: server.fetch,
    baseUrl: server.apiUrl,
    session: {
      userId: user.id,
      tokenStore,
      onSessionEnded,
      onSessionRefreshed: (session) => listeners.onUserChanged(session.user),
    },
  });
  const syncEngine = createSyncEngine({
    workspace,
    syncApi: server.createSyncApi(api),
    isOnline: listeners.isOnline,
    onDataChanged: listeners.onDataChanged,
    onSessionEnded,
  });

  async function removeCredentials(): Promise<void> {
    const tokens = await tokenStore.readTokens(user.id);
    await tokenStore.removeTokens(user.id);
    await removePin(secureStorage, user.id);
    // Signing out must work offline. A token that could not be revoked is stored nowhere, and expires.
    if (tokens)
      createPublicAuthApi(services)
        .signOut(tokens.refreshToken)
        .catch(() => undefined);
  }

  async function closeSession(isSigningOut: boolean): Promise<void> {
    await syncEngine.stop();
    if (isSigningOut) await removeCredentials();
    const shouldErase = isSigningOut && (await countUnsyncedRecords(database)) === 0;
    await database.close();
    if (shouldErase) await deleteUserDatabase(sqlDriver, user.id);
    services.sharing.removeSharedFiles();
  }

  let closing: Promise<void> | undefined;
  return {
    workspace,
    api,
    authApi: server.createAuthApi(api),
    syncEngine,
    getAccessToken: async () => (await tokenStore.readTokens(user.id))?.accessToken,
    signOut: () => (closing ??= closeSession(true)),
    close: () => (closing ??= closeSession(false)),
  };
}

import { ApiError, SessionEndedError, type ErrorCode } from './errors';
import type { components } from './schema.generated';
import type { Tokens, TokenStore } from './tokenStore';
import { requireProperties, sendCall, type ApiCall, type TransportOptions } from './transport';

export type Session = components['schemas']['Session'];

const SESSION_END_CODES: ErrorCode[] = ['session_expired', 'account_deactivated', 'invalid_token'];

export interface ApiClient {
  /**
   * Resolves with the response's data, or rejects with an `ApiError` or a `NetworkError`.
   * @example api.request((client) => client.GET('/users'))
   */
  request<Data>(call: ApiCall<Data>, options?: { timeoutMs?: number }): Promise<Data>;
}

interface SessionOptions {
  /** The client only ever reads this user's tokens. */
  userId: string;
  tokenStore: TokenStore;
  /** Receives the user's current role and profile after each token refresh. */
  onSessionRefreshed?(session: Session): void;
  onSessionEnded?(error: SessionEndedError): void;
}

interface ApiClientOptions extends Pick<TransportOptions, 'fetch' | 'baseUrl'> {
  /** Omit it for the routes that need no sign-in. */
  session?: SessionOptions;
}

export function requireSession(body: Session): Session {
  return requireProperties(body, ['accessToken', 'refreshToken', 'user', 'organization']);
}

function isAuthenticationError(error: unknown): error is ApiError {
  return error instanceof ApiError && SESSION_END_CODES.includes(error.code);
}

function createSignedInClient(transport: TransportOptions, session: SessionOptions): ApiClient {
  const { userId, tokenStore } = session;
  let pendingRefresh: Promise<Tokens> | null = null;

  function endSession(status: number, code: ErrorCode, message: string): never {
    const error = new SessionEndedError(status, { code, message });
    session.onSessionEnded?.(error);
    throw error;
  }

  async function requireTokens(): Promise<Tokens> {
    return (
      (await tokenStore.readTokens(userId)) ?? endSession(401, 'session_expired', 'No tokens are stored.')
    );
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<Tokens> {
    const storedTokens = await requireTokens();
    if (storedTokens.accessToken !== rejectedAccessToken) return storedTokens;

    const body = { refreshToken: storedTokens.refreshToken };
    const response = await sendCall((client) => client.POST('/auth/refresh', { body }), transport).catch(
      (error: unknown) => {
        if (isAuthenticationError(error)) endSession(error.status, error.code, error.message);
        throw error;
      },
    );
    const refreshedSession = requireSession(response);
    // A sign-out or a new sign-in during the request must not be undone.
    const currentTokens = await requireTokens();
    if (currentTokens.refreshToken !== storedTokens.refreshToken) return currentTokens;

    await tokenStore.saveTokens(userId, refreshedSession);
    session.onSessionRefreshed?.(refreshedSession);
    return refreshedSession;
  }

  return {
    async request(call, options) {
      const { accessToken } = await requireTokens();
      try {
        return await sendCall(call, { ...transport, ...options, accessToken });
      } catch (error) {
        if (!isAuthenticationError(error)) throw error;
      }
      pendingRefresh ??= refreshTokens(accessToken).finally(() => {
        pendingRefresh = null;
      });
      const refreshedTokens = await pendingRefresh;
      return sendCall(call, { ...transport, ...options, accessToken: refreshedTokens.accessToken });
    },
  };
}

export function createApiClient({ session, ...transport }: ApiClientOptions): ApiClient {
  if (session) return createSignedInClient(transport, session);
  return { request: (call, options) => sendCall(call, { ...transport, ...options }) };
}

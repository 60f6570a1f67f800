import type { SecureStorage } from '@/lib/services/secureStorage';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  readTokens(userId: string): Promise<Tokens | null>;
  /** Stores only the two tokens, so a whole session may be passed. */
  saveTokens(userId: string, tokens: Tokens): Promise<void>;
  removeTokens(userId: string): Promise<void>;
}

function getStorageKey(userId: string): string {
  return `tokens.${userId}`;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  return {
    async readTokens(userId) {
      const json = await secureStorage.getItem(getStorageKey(userId));
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    saveTokens: (userId, { accessToken, refreshToken }) =>
      secureStorage.setItem(getStorageKey(userId), JSON.stringify({ accessToken, refreshToken })),
    removeTokens: (userId) => secureStorage.removeItem(getStorageKey(userId)),
  };
}

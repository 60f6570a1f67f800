import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SecureStorage } from '@/lib/services/secureStorage';

import type { SqlConnection, SqlDriver } from './driver';

const KEY_BYTE_COUNT = 32;

interface NativeSqlDriverOptions {
  secureStorage: SecureStorage;
  /** Refuses to open a database when the build lacks SQLCipher, as Expo Go does. */
  requireEncryption: boolean;
}

function getStorageKey(databaseName: string): string {
  return `database-key.${databaseName}`;
}

async function getOrCreateKey(secureStorage: SecureStorage, databaseName: string): Promise<string> {
  const storedKey = await secureStorage.getItem(getStorageKey(databaseName));
  if (storedKey !== null) return storedKey;
  const key = bytesToHex(getRandomBytes(KEY_BYTE_COUNT));
  await secureStorage.setItem(getStorageKey(databaseName), key);
  return key;
}

/**
 * The file's name includes a fingerprint of its key. If the system loses the key, the user gets a new,
 * empty file instead of one that can never be opened, and the old file is left untouched.
 */
function getFileName(databaseName: string, key: string): string {
  return `${bytesToHex(sha256(hexToBytes(key))).slice(0, 8)}-${databaseName}`;
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

/** Opens expo-sqlite databases, each encrypted with its own random key from `secureStorage`. */
export function createNativeSqlDriver({
  secureStorage,
  requireEncryption,
}: NativeSqlDriverOptions): SqlDriver {
  return {
    async openDatabase(name) {
      const key = await getOrCreateKey(secureStorage, name);
      const connection = createConnection(
        await openDatabaseAsync(getFileName(name, key), { useNewConnection: true }),
      );
      try {
        // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
        await connection.execute(`PRAGMA key = "x'${key}'"`);
        const cipherVersionRows = await connection.execute('PRAGMA cipher_version');
        if (requireEncryption && cipherVersionRows.length === 0) {
          throw new Error('requireEncryption is set, but this build of expo-sqlite lacks SQLCipher.');
        }
        // FULL makes a commit durable when the battery runs out right after it.
        await connection.execute('PRAGMA synchronous = FULL');
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    async deleteDatabase(name) {
      await deleteDatabaseAsync(getFileName(name, await getOrCreateKey(secureStorage, name)));
      await secureStorage.removeItem(getStorageKey(name));
    },
  };
}

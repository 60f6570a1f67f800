import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createMemoryStorage } from '@/test/memoryStorage';

import { createNativeSqlDriver } from './nativeDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

function setUp({ hasSqlCipher = true } = {}) {
  const statements: string[] = [];
  const prepareAsync = async (sql: string) => {
    statements.push(sql);
    const rows = hasSqlCipher && sql === 'PRAGMA cipher_version' ? [['4.7.0']] : [];
    return {
      executeForRawResultAsync: async () => ({ getAllAsync: async () => rows }),
      finalizeAsync: jest.fn(),
    };
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync, closeAsync: jest.fn() } as never);
  const secureStorage = createMemoryStorage();
  const driver = createNativeSqlDriver({ secureStorage, requireEncryption: true });

  async function readFirstStatement(name: string) {
    statements.length = 0;
    await driver.openDatabase(name);
    return statements[0];
  }
  return { driver, secureStorage, readFirstStatement };
}

function getLastOpenedFileName() {
  return jest.mocked(openDatabaseAsync).mock.lastCall?.[0];
}

describe('createNativeSqlDriver', () => {
  it('sets a 256-bit key before any other statement', async () => {
    expect(await setUp().readFirstStatement('a.db')).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
  });

  it('opens a database again with the same key', async () => {
    const { readFirstStatement } = setUp();
    expect(await readFirstStatement('a.db')).toBe(await readFirstStatement('a.db'));
  });

  it('gives each database its own key', async () => {
    const { readFirstStatement } = setUp();
    expect(await readFirstStatement('a.db')).not.toBe(await readFirstStatement('b.db'));
  });

  it('erases the key with the database', async () => {
    const { driver, readFirstStatement } = setUp();
    const firstStatement = await readFirstStatement('a.db');
    await driver.deleteDatabase('a.db');
    expect(await readFirstStatement('a.db')).not.toBe(firstStatement);
  });

  it('deletes the file that it opened', async () => {
    const { driver } = setUp();
    await driver.openDatabase('a.db');
    await driver.deleteDatabase('a.db');
    expect(deleteDatabaseAsync).toHaveBeenLastCalledWith(getLastOpenedFileName());
  });

  it('opens another file when the secure store has lost the key', async () => {
    await setUp().driver.openDatabase('a.db');
    const firstFileName = getLastOpenedFileName();
    await setUp().driver.openDatabase('a.db');
    expect(getLastOpenedFileName()).not.toBe(firstFileName);
  });

  it('opens the same file after a failed read of the key', async () => {
    const { driver, secureStorage } = setUp();
    await driver.openDatabase('a.db');
    const firstFileName = getLastOpenedFileName();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keystore is busy.'));
    await expect(driver.openDatabase('a.db')).rejects.toThrow('The keystore is busy.');
    await driver.openDatabase('a.db');
    expect(getLastOpenedFileName()).toBe(firstFileName);
  });

  it('refuses a build without SQLCipher when encryption is required', async () => {
    await expect(setUp({ hasSqlCipher: false }).driver.openDatabase('a.db')).rejects.toThrow(
      'lacks SQLCipher',
    );
  });
});

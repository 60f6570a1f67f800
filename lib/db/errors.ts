import { DrizzleQueryError } from 'drizzle-orm';

/** The device has no space left. The transaction was rolled back. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(cause: unknown) {
    super('SQLite could not write because the disk is full.', { cause });
  }
}

/** Removes Drizzle's wrapper, whose message lists the query's parameters and so holds patient data. */
export function translateSqlError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  // Both drivers expose SQLITE_FULL only through SQLite's message.
  return String(cause).includes('database or disk is full') ? new StorageFullError(cause) : cause;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Callers run one statement at a time. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Creates the database if it does not exist. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** The database must exist and be closed. */
  deleteDatabase(name: string): Promise<void>;
}

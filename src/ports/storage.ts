import type { SqliteConnection } from '../../db/connection';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One SQLite database for each uid. */
export interface DatabaseFiles {
  open(uid: string): Promise<SqliteConnection>;
  /** The database must be closed. Resolves when it does not exist. */
  delete(uid: string): Promise<void>;
}

import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../db/connection';
import type { DatabaseFiles } from '../ports/storage';

/** Each length of an IN list is a different statement, so the cache needs a bound. */
const MAX_PREPARED_STATEMENT_COUNT = 200;

function getDatabaseName(uid: string): string {
  return `qirsh-${uid}.db`;
}

/** Keeps statements prepared, which saves two calls across the native bridge on each later execution. */
export function createConnection(database: SQLiteDatabase): SqliteConnection {
  const statementBySql = new Map<string, SQLiteStatement>();

  /** Finalizing a statement that failed rejects again, which must not hide the statement's own error. */
  async function finalizeStatements(): Promise<void> {
    for (const statement of statementBySql.values()) await statement.finalizeAsync().catch(() => undefined);
    statementBySql.clear();
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      if (statementBySql.size >= MAX_PREPARED_STATEMENT_COUNT) await finalizeStatements();
      const statement = statementBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementBySql.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        await finalizeStatements();
        throw error;
      }
    },
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export function createDatabaseFiles(): DatabaseFiles {
  return {
    open: async (uid) => createConnection(await openDatabaseAsync(getDatabaseName(uid))),
    async delete(uid) {
      // deleteDatabaseAsync rejects for a missing file and leaves WAL files behind. Opening creates a missing file,
      // and leaving WAL mode makes SQLite remove the -wal and -shm files.
      const database = await openDatabaseAsync(getDatabaseName(uid));
      await database.execAsync('PRAGMA journal_mode = DELETE');
      await database.closeAsync();
      await deleteDatabaseAsync(getDatabaseName(uid));
    },
  };
}

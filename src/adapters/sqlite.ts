import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../db/connection';
import type { DatabaseFiles } from '../ports/storage';

function getDatabaseName(uid: string): string {
  return `qirsh-${uid}.db`;
}

export function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement finalizeAsync rejects too, which must not hide the statement's error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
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

import initSqlJs, { type Database } from 'sql.js';

import type { SqliteConnection, SqlValue } from '../../db/connection';
import type { DatabaseFiles } from '../../src/ports/storage';

export interface SqlJsDatabaseFiles extends DatabaseFiles {
  /** The next write transaction fails at its commit and is rolled back, as on a full disk. */
  failNextWrite(): void;
  hasDatabase(uid: string): boolean;
  exportFile(uid: string): Promise<Uint8Array>;
  importFile(uid: string, bytes: Uint8Array): Promise<void>;
}

const sqlJsModule = initSqlJs();

/** Real SQLite in memory. A database outlives its connection, as a file does. */
export function createSqlJsDatabaseFiles(): SqlJsDatabaseFiles {
  const databaseByUid = new Map<string, Database>();
  let shouldFailNextCommit = false;

  async function getDatabase(uid: string): Promise<Database> {
    const sqlJs = await sqlJsModule;
    const database = databaseByUid.get(uid) ?? new sqlJs.Database();
    databaseByUid.set(uid, database);
    return database;
  }

  function createConnection(database: Database): SqliteConnection {
    return {
      async executeScript(sql) {
        if (sql === 'COMMIT' && shouldFailNextCommit) {
          shouldFailNextCommit = false;
          database.exec('ROLLBACK');
          throw new Error('database or disk is full');
        }
        database.exec(sql);
      },
      async executeStatement(sql, parameters) {
        const statement = database.prepare(sql, parameters);
        try {
          const rows: SqlValue[][] = [];
          while (statement.step()) rows.push(statement.get() as SqlValue[]);
          return rows;
        } finally {
          statement.free();
        }
      },
      async close() {},
    };
  }

  return {
    open: async (uid) => createConnection(await getDatabase(uid)),
    async delete(uid) {
      databaseByUid.get(uid)?.close();
      databaseByUid.delete(uid);
    },
    failNextWrite() {
      shouldFailNextCommit = true;
    },
    hasDatabase: (uid) => databaseByUid.has(uid),
    exportFile: async (uid) => (await getDatabase(uid)).export(),
    async importFile(uid, bytes) {
      const sqlJs = await sqlJsModule;
      databaseByUid.set(uid, new sqlJs.Database(bytes));
    },
  };
}

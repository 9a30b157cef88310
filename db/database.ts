import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { runInTransaction, type SqliteConnection, type SqlValue } from './connection';
import { migrateDatabase } from './migrate';

/** The handle that queries run on. It is valid only inside the `read` or `write` callback that received it. */
export type Executor = SqliteRemoteDatabase;

/** Operations run one at a time, so a callback must not call `read` or `write` again: that would deadlock. */
export interface Database {
  read<Result>(operation: (executor: Executor) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, and notifies the subscribers after the commit. */
  write<Result>(operation: (executor: Executor) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(onCommit: () => void): () => void;
  /** Waits for the operations already queued. Later operations reject, and a repeated call does nothing. */
  close(): Promise<void>;
}

function createExecutor(connection: SqliteConnection): Executor {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The proxy driver reads `casing` only from its third argument; the second is an optional batch callback.
    undefined,
    { casing: 'snake_case' }
  );
}

/** Takes ownership of `connection` and migrates it. On failure it closes the connection and changes no data. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const executor = createExecutor(connection);
  const mutex = new Mutex();
  const subscribers = new Set<() => void>();
  let isOpen = true;

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return isOpen ? mutex.runExclusive(operation) : Promise.reject(new Error('The database connection is closed'));
  }

  return {
    read: (operation) => runExclusive(() => operation(executor)),
    async write(operation) {
      const result = await runExclusive(() => runInTransaction(connection, () => operation(executor)));
      subscribers.forEach((onCommit) => onCommit());
      return result;
    },
    subscribe(onCommit) {
      subscribers.add(onCommit);
      return () => subscribers.delete(onCommit);
    },
    async close() {
      if (!isOpen) return mutex.waitForUnlock();
      isOpen = false;
      subscribers.clear();
      await mutex.runExclusive(() => connection.close());
    },
  };
}

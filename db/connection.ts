export type SqlValue = string | number | null;

/** One SQLite connection. The app uses expo-sqlite, and tests use sql.js. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back and ROLLBACK fails, which must not hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

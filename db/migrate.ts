import { runInTransaction, type SqliteConnection } from './connection';
import migrationBundle from './migrations/migrations';

/** drizzle-kit lists the migrations in the order in which they apply. */
const MIGRATION_SCRIPTS: readonly string[] = Object.values(migrationBundle.migrations);

/** Applies the pending migrations. `PRAGMA user_version` holds the number of migrations already applied. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > MIGRATION_SCRIPTS.length) {
    throw new Error(`user_version=${appliedCount} exceeds this release's migration count=${MIGRATION_SCRIPTS.length}`);
  }

  for (const [index, script] of MIGRATION_SCRIPTS.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

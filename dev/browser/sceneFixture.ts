import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from '../../db/connection';
import { createConnection } from '../../src/adapters/sqlite';
import type { AppDependencies } from '../../src/ports/dependencies';
import { simulateFontScale } from './browserFontScale';

/** The state that the screenshot runner prepares for a page before the app starts. */
export interface SceneFixture {
  nowIso: string;
  /** Null leaves the page signed out. */
  login: { email: string; password: string } | null;
  storageEntries: [string, string][];
  databaseBase64: string;
  /** The phone's text size setting: 1.3 is 130%. */
  fontScale: number;
  /** `openError` and `openStall` affect opening the database; `readError` and `readStall` affect every SELECT. */
  databaseFault?: 'openError' | 'openStall' | 'readError' | 'readStall';
}

declare global {
  interface Window {
    sceneFixture?: SceneFixture;
  }
}

/** Copies the bytes into an in-memory database, because writing to a large deserialized one loses its tables. */
async function importDatabase(databaseBase64: string): Promise<SQLiteDatabase> {
  const bytes = Uint8Array.from(atob(databaseBase64), (character) => character.charCodeAt(0));
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  return destDatabase;
}

async function openFixtureDatabase(fixture: SceneFixture): Promise<SqliteConnection> {
  if (fixture.databaseFault === 'openError') throw new Error('databaseFault=openError');
  if (fixture.databaseFault === 'openStall') return new Promise(() => undefined);
  const connection = createConnection(await importDatabase(fixture.databaseBase64));

  return {
    ...connection,
    executeStatement(sql, parameters) {
      // A scene can set the fault after it has opened a screen.
      const { databaseFault } = fixture;
      // Opening the session reads the undo log, and has to succeed for any screen to show.
      const isScreenQuery = sql.startsWith('select') && !sql.includes('settings_undo_log');
      if (!isScreenQuery || databaseFault === undefined) return connection.executeStatement(sql, parameters);
      if (databaseFault === 'readError') return Promise.reject(new Error('databaseFault=readError'));
      return new Promise(() => undefined);
    },
  };
}

export async function applySceneFixture(
  dependencies: AppDependencies,
  fixture: SceneFixture
): Promise<AppDependencies> {
  simulateFontScale(fixture.fontScale);
  for (const [key, value] of fixture.storageEntries) await dependencies.storage.setItem(key, value);
  if (fixture.login !== null) await dependencies.auth.signIn(fixture.login.email, fixture.login.password);

  const clockOffsetMs = Date.parse(fixture.nowIso) - Date.now();
  return {
    ...dependencies,
    clock: { ...dependencies.clock, getNow: () => new Date(Date.now() + clockOffsetMs) },
    databaseFiles: { ...dependencies.databaseFiles, open: () => openFixtureDatabase(fixture) },
  };
}

import { openDatabase, type Database } from '../../db/database';
import { toLocalDate, type LocalDate } from '../../domain/calendar';
import { createDefaultSettings } from '../../domain/settings';
import type { Language } from '../../domain/text';
import type { AuthUser } from '../ports/auth';
import type { AppDependencies } from '../ports/dependencies';
import { loadSettingsStore, type SettingsStore } from '../store/settingsStore';
import { rollBackSettings } from './backup/rollBackSettings';

/** One signed-in user's data. Services take it as their first argument, so work stays bound to that user. */
export interface Session {
  user: AuthUser;
  dependencies: AppDependencies;
  database: Database;
  settingsStore: SettingsStore;
  /** Aborted when the session closes. */
  signal: AbortSignal;
  /** Aborts in-flight requests and closes the database. It deletes nothing, and a repeated call does nothing. */
  close(): Promise<void>;
}

/** `defaultLanguage` applies when the user has no stored settings. */
export async function openSession(
  dependencies: AppDependencies,
  user: AuthUser,
  defaultLanguage: Language
): Promise<Session> {
  const defaults = createDefaultSettings({
    language: defaultLanguage,
    currency: dependencies.device.getLocale().currency,
    today: toLocalDate(dependencies.clock.getNow()),
  });
  const settingsStore = await loadSettingsStore(dependencies.storage, user.uid, defaults);
  const database = await openDatabase(await dependencies.databaseFiles.open(user.uid));
  try {
    await rollBackSettings(database, settingsStore);
  } catch (error) {
    await database.close();
    throw error;
  }
  const abortController = new AbortController();

  return {
    user,
    dependencies,
    database,
    settingsStore,
    signal: abortController.signal,
    close() {
      abortController.abort();
      return database.close();
    },
  };
}

export function getToday(session: Session): LocalDate {
  return toLocalDate(session.dependencies.clock.getNow());
}

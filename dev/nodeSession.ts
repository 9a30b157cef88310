import { randomUUID } from 'node:crypto';

import type { Language } from '../domain/text';
import type { AuthUser } from '../src/ports/auth';
import type { AppDependencies } from '../src/ports/dependencies';
import { openSession, type Session } from '../src/services/session';
import { createObservableFlag } from '../src/store/observableFlag';
import { createMemoryStorage } from '../tests/support/memoryStorage';
import { createSqlJsDatabaseFiles, type SqlJsDatabaseFiles } from '../tests/support/sqlJsDatabaseFiles';
import { createSeededRandom } from './seededRandom';

export const NODE_TIME_ZONE = 'Asia/Riyadh';
/** A Wednesday afternoon in `NODE_TIME_ZONE`. */
export const NODE_NOW_ISO = '2027-01-13T14:30:00+03:00';

export interface NodeSession {
  session: Session;
  storageValues: Map<string, string>;
  databaseFiles: SqlJsDatabaseFiles;
}

/** Opens an onboarded user's session in memory, for scripts that call the app's services outside the app. */
export async function openNodeSession(options: {
  user: AuthUser;
  language: Language;
  nowIso?: string;
  overrides?: Partial<AppDependencies>;
}): Promise<NodeSession> {
  process.env.TZ = NODE_TIME_ZONE;
  const { user, language, nowIso = NODE_NOW_ISO, overrides } = options;
  const storage = createMemoryStorage();
  const databaseFiles = createSqlJsDatabaseFiles();
  const dependencies: Partial<AppDependencies> = {
    storage,
    databaseFiles,
    isOnline: createObservableFlag(true),
    isForeground: createObservableFlag(true),
    clock: { getNow: () => new Date(nowIso), getTimeZone: () => NODE_TIME_ZONE },
    device: {
      getLocale: () => ({
        language,
        currency: language === 'ar' ? 'SAR' : 'USD',
        firstWeekday: 1,
        uses24HourClock: false,
      }),
      openSettings: async () => undefined,
      setNativeTheme: () => undefined,
      playHaptic: () => undefined,
    },
    createId: randomUUID,
    getRandom: createSeededRandom(),
    ...overrides,
  };

  // A script passes the network and device adapters that its services need in `overrides`.
  const session = await openSession(dependencies as AppDependencies, user, language);
  await session.settingsStore.update({ isOnboarded: true, startDate: `${nowIso.slice(0, 7)}-01` });
  return { session, storageValues: storage.values, databaseFiles };
}

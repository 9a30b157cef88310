import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '../../dev/seededRandom';
import { createObservableFlag } from '../../src/store/observableFlag';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeRecorder } from './fakeRecorder';
import { createFakeSpeaker } from './fakeSpeaker';
import { createMemoryStorage } from './memoryStorage';
import { createSqlJsDatabaseFiles } from './sqlJsDatabaseFiles';

/** Day 1 of a 30-day month, a Thursday. */
const DEFAULT_NOW = '2027-04-01T12:00:00+03:00';

function createFakeClock(initialNow) {
  let now = initialNow;
  let timeZone = 'Asia/Riyadh';
  return {
    getNow: () => new Date(now),
    getTimeZone: () => timeZone,
    setNow: (isoInstant) => void (now = isoInstant),
    setTimeZone: (newTimeZone) => void (timeZone = newTimeZone),
  };
}

/** Fakes for the device. A test that needs `auth` or `functionsClient` passes it in `overrides`. */
export function createTestDependencies(now = DEFAULT_NOW, overrides = {}) {
  return {
    databaseFiles: createSqlJsDatabaseFiles(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    isOnline: createObservableFlag(true),
    isForeground: createObservableFlag(true),
    clock: createFakeClock(now),
    device: {
      getLocale: () => ({ language: 'en', currency: 'USD', firstWeekday: 1, uses24HourClock: false }),
      openSettings: jest.fn(async () => {}),
      setNativeTheme: jest.fn(),
      playHaptic: jest.fn(),
    },
    recorder: createFakeRecorder(),
    speaker: createFakeSpeaker(),
    notifier: createFakeNotifier(),
    fileExchange: createFakeFileExchange(),
    DateTimePicker: () => null,
    createId: () => randomUUID(),
    getRandom: createSeededRandom(),
    ...overrides,
  };
}

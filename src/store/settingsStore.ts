import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '../../domain/settings';
import type { KeyValueStorage } from '../ports/storage';
import { getUserStorageKey } from './storageKeys';

const SETTINGS_FORMAT_VERSION = 1;

const storedSettingsSchema = z.object({ version: z.literal(SETTINGS_FORMAT_VERSION), settings: settingsSchema });

export interface SettingsStore extends Omit<StoreApi<Settings>, 'setState'> {
  /** Writes to storage first: when that fails, the promise rejects and the state is unchanged. */
  update(changes: Partial<Settings>): Promise<void>;
}

/** Rejects when the stored value is unreadable, so that it is never overwritten with `defaults`. */
export async function loadSettingsStore(
  storage: KeyValueStorage,
  uid: string,
  defaults: Settings
): Promise<SettingsStore> {
  const key = getUserStorageKey(uid, 'settings');
  const storedText = await storage.getItem(key);
  const initialSettings = storedText === null ? defaults : storedSettingsSchema.parse(JSON.parse(storedText)).settings;
  const { setState, ...store } = createStore<Settings>(() => initialSettings);
  const mutex = new Mutex();

  return {
    ...store,
    update: (changes) =>
      mutex.runExclusive(async () => {
        const settings = settingsSchema.parse({ ...store.getState(), ...changes });
        await storage.setItem(key, JSON.stringify({ version: SETTINGS_FORMAT_VERSION, settings }));
        setState(changes);
      }),
  };
}

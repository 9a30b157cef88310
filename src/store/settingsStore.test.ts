import { createDefaultSettings } from '../../domain/settings';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { loadSettingsStore } from './settingsStore';
import { getUserStorageKey } from './storageKeys';

const DEFAULTS = createDefaultSettings({ language: 'en', currency: 'USD', today: '2027-04-01' });

describe('settings store', () => {
  it('persists both of two concurrent updates', async () => {
    const storage = createMemoryStorage();
    const store = await loadSettingsStore(storage, 'first', DEFAULTS);

    await Promise.all([store.update({ currency: 'KWD' }), store.update({ language: 'ar' })]);

    const reloadedStore = await loadSettingsStore(storage, 'first', DEFAULTS);
    expect(reloadedStore.getState()).toMatchObject({ currency: 'KWD', language: 'ar' });
  });

  it('separates the settings of two uids', async () => {
    const storage = createMemoryStorage();
    await (await loadSettingsStore(storage, 'first', DEFAULTS)).update({ currency: 'KWD' });

    expect((await loadSettingsStore(storage, 'second', DEFAULTS)).getState()).toEqual(DEFAULTS);
  });

  it('keeps its state when the write fails', async () => {
    const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('disk is full')) };
    const store = await loadSettingsStore(storage, 'first', DEFAULTS);

    await expect(store.update({ currency: 'KWD' })).rejects.toThrow('disk is full');

    expect(store.getState().currency).toBe('USD');
  });

  it('rejects a stored value of an unknown version', async () => {
    const storage = createMemoryStorage();
    await storage.setItem(getUserStorageKey('first', 'settings'), JSON.stringify({ version: 99, settings: DEFAULTS }));

    await expect(loadSettingsStore(storage, 'first', DEFAULTS)).rejects.toThrow();
  });
});

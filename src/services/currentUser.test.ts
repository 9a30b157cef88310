import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestDependencies } from '../../tests/support/testDependencies';
import { LAST_USER_STORAGE_KEY } from '../store/storageKeys';
import { watchCurrentUser } from './currentUser';

const USER = { uid: 'first', email: 'first@qirsh.test' };

async function startWatching(storedText) {
  const auth = { subscribe: jest.fn(() => () => {}) };
  const dependencies = createTestDependencies(undefined, { auth });
  if (storedText) await dependencies.storage.setItem(LAST_USER_STORAGE_KEY, storedText);
  const reportedUsers = [];
  await watchCurrentUser(dependencies, new AbortController().signal, (user) => reportedUsers.push(user));
  return { dependencies, reportedUsers, emitAuthState: auth.subscribe.mock.calls[0][0] };
}

describe('watchCurrentUser', () => {
  it('reports the last user once when Firebase Auth confirms the same uid', async () => {
    const { reportedUsers, emitAuthState } = await startWatching(JSON.stringify(USER));

    emitAuthState({ ...USER });

    expect(reportedUsers).toEqual([USER]);
  });

  it('waits for Firebase Auth when the stored user is unreadable', async () => {
    const { reportedUsers, emitAuthState } = await startWatching('{');

    emitAuthState(USER);

    expect(reportedUsers).toEqual([USER]);
  });

  it('removes the stored user after a forced sign-out', async () => {
    const { dependencies, emitAuthState } = await startWatching(JSON.stringify(USER));

    emitAuthState(null);
    await flushPromises();

    expect(await dependencies.storage.getItem(LAST_USER_STORAGE_KEY)).toBeNull();
  });

  it('cancels the reminder after a forced sign-out', async () => {
    const { dependencies, emitAuthState } = await startWatching(JSON.stringify(USER));
    const cancelReminder = jest.spyOn(dependencies.notifier, 'cancelReminder');

    emitAuthState(null);

    expect(cancelReminder).toHaveBeenCalledTimes(1);
  });
});

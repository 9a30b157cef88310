import { addTransaction } from '../../tests/support/builders';
import { buildClip } from '../../tests/support/testVoice';
import { readEveryTable } from '../../tests/support/everyTable';
import { createTestSession, openTestSession, restartSession } from '../../tests/support/testSession';
import { AuthError } from '../ports/auth';
import { deleteAccount, finishInterruptedDeletion } from './deleteAccount';
import { shareCsv } from './backup/exportCsv';
import { syncReminder } from './notifications/reminder';
import { getClipStore } from './voice/clipStore';

const PASSWORD = 'test-password';

function createFakeAuth() {
  const auth = {
    hasAccount: true,
    async reauthenticate(password) {
      if (password !== PASSWORD) throw new AuthError('wrongCredentials');
    },
    getRefreshToken: async () => 'refresh-token',
    deleteUser: async () => void (auth.hasAccount = false),
    isAccountDeleted: async () => !auth.hasAccount,
    signOut: async () => {},
  };
  return auth;
}

async function createAccount() {
  const auth = createFakeAuth();
  const { session, dependencies } = await createTestSession({
    settings: { dailyReminder: true },
    dependencies: { auth },
  });
  await addTransaction(session);
  await syncReminder(session);
  await shareCsv(session);
  getClipStore(session).addClip(buildClip());
  await getClipStore(session).waitForWrites();
  return { session, dependencies, auth };
}

function inspectDevice({ dependencies, user }) {
  return {
    hasDatabase: dependencies.databaseFiles.hasDatabase(user.uid),
    storageKeys: [...dependencies.storage.values.keys()],
    secureStorageKeys: [...dependencies.secureStorage.values.keys()],
    hasReminder: dependencies.notifier.reminder !== null,
    sharedFileCount: dependencies.fileExchange.sharedFiles.length,
  };
}

const WIPED_DEVICE = {
  hasDatabase: false,
  storageKeys: [],
  secureStorageKeys: [],
  hasReminder: false,
  sharedFileCount: 0,
};

/** Runs the deletion until it has made `callLimit` calls to its dependencies. Returns whether it finished first. */
function deleteUntilStop(session, callLimit) {
  return new Promise((resolve) => {
    let callCount = 0;
    function limitCalls(port) {
      return new Proxy(port, {
        get:
          (target, name) =>
          (...parameters) =>
            callCount++ < callLimit ? target[name](...parameters) : new Promise(() => resolve(false)),
      });
    }
    const ports = Object.entries(session.dependencies).map(([name, port]) => [name, limitCalls(port)]);
    void deleteAccount({ ...session, dependencies: Object.fromEntries(ports) }, PASSWORD).then(() => resolve(true));
  });
}

describe('deleteAccount', () => {
  it('deletes the user, the database, the settings, the clips, the reminder and the last export', async () => {
    const { session, auth } = await createAccount();

    await deleteAccount(session, PASSWORD);

    expect(auth.hasAccount).toBe(false);
    expect(inspectDevice(session)).toEqual(WIPED_DEVICE);
  });

  it("leaves another user's data and settings", async () => {
    const { session, dependencies } = await createAccount();
    const user = { uid: 'other-user', email: 'other@qirsh.test' };
    const otherSession = await openTestSession(dependencies, { user, settings: { currency: 'KWD' } });
    await addTransaction(otherSession);

    await deleteAccount(session, PASSWORD);

    const restartedSession = await restartSession(otherSession);
    expect(restartedSession.settingsStore.getState().currency).toBe('KWD');
    expect((await readEveryTable(restartedSession)).transactions).toHaveLength(1);
  });

  it('changes nothing for a wrong password', async () => {
    const { session, auth } = await createAccount();
    const expectedDevice = inspectDevice(session);

    await expect(deleteAccount(session, 'wrong')).rejects.toMatchObject({ code: 'wrongCredentials' });

    expect(auth.hasAccount).toBe(true);
    expect(inspectDevice(session)).toEqual(expectedDevice);
  });

  it('keeps the session usable when the request does not reach Firebase', async () => {
    const { session, auth } = await createAccount();
    jest.spyOn(auth, 'deleteUser').mockRejectedValue(new AuthError('noNetwork'));

    await expect(deleteAccount(session, PASSWORD)).rejects.toMatchObject({ code: 'noNetwork' });

    expect((await readEveryTable(session)).transactions).toHaveLength(1);
  });

  it('signs out and wipes when Firebase deleted the user but its response was lost', async () => {
    const { session, auth } = await createAccount();
    const signOut = jest.spyOn(auth, 'signOut');
    jest.spyOn(auth, 'deleteUser').mockImplementation(async () => {
      auth.hasAccount = false;
      throw new AuthError('noNetwork');
    });

    await deleteAccount(session, PASSWORD);

    expect(signOut).toHaveBeenCalled();
    expect(inspectDevice(session)).toEqual(WIPED_DEVICE);
  });
});

describe('finishInterruptedDeletion', () => {
  it('wipes the data exactly when the account is deleted, whichever call the app stopped at', async () => {
    const outcomes = new Set();
    for (let callLimit = 0, isFinished = false; !isFinished; callLimit += 1) {
      const { session, dependencies, auth } = await createAccount();
      const intactDevice = inspectDevice(session);
      isFinished = await deleteUntilStop(session, callLimit);

      await finishInterruptedDeletion(dependencies);

      expect({ callLimit, ...inspectDevice(session) }).toEqual({
        callLimit,
        ...(auth.hasAccount ? intactDevice : WIPED_DEVICE),
      });
      outcomes.add(auth.hasAccount);
    }

    expect([...outcomes]).toEqual([true, false]);
  });

  it('wipes nothing while Firebase is unreachable, and finishes at a later start', async () => {
    const { session, dependencies, auth } = await createAccount();
    jest.spyOn(auth, 'deleteUser').mockRejectedValue(new AuthError('noNetwork'));
    await deleteAccount(session, PASSWORD).catch(() => {});
    auth.hasAccount = false;
    jest.spyOn(auth, 'isAccountDeleted').mockRejectedValueOnce(new AuthError('noNetwork'));

    await finishInterruptedDeletion(dependencies);
    expect(inspectDevice(session).hasDatabase).toBe(true);

    await finishInterruptedDeletion(dependencies);
    expect(inspectDevice(session)).toEqual(WIPED_DEVICE);
  });

  it('finishes a confirmed deletion without the network', async () => {
    const { session, dependencies, auth } = await createAccount();
    jest.spyOn(dependencies.databaseFiles, 'delete').mockRejectedValueOnce(new Error('file is locked'));
    await expect(deleteAccount(session, PASSWORD)).rejects.toThrow('file is locked');
    jest.spyOn(auth, 'isAccountDeleted').mockRejectedValue(new AuthError('noNetwork'));

    await finishInterruptedDeletion(dependencies);

    expect(inspectDevice(session)).toEqual(WIPED_DEVICE);
  });
});

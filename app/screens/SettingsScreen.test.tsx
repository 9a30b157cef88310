import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBackup } from '../../src/services/backup/createBackup';
import { enqueueMessage } from '../../src/services/chat/enqueueMessage';
import { createObservableFlag } from '../../src/store/observableFlag';
import { addTransaction, createDailyCapSettings } from '../../tests/support/builders';
import { createFakeNotifier } from '../../tests/support/fakeNotifier';
import { pressButton } from '../../tests/support/pressButton';
import { renderSignedInApp } from '../../tests/support/renderApp';
import { createTestSession } from '../../tests/support/testSession';

async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

describe('settings', () => {
  it('relabels a cap of $50 as €50 after the warning', async () => {
    await renderSignedInApp({ settings: createDailyCapSettings(50) });
    await openSettingsRow('Currency, USD');

    fireEvent.press(await screen.findByRole('radio', { name: 'Euro, EUR' }));
    await screen.findByText(/relabelled, not converted: \$100 becomes €100/);
    await pressButton('Switch currency');

    await screen.findByRole('button', { name: 'Daily cap, €50' });
  });

  it('previews and saves a daily cap of 60', async () => {
    await renderSignedInApp({ settings: createDailyCapSettings(50) });
    await openSettingsRow('Daily cap, $50');

    fireEvent.changeText(await screen.findByLabelText('Each day'), '٦٠');
    await screen.findByText(/\$1,800 this month and \$60 today/);
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Daily cap, $60' });
  });

  it('switches to Arabic at once', async () => {
    await renderSignedInApp();
    await openSettingsRow('App language, English');

    fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));

    await screen.findByRole('button', { name: 'لغة التطبيق, العربية' });
  });

  it('applies the dark theme to system dialogs too', async () => {
    const { dependencies } = await renderSignedInApp();
    await openSettingsRow(/^Theme/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(dependencies.device.setNativeTheme).toHaveBeenLastCalledWith('dark'));
  });

  it('says that 1 message is pending, and cancels the reminder on sign-out', async () => {
    const { dependencies } = await renderSignedInApp({
      settings: { dailyReminder: true },
      seed: (session) => enqueueMessage(session, { text: 'coffee 4' }),
      dependencies: { isOnline: createObservableFlag(false) },
    });
    await openSettingsRow('Sign out');
    await screen.findByText(/1 message is still pending/);
    expect(dependencies.notifier.reminder).not.toBeNull();

    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await waitFor(() => expect(dependencies.notifier.reminder).toBeNull());
  });
});

describe('notifications', () => {
  it('links to the system settings while permission is denied', async () => {
    const { dependencies } = await renderSignedInApp();
    dependencies.notifier.isAllowed = false;
    await pressButton('Settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));
    await pressButton('Open Settings');
    expect(dependencies.device.openSettings).toHaveBeenCalled();

    act(() => dependencies.isForeground.setValue(false));
    dependencies.notifier.isAllowed = true;
    act(() => dependencies.isForeground.setValue(true));
    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  });

  it('opens Chat when a tap on the reminder launches the app', async () => {
    const notifier = createFakeNotifier();
    notifier.tapReminder();

    await renderSignedInApp({ dependencies: { notifier } });

    await screen.findByTestId('chat-composer');
  });
});

describe('categories', () => {
  it('refuses a duplicate name, then adds the corrected one', async () => {
    await renderSignedInApp();
    await openSettingsRow(/^Categories/);
    await pressButton('New category');

    fireEvent.changeText(await screen.findByLabelText('Name'), ' dining ');
    await pressButton('Save');
    await screen.findByText('That name is already in use.');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pets');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Pets' });
  });

  it('moves 1 entry to Other after the confirmation', async () => {
    const app = await renderSignedInApp({ seed: (session) => addTransaction(session, { categoryId: 'fun' }) });
    await openSettingsRow(/^Categories/);
    await pressButton('Fun');

    await pressButton('Remove category');
    await screen.findByText(/1 entry moves to “Other”/);
    await pressButton('Remove category');

    await waitFor(async () => expect(await app.listTransactions()).toMatchObject([{ categoryId: 'other' }]));
  });
});

describe('restore', () => {
  async function pickBackupFile(editText = (text) => text) {
    const { session } = await createTestSession();
    await addTransaction(session, { note: 'from the backup' });
    const app = await renderSignedInApp({ seed: (target) => addTransaction(target, { note: 'on this phone' }) });
    app.dependencies.fileExchange.pickResult = { status: 'picked', text: editText(await createBackup(session)) };
    await openSettingsRow('Back up and restore');
    await pressButton('Restore from a backup');
    return app;
  }

  it('replaces the entries only after the confirmation', async () => {
    const app = await pickBackupFile();
    await screen.findByText(/including 1 entry/);
    expect(await app.listTransactions()).toMatchObject([{ note: 'on this phone' }]);

    await pressButton('Replace and restore');

    await screen.findByText('Backup restored');
    expect(await app.listTransactions()).toMatchObject([{ note: 'from the backup' }]);
  });

  it('names the cause for a truncated file, and keeps the entries', async () => {
    const app = await pickBackupFile((text) => text.slice(0, -40));

    await screen.findByText(/cut short or damaged.*Nothing was changed/);
    expect(await app.listTransactions()).toMatchObject([{ note: 'on this phone' }]);
  });
});

describe('account deletion', () => {
  async function submitPassword(password) {
    await openSettingsRow('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Password'), password);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('keeps the account after a wrong password', async () => {
    const { dependencies, user } = await renderSignedInApp();

    await submitPassword('wrong-password');

    await screen.findByText('That isn’t your password. Try again.');
    expect(await dependencies.auth.isAccountDeleted(await dependencies.auth.getRefreshToken())).toBe(false);
    expect(dependencies.databaseFiles.hasDatabase(user.uid)).toBe(true);
  });

  it('deletes the Firebase user and everything stored for it', async () => {
    const { dependencies, user, login } = await renderSignedInApp({ seed: (session) => addTransaction(session) });

    await submitPassword(login.password);

    await screen.findByText('Your account was deleted');
    expect(dependencies.databaseFiles.hasDatabase(user.uid)).toBe(false);
    expect(JSON.stringify([...dependencies.storage.values])).not.toContain(user.uid);
    await expect(dependencies.auth.signIn(login.email, login.password)).rejects.toMatchObject({
      code: 'wrongCredentials',
    });
  });
});

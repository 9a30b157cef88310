import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTranslator } from '../src/locales/i18n';
import { addTransaction, createDailyCapSettings } from '../tests/support/builders';
import { renderSignedInApp } from '../tests/support/renderApp';
import { openTestSession } from '../tests/support/testSession';
import { signUpUser } from '../tests/support/emulatorClients';

const t = getTranslator('en');

function seedCoffee(session) {
  return addTransaction(session, { note: 'Flat white' });
}

describe('start-up', () => {
  it('opens the data of the last user while offline and before Firebase Auth answers', async () => {
    const app = await renderSignedInApp({ seed: seedCoffee });
    await screen.findByText('Flat white');
    app.dependencies.auth.subscribe = () => () => {};
    act(() => app.dependencies.isOnline.setValue(false));

    await app.restart();

    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });

  it('shows the next allowance after midnight', async () => {
    const app = await renderSignedInApp({ settings: createDailyCapSettings(50), seed: seedCoffee });
    await screen.findByText('of $50 today');

    app.dependencies.clock.setNow('2027-04-02T00:00:01+03:00');

    expect(await screen.findByText('of $51.38 today')).toBeOnTheScreen();
  });
});

describe('account switch', () => {
  it('shows none of the entries of the previous user', async () => {
    const { dependencies } = await renderSignedInApp({ seed: seedCoffee });
    await screen.findByText('Flat white');
    await act(() => dependencies.auth.signOut());

    const user = await act(() => signUpUser(dependencies.auth));
    await openTestSession(dependencies, { user });
    await act(() => dependencies.auth.signOut());
    await act(() => dependencies.auth.signIn(user.email, 'test-password'));

    expect(await screen.findByText(t('home.empty.title'))).toBeOnTheScreen();
    expect(screen.queryByText('Flat white')).toBeNull();
  });

  it('keeps the entries for the next sign-in', async () => {
    const { dependencies, login } = await renderSignedInApp({ seed: seedCoffee });
    await act(() => dependencies.auth.signOut());

    await act(() => dependencies.auth.signIn(login.email, login.password));

    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });
});

describe('recovery screen', () => {
  // React reports every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('opens the unchanged database on retry after it failed to open', async () => {
    const { dependencies, login } = await renderSignedInApp({ seed: seedCoffee });
    await act(() => dependencies.auth.signOut());
    jest.spyOn(dependencies.databaseFiles, 'open').mockRejectedValueOnce(new Error('unable to open database file'));
    await act(() => dependencies.auth.signIn(login.email, login.password));
    await screen.findByText(t('auth.recovery.title'));

    fireEvent.press(screen.getByRole('button', { name: t('common.retry') }));

    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });

  it('shows the unchanged entries on retry after a screen threw', async () => {
    const { dependencies } = await renderSignedInApp({ seed: seedCoffee });
    const getLocale = jest.spyOn(dependencies.device, 'getLocale').mockImplementation(() => {
      throw new Error('render failed');
    });
    fireEvent.press(screen.getByRole('tab', { name: 'Activity' }));
    await screen.findByText(t('auth.recovery.title'));
    getLocale.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: t('common.retry') }));

    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  });
});

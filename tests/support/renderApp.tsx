import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { listLatestTransactions } from '../../db/queries/transactions';
import { openSession } from '../../src/services/session';
import { createEmulatorClients, createUniqueLogin, signUpUser } from './emulatorClients';
import { createTestDependencies } from './testDependencies';
import { openTestSession } from './testSession';

function createAppDependencies(now, overrides) {
  return createTestDependencies(now, { ...createEmulatorClients(), ...overrides });
}

function remountApp(dependencies) {
  screen.unmount();
  render(<App dependencies={dependencies} />);
}

export function renderSignedOutApp({ now, dependencies: overrides } = {}) {
  const dependencies = createAppDependencies(now, overrides);
  render(<App dependencies={dependencies} />);
  return { dependencies, restart: () => remountApp(dependencies) };
}

/** Renders the app for a new, onboarded account, and resolves once the tabs show. `seed` runs before the app starts. */
export async function renderSignedInApp({ now, settings, seed, dependencies: overrides } = {}) {
  const dependencies = createAppDependencies(now, overrides);
  const login = createUniqueLogin();
  const user = await signUpUser(dependencies.auth, login);
  const seedSession = await openTestSession(dependencies, { user, settings });
  await seed?.(seedSession);
  await seedSession.close();

  render(<App dependencies={dependencies} />);
  await screen.findAllByRole('tab');

  const readDatabase = (operation) =>
    act(async () => (await openSession(dependencies, user, 'en')).database.read(operation));

  return {
    dependencies,
    user,
    login,
    async restart() {
      remountApp(dependencies);
      await screen.findAllByRole('tab');
    },
    read: readDatabase,
    /** Returns the 10 latest entries, newest first. */
    listTransactions: () => readDatabase((executor) => listLatestTransactions(executor, 10)),
  };
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Types into the composer of the open Chat tab and presses Send. */
export async function sendChatMessage(text) {
  fireEvent.changeText(await screen.findByTestId('chat-composer'), text);
  fireEvent.press(await screen.findByTestId('chat-send'));
}

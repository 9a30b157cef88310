import { openSession } from '../../src/services/session';
import { createTestDependencies } from './testDependencies';

const TEST_USER = { uid: 'test-user', email: 'user@qirsh.test' };

/** Opens an onboarded user's session. `settings.budget` may be partial; the start date defaults to today. */
export async function openTestSession(dependencies, { user = TEST_USER, settings = {} } = {}) {
  const session = await openSession(dependencies, user, 'en');
  const budget = { ...session.settingsStore.getState().budget, ...settings.budget };
  await session.settingsStore.update({ isOnboarded: true, ...settings, budget });
  return session;
}

export async function createTestSession({ now, user, settings, dependencies: overrides } = {}) {
  const dependencies = createTestDependencies(now, overrides);
  return { dependencies, session: await openTestSession(dependencies, { user, settings }) };
}

/** Closes the session and opens the same stored data again, as an app restart does. */
export async function restartSession(session) {
  await session.close();
  return openSession(session.dependencies, session.user, 'en');
}

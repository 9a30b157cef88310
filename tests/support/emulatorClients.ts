import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl, getFunctionsEmulatorUrl } from '../../dev/emulators';
import { createAuthClient } from '../../src/adapters/firebaseAuth';
import { createFunctionsClient } from '../../src/adapters/functionsClient';
import type { AuthClient, AuthUser } from '../../src/ports/auth';

export function createUniqueLogin() {
  return { email: `${randomUUID()}@qirsh.test`, password: 'test-password' };
}

/** The production Auth and functions adapters, connected to the emulators. */
export function createEmulatorClients() {
  const firebaseApp = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const firebaseAuth = initializeAuth(firebaseApp, { persistence: inMemoryPersistence });
  connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(), { disableWarnings: true });
  const auth = createAuthClient(firebaseAuth);
  return { auth, functionsClient: createFunctionsClient({ baseUrl: getFunctionsEmulatorUrl(), auth }) };
}

/** Creates an account and leaves it signed in. */
export async function signUpUser(auth: AuthClient, login = createUniqueLogin()): Promise<AuthUser> {
  await auth.signUp(login.email, login.password);
  return new Promise((resolve) => {
    const unsubscribe = auth.subscribe((user) => {
      unsubscribe();
      resolve(user as AuthUser);
    });
  });
}

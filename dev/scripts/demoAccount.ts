import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { EMULATOR_PROJECT_ID } from '../emulators';
import { DEMO_LOGIN } from '../testLogins';

/** Creates the demo account unless it exists. FIREBASE_AUTH_EMULATOR_HOST must be set. */
export async function createDemoAccount(): Promise<void> {
  const auth = getAuth(initializeApp({ projectId: EMULATOR_PROJECT_ID }));
  const { users } = await auth.getUsers([{ uid: DEMO_LOGIN.uid }, { email: DEMO_LOGIN.email }]);
  if (users.length === 0) await auth.createUser(DEMO_LOGIN);
}

import { FirebaseError } from 'firebase/app';

import { createEmulatorClients, signUpUser } from '../../tests/support/emulatorClients';
import { toAuthError } from './firebaseAuth';

describe('toAuthError', () => {
  // The emulator never returns these codes.
  it.each([
    ['auth/invalid-credential', 'wrongCredentials'],
    ['auth/too-many-requests', 'tooManyAttempts'],
    ['auth/network-request-failed', 'noNetwork'],
    ['auth/internal-error', 'unknown'],
  ])('maps %s to %s', (firebaseCode, expected) => {
    expect(toAuthError(new FirebaseError(firebaseCode, '')).code).toBe(expected);
  });
});

describe('getIdToken', () => {
  it('rejects for the previous uid after an account switch', async () => {
    const { auth } = createEmulatorClients();
    const previousUser = await signUpUser(auth);
    await signUpUser(auth);

    await expect(auth.getIdToken(previousUser.uid, false)).rejects.toMatchObject({ code: 'signedOut' });
  });
});

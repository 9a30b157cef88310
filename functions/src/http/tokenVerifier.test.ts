import { FirebaseAuthError } from 'firebase-admin/auth';

import { createTokenVerifier } from './tokenVerifier';

function createRejectingVerifier(code) {
  return createTokenVerifier({ verifyIdToken: () => Promise.reject(new FirebaseAuthError({ code, message: code })) });
}

it('rejects an expired token as unauthenticated', async () => {
  await expect(createRejectingVerifier('id-token-expired')('token')).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('does not report an outage of Firebase Auth as unauthenticated', async () => {
  await expect(createRejectingVerifier('internal-error')('token')).rejects.toBeInstanceOf(FirebaseAuthError);
});

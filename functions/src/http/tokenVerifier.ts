import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import { ApiError } from '../apiError';

/** Returns the uid of a valid Firebase ID token, or throws an `unauthenticated` error. */
export type TokenVerifier = (idToken: string) => Promise<string>;

/** Any other error is an outage of Firebase Auth, and not the caller's fault. */
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

export function createTokenVerifier(auth: Auth): TokenVerifier {
  return async (idToken) => {
    try {
      const checkRevoked = true;
      return (await auth.verifyIdToken(idToken, checkRevoked)).uid;
    } catch (error) {
      if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code)) {
        throw new ApiError('unauthenticated', `The ID token was rejected with code=${error.code}`);
      }
      throw error;
    }
  };
}

import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import { AuthError, type AuthClient, type AuthErrorCode } from '../ports/auth';
import { isAccountDeleted } from './deletedAccountCheck';

const ERROR_CODE_BY_FIREBASE_CODE: Readonly<Record<string, AuthErrorCode>> = {
  'auth/invalid-credential': 'wrongCredentials',
  // Projects without email enumeration protection, and the emulator, report these two instead.
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/network-request-failed': 'noNetwork',
  'auth/timeout': 'noNetwork',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-token-expired': 'signedOut',
};

export function toAuthError(error: unknown): AuthError {
  if (error instanceof AuthError) return error;
  const code = error instanceof FirebaseError ? ERROR_CODE_BY_FIREBASE_CODE[error.code] : undefined;
  return new AuthError(code ?? 'unknown', { cause: error });
}

async function mapAuthErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toAuthError(error);
  }
}

export function createAuthClient(auth: Auth): AuthClient {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser === null) throw new AuthError('signedOut');
    return auth.currentUser;
  }

  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email ?? '' })),
    async signIn(email, password) {
      await mapAuthErrors(() => signInWithEmailAndPassword(auth, email, password));
    },
    async signUp(email, password) {
      await mapAuthErrors(() => createUserWithEmailAndPassword(auth, email, password));
    },
    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return mapAuthErrors(() => sendPasswordResetEmail(auth, email));
    },
    signOut: () => mapAuthErrors(() => signOut(auth)),
    async reauthenticate(password) {
      const user = await getCurrentUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await mapAuthErrors(() => reauthenticateWithCredential(user, credential));
    },
    deleteUser: () => mapAuthErrors(async () => deleteUser(await getCurrentUser())),
    getRefreshToken: async () => (await getCurrentUser()).refreshToken,
    isAccountDeleted: (refreshToken) => isAccountDeleted(auth, refreshToken),
    async getIdToken(uid, forceRefresh) {
      const user = await getCurrentUser();
      if (user.uid !== uid) throw new AuthError('signedOut');
      return mapAuthErrors(() => user.getIdToken(forceRefresh));
    },
  };
}

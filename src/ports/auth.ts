import type { Language } from '../../domain/text';

export interface AuthUser {
  uid: string;
  email: string;
}

export type AuthErrorCode =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'noNetwork'
  | 'tooManyAttempts'
  | 'signedOut'
  | 'unknown';

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    options?: ErrorOptions
  ) {
    super(`Authentication failed with code=${code}`, options);
  }
}

/** Every method rejects with an `AuthError`. */
export interface AuthClient {
  /** The first call of `listener` can take 60 s on a stalled network. Returns the function that unsubscribes. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signIn(email: string, password: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  signOut(): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  deleteUser(): Promise<void>;
  getRefreshToken(): Promise<string>;
  /** Returns true only when Firebase reports that the token's account no longer exists. It needs no signed-in user. */
  isAccountDeleted(refreshToken: string): Promise<boolean>;
  /** Rejects with `signedOut` unless `uid` is the signed-in user, so a request never carries another user's token. */
  getIdToken(uid: string, forceRefresh: boolean): Promise<string>;
}

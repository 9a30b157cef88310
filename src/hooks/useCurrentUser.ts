import { useEffect, useState } from 'react';

import type { AuthUser } from '../ports/auth';
import { watchCurrentUser } from '../services/currentUser';
import { useDependencies } from './useDependencies';

/** Returns undefined until the user is known, and null when nobody is signed in. */
export function useCurrentUser(): AuthUser | null | undefined {
  const dependencies = useDependencies();
  const [user, setUser] = useState<AuthUser | null>();

  useEffect(() => {
    const abortController = new AbortController();
    void watchCurrentUser(dependencies, abortController.signal, setUser);
    return () => abortController.abort();
  }, [dependencies]);

  return user;
}

import { useEffect, useState } from 'react';

import type { Language } from '../../domain/text';
import type { AuthUser } from '../ports/auth';
import { openSession, type Session } from '../services/session';
import { useDependencies } from './useDependencies';

/** Returns null while the session opens, and throws to the nearest error boundary when it cannot be opened. */
export function useOpenSession(user: AuthUser, defaultLanguage: Language): Session | null {
  const dependencies = useDependencies();
  const [initialLanguage] = useState(defaultLanguage);
  const [result, setResult] = useState<{ session: Session } | { error: unknown }>();

  useEffect(() => {
    const openingSession = openSession(dependencies, user, initialLanguage);
    openingSession.then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error })
    );
    // An opening error has already been reported through `result`.
    return () => void openingSession.then((session) => session.close()).catch(() => undefined);
  }, [dependencies, user, initialLanguage]);

  if (result === undefined) return null;
  if ('error' in result) throw result.error;
  return result.session;
}

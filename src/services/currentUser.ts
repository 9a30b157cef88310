import { z } from 'zod';

import type { AuthUser } from '../ports/auth';
import type { AppDependencies } from '../ports/dependencies';
import { LAST_USER_STORAGE_KEY } from '../store/storageKeys';
import { finishInterruptedDeletion } from './deleteAccount';

const authUserSchema = z.object({ uid: z.string(), email: z.string() });

async function loadLastUser(dependencies: AppDependencies): Promise<AuthUser | null> {
  await finishInterruptedDeletion(dependencies);
  const storedText = await dependencies.storage.getItem(LAST_USER_STORAGE_KEY);
  return storedText === null ? null : authUserSchema.parse(JSON.parse(storedText));
}

async function saveLastUser({ storage }: AppDependencies, user: AuthUser | null): Promise<void> {
  if (user === null) await storage.removeItem(LAST_USER_STORAGE_KEY);
  else await storage.setItem(LAST_USER_STORAGE_KEY, JSON.stringify(user));
}

/**
 * Reports the signed-in user, or null, each time the uid changes, until `signal` is aborted. The last user is reported
 * first, because Firebase Auth can take 60 s to restore its session on a stalled network. That value is only a
 * cache: when it cannot be read or written, Firebase Auth's answer still follows.
 */
export async function watchCurrentUser(
  dependencies: AppDependencies,
  signal: AbortSignal,
  onChange: (user: AuthUser | null) => void
): Promise<void> {
  const lastUser = await loadLastUser(dependencies).catch(() => null);
  if (signal.aborted) return;
  if (lastUser !== null) onChange(lastUser);

  let reportedUid: string | null | undefined = lastUser?.uid;
  const unsubscribe = dependencies.auth.subscribe((user) => {
    const uid = user?.uid ?? null;
    if (uid === reportedUid) return;
    reportedUid = uid;
    onChange(user);
    // Neither failure may block signing in or out.
    void Promise.allSettled([
      saveLastUser(dependencies, user),
      user === null && dependencies.notifier.cancelReminder(),
    ]);
  });
  signal.addEventListener('abort', unsubscribe);
}

import type { AuthUser } from '../../src/ports/auth';
import type { AppDependencies } from '../../src/ports/dependencies';
import { openSession } from '../../src/services/session';
import { getUserStorageKey } from '../../src/store/storageKeys';
import { DEMO_LOGIN } from '../testLogins';
import { seedDemoData } from './demoData';
import { seedDemoGroup } from './demoGroup';

async function seedDemoAccount(dependencies: AppDependencies, user: AuthUser): Promise<void> {
  // After a restart the app is already opening this database, and the browser cannot open it twice at once.
  const isSeeded = (await dependencies.storage.getItem(getUserStorageKey(user.uid, 'settings'))) !== null;
  if (isSeeded) return;

  const session = await openSession(dependencies, user, dependencies.device.getLocale().language);
  await seedDemoData(session);
  await seedDemoGroup(session);
  await session.close();
}

/** Writes the demo data when the demo account first signs in on a device, before the app learns of the sign-in. */
export function addDemoSeeding(dependencies: AppDependencies): AppDependencies {
  const { auth } = dependencies;
  return {
    ...dependencies,
    auth: {
      ...auth,
      subscribe: (listener) =>
        auth.subscribe((user) => {
          if (user?.uid === DEMO_LOGIN.uid) void seedDemoAccount(dependencies, user).finally(() => listener(user));
          else listener(user);
        }),
    },
  };
}

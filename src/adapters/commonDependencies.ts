import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Auth } from 'firebase/auth';

import type { AppDependencies } from '../ports/dependencies';
import { createForegroundFlag } from './appState';
import { createClock, createDevice } from './device';
import { createAuthClient } from './firebaseAuth';
import { createFunctionsClient } from './functionsClient';
import { createOnlineFlag } from './network';
import { createDatabaseFiles } from './sqlite';

type PhoneOnlyDependency = 'secureStorage' | 'recorder' | 'speaker' | 'notifier' | 'fileExchange' | 'DateTimePicker';

/** Creates the adapters whose libraries run on every platform. */
export function createCommonDependencies(
  firebaseAuth: Auth,
  functionsUrl: string
): Omit<AppDependencies, PhoneOnlyDependency> {
  const auth = createAuthClient(firebaseAuth);
  return {
    auth,
    functionsClient: createFunctionsClient({ baseUrl: functionsUrl, auth }),
    databaseFiles: createDatabaseFiles(),
    storage: AsyncStorage,
    isOnline: createOnlineFlag(),
    isForeground: createForegroundFlag(),
    clock: createClock(),
    device: createDevice(),
    createId: randomUUID,
    getRandom: Math.random,
  };
}

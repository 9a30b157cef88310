import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';

import type { AppDependencies } from '../ports/dependencies';
import { createClipFiles } from './clipFiles';
import { createCommonDependencies } from './commonDependencies';
import { createFileExchange } from './fileExchange';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNotifier } from './notifier';
import { createRecorder } from './recorder';
import { createSecureStorage } from './secureStorage';
import { createSpeaker } from './speaker';

export function initializePhoneAuth(firebaseApp: FirebaseApp): Auth {
  return initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });
}

export function createPhoneDependencies(firebaseAuth: Auth, functionsUrl: string): AppDependencies {
  return {
    ...createCommonDependencies(firebaseAuth, functionsUrl),
    secureStorage: createSecureStorage(),
    recorder: createRecorder(createClipFiles()),
    speaker: createSpeaker(),
    notifier: createNotifier(),
    fileExchange: createFileExchange(),
    DateTimePicker: NativeDateTimePicker,
  };
}

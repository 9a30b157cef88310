import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth, type Auth } from 'firebase/auth';
import { Platform } from 'react-native';

import type { AppDependencies } from '../src/ports/dependencies';
import { addDemoSeeding } from './demo/demoSeeding';
import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl, getFunctionsEmulatorUrl } from './emulators';
import { addSampleTranscriptNotice } from './sampleTranscriptNotice';

const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST;

function connectToEmulator(firebaseAuth: Auth): Auth {
  connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(EMULATOR_HOST), { disableWarnings: true });
  return firebaseAuth;
}

/** Each platform's adapters are imported on demand, because some phone modules fail to load in a browser. */
async function createPlatformDependencies(): Promise<AppDependencies> {
  const firebaseApp = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' });
  const functionsUrl = getFunctionsEmulatorUrl(EMULATOR_HOST);

  if (Platform.OS === 'web') {
    const { createBrowserDependencies } = await import('./browser/browserDependencies');
    const browserAuth = initializeAuth(firebaseApp, { persistence: browserLocalPersistence });
    return createBrowserDependencies(connectToEmulator(browserAuth), functionsUrl);
  }
  const { createPhoneDependencies, initializePhoneAuth } = await import('../src/adapters/phoneDependencies');
  return createPhoneDependencies(connectToEmulator(initializePhoneAuth(firebaseApp)), functionsUrl);
}

export async function createDevDependencies(): Promise<AppDependencies> {
  const dependencies = addDemoSeeding(await createPlatformDependencies());
  return process.env.EXPO_PUBLIC_SAMPLE_TRANSCRIBER ? addSampleTranscriptNotice(dependencies) : dependencies;
}

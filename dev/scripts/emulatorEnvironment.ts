import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators';

/** Points this process and its children at the emulators, and keeps them off the internet. */
export function setEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    EXPO_OFFLINE: '1',
  });
}

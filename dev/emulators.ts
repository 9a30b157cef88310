export const EMULATOR_PROJECT_ID = 'demo-qirsh';
export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of firebase.dev.json and firebase.lan.json. */
export const EMULATOR_PORTS = { auth: 9099, functions: 5001, firestore: 8080 };

export function getAuthEmulatorUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.auth}`;
}

export function getFunctionsEmulatorUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
}

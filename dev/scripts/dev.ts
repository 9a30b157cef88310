import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST } from '../emulators';
import { createDevModels, type DevModels } from '../functions/devModels';
import { DEMO_LOGIN } from '../testLogins';
import { buildDevFunctions } from './devFunctionsBuild';
import { setEmulatorEnvironment } from './emulatorEnvironment';
import { startEmulatorSuite } from './emulatorSuite';
import { MODEL_ENV_FILE, readModelEnvironment } from './modelEnvironment';
import { assertPortIsFree } from './prerequisites';
import { EXPO_PORT, isPreviewServerReady, PREVIEW_URL } from './previewServer';
import { ROOT_DIRECTORY, runScript, waitForExit, waitUntilReady } from './script';

const DATA_DIRECTORY = '.emulator-data';

/** REACT_NATIVE_PACKAGER_HOSTNAME is Expo's own override, for a computer with several networks. */
function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan needs a network connection, but this computer has no IPv4 address.');
  return address;
}

function printInstructions(lanAddress: string | null, models: DevModels): void {
  const configuredEndpoint = `the endpoint in ${MODEL_ENV_FILE}`;
  console.log(`
Qirsh is running. Press Ctrl-C to stop.

  Browser     ${PREVIEW_URL}
  Phone       ${lanAddress ? `open exp://${lanAddress}:${EXPO_PORT} in Expo Go` : 'restart with `npm run dev -- --lan`'}
  Test login  ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
  Chat        the rule parser, ${models.hasChatEndpoint ? `then ${configuredEndpoint}` : 'with no model'}
  Voice       ${models.hasTranscriptionEndpoint ? configuredEndpoint : 'a SAMPLE sentence, not what was spoken'}
`);
}

/** Resolves to Expo's exit code. Expo keeps the terminal, so its keyboard commands work. */
async function runExpo(lanAddress: string | null, models: DevModels, stopSignal: AbortSignal): Promise<number> {
  stopSignal.throwIfAborted();
  const host = lanAddress ?? LOOPBACK_HOST;
  const expo = spawn('expo', ['start', 'dev', lanAddress ? '--lan' : '--localhost', '--port', String(EXPO_PORT)], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_EMULATOR_HOST: host,
      EXPO_PUBLIC_SAMPLE_TRANSCRIBER: models.hasTranscriptionEndpoint ? '' : '1',
      // Keeps the model keys of the env file out of Metro.
      EXPO_NO_DOTENV: '1',
    },
  });
  const exitCode = waitForExit(expo);
  stopSignal.addEventListener('abort', () => expo.kill('SIGTERM'));

  await Promise.race([exitCode, waitUntilReady(expo, isPreviewServerReady, stopSignal)]);
  if (expo.exitCode === null) printInstructions(lanAddress, models);
  return exitCode;
}

runScript(async (interruptSignal) => {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = flags.lan ? findLanAddress() : null;
  const modelEnvironment = readModelEnvironment();
  const models = createDevModels(modelEnvironment);
  setEmulatorEnvironment();
  await assertPortIsFree(EXPO_PORT, 'Expo');

  await (await buildDevFunctions()).watch();
  const emulators = await startEmulatorSuite({
    configFile: lanAddress ? 'firebase.lan.json' : 'firebase.dev.json',
    dataDirectory: DATA_DIRECTORY,
    modelEnvironment,
    interruptSignal,
  });

  const emulatorExit = new AbortController();
  void emulators.exitCode.then(() => emulatorExit.abort());
  try {
    const exitCode = await runExpo(lanAddress, models, AbortSignal.any([interruptSignal, emulatorExit.signal]));
    if (emulatorExit.signal.aborted) throw new Error('The Firebase emulators exited. See firebase-debug.log.');
    return exitCode;
  } finally {
    await emulators.stop();
  }
});

import { spawn } from 'node:child_process';
import type { Readable, Writable } from 'node:stream';

import type { Environment } from '../../functions/src/settings';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, getFunctionsEmulatorUrl } from '../emulators';
import type { DevStatus } from '../functions/index';
import { createDemoAccount } from './demoAccount';
import { assertEmulatorsInstalled, assertPortIsFree } from './prerequisites';
import { ROOT_DIRECTORY, waitForExit, waitUntilReady } from './script';

interface EmulatorSuiteOptions {
  configFile: 'firebase.dev.json' | 'firebase.lan.json';
  /** Where accounts are loaded from and saved to. Without it the emulators start empty and save nothing. */
  dataDirectory?: string;
  modelEnvironment?: Environment;
  interruptSignal: AbortSignal;
}

export interface EmulatorSuite {
  exitCode: Promise<number>;
  stop(): Promise<void>;
}

/** Long enough for the first start, in which the Firebase CLI downloads the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;
const STATUS_TIMEOUT_MS = 60_000;

/** Returns null unless this project's dev functions are running. */
export async function fetchDevStatus(): Promise<DevStatus | null> {
  try {
    const signal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
    const response = await fetch(`${getFunctionsEmulatorUrl()}/getDevStatus`, { signal });
    return response.ok ? await response.json() : null;
  } catch {
    return null;
  }
}

/** Writing to a closed terminal would crash the CLI before it saves the accounts and stops its Java process. */
function forwardOutput(source: Readable, destination: Writable): void {
  destination.on('error', () => {});
  source.on('data', (chunk) => destination.write(chunk));
}

/** The emulator starts a function's process on its first request, which takes seconds. */
async function warmUpFunctions(): Promise<void> {
  await Promise.all(['parseMessage', 'transcribe'].map((name) => fetch(`${getFunctionsEmulatorUrl()}/${name}`)));
}

/** Starts the Auth, Functions and Firestore emulators, and resolves when they answer. The functions must be built. */
export async function startEmulatorSuite(options: EmulatorSuiteOptions): Promise<EmulatorSuite> {
  const { configFile, dataDirectory, modelEnvironment, interruptSignal } = options;
  assertEmulatorsInstalled();
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) await assertPortIsFree(port, `the ${name} emulator`);

  console.log('Starting the Firebase emulators...');
  const cliArguments = [
    'emulators:start',
    `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
    `--project=${EMULATOR_PROJECT_ID}`,
    `--config=${configFile}`,
    '--log-verbosity=QUIET',
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  const firebase = spawn('firebase', cliArguments, {
    cwd: ROOT_DIRECTORY,
    // In its own process group, the CLI receives exactly one SIGINT, from `stop`. A second one would skip the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      // The CLI blocks on an npm registry query at every reload of the functions.
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Only `modelEnvironment` selects a real endpoint, never the calling shell.
      CHAT_BASE_URL: '',
      TRANSCRIPTION_BASE_URL: '',
      ...modelEnvironment,
    },
  });
  forwardOutput(firebase.stdout, process.stdout);
  forwardOutput(firebase.stderr, process.stderr);
  const exitCode = waitForExit(firebase);

  async function stop(): Promise<void> {
    firebase.kill('SIGINT');
    await exitCode;
  }

  try {
    const signal = AbortSignal.any([interruptSignal, AbortSignal.timeout(START_TIMEOUT_MS)]);
    await waitUntilReady(firebase, async () => (await fetchDevStatus()) !== null, signal);
    await Promise.all([createDemoAccount(), warmUpFunctions()]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { exitCode, stop };
}

import { spawn } from 'node:child_process';

import type { DevStatus } from '../functions/index';
import { buildDevFunctions, DEV_FUNCTIONS_DIRECTORY } from './devFunctionsBuild';
import { setEmulatorEnvironment } from './emulatorEnvironment';
import { fetchDevStatus, startEmulatorSuite } from './emulatorSuite';
import { MODEL_ENV_FILE } from './modelEnvironment';
import { runScript, waitForExit } from './script';

function assertReusable({ functionsDirectory, hasRealEndpoint }: DevStatus): void {
  if (functionsDirectory !== DEV_FUNCTIONS_DIRECTORY) {
    throw new Error(`The running emulators serve another checkout (${functionsDirectory}). Stop them first.`);
  }
  if (hasRealEndpoint) {
    throw new Error(`The running emulators use a model endpoint from ${MODEL_ENV_FILE}. Stop \`npm run dev\` first.`);
  }
}

/** Runs a command against emulators that use the stub model and the fake transcriber, and exits with its exit code. */
runScript(async (interruptSignal) => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (command === undefined) throw new Error('Usage: npm run with-emulators -- <command> [arguments]');
  setEmulatorEnvironment();

  const runCommand = (): Promise<number> => {
    const child = spawn(command, commandArguments, { stdio: 'inherit' });
    interruptSignal.addEventListener('abort', () => child.kill('SIGINT'));
    return waitForExit(child);
  };

  const devStatus = await fetchDevStatus();
  if (devStatus !== null) {
    assertReusable(devStatus);
    console.log('Reusing the running Firebase emulators.');
    return runCommand();
  }

  await (await buildDevFunctions()).dispose();
  const emulators = await startEmulatorSuite({ configFile: 'firebase.dev.json', interruptSignal });
  try {
    interruptSignal.throwIfAborted();
    return await runCommand();
  } finally {
    await emulators.stop();
  }
});

import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 250;

/** Returns a signal that aborts on Ctrl-C, on termination, or when the terminal closes. */
function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());
  return controller.signal;
}

/** Runs `main`, which resolves to the exit code and must stop its child processes when its signal aborts. */
export function runScript(main: (interruptSignal: AbortSignal) => Promise<number>): void {
  const interruptSignal = createInterruptSignal();
  main(interruptSignal).then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      if (!interruptSignal.aborted) console.error(`\n${error instanceof Error ? error.message : String(error)}`);
      process.exit(1);
    }
  );
}

/** Resolves to the exit code, which is 1 when a signal ended the process. Rejects when it cannot be spawned. */
export function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
    child.once('error', reject);
  });
}

/** Polls `isReady` until it returns true. Throws when `server` exits or `signal` aborts first. */
export async function waitUntilReady(
  server: ChildProcess,
  isReady: () => Promise<boolean>,
  signal: AbortSignal
): Promise<void> {
  while (!(await isReady())) {
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error(`${server.spawnfile} exited during start-up. Its output above gives the cause.`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

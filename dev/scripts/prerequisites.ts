import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../emulators';

export function assertEmulatorsInstalled(): void {
  if (spawnSync('which', ['firebase']).status !== 0) {
    throw new Error('The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools`.');
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs it: install a JDK, such as OpenJDK 21.');
  }
}

export async function assertPortIsFree(port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port}, which ${serverName} needs, is in use. Stop the process that \`lsof -i :${port}\` lists.`
    );
  }
  await once(server.close(), 'close');
}

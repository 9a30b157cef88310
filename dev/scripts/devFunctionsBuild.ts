import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context, type BuildContext, type Plugin } from 'esbuild';

import { ROOT_DIRECTORY } from './script';

export const DEV_FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/functions');

/** esbuild's own writer deletes the bundle after a failed build, and the emulator does not reload a recreated file. */
function createBundleWriter(): Plugin {
  let writtenHash = '';
  return {
    name: 'write-changed-bundle',
    setup(build) {
      build.onEnd(({ outputFiles }) => {
        const [bundle] = outputFiles ?? [];
        if (bundle === undefined || bundle.hash === writtenHash) return;
        mkdirSync(path.dirname(bundle.path), { recursive: true });
        writeFileSync(bundle.path, bundle.contents);
        writtenHash = bundle.hash;
      });
    },
  };
}

/** Builds the dev functions entry once. Call `watch` on the result to rebuild on change, and `dispose` to release it. */
export async function buildDevFunctions(): Promise<BuildContext> {
  const buildContext = await context({
    entryPoints: [path.join(DEV_FUNCTIONS_DIRECTORY, 'index.ts')],
    outfile: path.join(DEV_FUNCTIONS_DIRECTORY, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // As in the build:functions script. Bundled, music-metadata leaves modules uninitialized and rejects every file.
    external: ['firebase-admin', 'firebase-functions', 'music-metadata'],
    write: false,
    plugins: [createBundleWriter()],
  });
  await buildContext.rebuild();
  return buildContext;
}

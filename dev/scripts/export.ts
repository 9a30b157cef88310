import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertProductionSources } from './bundleSources';
import { ROOT_DIRECTORY, runScript } from './script';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BYTECODE_BYTES = 8_000_000;

/** On Linux the Hermes compiler is published for x64 only. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function runCommand(command: string, commandArguments: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit', env });
}

function readSourcePaths(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

function checkFunctionsBundle(): void {
  const outputDirectory = 'functions/lib';
  const sourcePaths = readSourcePaths(path.join(ROOT_DIRECTORY, outputDirectory, 'index.js'));
  assertProductionSources(
    sourcePaths.map((sourcePath) => path.join(outputDirectory, sourcePath)),
    'functions/src/index.ts'
  );
  console.log(`functions: ${sourcePaths.length} source files, none from dev/`);
}

function checkAppBundle(platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  // Metro writes each path relative to the repository root, with a leading slash.
  const sourcePaths = readSourcePaths(bundlePath).map((sourcePath) => sourcePath.replace(/^\//, ''));
  assertProductionSources(sourcePaths, 'index.ts');

  const bundleBytes = statSync(bundlePath).size;
  if (canCompileBytecode && bundleBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform}: bundleBytes=${bundleBytes} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`);
  }
  const sizeText = canCompileBytecode
    ? `${(bundleBytes / 1e6).toFixed(2)} MB of bytecode`
    : 'bytecode size not checked';
  console.log(`${platform}: ${sourcePaths.length} source files, none from dev/; ${sizeText}`);
}

/** Builds the production functions and phone bundles, and checks their content and size. */
runScript(async () => {
  runCommand('npm', ['run', 'build:functions']);
  checkFunctionsBundle();

  runCommand('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps', 'true'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
  PLATFORMS.forEach(checkAppBundle);
  return 0;
});

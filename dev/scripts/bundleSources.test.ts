import { assertProductionSources } from './bundleSources';

it('accepts app files and a dependency that has its own dev directory', () => {
  const sourcePaths = ['index.ts', 'src/ports/device.ts', 'node_modules/expo/dev/menu.js'];

  expect(() => assertProductionSources(sourcePaths, 'index.ts')).not.toThrow();
});

it.each(['dev/testLogins.ts', 'tests/support/setupNode.ts', 'domain/money.test.ts'])('rejects %s', (sourcePath) => {
  expect(() => assertProductionSources(['index.ts', sourcePath], 'index.ts')).toThrow(`contains ${sourcePath}`);
});

it('rejects paths that are not relative to the repository root', () => {
  expect(() => assertProductionSources(['/repo/index.ts', '/repo/dev/index.ts'], 'index.ts')).toThrow('does not list');
});

const NON_PRODUCTION_PATH = /^(dev|tests)\/|^node_modules\/qirsh-dev\/|^(?!node_modules\/).*\.test\.tsx?$/;

/**
 * Throws when a bundle was built from a dev or test file. `sourcePaths` are relative to the repository root. They must
 * include `entryPath`, so that a change in the source map's path format cannot make the check pass.
 */
export function assertProductionSources(sourcePaths: readonly string[], entryPath: string): void {
  if (!sourcePaths.includes(entryPath)) throw new Error(`The source map does not list entryPath=${entryPath}`);

  const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The production bundle of ${entryPath} contains ${forbiddenPaths.join(', ')}`);
  }
}

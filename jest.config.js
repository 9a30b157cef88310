const { availableParallelism } = require('node:os');

process.env.TZ = 'Asia/Riyadh';
// Keeps Node's fetch in place, so that tests can reach the Firebase emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.METADATA_SERVER_DETECTION = 'none';

/** Dependencies that the app imports and that are published without a CommonJS build. */
const UNTRANSPILED_APP_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  'toastify-react-native',
];

/** Server dependencies that are published as ES modules only. */
const UNTRANSPILED_SERVER_PACKAGES = [
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  'win-guid',
  'media-typer',
  'content-type',
  '@borewit',
  '@tokenizer',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['/lib/index\\.js$', '<rootDir>/dist/'],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{app,src,tests}/**/*.test.tsx'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_APP_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
  };
}

/** `*.test.ts` runs once in Node. `*.test.tsx` renders screens, under both phone presets. */
module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core free, which on two cores would run everything in one process.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,db,dev,domain,functions,src,tests}/**/*.test.ts'],
      transform: {
        // music-metadata loads its parsers with import(), which Jest's CommonJS runtime does not support.
        '/music-metadata/.+\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
        '\\.[jt]sx?$': 'babel-jest',
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_SERVER_PACKAGES.join('|')})`],
      setupFiles: ['<rootDir>/tests/support/setupNode.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.ts', '{app,db,domain,src}/**/*.{ts,tsx}'];

/** For each directory, the project directories that it must not import. See docs/architecture.md. */
const FORBIDDEN_IMPORTS = {
  domain: ['app', 'db', 'src', 'functions'],
  db: ['app', 'src', 'functions'],
  functions: ['app', 'db', 'src'],
  src: ['app', 'functions'],
  app: ['db', 'functions', 'src/adapters'],
  'src/services': ['src/adapters', 'src/components', 'src/hooks', 'src/theme'],
  'src/store': ['src/adapters', 'src/components', 'src/hooks', 'src/services'],
  'src/hooks': ['src/adapters'],
  'src/components': ['db', 'src/adapters'],
  'src/components/ui': ['src/hooks', 'src/services', 'src/store'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  { target: ['index.ts', 'app', 'db', 'domain', 'functions', 'src'], from: ['dev', 'tests'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const MISSING_HERMES_PROPERTIES = [
  ...['DisplayNames', 'supportedValuesOf', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', 'db/migrations/', 'screenshots/', 'test-results/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // The type checker verifies imports, and these rules are slow.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['{domain,db,src/services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|firebase)', message: 'This layer has no UI or device dependencies.' }] },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
]);

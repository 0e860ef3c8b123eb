const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of mobile/src. Each imports only from its own row and the rows below. */
const LAYERS = [
  ['navigators'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['walk', 'gpx', 'offline'],
  ['sync', 'database', 'tracking'],
  ['api'],
];
const FOUNDATION = ['constants', 'i18n', 'theme', 'types', 'utils'];

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'mobile/src/test/**',
  'mobile/e2e/**',
];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+dev(/|$)',
  message: 'Production code must not import from dev/.',
};

function restrictImports(directories, forbiddenDirectories) {
  const layerImports = {
    regex: `^(\\.\\./)*(${forbiddenDirectories.join('|')})(/|$)`,
    message: `${directories.join(', ')} must not import from ${forbiddenDirectories.join(', ')}.`,
  };
  return {
    files: directories.map((directory) => `mobile/src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, layerImports] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    '**/.expo/',
    '**/dist/',
    'mobile/{android,ios,screenshots,test-results}/',
    'mobile/src/api/generatedApi.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: `${__dirname}/mobile/tsconfig.json` },
      },
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['buildStyles'] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  ...LAYERS.slice(1).map((directories, index) =>
    restrictImports(directories, LAYERS.slice(0, index + 1).flat()),
  ),
  restrictImports(
    ['services'],
    ['navigators', 'screens', 'hooks', 'store', 'sync'],
  ),
  restrictImports(FOUNDATION, LAYERS.flat()),
  // The one place where the generated API types enter the lower layers.
  {
    files: ['mobile/src/types/domain.ts'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);

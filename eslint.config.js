const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'atoms',
  'storage',
  'lib',
  'domain',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/screens/**'];

const ABSENT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['supportedValuesOf', 'DisplayNames', 'PluralRules', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const restrictImports = (directory, forbiddenLayers, forbiddenPackages = []) => ({
  files: [`src/${directory}`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: forbiddenPackages,
        patterns: [
          { regex: '(^@test/|^(\\.\\./)+(dev|test)/)', message: 'src/ must build without it.' },
          {
            regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
            message: 'The import direction is described in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const getForbiddenLayers = (layer) => ['device', ...LAYERS.slice(0, LAYERS.indexOf(layer))];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',

      // TypeScript and the bundlers resolve imports; these rules parse every package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...ABSENT_IN_HERMES],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
    },
  },
  {
    // The record types are inferred from the return type of this file's function.
    files: ['src/domain/records/createRecordSchemas.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // A failed zod transform returns `z.NEVER`.
    files: ['src/lib/fields/draft.ts'],
    rules: { '@typescript-eslint/no-unsafe-never': 'off' },
  },
  restrictImports('*', ['device']),
  LAYERS.map((layer) => restrictImports(`${layer}/**`, getForbiddenLayers(layer))),
  restrictImports('components/**', [...getForbiddenLayers('components'), 'atoms', 'storage']),
  restrictImports('domain/**', getForbiddenLayers('domain'), ['react', 'react-native']),
  restrictImports(
    'device/**',
    LAYERS.filter((layer) => layer !== 'lib'),
  ),
);

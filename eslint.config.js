const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports point down this list only. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'storage',
  'platform',
  'documents',
  'selectors',
  'i18n',
  'models',
];
const PLAIN_NODE = ['storage', 'documents', 'selectors', 'i18n', 'models'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const zones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((above) => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `${layer}/ may not import ${above}/.`,
  })),
);
zones.push({
  target: ['./src/screens', './src/components'],
  from: ['./src/storage', './src/platform'],
  message: 'Screens reach data only through hooks.',
});

const NO_REACT = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'],
  message: 'This layer runs in plain Node.',
};
const NO_STORAGE = {
  group: [
    'expo-sqlite',
    'expo-file-system',
    'expo-print',
    'expo-document-picker',
    '@react-native-async-storage/*',
  ],
  message: 'Whatever stores data belongs in platform/, where Delete all must cover it.',
};

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [
    { pattern: '@test/**', group: 'internal', position: 'before' },
    { pattern: '@/**', group: 'internal' },
  ],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: { import: true, types: 'types-last' },
  'newlines-between': 'always',
};

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', IMPORT_ORDER],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/platform/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_STORAGE] }],
      'no-restricted-globals': ['error', 'localStorage', 'sessionStorage', 'indexedDB', 'fetch', 'Buffer'],
    },
  },
  {
    files: PLAIN_NODE.map((layer) => `src/${layer}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_REACT] }] },
  },
  // Neither tsc nor a test reads these, so a missing import would show only when one is run.
  {
    files: ['bench/**/*.ts', 'scripts/**/*.ts'],
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: { 'no-undef': 'error' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

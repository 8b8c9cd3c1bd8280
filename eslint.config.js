const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_FILES = ['index.tsx', 'app/**', 'src/**'];
const PURE_FILES = ['src/domain/**', 'src/document/**', 'src/formats/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// A layer imports only from itself and from the layers listed after it.
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/store', 'src/theme'],
  ['src/services'],
  ['src/document', 'src/formats'],
  ['src/domain'],
];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: layer,
  from: [...LAYERS.slice(0, layerIndex).flat(), 'src/platform'],
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'upload'];
const NETWORK_MESSAGE = 'The app makes no network requests.';
const NETWORK_MODULES = [{ name: 'expo/fetch', message: NETWORK_MESSAGE }];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['index.tsx', 'app', 'src'], from: ['dev', 'scripts', 'tests'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'Pass a stand-in from the dev entry point instead.' },
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_MODULES }],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: PURE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)($|[-/])', message: 'Pure modules must run in Node.' }] },
      ],
    },
  },
]);

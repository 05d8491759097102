const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING = ['dev', 'test', 'e2e', 'bench'];

/** From the top down. A layer may import only from its own and later layers. */
const LAYERS = [
  ['app'],
  ['components/features'],
  ['components/primitives'],
  ['hooks'],
  ['lib/stores', 'lib/watch/phone', 'lib/watch/wrist'],
  [
    'lib/backup',
    'lib/reports',
    'lib/storage',
    'lib/services',
    'lib/printing',
    'lib/watch/protocol',
    'lib/validations',
  ],
  ['lib/domain', 'lib/design', 'lib/navigation'],
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...TOOLING, ...LAYERS.slice(0, index).flat()],
  message: 'Imports point one way; see docs/architecture.md.',
}));

/**
 * The features that other features import, from the top down. Each may import only later ones, and
 * an unlisted feature may import only these, so no two features import each other.
 */
const SHARED_FEATURES = [
  'jobs',
  'backup',
  'retention',
  'report',
  'timeline',
  'vitals',
  'entries',
  'end-job',
  'arrest',
  'timings',
  'watch',
  'events',
  'printers',
  'exports',
  'alerts',
  'storage',
  'time',
  'job',
  'lock',
];

const featureZones = readdirSync(`${__dirname}/components/features`).map((feature) => ({
  target: `components/features/${feature}`,
  from: 'components/features',
  except: [feature, ...SHARED_FEATURES.slice(SHARED_FEATURES.indexOf(feature) + 1)],
  message: 'Features import one way (SHARED_FEATURES). Compose them in app/screens instead.',
}));

const WRIST_CODE = ['lib/watch/wrist', 'watch/wear-os'];
const PHONE_CODE = [
  'lib/watch/phone',
  'lib/stores/core-stores.ts',
  'lib/stores/create-stores.ts',
  'components/features',
  'app',
];

const watchZones = [
  { target: WRIST_CODE, from: PHONE_CODE },
  { target: PHONE_CODE, from: WRIST_CODE },
].map((zone) => ({ ...zone, message: 'The phone and the wrist share only lib/watch/protocol.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            ...watchZones,
            { target: ['index.ts', 'watch', 'modules', 'plugins'], from: TOOLING },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported module, and the type checker covers them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['test/**'],
    ignores: ['test/support/native-parser.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@ast-grep/napi', message: 'Import test/support/native-parser.ts instead.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const RULES = ['course', 'learning', 'services'];
const VIEW = [...RULES, 'storage', 'state', 'i18n', 'ui'];

/** What each folder of src/ may import, besides itself. */
const LAYERS = {
  course: [],
  learning: ['course'],
  services: ['course', 'learning'],
  device: ['course', 'services'],
  storage: RULES,
  state: [...RULES, 'storage'],
  i18n: [],
  ui: ['i18n'],
  activities: VIEW,
  screens: [...VIEW, 'activities'],
  app: ['screens'],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((folder) => `./${folder}`),
  message: `src/${layer} may import ${allowed.join(', ') || 'nothing else of the app'}.`,
}));

const TOOLING = ['./dev', './test', './compiler', './scripts', './bench'];
const shippedZones = [
  {
    target: ['./src', './billing', './index.ts'],
    from: TOOLING,
    message: 'The release must work without this folder.',
  },
  { target: './src', from: './billing', message: 'The entry hands billing in.' },
];

const MISSING_IN_HERMES = [
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((api) => ({ ...api, message: 'Hermes lacks this, so it would fail on a phone.' }));

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['generated', '**/dist', '**/.expo', 'android', 'ios', 'test-results', 'coverage']),
  expo,
  { rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,billing,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, ...shippedZones] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'What differs in development belongs in dev/.' }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'expo-iap',
              importNames: ['kitApi', 'verifyPurchase', 'verifyPurchaseWithProvider'],
              message: 'This calls a server, and the app makes no network calls.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: "This bundles every icon. Write: import Check from 'lucide-react-native/icons/check'.",
            },
            { name: 'zod', message: 'zod is too large to ship: use valibot.' },
          ],
          patterns: [{ group: ['@react-navigation/*'], message: 'expo-router carries its own copy.' }],
        },
      ],
    },
  },
]);

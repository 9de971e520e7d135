const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'src/testing/**'];

/** For each directory of src, the other directories of src that it may import. */
const PURE_LAYERS = ['domain', 'theme', 'backup', 'export'];
const SCREEN_LAYERS = [...PURE_LAYERS, 'platform', 'store', 'ui', 'navigation', 'widget'];
const ALLOWED_IMPORTS = {
  domain: [],
  theme: ['domain'],
  backup: ['domain'],
  export: ['domain', 'theme'],
  platform: ['domain', 'theme', 'export', 'widget'],
  storage: ['domain', 'platform'],
  store: [...PURE_LAYERS, 'platform', 'storage'],
  widget: ['domain', 'theme', 'platform', 'store'],
  navigation: ['domain'],
  ui: ['domain', 'theme', 'platform'],
  components: SCREEN_LAYERS,
  features: [...SCREEN_LAYERS, 'components'],
  shell: [...SCREEN_LAYERS, 'components', 'features', 'storage'],
};

const featuresDirectory = path.join(__dirname, 'src/features');
const featureNames = existsSync(featuresDirectory) ? readdirSync(featuresDirectory) : [];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only from: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  ...featureNames.map((featureName) => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName],
    message: 'Features do not import each other. Move shared code to src/components.',
  })),
  {
    target: Object.keys(ALLOWED_IMPORTS)
      .filter((layer) => layer !== 'platform')
      .map((layer) => `src/${layer}`),
    from: 'src/platform/expo',
    message: 'Use the Services that the entry point passes to App.',
  },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'e2e', 'bench', 'checks'],
    message: 'The phone bundle contains no development tooling.',
  },
  { target: 'index.ts', from: 'src/testing' },
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const USES_DEVICE_ZONE = 'It uses a cached device zone or locale. Use the functions of src/domain.';
const LOCAL_DATE_METHODS = [
  ...['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'Seconds', 'TimezoneOffset'].map(
    (field) => `get${field}`,
  ),
  ...['FullYear', 'Hours', 'Minutes', 'Seconds'].map((field) => `set${field}`),
  ...['LocaleString', 'LocaleDateString', 'LocaleTimeString', 'DateString', 'TimeString'].map(
    (format) => `to${format}`,
  ),
];

const restrictedGlobals = [
  ...['crypto', 'Temporal'].map((name) => ({ name, message: MISSING_IN_HERMES })),
  ...['window', 'document', 'navigator', 'localStorage'].map((name) => ({
    name,
    message: 'It is a browser API.',
  })),
  ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
    name,
    message: 'The app uses no network.',
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'playwright-report',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    // The import rules would otherwise parse the source of every dependency.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'jest.setup.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...restrictedGlobals,
        { name: 'Intl', message: 'Only src/domain/timeZoneOffsets.ts uses Intl.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME. The barrel bundles every icon.',
        },
        { name: 'kysely/migration', message: 'It breaks the Hermes bytecode compiler.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'formatToParts', message: 'Hermes mislabels the parts on iOS.' },
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: MISSING_IN_HERMES,
        })),
        ...['supportedValuesOf', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
        ...LOCAL_DATE_METHODS.map((property) => ({ property, message: USES_DEVICE_ZONE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src targets phones only. Put browser code in dev.',
        },
      ],
    },
  },
  {
    files: ['src/domain/timeZoneOffsets.ts'],
    rules: { 'no-restricted-globals': ['error', ...restrictedGlobals] },
  },
]);

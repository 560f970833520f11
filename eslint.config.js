const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const fs = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A directory of src/ imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['theme', 'i18n', 'hooks'],
  ['providers'],
  ['database'],
  ['services'],
  ['config', 'utils'],
];

for (const entry of fs.readdirSync(`${__dirname}/src`, { withFileTypes: true })) {
  if (entry.isDirectory() && entry.name !== 'startup' && !LAYERS.flat().includes(entry.name)) {
    throw new Error(`src/${entry.name} is missing from LAYERS in eslint.config.js`);
  }
}

const layerZones = LAYERS.map((directories, index) => ({
  target: directories.map((name) => `./src/${name}`),
  from: ['App.tsx', 'startup', ...LAYERS.slice(0, index).flat()].map((name) => `./src/${name}`),
}));

const entryPointZones = [
  { target: './src', from: ['./dev', './test'] },
  { target: ['./src/*.tsx', './src/!(services)/**'], from: './src/services/device/**' },
];

const MISSING_FROM_HERMES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'toSorted', 'groupBy'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The rule cannot see type-only members, such as z.output. tsc checks namespaces instead.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-mutable-exports': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      'no-nested-ternary': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use @/components/ui/Text.' },
        { name: 'date-fns', message: 'Import each function by its own path.' },
        { name: '@expo/vector-icons', message: 'Use @/components/ui/Icon.' },
        { name: 'zod', message: 'Use zod/v3: the package root bundles every zod locale.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name=/(label|title|message|placeholder|hint)$/i] > Literal',
          message: 'Text that drivers see belongs in the message catalogs.',
        },
      ],
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
    },
  },
]);

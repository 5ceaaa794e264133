const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only the layers after it.
const LAYERS = [
  'root',
  'features',
  'ui',
  'theme',
  'i18n',
  'state',
  'db',
  'services',
  'domain',
  'data',
];

const SOURCE_FILES = ['{app,src,dev,modules,plugins,server}/**/*.{ts,tsx}', 'index.ts'];
const APP_FILES = ['{app,src}/**/*.{ts,tsx}', 'index.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '{test,e2e,benchmark}/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import date-fns/<function>; the barrel adds 1 MB.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
  },
];

const RAW_COMPONENT_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button', 'Alert', 'Switch', 'Modal', 'Pressable'],
  message: 'Use the component from src/ui.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'src/db/migrations/'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          distinctGroup: false,
        },
      ],
    },
  },
  {
    // Only Jest resolves this alias, so an import of it in any other file is an error.
    files: TEST_FILES,
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./app', './src'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['{app,src/features,src/root}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, RAW_COMPONENT_IMPORTS] }],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['react', 'react-native*', 'expo*'] },
      ],
    },
  },
]);

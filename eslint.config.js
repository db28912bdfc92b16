const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}'];
const pureLayers = ['domain', 'importers', 'exporters'];
const interfaceLayers = ['screens', 'navigation', 'components', 'hooks', 'contexts', 'theme'];

/** Forbids the `importer` directories of src/ from importing the `forbidden` ones. */
function forbidImports(importers, forbidden) {
  const toPath = (directory) => `./src/${directory}`;
  return { target: importers.map(toPath), from: forbidden.map(toPath) };
}

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e', './bench', './scripts'] },
  { target: ['./src/*', './src/!(platform)/**'], from: './src/platform/expo' },
  forbidImports(['screens', 'navigation'], ['services', 'db']),
  forbidImports(['components'], ['screens', 'navigation', 'services', 'db']),
  forbidImports(['hooks', 'contexts', 'stores'], ['screens', 'components', 'db']),
  forbidImports(['services', 'db', 'platform', ...pureLayers], interfaceLayers),
  forbidImports(['db', ...pureLayers], ['services', 'stores', 'i18n']),
  forbidImports(pureLayers, ['db', 'platform']),
  forbidImports(['domain'], ['importers', 'exporters']),
];

const hermesMessage = 'Hermes lacks this API on at least one phone platform.';
const missingHermesMethods = [
  'toSorted',
  'formatToParts',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const missingHermesStatics = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'],
};

module.exports = defineConfig([
  { ignores: ['dist', 'screenshots', 'test-results', '**/.expo', 'bench/.cache'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these itself.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // bench/actual has its own package.json, which `npm ci` does not install.
  {
    files: ['bench/actual/*.mjs'],
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'Buffer', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        ...missingHermesMethods.map((property) => ({ property, message: hermesMessage })),
        ...Object.entries(missingHermesStatics).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: hermesMessage })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: hermesMessage },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': ['error', { name: '@shopify/flash-list', message: 'Use AppList.' }],
    },
  },
  {
    files: [`src/{${[...pureLayers, 'db', 'services'].join(',')}}/**/*.ts`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|react-native|expo)($|[-/])' }] },
      ],
    },
  },
]);

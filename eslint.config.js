const reactNative = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const typescript = require('typescript-eslint');

const SHIPPED_FILES = ['index.js', 'App.tsx', 'src/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const EXTENSIONS = ['.ts', '.tsx', '.js'];

const typeCheckedRules = Object.assign(
  {},
  ...typescript.configs.recommendedTypeChecked.map(config => config.rules),
);

const layerZones = [
  { target: 'src/domain', from: 'src', except: ['./domain'] },
  { target: 'src/i18n', from: 'src', except: ['./i18n', './domain'] },
  { target: 'src/data', from: 'src', except: ['./data', './domain'] },
  { target: 'src/infrastructure', from: 'src/presentation' },
  {
    target: [
      'App.tsx',
      'src/presentation/**',
      'src/infrastructure/*.ts',
      'src/infrastructure/!(native)/**',
    ],
    from: 'src/infrastructure/native',
    message: 'Only index.js imports the native adapters.',
  },
  { target: ['index.js', 'App.tsx', 'src'], from: ['dev', 'e2e', 'scripts', 'agent'] },
];

const globalsMissingInHermes = [
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'WebAssembly',
  'crypto',
  'structuredClone',
];
const propertiesMissingInHermes = [
  ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted'].map(property => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'AbortSignal', property: 'timeout' },
];

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', '.preview/', 'test-results/', 'coverage/'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-void': 'off',
      'no-bitwise': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typeCheckedRules,
      // Generated tables are loaded on first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['[.]generated[.]json$'] }],
      '@typescript-eslint/prefer-promise-reject-errors': ['error', { allowThrowingUnknown: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...globalsMissingInHermes],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
    },
  },
  {
    files: ['src/{domain,data,i18n,infrastructure}/**'],
    ignores: ['src/infrastructure/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native', 'react-native-*'],
              allowTypeImports: true,
              message: 'This layer also runs without a React tree.',
            },
          ],
        },
      ],
    },
  },
];

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import the layers below it, never those above. */
const LAYERS = [
  ['./dev', './benchmarks', './e2e', './__tests__'],
  ['./app', './index.ts', './src/bootstrap'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/stores'],
  ['./src/services'],
  ['./src/parser', './src/schemas', './src/theme', './src/types', './src/utils'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'dev/public',
    'playwright-report',
    'server',
    'src/types/apiSchema.ts',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // TypeScript checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['*.ts', '{app,src,dev,benchmarks}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src}/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['__tests__/**/*.{ts,tsx}'],
    // jest.mock factories are hoisted above imports, so they call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

// Node has these, so no test would notice that Hermes does not.
const MISSING_ON_HERMES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatToParts', 'formatRange', 'toSorted', 'isWellFormed', 'toWellFormed'].map(
    (property) => ({ property }),
  ),
  { object: 'crypto', property: 'randomUUID' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Event handlers may be asynchronous; the write functions that they call never reject.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    // tsc does not check the tests, so ESLint reports their undefined names.
    files: TEST_FILES,
    languageOptions: { globals: { nodeRuntime: 'readonly' } },
    rules: { 'no-undef': 'error' },
  },
  {
    // Jest, Metro and Expo load their configuration as CommonJS.
    files: ['apps/mobile/**/*.js', 'dev/preview/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Intl.NumberFormat on iOS lacks this option.',
        },
      ],
      'no-restricted-imports': ['error', 'dayjs/plugin/timezone'],
    },
  },
);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const importBoundaries = require('./eslint.boundaries');

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'apps/*/test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'apps/mobile/src/db/migrations/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: ['apps/*/tsconfig.json'], noWarnOnMultipleProjects: true } },
    },
    rules: {
      // The type checker reports these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@workday-alarm/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(wav|png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Expo inlines environment variables only in bundled code.
  { files: ['apps/*/scripts/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  ...importBoundaries.map((config) => ({ ignores: TEST_FILES, ...config })),
]);

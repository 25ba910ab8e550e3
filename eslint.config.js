const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  // backend/ has its own configuration.
  { ignores: ['backend', '**/dist', '**/.expo', 'test-results', 'services/api/schema.d.ts'] },
  expoConfig,
  { rules: { curly: ['error', 'multi-line'], 'import/no-named-as-default-member': 'off' } },
  // Playwright reads a fixture's dependencies from its parameter pattern, which may be empty.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**', 'dev/**', 'constants/theme.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', '**/test/**', '**/backend/**'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colors belong in constants/theme.ts.',
        },
      ],
    },
  },
]);

const reactNativeConfig = require('@react-native/eslint-config/flat');
const boundaryConfig = require('./scripts/eslint/importBoundaries');
const hermesConfig = require('./scripts/eslint/hermesRestrictions');

module.exports = [
  { ignores: ['android/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-empty': 'error',
      'max-lines': ['error', { max: 320, skipBlankLines: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { ecmaVersion: 'latest' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...boundaryConfig,
  hermesConfig,
];

const TEST_FILES = ['*.test.ts', '*.test.tsx', 'e2e/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'server/', '*.gen.ts'],
  reportUnusedDisableDirectives: true,
  env: { es2022: true },
  rules: {
    'no-empty': 'error',
    'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
    'max-lines': ['error', { max: 350 }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        // The type checker reports undefined names, and the base rule misreads type positions.
        'no-undef': 'off',
        'no-unused-vars': 'off',
        '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [{ group: ['**/dev/**'], message: 'Release code must not import from dev/.' }] },
        ],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'jest/expect-expect': 'error' },
    },
    {
      files: ['dev/**'],
      env: { browser: true, jest: true },
    },
    {
      files: ['./*.config.js', 'e2e/**', 'scripts/**'],
      env: { node: true },
    },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright's expect takes a message as its second argument.
        'jest/valid-expect': ['error', { maxArgs: 2 }],
      },
    },
  ],
};

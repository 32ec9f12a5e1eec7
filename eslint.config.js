import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT = ['app/**/*.js', 'bench/**/app/**/*.js'];

const forbid = (files, group, message) => ({
  files,
  ignores: ['**/*.test.js', '**/testing/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  { ignores: REACT, languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: REACT, extends: [expo], rules: { 'import/named': 'error' } },
  {
    files: ['app/**/*.test.js', 'app/**/testing/**', 'app/**/__mocks__/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['app/*.config*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  forbid(['core/**'], ['node:*', 'react', 'react-native'], 'core/ has no I/O and no React.'),
  forbid(
    ['app/src/screens/**', 'app/src/components/**'],
    ['axios', '@react-native-async-storage/*', '**/api/*', '**/ws/*'],
    'Screens and components reach data through hooks and stores.',
  ),
  {
    ...forbid(['server/**'], ['**/demo/*'], 'Only the CLI starts the stand-in.'),
    ignores: ['server/cli/**', 'server/demo/**', '**/*.test.js', '**/testing/**'],
  },
]);

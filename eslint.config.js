import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const rules = {
  eqeqeq: 'error',
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
  'prefer-const': 'error',
};

const noImportsOf = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default defineConfig([
  globalIgnores(['web', 'mobile/dist', 'mobile/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  { ignores: ['mobile/**'], extends: [js.configs.recommended], languageOptions: { globals: globals.node }, rules },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js'],
    extends: [js.configs.recommended, expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } } },
    rules: { ...rules, ...noImportsOf('**/server/**') },
  },
  {
    files: ['mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['server/**'], rules: noImportsOf('**/mobile/**') },
  { files: ['rules/**'], rules: noImportsOf('**/mobile/**', '**/server/**', 'node:*') },
]);

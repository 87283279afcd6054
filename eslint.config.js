import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import globals from 'globals';

const rules = {
  eqeqeq: 'error',
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
  'prefer-const': 'error',
};

const noImportsOf = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

// Top to bottom. A folder imports only from the floors below its own.
const SERVER_FLOORS = [
  ['cli.js'],
  ['commands'],
  ['demo', 'serve.js'],
  ['app.js', 'tasks.js', 'housekeeping'],
  ['applications', 'confirmations', 'imports', 'leaving', 'offers'],
  ['holidays', 'manual', 'schools', 'teachers', 'timesheets'],
  ['roster'],
  ['jobs'],
  ['files'],
  ['push'],
  ['matching'],
  ['places', 'travel'],
  ['accounts'],
  ['http', 'mail'],
  ['due'],
  ['context.js'],
  ['db', 'config.js'],
  ['errors.js'],
];
const APP_FLOORS = ['app', 'screens', 'components', 'hooks', 'context', 'push', 'net', 'device', 'helpers'].map(
  (name) => [name],
);

function oneWay(root, floors) {
  const zones = floors.flatMap((floor, level) =>
    floor.flatMap((name) =>
      floors
        .slice(0, level + 1)
        .flat()
        .filter((other) => other !== name)
        .map((other) => ({
          target: `${root}/${name}`,
          from: `${root}/${other}`,
          message: `${other} is not below ${name}.`,
        })),
    ),
  );
  return { 'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }] };
}

export default defineConfig([
  globalIgnores(['web', 'mobile/dist', 'mobile/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  { ignores: ['mobile/**'], extends: [js.configs.recommended], languageOptions: { globals: globals.node }, rules },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js'],
    extends: [js.configs.recommended, expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } } },
    rules: { ...rules, ...noImportsOf('**/server/**'), ...oneWay('mobile/src', APP_FLOORS) },
  },
  {
    // Either would add to the script that a teacher waits for.
    files: ['mobile/src/**'],
    ignores: ['mobile/src/helpers/motion.js'],
    rules: noImportsOf('**/server/**', '**/coordinator/*Screen', 'react-native-reanimated'),
  },
  {
    files: ['mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['server/**'],
    plugins: { import: imports },
    rules: { ...noImportsOf('**/mobile/**'), ...oneWay('server', SERVER_FLOORS) },
  },
  { files: ['rules/**'], rules: noImportsOf('**/mobile/**', '**/server/**', 'node:*') },
]);

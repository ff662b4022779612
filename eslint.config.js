import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'Tooling is not production code.',
};
const STORAGE = {
  group: ['firebase', 'firebase/*', '@react-native-async-storage/*'],
  message: 'Only src/services and src/adapters call firebase or AsyncStorage.',
};
const SERVER = { group: ['**/functions/src/**'], message: 'The app shares only functions/domain.' };
const SERVICES = { group: ['**/services/**'], message: 'Views reach services through stores.' };
const STORES = { group: ['**/stores/**'], message: 'Services do not depend on stores.' };
const VIEWS = {
  group: ['react', 'react-native', 'expo-*', '**/screens/**', '**/components/**', '**/hooks/**'],
  message: 'Stores and services load in plain Node, without React Native.',
};
const FULL_ZONE_DATA = {
  regex: '^moment-timezone$',
  message: 'This entry adds 700 kB of zone data. Use functions/domain/time.js.',
};
const IMPURE = {
  regex: '^(node:|firebase|react|expo|.*/src/)',
  message: 'functions/domain imports no Firebase, React or Node module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING, FULL_ZONE_DATA, ...patterns] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.emulator-data/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse each dependency's source; the tests and the bundler check the same thing.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: [
      'functions/{index.js,src/**}',
      'mail-host/**',
      'dev/**',
      'scripts/**',
      'test/**',
      '*.cjs',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js', 'App.js', 'src/**', 'functions/**', 'mail-host/**'], []),
  restrictImports(
    ['src/{screens,components,hooks,navigation,utils}/**'],
    [STORAGE, SERVICES, SERVER],
  ),
  restrictImports(['src/stores/**'], [STORAGE, VIEWS, SERVER]),
  restrictImports(['src/services/**'], [STORES, VIEWS, SERVER]),
  restrictImports(['functions/domain/**'], [IMPURE]),
]);

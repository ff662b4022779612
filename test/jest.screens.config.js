// Tests that render the real App with jest-expo's native preset, against the emulators.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@bwip-js',
  '@rapideditor',
  'firebase/',
  '@firebase',
  'html-escaper',
  'p-map',
];

export default {
  rootDir: '..',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  setupFiles: ['<rootDir>/test/support/environment.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
  // This package declares only an "import" condition, and Jest runs these tests as CommonJS.
  moduleNameMapper: {
    '^@bwip-js/generic$': '<rootDir>/node_modules/@bwip-js/generic/dist/bwip-js-gen.mjs',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // The tests mostly wait for the emulators, so this holds on two cores too.
  maxWorkers: 3,
  testTimeout: 90_000,
};

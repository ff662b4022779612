// Tests that run in plain Node, as native ES modules. All but `unit` need the emulators.
export default {
  rootDir: '..',
  testMatch: ['<rootDir>/test/{unit,rules,integration,e2e}/**/*.test.js'],
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/environment.js'],
  transform: {},
  // The tests mostly wait for the emulators, so this holds on two cores too.
  maxWorkers: 3,
  testTimeout: 60_000,
};

// Runs every test. The Node tests are native ES modules and the screen tests need React Native's
// Babel preset, so they are separate Jest runs.
import { ensureEmulators, ensurePreview, runCommand, runThenExit } from '../dev/services.js';

const DATE_TEST_PATHS = [
  'domain',
  'timeline',
  'bookingForm',
  'notifications',
  'export/(calendar|itinerary)',
].map((name) => `test/unit/${name}`);

const TEST_RUNS = [
  { script: 'test:node' },
  { script: 'test:screens' },
  { script: 'test:node', paths: DATE_TEST_PATHS, environment: { TZ: 'America/Los_Angeles' } },
  { script: 'test:node', paths: DATE_TEST_PATHS, environment: { TZ: 'Pacific/Auckland' } },
];

await runThenExit(async () => {
  await Promise.all([ensureEmulators(), ensurePreview()]);
  const exitCodes = [];
  for (const { script, paths = [], environment } of TEST_RUNS) {
    console.log(`\n${script} ${environment?.TZ ?? ''}`);
    exitCodes.push(
      await runCommand('npm', ['run', '--silent', script, '--', ...paths], environment),
    );
  }
  return Math.max(...exitCodes);
});

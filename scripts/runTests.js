// Runs every test. The Node tests are native ES modules and the screen tests need React Native's
// Babel preset, so Jest runs twice.
import { ensureEmulators, ensurePreview, runCommand, runThenExit } from '../dev/services.js';

await runThenExit(async () => {
  await Promise.all([ensureEmulators(), ensurePreview()]);
  const nodeExitCode = await runCommand('npm', ['run', '--silent', 'test:node']);
  const screensExitCode = await runCommand('npm', ['run', '--silent', 'test:screens']);
  return nodeExitCode || screensExitCode;
});

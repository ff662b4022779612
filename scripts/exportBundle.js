import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

/** Runs `expo export` for `platform`. Returns the bundle's size and the paths of its modules. */
export function exportBundle(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { bundle } = readJson(path.join(outputDirectory, 'metadata.json')).fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  return {
    bytecodeMegabytes: statSync(bundlePath).size / 1e6,
    sourcePaths: readJson(`${bundlePath}.map`).sources,
  };
}

// Builds the production Android and iOS bundles into dist/, and fails if either holds tooling.
import { exportBundle } from './exportBundle.js';

// Example: "/dev/config.js". Source map paths start at the project root.
const TOOLING_PATH = /^\/(dev|test|scripts)\//;

for (const platform of ['android', 'ios']) {
  const { sourcePaths, bytecodeMegabytes } = exportBundle(platform);
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH.test(sourcePath));
  if (toolingPaths.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingPaths.join(', ')}`);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${bytecodeMegabytes.toFixed(2)} MB, no tooling`,
  );
}

// Usage: npm run screenshots -- [SCENE_NAME_PART...]
// Runs every function that a file in scenes/ exports, or those whose name contains an argument.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { connectAdmin } from '../../dev/admin.js';
import { ensureEmulators, ensurePreview, runThenExit } from '../../dev/services.js';
import { launchBrowser } from '../../test/support/browser.js';
import { createSceneContext } from './sceneContext.js';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');

async function listScenes(nameParts) {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  const isSelected = ({ name }) =>
    nameParts.length === 0 ||
    nameParts.some((part) => name.toLowerCase().includes(part.toLowerCase()));
  return modules.flatMap(Object.values).filter(isSelected);
}

await runThenExit(async () => {
  await Promise.all([ensureEmulators(), ensurePreview()]);
  const admin = connectAdmin();
  const browser = await launchBrowser();
  let failureCount = 0;
  for (const runScene of await listScenes(process.argv.slice(2))) {
    const context = createSceneContext({ admin, browser });
    try {
      await runScene(context);
    } catch (error) {
      failureCount += 1;
      console.error(`Scene ${runScene.name} failed:`, error);
      await context.captureFailure(runScene.name);
    }
    await Promise.all(browser.contexts().map((browserContext) => browserContext.close()));
  }
  await browser.close();
  return failureCount > 0 ? 1 : 0;
});

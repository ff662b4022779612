import path from 'node:path';
import { seedDemoData } from '../../dev/demoData.js';
import { openApp, PHONE_VIEWPORT, signInByEmail } from '../../test/support/browser.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const SETTLE_MS = 450;

// The narrow phone comes first, so that the page is left at the usual size.
const DEVICES = [
  { directory: '320', viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { directory: '.', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];

/** What a scene receives. */
export function createSceneContext({ admin, browser }) {
  const sessionsByPage = new Map();

  async function emulateDevice(page, { viewport, insets }) {
    await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  }

  /** Opens the app, and signs in through its screens if given a `user`. */
  async function openPage({ user, ...options } = {}) {
    const page = await openApp(browser, { deviceScaleFactor: 2, ...options });
    page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && console.error(`Console: ${message.text().slice(0, 300)}`),
    );
    sessionsByPage.set(page, await page.context().newCDPSession(page));
    await emulateDevice(page, DEVICES.at(-1));
    if (user) await signInByEmail(page, admin, user.email);
    return page;
  }

  return {
    admin,
    outputDirectory: OUTPUT_DIRECTORY,
    openPage,
    seedDemo: () => seedDemoData(admin, { isIsolated: true }),

    /** Writes `<name>.png` for each device. `prepare` runs after each resize, for example to scroll. */
    async capture(page, name, prepare) {
      for (const device of DEVICES) {
        await emulateDevice(page, device);
        await page.waitForTimeout(SETTLE_MS);
        await prepare?.();
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, device.directory, `${name}.png`),
        });
      }
      console.log(`${name}.png`);
    },

    async captureFailure(sceneName) {
      const page = [...sessionsByPage.keys()].at(-1);
      await page?.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failures', `${sceneName}.png`) });
    },
  };
}

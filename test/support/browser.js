// Drives the browser preview in Chromium, for end-to-end tests and screenshots.
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { PORTS } from '../../dev/config.js';
import { readLatestCode } from '../../dev/sentMail.js';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
const LOOPBACK_ONLY = 'MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({
    executablePath,
    args: [`--host-resolver-rules=${LOOPBACK_ONLY}`, '--disable-quic'],
  });
}

/** Opens the app at `path` in a new profile. Other options go to Playwright's `newContext`. */
export async function openApp(browser, { path = '/', permissions = [], ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write', ...permissions],
    ...contextOptions,
  });
  // Keeps Fast Refresh from reloading the page when a file is saved during a run.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await context.newPage();
  await page.goto(`http://127.0.0.1:${PORTS.expo}${path}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  return page;
}

/** Presses the topmost button whose name contains `name`, or matches it if it is a RegExp. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label }).last().fill(text);
}

/** Sets a date or time field through the preview's picker. */
export async function pickValue(page, label, value) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
  await page.getByLabel('Picker value').waitFor({ state: 'detached' });
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export async function signInByEmail(page, admin, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await waitForText(page, 'Check your email');
  await fillField(page, 'Six-digit code', await readLatestCode(admin, email));
}

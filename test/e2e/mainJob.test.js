import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { forwardMail } from '../../dev/forwardMail.js';
import { seedDemoData } from '../../dev/demoData.js';
import {
  fillField,
  launchBrowser,
  openApp,
  pressButton,
  signInByEmail,
  waitForText,
} from '../support/browser.js';
import { admin } from '../support/emulators.js';
import { startTestMailHost } from '../support/startTestMailHost.js';

// The first page load waits for Metro to build the bundle.
const TEST_TIMEOUT_MS = 360_000;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test(
  'a new user forwards a confirmation, and it appears on the open timeline',
  async () => {
    const email = `new-${randomUUID()}@example.com`;
    const page = await openApp(browser);
    await signInByEmail(page, admin, email);
    await fillField(page, 'Your name', 'Ana Example');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Create trip');
    await fillField(page, 'Trip name', 'Madeira');
    await pressButton(page, 'Create trip');
    await pressButton(page, 'Import inbox');
    await pressButton(page, /^Copy .*@trips\.example\.com/);
    const address = await page.evaluate(() => navigator.clipboard.readText());
    await pressButton(page, 'Back');
    await waitForText(page, 'Add your first booking');

    const content = readFileSync('dev/sample-confirmation.eml');
    await forwardMail({ port: await startTestMailHost(), from: email, to: address, content });

    await waitForText(page, 'FNC');
    expect(
      await page
        .getByRole('button', { name: /TP 1689/ })
        .last()
        .innerText(),
    ).toMatch(/LIS.*FNC.*14C/s);
  },
  TEST_TIMEOUT_MS,
);

test(
  'the session and the trips survive a reload',
  async () => {
    const { users } = await seedDemoData(admin, { isIsolated: true });
    const page = await openApp(browser);
    await signInByEmail(page, admin, users.ben.email);
    await waitForText(page, 'Lisbon');

    await page.reload();

    await waitForText(page, 'Lisbon');
    expect(await page.getByText('Email me a code').count()).toBe(0);
  },
  TEST_TIMEOUT_MS,
);

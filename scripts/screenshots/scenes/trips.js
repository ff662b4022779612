import { randomUUID } from 'node:crypto';
import { readLatestCode } from '../../../dev/sentMail.js';
import { fillField, pickValue, pressButton, waitForText } from '../../../test/support/browser.js';

export async function captureFirstUse({ admin, openPage, capture }) {
  const email = `eva.${randomUUID().slice(0, 4)}@example.com`;
  const page = await openPage();
  await waitForText(page, 'Email me a code');
  await capture(page, 'sign-in--default');
  await fillField(page, 'Email', 'eva@example');
  await pressButton(page, 'Email me a code');
  await capture(page, 'sign-in--error');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Six-digit code', '482');
  await capture(page, 'sign-in--code');
  const code = await readLatestCode(admin, email);
  await fillField(page, 'Six-digit code', code === '482913' ? '482914' : '482913');
  await waitForText(page, 'That code isn’t right');
  await capture(page, 'sign-in--code-refused');
  await fillField(page, 'Six-digit code', code);
  await waitForText(page, 'What’s your name?');
  await capture(page, 'sign-in--name');
  await fillField(page, 'Your name', 'Eva Example');
  await pressButton(page, 'Continue');

  await waitForText(page, 'No trips yet');
  await capture(page, 'trips--empty');
  await pressButton(page, 'Create trip');
  await capture(page, 'trip-form--default');
  await pickValue(page, 'Start date', '2027-05-06');
  await pickValue(page, 'End date', '2027-05-03');
  await pressButton(page, 'Create trip');
  await capture(page, 'trip-form--errors');
  await fillField(page, 'Trip name', 'Lisbon');
  await pickValue(page, 'End date', '2027-05-09');
  await page.getByRole('radio', { name: 'teal' }).click();
  await capture(page, 'trip-form--filled');
  await pressButton(page, 'Back');
  await capture(page, 'trip-form--discard');
}

export async function captureTripList({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await waitForText(page, 'Dolomites');
  await capture(page, 'trips--default');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await capture(page, 'trips--offline');
}

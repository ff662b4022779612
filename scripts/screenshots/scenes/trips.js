import { randomUUID } from 'node:crypto';
import { PORTS } from '../../../dev/config.js';
import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { readLatestCode } from '../../../dev/sentMail.js';
import {
  fillField,
  pickValue,
  pressButton,
  signInByEmail,
  waitForText,
} from '../../../test/support/browser.js';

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

/** Leaves every request to `port` unanswered. */
function stallRequests(page, port) {
  return page.route(
    (url) => url.port === String(port),
    () => {},
  );
}

export async function captureTripsBeforeLoading({ admin, openPage, capture }) {
  const page = await openPage();
  await stallRequests(page, PORTS.firestore);
  await signInByEmail(page, admin, (await seedUser(admin)).email);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture(page, 'trips--loading');
  await waitForText(page, 'Retry');
  await capture(page, 'trips--error');
}

export async function captureTripsWithLongContent({ admin, openPage, capture }) {
  const organizer = await seedUser(admin);
  const members = Array.from({ length: 99 }, (_, index) => ({
    id: randomUUID(),
    displayName: `Guest ${index}`,
  }));
  const name = 'Lisbon, the Alentejo coast and the long way home via Galicia';
  await seedTrip(admin, {
    organizer,
    members,
    name,
    color: 'purple',
    startDate: '2030-12-20',
    endDate: '2031-01-06',
  });
  await seedTrip(admin, { organizer, name: '北海道の雪まつりと温泉めぐり', color: 'teal' });
  await seedTrip(admin, {
    organizer,
    name,
    color: 'red',
    startDate: '2025-04-28',
    endDate: '2025-05-06',
  });
  const page = await openPage({ user: organizer });
  await waitForText(page, '100 members');
  await capture(page, 'trips--long-content');

  await stallRequests(page, PORTS.auth);
  await page.reload();
  await waitForText(page, 'We can’t reach sign-in');
  await capture(page, 'trips--read-only');
}

export async function captureTripsAfterRenderError({ admin, openPage, capture }) {
  const organizer = await seedUser(admin);
  await seedTrip(admin, { organizer, startDate: 'invalid date' });
  const page = await openPage({ user: organizer });
  await waitForText(page, 'Something went wrong');
  // Expo's development overlay reports the error on top of the app.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await capture(page, 'recovery--default');
}

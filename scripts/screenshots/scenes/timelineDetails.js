import { buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings } from '../../../dev/seedDocuments.js';
import { seedFlightStatus } from '../../../dev/seedFlightStatus.js';
import { pressButton, waitForText } from '../../../test/support/browser.js';
import { getDate, getInstant, goToDay } from '../timelineFixtures.js';

export async function captureBookingDetails({ admin, seedDemo, openPage, capture }) {
  const { users, bookings } = await seedDemo();
  const [flight] = bookings.lisbon;
  await seedFlightStatus(admin, flight);
  const page = await openPage({ user: users.ana });
  await pressButton(page, /Lisbon/);
  await pressButton(page, /TP 1351 to Lisbon/);
  await waitForText(page, 'Updated');
  await capture(page, 'booking--flight');
  await capture(page, 'booking--fields', () =>
    page.getByRole('button', { name: 'Delete booking' }).scrollIntoViewIfNeeded(),
  );
  await pressButton(page, 'Delete booking');
  await capture(page, 'booking--delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await seedFlightStatus(admin, flight, {
    state: 'unknown',
    lastKnownState: 'delayed',
    fetchedAt: getInstant(-42),
  });
  await pressButton(page, /TP 1351 to Lisbon/);
  await waitForText(page, 'Last known');
  await capture(page, 'booking--status-unknown');

  for (const [state, dayOffset, cardName] of [
    ['hotel', 2, /Check-out/],
    ['car', 2, /Pick-up/],
    ['train', 4, /AP 133/],
  ]) {
    await pressButton(page, 'Back');
    await goToDay(page, dayOffset);
    await pressButton(page, cardName);
    await capture(page, `booking--${state}`);
  }
  const train = bookings.lisbon.find(({ type }) => type === 'train');
  await admin.firestore.doc(`bookings/${train.id}`).delete();
  await waitForText(page, 'This booking was deleted');
  await capture(page, 'booking--deleted');
}

export async function captureWarningList({ admin, seedDemo, openPage, capture }) {
  const { users, trips } = await seedDemo();
  await seedBookings(admin, trips.lisbon, [
    buildHotel({ name: 'Alfama Loft', checkIn: getDate(2), checkOut: getDate(4) }),
  ]);
  const page = await openPage({ user: users.ana });
  await pressButton(page, /Lisbon/);
  await pressButton(page, '3 things to check');
  await capture(page, 'warnings--default');
  await capture(page, 'warnings--missing-night', () =>
    page.getByRole('button', { name: 'Add a stay' }).scrollIntoViewIfNeeded(),
  );
  for (const remainingText of ['2 warnings', '1 warning', 'All clear']) {
    await pressButton(page, 'Dismiss');
    await waitForText(page, remainingText);
  }
  await page.getByText('Warning dismissed').waitFor({ state: 'detached' });
  await capture(page, 'warnings--dismissed', () =>
    page.getByText('All clear').scrollIntoViewIfNeeded(),
  );

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /Japan/);
  await pressButton(page, 'Trip menu');
  await pressButton(page, 'Warnings');
  await capture(page, 'warnings--empty');
}

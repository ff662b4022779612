import { buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { seedFlightStatus } from '../../../dev/seedFlightStatus.js';
import { getMembershipId } from '../../../functions/domain/documents.js';
import { pressButton, waitForText } from '../../../test/support/browser.js';
import { getDate, getInstant, goToDay, seedGroupTrip } from '../timelineFixtures.js';

export async function captureTimeline({ admin, seedDemo, openPage, capture }) {
  const { users, bookings } = await seedDemo();
  await seedFlightStatus(admin, bookings.lisbon[0]);
  const page = await openPage({ user: users.ana });
  await pressButton(page, /Lisbon/);
  await waitForText(page, 'Delayed 25 min');
  await capture(page, 'timeline--default');
  await capture(page, 'timeline--first-day', () => goToDay(page, 1));
  await capture(page, 'timeline--later-days', () => goToDay(page, 2));
  await pressButton(page, /^Add$/);
  await capture(page, 'timeline--add');
  await pressButton(page, 'Close');
  await pressButton(page, 'Trip menu');
  await capture(page, 'timeline--menu');
  await pressButton(page, 'Delete trip');
  await capture(page, 'timeline--delete-trip');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Whose plan');
  await capture(page, 'timeline--plan-picker');
  await pressButton(page, 'My plan');
  await capture(page, 'timeline--my-plan');
  await pressButton(page, 'Show all');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await capture(page, 'timeline--offline');
}

export async function captureTimelineOnTravelDay({ admin, openPage, capture }) {
  const user = await seedUser(admin);
  const dates = { startDate: getDate(-2), endDate: getDate(3) };
  const trip = await seedTrip(admin, { name: 'Iberia', organizer: user, ...dates });
  const [flight] = await seedBookings(admin, trip, [
    buildFlight({
      flightNumber: 'TP1014',
      fromIata: 'LIS',
      toIata: 'MAD',
      startAt: getInstant(70),
      endAt: getInstant(150),
      seats: ['12A'],
      confirmationCode: 'K7QP2M',
      barcodes: [{ format: 'aztec', payload: 'M1EXAMPLE/ANA EK7QP2M', traveler: null }],
    }),
    buildHotel({ checkIn: getDate(-2), checkOut: getDate(0) }),
    buildHotel({
      name: 'Hostal Ejemplo',
      address: 'Calle de Atocha 34, 28012 Madrid',
      checkIn: getDate(0),
      checkOut: getDate(3),
      timeZone: 'Europe/Madrid',
    }),
  ]);
  await seedFlightStatus(admin, flight);
  const page = await openPage({ user });
  await waitForText(page, 'A14');
  await capture(page, 'trips--up-next');
  await pressButton(page, /Iberia/);
  await waitForText(page, 'Up next');
  await capture(page, 'timeline--up-next');
  await seedFlightStatus(admin, flight, { state: 'departed' });
  await waitForText(page, 'Lands in');
  await capture(page, 'timeline--en-route');
  await seedFlightStatus(admin, flight, { state: 'cancelled', delayMinutes: 0 });
  await waitForText(page, 'Flight cancelled');
  await capture(page, 'timeline--cancelled');
}

export async function captureTimelineOfNewTrip({ admin, openPage, capture }) {
  const user = await seedUser(admin);
  const dates = { startDate: getDate(30), endDate: getDate(33) };
  const trip = await seedTrip(admin, { organizer: user, ...dates });
  const page = await openPage({ user });
  await pressButton(page, /Lisbon/);
  await waitForText(page, 'Add your first booking');
  await capture(page, 'timeline--empty');

  const doubtful = { reviewState: 'needs_review', source: 'email' };
  await seedBookings(admin, trip, [
    buildTrain({ ...doubtful, startLocal: null, endLocal: null }),
    buildHotel({ ...doubtful, checkIn: getDate(30), checkOut: getDate(32) }),
  ]);
  await waitForText(page, 'No date found');
  await capture(page, 'timeline--needs-review');
  await pressButton(page, 'Booking details');
  await capture(page, 'booking--needs-review');
}

export async function captureTimelineWithUnsentEdit({ admin, openPage, capture }) {
  const user = await seedUser(admin);
  const trip = await seedTrip(admin, { organizer: user });
  const [stay] = await seedBookings(admin, trip, [
    buildHotel({ checkIn: getDate(30), checkOut: getDate(33), checkInTime: '15:00' }),
    buildFlight({ startLocal: `${getDate(30)}T07:20`, endLocal: `${getDate(30)}T10:00` }),
  ]);
  const page = await openPage({ user });
  await pressButton(page, /Lisbon/);
  await pressButton(page, /Check-in/);
  await page.context().setOffline(true);
  await pressButton(page, 'Edit booking');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask for a quiet room');
  await pressButton(page, /^Save/);
  await waitForText(page, 'Waiting to sync');
  await pressButton(page, 'Back');
  await capture(page, 'timeline--pending');

  await admin.firestore.doc(`bookings/${stay.id}`).update({ updatedAt: new Date() });
  await page.context().setOffline(false);
  await waitForText(page, 'Change not saved');
  await capture(page, 'timeline--refused');
}

/** A past trip loads only when it is opened, which leaves time to hold up or refuse its listeners. */
export async function captureTimelineBeforeLoading({ admin, seedDemo, openPage, capture }) {
  const { users, trips } = await seedDemo();
  const slowPage = await openPage({ user: users.ana });
  await waitForText(slowPage, 'Dolomites');
  await slowPage.route(/Firestore\/Listen/, () => {});
  await pressButton(slowPage, /Dolomites/);
  await capture(slowPage, 'timeline--loading');

  const refusedPage = await openPage({ user: users.ben });
  await waitForText(refusedPage, 'Dolomites');
  // Under another id, the membership still lists the trip but no longer satisfies the rules.
  const memberships = admin.firestore.collection('memberships');
  const membership = await memberships.doc(getMembershipId(trips.dolomites.id, users.ben.id)).get();
  await memberships.add(membership.data());
  await membership.ref.delete();
  await pressButton(refusedPage, /Dolomites/);
  await waitForText(refusedPage, 'That didn’t load');
  await capture(refusedPage, 'timeline--error');
}

export async function captureTimelineOfGroupTrip({ admin, openPage, capture }) {
  const { organizer } = await seedGroupTrip(admin);
  const page = await openPage({ user: organizer });
  await pressButton(page, /Round the world/);
  await waitForText(page, 'layover');
  await capture(page, 'timeline--long-content');
  await capture(page, 'timeline--overnight-arrivals', () => goToDay(page, 21));
  await capture(page, 'timeline--night-train', () => goToDay(page, 24));
  await capture(page, 'timeline--date-line', () => goToDay(page, 28));
  await goToDay(page, 24);
  await pressButton(page, /Marunouchi/);
  await capture(page, 'booking--long-content');
}

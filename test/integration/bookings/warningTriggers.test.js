import { buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings } from '../../../dev/seedDocuments.js';
import { computeWarnings } from '../../../functions/domain/warnings.js';
import { admin } from '../../support/emulators.js';
import { waitUntil } from '../../support/waitUntil.js';
import { connectGroup, listTripDocuments, readDocument } from '../trips/groupFixtures.js';

const { organizer, createTrip } = await connectGroup();

let trip;
beforeEach(async () => {
  trip = await createTrip({ startDate: '2027-05-03', endDate: '2027-05-06' });
});

async function waitForWarnings(expectedCount) {
  await waitUntil(
    async () => (await readDocument(`trips/${trip.id}`)).warningCount === expectedCount,
  );
  return listTripDocuments('warnings', trip);
}

test('the stored warnings follow bookings as they are added and deleted', async () => {
  await waitForWarnings(3);
  const stays = [buildHotel(), buildHotel({ checkIn: '2027-05-05', checkOut: '2027-05-07' })];
  const bookingIds = stays.map(({ id }) => id);
  await seedBookings(admin, trip, stays);
  expect(await waitForWarnings(1)).toMatchObject([
    { kind: 'overlap_stay', bookingIds, night: null, dismissed: false },
  ]);
  await organizer.callFunction('deleteMemberBooking', {
    tripId: trip.id,
    bookingId: bookingIds[1],
  });
  expect(await waitForWarnings(0)).toEqual([]);
});

test('the stored warnings follow the trip’s dates', async () => {
  await waitForWarnings(3);
  await admin.firestore.doc(`trips/${trip.id}`).update({ endDate: '2027-05-04' });
  expect(await waitForWarnings(1)).toMatchObject([{ kind: 'missing_night', night: '2027-05-03' }]);
});

test('the organizer dismisses a warning by the key that the app computes', async () => {
  const [{ key }] = computeWarnings({ trip, bookings: [] });
  await organizer.callFunction('dismissWarning', { tripId: trip.id, key, dismissed: true });
  expect((await waitForWarnings(2)).filter(({ dismissed }) => dismissed)).toMatchObject([{ key }]);
});

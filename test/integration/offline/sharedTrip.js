import { buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { fromSnapshot } from '../../../functions/domain/documents.js';
import { addDays } from '../../../functions/domain/time.js';
import { getDeviceDate } from '../../../src/utils/clock.js';
import { admin } from '../../support/emulators.js';
import { startApp } from '../../support/startApp.js';
import { waitUntil } from '../../support/waitUntil.js';

/** The date `dayCount` days into the trip, which is always upcoming. */
export function getTripDate(dayCount) {
  return addDays(getDeviceDate(), 30 + dayCount);
}

export function buildStay(startDay, endDay, overrides) {
  return buildHotel({
    checkIn: getTripDate(startDay),
    checkOut: getTripDate(endDay),
    ...overrides,
  });
}

/** A three-night trip of an organizer and a member, with the member's stay for the first night. */
export async function seedSharedTrip() {
  const [organizer, member] = await Promise.all([seedUser(admin), seedUser(admin)]);
  const trip = await seedTrip(admin, {
    organizer,
    members: [member],
    startDate: getTripDate(0),
    endDate: getTripDate(3),
  });
  const [stay] = await seedBookings(admin, trip, [buildStay(0, 1, { createdBy: member.id })]);
  return { organizer, member, trip, stay };
}

/** Starts an app and waits until `trip` has loaded and reached the device's storage. */
export async function startSyncedApp(user, trip, options) {
  const app = await startApp(user, options);
  await app.waitForTrip(trip.id);
  const key = `fellowfare/users/${user.id}/trips/${trip.id}`;
  await waitUntil(async () => {
    const record = JSON.parse(await app.device.storage.getItem(key))?.value;
    return record?.bookings && record.members;
  });
  return app;
}

/** The trip's bookings on the server, without tombstones. */
export async function readStoredBookings(trip) {
  const { docs } = await admin.firestore
    .collection('bookings')
    .where('tripId', '==', trip.id)
    .get();
  return docs.map(fromSnapshot).filter(({ deletedAt }) => !deletedAt);
}

export function listTitles(bookings) {
  return bookings.map(({ title }) => title).sort();
}

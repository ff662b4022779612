// Calls the handlers in a project without triggers, so that each test chooses the event order.
import { jest } from '@jest/globals';
import { buildFlight, buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { computeWarnings } from '../../../functions/domain/warnings.js';
import { createBookingFunctions } from '../../../functions/src/bookings/index.js';
import { dismissWarning, refreshWarnings } from '../../../functions/src/bookings/storedWarnings.js';
import { triggerlessAdmin as context } from '../../support/emulators.js';
import { listTripDocuments, readDocument } from '../trips/groupFixtures.js';

const { firestore } = context;
const { recomputeWarnings } = createBookingFunctions(context);
const organizer = await seedUser(context);

let trip;
beforeEach(async () => {
  trip = await seedTrip(context, { organizer, startDate: '2027-05-03', endDate: '2027-05-06' });
});

afterEach(() => jest.restoreAllMocks());

/** Stores `booking` and returns the event that its write causes. */
async function writeBooking(booking) {
  const reference = firestore.doc(`bookings/${booking.id}`);
  const before = await reference.get();
  await seedBookings(context, trip, [booking]);
  return { data: { before, after: await reference.get() } };
}

const deliverEvent = (event) => recomputeWarnings.run(event);
const refreshTrip = () => refreshWarnings(context, { tripId: trip.id });
const listWarnings = () => listTripDocuments('warnings', trip, context);
const readWarningCount = async () => (await readDocument(`trips/${trip.id}`, context)).warningCount;

describe('event delivery', () => {
  test('a duplicate event is skipped', async () => {
    const event = await writeBooking(buildHotel({ checkOut: '2027-05-05' }));
    expect([await deliverEvent(event), await deliverEvent(event)]).toEqual([true, false]);
    expect(await listWarnings()).toMatchObject([{ night: '2027-05-05' }]);
  });

  test('events in reverse order end with the latest state', async () => {
    const first = await writeBooking(buildHotel({ id: trip.id, checkOut: '2027-05-04' }));
    const second = await writeBooking(buildHotel({ id: trip.id, checkOut: '2027-05-06' }));
    await deliverEvent(second);
    await deliverEvent(first);
    expect(await listWarnings()).toEqual([]);
  });

  test('a slow recomputation does not overwrite one that read later', async () => {
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
      await deliverEvent(await writeBooking(buildHotel()));
      return firestore.runTransaction(update);
    });
    expect(await refreshTrip()).toBe(false);
    expect(await listWarnings()).toEqual([]);
  });

  test('an event that fails midway succeeds on redelivery', async () => {
    const event = await writeBooking(buildFlight());
    jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('Injected failure'));
    await expect(deliverEvent(event)).rejects.toThrow('Injected failure');
    await deliverEvent(event);
    expect(await readWarningCount()).toBe(3);
  });

  test('1,000 concurrent events cause one recomputation', async () => {
    await seedBookings(
      context,
      trip,
      Array.from({ length: 1000 }, () => buildFlight()),
    );
    const { docs } = await firestore.collection('bookings').where('tripId', '==', trip.id).get();
    const results = await Promise.all(docs.map((after) => deliverEvent({ data: { after } })));
    expect(results.filter(Boolean)).toHaveLength(1);
    expect(await readWarningCount()).toBe(3);
  });

  test('the trip is not written while its count is unchanged', async () => {
    await refreshTrip();
    const readUpdateTime = async () => (await firestore.doc(`trips/${trip.id}`).get()).updateTime;
    const expected = await readUpdateTime();
    expect(await deliverEvent(await writeBooking(buildFlight()))).toBe(true);
    expect(await readUpdateTime()).toEqual(expected);
  });

  test('a trip marked deleted gets no warnings', async () => {
    const event = await writeBooking(buildFlight());
    await firestore.doc(`trips/${trip.id}`).update({ deletedAt: new Date() });
    await deliverEvent(event);
    expect(await listWarnings()).toEqual([]);
  });
});

describe('dismissal', () => {
  let stay;
  let key;
  const setDismissed = (dismissed) =>
    dismissWarning(context, { userId: organizer.id, tripId: trip.id, key, dismissed });

  beforeEach(async () => {
    stay = buildHotel();
    const bookings = await seedBookings(context, trip, [stay, buildHotel()]);
    [{ key }] = computeWarnings({ trip, bookings });
  });

  test('works before the trigger has stored the warning', async () => {
    await setDismissed(true);
    expect(await listWarnings()).toMatchObject([{ key, dismissed: true }]);
    expect(await readWarningCount()).toBe(0);
  });

  test('a repeated dismissal or restoration counts once', async () => {
    const counts = [];
    for (const dismissed of [true, true, false, false]) {
      await setDismissed(dismissed);
      counts.push(await readWarningCount());
    }
    expect(counts).toEqual([0, 0, 1, 1]);
  });

  test.each([
    [{ notes: 'Sea view' }, true, 0],
    [{ checkOut: '2027-05-07' }, false, 1],
  ])('after the edit %j, dismissed is %s', async (changes, dismissed, expectedCount) => {
    await setDismissed(true);
    await deliverEvent(await writeBooking(buildHotel({ id: stay.id, ...changes })));
    expect(await listWarnings()).toMatchObject([{ dismissed }]);
    expect(await readWarningCount()).toBe(expectedCount);
  });

  test('a warning that no longer applies is ignored', async () => {
    await writeBooking({ ...stay, cancelledAt: new Date().toISOString() });
    await setDismissed(true);
    expect(await listWarnings()).toEqual([]);
  });
});

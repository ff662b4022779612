// Real SMTP into the mail host, which posts to inboundMail in the Functions emulator.
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { FUNCTIONS_URL } from '../../../dev/config.js';
import { computeWarnings, findConnections } from '../../../functions/domain/warnings.js';
import {
  buildFlightReservation,
  buildLodgingReservation,
  RETURN_LEG,
} from '../../fixtures/mail/confirmationMail.js';
import { createImportTrip } from '../../support/createImportTrip.js';
import { admin, connectClient } from '../../support/emulators.js';
import { startTestMailHost } from '../../support/startTestMailHost.js';
import { waitUntil } from '../../support/waitUntil.js';

const port = await startTestMailHost();
const createTrip = (fields) => createImportTrip(admin, { port, ...fields });

const FLIGHT = buildFlightReservation({ seat: '22A' });
const STAY = {
  code: 'H55012',
  name: 'Casa Exemplo',
  checkIn: '2027-05-03',
  checkOut: '2027-05-06',
};
const LATER = { date: '2025-03-05T09:00:00Z' };

test('acceptance check 5: Email import', async () => {
  const { forward, member, listBookings, listInboxItems } = await createTrip();
  await forward([FLIGHT]);
  const bookings = await listBookings();
  expect(bookings).toMatchObject([
    {
      source: 'email',
      createdBy: member.id,
      reviewState: 'confirmed',
      startAt: '2027-05-03T06:20:00.000Z',
      details: { airline: 'TAP Air Portugal', flightNumber: 'TP1351', seats: ['22A'] },
    },
  ]);
  expect(await listInboxItems()).toMatchObject([
    {
      state: 'added',
      sender: 'Ben Example',
      senderId: member.id,
      subject: 'Fwd: Your booking',
      bookingIds: [bookings[0].id],
      error: null,
    },
  ]);
});

test('acceptance check 6: Duplicate email', async () => {
  const { forward, listBookings, listInboxItems } = await createTrip();
  await forward([FLIGHT]);
  const [{ id }] = await listBookings();
  await forward([FLIGHT]);
  expect(await listBookings()).toMatchObject([{ id, details: { seats: ['22A'] } }]);
  const addedItem = { state: 'added', bookingIds: [id] };
  expect(await listInboxItems()).toMatchObject([addedItem, addedItem]);

  await forward([buildFlightReservation({ seat: '3C' })], LATER);
  expect(await listBookings()).toMatchObject([{ id, details: { seats: ['3C'] } }]);
});

test('acceptance check 7: Unknown sender', async () => {
  const { forward, listBookings, listInboxItems } = await createTrip();
  const from = 'nonmember@example.com';
  await expect(forward([FLIGHT], { from })).rejects.toThrow(/550.*unknown sender/);
  expect(await listInboxItems()).toMatchObject([
    { state: 'failed', error: 'unknown sender', sender: from, senderId: null, bookingIds: [] },
  ]);
  expect(await listBookings()).toEqual([]);
});

test('a round trip is two bookings, also when forwarded twice at once and then again', async () => {
  const { forward, listBookings } = await createTrip();
  const roundTrip = [FLIGHT, buildFlightReservation(RETURN_LEG)];
  await Promise.all([forward(roundTrip), forward(roundTrip)]);
  await forward(roundTrip);
  const titles = (await listBookings()).map(({ title }) => title);
  expect(titles.sort()).toEqual(['TP 1351 · LHR → LIS', 'TP 1352 · LIS → LHR']);
});

test('a mail to an unknown alias is refused', async () => {
  const { forward } = await createTrip();
  await expect(forward([FLIGHT], { to: 'nosuchtrip' })).rejects.toThrow(/550.*unknown alias/);
});

test.each([
  ['an unsigned POST', { method: 'POST', body: 'Subject: Trip\r\n\r\nHello' }],
  ['a GET', {}],
])('%s is refused', async (_, request) => {
  expect((await fetch(`${FUNCTIONS_URL}/inboundMail`, request)).status).toBe(401);
});

test('an inbox item turns added once its bookings are confirmed or deleted', async () => {
  const { forward, trip, organizer, member, listBookings, listInboxItems } = await createTrip();
  await forward([
    buildLodgingReservation({ ...STAY, checkOut: undefined }),
    buildLodgingReservation({ code: 'H77', name: 'Hostal Ejemplo', checkIn: '2027-05-10' }),
  ]);
  expect(await listInboxItems()).toMatchObject([
    { state: 'needs_review', error: 'Check-out date is missing' },
  ]);

  const [firstStay, secondStay] = await listBookings();
  const { firestore } = await connectClient(member);
  await updateDoc(doc(firestore, 'bookings', firstStay.id), {
    'details.checkOut': '2027-05-12',
    endAt: new Date('2027-05-12T12:00:00Z'),
    endTz: firstStay.startTz,
    reviewState: 'confirmed',
    updatedAt: serverTimestamp(),
  });
  const { callFunction } = await connectClient(organizer);
  await callFunction('deleteMemberBooking', { tripId: trip.id, bookingId: secondStay.id });

  await waitUntil(async () => (await listInboxItems())[0].state === 'added');
  expect(await listInboxItems()).toMatchObject([{ error: null }]);
});

describe('reported cases', () => {
  const buildLeg = (flightNumber, [fromIata, departureTime], [toIata, arrivalTime], options) =>
    buildFlightReservation({
      flightNumber,
      fromIata,
      departureTime,
      toIata,
      arrivalTime,
      ...options,
    });

  test('connecting flights under one code are one booking a leg', async () => {
    const { forward, listBookings } = await createTrip();
    const legs = [
      buildLeg('ZZ21', ['LIS', '2027-05-09T07:00:00+01:00'], ['FRA', '2027-05-09T11:10:00+02:00']),
      buildLeg('ZZ716', ['FRA', '2027-05-09T14:00:00+02:00'], ['HND', '2027-05-10T09:50:00+09:00']),
    ];
    await forward(legs);
    await forward(legs);
    const bookings = await listBookings();
    expect(bookings).toHaveLength(2);
    expect(findConnections(bookings)).toMatchObject([{ gapMinutes: 170 }]);
  });

  test('the ticketed version of an itinerary adds its seat to the same booking', async () => {
    const { forward, listBookings } = await createTrip();
    const route = [
      ['BOS', '2027-05-02T21:00:00-04:00'],
      ['LIS', '2027-05-03T08:30:00+01:00'],
    ];
    await forward([buildLeg('ZZ218', ...route)]);
    const [{ id }] = await listBookings();
    await forward([buildLeg('ZZ218', ...route, { seat: '22A' })]);
    expect(await listBookings()).toMatchObject([{ id, details: { seats: ['22A'] } }]);
  });

  test('a cancellation with only a reference keeps matching its cancelled booking', async () => {
    const { checkIn, checkOut, code } = STAY;
    const { forward, trip, listBookings } = await createTrip({
      startDate: checkIn,
      endDate: checkOut,
    });
    const cancellation = [buildLodgingReservation({ code, status: 'Cancelled' })];
    await forward([buildLodgingReservation(STAY)]);
    await forward(cancellation, LATER);
    await forward(cancellation, LATER);
    const bookings = await listBookings();
    expect(bookings).toMatchObject([
      { cancelledAt: expect.any(String), details: { checkIn, checkOut } },
    ]);
    expect(computeWarnings({ trip, bookings }).map(({ night }) => night)).toEqual([
      '2027-05-03',
      '2027-05-04',
      '2027-05-05',
    ]);
  });

  test('the letter case of the sender address does not matter', async () => {
    const { forward, member, listInboxItems } = await createTrip();
    await forward([FLIGHT], { from: `Ben <${member.email.toUpperCase()}>` });
    expect(await listInboxItems()).toMatchObject([{ state: 'added', senderId: member.id }]);
  });
});

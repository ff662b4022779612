import { buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedUser } from '../../../dev/seedDocuments.js';
import { UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import { createImportTrip } from '../../support/createImportTrip.js';
import { admin, connectClient } from '../../support/emulators.js';

const BARCODE = { format: 'aztec', payload: 'M1EXAMPLE/BEN', traveler: 'Ben Example' };
const buildTicket = (overrides) =>
  buildFlight({ confirmationCode: 'K7QX2M', travelers: ['Ben Example'], ...overrides });

async function createTrip() {
  const importTrip = await createImportTrip(admin);
  const saveAs = async (user, bookings) => {
    const { callFunction } = await connectClient(user);
    return callFunction('saveImportedBookings', { tripId: importTrip.trip.id, bookings });
  };
  return { ...importTrip, saveAs };
}

test('stores the reviewed ticket once, with its barcode and none of the client’s metadata', async () => {
  const { member, saveAs, listBookings } = await createTrip();
  const tickets = [buildTicket({ barcodes: [BARCODE], createdBy: 'other', source: 'email' })];
  const result = await saveAs(member, tickets);
  expect(await saveAs(member, tickets)).toEqual({ bookingIds: result.bookingIds, notice: null });
  expect(await listBookings()).toMatchObject([
    {
      id: result.bookingIds[0],
      createdBy: member.id,
      source: 'photo',
      reviewState: 'confirmed',
      barcodes: [BARCODE],
    },
  ]);
});

test('adds only the traveler to the booking of another member, and says so', async () => {
  const { trip, member, saveAs, listBookings } = await createTrip();
  const [stored] = await seedBookings(admin, trip, [
    buildTicket({ confirmationCode: 'k7qx2m', travelers: ['Ana Example'] }),
  ]);
  const { notice } = await saveAs(member, [buildTicket({ startLocal: '2027-05-03T07:35' })]);
  expect(notice).toMatch(/^Only Ana Example can change/);
  expect(await listBookings()).toMatchObject([
    { id: stored.id, startAt: stored.startAt, travelers: ['Ana Example', 'Ben Example'] },
  ]);
});

test('takes an unknown time zone from the nearest booking of the trip', async () => {
  const { trip, member, saveAs, listBookings } = await createTrip();
  await seedBookings(admin, trip, [buildHotel()]);
  await saveAs(member, [buildTrain({ startTz: UNKNOWN_TIME_ZONE })]);
  const { startAt, startTz } = buildTrain();
  expect(await listBookings()).toContainEqual(expect.objectContaining({ startAt, startTz }));
});

test('saves no leg if one lacks a required field', async () => {
  const { member, saveAs, listBookings } = await createTrip();
  await expect(
    saveAs(member, [buildTicket(), buildTicket({ toIata: null })]),
  ).rejects.toMatchObject({ details: { reason: 'invalid-input' } });
  expect(await listBookings()).toEqual([]);
});

test('refuses a user who is not a member', async () => {
  const { saveAs } = await createTrip();
  await expect(saveAs(await seedUser(admin), [buildTicket()])).rejects.toMatchObject({
    details: { reason: 'not-member' },
  });
});

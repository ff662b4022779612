import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedBookings } from '../../../dev/seedDocuments.js';
import { admin } from '../../support/emulators.js';
import { connectGroup, expectRefusal, readDocument } from '../trips/groupFixtures.js';

const STORED_AT = '2020-01-02T00:00:00.000Z';
const EDITED_AT = '2020-01-03T00:00:00.000Z';

const { organizer, member, createTrip } = await connectGroup();
const trip = await createTrip();

let booking;
beforeEach(async () => {
  const fields = { createdBy: member.id, source: 'email', reviewState: 'needs_review' };
  [booking] = await seedBookings(admin, trip, [buildFlight({ ...fields, updatedAt: STORED_AT })]);
});

function updateBooking({ tripId = trip.id, editedAt = EDITED_AT, ...changes } = {}) {
  const content = { ...booking, notes: 'Window', ...changes };
  return organizer.callFunction('updateMemberBooking', {
    tripId,
    bookingId: booking.id,
    content,
    editedAt,
  });
}

function deleteBooking(tripId = trip.id) {
  return organizer.callFunction('deleteMemberBooking', { tripId, bookingId: booking.id });
}

const readBooking = () => readDocument(`bookings/${booking.id}`);

test('an edit changes only the content, confirms the booking and can be repeated', async () => {
  await updateBooking({ createdBy: organizer.id, source: 'manual' });
  await updateBooking();
  expect(await readBooking()).toEqual({
    ...booking,
    notes: 'Window',
    reviewState: 'confirmed',
    updatedAt: EDITED_AT,
  });
});

test('an edit made before the stored one is refused', async () => {
  await expectRefusal(updateBooking({ editedAt: '2020-01-01T00:00:00.000Z' }), 'edit-superseded');
  expect(await readBooking()).toEqual(booking);
});

test('an edit from a fast clock is stored at the server’s time', async () => {
  await updateBooking({ editedAt: '2999-01-01T00:00:00.000Z' });
  const { notes, updatedAt } = await readBooking();
  expect(notes).toBe('Window');
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
});

test('invalid content is refused', async () => {
  await expectRefusal(updateBooking({ endAt: '2020-01-01T00:00:00.000Z' }), 'invalid-input');
});

test('a deletion leaves a tombstone, which no edit revives', async () => {
  await deleteBooking();
  await deleteBooking();
  await expectRefusal(updateBooking({ editedAt: new Date().toISOString() }), 'booking-deleted');
  expect(await readBooking()).toEqual({
    id: booking.id,
    tripId: trip.id,
    createdBy: member.id,
    deletedAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});

test('the organizer of one trip cannot reach a booking of another', async () => {
  const otherTrip = await createTrip();
  await expectRefusal(updateBooking({ tripId: otherTrip.id }), 'booking-deleted');
  await deleteBooking(otherTrip.id);
  expect(await readBooking()).toEqual(booking);
});

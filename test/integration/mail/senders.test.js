import { randomUUID } from 'node:crypto';
import { getMembershipId } from '../../../functions/domain/documents.js';
import { MAIL_LIMITS } from '../../../functions/domain/limits.js';
import { buildFlightReservation } from '../../fixtures/mail/confirmationMail.js';
import { createImportTrip } from '../../support/createImportTrip.js';
import { triggerlessAdmin } from '../../support/emulators.js';
import { serveInboundMail } from './serveInboundMail.js';

const { firestore } = triggerlessAdmin;
const port = await serveInboundMail(triggerlessAdmin);
const createTrip = () => createImportTrip(triggerlessAdmin, { port });
const FLIGHTS = [buildFlightReservation()];

function seedFullInbox(tripId, fields) {
  const batch = firestore.batch();
  for (let index = 0; index < MAIL_LIMITS.perTripPerHour; index++) {
    const item = { tripId, receivedAt: new Date(), ...fields };
    batch.set(firestore.collection('inboundEmails').doc(), item);
  }
  return batch.commit();
}

test('a member can forward from a verified extra address', async () => {
  const { forward, member, listBookings } = await createTrip();
  const from = `${randomUUID()}@example.com`;
  await firestore.doc(`users/${member.id}`).update({ senderAddresses: [from] });
  await forward(FLIGHTS, { from });
  expect(await listBookings()).toMatchObject([{ createdBy: member.id }]);
});

test('a forged From is refused, and the address that it claims stays private', async () => {
  const { forward, trip, listBookings, listInboxItems } = await createTrip();
  const envelope = { from: 'mallory@example.org', to: `${trip.inboxAlias}@trips.example.com` };
  await expect(forward(FLIGHTS, { envelope })).rejects.toThrow(/550.*unknown sender.*SPF/);
  expect(await listInboxItems()).toMatchObject([
    { error: 'unknown sender', sender: 'Ben Example (not verified)', senderId: null },
  ]);
  expect(await listBookings()).toEqual([]);
});

test('a removed member cannot mail the trip', async () => {
  const { forward, trip, member, listBookings } = await createTrip();
  await firestore.doc(`memberships/${getMembershipId(trip.id, member.id)}`).delete();
  await expect(forward(FLIGHTS)).rejects.toThrow(/550.*unknown sender/);
  expect(await listBookings()).toEqual([]);
});

test('a mail that would change the booking of another member says who can', async () => {
  const { forward, organizer, listBookings, listInboxItems } = await createTrip();
  await forward(FLIGHTS, { from: organizer.email });
  const departureTime = '2027-05-03T07:35:00+01:00';
  await forward([buildFlightReservation({ traveler: 'Ben Example', departureTime })], {
    date: '2025-03-05T09:00:00Z',
  });
  expect(await listBookings()).toMatchObject([
    { startAt: '2027-05-03T06:20:00.000Z', travelers: ['Ana Example', 'Ben Example'] },
  ]);
  const item = (await listInboxItems()).find(({ sender }) => sender === 'Ben Example');
  expect(item.error).toMatch(/^Only Ana Example can change TP 1351/);
});

test('past 100 mails an hour, the mail of a member is deferred with the limit', async () => {
  const { forward, trip, member } = await createTrip();
  await seedFullInbox(trip.id, { senderId: member.id });
  await expect(forward(FLIGHTS)).rejects.toThrow(/450.*100 mails an hour/);
});

test('unknown senders past their own limit are not stored and block no member', async () => {
  const { forward, trip, listInboxItems } = await createTrip();
  await seedFullInbox(trip.id, { senderId: null });
  await expect(forward(FLIGHTS, { from: 'spam@example.com' })).rejects.toThrow('unknown sender');
  await forward(FLIGHTS);
  expect(await listInboxItems()).toHaveLength(MAIL_LIMITS.perTripPerHour + 1);
});

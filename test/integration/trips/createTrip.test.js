import { randomUUID } from 'node:crypto';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { waitUntil } from '../../support/waitUntil.js';
import { connectUser, expectRefusal, listTripDocuments, readDocument } from './groupFixtures.js';

const user = await connectUser({ displayName: 'Ana' });

let tripId;
beforeEach(() => {
  tripId = randomUUID();
});

function createTrip(trip, { caller = user, editedAt = new Date().toISOString() } = {}) {
  return caller.callFunction('createTrip', { tripId, trip: { name: 'Lisbon', ...trip }, editedAt });
}

test('creates the trip, its invite and the organizer’s membership', async () => {
  await createTrip({ color: 'teal', ownerId: 'other', memberCount: 9 });
  expect((await getDoc(doc(user.firestore, 'trips', tripId))).data()).toMatchObject({
    name: 'Lisbon',
    color: 'teal',
    ownerId: user.id,
    memberCount: 1,
    deletedAt: null,
    inboxAlias: expect.stringMatching(/^[a-z0-9]{10}$/),
  });
  const invite = await getDoc(doc(user.firestore, `trips/${tripId}/private/invite`));
  expect(invite.get('inviteToken')).toMatch(/^[0-9a-f]{32}$/);
  expect(await listTripDocuments('memberships', { id: tripId })).toMatchObject([
    { userId: user.id, role: 'organizer', displayName: 'Ana' },
  ]);
});

test('a new trip with dates gets a warning for each night', async () => {
  await createTrip({ startDate: '2027-05-03', endDate: '2027-05-06' });
  const readCount = async () => (await readDocument(`trips/${tripId}`)).warningCount;
  expect(await waitUntil(readCount)).toBe(3);
});

test('a repeated call changes nothing', async () => {
  await createTrip();
  const expected = await readDocument(`trips/${tripId}`);
  await createTrip({ name: 'Porto' });
  expect(await readDocument(`trips/${tripId}`)).toEqual(expected);
});

test('an edit made offline after an offline creation is accepted', async () => {
  await createTrip({}, { editedAt: '2020-01-01T10:00:00.000Z' });
  const edit = { name: 'Porto', updatedAt: new Date('2020-01-01T10:05:00.000Z') };
  await updateDoc(doc(user.firestore, 'trips', tripId), edit);
  expect(await readDocument(`trips/${tripId}`)).toMatchObject({ name: 'Porto' });
});

test('refuses an id that belongs to another user', async () => {
  await createTrip();
  await expectRefusal(createTrip({}, { caller: await connectUser() }), 'id-taken');
});

test('refuses a trip that ends before it starts', async () => {
  await expectRefusal(
    createTrip({ startDate: '2027-05-06', endDate: '2027-05-03' }),
    'invalid-input',
  );
});

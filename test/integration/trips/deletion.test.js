import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { deleteApp } from 'firebase-admin/app';
import { WriteBatch } from 'firebase-admin/firestore';
import { connectAdmin } from '../../../dev/admin.js';
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { deleteAccount } from '../../../functions/src/auth/deleteAccount.js';
import { refreshWarnings } from '../../../functions/src/bookings/storedWarnings.js';
import { consumeHourlyQuota } from '../../../functions/src/common/rateLimit.js';
import { deleteTrip, purgeDeletedTrips } from '../../../functions/src/trips/deleteTrip.js';
import { admin } from '../../support/emulators.js';
import {
  connectGroup,
  expectRefusal,
  listTripDocuments,
  readDocument,
  seedWish,
} from './groupFixtures.js';

// A project of its own, without triggers, so that a test can scan every document.
const context = connectAdmin('demo-fellowfare-deletion');
const { firestore } = context;

let organizer;
let member;
beforeEach(async () => {
  organizer = await seedUser(context);
  member = await seedUser(context);
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(context.adminApp);
});

/** Creates a trip with a document in every collection that can refer to it or to its users. */
async function seedFullTrip(bookingCount) {
  const dates = { startDate: '2027-05-03', endDate: '2027-05-06' };
  const trip = await seedTrip(context, { organizer, members: [member], ...dates });
  const tripId = trip.id;
  const bookings = Array.from({ length: bookingCount }, () =>
    buildFlight({ createdBy: member.id }),
  );
  await seedBookings(context, trip, bookings);
  await refreshWarnings(context, { tripId });
  await seedWish(context, trip, { author: member, voters: [organizer, member] });
  await firestore.doc(`flightStatus/${bookings[0].id}`).set({ tripId });
  await consumeHourlyQuota(firestore, { key: tripId, limit: 1, owner: { tripId } });
  for (const { id: userId, displayName } of [organizer, member]) {
    await firestore.collection('alerts').add({ tripId, userId });
    await firestore
      .collection('inboundEmails')
      .add({ tripId, senderId: userId, sender: displayName });
    await firestore.collection('signInCodes').add({ userId });
    await consumeHourlyQuota(firestore, { key: userId, limit: 1, owner: { userId } });
  }
  return trip;
}

/** Returns the sorted path of every document whose path or data contains `id`. */
async function findReferences({ id }) {
  const names = (await firestore.listCollections()).map((collection) => collection.id);
  const snapshots = await Promise.all(
    [...names, 'votes', 'private'].map((name) => firestore.collectionGroup(name).get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(id))
    .map(({ ref }) => ref.path)
    .sort();
}

/** Makes the batch commit that follows `successCount` successful ones fail. */
function failCommitAfter(successCount) {
  const { commit } = WriteBatch.prototype;
  const spy = jest.spyOn(WriteBatch.prototype, 'commit');
  for (let index = 0; index < successCount; index++) spy.mockImplementationOnce(commit);
  spy.mockRejectedValueOnce(new Error('Injected failure'));
}

const deleteOwnTrip = (trip) => deleteTrip(context, { tripId: trip.id, userId: organizer.id });

describe('deleteTrip', () => {
  test('leaves nothing of a trip with 1,000 bookings, and all of another trip', async () => {
    const [trip, otherTrip] = [await seedFullTrip(1000), await seedFullTrip(1)];
    const expectedPaths = await findReferences(otherTrip);
    await deleteOwnTrip(trip);
    expect(await findReferences(trip)).toEqual([]);
    expect(await findReferences(otherTrip)).toEqual(expectedPaths);
  });

  test('marks the trip and removes the other members before anything else', async () => {
    const trip = await seedFullTrip(1);
    failCommitAfter(0);
    await expect(deleteOwnTrip(trip)).rejects.toThrow('Injected failure');
    expect((await readDocument(`trips/${trip.id}`, context)).deletedAt).not.toBeNull();
    expect(await listTripDocuments('memberships', trip, context)).toMatchObject([
      { role: 'organizer' },
    ]);
    await expectRefusal(deleteTrip(context, { tripId: trip.id, userId: member.id }), 'not-member');
  });

  test.each([0, 2, 8, 9])(
    'finishes when rerun after a failure at commit %i',
    async (commitIndex) => {
      const trip = await seedFullTrip(1);
      failCommitAfter(commitIndex);
      await expect(deleteOwnTrip(trip)).rejects.toThrow('Injected failure');
      await deleteOwnTrip(trip);
      expect(await findReferences(trip)).toEqual([]);
    },
  );

  test('purgeDeletedTrips finishes an interrupted deletion, and no other trip', async () => {
    const [trip, otherTrip] = [await seedFullTrip(1), await seedFullTrip(1)];
    const expectedPaths = await findReferences(otherTrip);
    failCommitAfter(1);
    await expect(deleteOwnTrip(trip)).rejects.toThrow('Injected failure');
    await purgeDeletedTrips(context);
    expect(await findReferences(trip)).toEqual([]);
    expect(await findReferences(otherTrip)).toEqual(expectedPaths);
  });

  test('a late trigger recreates nothing', async () => {
    const trip = await seedFullTrip(1);
    await deleteOwnTrip(trip);
    await refreshWarnings(context, { tripId: trip.id });
    expect(await findReferences(trip)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  test('leaves nothing of an organizer or of their trip with 1,000 bookings', async () => {
    const trip = await seedFullTrip(1000);
    await deleteAccount(context, { userId: organizer.id });
    expect(await findReferences(trip)).toEqual([]);
    expect(await findReferences(organizer)).toEqual([]);
    expect((await context.auth.getUsers([{ uid: organizer.id }])).users).toEqual([]);
  });

  test('leaves only a member’s bookings and ideas', async () => {
    const trip = await seedFullTrip(1);
    await deleteAccount(context, { userId: member.id });
    const paths = await findReferences(member);
    expect(paths.map((path) => path.split('/')[0])).toEqual(['bookings', 'wishItems']);
    expect(await readDocument(`trips/${trip.id}`, context)).toMatchObject({ memberCount: 1 });
    expect(await listTripDocuments('inboundEmails', trip, context)).toContainEqual(
      expect.objectContaining({ sender: 'Former member', senderId: null }),
    );
  });

  test.each([0, 9, 10, 13])(
    'finishes when rerun after a failure at commit %i',
    async (commitIndex) => {
      const trip = await seedFullTrip(1);
      const joinedTrip = await seedTrip(context, { organizer: member, members: [organizer] });
      await seedWish(context, joinedTrip, { author: member, voters: [organizer] });
      failCommitAfter(commitIndex);
      await expect(deleteAccount(context, { userId: organizer.id })).rejects.toThrow(
        'Injected failure',
      );
      await deleteAccount(context, { userId: organizer.id });
      expect(await findReferences(trip)).toEqual([]);
      expect(await findReferences(organizer)).toEqual([]);
    },
  );
});

describe('through the callables', () => {
  test('deleteTrip can be repeated', async () => {
    const group = await connectGroup();
    const trip = await group.createTrip();
    await group.organizer.callFunction('deleteTrip', { tripId: trip.id });
    await group.organizer.callFunction('deleteTrip', { tripId: trip.id });
    expect(await readDocument(`trips/${trip.id}`)).toBeNull();
  });

  test('the token of a deleted account cannot create or join a trip', async () => {
    const { outsider, createTrip } = await connectGroup();
    const { inviteToken } = await createTrip();
    await outsider.callFunction('deleteAccount');
    expect((await admin.auth.getUsers([{ uid: outsider.id }])).users).toEqual([]);
    const input = { inviteToken, tripId: randomUUID(), trip: { name: 'Lisbon' } };
    for (const name of ['ensureProfile', 'createTrip', 'joinTrip']) {
      await expectRefusal(outsider.callFunction(name, input), 'signed-out');
    }
  });
});

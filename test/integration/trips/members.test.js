import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedBookings } from '../../../dev/seedDocuments.js';
import { toDocumentData } from '../../../functions/domain/documents.js';
import { TRIP_LIMITS } from '../../../functions/domain/limits.js';
import { admin } from '../../support/emulators.js';
import {
  connectGroup,
  connectUser,
  expectRefusal,
  listTripDocuments,
  readDocument,
  seedWish,
} from './groupFixtures.js';

setLogLevel('silent');
const { organizer, member, outsider, createTrip } = await connectGroup();

let trip;
beforeEach(async () => {
  trip = await createTrip({ color: 'blue', startDate: '2027-05-03' });
});

const joinTrip = (user, { inviteToken } = trip) => user.callFunction('joinTrip', { inviteToken });
const getPreview = (user, { inviteToken } = trip) =>
  user.callFunction('getInvitePreview', { inviteToken });
const leaveTrip = (user) => user.callFunction('leaveTrip', { tripId: trip.id });
const removeMember = ({ id }) =>
  organizer.callFunction('removeMember', { tripId: trip.id, memberId: id });

async function expectMembers(users) {
  const memberships = await listTripDocuments('memberships', trip);
  expect(memberships.map(({ userId }) => userId).sort()).toEqual(users.map(({ id }) => id).sort());
  expect((await readDocument(`trips/${trip.id}`)).memberCount).toBe(users.length);
}

describe('invites', () => {
  test('the preview holds only public facts', async () => {
    expect(await getPreview(outsider)).toEqual({
      tripId: trip.id,
      name: 'Lisbon',
      startDate: '2027-05-03',
      endDate: null,
      color: 'blue',
      organizerName: 'Ana',
      memberCount: 2,
      isMember: false,
    });
    expect(await getPreview(member)).toMatchObject({ isMember: true });
  });

  test('joining twice at once makes one member, who can read the trip', async () => {
    const results = await Promise.all([joinTrip(outsider), joinTrip(outsider)]);
    expect(results).toEqual([{ tripId: trip.id }, { tripId: trip.id }]);
    await expectMembers([organizer, member, outsider]);
    expect((await getDoc(doc(outsider.firestore, 'trips', trip.id))).get('name')).toBe('Lisbon');
  });

  test('the organizer keeps their role when they open their own link', async () => {
    await joinTrip(organizer);
    expect(await readDocument(`memberships/${trip.id}_${organizer.id}`)).toMatchObject({
      role: 'organizer',
    });
  });

  test('only one of two concurrent joins takes the last seat', async () => {
    trip = await createTrip({ memberCount: TRIP_LIMITS.members - 1 });
    const users = [outsider, await connectUser()];
    const results = await Promise.allSettled(users.map((user) => joinTrip(user)));
    expect(results.map(({ reason }) => reason?.details.reason).sort()).toEqual([
      'trip-full',
      undefined,
    ]);
  });

  test('a reset replaces the token', async () => {
    const invite = await organizer.callFunction('resetInviteToken', { tripId: trip.id });
    await expectRefusal(getPreview(outsider), 'invite-invalid');
    await expectRefusal(joinTrip(outsider), 'invite-invalid');
    expect(await joinTrip(outsider, invite)).toEqual({ tripId: trip.id });
  });

  test.each(['', 'truncated', '0'.repeat(32)])('the token "%s" is invalid', async (inviteToken) => {
    await expectRefusal(joinTrip(outsider, { inviteToken }), 'invite-invalid');
  });

  test('the token of a trip marked deleted is invalid', async () => {
    trip = await createTrip({ deletedAt: new Date().toISOString() });
    await expectRefusal(joinTrip(outsider), 'invite-invalid');
  });
});

describe.each([
  ['removeMember', removeMember],
  ['leaveTrip', leaveTrip],
])('%s', (_, endMembership) => {
  test('ends the membership once, also when repeated', async () => {
    await endMembership(member);
    await endMembership(member);
    await expectMembers([organizer]);
  });

  test('ends read and write access', async () => {
    await endMembership(member);
    const { id, ...booking } = { ...buildFlight(), tripId: trip.id, createdBy: member.id };
    const bookings = collection(member.firestore, 'bookings');
    const denied = { code: 'permission-denied' };
    await expect(getDocs(query(bookings, where('tripId', '==', trip.id)))).rejects.toMatchObject(
      denied,
    );
    await expect(setDoc(doc(bookings, id), toDocumentData(booking))).rejects.toMatchObject(denied);
  });

  test('deletes the member’s votes in this trip, and keeps their bookings', async () => {
    const otherTrip = await createTrip();
    await seedWish(admin, trip, { author: member, voters: [organizer, member] });
    await seedWish(admin, otherTrip, { author: member, voters: [member] });
    await seedBookings(admin, trip, [buildFlight({ createdBy: member.id })]);
    await endMembership(member);
    expect(await listTripDocuments('votes', trip)).toMatchObject([{ userId: organizer.id }]);
    expect(await listTripDocuments('votes', otherTrip)).toHaveLength(1);
    expect(await listTripDocuments('bookings', trip)).toHaveLength(1);
  });

  test('refuses the organizer, also when alone', async () => {
    await expectRefusal(endMembership(organizer), 'organizer-cannot-leave');
    trip = await createTrip({ members: [] });
    await expectRefusal(endMembership(organizer), 'organizer-cannot-leave');
  });
});

test('a removed member cannot rejoin with the old link', async () => {
  await removeMember(member);
  await expectRefusal(joinTrip(member), 'invite-invalid');
});

test('a member who left can rejoin with the same link', async () => {
  await leaveTrip(member);
  await joinTrip(member);
  await expectMembers([organizer, member]);
});

describe('deleteWishItem', () => {
  const deleteWish = (user, wishItemId) =>
    user.callFunction('deleteWishItem', { tripId: trip.id, wishItemId });

  test('deletes the idea with its votes, and can be repeated', async () => {
    const wishItemId = await seedWish(admin, trip, { author: member, voters: [organizer, member] });
    await deleteWish(member, wishItemId);
    await deleteWish(member, wishItemId);
    expect(await listTripDocuments('wishItems', trip)).toEqual([]);
    expect(await listTripDocuments('votes', trip)).toEqual([]);
  });

  test('refuses another member’s idea', async () => {
    const wishItemId = await seedWish(admin, trip, { author: organizer, voters: [] });
    await expectRefusal(deleteWish(member, wishItemId), 'not-author');
  });

  test('refuses the author’s idea in another trip', async () => {
    const wishItemId = await seedWish(admin, await createTrip(), { author: member, voters: [] });
    await expectRefusal(deleteWish(member, wishItemId), 'not-author');
  });
});

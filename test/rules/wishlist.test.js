import {
  admin,
  clients,
  getTimeFromNow,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocument,
  seedGroupTrip,
} from './rulesEnvironment.js';

const { id: tripId } = await seedGroupTrip();
const { id: otherTripId } = await seedGroupTrip();
const { id: deletedTripId } = await seedGroupTrip({ deletedAt: new Date() });

const wish = {
  tripId,
  authorId: 'owner',
  title: 'Tram 28',
  note: null,
  url: 'https://example.com/tram',
  createdAt: getTimeFromNow(-1),
};

let path;
beforeEach(async () => {
  path = await seedDocument('wishItems', wish);
});

function writeVote(client, userId, fields) {
  const vote = { tripId, wishItemId: path.split('/')[1], userId, ...fields };
  return client.doc(`${path}/votes/${userId}`).set(vote);
}

describe('wishItems', () => {
  test('members read an idea and query their trip', async () => {
    const runQuery = (client) => client.collection('wishItems').where('tripId', '==', tripId).get();
    expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(MEMBER_ROLES);
    expect(await listAllowedRoles(runQuery)).toEqual(MEMBER_ROLES);
  });

  test('members create their own ideas', async () => {
    const createDocument = (client, authorId) =>
      client.collection('wishItems').add({ ...wish, authorId });
    expect(await listAllowedRoles(createDocument)).toEqual(MEMBER_ROLES);
  });

  test('only the author writes an existing idea', async () => {
    const overwriteWish = (client, authorId) => client.doc(path).set({ ...wish, authorId });
    expect(await listAllowedRoles((client) => client.doc(path).set(wish))).toEqual(['owner']);
    expect(await listAllowedRoles(overwriteWish)).toEqual(['owner']);
  });

  test('an idea cannot move into another trip', async () => {
    expect(await isAllowed(clients.owner.doc(path).update({ tripId: otherTripId }))).toBe(false);
  });

  test('nobody deletes an idea or runs an unscoped query', async () => {
    expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
    expect(await listAllowedRoles((client) => client.collection('wishItems').get())).toEqual([]);
  });

  test.each([
    ['a javascript: link', { url: 'javascript:alert(1)//https://example.com' }],
    ['another author', { authorId: 'member' }],
    ['a trip marked deleted', { tripId: deletedTripId }],
    ['an empty title', { title: '' }],
    ['a long title', { title: 'x'.repeat(81) }],
    ['a long note', { note: 'x'.repeat(1001) }],
    ['an unknown field', { voteCount: 9 }],
    ['a future createdAt', { createdAt: getTimeFromNow(60) }],
  ])('refuses %s', async (_, fields) => {
    const creation = clients.owner.collection('wishItems').add({ ...wish, ...fields });
    expect(await isAllowed(creation)).toBe(false);
  });
});

describe('votes', () => {
  test('members vote, and can replay the vote', async () => {
    expect(await listAllowedRoles(writeVote)).toEqual(MEMBER_ROLES);
    expect(await listAllowedRoles(writeVote)).toEqual(MEMBER_ROLES);
  });

  test('nobody votes as another user', async () => {
    expect(await listAllowedRoles((client) => writeVote(client, 'owner'))).toEqual(['owner']);
  });

  test('only the voter withdraws a vote, and can replay the withdrawal', async () => {
    await writeVote(clients.owner, 'owner');
    const withdrawVote = (client) => client.doc(`${path}/votes/owner`).delete();
    expect(await listAllowedRoles(withdrawVote)).toEqual(['owner']);
    expect(await listAllowedRoles(withdrawVote)).toEqual(['owner']);
  });

  test('members query the votes of their trip, and nobody queries all votes', async () => {
    await writeVote(clients.owner, 'owner');
    const runQuery = (client) =>
      client.collectionGroup('votes').where('tripId', '==', tripId).get();
    expect(await listAllowedRoles(runQuery)).toEqual(MEMBER_ROLES);
    expect(await listAllowedRoles((client) => client.collectionGroup('votes').get())).toEqual([]);
  });

  test.each([
    ['userId', 'member'],
    ['tripId', otherTripId],
    ['wishItemId', 'other'],
    ['weight', 9],
  ])('refuses a vote with a foreign %s', async (field, value) => {
    expect(await isAllowed(writeVote(clients.owner, 'owner', { [field]: value }))).toBe(false);
  });

  test('refuses a vote for a deleted idea', async () => {
    await admin.firestore.doc(path).delete();
    expect(await isAllowed(writeVote(clients.owner, 'owner'))).toBe(false);
  });

  test('refuses a vote in a trip marked deleted', async () => {
    const fields = { tripId: deletedTripId };
    await admin.firestore.doc(path).update(fields);
    expect(await isAllowed(writeVote(clients.owner, 'owner', fields))).toBe(false);
  });
});

import {
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocument,
  seedGroupTrip,
  SIGNED_IN_ROLES,
} from './rulesEnvironment.js';

const { id: tripId } = await seedGroupTrip();

describe.each([
  ['memberships', MEMBER_ROLES, []],
  ['warnings', MEMBER_ROLES, []],
  ['flightStatus', MEMBER_ROLES, []],
  ['inboundEmails', MEMBER_ROLES, []],
  ['emergencyInfo', SIGNED_IN_ROLES, SIGNED_IN_ROLES],
  ['embassies', SIGNED_IN_ROLES, SIGNED_IN_ROLES],
  ['signInCodes', [], []],
  ['rateLimits', [], []],
  ['plans', [], []],
])('%s', (name, readerRoles, unscopedReaderRoles) => {
  const data = { tripId, userId: 'owner' };
  let path;
  beforeAll(async () => {
    path = await seedDocument(name, data);
  });

  test(`a document is readable by [${readerRoles}]`, async () => {
    expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(readerRoles);
  });

  test(`a query by tripId is open to [${readerRoles}]`, async () => {
    const runQuery = (client) => client.collection(name).where('tripId', '==', tripId).get();
    expect(await listAllowedRoles(runQuery)).toEqual(readerRoles);
  });

  test(`an unscoped query is open to [${unscopedReaderRoles}]`, async () => {
    const runQuery = (client) => client.collection(name).get();
    expect(await listAllowedRoles(runQuery)).toEqual(unscopedReaderRoles);
  });

  test('no client can create, update or delete a document', async () => {
    expect(await listAllowedRoles((client) => client.collection(name).add(data))).toEqual([]);
    expect(await listAllowedRoles((client) => client.doc(path).update(data))).toEqual([]);
    expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
  });
});

test('members can list the newest inbox items', async () => {
  const runQuery = (client) =>
    client
      .collection('inboundEmails')
      .where('tripId', '==', tripId)
      .orderBy('receivedAt', 'desc')
      .limit(100)
      .get();
  expect(await listAllowedRoles(runQuery)).toEqual(MEMBER_ROLES);
});

test('a user can query only their own memberships by userId', async () => {
  const runQuery = (client) =>
    client.collection('memberships').where('userId', '==', 'owner').get();
  expect(await listAllowedRoles(runQuery)).toEqual(['owner']);
});

test.each(['member', 'organizer'])('nobody can give themselves the role %s', async (role) => {
  const writeMembership = (client, userId) =>
    client.doc(`memberships/${tripId}_${userId}`).set({ tripId, userId, role }, { merge: true });
  expect(await listAllowedRoles(writeMembership)).toEqual([]);
});

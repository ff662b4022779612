import { TRIP_COLORS } from '../../functions/domain/tripSchema.js';
import {
  admin,
  clients,
  getTimeFromNow,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedGroupTrip,
} from './rulesEnvironment.js';

let path;
beforeEach(async () => {
  const trip = await seedGroupTrip({ updatedAt: getTimeFromNow(-10) });
  path = `trips/${trip.id}`;
});

function updateTrip(client, fields) {
  return client.doc(path).update({ name: 'Porto', updatedAt: getTimeFromNow(-1), ...fields });
}

test('members read a trip', async () => {
  expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(MEMBER_ROLES);
});

test('only the organizer edits a trip', async () => {
  expect(await listAllowedRoles((client) => updateTrip(client))).toEqual(['organizer']);
});

test('nobody lists, creates or deletes trips', async () => {
  const createDocument = (client, ownerId) =>
    client.collection('trips').add({ name: 'Porto', ownerId });
  expect(await listAllowedRoles((client) => client.collection('trips').get())).toEqual([]);
  expect(await listAllowedRoles(createDocument)).toEqual([]);
  expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
});

test('a member cannot make themselves the owner', async () => {
  expect(await isAllowed(updateTrip(clients.member, { ownerId: 'member' }))).toBe(false);
});

test.each([
  { name: 'x'.repeat(60) },
  { startDate: '2027-05-03' },
  { startDate: '2027-05-03', endDate: '2028-05-03' },
  ...TRIP_COLORS.map((color) => ({ color })),
])('accepts %j', async (fields) => {
  expect(await isAllowed(updateTrip(clients.organizer, fields))).toBe(true);
});

test.each([
  { ownerId: 'member' },
  { inboxAlias: 'chosenname' },
  { memberCount: 1 },
  { warningCount: 9 },
  { deletedAt: new Date(0) },
  { plan: 'premium' },
  { name: '' },
  { name: 'x'.repeat(61) },
  { color: 'plaid' },
  { startDate: '3 May' },
  { startDate: '2027-05-03', endDate: '2027-05-02' },
  { startDate: '2027-05-03', endDate: '2028-05-04' },
])('refuses %j', async (fields) => {
  expect(await isAllowed(updateTrip(clients.organizer, fields))).toBe(false);
});

test.each([
  ['before the stored edit', -20],
  ['in the future', 20],
])('refuses an edit dated %s', async (_, minuteCount) => {
  const updatedAt = getTimeFromNow(minuteCount);
  expect(await isAllowed(updateTrip(clients.organizer, { updatedAt }))).toBe(false);
});

test('nobody edits a trip marked deleted', async () => {
  await admin.firestore.doc(path).update({ deletedAt: new Date() });
  expect(await listAllowedRoles((client) => updateTrip(client))).toEqual([]);
});

describe('private documents', () => {
  test('only the organizer reads the invite token', async () => {
    const readInvite = (client) => client.doc(`${path}/private/invite`).get();
    expect(await listAllowedRoles(readInvite)).toEqual(['organizer']);
  });

  test('nobody writes or searches invite tokens', async () => {
    const writeToken = (client) =>
      client.doc(`${path}/private/invite`).update({ inviteToken: 'a' });
    expect(await listAllowedRoles(writeToken)).toEqual([]);
    expect(await listAllowedRoles((client) => client.collectionGroup('private').get())).toEqual([]);
  });

  test('nobody reads or writes the warnings checkpoint', async () => {
    const checkpointPath = `${path}/private/warnings`;
    expect(await listAllowedRoles((client) => client.doc(checkpointPath).get())).toEqual([]);
    expect(await listAllowedRoles((client) => client.doc(checkpointPath).set({}))).toEqual([]);
  });
});

import { DEFAULT_NOTIFICATIONS } from '../../functions/domain/userSchema.js';
import {
  admin,
  clients,
  isAllowed,
  listAllowedRoles,
  seedDocument,
  seedGroupTrip,
} from './rulesEnvironment.js';

await seedGroupTrip();

describe('users', () => {
  const path = 'users/owner';
  const profile = {
    displayName: null,
    email: 'owner@example.com',
    nationality: null,
    notifications: DEFAULT_NOTIFICATIONS,
    senderAddresses: [],
    pushToken: null,
  };
  const canUpdate = (fields) => isAllowed(clients.owner.doc(path).update(fields));
  beforeEach(() => admin.firestore.doc(path).set(profile));

  test('only its user reads or updates a profile', async () => {
    const renameUser = (client) => client.doc(path).update({ displayName: 'Ana' });
    expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(['owner']);
    expect(await listAllowedRoles(renameUser)).toEqual(['owner']);
  });

  test('nobody lists, creates or deletes profiles', async () => {
    const createOwn = (client, role) => client.doc(`users/${role}`).set(profile);
    expect(await listAllowedRoles((client) => client.collection('users').get())).toEqual([]);
    expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
    await admin.firestore.doc(path).delete();
    expect(await listAllowedRoles(createOwn)).toEqual([]);
  });

  test.each([
    { displayName: '旅'.repeat(60) },
    { nationality: 'PT' },
    { notifications: { ...DEFAULT_NOTIFICATIONS, delays: false } },
    { pushToken: 'token' },
  ])('accepts %j', async (fields) => {
    expect(await canUpdate(fields)).toBe(true);
  });

  test.each([
    { plan: 'premium' },
    { role: 'organizer' },
    { email: 'other@example.com' },
    { senderAddresses: ['other@example.com'] },
    { displayName: ' ' },
    { displayName: 'x'.repeat(61) },
    { nationality: 'Portugal' },
    { 'notifications.delays': 'yes' },
    { 'notifications.plan': true },
    { pushToken: 1 },
  ])('refuses %j', async (fields) => {
    expect(await canUpdate(fields)).toBe(false);
  });

  test('a chosen name cannot be cleared', async () => {
    await admin.firestore.doc(path).update({ displayName: 'Ana' });
    expect(await canUpdate({ displayName: null })).toBe(false);
  });
});

describe('alerts', () => {
  const alert = { userId: 'owner', title: 'Delayed', createdAt: new Date(), readAt: null };
  let path;
  beforeAll(async () => {
    path = await seedDocument('alerts', alert);
  });

  test('only its user reads, lists or marks an alert', async () => {
    const runQuery = (client) =>
      client
        .collection('alerts')
        .where('userId', '==', 'owner')
        .orderBy('createdAt', 'desc')
        .limit(100)
        .get();
    const markRead = (client) => client.doc(path).update({ readAt: new Date() });
    expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(['owner']);
    expect(await listAllowedRoles(runQuery)).toEqual(['owner']);
    expect(await listAllowedRoles(markRead)).toEqual(['owner']);
  });

  test('nobody creates, deletes or lists all alerts', async () => {
    expect(await listAllowedRoles((client) => client.collection('alerts').add(alert))).toEqual([]);
    expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
    expect(await listAllowedRoles((client) => client.collection('alerts').get())).toEqual([]);
  });

  test.each([{ title: 'On time' }, { userId: 'member' }, { readAt: 'now' }])(
    'refuses %j',
    async (fields) => {
      const update = clients.owner.doc(path).update({ readAt: new Date(), ...fields });
      expect(await isAllowed(update)).toBe(false);
    },
  );
});

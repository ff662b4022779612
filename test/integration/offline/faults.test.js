import { jest } from '@jest/globals';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { getContent } from '../../../dev/bookingBuilders.js';
import { PORTS } from '../../../dev/config.js';
import { seedBookings, seedTrip } from '../../../dev/seedDocuments.js';
import { admin, connectClient } from '../../support/emulators.js';
import { startTcpProxy } from '../../support/startTcpProxy.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  buildStay,
  listTitles,
  readStoredBookings,
  seedSharedTrip,
  startSyncedApp,
} from './sharedTrip.js';

beforeAll(() => {
  setLogLevel('silent');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

const addStay = (app, trip, name) =>
  app.actions.createBooking(trip.id, getContent(buildStay(1, 2, { name })));
const listKeys = (app, part) =>
  [...app.device.storage.valuesByKey.keys()].filter((key) => key.includes(part));

test('a connection that drops during replay loses and doubles nothing', async () => {
  const { member, trip } = await seedSharedTrip();
  const proxy = await startTcpProxy(PORTS.firestore);
  const app = await startSyncedApp(member, trip, { ports: { ...PORTS, firestore: proxy.port } });
  await addStay(app, trip, 'Before');
  await app.waitForSync();

  proxy.setMode('dropResponses');
  await addStay(app, trip, 'Stored but unconfirmed');
  await addStay(app, trip, 'Still queued');
  await waitUntil(async () => (await readStoredBookings(trip)).length === 3);
  proxy.setMode('refuse');
  proxy.setMode('forward');
  await waitUntil(() => app.getMutations().length === 0);

  expect(listTitles(await readStoredBookings(trip))).toEqual([
    'Before',
    'Casa Exemplo',
    'Still queued',
    'Stored but unconfirmed',
  ]);
});

test('a creation that is replayed after the organizer edited the booking keeps that edit', async () => {
  const { organizer, member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  const { storage } = app.device;
  // The app dies before it can remove the sent mutation.
  storage.removeItem = async () => {};
  const bookingId = await addStay(app, trip, 'Original');
  await app.waitForSync();
  const { callFunction } = await connectClient(organizer);
  const content = getContent(buildStay(1, 2, { name: 'Corrected' }));
  await callFunction('updateMemberBooking', {
    tripId: trip.id,
    bookingId,
    content,
    editedAt: new Date().toISOString(),
  });

  const restartedApp = await app.restart();
  await waitUntil(() => restartedApp.getMutations().length === 0);

  expect(listTitles(await readStoredBookings(trip))).toEqual(['Casa Exemplo', 'Corrected']);
});

test('a corrupt cached trip is loaded again, and the queued edit is kept', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  app.device.setConnected(false);
  await addStay(app, trip, 'Queued');
  await app.stop();
  await app.device.storage.setItem(listKeys(app, '/trips/')[0], '{"version":1,"value":{"tr');

  const restartedApp = await app.restart();
  app.device.setConnected(true);
  await waitUntil(() => restartedApp.getView(trip.id)?.bookings.length === 2);

  expect(listTitles(restartedApp.getView(trip.id).bookings)).toEqual(['Casa Exemplo', 'Queued']);
});

test('one corrupt queued edit does not take the others with it', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  app.device.setConnected(false);
  await addStay(app, trip, 'Corrupt');
  await addStay(app, trip, 'Intact');
  await app.device.storage.setItem(listKeys(app, '/mutations/')[0], '\u0000\u0000');

  const restartedApp = await app.restart();

  expect(restartedApp.getMutations().map(({ label }) => label)).toEqual(['Intact']);
});

test('full storage evicts a past trip to make room for an edit', async () => {
  const { member, trip } = await seedSharedTrip();
  const pastTrip = await seedTrip(admin, {
    organizer: member,
    startDate: '2020-01-01',
    endDate: '2020-01-05',
  });
  await seedBookings(admin, pastTrip, [buildStay(0, 1, { notes: 'x'.repeat(2000) })]);
  const app = await startSyncedApp(member, trip);
  const { storage } = app.device;
  app.actions.openTrip(pastTrip.id);
  await waitUntil(async () =>
    (await storage.getItem(listKeys(app, pastTrip.id)[0]))?.includes('xxxx'),
  );
  app.device.setConnected(false);
  storage.capacity = storage.getSize();

  await addStay(app, trip, 'Queued');

  expect(listKeys(app, '/trips/')).toEqual([expect.stringContaining(trip.id)]);
  expect(listKeys(app, '/mutations/')).toHaveLength(1);
});

test('an edit that cannot be stored is refused, not silently dropped', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  app.device.storage.capacity = 0;

  await expect(addStay(app, trip, 'Unsaved')).rejects.toMatchObject({ code: 'storage-full' });
});

test('edits queued before a session expired are sent after signing in again', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  app.device.setConnected(false);
  await addStay(app, trip, 'Queued');
  // The SDK signs out by itself when the server rejects the refresh token.
  await signOut(app.firebase.auth);
  await waitUntil(() => app.stores.session.getState().hasSessionExpired);

  app.device.setConnected(true);
  await signInWithCustomToken(app.firebase.auth, await admin.auth.createCustomToken(member.id));
  await waitUntil(() => app.getUser() && app.getMutations().length === 0);

  expect(listTitles(await readStoredBookings(trip))).toEqual(['Casa Exemplo', 'Queued']);
});

test('while the session cannot be restored, the cache is shown read-only', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);
  const neverReadyAuth = { onAuthStateChanged: () => () => {} };

  const restartedApp = await app.restart({ ...app.firebase, auth: neverReadyAuth });
  await waitUntil(() => restartedApp.stores.session.getState().status === 'unreachable');

  expect(restartedApp.getView(trip.id).bookings).toHaveLength(1);
  await expect(addStay(restartedApp, trip, 'Unsaved')).rejects.toMatchObject({ code: 'read-only' });
});

test('a trip deleted while another member edits it stays deleted, and that member is told', async () => {
  const { organizer, member, trip, stay } = await seedSharedTrip();
  const [app, organizerApp] = await Promise.all(
    [member, organizer].map((user) => startSyncedApp(user, trip)),
  );
  app.device.setConnected(false);
  await addStay(app, trip, 'Queued');
  await app.actions.updateBooking(stay, getContent(stay, { title: 'Edited' }));
  await organizerApp.actions.deleteTrip(trip.id);

  app.device.setConnected(true);
  await waitUntil(() => !app.getView(trip.id) && app.getMutations().length === 0);

  expect(await readStoredBookings(trip)).toEqual([]);
  expect(listKeys(app, trip.id)).toEqual([]);
  expect(app.stores.feedback.getState().snackbar.text).toMatch(/was deleted.*2 unsent changes/);
});

test('signing out erases everything that the user had on the device', async () => {
  const { member, trip } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip);

  await app.stores.session.getState().signOut();

  expect(listKeys(app, member.id)).toEqual([]);
});

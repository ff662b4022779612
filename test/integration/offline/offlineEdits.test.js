import { getContent } from '../../../dev/bookingBuilders.js';
import { seedUser } from '../../../dev/seedDocuments.js';
import { getTripWarnings } from '../../../src/stores/tripViews.js';
import { admin } from '../../support/emulators.js';
import { createFakeDevice } from '../../support/fakeDevice.js';
import { startApp } from '../../support/startApp.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  buildStay,
  getTripDate,
  listTitles,
  readStoredBookings,
  seedSharedTrip,
  startSyncedApp,
} from './sharedTrip.js';

const YEAR_MS = 365 * 24 * 3600_000;

describe('edits made offline', () => {
  async function editOfflineAndRestart() {
    const { organizer, member, trip, stay } = await seedSharedTrip();
    const app = await startSyncedApp(member, trip);
    app.device.setConnected(false);
    await app.actions.createBooking(trip.id, getContent(buildStay(1, 2, { name: 'Added' })));
    await app.actions.updateBooking(stay, getContent(stay, { title: 'Edited' }));
    return { organizer, trip, app: await app.restart() };
  }

  test('are still shown, as pending, after a restart offline', async () => {
    const { trip, app } = await editOfflineAndRestart();

    const pendingBookings = app.getView(trip.id).bookings.filter(({ isPending }) => isPending);

    expect(listTitles(pendingBookings)).toEqual(['Added', 'Edited']);
  });

  test('count in the warnings after a restart offline', async () => {
    const { trip, app } = await editOfflineAndRestart();

    expect(getTripWarnings(app.getView(trip.id)).map(({ night }) => night)).toEqual([
      getTripDate(2),
    ]);
  });

  test('reach a second member once after reconnecting', async () => {
    const { organizer, trip, app } = await editOfflineAndRestart();
    const organizerApp = await startApp(organizer);

    app.device.setConnected(true);
    await waitUntil(() =>
      organizerApp.getView(trip.id)?.bookings.some(({ title }) => title === 'Edited'),
    );

    expect(listTitles(organizerApp.getView(trip.id).bookings)).toEqual(['Added', 'Edited']);
  });

  test('can create a trip and fill it', async () => {
    const app = await startApp(await seedUser(admin), {
      device: createFakeDevice({ isConnected: false }),
    });
    const tripId = await app.actions.createTrip({
      name: 'Porto',
      startDate: null,
      endDate: null,
      color: null,
    });
    await app.actions.updateTrip(tripId, {
      name: 'Porto and Braga',
      startDate: null,
      endDate: null,
      color: 'blue',
    });
    await app.actions.createBooking(tripId, getContent(buildStay(0, 1)));

    app.device.setConnected(true);
    await waitUntil(() => app.getMutations().length === 0 && app.getView(tripId).trip.inboxAlias);

    expect((await admin.firestore.doc(`trips/${tripId}`).get()).get('name')).toBe(
      'Porto and Braga',
    );
    expect(await readStoredBookings({ id: tripId })).toHaveLength(1);
  });
});

describe.each([
  ['its creator', 'member', 'organizer'],
  ['the organizer', 'organizer', 'member'],
])('a stale edit by %s', (_, staleRole, otherRole) => {
  async function replayStaleEdit(changeBooking) {
    const { trip, stay, ...users } = await seedSharedTrip();
    const [staleApp, otherApp] = await Promise.all(
      [staleRole, otherRole].map((role) => startSyncedApp(users[role], trip)),
    );
    staleApp.device.setConnected(false);
    await staleApp.actions.updateBooking(stay, getContent(stay, { title: 'Stale' }));
    await staleApp.actions.createBooking(
      trip.id,
      getContent(buildStay(1, 2, { name: 'Queued behind' })),
    );
    // An hour passes on the offline device before the other member acts.
    staleApp.device.clockErrorMs += 3600_000;
    await changeBooking(otherApp.actions, stay);
    await otherApp.waitForSync();
    staleApp.device.setConnected(true);
    await staleApp.waitForSync();
    return { trip, staleApp };
  }

  const editBooking = (actions, stay) =>
    actions.updateBooking(stay, getContent(stay, { title: 'Newer' }));
  const deleteBooking = (actions, stay) => actions.deleteBooking(stay);

  test('is refused after a newer edit, and does not block the queue', async () => {
    const { trip, staleApp } = await replayStaleEdit(editBooking);

    expect(listTitles(await readStoredBookings(trip))).toEqual(['Newer', 'Queued behind']);
    expect(staleApp.getMutations()).toMatchObject([{ refusal: { code: 'edit-superseded' } }]);
  });

  test('does not revive a deleted booking', async () => {
    const { trip, staleApp } = await replayStaleEdit(deleteBooking);

    expect(listTitles(await readStoredBookings(trip))).toEqual(['Queued behind']);
    expect(staleApp.getMutations()).toMatchObject([{ refusal: { code: 'booking-deleted' } }]);
  });

  test.each([
    ['replaces the newer edit', editBooking],
    ['adds the deleted booking back', deleteBooking],
  ])('%s when the user retries it', async (__, changeBooking) => {
    const { trip, staleApp } = await replayStaleEdit(changeBooking);
    await waitUntil(() => !listTitles(staleApp.getView(trip.id).bookings).includes('Casa Exemplo'));

    await staleApp.actions.retryRefusedMutation(staleApp.getMutations()[0]);
    await waitUntil(() => staleApp.getMutations().length === 0);

    expect(listTitles(await readStoredBookings(trip))).toEqual(['Queued behind', 'Stale']);
  });
});

test('a deletion made offline wins over a later edit', async () => {
  const { organizer, member, trip, stay } = await seedSharedTrip();
  const [memberApp, organizerApp] = await Promise.all(
    [member, organizer].map((user) => startSyncedApp(user, trip)),
  );
  memberApp.device.setConnected(false);
  await memberApp.actions.deleteBooking(stay);
  await organizerApp.actions.updateBooking(stay, getContent(stay, { title: 'Later' }));
  await organizerApp.waitForSync();

  memberApp.device.setConnected(true);
  await memberApp.waitForSync();

  expect(await readStoredBookings(trip)).toEqual([]);
});

test.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('a device clock that is a year %s does not block saving', async (_, clockErrorMs) => {
  const { member, trip, stay } = await seedSharedTrip();
  const app = await startSyncedApp(member, trip, { device: createFakeDevice({ clockErrorMs }) });

  await app.actions.updateBooking(stay, getContent(stay, { title: 'Edited' }));
  await app.waitForSync();

  expect(listTitles(await readStoredBookings(trip))).toEqual(['Edited']);
});

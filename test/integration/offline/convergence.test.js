import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { getContent } from '../../../dev/bookingBuilders.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildStay, readStoredBookings, seedSharedTrip, startSyncedApp } from './sharedTrip.js';

// After the emulator corrupts a stream, the SDK waits up to 90 s before it listens again.
const CONVERGENCE_TIMEOUT_MS = 100_000;

const stepArbitrary = fc.record({
  appIndex: fc.nat(1),
  operation: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'toggleNetwork',
    'restart',
    'sync',
  ),
  bookingIndex: fc.nat(),
});

/** Runs one step and resolves to the app, which a restart replaces. */
async function runStep(app, tripId, { operation, bookingIndex }, title) {
  const { bookings, isOrganizer, userId } = app.getView(tripId);
  const editableBookings = bookings.filter(({ createdBy }) => isOrganizer || createdBy === userId);
  const booking = editableBookings[bookingIndex % editableBookings.length];
  if (operation === 'restart') return app.restart();
  if (operation === 'toggleNetwork') app.device.setConnected(!app.device.isConnected);
  if (operation === 'sync' && app.device.isConnected) await app.waitForSync();
  if (operation === 'create')
    await app.actions.createBooking(tripId, getContent(buildStay(1, 2), { title }));
  if (operation === 'edit' && booking)
    await app.actions.updateBooking(booking, getContent(booking, { title }));
  if (operation === 'delete' && booking) await app.actions.deleteBooking(booking);
  return app;
}

function getTitlesById(bookings) {
  return Object.fromEntries(bookings.map(({ id, title }) => [id, title]));
}

test('two clients with interleaved offline edits, restarts and replays end with the same bookings', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 35 }),
    async (steps) => {
      const { organizer, member, trip } = await seedSharedTrip();
      const apps = await Promise.all([organizer, member].map((user) => startSyncedApp(user, trip)));

      for (const [index, step] of steps.entries()) {
        apps[step.appIndex] = await runStep(apps[step.appIndex], trip.id, step, `Step ${index}`);
      }
      apps.forEach((app) => app.device.setConnected(true));
      await Promise.all(apps.map((app) => app.waitForSync()));

      const expectedTitles = getTitlesById(await readStoredBookings(trip));
      const listAppTitles = () => apps.map((app) => getTitlesById(app.getView(trip.id).bookings));
      const hasConverged = () =>
        listAppTitles().every((titles) => isDeepStrictEqual(titles, expectedTitles));
      await waitUntil(hasConverged, { timeoutMs: CONVERGENCE_TIMEOUT_MS }).catch(() => {});
      expect(listAppTitles()).toEqual([expectedTitles, expectedTitles]);
      await Promise.all(apps.map((app) => app.stop()));
    },
  );

  await fc.assert(property, { seed: 20270503, numRuns: 8, endOnFailure: true });
}, 300_000);

import { jest } from '@jest/globals';
import { createMemoryNotifications } from '../../../dev/app/memoryNotifications.js';
import { getMembershipId } from '../../../functions/domain/documents.js';
import { addMinutes } from '../../../functions/domain/time.js';
import { DEFAULT_NOTIFICATIONS } from '../../../functions/domain/userSchema.js';
import { runBackgroundCheck } from '../../../src/services/backgroundCheck.js';
import { createNotificationSync } from '../../../src/stores/notificationSync.js';
import { createFlightTrip } from '../../support/createFlightTrip.js';
import { admin, connectClient } from '../../support/emulators.js';
import { createFakeDevice } from '../../support/fakeDevice.js';
import { startApp } from '../../support/startApp.js';
import { waitUntil } from '../../support/waitUntil.js';

let stopSync;
afterEach(() => stopSync?.());

function startSync(app, notifications) {
  const { stores, device } = app;
  const user = app.getUser();
  stopSync = createNotificationSync({
    user,
    session: stores.session,
    device,
    notifications,
  }).start();
}

/** Resolves once the app has cached the trip, seen the backlog of alerts and scheduled reminders. */
async function openApp({ user, flight }) {
  const app = await startApp(user);
  const notifications = createMemoryNotifications({ permission: 'granted' });
  const { cache } = app.getUser();
  startSync(app, notifications);
  await waitUntil(() => cache.read('seenAlertIds'));
  await waitUntil(async () => (await cache.readTrips())[0]?.bookings);
  await waitUntil(() => notifications.scheduledById.size > 0);
  const listShownTitles = () => notifications.shown.map(({ title }) => title);
  return {
    app,
    notifications,
    listShownTitles,
    waitForTitle: (title) => waitUntil(() => listShownTitles().includes(title)),
    getDepartureReminder: () => notifications.scheduledById.get(`departure-${flight.id}`),
    runCheck: () =>
      runBackgroundCheck({ firebase: app.firebase, device: app.device, notifications }),
    closeApp() {
      stopSync();
      return app.stop();
    },
  };
}

describe('with the app open', () => {
  test('a new alert is raised with its booking, and the backlog at sign-in is not', async () => {
    const flightTrip = await createFlightTrip();
    await flightTrip.sendAlert('Backlog');
    const { notifications, waitForTitle } = await openApp(flightTrip);

    const { id: alertId } = await flightTrip.sendAlert('New');
    await waitForTitle('New');

    expect(notifications.shown).toMatchObject([
      {
        title: 'New',
        data: { alertId, tripId: flightTrip.trip.id, bookingId: flightTrip.flight.id },
      },
    ]);
  });

  test('a live delay reschedules only the departure reminder', async () => {
    const flightTrip = await createFlightTrip();
    const { notifications, getDepartureReminder } = await openApp(flightTrip);
    const { fireAt } = getDepartureReminder();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    await flightTrip.writeStatus('delayed', {
      estDeparture: addMinutes(flightTrip.flight.startAt, 45),
    });
    await waitUntil(() => getDepartureReminder().fireAt !== fireAt);

    expect(scheduleSpy.mock.calls).toMatchObject([[{ fireAt: addMinutes(fireAt, 45) }]]);
  });

  test('an edit made offline moves the reminders', async () => {
    const flightTrip = await createFlightTrip();
    const { app, getDepartureReminder } = await openApp(flightTrip);
    const { fireAt } = getDepartureReminder();
    const { flight } = flightTrip;

    app.device.setConnected(false);
    await app.actions.updateBooking(flight, { startAt: addMinutes(flight.startAt, 30) });
    await waitUntil(() => getDepartureReminder().fireAt !== fireAt);

    expect(getDepartureReminder().fireAt).toBe(addMinutes(fireAt, 30));
  });

  test('switching a toggle off cancels its reminder', async () => {
    const { app, notifications, getDepartureReminder } = await openApp(await createFlightTrip());

    await app.actions.updateProfile({
      notifications: { ...DEFAULT_NOTIFICATIONS, checkInReminders: false },
    });
    await waitUntil(() => notifications.scheduledById.size < 2);

    expect([...notifications.scheduledById.values()]).toEqual([getDepartureReminder()]);
  });

  test('signing out removes the reminders and stops the background check', async () => {
    const { app, notifications } = await openApp(await createFlightTrip());
    expect(notifications.isBackgroundCheckActive).toBe(true);

    await app.stores.session.getState().signOut();
    await waitUntil(() => !notifications.isBackgroundCheckActive);

    expect(notifications.scheduledById.size).toBe(0);
  });
});

describe('the background check', () => {
  test('raises an alert once across repeated runs and the next launch', async () => {
    const flightTrip = await createFlightTrip();
    const { app, notifications, closeApp, runCheck, listShownTitles, waitForTitle } =
      await openApp(flightTrip);
    await closeApp();

    await flightTrip.sendAlert('While closed');
    await runCheck();
    await runCheck();
    expect(listShownTitles()).toEqual(['While closed']);

    startSync(await app.restart(), notifications);
    await flightTrip.sendAlert('After launch');
    await waitForTitle('After launch');
    await runCheck();
    expect(listShownTitles()).toEqual(['While closed', 'After launch']);
  });

  test('moves the reminder of a delayed flight and drops it on cancellation', async () => {
    const flightTrip = await createFlightTrip({ hoursToDeparture: 10 });
    const { closeApp, runCheck, getDepartureReminder } = await openApp(flightTrip);
    const { fireAt } = getDepartureReminder();
    await closeApp();

    await flightTrip.writeStatus('delayed', {
      estDeparture: addMinutes(flightTrip.flight.startAt, 90),
    });
    await runCheck();
    expect(getDepartureReminder().fireAt).toBe(addMinutes(fireAt, 90));

    await flightTrip.writeStatus('cancelled');
    await runCheck();
    expect(getDepartureReminder()).toBeUndefined();
  });

  test('drops the reminder of a trip that the user was removed from', async () => {
    const flightTrip = await createFlightTrip({ hoursToDeparture: 10 });
    const { closeApp, runCheck, getDepartureReminder } = await openApp(flightTrip);
    await closeApp();

    const membershipId = getMembershipId(flightTrip.trip.id, flightTrip.user.id);
    await admin.firestore.doc(`memberships/${membershipId}`).delete();
    await runCheck();

    expect(getDepartureReminder()).toBeUndefined();
  });

  test('reconnects an app that went offline before it was suspended', async () => {
    const flightTrip = await createFlightTrip();
    const { app, closeApp, runCheck, listShownTitles } = await openApp(flightTrip);
    app.device.setConnected(false);
    await closeApp();

    await flightTrip.sendAlert('After landing');
    await runCheck();

    expect(listShownTitles()).toEqual(['After landing']);
  });

  test('stores nothing while signed out', async () => {
    const device = createFakeDevice();
    const notifications = createMemoryNotifications({ permission: 'granted' });

    await runBackgroundCheck({ firebase: await connectClient(), device, notifications });

    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});

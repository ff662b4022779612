import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryNotifications } from '../../dev/app/memoryNotifications.js';
import { createFlightTrip } from '../support/createFlightTrip.js';
import { pressButton, renderApp } from './support/renderApp.js';

const findBookingScreen = () => screen.findByRole('button', { name: 'Edit booking' });

function waitForReadMark(alert) {
  return waitFor(async () => expect((await alert.get()).get('readAt')).not.toBeNull());
}

test('tapping an alert opens its booking and marks it read', async () => {
  const { user, sendAlert } = await createFlightTrip();
  const alert = await sendAlert('TP 1351 is delayed by 25 min');
  await renderApp({ user });

  await pressButton('Alerts, 1 unread');
  await pressButton(/^Unread, TP 1351 is delayed/);

  expect(await findBookingScreen()).toBeOnTheScreen();
  await waitForReadMark(alert);
});

test('alerts are listed newest first, and all can be marked read', async () => {
  const { user, sendAlert } = await createFlightTrip();
  const alerts = [
    await sendAlert('Older alert', { createdAt: new Date(0) }),
    await sendAlert('Newer alert'),
  ];
  await renderApp({ user });
  await pressButton('Alerts, 2 unread');
  const titles = await screen.findAllByText(/er alert$/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Newer alert', 'Older alert']);

  await pressButton('Mark all read');

  expect(await screen.findByText('All read')).toBeOnTheScreen();
  for (const alert of alerts) await waitForReadMark(alert);
});

test('an alert whose booking or trip is gone says so', async () => {
  const { user, sendAlert } = await createFlightTrip();
  await sendAlert('No booking', { bookingId: randomUUID() });
  await sendAlert('No trip', { tripId: randomUUID() });
  await renderApp({ user });

  await pressButton('Alerts, 2 unread');

  expect(
    await screen.findByRole('button', { name: /No booking.*This booking was deleted/ }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /No trip.*You no longer have this trip/ }),
  ).toBeOnTheScreen();
});

test('a notification that launches the app opens its booking and marks the alert read', async () => {
  const { user, trip, flight, sendAlert } = await createFlightTrip();
  const alert = await sendAlert('TP 1351 is cancelled');
  const notifications = createMemoryNotifications({ permission: 'granted' });
  notifications.tapNotification({
    data: { alertId: alert.id, tripId: trip.id, bookingId: flight.id },
  });

  await renderApp({ user, notifications });

  expect(await findBookingScreen()).toBeOnTheScreen();
  await waitForReadMark(alert);
});

test('tapping a reminder in the running app opens its booking', async () => {
  const { user } = await createFlightTrip();
  const notifications = createMemoryNotifications({ permission: 'granted' });
  await renderApp({ user, notifications });
  await waitFor(() => expect(notifications.scheduledById.size).toBe(2));

  notifications.tapNotification([...notifications.scheduledById.values()][0]);

  expect(await findBookingScreen()).toBeOnTheScreen();
});

test('permission is requested on the timeline of an upcoming flight, not at launch', async () => {
  const { user } = await createFlightTrip();
  const { notifications } = await renderApp({ user });
  await screen.findByRole('button', { name: /Lisbon/ });
  expect(notifications.permission).toBe('undetermined');

  await pressButton(/Lisbon/);

  await waitFor(() => expect(notifications.scheduledById.size).toBe(2));
  expect(notifications.permission).toBe('granted');
});

import { randomUUID } from 'node:crypto';
import { seedUser } from '../../../dev/seedDocuments.js';
import { toDocumentData } from '../../../functions/domain/documents.js';
import { addMinutes } from '../../../functions/domain/time.js';
import { pressButton, waitForText } from '../../../test/support/browser.js';

async function seedAlerts({ firestore }, { users, trips, bookings }) {
  const [flight, , connection] = bookings.lisbon;
  const alerts = [
    {
      kind: 'gate_change',
      ageMinutes: 4,
      title: 'TP 1351 has moved to gate A14',
      body: 'LHR → LIS now boards at gate A14 instead of A10.',
    },
    {
      kind: 'delay',
      ageMinutes: 38,
      title: 'TP 1351 is delayed by 25 min',
      body: 'LHR → LIS now departs at 07:45 instead of 07:20.',
    },
    {
      kind: 'tight_connection',
      ageMinutes: 190,
      isRead: true,
      bookingId: connection.id,
      title: 'Tight connection at MAD',
      body: 'IB 574 · ORY → MAD now arrives only 20 min before IB 533 · MAD → LIS leaves.',
    },
    {
      kind: 'cancellation',
      ageMinutes: 1500,
      isRead: true,
      bookingId: randomUUID(),
      title: 'TP 1363 is cancelled',
      body: 'LHR → LIS won’t fly. Contact the airline to rebook.',
    },
  ];
  for (const { ageMinutes, isRead, ...fields } of alerts) {
    const createdAt = addMinutes(new Date().toISOString(), -ageMinutes);
    const target = { userId: users.ana.id, tripId: trips.lisbon.id, bookingId: flight.id };
    await firestore
      .collection('alerts')
      .add(toDocumentData({ ...target, ...fields, createdAt, readAt: isRead ? createdAt : null }));
  }
}

/** Restarts the app with a cache that holds no alerts, and a server that never answers. */
async function restartWithoutAlerts(page) {
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/values/account'));
    const entry = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(
      key,
      JSON.stringify({ ...entry, value: { ...entry.value, alerts: null } }),
    );
  });
  await page.reload();
}

export async function captureAlertList({ admin, seedDemo, openPage, capture }) {
  const demo = await seedDemo();
  await seedAlerts(admin, demo);
  const page = await openPage({ user: demo.users.ana });
  await waitForText(page, 'Dolomites');
  await page.getByRole('button', { name: 'Alerts, 2 unread' }).waitFor();
  await capture(page, 'trips--unread');
  await pressButton(page, 'Alerts');
  await waitForText(page, 'This booking was deleted');
  await capture(page, 'alerts--default');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await pressButton(page, 'Mark all read');
  await capture(page, 'alerts--offline');
}

export async function captureAlertsWithoutContent({ admin, openPage, capture }) {
  const page = await openPage({ user: await seedUser(admin) });
  await pressButton(page, 'Alerts');
  await waitForText(page, 'No alerts');
  await capture(page, 'alerts--empty');
  await restartWithoutAlerts(page);
  await pressButton(page, 'Alerts');
  await capture(page, 'alerts--loading');
  await page.context().setOffline(true);
  await waitForText(page, 'Not on this phone yet');
  await capture(page, 'alerts--not-cached');
}

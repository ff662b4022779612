import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp } from 'firebase-admin/app';
import { connectAdmin } from '../../../dev/admin.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { fromSnapshot } from '../../../functions/domain/documents.js';
import { createAlertPushSender } from '../../../functions/src/adapters/alertPushSender.js';

const rules = readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8');
const openContexts = [];

/**
 * Seeds `bookings` in a trip of `organizer`. A refresh covers every trip of a project, so each call
 * uses a project of its own, without triggers.
 */
export async function createFlightProject(bookings) {
  const projectId = `demo-flights-${randomBytes(6).toString('hex')}`;
  await initializeTestEnvironment({ projectId, firestore: { rules } });
  const devContext = connectAdmin(projectId);
  const { firestore } = devContext;
  const context = { ...devContext, pushSender: createAlertPushSender(firestore) };
  openContexts.push(context);
  const organizer = await seedUser(context);
  const trip = await seedTrip(context, { organizer });
  await seedBookings(context, trip, bookings);
  const listDocuments = async (name) =>
    (await firestore.collection(name).get()).docs.map(fromSnapshot);
  return {
    context,
    organizer,
    trip,
    listAlerts: () => listDocuments('alerts'),
    listStatuses: () => listDocuments('flightStatus'),
  };
}

afterAll(async () => {
  for (const { adminApp, firestore } of openContexts) {
    await firestore.terminate();
    await deleteApp(adminApp);
  }
});

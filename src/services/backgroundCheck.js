import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { fromSnapshot } from '../../functions/domain/documents.js';
import { isInStatusWindow } from '../../functions/domain/flightStatus.js';
import { listReminders } from '../../functions/domain/reminders.js';
import { resetFirestoreConnection } from './listeners.js';
import { notifyNewAlerts, scheduleReminders } from './localNotifications.js';
import { createUserCache } from './persistence.js';
import { throwServiceError } from './serviceError.js';
import { buildAlertsQuery } from './subscriptions.js';

async function fetchDocuments(source) {
  const { docs } = await getDocsFromServer(source).catch(throwServiceError);
  return docs.map(fromSnapshot);
}

/** A cached trip with the server's flight statuses, or nothing if the user has lost access to it. */
async function fetchLiveTrip({ firestore }, record, now) {
  const { trip, members = [] } = record;
  const bookings = (record.bookings ?? []).filter(({ deletedAt }) => !deletedAt);
  const source = query(collection(firestore, 'flightStatus'), where('tripId', '==', trip.id));
  try {
    const hasLiveFlight = bookings.some((booking) => isInStatusWindow(booking, now));
    const statuses = hasLiveFlight ? await fetchDocuments(source) : [];
    const flightStatusesByBookingId = Object.fromEntries(
      statuses.map((status) => [status.bookingId, status]),
    );
    return [{ trip, members, bookings, flightStatusesByBookingId }];
  } catch (error) {
    if (error.code === 'not-allowed') return [];
    throw error;
  }
}

/**
 * One run of the background task: raises the signed-in user's new alerts, and moves the reminders
 * of their cached trips with live delays and cancellations. Rejects if the server is unreachable.
 */
export async function runBackgroundCheck({ firebase, device, notifications }) {
  await firebase.auth.authStateReady();
  const userId = firebase.auth.currentUser?.uid;
  if (!userId) return;
  const cache = createUserCache(device.storage, userId);
  const now = new Date(device.getDeviceTime()).toISOString();
  const hasSignedOut = () => firebase.auth.currentUser?.uid !== userId;

  // A suspended app's connection is stale, or closed if the app was offline when it was suspended.
  await resetFirestoreConnection(firebase, true);
  const alerts = await fetchDocuments(buildAlertsQuery(firebase, userId));
  if (hasSignedOut()) return;
  await notifyNewAlerts({ cache, notifications, alerts, now });

  // The cache lacks unsent edits, which the open app has already scheduled reminders for.
  if ((await cache.readMutations()).some(({ refusal }) => !refusal)) return;
  const records = await cache.readTrips();
  const trips = await Promise.all(records.map((record) => fetchLiveTrip(firebase, record, now)));
  const toggles = (await cache.read('account'))?.profile?.notifications;
  if (hasSignedOut()) return;
  const reminders = listReminders({ trips: trips.flat(), userId, toggles, now });
  await scheduleReminders({ notifications, reminders, now });
}

import { logger } from 'firebase-functions/v2';
import { fromSnapshot } from '../../domain/documents.js';
import { getExpectedTimes } from '../../domain/flightStatus.js';
import { hasValidTimeZones } from '../../domain/rezoning.js';
import { DAY_MS } from '../../domain/time.js';
import { DEFAULT_NOTIFICATIONS } from '../../domain/userSchema.js';
import { listConnectionAlerts, listFlightAlerts } from './alertRules.js';
import { readFlightStatuses } from './listFlightsToRefresh.js';

// Covers the legs before and after any flight in its status window.
const CONNECTION_SEARCH_MS = 3 * DAY_MS;

const TOGGLE_BY_KIND = {
  delay: 'delays',
  tight_connection: 'delays',
  gate_change: 'gateChanges',
  cancellation: 'cancellations',
};

function hasNewExpectedTimes({ booking, previousStatus, status }) {
  const [before, after] = [previousStatus, status].map((each) => getExpectedTimes(booking, each));
  return before.startAt !== after.startAt || before.endAt !== after.endAt;
}

async function findConnectionAlerts(firestore, tripId, changes, now) {
  if (!changes.some(hasNewExpectedTimes)) return [];
  const { docs } = await firestore
    .collection('bookings')
    .where('tripId', '==', tripId)
    .where('startAt', '>=', new Date(Date.parse(now) - CONNECTION_SEARCH_MS))
    .where('startAt', '<=', new Date(Date.parse(now) + CONNECTION_SEARCH_MS))
    .get();
  const bookings = docs.map(fromSnapshot).filter(hasValidTimeZones);
  const statuses = await readFlightStatuses(firestore, bookings);
  const previousStatuses = new Map(statuses);
  for (const { booking, previousStatus } of changes) {
    previousStatuses.set(booking.id, previousStatus);
  }
  return listConnectionAlerts(bookings, previousStatuses, statuses);
}

async function listRecipients(firestore, tripId) {
  const memberships = await firestore.collection('memberships').where('tripId', '==', tripId).get();
  if (memberships.empty) return [];
  const users = await firestore.getAll(
    ...memberships.docs.map((membership) => firestore.doc(`users/${membership.get('userId')}`)),
  );
  return users
    .filter(({ exists }) => exists)
    .map((user) => ({
      userId: user.id,
      toggles: { ...DEFAULT_NOTIFICATIONS, ...user.get('notifications') },
    }));
}

/** Alerts the members of a trip to its status `changes`. An alert that fails to send is dropped. */
export async function sendTripAlerts({ firestore, pushSender }, { tripId, changes, now }) {
  const alerts = [
    ...changes.flatMap(listFlightAlerts),
    ...(await findConnectionAlerts(firestore, tripId, changes, now)),
  ];
  if (alerts.length === 0) return;
  const sendAlerts = async ({ userId, toggles }) => {
    for (const { kind, bookingId, title, body } of alerts) {
      if (!toggles[TOGGLE_BY_KIND[kind]]) continue;
      try {
        await pushSender.send(userId, title, body, { tripId, bookingId, kind });
      } catch (error) {
        logger.warn(`Dropped the ${kind} alert of bookingId ${bookingId}: ${error.message}`);
      }
    }
  };
  await Promise.all((await listRecipients(firestore, tripId)).map(sendAlerts));
}

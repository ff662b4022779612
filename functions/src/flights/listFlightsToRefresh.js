import { fromSnapshot } from '../../domain/documents.js';
import {
  getCurrentFlightStatus,
  isInStatusWindow,
  STATUS_WINDOW_MINUTES,
} from '../../domain/flightStatus.js';
import { hasValidTimeZones } from '../../domain/rezoning.js';
import { addMinutes } from '../../domain/time.js';

const FINAL_STATES = ['landed', 'cancelled'];

/** Returns a Map from booking id to the stored status, for each of `bookings` that has one. */
export async function readFlightStatuses(firestore, bookings) {
  if (bookings.length === 0) return new Map();
  const snapshots = await firestore.getAll(
    ...bookings.map(({ id }) => firestore.doc(`flightStatus/${id}`)),
  );
  return new Map(
    snapshots.filter(({ exists }) => exists).map((status) => [status.id, fromSnapshot(status)]),
  );
}

async function listFlightsInWindow(firestore, now) {
  const windowStart = new Date(addMinutes(now, -STATUS_WINDOW_MINUTES));
  const windowEnd = new Date(addMinutes(now, STATUS_WINDOW_MINUTES));
  const flights = firestore.collection('bookings').where('type', '==', 'flight');
  const filterByWindow = (field) =>
    flights.where(field, '>=', windowStart).where(field, '<=', windowEnd).orderBy(field);
  const querySnapshots = await Promise.all([
    filterByWindow('startAt').get(),
    filterByWindow('endAt').where('startAt', '<', windowStart).get(),
  ]);
  return querySnapshots
    .flatMap(({ docs }) => docs.map(fromSnapshot))
    .filter((booking) => hasValidTimeZones(booking) && isInStatusWindow(booking, now));
}

/** The flight bookings in their status window that have neither landed nor been cancelled. */
export async function listFlightsToRefresh(firestore, now) {
  const bookings = await listFlightsInWindow(firestore, now);
  const statuses = await readFlightStatuses(firestore, bookings);
  return bookings.filter((booking) => {
    const status = getCurrentFlightStatus(booking, statuses.get(booking.id));
    return !FINAL_STATES.includes(status?.state);
  });
}

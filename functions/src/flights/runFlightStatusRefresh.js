import { logger } from 'firebase-functions/v2';
import pMap from 'p-map';
import { getLocalStart } from '../../domain/booking.js';
import { getFlightKey } from '../../domain/flightStatus.js';
import { listFlightsToRefresh } from './listFlightsToRefresh.js';
import { sendTripAlerts } from './sendTripAlerts.js';
import { storeFlightStatus } from './storeFlightStatus.js';

// Even if every call hangs, 2,000 flights take 2000 / 50 × 8 s, which is within the function's timeout.
export const CONCURRENCY = 50;
const SOURCE_TIMEOUT_MS = 8000;

function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** One flight number may fly several legs on a date, so the origin is part of a flight's identity. */
function getLegKey(booking) {
  return `${getFlightKey(booking)}_${booking.details.fromIata}`;
}

async function fetchReport(flightStatusSource, booking, { now, sourceTimeoutMs }) {
  const { flightNumber, fromIata, toIata } = booking.details;
  const flight = {
    flightNumber,
    date: getLocalStart(booking).date,
    fromIata,
    toIata,
    scheduledDeparture: booking.startAt,
    scheduledArrival: booking.endAt,
  };
  try {
    const signal = AbortSignal.timeout(sourceTimeoutMs);
    return await flightStatusSource.fetchStatus(flight, { signal, now });
  } catch (error) {
    logger.warn(`No status for flight ${getLegKey(booking)}: ${error.message}`);
    return null;
  }
}

async function refreshFlight({ firestore, flightStatusSource }, bookings, options) {
  const report = await fetchReport(flightStatusSource, bookings[0], options);
  const changes = await Promise.all(
    bookings.map((booking) =>
      storeFlightStatus(firestore, booking, report, options.now).catch((error) =>
        logger.error(`Storing the status of bookingId ${booking.id} failed`, error),
      ),
    ),
  );
  return changes.filter(Boolean);
}

/**
 * Fetches and stores the status of each flight in its window at the instant `now`, then sends the
 * alerts. A failure affects only its own flight or trip. Returns `{ bookingCount, flightCount }`.
 */
export async function runFlightStatusRefresh(
  context,
  { now = new Date().toISOString(), sourceTimeoutMs = SOURCE_TIMEOUT_MS } = {},
) {
  const bookings = await listFlightsToRefresh(context.firestore, now);
  const bookingsByFlight = groupItems(bookings, getLegKey);
  const changesByFlight = await pMap(
    bookingsByFlight.values(),
    (flightBookings) => refreshFlight(context, flightBookings, { now, sourceTimeoutMs }),
    { concurrency: CONCURRENCY },
  );
  // Alerts come last, because a connection depends on the status of both its legs.
  await pMap(
    groupItems(changesByFlight.flat(), ({ booking }) => booking.tripId),
    ([tripId, changes]) =>
      sendTripAlerts(context, { tripId, changes, now }).catch((error) =>
        logger.error(`Alerting tripId ${tripId} failed`, error),
      ),
    { concurrency: CONCURRENCY },
  );
  return { bookingCount: bookings.length, flightCount: bookingsByFlight.size };
}

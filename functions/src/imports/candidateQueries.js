// Reads the few bookings of a trip that an import needs. A tombstone has none of the queried
// fields, so no query returns one.
import { fromSnapshot } from '../../domain/documents.js';
import { hasUnknownTimeZone, hasValidTimeZones } from '../../domain/rezoning.js';
import { DAY_MS } from '../../domain/time.js';

// Firestore's limit for `in` and `array-contains-any`.
const MAX_FILTER_VALUE_COUNT = 30;
// More than one, because the very nearest booking may lack a known zone too.
const NEIGHBOR_COUNT = 5;

function splitFilterValues(values) {
  const distinctValues = [...new Set(values)];
  return Array.from(
    { length: Math.ceil(distinctValues.length / MAX_FILTER_VALUE_COUNT) },
    (_, index) =>
      distinctValues.slice(index * MAX_FILTER_VALUE_COUNT, (index + 1) * MAX_FILTER_VALUE_COUNT),
  );
}

function listDistinctBookings(querySnapshots) {
  const bookings = querySnapshots.flatMap(({ docs }) => docs.map(fromSnapshot));
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return [...bookingsById.values()].filter(hasValidTimeZones);
}

/** A day either way covers the same local date in any zone. */
function filterByStart(tripBookings, startAt) {
  if (!startAt) return tripBookings.where('startAt', '==', null);
  return tripBookings
    .where('startAt', '>=', new Date(Date.parse(startAt) - DAY_MS))
    .where('startAt', '<=', new Date(Date.parse(startAt) + DAY_MS));
}

/** The bookings that share a code, a fingerprint or a start date with one of `incomingBookings`. */
export async function listCandidateBookings(transaction, tripBookings, incomingBookings) {
  const codes = incomingBookings.flatMap(({ confirmationCode: code }) =>
    code ? [code, code.toUpperCase(), code.toLowerCase()] : [],
  );
  const fingerprints = incomingBookings.map(({ fingerprint }) => fingerprint);
  const startInstants = new Set(incomingBookings.map(({ startAt }) => startAt));
  const queries = [
    ...splitFilterValues(codes).map((values) =>
      tripBookings.where('confirmationCode', 'in', values),
    ),
    ...splitFilterValues(fingerprints).map((values) =>
      tripBookings.where('importFingerprints', 'array-contains-any', values),
    ),
    ...[...startInstants].map((startAt) => filterByStart(tripBookings, startAt)),
  ];
  return listDistinctBookings(await Promise.all(queries.map((query) => transaction.get(query))));
}

/** The bookings that start just before and after each of `incomingBookings` that lacks a zone. */
export async function listNearbyBookings(tripBookings, incomingBookings) {
  const queries = incomingBookings
    .filter((booking) => hasUnknownTimeZone(booking) && booking.startAt)
    .flatMap(({ startAt }) => [
      tripBookings.where('startAt', '<=', new Date(startAt)).orderBy('startAt', 'desc'),
      tripBookings.where('startAt', '>', new Date(startAt)).orderBy('startAt'),
    ]);
  return listDistinctBookings(
    await Promise.all(queries.map((query) => query.limit(NEIGHBOR_COUNT).get())),
  );
}

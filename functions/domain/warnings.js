import { isTransportLeg } from './booking.js';
import { getComparisonKey } from './text.js';
import {
  DAY_MS,
  getMinutesBetween,
  getUtcOffsetMinutes,
  HOUR_MS,
  isTimeZone,
  listNights,
  MINUTE_MS,
} from './time.js';

/** A connection with a shorter gap is tight. */
export const MIN_CONNECTION_MINUTES = 60;

// A leg covers the preceding night only if it arrives later than 04:00.
const NIGHT_END_MS = 4 * HOUR_MS;

function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function isActive({ cancelledAt, deletedAt }) {
  return !cancelledAt && !deletedAt;
}

function getOriginKey({ details }) {
  return getComparisonKey(details.fromIata ?? details.fromStation ?? '');
}

function getDestinationKey({ details }) {
  return getComparisonKey(details.toIata ?? details.toStation ?? '');
}

/** Active flights and trains that have a departure time, in order of departure. */
function listLegs(bookings) {
  return bookings
    .filter((booking) => isActive(booking) && isTransportLeg(booking) && booking.startAt)
    .sort((a, b) => compareStrings(a.startAt, b.startAt) || compareStrings(a.id, b.id));
}

/** Active stays of at least one night, in order of check-in. */
function listStays(bookings) {
  return bookings
    .filter((booking) => isActive(booking) && booking.type === 'hotel')
    .filter(({ details: { checkIn, checkOut } }) => checkIn && checkOut && checkIn < checkOut)
    .sort(
      (a, b) => compareStrings(a.details.checkIn, b.details.checkIn) || compareStrings(a.id, b.id),
    );
}

/**
 * Returns `{ arriving, departing, gapMinutes }` for each leg that has a previous leg, in order of
 * departure. The previous leg is the latest to arrive at the departure point among those that
 * departed earlier. `gapMinutes` has no upper bound and may be negative.
 */
export function findConnections(bookings) {
  const legs = listLegs(bookings);
  const latestArrivals = new Map();
  const recordArrival = (leg) => {
    const destinationKey = getDestinationKey(leg);
    if (!destinationKey || !leg.endAt) return;
    const latest = latestArrivals.get(destinationKey);
    if (!latest || leg.endAt >= latest.endAt) latestArrivals.set(destinationKey, leg);
  };

  const connections = [];
  let recordedCount = 0;
  for (const departing of legs) {
    while (legs[recordedCount].startAt < departing.startAt) recordArrival(legs[recordedCount++]);
    const arriving = latestArrivals.get(getOriginKey(departing));
    if (!arriving) continue;
    const gapMinutes = getMinutesBetween(arriving.endAt, departing.startAt);
    connections.push({ arriving, departing, gapMinutes });
  }
  return connections;
}

/** Returns each pair of `stays` that share a night. `stays` is in order of check-in. */
function findOverlappingPairs(stays) {
  const pairs = [];
  let openStays = [];
  for (const stay of stays) {
    openStays = openStays.filter(({ details }) => details.checkOut > stay.details.checkIn);
    for (const openStay of openStays) pairs.push([openStay, stay]);
    openStays.push(stay);
  }
  return pairs;
}

function getEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

/** The wall-clock time of `instant` in `timeZone`, as milliseconds since 1970-01-01T00:00. */
function getWallClockMs(instant, timeZone) {
  return Date.parse(instant) + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
}

/** The nights that each booking covers, in days since 1970-01-01, with `endDay` excluded. */
function listCoveredRanges(bookings) {
  const stayRanges = listStays(bookings).map(({ details }) => ({
    startDay: getEpochDay(details.checkIn),
    endDay: getEpochDay(details.checkOut),
  }));
  // The security rules check only the syntax of a zone name, so a stored one may be unknown.
  const legRanges = listLegs(bookings)
    .filter(({ endAt, startTz, endTz }) => endAt && isTimeZone(startTz) && isTimeZone(endTz))
    .map(({ startAt, startTz, endAt, endTz }) => ({
      startDay: Math.floor(getWallClockMs(startAt, startTz) / DAY_MS),
      endDay: Math.ceil((getWallClockMs(endAt, endTz) - NIGHT_END_MS) / DAY_MS) - 1,
    }));
  return [...stayRanges, ...legRanges].sort((a, b) => a.startDay - b.startDay);
}

function findMissingNights(trip, bookings) {
  if (!trip.startDate || !trip.endDate) return [];
  const ranges = listCoveredRanges(bookings);
  const missingNights = [];
  let rangeIndex = 0;
  for (const night of listNights(trip.startDate, trip.endDate)) {
    const day = getEpochDay(night);
    while (rangeIndex < ranges.length && ranges[rangeIndex].endDay <= day) rangeIndex++;
    const isCovered = rangeIndex < ranges.length && ranges[rangeIndex].startDay <= day;
    if (!isCovered) missingNights.push(night);
  }
  return missingNights;
}

/** The id, times and locations of `booking`: the values whose change ends a dismissal. */
function getBookingSignature(booking) {
  const { id, type, startAt, endAt, details } = booking;
  if (type !== 'hotel') {
    return [id, startAt, endAt, getOriginKey(booking), getDestinationKey(booking)].join(',');
  }
  const { checkIn, checkInTime, checkOut, checkOutTime, name, address } = details;
  const locationKeys = [name, address].map((text) => getComparisonKey(text ?? ''));
  return [id, checkIn, checkInTime, checkOut, checkOutTime, ...locationKeys].join(',');
}

function buildWarning(kind, bookings, night = null) {
  return {
    key: [kind, night, ...bookings.map(getBookingSignature)].join('|'),
    kind,
    bookingIds: bookings.map(({ id }) => id),
    night,
  };
}

/**
 * Returns `{ key, kind, bookingIds, night }` for each tight connection, pair of overlapping stays
 * and missing night. The result, its order included, is independent of the order of `bookings`.
 * The `bookingIds` of a tight connection are `[arriving, departing]`.
 */
export function computeWarnings({ trip, bookings }) {
  return [
    ...findConnections(bookings)
      .filter(({ gapMinutes }) => gapMinutes < MIN_CONNECTION_MINUTES)
      .map(({ arriving, departing }) => buildWarning('tight_connection', [arriving, departing])),
    ...findOverlappingPairs(listStays(bookings)).map((pair) => buildWarning('overlap_stay', pair)),
    ...findMissingNights(trip, bookings).map((night) => buildWarning('missing_night', [], night)),
  ];
}

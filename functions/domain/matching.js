// Decides which stored booking each imported booking refers to.
import { getLocalEnd, getLocalStart, isTransportLeg } from './booking.js';
import { getComparisonKey } from './text.js';
import { isSameTraveler } from './travelers.js';

/** The detail fields that tell apart the bookings under one confirmation code. */
export const ROUTE_FIELDS = {
  flight: ['fromIata', 'toIata'],
  train: ['fromStation', 'toStation'],
  hotel: ['name'],
  car: ['pickupPlace'],
};

const toKey = (text) => (text ? getComparisonKey(text) : '');
const getStartDate = (booking) => getLocalStart(booking)?.date;
const getStartTime = (booking) => getLocalStart(booking)?.time;
const getEndDate = (booking) => getLocalEnd(booking)?.date ?? getStartDate(booking);
const getServiceKey = ({ details }) => toKey(details.flightNumber ?? details.trainNumber);
const getRouteKeys = ({ type, details }) =>
  ROUTE_FIELDS[type].map((field) => toKey(details[field]));

const KEY_FIELD_GETTERS = {
  flight: [getServiceKey, getStartDate],
  train: [getStartDate, getStartTime],
  hotel: [getStartDate, getEndDate],
  car: [getStartDate, getStartTime],
};

function hasSameValue(getValue, first, second) {
  return Boolean(getValue(first)) && getValue(first) === getValue(second);
}

function hasSameCode(first, second) {
  return hasSameValue((booking) => toKey(booking.confirmationCode), first, second);
}

function hasSharedTraveler(first, second) {
  return first.travelers.some((name) =>
    second.travelers.some((otherName) => isSameTraveler(name, otherName)),
  );
}

/** Counts the route fields that both bookings have, by whether they agree. "Paris" is "Paris Est". */
function compareRoutes(first, second) {
  const secondKeys = getRouteKeys(second);
  const agreements = getRouteKeys(first).flatMap((key, index) =>
    key && secondKeys[index]
      ? [key.includes(secondKeys[index]) || secondKeys[index].includes(key)]
      : [],
  );
  const sameCount = agreements.filter(Boolean).length;
  return { sameCount, differentCount: agreements.length - sameCount };
}

function hasOverlappingDates(first, second) {
  return getStartDate(first) < getEndDate(second) && getStartDate(second) < getEndDate(first);
}

function hasSameKeyFields(first, second) {
  const [firstFields, secondFields] = [first, second].map((booking) => [
    ...getRouteKeys(booking),
    ...KEY_FIELD_GETTERS[booking.type].map((getField) => getField(booking) || ''),
  ]);
  return firstFields.some(Boolean) && firstFields.join('|') === secondFields.join('|');
}

/** True if both describe one reservation on the same date, with one code or without a code. */
export function isDuplicate(stored, incoming) {
  if (stored.type !== incoming.type || !hasSameKeyFields(stored, incoming)) return false;
  if (!incoming.confirmationCode || hasSameCode(stored, incoming)) return true;
  // A code for other travelers is a separate reservation on the same service.
  const listsTravelers = stored.travelers.length > 0 && incoming.travelers.length > 0;
  return !stored.confirmationCode && (!listsTravelers || hasSharedTraveler(stored, incoming));
}

function isSameLeg(stored, incoming) {
  const { sameCount, differentCount } = compareRoutes(stored, incoming);
  const hasSameDate = hasSameValue(getStartDate, stored, incoming);
  if (!isTransportLeg(incoming)) {
    return differentCount === 0 || hasSameDate || hasOverlappingDates(stored, incoming);
  }
  const hasSameService = hasSameValue(getServiceKey, stored, incoming);
  if (differentCount > 0) {
    const hasSameTime = hasSameValue(getStartTime, stored, incoming);
    return sameCount > 0 && hasSameDate && (hasSameService || hasSameTime);
  }
  if (sameCount > 0 || hasSameService) return true;
  // No route to compare: a leg is ruled out only by another service number or another date.
  const hasBothServices = getServiceKey(stored) && getServiceKey(incoming);
  return !hasBothServices && (hasSameDate || !stored.startAt || !incoming.startAt);
}

/** Sort keys of a possible match, the best match lowest, or null if the two cannot match. */
function rankMatch(stored, incoming) {
  if (stored.type !== incoming.type) return null;
  const isRepeat = stored.importFingerprints?.includes(incoming.fingerprint);
  const isCodeMatch = hasSameCode(stored, incoming) && isSameLeg(stored, incoming);
  if (!isRepeat && !isCodeMatch && !isDuplicate(stored, incoming)) return null;
  const distanceMs = Math.abs(Date.parse(stored.startAt) - Date.parse(incoming.startAt));
  return [
    isRepeat ? 0 : 1,
    isCodeMatch ? 0 : 1,
    -compareRoutes(stored, incoming).sameCount,
    Number.isNaN(distanceMs) ? Number.MAX_SAFE_INTEGER : distanceMs,
    stored.cancelledAt ? 1 : 0,
    hasSharedTraveler(stored, incoming) ? 0 : 1,
  ];
}

function compareRanks(first, second) {
  return first.map((value, index) => value - second[index]).find(Boolean) ?? 0;
}

/** A cancellation that names only its code applies to every leg under that code. */
function isWholeCancellation(incoming) {
  const identifiers = [...getRouteKeys(incoming), getServiceKey(incoming), incoming.startAt];
  return incoming.isCancelled && !identifiers.some(Boolean);
}

/** True if `incoming` may replace the leg `stored`, rather than precede or follow it. */
function isPossibleReroute(stored, incoming) {
  if (!isTransportLeg(incoming) || stored.type !== incoming.type) return false;
  if (stored.cancelledAt || !hasSameCode(stored, incoming)) return false;
  const hasOverlappingTimes = stored.startAt < incoming.endAt && incoming.startAt < stored.endAt;
  return hasOverlappingTimes || compareRoutes(stored, incoming).sameCount > 0;
}

/**
 * Returns `{ incoming, matches, isRouteUncertain }` for each of `incomingBookings`. No stored booking
 * is paired with two legs. `isRouteUncertain` marks a new leg that may replace an unpaired one.
 */
export function matchBookings(storedBookings, incomingBookings) {
  const pairs = incomingBookings
    .flatMap((incoming) =>
      storedBookings.map((stored) => ({ stored, incoming, rank: rankMatch(stored, incoming) })),
    )
    .filter(({ rank }) => rank)
    .sort((first, second) => compareRanks(first.rank, second.rank));
  const matchesByIncoming = new Map(incomingBookings.map((incoming) => [incoming, []]));
  const unpairedBookings = new Set(storedBookings);
  for (const { stored, incoming } of pairs) {
    const matches = matchesByIncoming.get(incoming);
    if (matches.length > 0 && !isWholeCancellation(incoming)) continue;
    if (unpairedBookings.delete(stored)) matches.push(stored);
  }
  return [...matchesByIncoming].map(([incoming, matches]) => ({
    incoming,
    matches,
    isRouteUncertain:
      matches.length === 0 &&
      [...unpairedBookings].some((stored) => isPossibleReroute(stored, incoming)),
  }));
}

// Nobody is on two journeys or in two hotels at once, so one of two such readings is wrong.
import { UNKNOWN_TIME_ZONE } from '../../../domain/booking.js';

const CATEGORIES_BY_TYPE = { flight: 'journey', train: 'journey', hotel: 'hotel', car: 'car' };

function getPeriod({ type, startAt, endAt, details }) {
  return type === 'hotel'
    ? { start: details.checkIn, end: details.checkOut }
    : { start: startAt, end: endAt };
}

function isOverlapping(first, second) {
  if (!first.start || !second.start) return false;
  const [earlier, later] = first.start < second.start ? [first, second] : [second, first];
  return later.start === earlier.start || later.start < earlier.end;
}

function isComparable(booking, other) {
  if (booking.isCancelled || other.isCancelled) return false;
  if (CATEGORIES_BY_TYPE[booking.type] !== CATEGORIES_BY_TYPE[other.type]) return false;
  // Two rooms of one hotel are two bookings for the same nights.
  if (booking.type === 'hotel') return booking.details.name !== other.details.name;
  // Two instants cannot be compared when only one of their zones is known.
  return (booking.startTz === UNKNOWN_TIME_ZONE) === (other.startTz === UNKNOWN_TIME_ZONE);
}

/** True when `booking` overlaps another of `bookings` that it cannot be combined with. */
export function hasConflict(booking, bookings) {
  return bookings.some(
    (other) =>
      other !== booking &&
      isComparable(booking, other) &&
      isOverlapping(getPeriod(booking), getPeriod(other)),
  );
}

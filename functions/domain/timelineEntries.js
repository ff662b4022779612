// An entry is one appearance of a booking on the timeline: its start or its end.
import { isTransportLeg } from './booking.js';
import { getBookingSchedule } from './bookingSchedule.js';

// The order of entries at the same instant.
const RANKS = { checkOut: 0, end: 1, start: 2, checkIn: 3 };

function getRank({ type }, side) {
  if (type !== 'hotel') return RANKS[side];
  return side === 'start' ? RANKS.checkIn : RANKS.checkOut;
}

function buildEntry(booking, schedule, side) {
  const bookedAt = side === 'start' ? booking.startAt : booking.endAt;
  return {
    booking,
    schedule,
    side,
    date: schedule[side].bookedDate,
    sortMs: Date.parse(bookedAt ?? schedule[side].instant),
    rank: getRank(booking, side),
  };
}

/** A flight or train has an entry for its end only if it arrives on another date. */
export function hasEndEntry(booking, { start, end, isCancelled }) {
  if (!end) return false;
  return !isTransportLeg(booking) || (!isCancelled && end.bookedDate !== start.bookedDate);
}

function addToGroup(groups, key, value) {
  if (groups.has(key)) groups.get(key).push(value);
  else groups.set(key, [value]);
}

/** By local date, the instants that an untimed check-out precedes and an untimed check-in follows. */
function groupMovementsByDate(entries) {
  const departuresByDate = new Map();
  const arrivalsByDate = new Map();
  for (const { booking, schedule, side, date, sortMs } of entries) {
    if (schedule.isCancelled || !schedule[side].time) continue;
    const isLeg = isTransportLeg(booking);
    if (side === 'start' || !isLeg) addToGroup(departuresByDate, date, sortMs);
    if (isLeg && schedule.end) {
      addToGroup(arrivalsByDate, schedule.end.bookedDate, Date.parse(booking.endAt));
    } else if (isLeg || (booking.type === 'hotel' && side === 'end')) {
      addToGroup(arrivalsByDate, date, sortMs);
    }
  }
  return { departuresByDate, arrivalsByDate };
}

/**
 * Moves an untimed check-out before its day's first departure, and an untimed check-in after its
 * last arrival. A date repeats across the date line, so neither moves past the stay's other end.
 */
function positionUntimedStay([checkIn, checkOut], { departuresByDate, arrivalsByDate }) {
  const { start, end } = checkIn.schedule;
  if (checkOut && !end.time) {
    const departures = departuresByDate.get(checkOut.date) ?? [];
    checkOut.sortMs = Math.min(checkOut.sortMs, ...departures.filter((ms) => ms > checkIn.sortMs));
  }
  if (!start.time) {
    const arrivals = arrivalsByDate.get(checkIn.date) ?? [];
    const limitMs = checkOut?.sortMs ?? Infinity;
    checkIn.sortMs = Math.max(checkIn.sortMs, ...arrivals.filter((ms) => ms < limitMs));
  }
}

function compareEntries(first, second) {
  return (
    first.sortMs - second.sortMs ||
    first.rank - second.rank ||
    (first.booking.id < second.booking.id ? -1 : 1)
  );
}

/**
 * Returns `entries`, each `{ booking, schedule, side, date, sortMs }`, in order of their booked
 * instants, and the `undatedBookings`.
 */
export function listTimelineEntries({ bookings, flightStatusesByBookingId = {} }) {
  const entries = [];
  const stays = [];
  const undatedBookings = [];
  for (const booking of bookings) {
    const schedule = getBookingSchedule(booking, flightStatusesByBookingId[booking.id]);
    if (!schedule.start) {
      undatedBookings.push(booking);
      continue;
    }
    const sides = hasEndEntry(booking, schedule) ? ['start', 'end'] : ['start'];
    const bookingEntries = sides.map((side) => buildEntry(booking, schedule, side));
    entries.push(...bookingEntries);
    if (booking.type === 'hotel') stays.push(bookingEntries);
  }
  const movements = groupMovementsByDate(entries);
  for (const stayEntries of stays) positionUntimedStay(stayEntries, movements);
  return { entries: entries.sort(compareEntries), undatedBookings };
}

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
  return {
    booking,
    schedule,
    side,
    date: schedule[side].bookedDate,
    sortMs: schedule[side].bookedMs,
    rank: getRank(booking, side),
  };
}

/** A flight or train has an entry for its end only if it arrives on another date. */
export function hasEndEntry(booking, { start, end, isCancelled }) {
  if (!end) return false;
  return !isTransportLeg(booking) || (!isCancelled && end.bookedDate !== start.bookedDate);
}

/** Groups `[date, instantMs]` pairs by date. */
function groupByDate(pairs) {
  const groups = new Map();
  for (const [date, instantMs] of pairs) {
    if (!groups.has(date)) groups.set(date, []);
    groups.get(date).push(instantMs);
  }
  return groups;
}

// A date repeats across the date line, so neither function below moves an entry past the other end
// of its own stay. Each of `stays` is `[checkIn, checkOut]`, and `checkOut` may be undefined.

/** Moves each untimed check-out before the first departure, pick-up or check-in of its date. */
function positionUntimedCheckOuts(stays, activeEntries) {
  const departuresByDate = groupByDate(
    activeEntries
      .filter(({ side, schedule }) => side === 'start' && schedule.start.time)
      .map(({ date, sortMs }) => [date, sortMs]),
  );
  for (const [checkIn, checkOut] of stays) {
    if (!checkOut || checkOut.schedule.end.time) continue;
    const departures = departuresByDate.get(checkOut.date) ?? [];
    checkOut.sortMs = Math.min(checkOut.sortMs, ...departures.filter((ms) => ms > checkIn.sortMs));
  }
}

/** A leg without an arrival time counts as arriving when it departs. */
function getArrival({ booking, schedule, date, sortMs }) {
  const hasArrivalTime = isTransportLeg(booking) && schedule.end;
  return hasArrivalTime ? [schedule.end.bookedDate, schedule.end.bookedMs] : [date, sortMs];
}

/** Moves each untimed check-in after the last arrival or check-out of its date. */
function positionUntimedCheckIns(stays, activeEntries) {
  const arrivalsByDate = groupByDate(
    activeEntries
      .filter(
        ({ booking, side }) =>
          isTransportLeg(booking) || (booking.type === 'hotel' && side === 'end'),
      )
      .map(getArrival),
  );
  for (const [checkIn, checkOut] of stays) {
    if (checkIn.schedule.start.time) continue;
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
  const activeEntries = entries.filter(({ schedule }) => !schedule.isCancelled);
  positionUntimedCheckOuts(stays, activeEntries);
  positionUntimedCheckIns(stays, activeEntries);
  return { entries: entries.sort(compareEntries), undatedBookings };
}

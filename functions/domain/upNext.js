import { isTransportLeg } from './booking.js';
import { listMemberBookings } from './myPlan.js';
import { addDays, DAY_MS, HOUR_MS } from './time.js';
import { listTimelineEntries } from './timelineEntries.js';

// From this long before departure, the gate and seat matter more than the code.
const BOARDING_WINDOW_MS = 3 * HOUR_MS;
// How long the address stays shown once a check-in or pick-up is due.
const GRACE_MS = { hotel: 3 * HOUR_MS, untimedHotel: 9 * HOUR_MS, car: HOUR_MS };

function buildLegStep(entry, nowMs) {
  const { start, end, status, isCancelled } = entry.schedule;
  const dueMs = start.instantMs;
  if (isCancelled) return { ...entry, phase: 'cancelled', dueMs, expiryMs: dueMs };
  const state = status?.lastKnownState;
  const expiryMs = state === 'landed' ? -Infinity : (end ?? start).instantMs;
  if (end && (state === 'departed' || nowMs >= dueMs)) {
    return { ...entry, side: 'end', phase: 'enRoute', dueMs, expiryMs };
  }
  const phase = dueMs - nowMs <= BOARDING_WINDOW_MS ? 'boarding' : 'upcoming';
  return { ...entry, phase, dueMs, expiryMs };
}

/** A check-in is due no earlier than its day's last arrival, delays included. */
function buildStopStep(entry, arrivalMsByDate) {
  const { booking, schedule, side, date, sortMs } = entry;
  const step = { ...entry, phase: 'upcoming', dueMs: sortMs, expiryMs: sortMs };
  if (side === 'end') return step;
  if (booking.type === 'car') return { ...step, expiryMs: sortMs + GRACE_MS.car };
  const dueMs = Math.max(sortMs, arrivalMsByDate.get(date) ?? sortMs);
  const graceMs = schedule.start.time ? GRACE_MS.hotel : GRACE_MS.untimedHotel;
  return { ...step, dueMs, expiryMs: dueMs + graceMs };
}

/** The steps that are not over at `nowMs`, soonest first. */
function listOpenSteps(entries, nowMs) {
  const legEntries = entries.filter(
    ({ booking, side }) => isTransportLeg(booking) && side === 'start',
  );
  const arrivalMsByDate = new Map(
    legEntries
      .filter(({ schedule }) => schedule.end && !schedule.isCancelled)
      .map(({ schedule: { end } }) => [end.bookedDate, end.instantMs]),
  );
  return [
    ...legEntries.map((entry) => buildLegStep(entry, nowMs)),
    ...entries
      .filter(({ booking }) => !isTransportLeg(booking))
      .map((entry) => buildStopStep(entry, arrivalMsByDate)),
  ]
    .filter(({ expiryMs }) => expiryMs > nowMs)
    .sort((first, second) => first.dueMs - second.dueMs || first.rank - second.rank);
}

/** A leg under way or boarding comes first, and a step that is about to be due before a due one. */
function selectStep(steps, nowMs) {
  return (
    steps.find(({ phase }) => phase === 'enRoute' || phase === 'boarding') ??
    steps.find(({ dueMs }) => dueMs > nowMs && dueMs - nowMs <= HOUR_MS) ??
    steps[0]
  );
}

function findStayOnNight(bookings, night) {
  return bookings.find(
    ({ type, details }) => type === 'hotel' && details.checkIn <= night && night < details.checkOut,
  );
}

function findNextStep(bookings, { flightStatusesByBookingId }, nowMs) {
  const activeBookings = bookings.filter(({ cancelledAt }) => !cancelledAt);
  const { entries } = listTimelineEntries({ bookings: activeBookings, flightStatusesByBookingId });
  const step = selectStep(listOpenSteps(entries, nowMs), nowMs);
  if (step?.phase !== 'enRoute') return step;
  return { ...step, stay: findStayOnNight(activeBookings, step.schedule.end.bookedDate) };
}

/**
 * What the user of `view` needs at the instant `now`: `{ booking, schedule, side, phase, stay }`, or
 * null. `phase` is "upcoming", "boarding", "enRoute" or "cancelled"; `stay` is where a leg that is
 * en route leads to. Other members' bookings count only when the user has none left. There is no
 * result earlier than the day before the trip, unless the step is due within 24 hours.
 */
export function findUpNext(view, now, today) {
  const nowMs = Date.parse(now);
  const step =
    findNextStep(listMemberBookings(view, view.userId), view, nowMs) ??
    findNextStep(view.bookings, view, nowMs);
  if (!step) return null;
  const { startDate } = view.trip;
  const isTripNear = Boolean(startDate) && today >= addDays(startDate, -1);
  return isTripNear || step.dueMs - nowMs <= DAY_MS ? step : null;
}

// A reminder is `{ id, fireAt, title, body, data: { tripId, bookingId } }`. A trip here is
// `{ trip, members, bookings, flightStatusesByBookingId }`.
import { isTransportLeg, UNKNOWN_TIME_ZONE } from './booking.js';
import { formatServiceNumber, getStopName } from './bookingText.js';
import { getCurrentFlightStatus, getDelayMinutes, getExpectedTimes } from './flightStatus.js';
import { formatDate, formatDuration } from './format.js';
import { listMemberBookings } from './myPlan.js';
import { addMinutes, toLocal } from './time.js';
import { DEFAULT_NOTIFICATIONS } from './userSchema.js';

/** iOS keeps no more pending notifications than this. */
const MAX_PENDING_REMINDERS = 64;

const CHECK_IN_LEAD_MINUTES = 24 * 60;
const DEPARTURE_LEAD_MINUTES = { flight: 3 * 60, train: 60 };

const FINAL_STATES = ['departed', 'landed', 'cancelled'];

function isAwaitingDeparture({ booking, status }, now) {
  if (!isTransportLeg(booking) || booking.cancelledAt || !booking.startAt) return false;
  // Without its zone, the instant of a departure is a guess.
  if (booking.startTz === UNKNOWN_TIME_ZONE) return false;
  return (
    getExpectedTimes(booking, status).startAt > now &&
    !FINAL_STATES.includes(getCurrentFlightStatus(booking, status)?.lastKnownState)
  );
}

/** The flights and trains of a trip that have yet to leave, each as `{ booking, status }`. */
export function listUpcomingLegs({ bookings, flightStatusesByBookingId }, now) {
  return bookings
    .map((booking) => ({ booking, status: flightStatusesByBookingId[booking.id] }))
    .filter((leg) => isAwaitingDeparture(leg, now));
}

function getLegName(booking) {
  return formatServiceNumber(booking) || `your ${booking.type}`;
}

function describeRoute(booking) {
  const [origin, destination] = ['start', 'end'].map((side) => getStopName(booking, side));
  return origin && destination ? `${origin} → ${destination} leaves` : 'It leaves';
}

function buildCheckInReminder({ booking }) {
  const { date, time } = toLocal(booking.startAt, booking.startTz);
  return {
    id: `check-in-${booking.id}`,
    fireAt: addMinutes(booking.startAt, -CHECK_IN_LEAD_MINUTES),
    title: `Time to check in for ${getLegName(booking)}`,
    body: `${describeRoute(booking)} on ${formatDate(date)} at ${time}.`,
  };
}

function buildDepartureReminder({ booking, status }) {
  const leadMinutes = DEPARTURE_LEAD_MINUTES[booking.type];
  const { startAt } = getExpectedTimes(booking, status);
  const delayMinutes = getDelayMinutes(booking, status);
  const gate = getCurrentFlightStatus(booking, status)?.gate;
  return {
    id: `departure-${booking.id}`,
    fireAt: addMinutes(startAt, -leadMinutes),
    title: `${formatDuration(leadMinutes)} until ${getLegName(booking)} departs`,
    body: [
      `${describeRoute(booking)} at ${toLocal(startAt, booking.startTz).time}`,
      gate ? ` from gate ${gate}` : '',
      delayMinutes ? `, ${formatDuration(delayMinutes)} late.` : '.',
    ].join(''),
  };
}

function listLegReminders(leg, { checkInReminders, departureReminders }) {
  return [
    checkInReminders && leg.booking.type === 'flight' && buildCheckInReminder(leg),
    departureReminders && buildDepartureReminder(leg),
  ].filter(Boolean);
}

/** The user's next reminders across `trips`, soonest first. `toggles` is their `notifications`. */
export function listReminders({ trips, userId, toggles, now }) {
  const listTripReminders = (view) =>
    listUpcomingLegs({ ...view, bookings: listMemberBookings(view, userId) }, now).flatMap((leg) =>
      listLegReminders(leg, { ...DEFAULT_NOTIFICATIONS, ...toggles }).map((reminder) => ({
        ...reminder,
        data: { tripId: view.trip.id, bookingId: leg.booking.id },
      })),
    );
  return trips
    .flatMap(listTripReminders)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_PENDING_REMINDERS);
}

/**
 * What to cancel and what to schedule so that `pendingReminders` become `reminders`. A pending one
 * that is already due stays, because Android may deliver it some minutes late.
 */
export function diffReminders(pendingReminders, reminders, now) {
  const isPending = (reminder) =>
    pendingReminders.some((pending) =>
      ['id', 'fireAt', 'title', 'body'].every((field) => pending[field] === reminder[field]),
    );
  const ids = new Set(reminders.map(({ id }) => id));
  return {
    obsoleteIds: pendingReminders
      .filter(({ id, fireAt }) => !ids.has(id) && fireAt > now)
      .map(({ id }) => id),
    changedReminders: reminders.filter((reminder) => !isPending(reminder)),
  };
}

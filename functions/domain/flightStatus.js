import { addMinutes, getMinutesBetween, toLocal } from './time.js';

/** How long before departure, and after the scheduled arrival, a flight's status is fetched. */
export const STATUS_WINDOW_MINUTES = 24 * 60;

/** The shortest delay that raises an alert. */
export const MIN_ALERT_DELAY_MINUTES = 15;

/** The flight number and local departure date, "TP1351_2027-05-03", or null if either is missing. */
export function getFlightKey({ type, details, startAt, startTz }) {
  if (type !== 'flight' || !details.flightNumber || !startAt) return null;
  return `${details.flightNumber}_${toLocal(startAt, startTz).date}`;
}

/** Returns `status`, or null if it is absent or was fetched for another flight number or date. */
export function getCurrentFlightStatus(booking, status) {
  return status && status.flightKey === getFlightKey(booking) ? status : null;
}

/** Minutes from the booked to the estimated departure; 0 if early, on time or without an estimate. */
export function getDelayMinutes(booking, status) {
  const estDeparture = getCurrentFlightStatus(booking, status)?.estDeparture;
  return estDeparture ? Math.max(0, getMinutesBetween(booking.startAt, estDeparture)) : 0;
}

/** The best known `{ startAt, endAt }`. Without `estArrival`, the arrival moves with the delay. */
export function getExpectedTimes(booking, status) {
  const { estDeparture, estArrival } = getCurrentFlightStatus(booking, status) ?? {};
  const delayedEndAt = booking.endAt && addMinutes(booking.endAt, getDelayMinutes(booking, status));
  return { startAt: estDeparture ?? booking.startAt, endAt: estArrival ?? delayedEndAt };
}

/** True for a flight, not cancelled by its vendor, whose status is fetched at the instant `now`. */
export function isInStatusWindow(booking, now) {
  if (booking.cancelledAt || !getFlightKey(booking)) return false;
  return (
    getMinutesBetween(now, booking.startAt) <= STATUS_WINDOW_MINUTES &&
    getMinutesBetween(booking.endAt ?? booking.startAt, now) <= STATUS_WINDOW_MINUTES
  );
}

// Which changes of flight status raise an alert, `{ kind, bookingId, title, body }`.
import { formatFlightNumber } from '../../domain/airlines.js';
import { getLocalStart } from '../../domain/booking.js';
import {
  getCurrentFlightStatus,
  getDelayMinutes,
  getExpectedTimes,
  MIN_ALERT_DELAY_MINUTES,
} from '../../domain/flightStatus.js';
import { formatDate, formatDuration } from '../../domain/format.js';
import { getMinutesBetween, toLocal } from '../../domain/time.js';
import { findConnections, MIN_CONNECTION_MINUTES } from '../../domain/warnings.js';

const PRE_DEPARTURE_STATES = ['scheduled', 'delayed'];

function getFlightName({ details }) {
  return formatFlightNumber(details.flightNumber);
}

function describeRoute({ details: { fromIata, toIata } }) {
  return fromIata && toIata ? `${fromIata} → ${toIata}` : 'The flight';
}

function buildCancellationAlert({ booking, previousStatus, status }) {
  if (status.state !== 'cancelled' || previousStatus?.lastKnownState === 'cancelled') return null;
  const { date, time } = getLocalStart(booking);
  return {
    kind: 'cancellation',
    title: `${getFlightName(booking)} is cancelled`,
    body: `${describeRoute(booking)} on ${formatDate(date)} at ${time} won’t fly. Contact the airline to rebook.`,
  };
}

function buildDelayAlert({ booking, previousStatus, status }) {
  const delayMinutes = getDelayMinutes(booking, status);
  const isNewDelay = delayMinutes !== getDelayMinutes(booking, previousStatus);
  if (delayMinutes < MIN_ALERT_DELAY_MINUTES || !isNewDelay) return null;
  const wasAlerted = getDelayMinutes(booking, previousStatus) >= MIN_ALERT_DELAY_MINUTES;
  const isBeforeDeparture = PRE_DEPARTURE_STATES.includes(status.state);
  // The actual departure time of a flight already known to be late is no news.
  if (!isBeforeDeparture && (wasAlerted || status.state !== 'departed')) return null;
  const verb = isBeforeDeparture ? 'now departs' : 'departed';
  const { time } = toLocal(status.estDeparture, booking.startTz);
  return {
    kind: 'delay',
    title: `${getFlightName(booking)} is delayed by ${formatDuration(delayMinutes)}`,
    body: `${describeRoute(booking)} ${verb} at ${time} instead of ${getLocalStart(booking).time}.`,
  };
}

function buildGateAlert({ booking, previousStatus, status }) {
  const isNewGate = previousStatus?.gate && previousStatus.gate !== status.gate;
  if (!isNewGate || !PRE_DEPARTURE_STATES.includes(status.state)) return null;
  return {
    kind: 'gate_change',
    title: `${getFlightName(booking)} has moved to gate ${status.gate}`,
    body: `${describeRoute(booking)} now boards at gate ${status.gate} instead of ${previousStatus.gate}.`,
  };
}

/** The alerts for one change, `{ booking, previousStatus, status }`. */
export function listFlightAlerts(change) {
  return [buildCancellationAlert(change), buildDelayAlert(change), buildGateAlert(change)]
    .filter(Boolean)
    .map((alert) => ({ ...alert, bookingId: change.booking.id }));
}

/** Minutes between the legs of a connection, or Infinity if either is cancelled. */
function getExpectedGapMinutes({ arriving, departing }, statuses) {
  const isCancelled = (leg) =>
    getCurrentFlightStatus(leg, statuses.get(leg.id))?.lastKnownState === 'cancelled';
  if (isCancelled(arriving) || isCancelled(departing)) return Infinity;
  return getMinutesBetween(
    getExpectedTimes(arriving, statuses.get(arriving.id)).endAt,
    getExpectedTimes(departing, statuses.get(departing.id)).startAt,
  );
}

function buildConnectionAlert({ arriving, departing }, gapMinutes) {
  const changePoint = arriving.details.toIata ?? arriving.details.toStation;
  const arrival =
    gapMinutes > 0
      ? `only ${formatDuration(gapMinutes)} before ${departing.title} leaves`
      : `too late for ${departing.title}`;
  return {
    kind: 'tight_connection',
    bookingId: arriving.id,
    title: `Tight connection at ${changePoint}`,
    body: `${arriving.title} now arrives ${arrival}.`,
  };
}

/**
 * The alerts for connections among `bookings` that were booked with enough time and have just
 * become tight. `previousStatuses` and `statuses` map booking ids to flight statuses.
 */
export function listConnectionAlerts(bookings, previousStatuses, statuses) {
  return findConnections(bookings).flatMap((connection) => {
    const gapMinutes = getExpectedGapMinutes(connection, statuses);
    const earlierGapMinutes = Math.min(
      connection.gapMinutes,
      getExpectedGapMinutes(connection, previousStatuses),
    );
    const hasBecomeTight =
      gapMinutes < MIN_CONNECTION_MINUTES && earlierGapMinutes >= MIN_CONNECTION_MINUTES;
    return hasBecomeTight ? [buildConnectionAlert(connection, gapMinutes)] : [];
  });
}

import { formatFlightNumber } from './airlines.js';
import { MAX_LENGTH } from './limits.js';
import { toInstant, toLocal } from './time.js';

/** The zone of an imported booking whose location gave none. Its wall-clock times are as printed. */
export const UNKNOWN_TIME_ZONE = 'UTC';

// Anchors `startAt` and `endAt` of a stay without times. It is never displayed.
const NOMINAL_STAY_TIME = '12:00';

function formatRoute(origin, destination) {
  return origin && destination ? `${origin} → ${destination}` : null;
}

const TITLE_BUILDERS = {
  flight: ({ flightNumber, fromIata, toIata }) =>
    [flightNumber && formatFlightNumber(flightNumber), formatRoute(fromIata, toIata)]
      .filter(Boolean)
      .join(' · ') || 'Flight',
  hotel: ({ name }) => name || 'Stay',
  train: ({ fromStation, toStation }) => formatRoute(fromStation, toStation) ?? 'Train',
  car: ({ company }) => company || 'Rental car',
};

/** The title of a booking that the user has not named. */
export function buildDefaultTitle({ type, details }) {
  return TITLE_BUILDERS[type](details).slice(0, MAX_LENGTH.text);
}

/** Derives `startAt`, `startTz`, `endAt` and `endTz` of a hotel booking from its details. */
export function getStayTimes({ checkIn, checkOut, checkInTime, checkOutTime }, timeZone) {
  const toStayInstant = (date, time) =>
    date ? toInstant(date, time || NOMINAL_STAY_TIME, timeZone) : null;
  return {
    startAt: toStayInstant(checkIn, checkInTime),
    startTz: timeZone,
    endAt: toStayInstant(checkOut, checkOutTime),
    endTz: timeZone,
  };
}

/** The wall-clock `{ date, time }` at which a booking starts, or null. A stay's time may be null. */
export function getLocalStart({ type, details, startAt, startTz }) {
  if (type === 'hotel')
    return details.checkIn && { date: details.checkIn, time: details.checkInTime };
  return startAt && toLocal(startAt, startTz);
}

/** The wall-clock `{ date, time }` at which a booking ends, or null. A stay's time may be null. */
export function getLocalEnd({ type, details, endAt, endTz }) {
  if (type === 'hotel')
    return details.checkOut && { date: details.checkOut, time: details.checkOutTime };
  return endAt && toLocal(endAt, endTz);
}

export function isTransportLeg({ type }) {
  return type === 'flight' || type === 'train';
}

/** The known zone of the booking start or end that is nearest to `instant`, or null. */
export function findNearestTimeZone(bookings, instant) {
  let nearest = { timeZone: null, distanceMs: Infinity };
  for (const { startAt, startTz, endAt, endTz } of bookings) {
    for (const [time, timeZone] of [
      [startAt, startTz],
      [endAt, endTz],
    ]) {
      if (!time || timeZone === UNKNOWN_TIME_ZONE) continue;
      const distanceMs = Math.abs(Date.parse(time) - Date.parse(instant));
      if (distanceMs < nearest.distanceMs) nearest = { timeZone, distanceMs };
    }
  }
  return nearest.timeZone;
}

import { getLocalEnd, getLocalStart } from './booking.js';
import { getCurrentFlightStatus, getExpectedTimes } from './flightStatus.js';
import { getDaysBetween, MINUTE_MS, toLocal } from './time.js';

function buildEndpoint(bookedLocal, bookedAt, expectedAt, timeZone) {
  if (!bookedLocal) return null;
  // The rules accept a stay that has dates but no instants.
  const bookedMs = Date.parse(bookedAt ?? `${bookedLocal.date}T12:00Z`);
  const instantMs = expectedAt === bookedAt ? bookedMs : Date.parse(expectedAt);
  const isChanged = Math.abs(instantMs - bookedMs) >= MINUTE_MS;
  const { date, time } = isChanged ? toLocal(expectedAt, timeZone) : bookedLocal;
  return {
    instantMs,
    timeZone,
    date,
    time: time ?? null,
    bookedMs,
    bookedDate: bookedLocal.date,
    replacedTime: isChanged ? bookedLocal.time : null,
    isLate: isChanged && instantMs > bookedMs,
  };
}

/**
 * The best known times of a booking. `start` and `end` are null or an endpoint: the expected
 * `instantMs`, `date` and `time` in `timeZone`; `bookedMs` and `bookedDate`; and, if the flight
 * status changed the time, `replacedTime` and `isLate`. `status` is null unless `storedStatus` was
 * fetched for this flight.
 */
export function getBookingSchedule(booking, storedStatus) {
  const { startAt, startTz, endAt, endTz, cancelledAt } = booking;
  const status = getCurrentFlightStatus(booking, storedStatus);
  const expected = status ? getExpectedTimes(booking, status) : booking;
  return {
    status,
    start: buildEndpoint(getLocalStart(booking), startAt, expected.startAt, startTz),
    end: buildEndpoint(getLocalEnd(booking), endAt, expected.endAt, endTz),
    isCancelled: Boolean(cancelledAt) || status?.lastKnownState === 'cancelled',
  };
}

export function getMinutesBetweenEndpoints(first, second) {
  return Math.round((second.instantMs - first.instantMs) / MINUTE_MS);
}

/** Days from the booked start date to the date of `endpoint`; negative across the date line. */
export function getDayOffset({ start }, endpoint) {
  return start && endpoint ? getDaysBetween(start.bookedDate, endpoint.date) : 0;
}

/** Minutes from start to end, or null if either is missing or they are out of order. */
export function getDurationMinutes({ start, end }) {
  const minuteCount = start && end ? getMinutesBetweenEndpoints(start, end) : 0;
  return minuteCount > 0 ? minuteCount : null;
}

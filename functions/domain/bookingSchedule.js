import { getLocalEnd, getLocalStart, UNKNOWN_TIME_ZONE } from './booking.js';
import { getCurrentFlightStatus, getExpectedTimes } from './flightStatus.js';
import { getDaysBetween, getMinutesBetween, isTimeZone, toLocal } from './time.js';

/** The security rules check only the syntax of a zone name, so a stored one may be unknown. */
export function replaceUnknownZones(booking) {
  const [startTz, endTz] = [booking.startTz, booking.endTz].map((timeZone) =>
    timeZone && isTimeZone(timeZone) ? timeZone : UNKNOWN_TIME_ZONE,
  );
  const isUnchanged = startTz === booking.startTz && endTz === booking.endTz;
  return isUnchanged ? booking : { ...booking, startTz, endTz };
}

function buildEndpoint({ bookedLocal, bookedAt, expectedAt, timeZone }) {
  if (!bookedLocal) return null;
  const isChanged = Boolean(bookedAt) && getMinutesBetween(bookedAt, expectedAt) !== 0;
  const { date, time } = isChanged ? toLocal(expectedAt, timeZone) : bookedLocal;
  return {
    instant: expectedAt ?? `${date}T12:00:00.000Z`,
    timeZone,
    date,
    time: time ?? null,
    bookedDate: bookedLocal.date,
    replacedTime: isChanged ? bookedLocal.time : null,
    isLate: isChanged && expectedAt > bookedAt,
  };
}

/**
 * The best known times of a booking. `start` and `end` are null or `{ instant, timeZone, date, time,
 * bookedDate, replacedTime, isLate }`, where `replacedTime` is the booked time if the flight status
 * changed it. `status` is null unless `storedStatus` was fetched for this flight.
 */
export function getBookingSchedule(storedBooking, storedStatus) {
  const booking = replaceUnknownZones(storedBooking);
  const status = getCurrentFlightStatus(booking, storedStatus);
  const expected = status ? getExpectedTimes(booking, status) : booking;
  const start = buildEndpoint({
    bookedLocal: getLocalStart(booking),
    bookedAt: booking.startAt,
    expectedAt: expected.startAt,
    timeZone: booking.startTz,
  });
  const end = buildEndpoint({
    bookedLocal: getLocalEnd(booking),
    bookedAt: booking.endAt,
    expectedAt: expected.endAt,
    timeZone: booking.endTz,
  });
  const isCancelled = Boolean(booking.cancelledAt) || status?.lastKnownState === 'cancelled';
  return { status, start, end, isCancelled };
}

/** Days from the booked start date to the date of `endpoint`; negative across the date line. */
export function getDayOffset({ start }, endpoint) {
  return start && endpoint ? getDaysBetween(start.bookedDate, endpoint.date) : 0;
}

/** Minutes from start to end, or null if either is missing or they are out of order. */
export function getDurationMinutes({ start, end }) {
  const minuteCount = start && end ? getMinutesBetween(start.instant, end.instant) : 0;
  return minuteCount > 0 ? minuteCount : null;
}

import { UNKNOWN_TIME_ZONE } from './booking.js';
import { isTimeZone, toInstant, toLocal } from './time.js';

/** The instant field of each end of a booking, with its zone field. */
export const ZONE_FIELDS = { startAt: 'startTz', endAt: 'endTz' };

/** The security rules check only the syntax of a zone name, so a stored one may not exist. */
export function hasValidTimeZones({ startTz, endTz }) {
  return [startTz, endTz].every((timeZone) => !timeZone || isTimeZone(timeZone));
}

export function hasUnknownTimeZone({ startTz, endTz }) {
  return startTz === UNKNOWN_TIME_ZONE || endTz === UNKNOWN_TIME_ZONE;
}

/**
 * Moves each end of `booking` that is in UNKNOWN_TIME_ZONE to `getTimeZone(zoneField)`, keeping its
 * wall-clock time. An end for which that returns no zone is unchanged.
 */
export function rezoneBooking(booking, getTimeZone) {
  const rezoned = { ...booking };
  for (const [instantField, zoneField] of Object.entries(ZONE_FIELDS)) {
    const timeZone = booking[zoneField] === UNKNOWN_TIME_ZONE && getTimeZone(zoneField);
    if (!timeZone) continue;
    rezoned[zoneField] = timeZone;
    if (!booking[instantField]) continue;
    const { date, time } = toLocal(booking[instantField], UNKNOWN_TIME_ZONE);
    rezoned[instantField] = toInstant(date, time, timeZone);
  }
  return rezoned;
}

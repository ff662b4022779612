// The only module that converts between zones. It uses bundled zone data, because the Intl
// implementation in Hermes rejects valid zone names and misformats offsets.
//
// instant: "2027-05-03T06:20:00.000Z"   date: "2027-05-03"   time: "07:20"
import moment from 'moment-timezone/moment-timezone.js';
import timeZoneTable from '../data/timeZones.json' with { type: 'json' };

moment.tz.load(timeZoneTable);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Moment normalizes the name on every lookup, which is slow, and a trip repeats few zones.
const zonesByName = new Map();

/** Returns null for an unknown name. */
function findZone(timeZone) {
  if (!zonesByName.has(timeZone)) zonesByName.set(timeZone, moment.tz.zone(timeZone ?? ''));
  return zonesByName.get(timeZone);
}

export function isTimeZone(timeZone) {
  return findZone(timeZone) !== null;
}

/** Skips Moment's cached guess, since a traveler's phone changes zone while the app runs. */
export function guessDeviceTimeZone() {
  return moment.tz.guess(true);
}

/** Zone names used in one ISO2 country. */
export function listCountryTimeZones(countryIso2) {
  return moment.tz.zonesForCountry(countryIso2) ?? [];
}

/**
 * Minutes east of UTC at `instant`. An unknown zone reads as UTC, because a stored booking must
 * still be shown when it names a zone that only a later release knows.
 */
export function getUtcOffsetMinutes(instant, timeZone) {
  return 0 - (findZone(timeZone)?.utcOffset(Date.parse(instant)) ?? 0);
}

/**
 * Converts a wall-clock date and time in `timeZone` to an instant. A time skipped by daylight
 * saving moves forward; a repeated time takes its first occurrence.
 */
export function toInstant(date, time, timeZone) {
  const zone = findZone(timeZone);
  if (!zone) throw new RangeError(`Unknown timeZone: ${timeZone}`);
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs + zone.parse(wallClockMs) * MINUTE_MS).toISOString();
}

/** Returns the wall-clock `{ date, time }` of `instant` in `timeZone`. */
export function toLocal(instant, timeZone) {
  const wallClock = addMinutes(instant, getUtcOffsetMinutes(instant, timeZone));
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function getMinutesBetween(startInstant, endInstant) {
  return Math.round((Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The dates from `startDate` up to, but excluding, `endDate`. */
export function listNights(startDate, endDate) {
  const nightCount = Math.max(0, getDaysBetween(startDate, endDate));
  return Array.from({ length: nightCount }, (_, index) => addDays(startDate, index));
}

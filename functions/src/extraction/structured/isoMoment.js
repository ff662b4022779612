import { parseMoment } from './textValues.js';

// Also accepts what vendors send in its place. Example: "2027-05-03T07:45:00+02:00",
// "2027-05-03 7:45+0:00" or "20270503T074500Z".
const ISO_DATE_TIME =
  /^(?<year>\d{4})-?(?<month>\d\d)-?(?<day>\d\d)(?:[T ]+(?<hour>\d\d?):?(?<minute>\d\d)(?::?\d\d(?:\.\d+)?)?)? ?(?<offset>Z|[+-]\d\d?(?::?\d\d)?)?$/i;
// Example: "+02:00", "-0500" or "+1".
const UTC_OFFSET = /^(?<sign>[+-])(?<hours>\d\d?):?(?<minutes>\d\d)?$/;

/** "+02:00" → 120. "Z" → 0. */
export function parseUtcOffset(text) {
  const { sign, hours = 0, minutes = 0 } = UTC_OFFSET.exec(text)?.groups ?? {};
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}

/**
 * Parses an ISO 8601 value, or else a date in words, into a moment with the wall-clock time as
 * written. `utcOffsetMinutes` is present when the value states an offset.
 */
export function parseIsoMoment(text, referenceDate) {
  if (!text) return {};
  const groups = ISO_DATE_TIME.exec(text)?.groups;
  if (!groups) return parseMoment(text, referenceDate);
  const { year, month, day, hour, minute, offset } = groups;
  return {
    date: `${year}-${month}-${day}`,
    time: hour && `${hour.padStart(2, '0')}:${minute}`,
    utcOffsetMinutes: hour && offset && parseUtcOffset(offset),
  };
}

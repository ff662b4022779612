import ICAL from 'ical.js';
import { getUtcOffsetMinutes, isTimeZone, toInstant } from '../../../domain/time.js';
import { isValidDate } from '../draft.js';
import { ExtractionError, PART_LIMITS } from '../problems.js';
import { parseIsoMoment } from './isoMoment.js';

// Example: "\r\n".
const LINE_BREAK = /\r\n?|\n/;
// Example: "DTSTART;" or "SUMMARY:".
const PROPERTY_START = /^[A-Za-z-]+[;:]/;
// Example: " ", which continues the line before.
const FOLD = /^[ \t]/;

/** Unfolds lines, and mends what the parser refuses: trailing spaces and unescaped line breaks. */
function normalizeLines(text) {
  const lines = [];
  for (const line of text.trim().split(LINE_BREAK)) {
    if (lines.length === 0 || PROPERTY_START.test(line)) lines.push(line);
    else if (FOLD.test(line)) lines[lines.length - 1] += line.slice(1);
    else if (line) lines[lines.length - 1] += `\\n${line}`;
  }
  return lines.map((line) => line.trimEnd()).join('\r\n');
}

function getOffsetMinutes(time, { date, time: wallClockTime }, timeZone) {
  if (timeZone) return getUtcOffsetMinutes(toInstant(date, wallClockTime, timeZone), timeZone);
  // Without a VTIMEZONE, the parser takes an unknown TZID for floating time.
  return time.zone === ICAL.Timezone.localTimezone ? undefined : time.utcOffset() / 60;
}

function toMoment(time, zoneName) {
  if (!time) return {};
  const { date, time: wallClockTime } = parseIsoMoment(time.toString());
  if (!isValidDate(date)) return {};
  if (time.isDate) return { date };
  const moment = { date, time: wallClockTime };
  const timeZone = typeof zoneName === 'string' && isTimeZone(zoneName) ? zoneName : undefined;
  const utcOffsetMinutes = getOffsetMinutes(time, moment, timeZone);
  return { ...moment, utcOffsetMinutes, timeZone: utcOffsetMinutes === 0 ? undefined : timeZone };
}

function toEvent(component) {
  const event = new ICAL.Event(component, { exceptions: [] });
  const getText = (owner, name) => String(owner.getFirstPropertyValue(name) ?? '').trim();
  const getZoneName = (name) => component.getFirstProperty(name)?.getParameter('tzid');
  const hasEnd =
    event.startDate && ['dtend', 'duration'].some((name) => component.hasProperty(name));
  return {
    summary: getText(component, 'summary'),
    description: getText(component, 'description'),
    location: getText(component, 'location'),
    structuredData: getText(component, 'structured-data'),
    start: toMoment(event.startDate, getZoneName('dtstart')),
    end: hasEnd
      ? toMoment(event.endDate, getZoneName(component.hasProperty('dtend') ? 'dtend' : 'dtstart'))
      : {},
    isCancelled:
      getText(component, 'status').toUpperCase() === 'CANCELLED' ||
      getText(component.parent, 'method').toUpperCase() === 'CANCEL',
  };
}

/** Parses an iCalendar file into its events, with `start` and `end` as moments. */
export function listCalendarEvents(content) {
  if (content.length > PART_LIMITS.calendarBytes) throw new ExtractionError('calendar-too-large');
  const text = normalizeLines(new TextDecoder().decode(content));
  try {
    const parsed = ICAL.parse(text);
    // The parser returns a list only for a file with several calendars.
    return (Array.isArray(parsed[0]) ? parsed : [parsed])
      .flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'))
      .slice(0, PART_LIMITS.bookings + 1)
      .map(toEvent)
      .filter((event) => event.start.date);
  } catch (cause) {
    throw new ExtractionError('part-damaged', { cause });
  }
}

import { addDays, addMinutes } from '../../../domain/time.js';
import { isValidDate } from '../draft.js';
import { parseUtcOffset } from '../structured/isoMoment.js';
import { parseMoment, readForwardHeaders } from '../structured/textValues.js';
import { applySentAt } from './sentAt.js';

const MAX_HEADER_COUNT = 8;
// Example: "+0200" or "GMT+2" after the time.
const PRINTED_UTC_OFFSET = /(?:GMT|UTC|:\d\d ?)(?<offset>[+-]\d\d?(?::?\d\d)?)\b|\b(?:GMT|UTC)$/;

/** An original cannot be newer than its forward, which settles "03/05/2027" in many cases. */
function choosePastDate(date, latestDate) {
  const [year, month, day] = date.split('-');
  return [date, `${year}-${day}-${month}`].find(
    (candidate) => isValidDate(candidate) && candidate <= latestDate,
  );
}

/** Mail programs quote the date in the zone of the person who forwards. */
function parseQuotedDate(text, { referenceDate, sentAt }) {
  const { date, time = '00:00' } = parseMoment(text, referenceDate);
  const pastDate = date && choosePastDate(date, addDays(referenceDate, 1));
  if (!pastDate) return null;
  const printed = PRINTED_UTC_OFFSET.exec(text);
  const utcOffsetMinutes = printed
    ? parseUtcOffset(printed.groups.offset ?? 'Z')
    : (sentAt?.utcOffsetMinutes ?? 0);
  return { instant: addMinutes(`${pastDate}T${time}:00Z`, -utcOffsetMinutes), utcOffsetMinutes };
}

/** Returns `context` with the subject, sender and date of the innermost mail quoted in `lines`. */
export function applyForwardHeaders(context, lines) {
  const { texts, ...original } = readForwardHeaders(lines);
  const quotedDates = texts
    .filter((text) => !original.subject || !text.endsWith(original.subject))
    .slice(-MAX_HEADER_COUNT)
    .map((text) => parseQuotedDate(text, context));
  const earliest = quotedDates
    .filter(Boolean)
    .sort((a, b) => a.instant.localeCompare(b.instant))[0];
  return applySentAt({ ...context, ...original }, earliest);
}

import { findKind, findLabelKind } from '../page/labels.js';
import { claimToken, isWholeCell, listTokens, matchSpans } from '../page/spans.js';

// Example: "1h 30m", "2 hrs 01 mins", "3 Std. 5 Min." or "45 min".
const DURATION =
  /(?<![\d:.])\d{1,2} ?(?:h|hrs?|hours?|std|u|uur)\.?,? ?\d{1,2} ?(?:m|mn|mins?|minutes?)\b|\b\d{1,3} ?min\b|\b\d\d?:\d\d std\b/g;
// Example: "UTC+02:00".
const UTC_OFFSET = /(?:utc|gmt) ?[+-] ?\d\d?(?::?\d\d)?|(?<=:\d\d)\+\d\d:\d\d/g;
// Example: "07:45", "7:45:00 p.m.", "7:45p" or "07:45 Uhr".
const COLON_TIME =
  /(?<!\d|\d:)(?<hour>[0-2]?\d):(?<minute>[0-5]\d)(?::[0-5]\d)?(?: ?(?<meridiem>[ap])(?:\.? ?m\b\.?|(?<! [ap])\b)| ?(?:uhr|uur|hrs?|hs|h)\b)?(?!\d)/g;
// Example: "3pm" or "7.45 a.m.".
const MERIDIEM_TIME =
  /(?<![\d:.,])(?<hour>[01]?\d)(?:\.?(?<minute>[0-5]\d))? ?(?<meridiem>[ap])\.?m\b\.?/g;
// Example: "7.45 Uhr", "15 Uhr" or "ore 7.45".
const WORDED_TIME =
  /(?<![\d:.,])(?=[\d.]{1,5} ?(?:uhr|uur)\b|\d\d?\.\d\d ?h|(?<=\b(?:ore|alle|dalle|kl\.?|um|om) )\d\d?\.\d)(?<hour>[0-2]?\d)(?:\.(?<minute>[0-5]\d))?(?: ?(?:uhr|uur|h)\b)?/g;
// Example: "12 noon".
const NOON = /\b(?:12 ?)?(?:noon|midday|mediodia|meio-dia|mezzogiorno)\b/g;
// Example: "22h30" or "14 h 05".
const LETTER_TIME = /(?<![\d:.,a-z])(?<hour>[0-2]?\d)(?:[hu]| h )(?<minute>[0-5]\d)\b/g;
// Example: "15h" in "à partir de 15h".
const LETTER_HOUR = /(?<=\b(?:de|des|das|as|las|a|avant|apres) )(?<hour>[0-2]?\d) ?h\b/g;
// Example: "07.45", but not a price.
const DOTTED_TIME =
  /(?<![\d.,]|[€$£] ?|(?:eur|usd|gbp|chf) ?)(?<hour>[0-2]?\d)\.(?<minute>[0-5]\d)(?![\d%]|[.,]\d| ?(?:[€$£%]|eur|usd|gbp|chf|kg))/g;
// Example: "0745" or "745a", as reservation systems print.
const COMPACT_TIME =
  /(?<![\w.,:/#-])(?<hour>[0-2]\d|\d(?=\d\d[ap]))(?<minute>[0-5]\d)(?<meridiem>[ap])?(?: ?hrs)?(?![\w/]|[.,:]\d)/g;

function formatTime({ hour = '12', minute = '00', meridiem } = {}) {
  const printedHour = Number(hour);
  const isTwelveHour = meridiem && printedHour <= 12;
  const hours = isTwelveHour ? (printedHour % 12) + (meridiem === 'p' ? 12 : 0) : printedHour;
  return hours < 24 ? `${String(hours).padStart(2, '0')}:${minute}` : undefined;
}

function matchCells(cells, pattern) {
  return cells.flatMap((cell) => matchSpans(cell, pattern));
}

function claimMatches(spans) {
  for (const { groups, ...span } of spans) {
    const value = formatTime(groups);
    if (value) claimToken({ ...span, kind: 'time', value });
  }
}

function hasTimeLabel(span) {
  const kinds = ['departure', 'arrival', 'time', 'checkIn', 'checkOut', 'pickup', 'dropoff'];
  return Boolean(findLabelKind({ ...span, kind: 'time' }, kinds));
}

/** "2h05" is a duration on a page that prints its times as "07:45" or "07h45". */
function listLetterTimes(cells, colonTimeCount) {
  const spans = matchCells(cells, LETTER_TIME);
  if (spans.length < colonTimeCount) return spans.filter(hasTimeLabel);
  const isPadded = spans.some(({ groups }) => groups.hour.startsWith('0'));
  return spans.filter(({ groups }) => !isPadded || groups.hour.length === 2);
}

/** Adds `time` tokens ("HH:mm") and `duration` tokens to `cells`, whose dates are claimed. */
export function claimTimes(cells) {
  for (const span of [...matchCells(cells, DURATION), ...matchCells(cells, UTC_OFFSET)]) {
    claimToken({ ...span, kind: 'duration' });
  }
  claimMatches(
    [COLON_TIME, MERIDIEM_TIME, WORDED_TIME, NOON].flatMap((pattern) => matchCells(cells, pattern)),
  );
  claimMatches(listLetterTimes(cells, listTokens(cells, 'time').length));
  claimMatches(matchCells(cells, LETTER_HOUR));
}

/**
 * Adds the times that look like other numbers, on a page that has hardly any plain ones. Service
 * numbers must be claimed first.
 */
export function claimBareTimes(cells) {
  const hasPlainTimes = listTokens(cells, 'time').length >= 2;
  const isInItineraryRow = ({ cell }) =>
    cell.line.cells.some(({ tokens }) => tokens.some(({ kind }) => kind !== 'time')) ||
    findKind(cell.line.cells[0].labels[0]?.values ?? [], ['departure', 'arrival']);
  const dottedTimes = matchCells(cells, DOTTED_TIME).filter((span) =>
    hasPlainTimes ? isWholeCell(span) && hasTimeLabel(span) : true,
  );
  const compactTimes = matchCells(cells, COMPACT_TIME).filter((span) =>
    hasPlainTimes
      ? isWholeCell(span) && hasTimeLabel(span)
      : hasTimeLabel(span) || isInItineraryRow(span),
  );
  claimMatches([...dottedTimes, ...compactTimes]);
}

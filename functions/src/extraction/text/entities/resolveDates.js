import { getDaysBetween } from '../../../../domain/time.js';
import { findBest } from '../page/spans.js';

// A date without a year may lie this far before the mail, as on a receipt.
const MAX_PAST_DAY_COUNT = 14;
const SAME_TRIP_DAY_COUNT = 45;
// Example: "$120" or "CO 80249", which suggest that the month comes first.
const US_CONVENTION = /(?<![a-z])\$ ?\d|\busd\b|\busa\b|united states|, [a-z]{2} \d{5}\b/;
// Example: "3:00 pm".
const TWELVE_HOUR_CLOCK = /\d ?[ap]\.?m\b/;
// Example: "€", or a common word of a language that always puts the day first.
const DAY_FIRST_CONVENTION =
  /[€£]|\b(?:eur|gbp|chf|und|ihre|votre|vous|fecha|reserva|prenotazione|partenza|vertrek|datum)\b/;

/** Returns "YYYY-MM-DD", or undefined if the calendar has no such day. */
function formatDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function getPrintedYear({ year, shortYear, separator }, referenceYear) {
  if (year || shortYear === undefined) return year;
  // After a month name, two digits far from the reference year are some other number.
  const yearOffset = 2000 + shortYear - referenceYear;
  return separator || (yearOffset >= -10 && yearOffset <= 2) ? 2000 + shortYear : undefined;
}

/** Takes the year from a nearby fully printed date, or else the next such day after the mail. */
function inferDate(month, day, referenceDate, printedDates) {
  const listAround = (date) =>
    [-1, 0, 1].flatMap((offset) => formatDate(Number(date.slice(0, 4)) + offset, month, day) ?? []);
  const candidates = printedDates.flatMap((printed) =>
    listAround(printed).map((date) => ({ date, gap: Math.abs(getDaysBetween(printed, date)) })),
  );
  const nearest = findBest(candidates, ({ gap }) => -gap);
  const upcoming = listAround(referenceDate).find(
    (date) => getDaysBetween(referenceDate, date) >= -MAX_PAST_DAY_COUNT,
  );
  return nearest?.gap <= SAME_TRIP_DAY_COUNT ? nearest.date : upcoming;
}

function readDates(tokens, referenceDate, isMonthFirst) {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const readings = tokens.map(({ parts }) => {
    const isSwapped = parts.separator && (parts.month > 12 || (isMonthFirst && parts.day <= 12));
    const [month, day] = isSwapped ? [parts.day, parts.month] : [parts.month, parts.day];
    return { month, day, year: getPrintedYear(parts, referenceYear) };
  });
  const printedDates = readings.map(({ year, month, day }) => year && formatDate(year, month, day));
  const anchors = [...new Set(printedDates)]
    .filter((date) => date && Math.abs(getDaysBetween(referenceDate, date)) > MAX_PAST_DAY_COUNT)
    .slice(0, 20);
  return readings.map(({ year, month, day }, index) =>
    year ? printedDates[index] : inferDate(month, day, referenceDate, anchors),
  );
}

function isAmbiguous({ parts: { separator, day, month } }) {
  return Boolean(separator) && day <= 12 && month <= 12 && day !== month;
}

/** Scores one reading of the ambiguous dates: they should be upcoming, close and confirmed. */
function scoreReading(tokens, dates, referenceDate) {
  const certainDates = dates.filter((_, index) => !isAmbiguous(tokens[index]));
  const ambiguousDates = dates.filter((date, index) => date && isAmbiguous(tokens[index]));
  const offsets = ambiguousDates.map((date) => getDaysBetween(referenceDate, date));
  const upcomingOffsets = offsets.filter((offset) => offset > 0);
  const spread = Math.max(...upcomingOffsets) - Math.min(...upcomingOffsets);
  return (
    (ambiguousDates.some((date) => certainDates.includes(date) || date === referenceDate) ? 4 : 0) +
    (offsets.every((offset) => offset >= -1) ? 3 : 0) +
    (spread < 28 ? 2 : 0)
  );
}

/** Positive when the page's conventions put the month first, negative when the day. */
function scoreConventions(page, tokens) {
  const numericParts = tokens.map(({ parts }) => parts).filter(({ separator }) => separator);
  const datedParts = numericParts.filter(({ year, shortYear }) => year ?? shortYear);
  const hasPattern = (pattern) => page.cells.some((cell) => pattern.test(cell.folded));
  if (datedParts.some(({ month }) => month > 12)) return 10;
  if (numericParts.some(({ day, separator }) => day > 12 || separator !== '/')) return -10;
  return (
    (hasPattern(US_CONVENTION) ? 2.5 : 0) +
    (hasPattern(TWELVE_HOUR_CLOCK) ? 1 : -2) -
    (hasPattern(DAY_FIRST_CONVENTION) ? 2 : 0)
  );
}

/**
 * Sets `value` ("YYYY-MM-DD", or undefined for an impossible date) on each date token, and
 * `isDoubtful` where nothing shows whether the day or the month comes first.
 */
export function resolveDates(page, tokens) {
  const { referenceDate } = page;
  let dates = readDates(tokens, referenceDate, false);
  let isOrderDoubtful = false;
  if (tokens.some(isAmbiguous)) {
    const monthFirstDates = readDates(tokens, referenceDate, true);
    const monthFirstLead =
      scoreConventions(page, tokens) +
      scoreReading(tokens, monthFirstDates, referenceDate) -
      scoreReading(tokens, dates, referenceDate);
    if (monthFirstLead > 0) dates = monthFirstDates;
    isOrderDoubtful = Math.abs(monthFirstLead) < 2;
  }
  tokens.forEach((token, index) => {
    token.value = dates[index];
    token.isDoubtful = isOrderDoubtful && isAmbiguous(token);
  });
}

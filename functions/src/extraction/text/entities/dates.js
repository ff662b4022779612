// Recognizes dates as printed. `resolveDates` then settles their year and day-month order.
import { findAlignedCell, listAdjacentKinds } from '../page/labels.js';
import { joinPatterns } from '../page/phrases.js';
import { claimToken, matchSpans } from '../page/spans.js';
import { MONTHS_BY_NAME, WEEKDAY_NAMES } from '../vocabulary/calendar.js';

// Example: "sept" or "marzo".
const MONTH = `(?<monthName>${[...MONTHS_BY_NAME.keys()].join('|')})(?![a-z])\\.?`;
// Example: "3", "03.", "3rd" or "1er".
const DAY = /(?<![\d:]|\b\d\d?\/)(?<day>[0-3]?\d)(?:st|nd|rd|th|er|o|°|\.)?/;
// Example: ", 2027" or " de 2027", but not the hour of " 20:27".
const FULL_YEAR = /(?:,? ?| del? |[-/])(?<year>20\d\d)(?![\d:])/;
// Example: "17" in "06may17", but not the hour of "7 jun 12:10" or "7 jun 11 am".
const SHORT_YEAR = /[ '/-]{0,2}(?<shortYear>\d\d)(?![\da-z]|[:.]\d| ?[ap]\.?m\b| uhr| h\b)/;
// Example: " - " or " au " between the two days of a range.
const RANGE_SEPARATOR = / ?(?:[-–—]|to|bis(?: zum)?|au|al?|tot|t\/m) ?/;

// Example: "2027-05-03" or "2027. 05. 03.".
const ISO_DATE = /(?<!\d)(?<year>20\d\d)([-/]|\. ?)(?<month>[01]?\d)\2(?<day>[0-3]?\d)(?!\d)/g;
// Example: "2027年5月3日".
const IDEOGRAPHIC_DATE = /(?:(?<year>20\d\d)年 ?)?(?<month>[01]?\d)月 ?(?<day>[0-3]?\d)日/g;
// Example: "2027. május 3." or "2027-May-03".
const YEAR_MONTH_DAY = joinPatterns(
  '(?<!\\d)(?<year>20\\d\\d)(?:\\. |-)',
  MONTH,
  '[ -]',
  DAY,
  '(?![\\d:])',
);
// Example: "May 3rd, 2027".
const MONTH_DAY_YEAR = joinPatterns('\\b', MONTH, '[ -]?', DAY, '(?!\\d)', FULL_YEAR);
// Example: "16 de mar. de 2026", "06MAY17" or "3 May".
const DAY_MONTH = joinPatterns(
  DAY,
  '(?: de | of |[ /-])?',
  MONTH,
  '(?:',
  FULL_YEAR,
  '|',
  SHORT_YEAR,
  ')?',
);
// Example: "September 30".
const MONTH_DAY = joinPatterns('\\b', MONTH, ' ?', DAY, '(?![\\d:a-z]|/\\d)');
// Example: "03/05/2027", "2.7.17" or "2. 7. 2017".
const NUMERIC_DATE =
  /(?<![\d.])(?<first>[0-3]?\d)(?<separator>[/-]|\. ?)(?<second>[0-3]?\d)\k<separator>(?:(?<year>20\d\d)|(?<! )(?<shortYear>\d\d))(?![\d:]|[/.-]\d\d(?![./]\d))/g;
// Example: "03.05." without a year.
const DOTTED_DAY_MONTH = /(?<![\d.])(?<first>[0-3]\d)(?<separator>\.)(?<second>[01]\d)\.(?!\d)/g;
// Example: "03/05" without a year.
const SLASHED_DAY_MONTH = /(?<![\d/])(?<first>[0-3]\d)(?<separator>\/)(?<second>[0-3]\d)(?![\d/])/g;
// The first pattern that matches a piece of text claims it.
const DATE_PATTERNS = [
  ISO_DATE,
  IDEOGRAPHIC_DATE,
  MONTH_DAY_YEAR,
  DAY_MONTH,
  YEAR_MONTH_DAY,
  MONTH_DAY,
  NUMERIC_DATE,
  DOTTED_DAY_MONTH,
  SLASHED_DAY_MONTH,
];

// Example: "03.05", which is a date only under a label that says so.
const SHORT_DATE = /^(?<first>[0-3]\d)(?<separator>[.-])(?<second>[01]\d)$/g;
// Example: "27" or "Thu 27".
const DAY_CELL = joinPatterns('^(?:[a-z]{2,10}[.,]? )?', DAY, '$');
// Example: "mai 2027".
const MONTH_CELL = joinPatterns('^', MONTH, '(?:', FULL_YEAR, ')?$');
// Example: "3 - " in "3 - 6 May 2027".
const LEADING_RANGE_DAY = joinPatterns('(?<![a-z./-])', DAY, RANGE_SEPARATOR, '$');
// Example: "-6, 2027" in "May 3-6, 2027".
const TRAILING_RANGE_DAY = joinPatterns(
  RANGE_SEPARATOR,
  DAY,
  '(?![\\d:]| ?[ap]m)(?:',
  FULL_YEAR,
  ')?',
);
// Example: "7".
const DIGIT = /\d/;

function readParts({ day, month, monthName, year, shortYear, first, second, separator }) {
  return {
    day: Number(day ?? first),
    month: monthName ? MONTHS_BY_NAME.get(monthName) : Number(month ?? second),
    year: year ? Number(year) : undefined,
    shortYear: shortYear ? Number(shortYear) : undefined,
    // Set when the day and the month could be the other way round.
    separator,
  };
}

/** Widens `span` to cover the weekday before it: "Fri, " or "sexta-feira, ". */
function includeWeekday(span) {
  let { start } = span;
  for (const word of span.cell.words.filter(({ end }) => end <= span.start).reverse()) {
    if (!WEEKDAY_NAMES.has(word.text) || start - word.end > 3) break;
    start = word.start;
  }
  return { ...span, start };
}

function claimRangeDays(token) {
  const { cell, parts } = token;
  const prefixCell = { folded: cell.folded.slice(0, token.start) };
  const [leading] = matchSpans(prefixCell, LEADING_RANGE_DAY);
  if (leading && Number(leading.groups.day) < parts.day) {
    const end = leading.start + leading.groups.day.length;
    const day = Number(leading.groups.day);
    claimToken({ kind: 'date', cell, start: leading.start, end, parts: { ...parts, day } });
  }
  const trailing = matchSpans(cell, TRAILING_RANGE_DAY).find(({ start }) => start === token.end);
  if (trailing && !parts.year && !parts.separator && Number(trailing.groups.day) > parts.day) {
    const { day, year } = readParts(trailing.groups);
    const start = cell.folded.indexOf(trailing.groups.day, trailing.start);
    if (claimToken({ ...trailing, kind: 'date', start, parts: { ...parts, day, year } })) {
      parts.year = year;
    }
  }
}

/** A calendar tile prints the day on one line and the month above or below it. */
function listStackedDates(cell) {
  return matchSpans(cell, DAY_CELL).flatMap((span) => {
    const neighbours = [cell.line.next, cell.line.previous].map((line) =>
      findAlignedCell(cell, line),
    );
    const [month] = neighbours.flatMap((other) => (other ? matchSpans(other, MONTH_CELL) : []));
    return month ? { ...span, groups: { ...span.groups, ...month.groups } } : [];
  });
}

/** Adds a `date` token with the printed `parts` to `cell` for each date in it. */
export function claimDates(cell) {
  if (!DIGIT.test(cell.folded)) return;
  const shortDates = matchSpans(cell, SHORT_DATE).filter((span) =>
    listAdjacentKinds(span).includes('date'),
  );
  const tokens = [
    ...DATE_PATTERNS.flatMap((pattern) => matchSpans(cell, pattern)),
    ...shortDates,
    ...listStackedDates(cell),
  ]
    .map(({ groups, ...span }) => ({ ...span, kind: 'date', parts: readParts(groups) }))
    .filter((token) => claimToken(token));
  tokens.forEach(claimRangeDays);
  for (const token of tokens) {
    const { start } = includeWeekday(token);
    token.hasWeekday = start < token.start;
    if (!cell.tokens.some((other) => other.end > start && other.end <= token.start)) {
      token.start = start;
    }
  }
}

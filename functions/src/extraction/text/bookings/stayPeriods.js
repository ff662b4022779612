// Finds the dates of a stay: under labels, as a range, or as a first day and a number of nights.
import { addDays, getDaysBetween } from '../../../../domain/time.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { findAlignedCell, findLabelKind } from '../page/labels.js';
import { findBest, matchSpans } from '../page/spans.js';
import { getLineDistance, getLineRange } from '../page/topics.js';
import { COUNTS_BY_WORD } from '../vocabulary/calendar.js';
import { listSections, pairSections } from './sections.js';

const MAX_NIGHT_COUNT = 120;
const MAX_RANGE_LINE_GAP = 4;
const MAX_NIGHT_COUNT_DISTANCE = 10;
const MAX_HEADING_DISTANCE = 6;
const MIN_CERTAIN_SCORE = 2;
const START_KINDS = ['checkIn', 'arrival'];
const END_KINDS = ['checkOut', 'departure'];
// Example: "3 nights", "three nights" or "2 Übernachtungen".
const NIGHT_COUNT =
  /\b(?<count>\d{1,2}|[a-z]{3,7})[ -](?:nights?|na(?:e)?chte?n?|ue?bernachtung(?:en)?|nuit(?:ee)?s?|noches?|noites?|diarias?|nott[ei]|overnachting(?:en)?)\b/g;
// Example: "Night(s)" or "Nächte: 2".
const NIGHT_LABEL =
  /\b(?:nights?|night\(s\)|nachten?|nuits?|noches|noites|notti):? ?(?<count>\d{1,2})?$/g;
// Example: "-20 %" or "from €44", which mark an advert.
const DISCOUNT =
  /\d ?%|\b(?:from|ab|des|desde|da|vanaf|partir de|for) (?:[a-z]?[€$£] ?\d|\d+ ?[€$£])/;

function isValidStay(checkIn, checkOut) {
  const nightCount = getDaysBetween(checkIn, checkOut);
  return nightCount > 0 && nightCount <= MAX_NIGHT_COUNT;
}

function readNightCount({ cell, groups }) {
  if (groups.count) return COUNTS_BY_WORD.get(groups.count) ?? Number(groups.count);
  const below = findAlignedCell(cell, cell.line.next);
  return Number((cell.line.isHeader ? below : (cell.right ?? below))?.text);
}

function listNightCounts(page) {
  return page.cells
    .filter((cell) => cell.topics.includes('hotel') && !DISCOUNT.test(cell.folded))
    .flatMap((cell) => [
      ...matchSpans(cell, NIGHT_COUNT),
      ...(cell.words.length <= 4 ? matchSpans(cell, NIGHT_LABEL) : []),
    ])
    .map((span) => ({ ...span, count: readNightCount(span) }))
    .filter(({ count }) => count > 0 && count <= MAX_NIGHT_COUNT);
}

function createPeriod(checkIn, checkOut, score) {
  const range = getLineRange([checkIn, checkOut]);
  return { checkIn, checkOut, range, score, isCertain: score >= MIN_CERTAIN_SCORE };
}

function scoreRange(checkIn, checkOut, nightCounts) {
  const isOneCell = checkIn.cell === checkOut.cell;
  const nightCount = getDaysBetween(checkIn.value, checkOut.value);
  const labelKinds = ['stay', ...START_KINDS, ...END_KINDS, ...(isOneCell ? ['date'] : [])];
  return (
    (nightCounts.some(({ count }) => count === nightCount) ? 3 : 0) +
    (findLabelKind(checkIn, labelKinds) ? 2 : 0) +
    (checkIn.cell.topics.includes('hotel') ? 1.5 : 0) +
    (checkIn.cell.line === checkOut.cell.line ? 0.5 : 0) +
    (isOneCell ? 0.2 : 0)
  );
}

function listRangePeriods(dates, nightCounts) {
  return dates.slice(1).flatMap((checkOut, index) => {
    const checkIn = dates[index];
    const lineGap = checkOut.cell.line.index - checkIn.cell.line.index;
    if (lineGap < 0 || lineGap > MAX_RANGE_LINE_GAP || !isValidStay(checkIn.value, checkOut.value))
      return [];
    return createPeriod(checkIn, checkOut, scoreRange(checkIn, checkOut, nightCounts));
  });
}

function listCountedPeriods(dates, nightCounts) {
  return nightCounts.slice(0, 1).flatMap((nights) => {
    const getDistance = (date) => getLineDistance(date, getLineRange([nights]));
    const isLabelled = ({ role }) => START_KINDS.includes(role);
    const checkIn = findBest(
      dates.filter((date) => getDistance(date) <= MAX_NIGHT_COUNT_DISTANCE),
      (date) =>
        (isLabelled(date) ? 100 : 0) +
        (date.cell.index <= nights.cell.index ? 10 : 0) -
        getDistance(date),
    );
    if (!checkIn) return [];
    const checkOut = { ...nights, value: addDays(checkIn.value, nights.count) };
    return createPeriod(checkIn, checkOut, isLabelled(checkIn) ? 3.2 : MIN_CERTAIN_SCORE);
  });
}

/** An agency's itinerary prints the first day in a heading, and labels only the last. */
function listHeadedPeriods(dates, endSections) {
  return endSections.flatMap(({ marker, dates: [checkOut] }) => {
    if (marker.kind !== 'checkOut' || checkOut?.cell.line !== marker.cell.line) return [];
    const checkIn = dates.findLast(({ cell }) => cell.index < marker.cell.index);
    const isNear =
      checkIn && getLineDistance(checkIn, getLineRange([marker])) <= MAX_HEADING_DISTANCE;
    return isNear && isValidStay(checkIn.value, checkOut.value)
      ? createPeriod(checkIn, checkOut, 3)
      : [];
  });
}

/** Two labels in a header row may head one stay in each row. */
function listLabelledPeriods(sections) {
  const { start, end } = sections;
  const first = { ...createPeriod(start.dates[0], end.dates[0], MIN_CERTAIN_SCORE), sections };
  const { line } = start.marker.cell;
  const isFullRow = ({ cell }) =>
    line.isHeader && line.cells.length > 2 && cell.line.cells.length === line.cells.length;
  const further = start.dates
    .slice(1)
    .filter(isFullRow)
    .flatMap((checkIn) => {
      const checkOut = end.dates.find(({ cell }) => cell.line === checkIn.cell.line);
      const isStay =
        checkOut &&
        checkIn.value >= first.checkOut.value &&
        isValidStay(checkIn.value, checkOut.value);
      return isStay ? { ...createPeriod(checkIn, checkOut, MIN_CERTAIN_SCORE), sections } : [];
    });
  return [first, ...further];
}

/** Returns `{ checkIn, checkOut, range, isCertain, sections }` for each stay that `page` may hold. */
export function listStayPeriods(page, usedTokens) {
  const sections = listSections(page, START_KINDS, END_KINDS, usedTokens);
  const labelled = pairSections(sections, isValidStay).flatMap(listLabelledPeriods);
  if (labelled.length > 0) return labelled;

  const nightCounts = listNightCounts(page);
  const dates = listBookingTokens([...page.cells, page.subject], 'date').filter(
    (date) => !usedTokens.has(date) && !DISCOUNT.test(date.cell.folded),
  );
  const periods = [
    ...listRangePeriods(dates, nightCounts),
    ...listHeadedPeriods(dates, sections.ends),
    ...listCountedPeriods(dates, nightCounts),
  ];
  const best = findBest(periods, ({ score }) => score);
  return best?.score > 0 ? [best] : [];
}

import { addDays, getDaysBetween } from '../../../../domain/time.js';
import { findAddress } from '../entities/addresses.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { findLabelKind } from '../page/labels.js';
import { findBest, matchSpans } from '../page/spans.js';
import { countPageTopic, getLineDistance, getLineRange, getTopicScore } from '../page/topics.js';
import { listDoubtfulFields } from './legDetails.js';
import { listDateRanges, listSections, pairSections } from './periods.js';
import { findStayName } from './stayName.js';

const MAX_NIGHT_COUNT = 120;
const MAX_NIGHT_COUNT_DISTANCE = 10;
// Example: "3 nights" or "2 Übernachtungen".
const NIGHT_COUNT =
  /\b(?<count>\d{1,2})[ -](?:nights?|nachte?n?|ubernachtung(?:en)?|nuit(?:ee)?s?|noches?|noites?|diarias?|nott[ei]|overnachting(?:en)?)\b/g;
// Example: "Night(s)" or "Nächte:", whose count follows.
const NIGHT_LABEL =
  /\b(?:nights?|night\(s\)|nachten?|nuits?|noches|noites|notti):? ?(?<count>\d{1,2})?$/g;

function isValidStay(checkIn, checkOut) {
  const nightCount = getDaysBetween(checkIn, checkOut);
  return nightCount > 0 && nightCount <= MAX_NIGHT_COUNT;
}

function listNightCounts(page) {
  const labelled = page.cells
    .filter((cell) => cell.words.length <= 4)
    .flatMap((cell) => matchSpans(cell, NIGHT_LABEL))
    .map((span) => {
      const valueCell = span.cell.right ?? span.cell.line.next?.cells[0];
      return { ...span, count: Number(span.groups.count ?? valueCell?.text) };
    });
  const inline = page.cells
    .flatMap((cell) => matchSpans(cell, NIGHT_COUNT))
    .map((span) => ({ ...span, count: Number(span.groups.count) }));
  return [...inline, ...labelled].filter(({ count }) => count > 0 && count <= MAX_NIGHT_COUNT);
}

function createPeriod(checkIn, checkOut, isCertain) {
  return { checkIn, checkOut, isCertain, range: getLineRange([checkIn, checkOut]) };
}

function listLabelledPeriods(page, startKinds, endKinds, usedTokens) {
  const sections = listSections(page, startKinds, endKinds, usedTokens);
  return pairSections(sections, isValidStay).map(({ start, end }) => ({
    ...createPeriod(start.dates[0], end.dates[0], true),
    sections: { start, end },
  }));
}

function findRangePeriod(page, nightCounts, usedTokens) {
  const periods = listDateRanges(page, usedTokens, isValidStay).map(([checkIn, checkOut]) => {
    const nightCount = getDaysBetween(checkIn.value, checkOut.value);
    const isLabelled = findLabelKind(checkIn, [
      'stay',
      'checkIn',
      'checkOut',
      'arrival',
      'departure',
      'date',
    ]);
    const isCertain =
      Boolean(isLabelled) ||
      (checkIn.cell.topics.includes('hotel') && !checkIn.cell.text.includes('%')) ||
      nightCounts.some(({ count }) => count === nightCount);
    return createPeriod(checkIn, checkOut, isCertain);
  });
  return (
    periods.find(({ isCertain }) => isCertain) ??
    periods.find(({ checkIn, checkOut }) => checkIn.cell.line === checkOut.cell.line)
  );
}

/** Reads a stay that is given as its first day and a number of nights. */
function findCountedPeriod(page, nightCounts, usedTokens) {
  const [nights] = nightCounts;
  if (!nights) return undefined;
  const range = getLineRange([nights]);
  const dates = listBookingTokens(page.cells, 'date').filter(
    (date) => !usedTokens.has(date) && getLineDistance(date, range) <= MAX_NIGHT_COUNT_DISTANCE,
  );
  const isLabelled = ({ role }) => role === 'checkIn' || role === 'arrival';
  const checkIn = findBest(
    dates,
    (date) =>
      (isLabelled(date) ? 100 : 0) +
      (date.cell.index <= nights.cell.index ? 10 : 0) -
      getLineDistance(date, range),
  );
  if (!checkIn) return undefined;
  const checkOut = { ...nights, value: addDays(checkIn.value, nights.count) };
  return createPeriod(checkIn, checkOut, true);
}

function listPeriods(page, usedTokens) {
  const labelled = listLabelledPeriods(
    page,
    ['checkIn', 'arrival'],
    ['checkOut', 'departure'],
    usedTokens,
  );
  if (labelled.length > 0) return labelled;
  const nightCounts = listNightCounts(page);
  const range = findRangePeriod(page, nightCounts, usedTokens);
  const period = range?.isCertain
    ? range
    : (findCountedPeriod(page, nightCounts, usedTokens) ?? range);
  return period ? [period] : [];
}

/** The time beside the date, or else one that has the label elsewhere on the page. */
function findTime(page, section, date, kind, isEnd) {
  const isOfOtherDay = ({ cell }) =>
    cell.tokens.some(({ kind, value }) => kind === 'date' && value !== date.value) &&
    cell !== date.cell;
  const isNear = (time) =>
    Math.abs(time.cell.line.index - date.cell.line.index) <= 2 && !isOfOtherDay(time);
  const ownTimes = section?.times.filter(isNear) ?? [];
  const labelled = listBookingTokens(page.cells, 'time').filter(
    (time) => findLabelKind(time, ['checkIn', 'checkOut']) === kind && !isOfOtherDay(time),
  );
  const [first, second] = ownTimes.length > 0 ? ownTimes : labelled;
  // Of a window such as "07:00 - 11:00", check-in takes the start and check-out the end.
  return (isEnd && second?.cell === first?.cell ? second : first)?.value;
}

function isStay(page, period) {
  const score = getTopicScore(page, period.range, 'hotel');
  const rivalTopics = ['flight', 'train', 'car', 'unsupported'];
  const rivalScore = Math.max(
    ...rivalTopics.map((topic) => getTopicScore(page, period.range, topic)),
  );
  const hasStayLabels = period.sections?.end.marker.kind === 'checkOut';
  return hasStayLabels ? score * 2 >= rivalScore : score > rivalScore * 0.8 && score >= 2;
}

/** Returns the stays of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readStays(page, usedTokens) {
  if (countPageTopic(page, 'hotel') === 0) return [];
  const periods = listPeriods(page, usedTokens).filter((period) => isStay(page, period));
  return periods.map(({ checkIn, checkOut, isCertain, range, sections }) => {
    const { name, cells, isDoubtful } = findStayName(page, range, periods.length > 1);
    const address = findAddress(page, range, cells);
    return {
      type: 'hotel',
      range,
      tokens: [checkIn, checkOut],
      start: {
        date: checkIn.value,
        time: findTime(page, sections?.start, checkIn, 'checkIn', false),
      },
      end: {
        date: checkOut.value,
        time: findTime(page, sections?.end, checkOut, 'checkOut', true),
      },
      details: { name, address },
      locationHints: [page.subject.text],
      doubtfulFields: listDoubtfulFields({
        name: isDoubtful,
        checkIn: !isCertain || checkIn.isDoubtful,
        checkOut: !isCertain || checkOut.isDoubtful,
      }),
    };
  });
}

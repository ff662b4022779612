// Finds the legs of one mode of transport. A mode is `{ type, listPlaces(cell), mergePlace(a, b),
// scorePlausibility(leg), isLeg(leg) }`.
import { addDays } from '../../../../domain/time.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { findBest } from '../page/spans.js';
import { getLineDistance, getLineRange } from '../page/topics.js';
import { collectLegTokens, sequenceTokens } from './legTokens.js';
import { listReadingOrders } from './readingOrders.js';
import { isSamePlace, removeRepeatedLegs } from './repeatedLegs.js';
import { segmentLegs } from './segmentLegs.js';

// Another reading order must score clearly better than row by row.
const UNUSUAL_ORDER_FACTOR = 0.95;
const UNUSUAL_ORDER_HANDICAP = 2.5;
const MAX_HEADING_ROW_DISTANCE = 4;

function readOwnDate({ startDate, isArrivalDay, departure, arrival }) {
  const leavesDayBefore = isArrivalDay && arrival?.value < departure?.value;
  return {
    date: addDays(startDate.value, leavesDayBefore ? -1 : 0),
    isDoubtful: startDate.isDoubtful,
  };
}

/** A leg without a date repeats the departure before it, or connects to its arrival. */
function continueDate(leg, previous, mode) {
  const { start, end } = previous;
  if (start.time === leg.departure?.value && isSamePlace(mode, previous.origin, leg.origin)) {
    return { date: start.date, isDoubtful: previous.isDateDoubtful };
  }
  const arrivalDate = end.date ?? addDays(start.date, end.time < start.time ? 1 : 0);
  const isNextDay = leg.departure?.value < end.time;
  const isConnection = isSamePlace(mode, previous.destination, leg.origin);
  const isReturn = isConnection && isSamePlace(mode, previous.origin, leg.destination);
  return {
    date: addDays(arrivalDate, isNextDay ? 1 : 0),
    isDoubtful: previous.isDateDoubtful || isReturn || (isNextDay && !isConnection),
  };
}

function findStartDate(page, leg, previous, tokens, mode) {
  if (leg.startDate) return readOwnDate(leg);
  const [first] = leg.tokens;
  const dateAbove = tokens.findLast(({ kind, index }) => kind === 'date' && index < first.index);
  const followsPrevious =
    previous?.start.date && !(dateAbove?.index > previous.tokens.at(-1).index);
  if (followsPrevious && first.kind !== 'heading') return continueDate(leg, previous, mode);

  const pageDates = listBookingTokens([page.subject, ...page.cells], 'date');
  const date = dateAbove ?? pageDates[0];
  const isHeading = dateAbove && first.row - dateAbove.row <= MAX_HEADING_ROW_DISTANCE;
  const isOnlyDate = pageDates.every(({ value }) => value === date.value);
  return { date: date?.value, isDoubtful: date?.isDoubtful || !(isHeading || isOnlyDate) };
}

/** The lines of a leg, without a place that is merely mentioned some lines above or below it. */
function getCoreRange({ tokens }) {
  const range = getLineRange(tokens.filter(({ kind }) => kind !== 'place'));
  return getLineRange(tokens.filter((token) => getLineDistance(token, range) <= 1));
}

function readLegs(page, sequences, mode, isLenient) {
  const readings = sequences.map((tokens) => ({ tokens, ...segmentLegs(tokens, mode, isLenient) }));
  const { legs, tokens } = findBest(readings, (reading) =>
    reading === readings[0]
      ? reading.score
      : reading.score * UNUSUAL_ORDER_FACTOR - UNUSUAL_ORDER_HANDICAP,
  );
  legs.forEach((leg, index) => {
    const { date, isDoubtful } = findStartDate(page, leg, legs[index - 1], tokens, mode);
    leg.start = { date, time: leg.departure?.value };
    leg.end = { date: leg.endDate?.value, time: leg.arrival?.value };
    leg.isDateDoubtful =
      isDoubtful || leg.hasRivalTime || (isLenient && !(leg.number && leg.arrival));
    leg.range = getCoreRange(leg);
  });
  const keptLegs = removeRepeatedLegs(legs.filter(mode.isLeg), mode);
  const isRejected = ({ start, origin, number }) =>
    !keptLegs.some(
      (kept) =>
        kept.start.time === start.time &&
        (isSamePlace(mode, kept.origin, origin) || (number && kept.number?.value === number.value)),
    );
  const strayTimes = legs
    .filter(isRejected)
    .flatMap(({ departure, arrival }) => [departure?.source, arrival?.source]);
  return { legs: keptLegs, strayTimes: strayTimes.filter(Boolean) };
}

/** Returns the legs of `page` in reading order, each with its `start`, `end` and `range` of lines. */
export function findLegs(page, mode, usedTokens) {
  const tokensByCell = collectLegTokens(page, mode, usedTokens);
  if (tokensByCell.size === 0) return [];
  const sequences = listReadingOrders(page).map((rows) => sequenceTokens(page, rows, tokensByCell));
  const { legs, strayTimes } = readLegs(page, sequences, mode, false);
  if (!legs.some(({ origin, destination }) => origin && destination)) {
    return readLegs(page, sequences.slice(0, 1), mode, true).legs;
  }
  if (strayTimes.length === 0) return legs;

  // A run that turned out to be no leg may have taken the date or the number of a real one.
  const cleanSequences = sequences.map((tokens) =>
    tokens.filter(({ source }) => !strayTimes.includes(source)),
  );
  return readLegs(page, cleanSequences, mode, false).legs;
}

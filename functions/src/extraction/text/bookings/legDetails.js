// What flights and trains share once their legs are found.
import { isProperName } from '../entities/properNames.js';
import { findKind, listFieldValues } from '../page/labels.js';
import { getSpanText, listTokens } from '../page/spans.js';
import { getLineDistance, getLineRange, getTopicScore, listNearbyCells } from '../page/topics.js';

const TRANSPORT_TOPICS = ['flight', 'train', 'car', 'unsupported'];
const CARRIER_LABEL_KINDS = ['carrier', 'name', 'filler'];
const MAX_CARRIER_WORD_COUNT = 5;
const MAX_VALUE_COUNT = 200;
const MIN_LONE_NUMBER_WEIGHT = 0.8;

/** True when the text around `leg` is more about `type` than about any other kind of booking. */
export function isAbout(page, leg, type, bonus = 0) {
  const score = getTopicScore(page, leg.range, type) + bonus;
  const isFragment = leg.isLenient || (!leg.number && leg.departure.cell.isProse);
  const rivalTopics = [...TRANSPORT_TOPICS, ...(isFragment ? ['hotel'] : [])].filter(
    (topic) => topic !== type,
  );
  return score > 0 && rivalTopics.every((topic) => getTopicScore(page, leg.range, topic) <= score);
}

/** Returns the number of `leg`. A lone leg takes the page's only number, wherever that is. */
export function findServiceNumber(page, legs, leg, type) {
  if (leg.number || legs.length > 1) return leg.number;
  const numbers = listTokens([page.subject, ...page.cells], 'number')
    .map((token) => token[type])
    .filter((number) => number?.weight >= MIN_LONE_NUMBER_WEIGHT);
  return numbers.every(({ value }) => value === numbers[0].value) ? numbers[0] : undefined;
}

/** Returns the value of the field "Airline" or "Operator" beside `leg`. */
export function findCarrierField(page, leg) {
  const isCarrierLabel = (kinds) =>
    kinds.includes('carrier') && kinds.every((kind) => CARRIER_LABEL_KINDS.includes(kind));
  const cells = listNearbyCells(page, leg.range, 0).concat(
    page.lines[leg.range.lastLine + 1]?.cells ?? [],
  );
  const span = listFieldValues(cells, isCarrierLabel).find(
    (value) => value.cell.tokens.length === 0 && isProperName(value, MAX_CARRIER_WORD_COUNT),
  );
  return span && getSpanText(span);
}

function findOnlyIndex(legs, isMatch) {
  return legs.filter(isMatch).length === 1 ? legs.findIndex(isMatch) : undefined;
}

/** Reads "TP1024 12A". */
function findIndexByNumber(legs, { cell, start }) {
  const numbers = listTokens(cell.line.cells, 'number');
  const number =
    numbers.findLast((token) => token.cell === cell && token.end <= start) ?? numbers[0];
  const values = [number?.flight?.value, number?.train?.value].filter(Boolean);
  return findOnlyIndex(legs, (leg) => values.includes(leg.number?.value));
}

/** Reads "LIS-MAD 12A". */
function findIndexByRoute(legs, { cell }) {
  const codes = cell.line.cells.flatMap(({ words }) => words.map(({ text }) => text.toUpperCase()));
  const findCodeIndex = (place) => codes.findIndex((code) => place?.candidates?.includes(code));
  return findOnlyIndex(legs, ({ origin, destination }) => {
    const originIndex = findCodeIndex(origin);
    return originIndex >= 0 && findCodeIndex(destination) > originIndex;
  });
}

/** Reads "Return: seat 12A". */
function findIndexByDirection(legs, { cell, start }) {
  const kinds = cell.labels.filter(({ end }) => end <= start).flatMap(({ values }) => values);
  const direction = legs.length === 2 && findKind(kinds, ['return', 'outbound']);
  return direction ? ['outbound', 'return'].indexOf(direction) : undefined;
}

function findNamedIndex(legs, span) {
  return (
    findIndexByNumber(legs, span) ??
    findIndexByRoute(legs, span) ??
    findIndexByDirection(legs, span)
  );
}

/** Reads a value under one of several legs that stand side by side. */
function findIndexByColumn(legs, { cell }) {
  const { cells } = cell.line;
  const isSideBySide = legs.length > 1 && legs.at(-1).range.firstLine < legs[0].range.lastLine - 1;
  if (!isSideBySide || cells.length < legs.length) return undefined;
  return Math.floor((cells.indexOf(cell) * legs.length) / cells.length);
}

/** Returns the last leg that starts at or above `span`, or else the first. */
function findIndexByLine(legs, { cell }) {
  const getFirstLine = ({ number, departure, startDate }) =>
    getLineRange([number, departure, startDate].filter(Boolean)).firstLine;
  const startsAbove = legs.map(({ copies }) =>
    Math.max(-1, ...copies.map(getFirstLine).filter((index) => index <= cell.line.index)),
  );
  const lastStart = Math.max(...startsAbove);
  return lastStart < 0 ? 0 : startsAbove.lastIndexOf(lastStart);
}

/** Returns the index of the leg that the value at `span` belongs to. */
export function findOwnerIndex(legs, span) {
  return findNamedIndex(legs, span) ?? findIndexByColumn(legs, span) ?? findIndexByLine(legs, span);
}

/** Reads a row below the itinerary that holds one value for each leg, in their order. */
function findIndexInRow(legs, spans, span) {
  const { range } = legs.at(-1);
  const rowSpans = spans.filter(({ cell }) => cell.line === span.cell.line);
  const isInColumns = rowSpans.some(({ cell }) => cell !== span.cell);
  const isList = getLineDistance(span, range) > 2 && findNamedIndex(legs, span) === undefined;
  const isBelowAll = spans.every(({ cell }) => cell.line.index >= range.firstLine);
  const isOnePerLeg = isBelowAll && rowSpans.length === legs.length && (isInColumns || isList);
  return isOnePerLeg ? rowSpans.indexOf(span) : undefined;
}

/** Returns the distinct values of `spans` for each of `legs`. */
export function distributeValues(legs, spans) {
  const valuesByLeg = legs.map(() => new Set());
  const readSpans = spans.slice(0, MAX_VALUE_COUNT);
  for (const span of readSpans) {
    valuesByLeg[findIndexInRow(legs, readSpans, span) ?? findOwnerIndex(legs, span)].add(
      span.value,
    );
  }
  return valuesByLeg.map((values) => [...values]);
}

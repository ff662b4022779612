// What flights and trains share once their legs are found.
import { findKind } from '../page/labels.js';
import { listTokens } from '../page/spans.js';
import { getLineDistance, getTopicScore } from '../page/topics.js';

const TRANSPORT_TOPICS = ['flight', 'train', 'car', 'unsupported'];
const MIN_LONE_NUMBER_WEIGHT = 0.8;

/** True when the text around `leg` is more about `type` than about any other kind of booking. */
export function isAbout(page, leg, type, bonus = 0) {
  const score = getTopicScore(page, leg.range, type) + bonus;
  const rivalTopics = TRANSPORT_TOPICS.filter((topic) => topic !== type);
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

/** Reads a value under one of several legs that stand side by side. */
function findIndexByColumn(legs, { cell }) {
  const isSideBySide = legs.length > 1 && legs.at(-1).range.firstLine < legs[0].range.lastLine - 1;
  if (!isSideBySide || cell.line.cells.length < legs.length) return undefined;
  return Math.floor((cell.line.cells.indexOf(cell) * legs.length) / cell.line.cells.length);
}

function findIndexByPosition(legs, span) {
  const { cell } = span;
  const columnIndex = findIndexByColumn(legs, span);
  if (columnIndex !== undefined) return columnIndex;
  const startsAbove = legs.map((leg) =>
    Math.max(
      ...leg.copies.map(({ range }) => (range.firstLine <= cell.line.index ? range.firstLine : -1)),
    ),
  );
  const lastStart = Math.max(...startsAbove);
  return lastStart < 0 ? 0 : startsAbove.lastIndexOf(lastStart);
}

function findNamedIndex(legs, span) {
  return (
    findIndexByNumber(legs, span) ??
    findIndexByRoute(legs, span) ??
    findIndexByDirection(legs, span)
  );
}

/** Returns the index of the leg that the row of `span` names, or else of the last leg above it. */
export function findOwnerIndex(legs, span) {
  return findNamedIndex(legs, span) ?? findIndexByPosition(legs, span);
}

/**
 * Returns the distinct values of `spans` for each of `legs`. Where the legs have no values of
 * their own, a row that holds one value for each leg is dealt out in order.
 */
export function distributeValues(legs, spans) {
  const lastLeg = legs.at(-1);
  const isBetweenLegs = ({ cell }) =>
    cell.line.index >= legs[0].range.firstLine && cell.line.index < lastLeg.range.firstLine;
  const canDeal = !spans.some(isBetweenLegs);
  const valuesByLeg = legs.map(() => new Set());
  for (const span of spans) {
    const rowSpans = spans.filter(({ cell }) => cell.line === span.cell.line);
    const isInColumns = rowSpans.some(({ cell }) => cell !== span.cell);
    const isDealt =
      canDeal &&
      rowSpans.length === legs.length &&
      (isInColumns || getLineDistance(span, lastLeg.range) > 2);
    const index =
      isDealt && isInColumns
        ? rowSpans.indexOf(span)
        : (findNamedIndex(legs, span) ??
          (isDealt ? rowSpans.indexOf(span) : findIndexByPosition(legs, span)));
    valuesByLeg[index].add(span.value);
  }
  return valuesByLeg.map((values) => [...values]);
}

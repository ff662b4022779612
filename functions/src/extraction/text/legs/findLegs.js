// Finds the legs of one mode of transport. A mode is `{ type, listPlaces(cell), mergePlace(a, b),
// scorePlausibility(leg) }`.
import { addDays } from '../../../../domain/time.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { findBest, listTokens } from '../page/spans.js';
import { getLineRange } from '../page/topics.js';
import { listReadingOrders } from './readingOrders.js';
import { segmentLegs } from './segmentLegs.js';

const MAX_TOKEN_COUNT = 700;
const MAX_ANCHOR_LINE_DISTANCE = 12;
// How much better than row by row another reading order must score.
const UNUSUAL_ORDER_HANDICAP = 2.5;
const PLACE_ROLES = {
  from: 'departure',
  departure: 'departure',
  to: 'arrival',
  arrival: 'arrival',
};

function findPlaceRole(place, index) {
  const kinds = Object.keys(PLACE_ROLES);
  const adjacentKinds = listAdjacentKinds(place);
  const adjacentKind = ['departure', 'arrival', 'from', 'to'].find((k) =>
    adjacentKinds.includes(k),
  );
  // "Departure: London - Paris" heads a direction; it says nothing about Paris.
  if (index > 0 || adjacentKind) return PLACE_ROLES[adjacentKind];
  return PLACE_ROLES[
    findLabelKind(
      place,
      kinds.filter((kind) => kind === PLACE_ROLES[kind]),
    )
  ];
}

function listCellTokens(cell, mode, usedTokens) {
  if (cell.isSuperseded) return [];
  const moments = [...listBookingTokens([cell], 'date'), ...listBookingTokens([cell], 'time')];
  const numbers = listTokens([cell], 'number').filter((token) => token[mode.type]);
  const isHeading =
    cell.labels[0]?.start === 0 &&
    cell.labels[0].values.some((kind) => kind === 'outbound' || kind === 'return');
  return [
    ...(isHeading ? [{ kind: 'heading', cell, start: -1 }] : []),
    ...[...moments.filter(({ role }) => role !== 'checkIn'), ...numbers]
      .filter((token) => !usedTokens.has(token))
      .map((token) => ({ ...token, ...token[mode.type], source: token })),
    ...mode
      .listPlaces(cell)
      .map((place, index) => ({ ...place, role: findPlaceRole(place, index) })),
  ].sort((first, second) => first.start - second.start);
}

/** A timetable row "Köln  an 10:05  ab 10:20" ends one leg and starts the next. */
function splitTransferRow(tokens) {
  const times = tokens.filter(({ kind }) => kind === 'time');
  const places = tokens.filter(({ kind }) => kind === 'place');
  const isTransfer =
    places.length === 1 && times.map(({ role }) => role).join() === 'arrival,departure';
  if (!isTransfer) return [tokens];
  const numbers = tokens.filter(({ kind }) => kind === 'number');
  const dates = tokens.filter(({ kind }) => kind === 'date');
  return [
    [places[0], times[0]],
    [...dates, places[0], times[1], ...numbers],
  ];
}

function sequenceTokens(rows, tokensByCell) {
  return rows
    .flatMap((cells) => splitTransferRow(cells.flatMap((cell) => tokensByCell.get(cell) ?? [])))
    .flatMap((tokens, row) => tokens.map((token) => ({ ...token, row })))
    .slice(0, MAX_TOKEN_COUNT)
    .map((token, index) => ({ ...token, index }));
}

/** Only the lines around a time or a service number can hold a leg. */
function listCandidateCells(page) {
  const isCandidate = [];
  for (const cell of page.cells) {
    if (
      cell.tokens.some(
        ({ kind, isIgnored }) => (kind === 'time' || kind === 'number') && !isIgnored,
      )
    ) {
      for (
        let offset = -MAX_ANCHOR_LINE_DISTANCE;
        offset <= MAX_ANCHOR_LINE_DISTANCE;
        offset += 1
      ) {
        isCandidate[Math.max(0, cell.line.index + offset)] = true;
      }
    }
  }
  return page.cells.filter((cell) => isCandidate[cell.line.index]);
}

function getArrivalDate({ start, end }) {
  return end.date ?? (end.time < start.time ? addDays(start.date, 1) : start.date);
}

/** A leg without a date continues the leg before it, or else falls under the last date above. */
function findStartDate(page, leg, previous, tokens, mode) {
  if (leg.startDate) {
    const isDayBefore = leg.isArrivalDay && leg.arrival?.value < leg.departure?.value;
    const date = addDays(leg.startDate.value, isDayBefore ? -1 : 0);
    return { date, isDoubtful: leg.startDate.isDoubtful };
  }
  if (
    previous?.start.date &&
    previous.start.time === leg.departure?.value &&
    leg.origin &&
    previous.origin &&
    mode.mergePlace(previous.origin, leg.origin)
  ) {
    return { date: previous.start.date, isDoubtful: previous.isDateDoubtful };
  }
  const dates = tokens.filter(({ kind }) => kind === 'date');
  const dateAbove = dates.findLast(({ index }) => index < leg.tokens[0].index);
  const isConnection =
    previous?.start.date &&
    !(dateAbove?.index > previous.tokens.at(-1).index) &&
    leg.tokens[0].kind !== 'heading';
  if (isConnection) {
    const isNextDay = leg.departure?.value < previous.end.time;
    const isLinked =
      previous.destination && leg.origin && mode.mergePlace(previous.destination, leg.origin);
    const date = addDays(getArrivalDate(previous), isNextDay ? 1 : 0);
    return { date, isDoubtful: previous.isDateDoubtful || (isNextDay && !isLinked) };
  }
  const pageDates = listBookingTokens([page.subject, ...page.cells], 'date');
  const token = dateAbove ?? pageDates[0];
  const isNear = dateAbove && leg.tokens[0].row - dateAbove.row <= 4;
  const isOnlyDate = pageDates.every(({ value }) => value === token.value);
  return { date: token?.value, isDoubtful: token?.isDoubtful || !(isNear || isOnlyDate) };
}

/** Returns the legs of `page` with their `start`, `end` and `range` of lines, in reading order. */
export function findLegs(page, mode, usedTokens) {
  const tokensByCell = new Map(
    listCandidateCells(page).map((cell) => [cell, listCellTokens(cell, mode, usedTokens)]),
  );
  const readings = listReadingOrders(page).map((rows, index) => {
    const tokens = sequenceTokens(rows, tokensByCell);
    const { legs, score } = segmentLegs(tokens, mode);
    return { tokens, legs, score: index === 0 ? score : score * 0.95 - UNUSUAL_ORDER_HANDICAP };
  });
  const { legs, tokens } = findBest(readings, ({ score }) => score);
  legs.forEach((leg, index) => {
    const { date, isDoubtful } = findStartDate(page, leg, legs[index - 1], tokens, mode);
    leg.start = { date, time: leg.departure?.value };
    leg.end = { date: leg.endDate?.value, time: leg.arrival?.value };
    leg.isDateDoubtful = isDoubtful;
    leg.range = getLineRange(leg.tokens);
  });
  return legs;
}

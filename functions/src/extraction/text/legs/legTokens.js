// Turns a page into the sequence of tokens from which legs are cut.
import { listBookingTokens } from '../entities/annotatePage.js';
import { findKind, findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { listTokens } from '../page/spans.js';

const MAX_TOKEN_COUNT = 400;
const MAX_ANCHOR_LINE_DISTANCE = 12;
const JOURNEY_ROLES = [undefined, 'departure', 'arrival'];
const PLACE_ROLES = {
  departure: 'departure',
  arrival: 'arrival',
  from: 'departure',
  to: 'arrival',
};

function findPlaceRole(place, index) {
  const adjacentKind = findKind(listAdjacentKinds(place), Object.keys(PLACE_ROLES));
  // "Departure: London - Paris" heads a direction; it says nothing about Paris.
  if (index > 0 || adjacentKind) return PLACE_ROLES[adjacentKind];
  return findLabelKind(place, ['departure', 'arrival']);
}

function listHeadings(cell) {
  const [label] = cell.labels;
  const isHeading =
    label?.start === 0 && !cell.isProse && findKind(label.values, ['outbound', 'return']);
  return isHeading ? [{ kind: 'heading', cell, start: -1 }] : [];
}

function listCellTokens(cell, mode, usedTokens) {
  const moments = [...listBookingTokens([cell], 'date'), ...listBookingTokens([cell], 'time')];
  const values = [
    ...moments.filter(({ role }) => JOURNEY_ROLES.includes(role)),
    ...listTokens([cell], 'number').filter((token) => token[mode.type]),
  ];
  return [
    ...listHeadings(cell),
    ...values
      .filter((token) => !usedTokens.has(token))
      .map((token) => ({ ...token, ...token[mode.type], source: token })),
    ...mode
      .listPlaces(cell)
      .map((place, index) => ({ ...place, role: findPlaceRole(place, index) })),
  ].sort((first, second) => first.start - second.start);
}

/** Returns the tokens of each cell near a time or a service number, where a leg can be. */
export function collectLegTokens(page, mode, usedTokens) {
  const isAnchor = (token) =>
    (token.kind === 'time' || token[mode.type]) && !token.isIgnored && !usedTokens.has(token);
  const nearbyLines = new Set(
    page.lines
      .filter(({ cells }) => cells.some(({ tokens }) => tokens.some(isAnchor)))
      .flatMap(({ index }) =>
        page.lines.slice(
          Math.max(0, index - MAX_ANCHOR_LINE_DISTANCE),
          index + MAX_ANCHOR_LINE_DISTANCE + 1,
        ),
      ),
  );
  const cells = page.cells.filter((cell) => nearbyLines.has(cell.line) && !cell.isSuperseded);
  return new Map(cells.map((cell) => [cell, listCellTokens(cell, mode, usedTokens)]));
}

/** A timetable row "Köln  an 10:05  ab 10:20" ends one leg and starts the next. */
function splitTransferRow(tokens) {
  const listKind = (kind) => tokens.filter((token) => token.kind === kind);
  const [times, places] = [listKind('time'), listKind('place')];
  const isTransfer =
    places.length === 1 && times.map(({ role }) => role).join() === 'arrival,departure';
  if (!isTransfer) return [tokens];
  return [
    [places[0], times[0]],
    [...listKind('date'), places[0], times[1], ...listKind('number')],
  ];
}

/**
 * Returns the tokens in the reading order `rows`, each with its `row` and `index`. Sets
 * `page.isTruncated` when a time lies past `MAX_TOKEN_COUNT`.
 */
export function sequenceTokens(page, rows, tokensByCell) {
  const entries = rows
    .flatMap((cells) => splitTransferRow(cells.flatMap((cell) => tokensByCell.get(cell) ?? [])))
    .flatMap((tokens, row) => tokens.map((token) => ({ token, row })));
  page.isTruncated ||= entries.slice(MAX_TOKEN_COUNT).some(({ token }) => token.kind === 'time');
  return entries
    .slice(0, MAX_TOKEN_COUNT)
    .map(({ token, row }, index) => ({ ...token, row, index }));
}

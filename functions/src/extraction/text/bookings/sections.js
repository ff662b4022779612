// Stays and rentals have a start and an end, each under its own label. A section is the text that
// such a label governs.
import { listBookingTokens } from '../entities/annotatePage.js';
import {
  findAlignedCell,
  findKind,
  isLabelCell,
  isPreposition,
  splitAtColon,
} from '../page/labels.js';
import { listWithin } from '../page/spans.js';

const MAX_MARKER_COUNT = 60;
const MAX_SECTION_LINE_COUNT = 7;
const MAX_HEADING_WORD_COUNT = 5;
const MAX_SENTENCE_DISTANCE = 60;
const COLUMN_TOLERANCE = 3;
const MIN_LABEL_LENGTH = 3;

/** True when `label` introduces a value, as opposed to being a word of a sentence. */
function isMarker(cell, label) {
  // "From" and the German "ab" are labels only where they stand alone.
  if (label.key.length < MIN_LABEL_LENGTH || isPreposition(label)) {
    return cell.folded === label.key || cell.folded.startsWith(`${label.key}:`);
  }
  const isHeading = cell.words.length <= MAX_HEADING_WORD_COUNT || isLabelCell(cell);
  const isFollowedByValue = cell.tokens.some(
    ({ start }) => start >= label.end && start - label.end <= MAX_SENTENCE_DISTANCE,
  );
  return isHeading || isFollowedByValue || splitAtColon(cell)?.value.start > label.end;
}

/** Returns the labels of `kinds` as spans, except on the lines that another booking has used. */
function listMarkers(page, kinds, usedTokens) {
  const isUsed = ({ cells }) =>
    cells.some(({ tokens }) => tokens.some((token) => usedTokens.has(token)));
  return page.cells
    .flatMap((cell) =>
      cell.labels
        .filter((label) => findKind(label.values, kinds) && isMarker(cell, label))
        .map((label) => ({ ...label, cell, kind: findKind(label.values, kinds) })),
    )
    .filter(({ cell }) => !cell.isSuperseded && !isUsed(cell.line))
    .slice(0, MAX_MARKER_COUNT);
}

/** Returns the cells of `line` that lie under `headerCell`. */
function listColumnCells(headerCell, line) {
  const headerCells = headerCell.line.cells;
  const index = headerCells.indexOf(headerCell);
  const surplusCount = line.cells.length - headerCells.length;
  // A label in front of each row has no header above it.
  if (surplusCount === 1 && isLabelCell(line.cells[0])) return [line.cells[index + 1]];
  if (surplusCount <= 0) return [findAlignedCell(headerCell, line)].filter(Boolean);
  const findHeader = (cell) =>
    headerCells.findLast(({ column }) => column <= cell.column + COLUMN_TOLERANCE);
  return line.cells.filter((cell) => findHeader(cell) === headerCell);
}

/** Returns the cells after `cell` in the order in which its label applies to them. */
function listFollowingCells(cell, isColumn) {
  const cells = [];
  for (let other = cell.right; other && !(isColumn && isLabelCell(other)); other = other.right) {
    cells.push(other);
  }
  let line = cell.line.next;
  for (let count = 0; count < MAX_SECTION_LINE_COUNT && line; count += 1, line = line.next) {
    cells.push(...(isColumn ? listColumnCells(cell, line) : line.cells));
  }
  return cells;
}

/** A section runs from its marker up to the next of the `rivals`, the markers of the other end. */
function listSectionSpans(marker, rivals) {
  const { cell } = marker;
  const findRival = (other) => rivals.find((rival) => rival.cell === other);
  // "Pick-up and return location" heads one section for both.
  const nextRival = rivals.find(
    (rival) => rival.cell === cell && rival.start > marker.start && !isLabelCell(cell),
  );
  const spans = [{ cell, start: marker.end, end: nextRival?.start ?? cell.text.length }];
  if (nextRival) return spans;

  const isColumn =
    cell.line.isHeader || cell.line.cells.some((other) => other !== cell && findRival(other));
  for (const other of listFollowingCells(cell, isColumn)) {
    if (other.line === cell.line && findRival(other)) continue;
    spans.push({ cell: other, start: 0, end: findRival(other)?.start ?? other.text.length });
    if (findRival(other)) break;
  }
  return spans;
}

/** "Apr 29" may stand above "Check in after 4 PM", in a column of its own. */
function listDatesAbove(cell, ownDates) {
  const hasOwnDate = ownDates[0]?.cell.line.index <= cell.line.index + 1;
  if (hasOwnDate || cell.tokens.length === 0 || cell.line.cells.length === 1) return [];
  const above = findAlignedCell(cell, cell.line.previous);
  return above?.tokens.length === 1
    ? listBookingTokens([above], 'date').filter(({ role }) => !role)
    : [];
}

function createSection(marker, rivals, usedTokens) {
  const spans = listSectionSpans(marker, rivals);
  const isUnused = (token) => !usedTokens.has(token);
  const listValues = (kind) =>
    spans.flatMap((span) => listWithin(listBookingTokens([span.cell], kind), span));
  const ownDates = listValues('date');
  return {
    marker,
    spans,
    dates: [...listDatesAbove(marker.cell, ownDates), ...ownDates].filter(isUnused),
    times: listValues('time').filter(isUnused),
  };
}

/** True when both labels come first and both dates after them: "Check-in Check-out 3 May 6 May". */
function sharesValues(start, end) {
  const [startCell, endCell] = [start.marker.cell, end.marker.cell];
  const isAdjacent =
    isLabelCell(startCell) &&
    isLabelCell(endCell) &&
    [0, 1].includes(endCell.index - startCell.index);
  const hasOwnDate = start.dates.length > 0 && start.dates[0] !== end.dates[0];
  return isAdjacent && !hasOwnDate && end.dates.length >= 2;
}

function splitSharedValues(start, end) {
  const { spans, dates, times } = end;
  const endTimeIndex = times.findIndex(({ cell }) => cell !== times[0].cell);
  const splitIndex = endTimeIndex < 0 ? Math.ceil(times.length / 2) : endTimeIndex;
  Object.assign(start, { spans, dates: dates.slice(0, 1), times: times.slice(0, splitIndex) });
  Object.assign(end, { spans: [], dates: dates.slice(1), times: times.slice(splitIndex) });
}

/** Returns `{ starts, ends }`: the sections under labels of `startKinds` and of `endKinds`. */
export function listSections(page, startKinds, endKinds, usedTokens) {
  const startMarkers = listMarkers(page, startKinds, usedTokens);
  const endMarkers = listMarkers(page, endKinds, usedTokens);
  const starts = startMarkers.map((marker) => createSection(marker, endMarkers, usedTokens));
  const ends = endMarkers.map((marker) => createSection(marker, startMarkers, usedTokens));
  for (const start of starts) {
    const end = ends.find((section) => sharesValues(start, section));
    if (end) splitSharedValues(start, end);
  }
  return { starts, ends };
}

/** Pairs each dated start with the next dated end, once for each distinct pair of dates. */
export function pairSections({ starts, ends }, isValidPeriod) {
  const getLinesToDate = ({ marker, dates }) => dates[0].cell.line.index - marker.cell.line.index;
  const periods = new Map();
  for (const start of starts.filter(({ dates }) => dates.length > 0)) {
    const end = ends.find(
      ({ marker, dates }) =>
        dates.length > 0 &&
        dates[0] !== start.dates[0] &&
        marker.cell.index >= start.marker.cell.index &&
        isValidPeriod(start.dates[0].value, dates[0].value),
    );
    if (!end) continue;
    // Of several starts for one end, the one nearest to its date is the real label.
    const key = end.dates[0].value;
    const isBetter =
      !periods.has(key) || getLinesToDate(start) + 1 < getLinesToDate(periods.get(key).start);
    if (isBetter) periods.set(key, { start, end });
  }
  return [...periods.values()];
}

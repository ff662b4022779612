// Finds which label belongs to which value: before it in its cell, to its left, or above it.
import { findBest, getCellSpan, listSpanWords, listWithin, trimSpan } from './spans.js';

const MAX_INLINE_DISTANCE = 50;
const MAX_TABLE_LINE_COUNT = 12;
const MAX_FIELD_NAME_WORD_COUNT = 5;
// Example: "nights). " or "room, ", but not the abbreviation "ref. ".
const CLAUSE_END = /[),;!]\.? $|[a-z]{5}\. $/;
const PREPOSITION_KINDS = ['from', 'to', 'filler'];

export function isLabelCell(cell) {
  return cell.labelKinds.length > 0;
}

export function findKind(kinds, acceptedKinds) {
  return acceptedKinds.find((kind) => kinds.includes(kind));
}

export function isPreposition(label) {
  return label.values.every((kind) => PREPOSITION_KINDS.includes(kind));
}

function findNearestCell(cell, line) {
  return findBest(line.cells, (other) => -Math.abs(other.column - cell.column));
}

/** Returns the cell of `line` that is in the same column as `cell`, or undefined. */
export function findAlignedCell(cell, line) {
  if (!line) return undefined;
  const ownCells = cell.line.cells;
  const nearest = findNearestCell(cell, line);
  if (nearest.column === cell.column) return nearest;
  if (line.cells.length === ownCells.length) return line.cells[ownCells.indexOf(cell)];
  return findNearestCell(nearest, cell.line) === cell ? nearest : undefined;
}

/** Returns the cell that heads the column of `cell`: in a header row, or directly above it. */
export function findHeaderCell(cell) {
  if (cell.line.isHeader) return undefined;
  const above = findAlignedCell(cell, cell.line.previous);
  const labelsItsRow = above?.right && !above.line.isHeader && !cell.right && !cell.left;
  if (above && isLabelCell(above) && !labelsItsRow && !hasValueBeside(above)) {
    return endsFlattenedHeader(above) ? undefined : above;
  }

  const columnCount = cell.line.cells.length;
  let { line } = cell;
  let isInterrupted = false;
  for (let count = 0; count < MAX_TABLE_LINE_COUNT && line && columnCount > 1; count += 1) {
    if (line.isHeader) {
      // After a remark between the rows, only a full row still belongs to the table.
      const isFullRow = line.cells.length === columnCount && columnCount > 3;
      return !isInterrupted || isFullRow ? findAlignedCell(cell, line) : undefined;
    }
    isInterrupted ||= line.cells.length === 1;
    line = line.previous;
  }
  return undefined;
}

/** A table that became one line a cell lists all its labels first; the last heads no value. */
function endsFlattenedHeader({ line }) {
  const lines = [line, line.previous, line.previous?.previous];
  const isLabelLine = (other) => other?.cells.length === 1 && isLabelCell(other.cells[0]);
  if (!isLabelLine(lines[0]) || !isLabelLine(lines[1])) return false;
  const hasKind = (kinds) =>
    lines.some((other) => isLabelLine(other) && findKind(other.cells[0].labelKinds, kinds));
  return hasKind(['departure', 'checkIn']) && hasKind(['arrival', 'checkOut']);
}

function hasValueBeside(labelCell) {
  const { right, line, text } = labelCell;
  if (!right || line.isHeader || isLabelCell(right)) return false;
  const isTwoColumnList =
    line.cells.length === 2 &&
    line.previous?.cells.length === 2 &&
    isLabelCell(line.previous.cells[0]);
  return text.endsWith(':') || right.tokens.length > 0 || isTwoColumnList;
}

function findInlineKind(span, acceptedKinds) {
  const { cell } = span;
  const previousValue = cell.tokens.findLast(
    (token) => token.kind === span.kind && token.end <= span.start,
  );
  const start = Math.max(previousValue?.end ?? 0, span.start - MAX_INLINE_DISTANCE);
  const label = listWithin(cell.labels, { start, end: span.start }).findLast(({ values }) =>
    findKind(values, acceptedKinds),
  );
  return label && findKind(label.values, acceptedKinds);
}

/** "Departs 10:00 Arrives" ends with the label of the next cell. */
function listTrailingKinds({ labels, tokens, text }) {
  const label = labels.at(-1);
  const isTrailing = tokens.length > 0 && label?.end >= text.length - 1 && !isPreposition(label);
  return isTrailing ? label.values : undefined;
}

/** "Doors open at" is no known label as a whole, but still rules out the time beside it. */
function isLooseDeadlineLabel({ words, tokens, labels }) {
  const isShort = tokens.length === 0 && words.length <= MAX_FIELD_NAME_WORD_COUNT;
  return isShort && labels[0]?.start === 0 && labels[0].values.includes('unrelatedTime');
}

/** Returns the kinds of the label to the left of `span`. A date or time may look one cell further. */
function listRowLabelKinds({ cell, kind }) {
  const { left } = cell;
  if (!left || cell.line.isHeader) return [];
  if (isLabelCell(left)) return left.labelKinds;
  if (isLooseDeadlineLabel(left)) return ['unrelatedTime'];
  const canSkip =
    (kind === 'time' || kind === 'date') && left.tokens.every((token) => token.kind !== kind);
  return listTrailingKinds(left) ?? (canSkip ? left.left?.labelKinds : undefined) ?? [];
}

/**
 * Returns the kind of the label that applies to `span`, if it is one of `acceptedKinds`. Where a
 * label has several accepted kinds, the earliest in `acceptedKinds` wins.
 */
export function findLabelKind(span, acceptedKinds) {
  const inlineKind = findInlineKind(span, acceptedKinds);
  if (inlineKind) return inlineKind;
  const isFirstOfKind = !span.cell.tokens.some(
    (token) => token.kind === span.kind && token.end <= span.start,
  );
  if (!isFirstOfKind) return undefined;
  return (
    findKind(listRowLabelKinds(span), acceptedKinds) ??
    findKind(findHeaderCell(span.cell)?.labelKinds ?? [], acceptedKinds)
  );
}

/** Returns the kinds of the run of labels that ends directly before `span`: "Flight no." */
export function listAdjacentKinds(span) {
  const { cell } = span;
  const kinds = [];
  let position = span.start;
  for (const label of listWithin(cell.labels, { start: 0, end: span.start }).reverse()) {
    if (listSpanWords({ cell, start: label.end, end: position }).length > 0) return kinds;
    if (kinds.length > 0 && CLAUSE_END.test(cell.folded.slice(label.start, position))) return kinds;
    kinds.push(...label.values);
    position = label.start;
  }
  const startsCell = listSpanWords({ cell, start: 0, end: span.start }).length === 0;
  if (!startsCell) return kinds;
  const rowKinds = cell.line.isHeader ? [] : (cell.left?.labelKinds ?? []);
  return rowKinds.length > 0 ? rowKinds : (findHeaderCell(cell)?.labelKinds ?? []);
}

/** Splits "Guest name: Ana" into the kinds of its leading labels and the span that follows. */
export function splitLeadingLabels(span) {
  const kinds = [];
  let start = span.start;
  for (const label of listWithin(span.cell.labels, span)) {
    if (listSpanWords({ ...span, start, end: label.start }).length > 0) break;
    kinds.push(...label.values);
    start = label.end;
    if (span.cell.text.slice(start, start + 2).includes(':')) break;
  }
  return { kinds, value: trimSpan({ ...span, start }) };
}

/** Returns the span after "Label:" if `cell` starts so, with the kinds of that label. */
export function splitAtColon(cell) {
  const colonIndex = cell.text.indexOf(':');
  const labelSpan = { cell, start: 0, end: colonIndex };
  if (colonIndex < 0 || cell.tokens.some((token) => token.start < colonIndex)) return undefined;
  if (listSpanWords(labelSpan).length > MAX_FIELD_NAME_WORD_COUNT) return undefined;
  const kinds = listWithin(cell.labels, labelSpan).flatMap((label) => label.values);
  return { kinds, value: trimSpan({ cell, start: colonIndex + 1, end: cell.text.length }) };
}

/** Returns the value of every field whose label kinds satisfy `isAccepted`, as spans. */
export function listFieldValues(cells, isAccepted) {
  return cells.flatMap((cell) => {
    if (isLabelCell(cell)) return [];
    const field = splitAtColon(cell);
    if (field) return isAccepted(field.kinds) ? [field.value] : [];
    const span = getCellSpan(cell);
    return isAccepted(listAdjacentKinds(span)) ? [span] : [];
  });
}

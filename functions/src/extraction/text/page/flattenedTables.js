// The text part of a mail often prints a table as one line for each cell: first all its labels,
// then the values of each row. This module restores those rows.
import { findKind, isLabelCell } from './labels.js';

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 10;
const NUMERIC_KINDS = [
  ...['date', 'time', 'departure', 'arrival', 'checkIn', 'checkOut', 'unrelatedTime'],
  ...['flight', 'train', 'seat', 'coach'],
];
// Example: "7".
const DIGIT = /\d/;

/** Returns the cells of `count` rows from `start`, if each of those rows has just one. */
function takeCells(rows, start, count) {
  const taken = rows.slice(start, start + count);
  return taken.length === count && taken.every((cells) => cells.length === 1)
    ? taken.flat()
    : undefined;
}

/** Values fit when none is a label and each one under a numeric label has a digit. */
function fitsHeader(header, values) {
  const isFitting = (value, index) =>
    !isLabelCell(value) &&
    (DIGIT.test(value.text) || !findKind(header[index].labelKinds, NUMERIC_KINDS));
  return Boolean(values?.every(isFitting));
}

function findHeader(rows, start) {
  const run = rows.slice(start, start + MAX_COLUMN_COUNT + 1);
  const count = run.findIndex((cells) => cells.length !== 1 || !isLabelCell(cells[0]));
  if (count < MIN_COLUMN_COUNT) return undefined;
  const header = takeCells(rows, start, count);
  const hasNumericColumn = header.some((cell) => findKind(cell.labelKinds, NUMERIC_KINDS));
  return hasNumericColumn && fitsHeader(header, takeCells(rows, start + count, count))
    ? header
    : undefined;
}

function toTableRow(cells) {
  return cells.map((cell, column) => Object.assign(cell, { column }));
}

/** Returns `rows`, each a list of cells, with every flattened table as one row for each record. */
export function restoreTables(rows) {
  const restored = [];
  let index = 0;
  while (index < rows.length) {
    const header = findHeader(rows, index);
    restored.push(header ? toTableRow(header) : rows[index]);
    index += header?.length ?? 1;
    while (header && fitsHeader(header, takeCells(rows, index, header.length))) {
      restored.push(toTableRow(takeCells(rows, index, header.length)));
      index += header.length;
    }
  }
  return restored;
}

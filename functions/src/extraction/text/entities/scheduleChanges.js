// A schedule change shows the old itinerary beside or above the new one.
import { isCovered, listSpanWords } from '../page/spans.js';

const MAX_HEADING_WORD_COUNT = 5;
const MAX_SECTION_LINE_COUNT = 14;

/** True when `line` starts like "Original flight" or "Your new trip", according to `kind`. */
function isHeading({ cells: [cell] }, kind) {
  const label = cell.labels.find(({ values }) => values.includes(kind));
  if (!label) return false;
  const colonIndex = cell.text.indexOf(':');
  const words = listSpanWords({ cell, start: 0, end: colonIndex < 0 ? Infinity : colonIndex });
  const isOnlyLabels = isCovered(words, cell.labels);
  const isShortPhrase = words.length === 2 && label.start === 0 && cell.labels.length > 1;
  return (
    label.end <= words.at(-1)?.end &&
    words.length <= MAX_HEADING_WORD_COUNT &&
    (isOnlyLabels || isShortPhrase)
  );
}

/** Returns the lines that head a new itinerary. */
export function listCurrentHeadings(page) {
  return page.lines.filter((line) => isHeading(line, 'current'));
}

function listOldColumnCells(line) {
  const hasKind = (kind) => (cell) => cell.labelKinds.includes(kind);
  const oldIndex = line.cells.findIndex(hasKind('previous'));
  if (oldIndex < 0 || !line.cells.some(hasKind('current'))) return [];
  const cells = [];
  // Columns are counted from the right, because the header may lack the corner cell.
  for (let row = line.next; row?.cells.length > 1; row = row.next) {
    cells.push(row.cells.at(oldIndex - line.cells.length));
  }
  return cells.filter(Boolean);
}

function listOldSectionCells(page, line, currentHeadings) {
  const isNear = ({ index }) => Math.abs(index - line.index) <= 2 * MAX_SECTION_LINE_COUNT;
  if (!isHeading(line, 'previous') || !currentHeadings.some(isNear)) return [];
  if (line.cells.some((cell) => cell.tokens.length > 0)) return line.cells;
  const nextHeading = currentHeadings.find(({ index }) => index > line.index);
  const endIndex = nextHeading?.index ?? line.index + MAX_SECTION_LINE_COUNT;
  return page.lines.slice(line.index, endIndex).flatMap(({ cells }) => cells);
}

/** Sets `isSuperseded` on the cells that show the old itinerary. */
export function markSupersededCells(page) {
  const currentHeadings = listCurrentHeadings(page);
  for (const line of page.lines) {
    const columnCells = listOldColumnCells(line);
    const cells =
      columnCells.length > 0 ? columnCells : listOldSectionCells(page, line, currentHeadings);
    for (const cell of cells) cell.isSuperseded = true;
  }
}

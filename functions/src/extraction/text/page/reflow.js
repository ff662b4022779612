// Undoes typography that hides the structure of a text: wrapped sentences, dot leaders and bullets.

export const MAX_CELL_LENGTH = 600;
const MIN_WRAPPED_LENGTH = 58;
const MAX_WRAPPED_LENGTH = 110;
const MIN_WRAPPED_WORD_COUNT = 10;
const MAX_PARAGRAPH_LENGTH = 500;
// Example: "at 10am on" or "loch,", where a sentence must go on.
const OPEN_END = /[\p{L},]$/u;
// Example: " the ", which sets a sentence apart from a long address.
const FUNCTION_WORD =
  / (?:the|and|to|at|on|for|with|und|der|die|im|de|la|le|et|el|y|e|di|il|en|het|o) /i;
// Example: "Seat: 12A".
const FIELD_START = /^[^:]{1,25}: /;
// Example: the dots of "Seat ........ 12A".
const LEADER = /(?<!\.)\.{4,}:? ?/;
// Example: " · " in "Seat 12A · Gate 4".
const BULLET = / [·•] /;
// Example: the whole words in the first 600 characters of a paragraph, or one longer link.
const CELL_CHUNK = new RegExp(`\\S.{0,${MAX_CELL_LENGTH - 1}}(?=\\s|$)|\\S+`, 'g');

function isWrapped(line, next) {
  if (line.cells.length !== 1 || next?.cells.length !== 1) return false;
  const { text, sourceIndex } = line.cells[0];
  // Only cells from HTML have a `sourceIndex`, and HTML has no hard wraps.
  return (
    sourceIndex === undefined &&
    text.length >= MIN_WRAPPED_LENGTH &&
    text.length <= MAX_WRAPPED_LENGTH &&
    text.split(' ').length >= MIN_WRAPPED_WORD_COUNT &&
    OPEN_END.test(text) &&
    FUNCTION_WORD.test(text) &&
    !FIELD_START.test(text) &&
    !FIELD_START.test(next.cells[0].text)
  );
}

function splitCell(cell, separator) {
  return cell.text
    .split(separator)
    .map((text, index) => ({ ...cell, text, column: cell.column + index }));
}

function splitCells({ cells }) {
  // Splitting a cell of a table row would shift its columns.
  const separators = cells.length === 1 ? [LEADER, BULLET] : [LEADER];
  return separators.reduce(
    (parts, separator) => parts.flatMap((c) => splitCell(c, separator)),
    cells,
  );
}

/** Returns `cells` as rows: the text of a cell past `MAX_CELL_LENGTH` continues on rows below. */
function wrapLongCells(cells) {
  const chunksByCell = cells.map((cell) =>
    cell.text.length > MAX_CELL_LENGTH
      ? (cell.text.match(CELL_CHUNK) ?? []).map((text) => ({ ...cell, text }))
      : [cell],
  );
  return [
    chunksByCell.flatMap((chunks) => chunks.slice(0, 1)),
    ...chunksByCell.flatMap((chunks) => chunks.slice(1).map((chunk) => [chunk])),
  ];
}

/** Returns the cells of each line, with wrapped lines joined and run-together cells split. */
export function reflowLines(lines) {
  const paragraphs = [];
  lines.forEach((line, index) => {
    const [open] = paragraphs.at(-1)?.cells ?? [];
    if (open?.text.length < MAX_PARAGRAPH_LENGTH && isWrapped(lines[index - 1], line)) {
      paragraphs.at(-1).cells = [{ ...open, text: `${open.text} ${line.cells[0].text}` }];
    } else {
      paragraphs.push({ cells: line.cells });
    }
  });
  return paragraphs.map(splitCells).flatMap(wrapLongCells);
}

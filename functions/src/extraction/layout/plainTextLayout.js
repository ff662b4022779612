// Example: "> > " at the start of a quoted line.
const QUOTE_PREFIX = /^(?: ?> ?)+/;
// Example: "\r\n".
const LINE_BREAK = /\r\n?|\n/;
// Words joined by single spaces. Example: "Lisbon (LIS)" in "Lisbon (LIS)   07:00".
const CELL = /[^\s|]+(?: [^\s|]+)*/g;

/** Splits text into lines, and each line into cells at tabs, bars and runs of spaces. */
export function layoutPlainText(text) {
  return text
    .split(LINE_BREAK)
    .map((row) => row.replace(QUOTE_PREFIX, '').replaceAll('\u00a0', ' '))
    .map((row) => ({
      cells: [...row.matchAll(CELL)].map((match) => ({ text: match[0], column: match.index })),
    }))
    .filter((line) => line.cells.length > 0);
}

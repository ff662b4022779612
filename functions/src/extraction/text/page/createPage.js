// A page is a text as cells that know their words, labels and neighbours. A span is any part of a
// cell: `{ cell, start, end }`.
import { FURTHER_LABELS, FURTHER_TOPICS } from '../vocabulary/furtherLanguages.js';
import { LABELS } from '../vocabulary/labels.js';
import { TOPICS } from '../vocabulary/topics.js';
import { restoreTables } from './flattenedTables.js';
import { createPhraseMatcher, foldText, listVocabularyEntries, splitWords } from './phrases.js';
import { MAX_CELL_LENGTH, reflowLines } from './reflow.js';
import { isCovered } from './spans.js';

// A page past one of the first three limits is read up to it, and has `isTruncated` set.
const MAX_LINE_COUNT = 3000;
const MAX_CELLS_PER_LINE = 150;
const MAX_CELL_COUNT = 3000;
const MAX_LABEL_WORD_COUNT = 10;

// Example: "<https://example.com/a>" or "(ana@example.com)".
const LINK = /[<([]?(?:https?:\/\/|mailto:|www\.|\b[\w.+-]{1,64}@)[^\s>)\]]+[>)\]]?/gi;
// Example: "[image: logo]", a soft hyphen or the asterisks of "*bold*".
const MARKUP = /\[(?:image|cid):[^\]]{0,100}\]|[\p{Cf}\u034f\ufe0f*]/giu;
// Example: a no-break space.
const WHITESPACE = /\s+/g;
// Example: "a", "7" or "→", but not a rule of dashes.
const CONTENT = /[\p{L}\p{N}→]/u;
// Example: "7".
const DIGIT = /\d/;
// Example: "Lisbon".
const MIXED_CASE = /\p{Lu}\p{Ll}/u;
// Example: the "1" of "Passenger 1".
const ORDINAL = /^\d$/;

const matchLabels = createPhraseMatcher([LABELS, FURTHER_LABELS].flatMap(listVocabularyEntries));
const matchTopics = createPhraseMatcher([TOPICS, FURTHER_TOPICS].flatMap(listVocabularyEntries));

function listKinds(labels) {
  return labels.flatMap((label) => label.values).filter((kind) => kind !== 'filler');
}

/** Returns the label kinds of a text that is nothing but a label, and otherwise an empty list. */
function listLabelKinds(text, words, labels) {
  const isInBrackets = ({ start }) => text.lastIndexOf('(', start) > text.lastIndexOf(')', start);
  const kinds = listKinds(labels.filter((label) => !isInBrackets(label)));
  // The label of a person or a leg may have a number or a remark: "Passenger 1 (not transferable)".
  const isPersonLabel = kinds.includes('traveler') || kinds.includes('name');
  const isOrdinal = (word) =>
    ORDINAL.test(word.text) && (isPersonLabel || kinds.includes('flight'));
  const isRemark = (word) => isPersonLabel && isInBrackets(word) && !DIGIT.test(text);
  const ownWords = words.filter((word) => !isOrdinal(word) && !isRemark(word));
  if (ownWords.length > MAX_LABEL_WORD_COUNT) return [];
  if (isCovered(ownWords, labels)) return kinds;
  return text.endsWith(':') && !DIGIT.test(text)
    ? [...kinds.filter((kind) => kind !== 'from' && kind !== 'to'), 'unknown']
    : [];
}

/** Analyses one piece of text. `tokens` later receives its dates, times and service numbers. */
export function createCell(rawText, position = {}) {
  const text = rawText
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFC')
    .replace(LINK, ' ')
    .replace(MARKUP, '')
    .replace(WHITESPACE, ' ')
    .trim();
  const folded = foldText(text);
  const words = splitWords(folded);
  const labels = matchLabels(words);
  return {
    text,
    folded,
    words,
    labels,
    labelKinds: listLabelKinds(text, words, labels),
    topics: matchTopics(words).flatMap((match) => match.values),
    tokens: [],
    column: position.column ?? 0,
    sourceIndex: position.sourceIndex,
  };
}

function isHeaderRow(cells) {
  const labelCount = cells.filter((cell) => cell.labelKinds.length > 0).length;
  const hasTimeColumns = cells.some(
    (cell, index) =>
      cell.labelKinds.includes('departure') && cells[index + 1]?.labelKinds.includes('arrival'),
  );
  return hasTimeColumns || (labelCount >= 2 && labelCount > cells.length / 2);
}

function appendLine(page, cells) {
  const previous = page.lines.at(-1);
  const line = { cells, index: page.lines.length, isHeader: isHeaderRow(cells), previous };
  if (previous) previous.next = line;
  page.lines.push(line);
  cells.forEach((cell, index) => {
    Object.assign(cell, { line, left: cells[index - 1], right: cells[index + 1] });
    cell.index = page.cells.push(cell) - 1;
  });
}

function createDetachedCell(text) {
  const cell = createCell(text ?? '');
  return Object.assign(cell, { index: -1, line: { cells: [cell], index: -1 } });
}

/** Returns `{ rows, isTruncated }`, with the cells of each line that has any content. */
function createRows(lines) {
  const rows = [];
  let cellCount = 0;
  let isTruncated = lines.length > MAX_LINE_COUNT;
  for (const rawCells of reflowLines(lines.slice(0, MAX_LINE_COUNT))) {
    if (cellCount >= MAX_CELL_COUNT) return { rows, isTruncated: true };
    isTruncated ||= rawCells.length > MAX_CELLS_PER_LINE;
    const cells = rawCells
      .slice(0, MAX_CELLS_PER_LINE)
      .map((cell) => createCell(cell.text, cell))
      .filter((cell) => CONTENT.test(cell.text));
    cellCount += cells.length;
    if (cells.length > 0) rows.push(cells);
  }
  return { rows, isTruncated };
}

/** Builds the page for `lines`. The subject and the sender's name are cells outside its lines. */
export function createPage(lines, { referenceDate, subject, senderName, isOcr = false }) {
  const { rows, isTruncated } = createRows(lines);
  const page = {
    lines: [],
    cells: [],
    subject: createDetachedCell(subject),
    sender: createDetachedCell(senderName),
    referenceDate,
    isOcr,
    isTruncated,
  };
  for (const cells of restoreTables(rows)) appendLine(page, cells);
  page.hasMixedCase = page.cells.some((cell) => MIXED_CASE.test(cell.text));
  return page;
}

// Adds the tokens that every reader needs to a page, and the role that its label gives each.
import { findLabelKind, isLabelCell } from '../page/labels.js';
import { listSpanWords, listTokens } from '../page/spans.js';
import { WEEKDAY_NAMES } from '../vocabulary/calendar.js';
import { claimDates } from './dates.js';
import { resolveDates } from './resolveDates.js';
import { claimServiceNumbers } from './serviceNumbers.js';
import { claimBareTimes, claimTimes } from './times.js';

const MOMENT_KINDS = ['previous', 'unrelatedTime', 'checkIn', 'departure', 'arrival'];
const IGNORED_ROLES = ['previous', 'unrelatedTime'];
const MAX_HEADING_WORD_COUNT = 5;
const MAX_SUPERSEDED_LINE_COUNT = 14;
// Example: "7".
const DIGIT = /\d/;
// Example: "24:00".
const END_OF_DAY = /\b24:00\b/;

function hasHeadingKind(line, kind) {
  const [cell] = line.cells;
  const label = cell.labels.find(({ values }) => values.includes(kind));
  if (!label || listSpanWords({ cell, start: 0, end: label.start }).length > 1) return false;
  const colonIndex = cell.text.indexOf(':');
  const heading = { cell, start: 0, end: colonIndex < 0 ? cell.text.length : colonIndex };
  const otherKinds = cell.labels.filter((other) => other !== label).flatMap(({ values }) => values);
  const isAboutJourney = otherKinds.length > 0 || listSpanWords(heading).length === 1;
  return isAboutJourney && listSpanWords(heading).length <= MAX_HEADING_WORD_COUNT;
}

/** Marks the cells of a schedule change that show the old itinerary, as a section or a column. */
function markSupersededCells(page) {
  const currentLines = page.lines.filter((line) => hasHeadingKind(line, 'current'));
  const isNear = (line, other) =>
    Math.abs(other.index - line.index) <= 2 * MAX_SUPERSEDED_LINE_COUNT;
  for (const line of page.lines) {
    const oldCell = line.cells.find((cell) => cell.labelKinds.includes('previous'));
    const isColumn = oldCell && line.cells.some((cell) => cell.labelKinds.includes('current'));
    if (isColumn) {
      const offsetFromEnd = line.cells.indexOf(oldCell) - line.cells.length;
      for (let row = line.next; row?.cells.length > 1; row = row.next) {
        const cell = row.cells.at(offsetFromEnd);
        if (cell) cell.isSuperseded = true;
      }
    } else if (
      hasHeadingKind(line, 'previous') &&
      currentLines.some((other) => isNear(line, other))
    ) {
      const nextCurrent = currentLines.find((other) => other.index > line.index);
      const hasValues = line.cells.some((cell) => cell.tokens.length > 0);
      const lineCount = hasValues ? 1 : MAX_SUPERSEDED_LINE_COUNT;
      const end = nextCurrent && !hasValues ? nextCurrent.index : line.index + lineCount;
      for (const { cells } of page.lines.slice(line.index, end)) {
        for (const cell of cells) cell.isSuperseded = true;
      }
    }
  }
}

/** Reads the label after a time that has none before it: "07:15 Boarding". */
function findTrailingRole(token) {
  const { cell } = token;
  if (token.kind !== 'time' || token !== cell.tokens.at(-1) || token.start > 0) return undefined;
  const next = token.end < cell.text.length ? cell : cell.right;
  const label = next?.labels.at(-1);
  const isOnlyLabel =
    next === cell
      ? label?.start <= token.end + 2
      : next && !next.right && !cell.left && isLabelCell(next);
  return isOnlyLabel ? MOMENT_KINDS.find((kind) => label?.values.includes(kind)) : undefined;
}

function startsWithWeekdayRange({ words, tokens }) {
  const isWeekday = (word) => WEEKDAY_NAMES.has(word?.text) && word.end <= tokens[0].start;
  return isWeekday(words[0]) && isWeekday(words[1]) && tokens[0].kind === 'time';
}

/** Opening hours, and the hours in which a ticket is valid, are not the times of a journey. */
function isValidityPeriod(cell) {
  if (startsWithWeekdayRange(cell)) return true;
  if (cell.line.cells.some(({ text }) => END_OF_DAY.test(text))) return true;
  return (
    findLabelKind(cell.tokens[0], ['validity']) !== undefined ||
    cell.labels[0]?.values.includes('validity')
  );
}

function assignRoles(cells) {
  for (const token of [...listTokens(cells, 'date'), ...listTokens(cells, 'time')]) {
    const previous = token.cell.tokens[token.cell.tokens.indexOf(token) - 1];
    const continuesRange = previous?.kind === token.kind && token.start - previous.end <= 4;
    token.role = findLabelKind(token, MOMENT_KINDS) ?? findTrailingRole(token);
    token.isIgnored =
      token.cell.isSuperseded ||
      IGNORED_ROLES.includes(token.role) ||
      (token.kind === 'time' && isValidityPeriod(token.cell)) ||
      (continuesRange && previous.role === 'unrelatedTime');
  }
}

export function annotatePage(page) {
  const cells = [page.subject, ...page.cells].filter(
    (cell) => DIGIT.test(cell.text) || cell.words.length <= 8,
  );
  cells.forEach(claimDates);
  claimTimes(cells);
  for (const cell of cells) claimServiceNumbers(page, cell);
  claimBareTimes(cells);
  markSupersededCells(page);
  resolveDates(page, listTokens(cells, 'date'));
  assignRoles(cells);
}

/** Returns the valid dates or times of `cells` that belong to the booking itself. */
export function listBookingTokens(cells, kind) {
  return listTokens(cells, kind).filter((token) => token.value && !token.isIgnored);
}

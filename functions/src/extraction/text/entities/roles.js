// Gives each date and time the role that its label states, and sets aside those that are not part
// of the booking: deadlines, opening hours and the old times of a schedule change.
import {
  findHeaderCell,
  findKind,
  findLabelKind,
  isLabelCell,
  isPreposition,
  listAdjacentKinds,
} from '../page/labels.js';
import { listTokens } from '../page/spans.js';
import { WEEKDAY_NAMES } from '../vocabulary/calendar.js';

const ROLES = ['unrelatedTime', 'checkIn', 'checkOut', 'departure', 'arrival'];
const TIME_COLUMN_KINDS = [
  ...ROLES,
  'time',
  'date',
  'from',
  'to',
  'location',
  'outbound',
  'return',
];
// The longest text between two parts of one value, such as " - " or " at ".
const MAX_JOINT_LENGTH = 4;
// Example: "24:00".
const END_OF_DAY = /\b24:00\b/;

/** Reads the label after a time that has none before it: "07:15 Boarding". */
function findTrailingRole({ cell, kind, start, end }) {
  if (kind !== 'time' || start > 0 || cell.tokens.length > 1) return undefined;
  if (end < cell.text.length) {
    const label = cell.labels.at(-1);
    return label?.start <= end + 2 ? findKind(label.values, ROLES) : undefined;
  }
  const isPair = cell.line.cells.length === 2 && cell.right && isLabelCell(cell.right);
  return isPair ? findKind(cell.right.labelKinds, ROLES) : undefined;
}

/**
 * A row that was read as one cell, "03MAY 07:45 08:25", takes the labels above it in their order.
 * Returns `{ role }` for a token of such a row.
 */
function matchMergedHeader(token) {
  const { cell } = token;
  const labels = (cell.tokens.length > 1 && findHeaderCell(cell)?.labels) || [];
  const roles = labels.flatMap(({ values }) => findKind(values, ROLES) ?? []);
  const times = listTokens([cell], 'time');
  const fieldCount = labels.filter((label) => !isPreposition(label)).length;
  const isMerged = roles.length === times.length && (times.length > 1 || fieldCount > 3);
  return isMerged && roles.length > 0 ? { role: roles[times.indexOf(token)] } : undefined;
}

/** Recognizes "Mon-Fri 08:00". */
function isOpeningHours({ words, tokens: [first] }) {
  const isWeekday = (word) => WEEKDAY_NAMES.has(word?.text) && word.end <= first.start;
  return first.kind === 'time' && isWeekday(words[0]) && isWeekday(words[1]);
}

function isValidityPeriod(cell) {
  return (
    cell.line.cells.some(({ text }) => END_OF_DAY.test(text)) ||
    cell.labels[0]?.values.includes('validity') ||
    Boolean(findLabelKind(cell.tokens[0], ['validity']))
  );
}

/** True for a time in a table that has a column for the departure and another for this time. */
function isInOtherColumn(cell) {
  const header = findHeaderCell(cell);
  if (!header?.line.isHeader || header.line.cells.length !== cell.line.cells.length) return false;
  const isDepartureTime = (other, index) =>
    other.labelKinds.includes('departure') &&
    cell.line.cells[index].tokens.some(({ kind }) => kind === 'time');
  return header.line.cells.some(isDepartureTime) && !findKind(header.labelKinds, TIME_COLUMN_KINDS);
}

function isUnrelated(token) {
  const { cell, kind, role } = token;
  const kinds = listAdjacentKinds(token);
  // "Antes del 3 de mayo" is a deadline's "before", not the "before" of a change.
  const isPrevious = kinds.includes('previous') && !kinds.includes('from');
  if (cell.isSuperseded || role === 'unrelatedTime' || isPrevious) return true;
  return (
    kind === 'time' && (isOpeningHours(cell) || isValidityPeriod(cell) || isInOtherColumn(cell))
  );
}

/** Sets `role` and `isIgnored` on the date and time tokens of `cell`. */
export function assignRoles(cell) {
  const moments = cell.tokens.filter(({ kind }) => kind === 'date' || kind === 'time');
  moments.forEach((token, index) => {
    const previous = moments[index - 1];
    const merged = matchMergedHeader(token);
    token.role = merged ? merged.role : (findLabelKind(token, ROLES) ?? findTrailingRole(token));
    // "07:00 - 08:00" and "3 May at 07:00" are ignored whole; in "was 07:00 08:00" only the first is.
    const continuesValue =
      previous?.isIgnored &&
      !merged &&
      token.start - previous.end <= MAX_JOINT_LENGTH &&
      (previous.role === 'unrelatedTime' || previous.kind !== token.kind);
    token.isIgnored = Boolean(continuesValue) || isUnrelated(token);
  });
}

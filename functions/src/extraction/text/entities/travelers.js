import {
  findAlignedCell,
  isLabelCell,
  listFieldValues,
  splitAtColon,
  splitLeadingLabels,
} from '../page/labels.js';
import { getPhraseKey } from '../page/phrases.js';
import { getCellSpan, getSpanText } from '../page/spans.js';
import { listAddressees, matchGreetings } from './addressees.js';
import { listImpliedNames } from './impliedNames.js';
import {
  formatPersonName,
  matchPassengerTypes,
  matchTitles,
  readPersonNames,
  SLASHED_NAME,
} from './personNames.js';

const MAX_LIST_LINE_COUNT = 14;
const MAX_MARKED_WORD_COUNT = 30;
const MAX_TYPED_WORD_COUNT = 9;
const MAX_HEADING_WORD_COUNT = 4;
const NAME_LABEL_KINDS = ['traveler', 'name', 'filler', 'from', 'to', 'booking'];
// Example: "(" or ", " before "Adult".
const TYPE_OPENING = /[(,-] ?$/;
// Example: "Coach 5" or "Seat: 17".
const NUMBERED_FIELD = /^[a-z]+:? \d/;
// Example: "Guests: 2".
const FIELD_WITH_VALUE = /: .|\d/;
// Example: "Travel time: ".
const FIELD_START = /^[^:(,-]{1,25}: /;
// Example: "22A" in "22A Economy".
const NUMBERED_VALUE = /\d+[a-z]?/gi;
// Example: "Ana" or "de Vries".
const NAME_PART = /^[a-z][a-z '-]{1,30}$/;

function isTravelerLabel(kinds) {
  const isOnlyName = kinds.includes('name') && kinds.every((k) => NAME_LABEL_KINDS.includes(k));
  return isOnlyName || (kinds.includes('traveler') && !kinds.includes('other'));
}

function isAboutOtherField({ text, labels, topics, isPlace, isProse }) {
  if (isProse || FIELD_START.test(text)) return true;
  const isOtherLabel = ({ start, values }) =>
    start === 0
      ? !values.some((kind) => NAME_LABEL_KINDS.includes(kind))
      : values.includes('other');
  return isPlace || labels.some(isOtherLabel) || topics.some((topic) => topic !== 'car');
}

/** Follows a list of names down its column, until it breaks off and its layout does not recur. */
function listFollowingNames(page, firstCell) {
  const isUpperCase = ({ text }) => text === text.toUpperCase();
  const getNextText = (line) =>
    findAlignedCell(firstCell, line.next)?.text.replace(NUMBERED_VALUE, '0');
  const { index } = firstCell.line;
  let isUnbroken = true;
  return page.lines.slice(index + 1, index + 1 + MAX_LIST_LINE_COUNT).flatMap((line) => {
    const cell = findAlignedCell(firstCell, line);
    const isAlike =
      cell && isUpperCase(cell) === isUpperCase(firstCell) && !isAboutOtherField(cell);
    const isOtherRow = cell?.left ? isLabelCell(cell.left) : firstCell.left && cell?.right;
    const names = isAlike && !isOtherRow ? readPersonNames(page, getCellSpan(cell)) : [];
    isUnbroken &&= names.length > 0;
    const isRecurring = getNextText(line) && getNextText(line) === getNextText(firstCell.line);
    return isUnbroken || isRecurring ? names : [];
  });
}

/** Reads a name that a table has split into two cells. */
function readSplitValue(page, span) {
  const parts = [span.cell, span.cell.right];
  const isSplit = parts.every((cell) => cell?.words.length === 1 && NAME_PART.test(cell.folded));
  const isName = isSplit && span.cell.left && parts.some((cell) => !isLabelCell(cell));
  return isName ? [formatPersonName(parts.map((cell) => cell.text).join(' '))] : [];
}

/** True for a line such as "Adult(s)" between a heading and its names. */
function isTypeHeading(line) {
  const words = line?.cells[0].words.filter(({ text }) => text.length > 1);
  return words?.length === 1 && matchPassengerTypes(words).length === 1;
}

/** Reads the list under a heading such as "Passengers and extras". */
function listHeadedNames(page) {
  const isHeading = ({ words, labels, text }) =>
    words.length <= MAX_HEADING_WORD_COUNT &&
    labels[0]?.start <= 1 &&
    labels[0].values.includes('traveler') &&
    !FIELD_WITH_VALUE.test(text);
  return page.cells.filter(isHeading).flatMap(({ line }) => {
    const firstLine = isTypeHeading(line.next) ? line.next.next : line.next;
    const cell = firstLine?.cells[0];
    const names = cell && !isAboutOtherField(cell) ? readPersonNames(page, getCellSpan(cell)) : [];
    return names.length > 0 ? [...names, ...listFollowingNames(page, cell)] : [];
  });
}

/** "Member #" or "Issued by" after "Passenger" is the label of another field. */
function isNextLabel({ text, labels: [label] }) {
  return text.endsWith('#') || (label?.start === 0 && label.values.includes('unrelatedTime'));
}

function listLabelledNames(page) {
  const names = listFieldValues(page.cells, isTravelerLabel).flatMap((span) => {
    if (isNextLabel(span.cell)) return [];
    const ownNames = readPersonNames(page, span);
    if (ownNames.length === 0) return readSplitValue(page, span);
    return [...ownNames, ...listFollowingNames(page, span.cell)];
  });
  if (names.length > 0) return names;
  const headedNames = listHeadedNames(page);
  if (headedNames.length > 0) return headedNames;
  // "Reserved for Ana Silva" has no colon.
  return page.cells
    .filter((cell) => !isLabelCell(cell) && !cell.text.includes(':'))
    .map((cell) => splitLeadingLabels(getCellSpan(cell)))
    .filter(({ kinds }) => isTravelerLabel(kinds))
    .flatMap(({ value }) => readPersonNames(page, value));
}

/** Joins the columns or fields "First name" and "Last name". */
function listComposedNames(page) {
  const inlineFields = page.cells
    .filter((cell) => !isLabelCell(cell) && !cell.text.includes(':'))
    .map((cell) => splitLeadingLabels(getCellSpan(cell)));
  const listValues = (kind) =>
    [
      ...listFieldValues(page.cells, (kinds) => kinds.includes(kind)),
      ...inlineFields.filter(({ kinds }) => kinds.includes(kind)).map(({ value }) => value),
    ]
      .filter((span) => NAME_PART.test(span.cell.folded.slice(span.start)))
      .map(getSpanText);
  // Beside a first name, "Nom" and "Name" mean the surname.
  const [surnames = []] = [listValues('surname'), listValues('name')].filter(
    (list) => list.length > 0,
  );
  return listValues('givenName')
    .slice(0, surnames.length)
    .map((givenName, index) => formatPersonName(`${givenName} ${surnames[index]}`));
}

function hasTitle({ words, folded }) {
  const letterWords = words.filter(({ text }) => Number.isNaN(Number(text)));
  const [title] = matchTitles(letterWords);
  return (
    Boolean(title) &&
    (title.start <= letterWords[1]?.start || SLASHED_NAME.test(folded.split(': ').at(-1)))
  );
}

function hasPassengerType({ words, text }) {
  return (
    words.length <= MAX_TYPED_WORD_COUNT &&
    matchPassengerTypes(words).some(({ start }) => TYPE_OPENING.test(text.slice(0, start)))
  );
}

function hasSeatBeside(cell) {
  const neighbour = cell.right ?? cell.line.next?.cells[0];
  const kinds = neighbour?.labels[0]?.start === 0 ? neighbour.labels[0].values : [];
  const isSeat = kinds.includes('seat') || kinds.includes('coach');
  return (
    isSeat &&
    NUMBERED_FIELD.test(`${neighbour.folded} ${neighbour.line.next?.cells[0].folded}`) &&
    !neighbour.line.isHeader &&
    !isAboutOtherField(cell)
  );
}

/** A name needs no label when it has a title, a passenger type or a seat. */
function listMarkedNames(page) {
  return page.cells
    .filter((cell) => cell.words.length <= MAX_MARKED_WORD_COUNT && !isLabelCell(cell))
    .filter((cell) => matchGreetings(cell.words)[0]?.start !== 0)
    .filter((cell) => hasTitle(cell) || hasPassengerType(cell) || hasSeatBeside(cell))
    .flatMap((cell) => readPersonNames(page, splitAtColon(cell)?.value ?? getCellSpan(cell)));
}

/** Returns the names of the travelers. The person greeted counts only when no other is named. */
export function listTravelers(page) {
  const named = [...listLabelledNames(page), ...listComposedNames(page), ...listMarkedNames(page)];
  const implied = named.length > 0 ? named : listImpliedNames(page);
  const names = implied.length > 0 ? implied : listAddressees(page).slice(0, 1);
  const getKey = (name) => getPhraseKey(name).split(' ').sort().join();
  return [...new Map(names.map((name) => [getKey(name), name])).values()];
}

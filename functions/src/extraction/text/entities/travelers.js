import {
  findAlignedCell,
  isLabelCell,
  listFieldValues,
  splitLeadingLabels,
} from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
import {
  getCellSpan,
  getSpanText,
  listSpanWords,
  listWithin,
  splitSpan,
  subtractSpans,
  trimSpan,
} from '../page/spans.js';
import { GREETINGS, LODGING_WORDS, PASSENGER_TYPES, PERSON_TITLES } from '../vocabulary/names.js';
import { isProperName, startsInLowerCase } from './properNames.js';

const MAX_NAME_WORD_COUNT = 6;
const MAX_LIST_LINE_COUNT = 14;
// Example: "1. " or "2) " before a name in a list.
const LIST_NUMBER = /^(?:\d\.){0,1}\d{1,2}[.)]? ?/;
// Example: " (Adult)" or " - Seat 12A" after a name.
const NAME_END = / ?[([<·•:]| [-–—] |,? \S{0,20}\d/;
// Example: " and " or "; " between two names.
const NAME_SEPARATOR = /;| (?:and|und|et|y|e|en|&) /g;
// Example: "," in "Doe, Jane".
const COMMA = /,/g;
// Example: "DOE/JANE" or "Doe, Jane".
const SURNAME_FIRST = /^(?<surname>[^/,]+)[/,](?<givenName>[^/,]+)$/;
// Example: "Ana-Maria O'Neil".
const NAME_CHARACTERS = /^[\p{L} .'’/,-]+$/u;
// Example: "j" in "doe-jones".
const WORD_INITIAL = /(?<!\p{L})\p{L}/gu;
// Example: "DOE/JANE".
const SLASHED_NAME = /^(?:\d\.\d?)?\p{L}[\p{L} -]{1,30}\/\p{L}[\p{L} .-]{1,30}$/u;

const matchTitles = createListMatcher(PERSON_TITLES);
const matchPassengerTypes = createListMatcher(PASSENGER_TYPES);
const matchGreetings = createListMatcher(GREETINGS);
const matchLodgingWords = createListMatcher(LODGING_WORDS);

function formatName(text) {
  const { surname, givenName } = SURNAME_FIRST.exec(text)?.groups ?? {};
  const words = (surname ? `${givenName} ${surname}` : text).split(' ').filter(Boolean);
  const formatWord = (word) =>
    word === word.toUpperCase() || text === text.toLowerCase()
      ? word.toLowerCase().replace(WORD_INITIAL, (initial) => initial.toUpperCase())
      : word;
  return words.map(formatWord).join(' ');
}

/** Returns the person's name that `span` starts with, without titles, or undefined. */
function readName(page, span) {
  const start = span.start + (LIST_NUMBER.exec(getSpanText(span))?.[0].length ?? 0);
  const suffix = NAME_END.exec(getSpanText({ ...span, start }));
  const detailLabel = listWithin(span.cell.labels, span).find(
    (label) =>
      label.start > start && ['seat', 'coach', 'ticket'].some((k) => label.values.includes(k)),
  );
  const end = Math.min(suffix ? start + suffix.index : span.end, detailLabel?.start ?? span.end);
  const nameSpan = trimSpan({ ...span, start, end });
  const words = listSpanWords(nameSpan);
  if (!NAME_CHARACTERS.test(getSpanText(nameSpan)) || startsInLowerCase(page, nameSpan))
    return undefined;
  if (!isProperName(nameSpan, MAX_NAME_WORD_COUNT) || matchLodgingWords(words).length > 0)
    return undefined;

  const extras = [...matchTitles(words), ...matchPassengerTypes(words)].sort(
    (a, b) => a.start - b.start,
  );
  if (words.length - extras.length < 2) return undefined;
  const parts = subtractSpans(nameSpan, extras);
  const separator =
    /[/,]/.test(getSpanText(nameSpan)) &&
    !parts.some((part) => /[/,]/.test(getSpanText(part))) &&
    parts.length > 1
      ? '/'
      : ' ';
  return formatName(parts.map((part) => getSpanText(part).replace(/\.$/, '')).join(separator));
}

/** Reads "Ana Silva, Rui Costa" as two names and "Silva, Ana" as one. */
function readNames(page, span) {
  return splitSpan(span, NAME_SEPARATOR).flatMap((part) => {
    const names = splitSpan(part, COMMA).map((item) => readName(page, item));
    const isList = names.length > 1 && names[0] && (names[1] || !readName(page, part));
    return (isList ? names : [readName(page, part)]).filter(Boolean);
  });
}

function isTravelerLabel(kinds) {
  const isOtherName = ['hotel', 'company', 'carrier', 'location'].some((k) => kinds.includes(k));
  return (
    kinds.includes('traveler') ||
    (kinds.includes('name') && !isOtherName && !kinds.includes('other'))
  );
}

function isAboutOtherField({ labels, topics, isPlace }) {
  const isOtherLabel = ({ values }) =>
    !['traveler', 'filler', 'from'].some((k) => values.includes(k));
  return (
    isPlace ||
    topics.length > 0 ||
    labels.slice(0, 1).some(({ start, values }) => start === 0 && isOtherLabel({ values })) ||
    labels.some(({ values }) => values.includes('other'))
  );
}

/** Follows a list of names down its column, as long as the entries look alike. */
function listFollowingNames(page, firstCell) {
  const names = [];
  const isUpperCase = ({ text }) => text === text.toUpperCase();
  let isUnbroken = true;
  let { line } = firstCell;
  for (let count = 0; count < MAX_LIST_LINE_COUNT && line.next; count += 1) {
    line = line.next;
    const cell = findAlignedCell(firstCell, line);
    const isAlike =
      cell && isUpperCase(cell) === isUpperCase(firstCell) && !isAboutOtherField(cell);
    const hasOwnLabel = cell?.left
      ? isLabelCell(cell.left)
      : Boolean(firstCell.left && cell?.right);
    const found = isAlike && !hasOwnLabel ? readNames(page, getCellSpan(cell)) : [];
    const repeatsLayout =
      found.length > 0 && line.next?.cells[0].text === firstCell.line.next.cells[0].text;
    if (isUnbroken || repeatsLayout) names.push(...found);
    if (found.length === 0) isUnbroken = false;
  }
  return names;
}

function listLabelledNames(page) {
  const inlineValues = page.cells
    .map((cell) => splitLeadingLabels(getCellSpan(cell)))
    .filter(
      ({ kinds, value }) =>
        isTravelerLabel(kinds) &&
        !value.cell.text.includes(':') &&
        /^\S+ \S+ \S+/.test(value.cell.text),
    )
    .map(({ value }) => value)
    .filter((value) => !isLabelCell(value.cell));
  const values = listFieldValues(page.cells, isTravelerLabel);
  const readField = (span) => {
    const names = readNames(page, span);
    return names.length > 0 ? [...names, ...listFollowingNames(page, span.cell)] : [];
  };
  const names = values.flatMap(readField);
  return names.length > 0 ? names : inlineValues.flatMap((span) => readNames(page, span));
}

/** A name needs no label when it has a title, a passenger type, or a seat beside or below it. */
function isMarkedAsPerson(cell) {
  if (cell.words.length > MAX_NAME_WORD_COUNT + 6 || isLabelCell(cell)) return false;
  const words = cell.words.filter(({ text }) => Number.isNaN(Number(text)));
  const titles = matchTitles(words);
  const hasTitle = titles.some(
    ({ start, end }) =>
      start === words[0].start || (end === words.at(-1).end && SLASHED_NAME.test(cell.text)),
  );
  const hasType = matchPassengerTypes(words).some(
    ({ start }) => start > 4 && /[(,-] ?$/.test(cell.text.slice(0, start)),
  );
  const neighbour = cell.right ?? cell.line.next?.cells[0];
  const hasSeat =
    ['seat', 'coach'].some(
      (kind) => neighbour?.labels[0]?.start === 0 && neighbour.labels[0].values.includes(kind),
    ) && /\d/.test(neighbour.text);
  return (
    hasTitle ||
    hasType ||
    (hasSeat && !cell.isPlace && cell.topics.length === 0 && cell.tokens.length === 0)
  );
}

/** Joins the columns or fields "First name" and "Last name". */
function listSplitNames(page) {
  const listValues = (kind) =>
    listFieldValues(page.cells, (kinds) => kinds.includes(kind))
      .map(getSpanText)
      .filter((text) => NAME_CHARACTERS.test(text));
  const surnames = listValues('surname');
  return listValues('givenName')
    .slice(0, surnames.length)
    .map((givenName, index) => formatName(`${givenName} ${surnames[index]}`));
}

function listGreetedNames(page) {
  return page.cells.flatMap((cell) => {
    const [greeting] = matchGreetings(cell.words.slice(0, 3));
    if (greeting?.start !== 0) return [];
    const [salutation] = splitSpan(
      trimSpan({ ...getCellSpan(cell), start: greeting.end }),
      /[,!]/g,
    );
    return (salutation && readName(page, salutation)) ?? [];
  });
}

/** Returns the names of the travelers. The person greeted counts only when no other is named. */
export function listTravelers(page) {
  const markedNames = page.cells
    .filter(isMarkedAsPerson)
    .flatMap((cell) => readNames(page, getCellSpan(cell)));
  const names = [...listLabelledNames(page), ...listSplitNames(page), ...markedNames];
  const getKey = (name) => getPhraseKey(name).split(' ').sort().join();
  const entries = (names.length > 0 ? names : listGreetedNames(page)).map((n) => [getKey(n), n]);
  return [...new Map(entries).values()];
}

import { createListMatcher, parsePhraseList } from '../page/phrases.js';
import { getSpanText, listSpanWords, listWithin, splitSpan, trimSpan } from '../page/spans.js';
import {
  LODGING_WORDS,
  NAME_PARTICLES,
  PASSENGER_TYPES,
  PERSON_TITLES,
} from '../vocabulary/names.js';
import { isProperName } from './properNames.js';

const MAX_WORD_COUNT = 7;
const MAX_CASELESS_WORD_COUNT = 5;
const DETAIL_KINDS = ['seat', 'coach', 'ticket', 'baggage'];
// Example: "; ", " and " or the " 2. " of a numbered list.
const NAME_SEPARATOR = /;| (?:and|und|et|y|e|en|&|\+) |(?:^| )\d{1,2}(?:[.)]\d?| -) ?(?=[a-z])/g;
// Example: "," in "Ana Silva, Rui Costa".
const COMMA = /,/g;
// Example: " (Adult)" or " - Seat 12A" after a name.
const NAME_END = / ?[([<·•:]| [-–—] |,? \S{0,20}\d|(?<=\p{L}{6})\. /u;
// Example: "Ana-Maria O'Neil".
const NAME_CHARACTERS = /^[\p{L} .'’/,-]+$/u;
// Example: "DOE/JANE" or "Doe, Jane".
const SURNAME_FIRST = /^(?<surname>[^/,]+)[/,](?<givenName>[^/,]+)$/;
// Example: "DOE/JANE MRS" or "1.1DOE/JANE".
export const SLASHED_NAME = /^(?:\d\.\d? ?)?[a-z][a-z -]{1,30}\/ ?[a-z][a-z .-]{1,30}$/;
// Example: "MRS" in "DOE/JANEMRS".
const JOINED_TITLE = /(?<=\/.{3,40})(?:mrs?|ms|mstr|miss)$/i;
// Example: " " or ". " between two words, or a comma left over from a removed title.
const WORD_SEPARATOR = /[ .,]+/;
// Example: the " / " that remains of "Mr/Mrs ".
const LEADING_SEPARATORS = /^[ /.,]+/;
// Example: "7".
const DIGIT = /\d/;
// Example: "d" and "j" in "doe-jones".
const WORD_INITIAL = /(?<!\p{L})\p{L}/gu;

const PARTICLES = new Set(parsePhraseList(NAME_PARTICLES));
export const matchTitles = createListMatcher(PERSON_TITLES);
export const matchPassengerTypes = createListMatcher(PASSENGER_TYPES);
const matchLodgingWords = createListMatcher(LODGING_WORDS);

/** "DOE/JANE" → "Jane Doe". Words in mixed case stay as they are. */
export function formatPersonName(text) {
  const { surname, givenName } = SURNAME_FIRST.exec(text)?.groups ?? {};
  const words = (surname ? `${givenName} ${surname}` : text).split(WORD_SEPARATOR).filter(Boolean);
  const isLowerCase = text === text.toLowerCase();
  const capitalizeWord = (word) => word.toLowerCase().replace(WORD_INITIAL, (c) => c.toUpperCase());
  return words
    .map((word) => (isLowerCase || word === word.toUpperCase() ? capitalizeWord(word) : word))
    .join(' ');
}

function cutOffDetails(span) {
  const suffixIndex = NAME_END.exec(getSpanText(span))?.index ?? Infinity;
  const detailLabel = listWithin(span.cell.labels, span).find(
    ({ start, values }) => start > span.start && values.some((kind) => DETAIL_KINDS.includes(kind)),
  );
  const end = Math.min(span.end, span.start + suffixIndex, detailLabel?.start ?? Infinity);
  return trimSpan({ ...span, end });
}

function removeTitles(span) {
  const words = listSpanWords(span);
  let { text } = span.cell;
  for (const { start, end } of [...matchTitles(words), ...matchPassengerTypes(words)]) {
    text = text.slice(0, start) + ' '.repeat(end - start) + text.slice(end);
  }
  return text
    .slice(span.start, span.end)
    .replace(LEADING_SEPARATORS, '')
    .trim()
    .replace(JOINED_TITLE, '');
}

/** Without letter case, only the length and the small words tell a name from a phrase. */
function looksLikeName(page, text) {
  const isLowerCase = (word) => word === word.toLowerCase();
  const words = text.replace('/', ' ').split(WORD_SEPARATOR).filter(Boolean);
  if (words.length === 0) return false;
  if (!page.hasMixedCase)
    return (
      words.length <= MAX_CASELESS_WORD_COUNT &&
      !PARTICLES.has(words.at(-1).toLowerCase()) &&
      !words.some((word) => word.toLowerCase() === 'to')
    );
  return (
    !isLowerCase(words.at(-1)) && words.every((word) => !isLowerCase(word) || PARTICLES.has(word))
  );
}

/** Returns the person's name that `span` starts with, or undefined. */
export function readPersonName(page, span) {
  const nameSpan = cutOffDetails(span);
  const text = removeTitles(nameSpan);
  const isName =
    NAME_CHARACTERS.test(getSpanText(nameSpan)) &&
    looksLikeName(page, text) &&
    isProperName(nameSpan, MAX_WORD_COUNT) &&
    matchLodgingWords(listSpanWords(nameSpan)).length === 0;
  const name = isName ? formatPersonName(text) : '';
  return name.includes(' ') && !name.includes('/') ? name : undefined;
}

/** Returns every name in `span`. "Ana Silva, Rui Costa" is two names, and "Silva, Ana" is one. */
export function readPersonNames(page, span) {
  return splitSpan(span, NAME_SEPARATOR).flatMap((part) => {
    const names = splitSpan(part, COMMA).map((item) => readPersonName(page, item));
    const wholeName = readPersonName(page, part);
    if (names[0] && DIGIT.test(getSpanText(part))) return names[0];
    const isList = names[0] && (names[1] || !wholeName);
    return (isList ? names : [wholeName]).filter(Boolean);
  });
}

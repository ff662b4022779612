import { findStation } from '../../places/stations.js';
import { isAddressCell } from '../entities/addresses.js';
import { matchAirportNames } from '../entities/airportIndex.js';
import {
  isProperName,
  listCapitalizedRuns,
  listSentenceWords,
  startsInLowerCase,
} from '../entities/properNames.js';
import { isLabelCell, listAdjacentKinds, listFieldValues, splitAtColon } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import {
  getCellSpan,
  getFoldedText,
  getSpanText,
  listFragments,
  listSpanWords,
  listWithin,
  splitSpan,
  trimSpan,
} from '../page/spans.js';
import { GREETINGS, LODGING_WORDS, STAY_NAME_PREFIXES } from '../vocabulary/names.js';
import { matchAgencyWords } from './businessNames.js';

const MAX_WORD_COUNT = 10;
const TOP_CELL_COUNT = 5;
const NAME_LABEL_KINDS = ['hotel', 'name', 'filler', 'from', 'to', 'unknown'];
const FIELD_KINDS = ['checkIn', 'checkOut', 'unrelatedTime', 'reference', 'givenName', 'surname'];
// Example: " - ", a quotation mark or the end of a sentence.
const PHRASE_BOUNDARY = / [-–—|] |["“”„«»!?:(),·•★☆#]|(?<!\b(?:st|dr|mt|s))\.(?: |$)/g;
// Example: " (3 stars)", or the comma before an address.
const VALUE_BOUNDARY = /[(★]|,(?=.*[,\d])/g;
// Example: " on" or " from Monday" at the end of a name that was cut out of a sentence.
const SENTENCE_TAIL =
  / (?:for|from|vom|pour|para|per|van|voor) .*$| (?:for|from|vom|on|in|am|du|del|le|el|dal|op|de|em|van)$/;
// Example: "Das " in "Das Hotel Musterhof".
const LEADING_ARTICLE = /^(?:das |die |der |l'|el |o |il |het )(?=hotel|pension|gast)/;
// Example: "2 nights", "€ 120", "file_name" or "Rooms.com".
const NON_NAME = /^\d{1,2} ?x? [a-z]|[€$£_]|\d[.,]\d|\d{5}|\.com\b/;

const matchLodgingWords = createListMatcher(LODGING_WORDS);
const matchPrefixes = createListMatcher(STAY_NAME_PREFIXES);
const matchGreetings = createListMatcher(GREETINGS);

export function listLodgingWords(span) {
  return matchLodgingWords(listSpanWords(span));
}

/** Cuts `span` off where the sentence around the name goes on. */
function cutFromSentence(span) {
  const cut = trimSpan({ ...span, end: listSentenceWords(span)[0]?.start ?? span.end });
  const folded = getFoldedText(cut);
  const start = cut.start + (LEADING_ARTICLE.exec(folded)?.[0].length ?? 0);
  const isInSentence = cut.end < span.cell.text.length - 1 || span.start > 0;
  const tail = isInSentence && SENTENCE_TAIL.exec(folded);
  return trimSpan({ ...cut, start, end: tail ? cut.start + tail.index : cut.end });
}

/** In "Hotel Grand Hotel Sol" the first word is a label. */
function stripHotelLabel(span) {
  const [first, second] = listLodgingWords(span);
  const isLabel = first?.start === span.start && first.key === second?.key;
  return isLabel ? trimSpan({ ...span, start: first.end }) : span;
}

function listPhrases(cell) {
  return listFragments(cell).flatMap((fragment) => splitSpan(fragment, PHRASE_BOUNDARY));
}

function listNamePhrases(cell) {
  return listPhrases(cell).map(cutFromSentence).map(stripHotelLabel);
}

/** Finds "The Marigny Inn" in "Congrats, you got The Marigny Inn". */
function listInnerNames(page, cell) {
  const isSentence = page.hasMixedCase && listSentenceWords(getCellSpan(cell)).length > 0;
  return isSentence ? listCapitalizedRuns(getCellSpan(cell)).filter(({ start }) => start > 0) : [];
}

function cutValue(span) {
  return splitSpan(span, VALUE_BOUNDARY).slice(0, 1);
}

function listLabelledNames(page) {
  const isNameLabel = (kinds) =>
    kinds.includes('hotel') && kinds.every((kind) => NAME_LABEL_KINDS.includes(kind));
  return listFieldValues(page.cells, isNameLabel).flatMap(cutValue);
}

function listPrefixedNames(cell) {
  return matchPrefixes(cell.words).flatMap((prefix) => {
    const phrase = listPhrases(cell).find(({ end }) => end > prefix.end);
    if (!phrase || phrase.start > prefix.end + 3) return [];
    return cutFromSentence(trimSpan({ ...phrase, start: Math.max(phrase.start, prefix.end) }));
  });
}

function isPlainCell(cell) {
  const isValue =
    (cell.left && isLabelCell(cell.left)) ||
    listAdjacentKinds(getCellSpan(cell)).includes('traveler');
  return cell.tokens.length === 0 && !cell.text.includes(':') && !isValue && !isAddressCell(cell);
}

function listNamesAboveAddresses(page) {
  return page.cells
    .filter(isAddressCell)
    .flatMap((cell) => cell.line.previous?.cells.slice(-2) ?? [])
    .filter(isPlainCell)
    .map(getCellSpan)
    .flatMap(cutValue)
    .map(stripHotelLabel);
}

function isCity(span) {
  const [match] = matchAirportNames(listSpanWords(span));
  const isAirportCity = match?.start === span.start && match.end >= span.end - 1;
  return isAirportCity || findStation(getSpanText(span))?.isCity;
}

function isStayName(page, span) {
  const words = listSpanWords(span);
  const text = getSpanText(span);
  const hasFieldLabel = listWithin(span.cell.labels, span).some(({ values }) =>
    values.some((kind) => FIELD_KINDS.includes(kind)),
  );
  if (!isProperName(span, MAX_WORD_COUNT) || hasFieldLabel) return false;
  if (NON_NAME.test(getFoldedText(span)) || matchGreetings(words)[0]?.start === span.start)
    return false;
  // Some brands, such as "ibis", start in lower case.
  const isBrand =
    text !== text.toLowerCase() &&
    (span.start === 0 || listLodgingWords(span)[0]?.start === span.start);
  if (startsInLowerCase(page, span) && !isBrand) return false;
  if (listLodgingWords(span).length > 0) return words.length > 1;
  return matchAgencyWords(words).length === 0 && !isCity(span);
}

/** Returns the spans that could be the name of a stay, each with the `hint` that suggests it. */
export function listNameCandidates(page) {
  const cells = [page.subject, ...page.cells];
  const isFreeText = (cell) => !isAddressCell(cell) && !splitAtColon(cell)?.kinds.includes('other');
  const spansByHint = {
    label: listLabelledNames(page),
    prefix: cells.flatMap(listPrefixedNames),
    address: listNamesAboveAddresses(page),
    sender: listNamePhrases(page.sender),
    subject: listNamePhrases(page.subject),
    top: page.cells.slice(0, TOP_CELL_COUNT).filter(isPlainCell).map(getCellSpan),
    phrase: cells
      .filter((cell) => matchLodgingWords(cell.words).length > 0 && isFreeText(cell))
      .flatMap((cell) => [...listNamePhrases(cell), ...listInnerNames(page, cell)])
      .filter((span) => listLodgingWords(span).length > 0),
  };
  return Object.entries(spansByHint).flatMap(([hint, spans]) =>
    spans.filter((span) => isStayName(page, span)).map((span) => ({ ...span, hint })),
  );
}

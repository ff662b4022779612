// A stay's name is rarely labelled. Each hint adds to the score of a candidate, and the candidate
// that most hints agree on wins.
import { findStation } from '../../places/stations.js';
import { matchAirportNames } from '../entities/airportIndex.js';
import { isAddressCell } from '../entities/addresses.js';
import { isProperName, listSentenceWords, startsInLowerCase } from '../entities/properNames.js';
import { listFieldValues, splitAtColon } from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
import {
  findBest,
  getCellSpan,
  getSpanText,
  listFragments,
  listSpanWords,
  listWithin,
  splitSpan,
  trimSpan,
} from '../page/spans.js';
import { getLineDistance } from '../page/topics.js';
import {
  AGENCY_WORDS,
  GREETINGS,
  HOST_PHRASES,
  LODGING_WORDS,
  STAY_NAME_PREFIXES,
} from '../vocabulary/names.js';

const MAX_WORD_COUNT = 10;
const MIN_CERTAIN_SCORE = 3;
const SCORES = {
  label: 5,
  prefix: 2.5,
  lodgingWord: 2,
  address: 2,
  sender: 1.5,
  subject: 1,
  repeat: 0.7,
  top: 0.6,
};
// Example: " - ", " | ", a quotation mark or the end of a sentence.
const NAME_BOUNDARY = / [-–—|] |["“”„«»!?:(),·•★☆#]|(?<!\b(?:st|dr|mt|s))\.(?: |$)/g;
// Example: " on " or " from " at the end of a name cut out of a sentence.
const SENTENCE_TAIL =
  / (?:for|from|vom|pour|para|per|van|voor) .*$| (?:on|in|am|du|del|le|el|dal|op|de|em)$/;
// Example: "Das " in "Das Hotel Musterhof".
const LEADING_ARTICLE = /^(?:das |die |der |l'|el |o |il |het |the )(?=hotel|pension|gast)/;
// Example: "2 nights" or "€ 120".
const QUANTITY = /^\d{1,2} ?x? [a-z]|[€$£]|\d[.,]\d\d|\d{5}/;

const matchLodgingWords = createListMatcher(LODGING_WORDS);
const matchPrefixes = createListMatcher(STAY_NAME_PREFIXES);
const matchHostPhrases = createListMatcher(HOST_PHRASES);
const matchAgencyWords = createListMatcher(AGENCY_WORDS);
const matchGreetings = createListMatcher(GREETINGS);

/** Cuts `span` off where the sentence around the name goes on. */
function cutAtSentence(span) {
  const cut = trimSpan({ ...span, end: listSentenceWords(span)[0]?.start ?? span.end });
  const folded = cut.cell.folded.slice(cut.start, cut.end);
  const start = cut.start + (LEADING_ARTICLE.exec(folded)?.[0].length ?? 0);
  const isInSentence = cut.end < span.cell.text.length - 1 || span.start > 0;
  const tail = isInSentence && SENTENCE_TAIL.exec(folded);
  return trimSpan({ ...cut, start, end: tail ? cut.start + tail.index : cut.end });
}

/** In "Hotel Grand Hotel Sol" the first word is a label. */
function stripHotelLabel(span) {
  const [first, second] = matchLodgingWords(listSpanWords(span));
  const isLabel = first?.start === span.start && first.key === second?.key;
  return isLabel ? trimSpan({ ...span, start: first.end }) : span;
}

function listPhrases(cell) {
  return listFragments(cell).flatMap((fragment) => splitSpan(fragment, NAME_BOUNDARY));
}

function isCity(span) {
  const words = listSpanWords(span);
  const [match] = matchAirportNames(words);
  const isAirportCity = match?.start === span.start && match.end >= span.end - 1;
  return isAirportCity || findStation(getSpanText(span))?.isCity;
}

function listPrefixedNames(cell) {
  return matchPrefixes(cell.words).flatMap((prefix) => {
    const phrase = listPhrases(cell).find(({ end }) => end > prefix.end);
    if (!phrase || phrase.start > prefix.end + 3) return [];
    return [cutAtSentence(trimSpan({ ...phrase, start: Math.max(phrase.start, prefix.end) }))];
  });
}

function listCandidates(page, address) {
  const cells = [page.subject, ...page.cells];
  const isNameLabel = (kinds) =>
    kinds.includes('hotel') &&
    !['address', 'reference', 'other', 'booking', 'location'].some((k) => kinds.includes(k));
  const withScore = (spans, score) => spans.map((span) => ({ ...span, score }));
  const firstPhrase = (span) => splitSpan(span, /[(★]|,(?=.*[,\d])/g).slice(0, 1);
  const isFreeText = (cell) => !isAddressCell(cell) && !splitAtColon(cell)?.kinds.includes('other');
  const phrases = cells
    .filter(isFreeText)
    .flatMap(listPhrases)
    .map(cutAtSentence)
    .map(stripHotelLabel);
  const aboveAddress = address && (address.cell.line.previous?.cells.slice(-2) ?? []);
  return [
    ...withScore(listFieldValues(page.cells, isNameLabel).flatMap(firstPhrase), SCORES.label),
    ...withScore(cells.flatMap(listPrefixedNames), SCORES.prefix),
    ...withScore(
      phrases.filter((span) => matchLodgingWords(listSpanWords(span)).length > 0),
      0,
    ),
    ...withScore(
      (aboveAddress ?? [])
        .filter((cell) => !cell.left?.labelKinds.length && !cell.text.includes(':'))
        .map(getCellSpan)
        .flatMap(firstPhrase),
      SCORES.address,
    ),
    ...withScore(listPhrases(page.sender).map(cutAtSentence), SCORES.sender),
    ...withScore(listPhrases(page.subject).map(cutAtSentence), SCORES.subject),
    ...withScore(
      page.cells
        .slice(0, 5)
        .filter((cell) => cell.tokens.length === 0 && !cell.text.includes(':'))
        .map(getCellSpan),
      SCORES.top,
    ),
  ];
}

function isStayName(page, span) {
  const words = listSpanWords(span);
  const folded = span.cell.folded.slice(span.start, span.end);
  const hasLodgingWord = matchLodgingWords(words).length > 0;
  const isOnlyLodgingWord = hasLodgingWord && words.length === 1;
  const startsWithLodgingWord = matchLodgingWords(words)[0]?.start === span.start;
  const hasFieldLabel = listWithin(span.cell.labels, span).some(({ values }) =>
    values.some((kind) =>
      ['checkIn', 'checkOut', 'unrelatedTime', 'traveler', 'reference'].includes(kind),
    ),
  );
  return (
    isProperName(span, MAX_WORD_COUNT) &&
    !isOnlyLodgingWord &&
    !(hasFieldLabel && !folded.includes('guest house')) &&
    !QUANTITY.test(folded) &&
    (!startsInLowerCase(page, span) ||
      (startsWithLodgingWord && getSpanText(span) !== getSpanText(span).toLowerCase()) ||
      span.score === SCORES.label) &&
    matchGreetings(words)[0]?.start !== span.start &&
    (hasLodgingWord || (matchAgencyWords(words).length === 0 && !isCity(span)))
  );
}

/** A private listing has a free-form title, directly above the line that names its host. */
function findListingTitle(page) {
  const hostCell = page.cells.find(
    (cell) =>
      cell.words.length <= MAX_WORD_COUNT &&
      !cell.left &&
      !splitAtColon(cell) &&
      cell.words.length > 2 &&
      matchHostPhrases(cell.words).length > 0,
  );
  const title = hostCell?.line.previous?.cells[0];
  return title?.tokens.length === 0 && title.labelKinds.length === 0 && !isAddressCell(title)
    ? title
    : undefined;
}

/** Returns `{ name, isDoubtful }` for the stay at `range`. `isShared` says the page has others. */
export function findStayName(page, { range, address, isShared }) {
  const listingTitle = findListingTitle(page);
  if (listingTitle && !isShared) return { name: listingTitle.text, isDoubtful: false };
  const candidates = listCandidates(page, address)
    .filter((span) => isStayName(page, span))
    .map((span) => ({ ...span, key: getPhraseKey(getSpanText(span)) }));
  const getScore = (candidate) => {
    const copies = candidates.filter(({ key }) => key === candidate.key);
    const hintScore = [...new Set(copies.map(({ score }) => score))].reduce((sum, s) => sum + s, 0);
    const cellCount = [page.subject, ...page.cells].filter(({ folded }) =>
      folded.includes(candidate.cell.folded.slice(candidate.start, candidate.end)),
    ).length;
    const isWholeCell = copies.some(
      ({ cell, start, end }) => cell.index >= 0 && end - start >= cell.text.length - 6,
    );
    const distance = Math.min(
      ...copies.map(
        (copy) => getLineDistance(copy, range) + (copy.cell.line.index > range.lastLine ? 2 : 0),
      ),
    );
    const isPartOfAnother = candidates.some(
      ({ key }) => key !== candidate.key && ` ${key} `.includes(` ${candidate.key} `),
    );
    return (
      hintScore +
      (matchLodgingWords(listSpanWords(candidate)).length > 0 ? SCORES.lodgingWord : 0) +
      (isWholeCell ? 1 : 0) +
      SCORES.repeat * Math.min(2, Math.max(0, cellCount - 1)) -
      (isPartOfAnother && !isWholeCell ? 2.5 : 0) -
      Math.min(distance, 40) * (isShared ? 0.8 : 0.02)
    );
  };
  const best = findBest(candidates.slice(0, 60), getScore);
  return {
    name: best && getSpanText(best),
    isDoubtful: !best || getScore(best) < MIN_CERTAIN_SCORE - (isShared ? 3 : 0.2),
  };
}

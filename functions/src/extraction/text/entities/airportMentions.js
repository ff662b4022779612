// Finds airports by code, name or city. A mention is a `place` token whose `candidates` are the
// codes it could mean and whose `weight` says how surely it is an airport at all.
import { listAdjacentKinds } from '../page/labels.js';
import { parsePhraseList } from '../page/phrases.js';
import { getSpanText, isOverlapping, listFragments, listSpanWords } from '../page/spans.js';
import {
  AMBIGUOUS_CODES,
  AMBIGUOUS_PLACE_NAMES,
  NON_AIRPORT_CODES,
} from '../vocabulary/airports.js';
import { listAirlineNames } from './airlines.js';
import { findAirport, listDistinctiveWords, matchAirportNames } from './airportIndex.js';

const WEIGHTS = { code: 3, airport: 2.5, city: 2, weak: 0.5 };
const MIN_DISTINCTIVE_WORD_LENGTH = 4;
const AMBIGUOUS_CODE_SET = new Set(parsePhraseList(AMBIGUOUS_CODES));
const NON_AIRPORT_CODE_SET = new Set(parsePhraseList(NON_AIRPORT_CODES));
const AMBIGUOUS_NAME_SET = new Set(parsePhraseList(AMBIGUOUS_PLACE_NAMES));
// Example: " - ", "→" or " to " between an origin and a destination.
const ROUTE_SEPARATOR = /[→>✈➔➝⇒–—]| - |\b(?:to|nach|naar|vers|para|a)\b/;
// Example: " (", ", " or " Airport " between two names of one place.
const NAME_SEPARATOR = /^[ ,(/-]{0,3}(?:(?:airport|international|intl|[a-z]{2})[ ,(.]{1,3}){0,2}$/;
// Example: "heathrow" in "london heathrow".
const LOWER_CASE_START = /^\p{Ll}/u;

function isInBrackets({ cell, start, end }) {
  return '(['.includes(cell.text[start - 1] ?? ' ') && ')]'.includes(cell.text[end] ?? ' ');
}

function isCodeWord(word) {
  return word.text.length === 3 && Boolean(findAirport(word.text.toUpperCase()));
}

function weighCode(page, span, fragmentWords, names) {
  const text = getSpanText(span);
  const code = text.toUpperCase();
  if (!findAirport(code) || (page.hasMixedCase && text !== code)) return 0;
  const isNamedToo = names.some((name) => name.values.includes(code) && !isOverlapping(name, span));
  if (isNamedToo) return WEIGHTS.code;
  if (NON_AIRPORT_CODE_SET.has(text.toLowerCase())) return 0;
  if (isInBrackets(span)) return WEIGHTS.code;
  if (names.some((name) => isOverlapping(name, span) && name.key.length > 3)) return 0;
  const { rank } = findAirport(code);
  const isAlone = fragmentWords.every((word) => isCodeWord(word) || word.text === 'to');
  if (isAlone) return rank >= 2 ? WEIGHTS.code : WEIGHTS.weak * 2;
  if (rank < 2 || AMBIGUOUS_CODE_SET.has(text.toLowerCase())) return 0;
  return page.hasMixedCase || rank === 3 ? WEIGHTS.airport : WEIGHTS.weak;
}

/** Reservation systems print a route as one word: "LHRLIS". */
function splitRouteWord(word) {
  const halves = [0, 3].map((offset) => ({
    text: word.text.slice(offset, offset + 3),
    start: word.start + offset,
    end: word.start + offset + 3,
  }));
  const isRoute =
    word.text.length === 6 &&
    halves.every(({ text }) => findAirport(text.toUpperCase())?.rank === 3);
  return isRoute ? halves : [];
}

function listCodeMentions(page, fragment, names) {
  const { cell } = fragment;
  const words = listSpanWords(fragment);
  const toMention = ({ text, start, end }, weight) => ({
    cell,
    start,
    end,
    candidates: [text.toUpperCase()],
    weight,
    isCode: true,
  });
  const isInFlightRow = cell.line.cells.some(({ tokens }) => tokens.some(({ flight }) => flight));
  const isUnlabelled = (word) =>
    !cell.labels.some((label) => isOverlapping(label, word)) &&
    !listAdjacentKinds({ ...word, cell }).includes('reference') &&
    !(page.hasMixedCase && /[a-z]/.test(getSpanText({ ...word, cell })));
  const routeWords =
    isInFlightRow && names.length === 0 ? words.filter(isUnlabelled).flatMap(splitRouteWord) : [];
  return [
    ...routeWords.map((word) => toMention(word, WEIGHTS.airport)),
    ...words
      .filter(isCodeWord)
      .map((word) => toMention(word, weighCode(page, { ...word, cell }, words, names))),
  ].filter(({ weight }) => weight > 0);
}

/** Narrows a city to the airport whose own name the cell also holds: "Paris (Orly)". */
function narrowByNameWords(codes, cell) {
  const cellWords = cell.words.map((word) => word.text);
  const narrowed = codes.filter((iata) =>
    listDistinctiveWords(findAirport(iata)).some(
      (word) => word.length >= MIN_DISTINCTIVE_WORD_LENGTH && cellWords.includes(word),
    ),
  );
  return narrowed.length > 0 ? narrowed : codes;
}

function toNameMention(page, fragment, { key, values, start, end }) {
  const span = { cell: fragment.cell, start, end };
  if (page.hasMixedCase && LOWER_CASE_START.test(getSpanText(span))) return [];
  const candidates = values.length > 1 ? narrowByNameWords(values, span.cell) : values;
  const isProminent = candidates.some((iata) => findAirport(iata).rank >= 2);
  const isWholeFragment = end - start === fragment.end - fragment.start;
  const isWeak = !isProminent || key.length <= 3 || AMBIGUOUS_NAME_SET.has(key);
  const weight = candidates.length < values.length ? WEIGHTS.airport : WEIGHTS.city;
  const isLeadingCity =
    start === fragment.start &&
    key.length > 3 &&
    candidates.some((iata) => findAirport(iata).rank === 3);
  const weakWeight = isWholeFragment || isLeadingCity ? WEIGHTS.weak * 2.5 : WEIGHTS.weak;
  return [{ ...span, candidates, weight: isWeak ? weakWeight : weight }];
}

/** Joins the mentions that describe one place, as in "Milan Bergamo (BGY)". */
function mergeAdjacentMentions(mentions) {
  const merged = [];
  for (const mention of mentions) {
    const previous = merged.at(-1);
    const gap = previous && mention.cell.folded.slice(previous.end, mention.start);
    const shared = previous?.candidates.filter((iata) => mention.candidates.includes(iata)) ?? [];
    const isCodeOfName = previous && !previous.isCode && mention.isCode && isInBrackets(mention);
    if (shared.length > 0) {
      const weight = Math.max(previous.weight, mention.weight, WEIGHTS.airport);
      const isCode = previous.isCode || mention.isCode;
      Object.assign(previous, { end: mention.end, candidates: shared, weight, isCode });
    } else if (isCodeOfName && !ROUTE_SEPARATOR.test(gap)) {
      Object.assign(previous, { ...mention, start: previous.start });
    } else if (
      previous &&
      !mention.isCode &&
      /^(?:, | ?\()/.test(gap) &&
      NAME_SEPARATOR.test(gap)
    ) {
      // A region or a second name, as in "Buffalo, New York".
      merged.push({
        ...mention,
        weight: previous.weight > WEIGHTS.weak ? WEIGHTS.weak : mention.weight,
      });
    } else {
      merged.push(mention);
    }
  }
  return merged;
}

function isOtherField(span) {
  const kinds = listAdjacentKinds(span);
  const isRoute = ['from', 'to', 'departure', 'arrival', 'flight'].some((k) => kinds.includes(k));
  return !isRoute && ['traveler', 'name', 'reference'].some((kind) => kinds.includes(kind));
}

/** Returns the airport mentions of `cell`, in order. */
export function listAirportMentions(page, cell) {
  if (cell.labelKinds.length > 0 && !cell.text.endsWith(':')) return [];
  const mentions = listFragments(cell).flatMap((fragment) => {
    const names = matchAirportNames(listSpanWords(fragment));
    const codes = listCodeMentions(page, fragment, names);
    const airlineNames = names.length > 0 ? listAirlineNames(cell) : [];
    const nameMentions = names
      .filter((name) => !codes.some((code) => isOverlapping(code, name)))
      .filter(
        (name) =>
          !airlineNames.some(
            (a) =>
              isOverlapping(a, name) &&
              (a.end - a.start > name.key.length ||
                !name.values.some((iata) => findAirport(iata).rank === 3)),
          ),
      )
      .flatMap((name) => toNameMention(page, fragment, name));
    return mergeAdjacentMentions([...codes, ...nameMentions].sort((a, b) => a.start - b.start));
  });
  return mentions
    .map((mention) => ({ ...mention, kind: 'place' }))
    .filter((mention) => !isOtherField(mention));
}

// Decides whether three letters are an airport code. Many are words or currencies too.
import { listAdjacentKinds } from '../page/labels.js';
import { parsePhraseList } from '../page/phrases.js';
import { getSpanText, isOverlapping, listSpanWords } from '../page/spans.js';
import { AMBIGUOUS_CODES, NON_AIRPORT_CODES } from '../vocabulary/airports.js';
import { findAirport } from './airportIndex.js';

/** How surely a mention is an airport of the journey. */
export const AIRPORT_WEIGHTS = { code: 3, airport: 2.5, city: 2, likely: 1.25, weak: 0.5 };
const CODE_LENGTH = 3;
const AMBIGUOUS_CODE_SET = new Set(parsePhraseList(AMBIGUOUS_CODES));
const NON_AIRPORT_CODE_SET = new Set(parsePhraseList(NON_AIRPORT_CODES));
// Example: "LIS" or "LHRLIS".
const CODE_LETTERS = /^(?:[a-z]{3}){1,2}$/;

export function isInBrackets({ cell, start, end }) {
  return '(['.includes(cell.text[start - 1] ?? ' ') && ')]'.includes(cell.text[end] ?? ' ');
}

function findWordAirport(word) {
  return word.text.length === CODE_LENGTH ? findAirport(word.text.toUpperCase()) : undefined;
}

function isLabelWord(word) {
  return word.cell.labels.some(
    (label) => isOverlapping(label, word) && !label.values.includes('filler'),
  );
}

function weighCode(page, word, fragmentWords, names) {
  const airport = findWordAirport(word);
  if (!airport) return 0;
  const isNamedToo = names.some(
    (name) => name.values.includes(airport.iata) && !isOverlapping(name, word),
  );
  if (isNamedToo) return AIRPORT_WEIGHTS.code;
  if (NON_AIRPORT_CODE_SET.has(word.text)) return 0;
  if (isInBrackets(word)) return AIRPORT_WEIGHTS.code;
  if (names.some((name) => isOverlapping(name, word) && name.key.length > CODE_LENGTH)) return 0;

  const standsAlone = fragmentWords.every((other) => findWordAirport(other) || other.text === 'to');
  const standsOut = page.hasMixedCase || !(isLabelWord(word) || word.cell.isProse);
  if (standsAlone && standsOut) return airport.rank >= 2 ? AIRPORT_WEIGHTS.code : 1;
  const minRank = page.hasMixedCase ? 2 : 3;
  const isWord = AMBIGUOUS_CODE_SET.has(word.text) || (word.cell.isProse && !page.hasMixedCase);
  return airport.rank >= minRank && !isWord ? AIRPORT_WEIGHTS.airport : 0;
}

/** Reservation systems print a route as one word, "LHRLIS", on the row of its flight. */
function splitRouteWord(word) {
  const halves = [0, CODE_LENGTH].map((offset) => ({
    cell: word.cell,
    text: word.text.slice(offset, offset + CODE_LENGTH),
    start: word.start + offset,
    end: word.start + offset + CODE_LENGTH,
  }));
  const isRoute =
    halves.every((half) => findWordAirport(half)?.rank === 3) &&
    word.cell.line.cells.some(({ tokens }) => tokens.some(({ flight }) => flight)) &&
    !word.cell.labels.some((label) => isOverlapping(label, word)) &&
    !listAdjacentKinds(word).includes('reference');
  return isRoute ? halves : [];
}

function toMention({ cell, text, start, end }, weight) {
  return { cell, start, end, candidates: [text.toUpperCase()], weight, isCode: true };
}

/** Returns the codes in `fragment`, whose names of cities and airports are `names`. */
export function listCodeMentions(page, fragment, names) {
  const fragmentWords = listSpanWords(fragment);
  const isCapitalized = (word) =>
    !page.hasMixedCase || getSpanText(word) === word.text.toUpperCase();
  return fragmentWords
    .filter(({ text }) => CODE_LETTERS.test(text))
    .map((word) => ({ ...word, cell: fragment.cell }))
    .filter(isCapitalized)
    .flatMap((word) => {
      if (word.text.length === CODE_LENGTH)
        return toMention(word, weighCode(page, word, fragmentWords, names));
      const isName = names.some((name) => isOverlapping(name, word));
      return isName
        ? []
        : splitRouteWord(word).map((half) => toMention(half, AIRPORT_WEIGHTS.airport));
    })
    .filter(({ weight }) => weight > 0);
}

import { AIRLINES } from '../../../../domain/airlines.js';
import { createPhraseMatcher, getPhraseKey, listVocabularyEntries } from '../page/phrases.js';
import { findBest } from '../page/spans.js';
import { AIRLINE_ALIASES } from '../vocabulary/airports.js';

// Example: " airlines" in "turkish airlines".
const GENERIC_SUFFIX = / (?:airlines?|airways|air lines)$/;
const MIN_NAME_LENGTH = 3;

const fullNameEntries = AIRLINES.map(({ iata, name }) => [getPhraseKey(name), iata]).filter(
  ([key]) => key.length >= MIN_NAME_LENGTH,
);
const matchFullNames = createPhraseMatcher(fullNameEntries);
const matchAnyNames = createPhraseMatcher([
  ...listVocabularyEntries(AIRLINE_ALIASES),
  ...fullNameEntries,
  ...fullNameEntries.map(([key, iata]) => [key.replace(GENERIC_SUFFIX, ''), iata]),
]);

/** Returns `{ iata, start, end }` for each airline that `cell` names, in full or in short. */
export function listAirlineNames(cell, matchNames = matchAnyNames) {
  return matchNames(cell.words).map(({ values, start, end }) => ({
    iata: values[0],
    start,
    end,
  }));
}

/** Returns the code of the airline named nearest to `cell`, or else the one that the page names most. */
export function findPageCarrier(page, cell) {
  const scores = new Map();
  const addScore = (names, score) =>
    names.forEach(({ iata }) => scores.set(iata, (scores.get(iata) ?? 0) + score));
  addScore(listAirlineNames(page.sender), 5);
  addScore(listAirlineNames(page.subject), 2);
  page.airlineNames ??= page.cells.map((other) => listAirlineNames(other, matchFullNames));
  for (const other of page.cells) {
    const isNear = Math.abs(other.line.index - cell.line.index) <= 1;
    if (isNear && other.words.length <= 6) addScore(listAirlineNames(other), 4);
    else addScore(page.airlineNames[other.index], 1);
  }
  return findBest(scores.keys(), (iata) => scores.get(iata));
}

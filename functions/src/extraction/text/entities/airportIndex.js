import { getAirport, listAirports } from '../../../../domain/airports.js';
import {
  createPhraseMatcher,
  getPhraseKey,
  listVocabularyEntries,
  parsePhraseList,
} from '../page/phrases.js';
import { findBest } from '../page/spans.js';
import {
  AIRPORT_ALIASES,
  CITY_ALIASES,
  FORMER_AIRPORTS,
  GENERIC_AIRPORT_WORDS,
  LIKELIEST_AIRPORTS,
  MAIN_AIRPORTS,
} from '../vocabulary/airports.js';

// Example: " (" in "Oslo (Gardermoen)", where a qualifier starts.
const QUALIFIER_START = /[(,/]/;
// Example: "\n  ".
const WHITESPACE = /\s+/;
const MIN_NAME_LENGTH = 3;

const GENERIC_WORDS = new Set(parsePhraseList(GENERIC_AIRPORT_WORDS));
const MAIN_CODES = new Set(MAIN_AIRPORTS.split(WHITESPACE));
const LIKELIEST_CODES = new Set(LIKELIEST_AIRPORTS.split(WHITESPACE));

let matchNames;

/** Like `getAirport`, but a former airport is found too, with the location of its `successor`. */
export function findAirport(iata) {
  const former = FORMER_AIRPORTS[iata];
  return getAirport(iata) ?? (former && { ...getAirport(former.successor), ...former, iata });
}

function listNameWords(airport) {
  return getPhraseKey(airport.name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word));
}

/** The words of an airport's name that are not its city: "heathrow", or "charles de gaulle". */
export function listDistinctiveWords(airport) {
  const cityWords = getPhraseKey(airport.city).split(' ');
  return listNameWords(airport).filter((word) => !cityWords.includes(word));
}

function listAirportKeys(airport) {
  const keys = [airport.city, airport.municipality.split(QUALIFIER_START)[0], airport.name];
  if (airport.rank >= 2) keys.push(listNameWords(airport).join(' '));
  if (airport.rank === 3) keys.push(listDistinctiveWords(airport).join(' '));
  return keys.map(getPhraseKey).filter((key) => key.length >= MIN_NAME_LENGTH);
}

function buildMatcher() {
  const airports = [...listAirports(), ...Object.keys(FORMER_AIRPORTS).map(findAirport)].filter(
    (airport) => airport.rank > 0,
  );
  const airportsByCity = Object.create(null);
  const getCityKey = ({ city, countryIso2 }) => `${city} ${countryIso2}`;
  for (const airport of airports) (airportsByCity[getCityKey(airport)] ??= []).push(airport);
  return createPhraseMatcher([
    ...airports.flatMap((airport) => listAirportKeys(airport).map((key) => [key, airport.iata])),
    ...listVocabularyEntries(AIRPORT_ALIASES).filter(([, iata]) => getAirport(iata)),
    ...listVocabularyEntries(CITY_ALIASES).flatMap(([key, iata]) =>
      airportsByCity[getCityKey(getAirport(iata))].map((airport) => [key, airport.iata]),
    ),
  ]);
}

/** Returns the names of cities and airports in `words`; `values` holds the possible codes. */
export function matchAirportNames(words) {
  matchNames ??= buildMatcher();
  return matchNames(words);
}

function getProminence(iata) {
  const bonus = (MAIN_CODES.has(iata) ? 1 : 0) + (LIKELIEST_CODES.has(iata) ? 0.5 : 0);
  return (getAirport(iata)?.rank ?? 0) + bonus;
}

export function sortByProminence(codes) {
  return codes.toSorted((first, second) => getProminence(second) - getProminence(first));
}

/** True when one of `codes` is so much more prominent that the name can only mean that one. */
export function hasClearFavorite(codes) {
  const favorite = findBest(codes, getProminence);
  return codes.every(
    (iata) => iata === favorite || getProminence(favorite) - getProminence(iata) >= 1,
  );
}

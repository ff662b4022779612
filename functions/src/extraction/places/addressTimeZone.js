import { listAirports } from '../../../domain/airports.js';
import { normalizeWords } from '../../../domain/text.js';
import { findStation } from './stations.js';

const COUNTRY_NAME_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'];
const COUNTRY_ALIASES = {
  uk: 'GB',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  usa: 'US',
  us: 'US',
  'united states of america': 'US',
  uae: 'AE',
  turkey: 'TR',
  'czech republic': 'CZ',
};
const MAX_NAME_WORD_COUNT = 4;
const MIN_CITY_NAME_LENGTH = 4;
// Example: ", " between the parts of an address.
const ADDRESS_SEPARATOR = /[,;()\n]| - /;
// Example: "1200" or "ec1a".
const WORD_WITH_DIGIT = /\d/;
// A state before its postcode. Example: "OR 97201".
const US_STATE_AND_ZIP = /\b[A-Z]{2},? \d{5}(?:-\d{4})?\b(?! \p{Lu}\p{Ll})/u;

let gazetteer;

function appendToGroup(groups, key, value) {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key).push(value);
}

function buildGazetteer() {
  const airportsByCity = new Map();
  const airportsByCountry = new Map();
  for (const airport of listAirports()) {
    appendToGroup(airportsByCountry, airport.countryIso2, airport);
    for (const city of [airport.city, airport.municipality].filter(Boolean)) {
      appendToGroup(airportsByCity, normalizeWords(city), airport);
    }
  }
  const countriesByName = new Map(Object.entries(COUNTRY_ALIASES));
  for (const language of COUNTRY_NAME_LANGUAGES) {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    for (const countryIso2 of airportsByCountry.keys()) {
      countriesByName.set(normalizeWords(names.of(countryIso2)), countryIso2);
    }
  }
  return { airportsByCity, airportsByCountry, countriesByName };
}

/**
 * Returns the word sequences that begin or end each part of `address`, last part and longest first.
 * `isWholePart` is true where only a postcode or number stands beside the sequence.
 */
function listNameCandidates(address) {
  return address
    .split(ADDRESS_SEPARATOR)
    .toReversed()
    .flatMap((part, partIndex) => {
      const words = normalizeWords(part)
        .split(' ')
        .filter((word) => word && !WORD_WITH_DIGIT.test(word));
      const maxWordCount = Math.min(words.length, MAX_NAME_WORD_COUNT);
      return Array.from({ length: maxWordCount }, (_, index) => maxWordCount - index)
        .flatMap((wordCount) => [words.slice(-wordCount), words.slice(0, wordCount)])
        .map((sequence) => ({
          name: sequence.join(' '),
          isWholePart: sequence.length === words.length,
          isLastPart: partIndex === 0,
        }));
    });
}

function getSharedTimeZone(airports) {
  const timeZones = new Set(airports.map((airport) => airport.timeZone));
  return timeZones.size === 1 ? [...timeZones][0] : null;
}

/** Of several cities with one name, the one with the largest airport is meant. */
function findCityTimeZone({ name, isWholePart }, countryIso2) {
  if (name.length < MIN_CITY_NAME_LENGTH) return null;
  const isInCountry = (location) => !countryIso2 || location.countryIso2 === countryIso2;
  const airports = (gazetteer.airportsByCity.get(name) ?? []).filter(isInCountry);
  const topRank = Math.max(countryIso2 ? 0 : 2, ...airports.map((airport) => airport.rank));
  const airportTimeZone = getSharedTimeZone(airports.filter(({ rank }) => rank === topRank));
  // Many villages are named like ordinary words, so one word of a longer name proves nothing.
  const station = isWholePart || countryIso2 ? findStation(name) : undefined;
  return airportTimeZone ?? (station?.isCity && isInCountry(station) ? station.timeZone : null);
}

function findCountry(address, candidates) {
  if (US_STATE_AND_ZIP.test(address)) return 'US';
  return candidates
    .filter(({ isWholePart, isLastPart }) => isWholePart || isLastPart)
    .map(({ name }) => gazetteer.countriesByName.get(name))
    .find(Boolean);
}

/** The zone of the country or city that `address` names, or null when it stays ambiguous. */
export function findAddressTimeZone(address) {
  gazetteer ??= buildGazetteer();
  const candidates = listNameCandidates(address);
  const countryIso2 = findCountry(address, candidates);
  const countryTimeZone = getSharedTimeZone(gazetteer.airportsByCountry.get(countryIso2) ?? []);
  return (
    countryTimeZone ??
    candidates.map((candidate) => findCityTimeZone(candidate, countryIso2)).find(Boolean) ??
    null
  );
}

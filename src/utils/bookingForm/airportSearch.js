import { getAirport, listAirports } from '../../../functions/domain/airports.js';
import { normalizeWords } from '../../../functions/domain/text.js';
import { getEnglishCityKey } from './cities.js';

const MAX_RESULT_COUNT = 30;

// The table ranks by size class only, so it cannot order the large airports of one city.
const MAIN_AIRPORT_CODES = new Set(
  'ARN BKK BRU CDG DFW DXB EZE FCO GIG GRU HND IAD IAH ICN IST JFK KIX LHR MXP ORD OSL PEK PVG SVO TPE WAW YYZ'.split(
    ' ',
  ),
);

let searchEntries;

function getPriority({ iata, rank, city, municipality }) {
  const isInsideCity = !municipality || municipality.startsWith(city);
  return rank * 4 + (MAIN_AIRPORT_CODES.has(iata) ? 2 : 0) + (isInsideCity ? 1 : 0);
}

/** Airports with scheduled service, most likely first, and those of one city together. */
function listRankedAirports() {
  const airportsByCity = new Map();
  const airports = listAirports().filter(({ rank }) => rank > 0);
  for (const airport of airports.sort(
    (first, second) => getPriority(second) - getPriority(first),
  )) {
    const key = `${airport.city}, ${airport.countryIso2}`;
    airportsByCity.set(key, [...(airportsByCity.get(key) ?? []), airport]);
  }
  return [...airportsByCity.values()].flat();
}

function getSearchEntries() {
  searchEntries ??= listRankedAirports().map((airport) => {
    const { iata, name, city, municipality } = airport;
    const text = normalizeWords(`${iata} ${name} ${city} ${municipality}`);
    return { airport, cityKey: normalizeWords(city), text: ` ${text}` };
  });
  return searchEntries;
}

/**
 * The airport whose code is `query`, then airports whose city starts with it, then airports that
 * have a word starting with each of its words.
 */
export function searchAirports(query) {
  const queryKey = normalizeWords(query);
  if (!queryKey) return [];
  const cityQuery = getEnglishCityKey(queryKey);
  const queryWords = queryKey.split(' ');
  const textMatches = [
    ({ cityKey, airport }) => cityKey === cityQuery && airport.rank > 1,
    ({ cityKey }) => cityKey.startsWith(queryKey),
    ({ text }) => queryWords.every((word) => text.includes(` ${word}`)),
  ].flatMap((isMatch) => getSearchEntries().filter(isMatch));
  const airports = [
    getAirport(queryKey.toUpperCase()),
    ...textMatches.map(({ airport }) => airport),
  ];
  return [...new Set(airports.filter(Boolean))].slice(0, MAX_RESULT_COUNT);
}

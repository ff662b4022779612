import { normalizeWords } from '../../../functions/domain/text.js';
import { getCountryName, searchCountries } from '../countries.js';
import { getEnglishCityKey, listCities, listZonesByUse } from './cities.js';

const MAX_CITY_WORD_COUNT = 4;
const MIN_CITY_KEY_LENGTH = 4;
const LARGE_AIRPORT_RANK = 3;
// Cities with an airport whose names are more often those of stations and streets elsewhere.
const AMBIGUOUS_KEYS = new Set(['victoria', 'george', 'santa cruz', 'santa maria', 'san jose']);

let citiesByKey;

function listCitiesNamed(key) {
  if (!citiesByKey) {
    citiesByKey = new Map();
    for (const city of listCities()) {
      citiesByKey.set(city.key, [...(citiesByKey.get(city.key) ?? []), city]);
    }
  }
  return citiesByKey.get(getEnglishCityKey(key)) ?? [];
}

/** Every run of words in `text`, from left to right and longest first. */
function listPhrases(text) {
  const words = normalizeWords(text).split(' ');
  return words.flatMap((_, startIndex) =>
    Array.from({ length: MAX_CITY_WORD_COUNT }, (__, shortfall) =>
      words.slice(startIndex, startIndex + MAX_CITY_WORD_COUNT - shortfall).join(' '),
    ),
  );
}

function findCountry(text) {
  const [countryIso2] = searchCountries(text);
  const isExact =
    countryIso2 && normalizeWords(getCountryName(countryIso2)) === normalizeWords(text);
  return isExact ? countryIso2 : null;
}

const getContinent = (timeZone) => timeZone.split('/')[0];

/**
 * Returns `{ name, timeZone }` for the city, or else the country, that a station or an address
 * names, or null. The last part of an address counts most. Of several cities with one name, one on
 * the continent of `tripTimeZones` wins, and elsewhere only a large one is believed.
 */
export function findPlaceTimeZone(place, tripTimeZones = []) {
  const parts = place.split(',').reverse();
  const countryIso2 = parts.length > 1 && findCountry(parts[0]);
  const namedCities = parts
    .flatMap(listPhrases)
    .filter((key) => key.length >= MIN_CITY_KEY_LENGTH && !AMBIGUOUS_KEYS.has(key))
    .flatMap(listCitiesNamed);
  if (countryIso2) {
    const [timeZone] = listZonesByUse(countryIso2);
    const country = timeZone ? { name: getCountryName(countryIso2), timeZone } : null;
    return namedCities.find((city) => city.countryIso2 === countryIso2) ?? country;
  }
  const tripContinents = tripTimeZones.map(getContinent);
  return (
    namedCities.find(({ timeZone }) => tripContinents.includes(getContinent(timeZone))) ??
    namedCities.find(({ rank }) => rank === LARGE_AIRPORT_RANK) ??
    null
  );
}

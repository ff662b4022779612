import { normalizeWords } from '../../../functions/domain/text.js';
import { getUtcOffsetMinutes, listCountryTimeZones } from '../../../functions/domain/time.js';
import { getCountryName, searchCountries } from '../countries.js';
import { getEnglishCityKey, listCities, listZonesByUse } from './cities.js';

const MAX_RESULT_COUNT = 40;
const MAX_COUNTRY_COUNT = 5;

/** "America/Los_Angeles" → "Los Angeles". */
export function getZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** "Lisbon time · GMT+1" or "Kolkata time · GMT+5:30", with the offset at `instant`. */
export function describeTimeZone(timeZone, instant) {
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  const hourCount = Math.trunc(Math.abs(offsetMinutes) / 60);
  const minuteCount = Math.round(Math.abs(offsetMinutes) % 60);
  const amount = minuteCount ? `${hourCount}:${minuteCount}` : hourCount;
  const offset = offsetMinutes ? `${offsetMinutes > 0 ? '+' : '−'}${amount}` : '';
  return `${getZoneCity(timeZone)} time · GMT${offset}`;
}

function listCountryResults(countryIso2) {
  const zonesWithAirport = listZonesByUse(countryIso2);
  const timeZones = zonesWithAirport.length ? zonesWithAirport : listCountryTimeZones(countryIso2);
  return timeZones.map((timeZone) => ({
    name: timeZones.length > 1 ? getZoneCity(timeZone) : null,
    countryIso2,
    timeZone,
  }));
}

/**
 * Returns `{ timeZone, countryIso2, placeName }` for the cities and countries that match `query`,
 * best first, and each zone once.
 */
export function searchTimeZones(query) {
  const queryKey = normalizeWords(query);
  if (!queryKey) return [];
  const cityKey = getEnglishCityKey(queryKey);
  const matches = [
    ...listCities().filter(({ key, rank }) => key === cityKey && rank > 1),
    ...searchCountries(query).slice(0, MAX_COUNTRY_COUNT).flatMap(listCountryResults),
    ...listCities().filter(({ key }) => key.startsWith(queryKey)),
    ...listCities().filter(({ key }) => key.includes(` ${queryKey}`)),
  ];
  const resultsByZone = new Map();
  for (const { name, countryIso2, timeZone } of matches) {
    if (resultsByZone.has(timeZone)) continue;
    const placeName = [name, getCountryName(countryIso2)].filter(Boolean).join(', ');
    resultsByZone.set(timeZone, { timeZone, countryIso2, placeName });
  }
  return [...resultsByZone.values()].slice(0, MAX_RESULT_COUNT);
}

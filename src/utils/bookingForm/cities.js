// Cities and their zones, from the airport table. The station table is too large for the app.
import { listAirports } from '../../../functions/domain/airports.js';
import { normalizeWords } from '../../../functions/domain/text.js';

// Spellings on tickets that differ from the table's.
const ENGLISH_KEYS_BY_LOCAL_KEY = new Map(
  Object.entries({
    antwerpen: 'antwerp',
    athina: 'athens',
    beograd: 'belgrade',
    brussel: 'brussels',
    bruxelles: 'brussels',
    bucuresti: 'bucharest',
    cologne: 'koln',
    firenze: 'florence',
    geneve: 'geneva',
    genova: 'genoa',
    goteborg: 'gothenburg',
    kobenhavn: 'copenhagen',
    lisboa: 'lisbon',
    milano: 'milan',
    munchen: 'munich',
    napoli: 'naples',
    'new york': 'new york city',
    nurnberg: 'nuremberg',
    praha: 'prague',
    roma: 'rome',
    sevilla: 'seville',
    torino: 'turin',
    venezia: 'venice',
    warszawa: 'warsaw',
    wien: 'vienna',
  }),
);

let cities;

/** Takes and returns the output of `normalizeWords`: "lisboa" → "lisbon". */
export function getEnglishCityKey(key) {
  return ENGLISH_KEYS_BY_LOCAL_KEY.get(key) ?? key;
}

/** `{ key, name, countryIso2, timeZone, rank }` for each airport's city, highest `rank` first. */
export function listCities() {
  cities ??= listAirports()
    .filter(({ city, rank }) => city && rank > 0)
    .sort((first, second) => second.rank - first.rank)
    .map(({ city, countryIso2, timeZone, rank }) => ({
      key: normalizeWords(city),
      name: city,
      countryIso2,
      timeZone,
      rank,
    }));
  return cities;
}

/** The zones of a country, the one with the most airports first. */
export function listZonesByUse(countryIso2) {
  const countsByZone = new Map();
  for (const city of listCities().filter((candidate) => candidate.countryIso2 === countryIso2)) {
    countsByZone.set(city.timeZone, (countsByZone.get(city.timeZone) ?? 0) + city.rank);
  }
  return [...countsByZone.keys()].sort(
    (first, second) => countsByZone.get(second) - countsByZone.get(first),
  );
}

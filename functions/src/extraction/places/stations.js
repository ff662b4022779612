import stationRows from '../../../data/stations.json' with { type: 'json' };
import { normalizeWords } from '../../../domain/text.js';

// Example: "hauptbahnhof" or "hl n" (hlavní nádraží).
const MAIN_STATION_WORD =
  /\b(?:hauptbahnhof|hb|cs|centraal|centrale?|centralstation|c le|hl n|hlavni nadrazi|glown[ya]|main station|c$)\b/g;
// Example: "saint" in "paris saint lazare".
const SAINT_WORD = /\b(?:saint|sankt|sint)\b/g;
// Example: "gare de" in "paris gare de lyon".
const FILLER_WORD =
  /\b(?:gare(?: d[eu]?)?(?: l)?|(?:rail |railway |train )?station|bahnhof|bf|stazione|estacion|estacao|international|intl|am)\b/g;
// Example: " (Main)".
const QUALIFIER = /\([^()]*\)/g;
// Example: "ü", which tickets also print as "ue".
const UMLAUT = /[äöü]/gi;
// Example: "Köln" in "Köln-Ehrenfeld".
const FIRST_WORD = /^[\p{L}]+/u;
// Letters that Unicode does not decompose into a base letter and an accent. Example: "ø".
const UNDECOMPOSED_LETTER = /[ßøæł]/g;
const BASE_LETTERS = { ß: 'ss', ø: 'o', æ: 'ae', ł: 'l' };

let stationsByKey;

/** A key that equal stations share: "Köln Hauptbahnhof" and "KOLN HBF" → "kolnhbf". */
export function getStationKey(name) {
  return normalizeWords(name)
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter])
    .replace(MAIN_STATION_WORD, 'hbf')
    .replace(SAINT_WORD, 'st')
    .replace(FILLER_WORD, '')
    .replaceAll(' ', '');
}

function listAliases(name, englishName, isCity) {
  return [
    name.replace(UMLAUT, '$&e'),
    name.replace(QUALIFIER, ''),
    englishName && (isCity ? englishName : name.replace(FIRST_WORD, englishName)),
  ].filter((alias) => alias && alias !== name);
}

function indexStations() {
  const byName = new Map();
  const byAlias = new Map();
  for (const row of stationRows.toReversed()) {
    const [name, englishName, countryIso2, timeZone, latitude, longitude, cityFlag] = row;
    const station = { name, countryIso2, timeZone, latitude, longitude, isCity: cityFlag === 1 };
    byName.set(getStationKey(name), station);
    for (const alias of listAliases(name, englishName, station.isCity)) {
      byAlias.set(getStationKey(alias), station);
    }
  }
  byName.delete('');
  byAlias.delete('');
  return new Map([...byAlias, ...byName]);
}

/**
 * Returns `{ name, countryIso2, timeZone, latitude, longitude, isCity }` of a European station or
 * city, or undefined. Case, accents, punctuation and words such as "Hbf" or "Gare de" may differ.
 */
export function findStation(name) {
  stationsByKey ??= indexStations();
  return (
    stationsByKey.get(getStationKey(name)) ??
    stationsByKey.get(getStationKey(name.replace(QUALIFIER, '')))
  );
}

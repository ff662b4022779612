import { normalizeWords } from '../../functions/domain/text.js';
import countryRows from '../data/countries.json' with { type: 'json' };

// The distance from "A" to the regional indicator symbol for A. A pair of them renders as a flag.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

const namesByCode = new Map(countryRows.map(([code, name]) => [code, name]));

/** The English name of a country, or undefined for an unknown `countryIso2`. */
export function getCountryName(countryIso2) {
  return namesByCode.get(countryIso2);
}

export function getCountryFlag(countryIso2) {
  return String.fromCodePoint(
    ...[...countryIso2].map((letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** ISO2 codes for `query`: exact matches, then names that start with it, then other word matches. */
export function searchCountries(query) {
  const queryKey = normalizeWords(query);
  const candidates = countryRows.map(([code, ...names]) => ({
    code,
    keys: names.map(normalizeWords),
  }));
  const matches = [
    ({ keys }) => keys.includes(queryKey.replaceAll(' ', '')) || keys.includes(queryKey),
    ({ keys }) => keys[0].startsWith(queryKey),
    ({ code }) => code.toLowerCase() === queryKey,
    ({ keys }) => keys.some((key) => ` ${key}`.includes(` ${queryKey}`)),
  ].flatMap((isMatch) => candidates.filter(isMatch));
  return [...new Set(matches.map(({ code }) => code))];
}

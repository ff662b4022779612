import { normalizeWords } from '../../functions/domain/text.js';
import countryRows from '../data/countries.json' with { type: 'json' };

// The distance from "A" to the regional indicator symbol for A. A pair of them renders as a flag.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

// Example: "United Kingdom" or "Cayman Islands".
const NAME_WITH_ARTICLE = /^(United|Netherlands|Philippines|Bahamas|Gambia)|(Islands|Republic)$/;

const namesByCode = new Map(countryRows.map(([code, name]) => [code, name]));

/** The English name of a country, or undefined for an unknown `countryIso2`. */
export function getCountryName(countryIso2) {
  return namesByCode.get(countryIso2);
}

/** The name as it follows "in" or "of": "Portugal", but "the United Kingdom". */
export function getCountryNameInSentence(countryIso2) {
  const name = getCountryName(countryIso2);
  return NAME_WITH_ARTICLE.test(name) ? `the ${name}` : name;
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

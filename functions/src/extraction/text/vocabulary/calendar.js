import { getPhraseKey, parsePhraseList } from '../page/phrases.js';

const LOCALES = ['en', 'de', 'de-AT', 'fr', 'es', 'pt', 'it', 'nl', 'sv', 'da', 'nb'];
// Abbreviations in these languages collide with ordinary words, so only full names are read.
const FULL_NAME_LOCALES = ['tr', 'pl', 'cs', 'fi', 'ro', 'hu'];
const IRREGULAR_MONTH_NAMES = { mrz: 3, maerz: 3, fev: 2, sept: 9, setiembre: 9 };
const IRREGULAR_WEEKDAY_NAMES = ['tues', 'weds', 'thur', 'thurs', 'feira'];

function formatPart(date, type, locale, width) {
  const format = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    [type]: width,
    timeZone: 'UTC',
  });
  const name = format.formatToParts(date).find((part) => part.type === type).value;
  return getPhraseKey(name).split(' ')[0];
}

function listNames(date, type) {
  return [
    ...LOCALES.map((locale) => formatPart(date, type, locale, 'short')),
    ...[...LOCALES, ...FULL_NAME_LOCALES].map((locale) => formatPart(date, type, locale, 'long')),
  ].filter((name) => Number.isNaN(Number(name)));
}

/** Month number (1 to 12) by folded name or abbreviation. */
export const MONTHS_BY_NAME = new Map([
  ...Array.from({ length: 12 }, (_, index) =>
    listNames(Date.UTC(2024, index, 1), 'month').map((name) => [name, index + 1]),
  ).flat(),
  ...Object.entries(IRREGULAR_MONTH_NAMES),
]);

export const WEEKDAY_NAMES = new Set([
  ...Array.from({ length: 7 }, (_, index) =>
    listNames(Date.UTC(2024, 0, index + 1), 'weekday'),
  ).flat(),
  ...IRREGULAR_WEEKDAY_NAMES,
]);

/** Small numbers in words, as in "three nights". */
export const COUNTS_BY_WORD = new Map(
  [
    'one, eine, une, una, uma, een',
    'two, zwei, deux, dos, duas, due, twee',
    'three, drei, trois, tres, tre, drie',
    'four, vier, quatre, cuatro, quatro, quattro',
    'five, fünf, cinq, cinco, cinque, vijf',
    'six, sechs, seis, sei, zes',
    'seven, sieben, sept, siete, sete, sette, zeven',
  ].flatMap((list, index) => parsePhraseList(list).map((word) => [word, index + 1])),
);

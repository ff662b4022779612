import { claimToken, matchSpans } from '../page/spans.js';
import { readFlightNumber } from './flightNumbers.js';
import { readTrainNumber } from './trainNumbers.js';

// Example: "TP 1351", "U2-8714", "EZY871" or, with an operational suffix, "BA0954A".
const CODED_NUMBER =
  /(?<![a-z\d])(?<carrier>[a-z]{2,3}|[a-z]\d|\d[a-z])(?<gap> ?-? ?)(?<digits>\d{1,5})(?=(?:(?<=[a-z]\d{4})[a-z])?(?![a-z\d]))(?![.,:]\d)/g;
// Example: "2163" in "Flight 2163".
const BARE_NUMBER = /(?<![a-z\d.,:/+€$£-])(?<digits>\d{1,6})(?![a-z\d]|[.,:]\d)/g;
// Example: the "O" of "LH4O0".
const MISREAD_DIGIT = /(?<=\b[a-z]{2} ?\d{1,3})[oil](?=\d{0,2}\b)/g;
const DIGITS_BY_LETTER = { o: '0', i: '1', l: '1' };

function correctDigits(folded) {
  return folded.replace(MISREAD_DIGIT, (letter) => DIGITS_BY_LETTER[letter]);
}

/**
 * Adds `number` tokens to `cell`, each with a `flight` or a `train` reading. "FR 9612" gets both,
 * and its surroundings decide later.
 */
export function claimServiceNumbers(page, cell) {
  const source = { folded: page.isOcr ? correctDigits(cell.folded) : cell.folded };
  for (const match of [...matchSpans(source, CODED_NUMBER), ...matchSpans(source, BARE_NUMBER)]) {
    const span = { ...match, cell, kind: 'number' };
    if (cell.tokens.some(({ start, end }) => start < span.end && span.end <= end)) continue;
    const flight = readFlightNumber(page, span);
    const { start = span.start, ...train } = readTrainNumber(span) ?? {};
    if (flight || train.value) claimToken({ ...span, start, flight, train: train.value && train });
  }
}

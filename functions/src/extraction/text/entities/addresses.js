import { listFieldValues, splitLeadingLabels } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import { findBest, getCellSpan, getSpanText } from '../page/spans.js';
import { getLineDistance } from '../page/topics.js';
import { STREET_WORDS } from '../vocabulary/names.js';
import { listSentenceWords } from './properNames.js';

const MAX_WORD_COUNT = 18;
const MAX_LINE_DISTANCE = 20;
// Example: "Beispielweg 7" or "Keizersgracht 12".
const COMPOUND_STREET =
  /[a-z](?:stra(?:ss|s)e|str\.?|weg|platz|gasse|allee|damm|ring|ufer|straat|laan|gracht|plein|kade|gatan|vej) \d/;
// Example: "6020 Innsbruck", "1100-053 Lisboa", "SW7 0AA" or "CO 80249".
const POSTAL_CODE =
  /\b\d{4,5}(?:-\d{3}| [a-z]{2})? [a-z]{3}|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b|, [a-z]{2} \d{5}\b/;
// Example: "Rechte Wienzeile 35, Vienna, Austria", whose street has no word that marks it as one.
const NUMBERED_STREET = /^[a-z][a-z .'-]{4,40} \d{1,3}[a-z]?(?:, [a-z][a-z .'-]{2,30}){2,3}$/;
// Example: " Phone +31 20 1234567" after an address.
const TRAILING_PHONE = /[ ,·•-]{1,3}(?:phone|tel|telefon|telephone|telefono)\b.*$/i;
// Example: "7".
const DIGIT = /\d/;

const matchStreetWords = createListMatcher(STREET_WORDS);

/** True when `cell` reads like a street address or its last line. */
export function isAddressCell(cell) {
  if (cell.words.length > MAX_WORD_COUNT || cell.tokens.some(({ kind }) => kind !== 'number'))
    return false;
  const hasStreet =
    matchStreetWords(cell.words).length > 0 && (DIGIT.test(cell.text) || cell.text.includes(','));
  const isAddress =
    hasStreet ||
    [COMPOUND_STREET, NUMBERED_STREET, POSTAL_CODE].some((pattern) => pattern.test(cell.folded));
  return isAddress && listSentenceWords(getCellSpan(cell)).length === 0;
}

function isAddressLabel(kinds) {
  return kinds.includes('address') || kinds.join() === 'location';
}

/** Joins the address at `span` with its other line or cell. */
function readAddress(span) {
  const { cell } = span;
  const before = cell.left ?? cell.line.previous?.cells.at(-1);
  const first = span.start === 0 && before && isAddressCell(before) ? getCellSpan(before) : span;
  const after = first.cell.right ?? first.cell.line.next?.cells.at(-1);
  const { kinds, value } = splitLeadingLabels(first);
  const parts = [getSpanText(isAddressLabel(kinds) ? value : first)];
  if (after && isAddressCell(after)) parts.push(after.text);
  return parts.join(', ').replace(TRAILING_PHONE, '');
}

/** Returns the address under one of `nameCells`, or else the one nearest to `range`. */
export function findAddress(page, range, nameCells) {
  const isUnderName = ({ cell }) => nameCells.some(({ line }) => line.next === cell.line);
  const labelled = listFieldValues(page.cells, isAddressLabel).filter(
    ({ cell }) => cell.words.length > 1,
  );
  const spans = [...labelled, ...page.cells.filter(isAddressCell).map(getCellSpan)].filter(
    (span) => isUnderName(span) || getLineDistance(span, range) <= MAX_LINE_DISTANCE,
  );
  const best = findBest(
    spans,
    (span) =>
      (isUnderName(span) ? 30 : 0) +
      (labelled.includes(span) ? 10 : 0) -
      getLineDistance(span, range),
  );
  return best && readAddress(best);
}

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
  const isAddress = hasStreet || COMPOUND_STREET.test(cell.folded) || POSTAL_CODE.test(cell.folded);
  return isAddress && listSentenceWords(getCellSpan(cell)).length === 0;
}

/** Returns `{ cell, text }` of the address that belongs to the booking at `range`, or undefined. */
export function findAddress(page, range) {
  const isAddressLabel = (kinds) => kinds.includes('address') || kinds.join() === 'location';
  const labelled = listFieldValues(page.cells, isAddressLabel).filter(
    (span) => span.cell.words.length > 1,
  );
  const unlabelled = page.cells.filter(isAddressCell).map(getCellSpan);
  const nearby = [...labelled, ...unlabelled].filter(
    (span) => getLineDistance(span, range) <= MAX_LINE_DISTANCE,
  );
  const nearest = findBest(
    nearby,
    (span) => (labelled.includes(span) ? 10 : 0) - getLineDistance(span, range),
  );
  if (!nearest) return undefined;
  const above = nearest.cell.left ?? nearest.cell.line.previous?.cells.at(-1);
  const first = nearest.start === 0 && above && isAddressCell(above) ? getCellSpan(above) : nearest;
  const next = first.cell.right ?? first.cell.line.next?.cells.at(-1);
  const { kinds, value } = splitLeadingLabels(first);
  const parts = [
    getSpanText(kinds.includes('location') || kinds.includes('address') ? value : first),
    ...(next && isAddressCell(next) ? [next.text] : []),
  ];
  return { cell: first.cell, text: parts.join(', ').replace(TRAILING_PHONE, '') };
}

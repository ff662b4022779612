import { findLabelKind, splitAtColon, splitLeadingLabels } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import { getCellSpan, getSpanText, matchSpans, trimSpan } from '../page/spans.js';
import { SALES_WORDS } from '../vocabulary/names.js';

const MAX_WORD_COUNT = 16;
// Example: "23 kg", "1PC", "20K", "2 pieces" or "1 x".
const QUANTITY =
  /(?<![\d.,])\d{1,2} ?(?:kgs?|k|kilos?|lbs?|pcs?|pieces?|stuck|piezas?|pecas?|x(?! ?\d\d ?x))\b|\b\d ?x ?\d\d ?kg/g;
// Example: "1 checked bag".
const LEADING_COUNT = /^\d [a-z]/;
// Example: "1PC".
const PIECE_COUNT = /^\d ?pc$/;
// Example: "Cabin bag" or "Handgepäck".
const CABIN_BAGGAGE = /\b(?:cabin[ae]?|hand\w*|carry|main|mano|mao|personal|small)\b/;

const matchSalesWords = createListMatcher(SALES_WORDS);

function readAllowance(cell) {
  if (cell.words.length > MAX_WORD_COUNT || matchSalesWords(cell.words).length > 0)
    return undefined;
  const namesBaggage = cell.labels.some(({ values }) => values.includes('baggage'));
  const [quantity] = matchSpans(cell, QUANTITY);
  const field = splitAtColon(cell);
  const labelled = field ?? splitLeadingLabels(getCellSpan(cell));
  const value = labelled.kinds.includes('baggage') ? labelled.value : getCellSpan(cell);
  const hasCount = LEADING_COUNT.test(cell.folded.slice(value.start));
  if (!quantity && !hasCount) return undefined;
  const isLabelled = namesBaggage || findLabelKind({ ...value, kind: 'baggage' }, ['baggage']);
  if (!isLabelled && !PIECE_COUNT.test(cell.folded)) return undefined;
  const isCabin = CABIN_BAGGAGE.test(`${cell.left?.folded ?? ''} ${cell.folded}`);
  return { ...value, value: isCabin ? cell.text : getSpanText(trimSpan(value)), isCabin };
}

/** Returns the spans that state a baggage allowance. Cabin bags count only when no other does. */
export function listBaggageAllowances(page) {
  const allowances = page.cells.flatMap((cell) => readAllowance(cell) ?? []);
  const checked = allowances.filter(({ isCabin }) => !isCabin);
  return checked.length > 0 ? checked : allowances;
}

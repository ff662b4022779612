import { findLabelKind, splitAtColon, splitLeadingLabels } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import {
  getFoldedText,
  getSpanText,
  listSentences,
  listSpanWords,
  listWithin,
  trimSpan,
} from '../page/spans.js';
import { SALES_WORDS } from '../vocabulary/names.js';

const MAX_WORD_COUNT = 16;
const MAX_ALLOWANCE_COUNT = 50;
// Example: "23 kg", "1PC", "20K", "2 pieces" or "1 x".
const QUANTITY =
  /(?<![\d.,])\d{1,2} ?(?:kgs?|k|kilos?|lbs?|pcs?|pieces?|stuck|piezas?|pecas?|x(?! ?\d\d ?x))\b|\b\d ?x ?\d\d ?kg/;
// Example: "7".
const DIGIT = /\d/;
// Example: "1 checked bag".
const LEADING_COUNT = /^\d [a-z]/;
// Example: "1PC".
const PIECE_COUNT = /^\d ?pc$/;
// Example: "Cabin bag" or "Handgepäck".
const CABIN_BAGGAGE = /\b(?:cabin[ae]?|hand\w*|carry|main|mano|mao|personal|small)\b/;

const matchSalesWords = createListMatcher(SALES_WORDS);

function namesBaggage(span) {
  return listWithin(span.cell.labels, span).some(({ values }) => values.includes('baggage'));
}

function readAllowance(sentence) {
  const { cell } = sentence;
  const words = listSpanWords(sentence);
  if (words.length > MAX_WORD_COUNT || matchSalesWords(words).length > 0) return [];
  const field = (sentence.start === 0 && splitAtColon(cell)) || splitLeadingLabels(sentence);
  const value = trimSpan(
    field.kinds.includes('baggage') ? { ...field.value, end: sentence.end } : sentence,
  );
  const folded = getFoldedText(value);
  if (!QUANTITY.test(folded) && !LEADING_COUNT.test(folded)) return [];
  const isLabelled =
    namesBaggage(sentence) || findLabelKind({ ...value, kind: 'baggage' }, ['baggage']);
  if (!isLabelled && !PIECE_COUNT.test(folded)) return [];
  const isCabin = CABIN_BAGGAGE.test(`${cell.left?.folded ?? ''} ${getFoldedText(sentence)}`);
  return { ...value, value: getSpanText(isCabin ? sentence : value), isCabin };
}

/** Returns the spans that state a baggage allowance. Cabin bags count only when no other does. */
export function listBaggageAllowances(page) {
  const allowances = page.cells
    .filter(({ folded }) => DIGIT.test(folded))
    .flatMap(listSentences)
    .flatMap(readAllowance)
    .slice(0, MAX_ALLOWANCE_COUNT);
  const checked = allowances.filter(({ isCabin }) => !isCabin);
  return checked.length > 0 ? checked : allowances;
}

import {
  findAlignedCell,
  findKind,
  findLabelKind,
  listAdjacentKinds,
  splitAtColon,
} from '../page/labels.js';
import { getSpanText, isOverlapping, matchSpans } from '../page/spans.js';
import { isLabelSpan, listSentenceWords } from './properNames.js';

// Example: "K7QX2M", "100 000 001", "4820.917.365" or "HT-2027-0451".
const CODE =
  /(?<![\p{L}\d.,+€$£-])(?:\d{3,4}(?:[ .]\d{3,4}){1,3}(?: \d\d)?(?![\d:,])|\d{2,8}\/\d{2,8}|[a-z\d]{1,20}(?:-[a-z\d]{1,12}){0,3})(?![\p{L}\d]|[.,:]\d)/gu;
// Example: the spaces of "100 000 001".
const GROUP_SEPARATOR = /[ .]/g;
// Example: "7".
const DIGIT = /\d/;
// Example: " is: " or " lautet " between a label and its code.
const COPULA = /\b(?:is|ist|lautet|est|es|e)[ :#]{1,3}$/;
// Example: "QWERTY".
const LETTER_CODE = /^[a-z]{6,8}$/i;
// Example: ": " or "(" before a code, or the start of the cell.
const CODE_OPENING = /(?:^|[:#([] ?)$/;
// Example: "#", "(" or "n. " before a code.
const NUMBER_SIGN = /(?:[#(]|\bn[ro°]?\.? ?[o°]? )$/;
// Example: "VD7MQS" in "KQ/VD7MQS", as reservation systems print it.
const CARRIER_LOCATOR = /(?<=^[a-z\d]{2}\/)[a-z\d]{6}$/g;
const UNLABELLED_WEIGHT = 1.2;
const KIND_WEIGHTS = { reference: 3, booking: 2, ticket: 1 };
const MIN_CODE_LENGTH = 5;

/** A code without digits must stand out: in capitals, or set apart at the end of its cell. */
function isLetterCode(page, span) {
  const { cell } = span;
  const text = getSpanText(span);
  const isWord = isLabelSpan(span) || listSentenceWords(span).length > 0;
  if (isWord || !LETTER_CODE.test(text)) return false;
  const endsPhrase = cell.text[span.end] !== ' ' || cell.words.at(-1).end === span.end;
  if (!page.hasMixedCase) {
    return endsPhrase && (text.length === 6 || CODE_OPENING.test(cell.text.slice(0, span.start)));
  }
  return text === text.toUpperCase() && (endsPhrase || cell.text !== cell.text.toUpperCase());
}

function isCode(page, span) {
  const text = getSpanText(span);
  const isLongEnough =
    text.length >= MIN_CODE_LENGTH || listAdjacentKinds(span).includes('reference');
  const isMoment = span.cell.tokens.some(
    (token) => token.kind !== 'number' && isOverlapping(token, span),
  );
  return isLongEnough && !isMoment && (DIGIT.test(text) || isLetterCode(page, span));
}

function hasReferenceLabel(cell, kinds = ['reference']) {
  return cell.labels.some(({ values }) => findKind(values, kinds));
}

/** Weighs a code whose label is further away: "Reservation at Casa Azul (12345)". */
function weighDistantLabel(span, hasCopula) {
  const { cell, start, end } = span;
  const field = splitAtColon(cell);
  if (field?.value.start === start && field.kinds.includes('reference')) return 2.5;
  if (start === 0 && end === cell.text.length) {
    const above = findAlignedCell(cell, cell.line.previous);
    return [cell.left, above].some((other) => other && hasReferenceLabel(other)) ? 1.5 : 0;
  }
  const isMarked = hasCopula || cell.index < 0 || NUMBER_SIGN.test(cell.folded.slice(0, start));
  const isLabelled = DIGIT.test(getSpanText(span)) && findLabelKind(span, ['reference', 'booking']);
  return isMarked && isLabelled ? 1.5 : 0;
}

function weighLabel(span) {
  const copula = COPULA.exec(span.cell.folded.slice(0, span.start))?.[0] ?? '';
  const kinds = listAdjacentKinds({ ...span, start: span.start - copula.length });
  if (kinds.includes('other') && !kinds.includes('reference')) return 0;
  const weight = Math.max(0, ...kinds.map((kind) => KIND_WEIGHTS[kind] ?? 0));
  if (weight === KIND_WEIGHTS.ticket && !DIGIT.test(getSpanText(span))) return 0;
  return weight || weighDistantLabel(span, copula !== '');
}

function toReference(span, weight) {
  return { ...span, weight, value: getSpanText(span).replace(GROUP_SEPARATOR, '').toUpperCase() };
}

/** Returns the booking references of `page`, each a span with its `value` and `weight`. */
export function listReferences(page) {
  const isNearLabel = ({ line }) =>
    [...line.cells, ...(line.previous?.cells ?? [])].some((cell) =>
      hasReferenceLabel(cell, Object.keys(KIND_WEIGHTS)),
    );
  const cells = [...page.cells, page.subject];
  const labelled = cells
    .filter(isNearLabel)
    .flatMap((cell) => matchSpans(cell, CODE))
    .filter((span) => span.end - span.start >= MIN_CODE_LENGTH - 1 && isCode(page, span))
    .map((span) => toReference(span, weighLabel(span)))
    .filter(({ weight }) => weight > 0);
  const unlabelled = cells.flatMap((cell) => matchSpans(cell, CARRIER_LOCATOR));
  return [...labelled, ...unlabelled.map((span) => toReference(span, UNLABELLED_WEIGHT))];
}

import { findAlignedCell, findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { findBest, getSpanText, isOverlapping, listSpanWords, matchSpans } from '../page/spans.js';
import { getLineDistance } from '../page/topics.js';
import { isLabelSpan, listSentenceWords } from './properNames.js';

// Example: "K7QX2M", "100 000 001", "4820.917.365" or "HT-2027-0451".
const CODE =
  /(?<![\p{L}\d.,+€$£-])(?:\d{3,4}(?:[ .]\d{3,4}){1,3}(?![\d:,])|[a-z\d]{1,20}(?:-[a-z\d]{1,12}){0,3})(?![\p{L}\d]|[.,:]\d)/gu;
// Example: the spaces of "100 000 001".
const GROUP_SEPARATOR = /[ .]/g;
// Example: "7".
const DIGIT = /\d/;
// Example: " is: " or " lautet " between a label and its code.
const COPULA = /\b(?:is|ist|lautet|est|es|e)[ :#]{1,3}$/;
const KIND_WEIGHTS = { reference: 3, booking: 2, ticket: 1 };
const MIN_CODE_LENGTH = 5;
const LETTER_CODE_LENGTHS = [6, 7, 8];

function isCode(page, span) {
  const text = getSpanText(span);
  if (text.length < MIN_CODE_LENGTH) return false;
  if (span.cell.tokens.some((token) => token.kind !== 'number' && isOverlapping(token, span)))
    return false;
  if (DIGIT.test(text)) return true;
  const isWord = isLabelSpan(span) || listSentenceWords(span).length > 0;
  if (isWord || !LETTER_CODE_LENGTHS.includes(text.length)) return false;
  const isLast = span.cell.words.at(-1).end === span.end || /[^\s]/.test(span.cell.text[span.end]);
  const isSetApart = span.start === 0 || /[:#([] ?$/.test(span.cell.text.slice(0, span.start));
  if (!page.hasMixedCase) return isLast && (isSetApart || text.length === 6);
  return text === text.toUpperCase() && (isLast || span.cell.text !== span.cell.text.toUpperCase());
}

function weighLabel(span) {
  const copula = COPULA.exec(span.cell.folded.slice(Math.max(0, span.start - 10), span.start));
  const kinds = listAdjacentKinds({ ...span, start: span.start - (copula?.[0].length ?? 0) });
  const isFirstWord = listSpanWords({ ...span, start: 0, end: span.start }).length === 0;
  const isNumberSigned =
    span.cell.text[span.start - 1] === '#' || span.cell.text[span.start - 1] === '(';
  // "Reservation at Casa Azul (12345)": the label is further away, so the code counts less.
  const distantKind =
    !isFirstWord && DIGIT.test(getSpanText(span)) && findLabelKind(span, ['reference', 'booking']);
  if (kinds.includes('other') && kinds.length > 1 && !kinds.includes('reference')) return 0;
  const weight = Math.max(0, ...kinds.map((kind) => KIND_WEIGHTS[kind] ?? 0));
  if (weight === KIND_WEIGHTS.ticket && !DIGIT.test(getSpanText(span))) return 0;
  if (weight > 0 || kinds.includes('other')) return weight;
  const above = isFirstWord && findAlignedCell(span.cell, span.cell.line.previous);
  if (above && above.labelKinds.includes('reference')) return 1.5;
  if (!distantKind) return 0;
  return isNumberSigned || span.cell.index < 0 || copula ? 1.5 : 0;
}

/** Returns the booking references of `page`, each a span with its `value` and `weight`. */
export function listReferences(page) {
  const isNearLabel = (cell) =>
    [cell.line, cell.line.previous].some((line) =>
      line?.cells.some(({ labels }) =>
        labels.some(({ values }) => values.some((kind) => KIND_WEIGHTS[kind])),
      ),
    );
  return [...page.cells, page.subject]
    .filter(isNearLabel)
    .flatMap((cell) => matchSpans(cell, CODE))
    .filter((span) => isCode(page, span))
    .map((span) => ({
      ...span,
      value: getSpanText(span).replace(GROUP_SEPARATOR, '').toUpperCase(),
      weight: weighLabel(span),
    }))
    .filter(({ weight }) => weight > 0);
}

/**
 * Returns the reference of the booking on the lines of `range`. One inside or just above that range
 * wins when `isShared` says that the page holds several kinds of booking.
 */
export function chooseReference(references, range, isShared) {
  const getScore = (reference) => {
    const distance = getLineDistance(reference, range);
    const isBelow = reference.cell.line.index > range.lastLine;
    const nearness = isShared ? 2 / (1 + distance + (isBelow ? 0.5 : 0)) : 0;
    return reference.weight + nearness;
  };
  return findBest(references, getScore)?.value;
}

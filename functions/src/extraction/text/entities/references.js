import {
  findAlignedCell,
  findKind,
  findLabelKind,
  listAdjacentKinds,
  splitAtColon,
} from '../page/labels.js';
import { getSpanText, isOverlapping, isWholeCell, matchSpans } from '../page/spans.js';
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
// Example: "): " in "Booking code (needed at check-in): ".
const REMARK_END = /\): ?$/;
// Example: "VD7MQS" in "KQ/VD7MQS", as reservation systems print it.
const CARRIER_LOCATOR = /(?<=^[a-z\d]{2}\/)[a-z\d]{6}$/g;
// Example: " is" after a word.
const NEXT_WORD = /^ [a-z\d]/;
const LABEL_KINDS = ['reference', 'booking', 'ticket'];
const WEIGHTS = { reference: 3, field: 2.5, booking: 2, distant: 1.5, unlabelled: 1.2, ticket: 1 };
const LOCATOR_LENGTH = 6;
const MIN_CODE_LENGTH = 5;

/** Returns the kinds of the label before `span`, which a word such as "is" may follow. */
function listLabelKinds(span) {
  const copula =
    COPULA.exec(span.cell.folded.slice(Math.max(0, span.start - 12), span.start))?.[0] ?? '';
  return listAdjacentKinds({ ...span, start: span.start - copula.length });
}

/** A code without digits must stand out: in capitals, or set apart from the words around it. */
function isLetterCode(page, span) {
  const { cell } = span;
  const text = getSpanText(span);
  if (!LETTER_CODE.test(text) || isLabelSpan(span) || listSentenceWords(span).length > 0)
    return false;
  const endsPhrase = !NEXT_WORD.test(cell.folded.slice(span.end));
  if (page.hasMixedCase) {
    return text === text.toUpperCase() && (endsPhrase || cell.text !== cell.text.toUpperCase());
  }
  const isIntroduced =
    CODE_OPENING.test(cell.text.slice(0, span.start)) || listLabelKinds(span).includes('reference');
  return endsPhrase && (isIntroduced || text.length === LOCATOR_LENGTH);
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
function weighDistantLabel(span) {
  const { cell, start } = span;
  const field = splitAtColon(cell);
  if (field?.value.start === start && field.kinds.includes('reference')) return WEIGHTS.field;
  if (isWholeCell(span)) {
    const neighbours = [cell.left, findAlignedCell(cell, cell.line.previous)];
    return neighbours.some((other) => other && hasReferenceLabel(other)) ? WEIGHTS.distant : 0;
  }
  const before = cell.folded.slice(0, start);
  const isMarked =
    cell.index < 0 || [COPULA, NUMBER_SIGN, REMARK_END].some((sign) => sign.test(before));
  const isLabelled = DIGIT.test(getSpanText(span)) && findLabelKind(span, ['reference', 'booking']);
  return isMarked && isLabelled ? WEIGHTS.distant : 0;
}

function weighLabel(span) {
  const kinds = listLabelKinds(span);
  const kind = findKind(kinds, LABEL_KINDS);
  if (kinds.includes('other') && kind !== 'reference') return 0;
  if (kind === 'ticket' && !DIGIT.test(getSpanText(span))) return 0;
  return kind ? WEIGHTS[kind] : weighDistantLabel(span);
}

function toReference(span, weight) {
  return { ...span, weight, value: getSpanText(span).replace(GROUP_SEPARATOR, '').toUpperCase() };
}

/** Returns the booking references of `page`, each a span with its `value` and `weight`. */
export function listReferences(page) {
  const isNearLabel = ({ line }) =>
    [...line.cells, ...(line.previous?.cells ?? [])].some((cell) =>
      hasReferenceLabel(cell, LABEL_KINDS),
    );
  const cells = [...page.cells, page.subject];
  const labelled = cells
    .filter(isNearLabel)
    .flatMap((cell) => matchSpans(cell, CODE))
    .filter((span) => span.end - span.start >= MIN_CODE_LENGTH - 1 && isCode(page, span))
    .map((span) => toReference(span, weighLabel(span)))
    .filter(({ weight }) => weight > 0);
  const unlabelled = cells.flatMap((cell) => matchSpans(cell, CARRIER_LOCATOR));
  return [...labelled, ...unlabelled.map((span) => toReference(span, WEIGHTS.unlabelled))];
}

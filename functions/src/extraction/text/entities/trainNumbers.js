import { listAdjacentKinds } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import {
  getCellSpan,
  getFoldedText,
  getSpanText,
  isWholeCell,
  listSpanWords,
  listTokens,
} from '../page/spans.js';
import { isWordCode, TRAIN_CATEGORIES } from '../vocabulary/serviceCodes.js';

export const TRAIN_WEIGHTS = { certain: 1, unlisted: 0.5 };
// Example: " " or " n° " between a category and its number.
const NUMBER_SIGN = /^ ?(?:n[or°]?\.? ?[°o]? ?|#)?$/;
// Example: "R " or "Os " before the number of a regional train.
const SHORT_CATEGORY = /(?<![a-z\d.])(?<category>[a-z]{1,2}) ?$/;

const matchCategories = createListMatcher(TRAIN_CATEGORIES);

export function isTrainCategory(span) {
  return matchCategories(listSpanWords(span))[0]?.key === getFoldedText(span);
}

function createNumber({ cell, end }, start, weight = TRAIN_WEIGHTS.certain) {
  return { start, value: cell.text.slice(start, end), weight };
}

/** Reads "ICE 597" and "TGV INOUI n° 8729". */
function readCategorized(span, digitsStart) {
  const { cell, groups } = span;
  const wordsBefore = cell.words.filter(({ end }) => end <= span.start);
  const ownWord = groups.carrier && {
    text: groups.carrier,
    start: span.start,
    end: span.start + groups.carrier.length,
  };
  const category = matchCategories(ownWord ? [...wordsBefore, ownWord] : wordsBefore).at(-1);
  if (!category || !NUMBER_SIGN.test(cell.folded.slice(category.end, digitsStart)))
    return undefined;
  return isWordCode(category.key) && groups.digits.length < 3
    ? undefined
    : createNumber(span, category.start);
}

/** Reads a number whose category fills the cell before it. */
function readSplit(span) {
  const { cell, groups } = span;
  if (!cell.left || groups.carrier || !isWholeCell(span)) return undefined;
  return isTrainCategory(getCellSpan(cell.left))
    ? { ...createNumber(span, span.start), value: `${cell.left.text} ${cell.text}` }
    : undefined;
}

/** Reads "Train no: 9001". */
function readLabelled(span) {
  const kinds = listAdjacentKinds(span);
  const isLabelled = kinds.includes('train') && !kinds.includes('reference');
  const isNumber = !isWordCode(span.groups.carrier) && getSpanText(span).length >= 2;
  return isLabelled && isNumber ? createNumber(span, span.start) : undefined;
}

/** Reads a number whose category is not listed, such as "Os 9012", on a row with a time. */
function readUnlisted(span, digitsStart) {
  const { cell, end, groups } = span;
  const match = SHORT_CATEGORY.exec(cell.folded.slice(Math.max(0, digitsStart - 4), digitsStart));
  if (!match || groups.digits.length < 2 || end < cell.text.length) return undefined;
  const { category } = match.groups;
  const isWord = isWordCode(category) || cell.labels.some(({ key }) => key === category);
  if (isWord || listTokens(cell.line.cells, 'time').length === 0) return undefined;
  return createNumber(span, digitsStart - match[0].length, TRAIN_WEIGHTS.unlisted);
}

/** Returns `{ start, value, weight }` if `span` is a train number, which may start before it. */
export function readTrainNumber(span) {
  const digitsStart = span.end - span.groups.digits.length;
  return (
    readCategorized(span, digitsStart) ??
    readSplit(span) ??
    readLabelled(span) ??
    readUnlisted(span, digitsStart)
  );
}

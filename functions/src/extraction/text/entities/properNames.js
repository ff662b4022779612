import { createListMatcher } from '../page/phrases.js';
import { getSpanText, listSpanWords, listWithin } from '../page/spans.js';
import { SENTENCE_WORDS } from '../vocabulary/names.js';

// Example: "the" in "the station".
const LOWER_CASE_START = /^\p{Ll}/u;
// Example: "Ulm".
const THREE_LETTERS = /\p{L}{3}/u;

const matchSentenceWords = createListMatcher(SENTENCE_WORDS);

export function listSentenceWords(span) {
  return matchSentenceWords(listSpanWords(span));
}

export function startsInLowerCase(page, span) {
  return page.hasMixedCase && LOWER_CASE_START.test(getSpanText(span));
}

/** True when labels cover every word of `span`. */
export function isLabelSpan(span) {
  const labels = listWithin(span.cell.labels, span);
  return listSpanWords(span).every((word) =>
    labels.some(({ start, end }) => start <= word.start && word.end <= end),
  );
}

/** True when `span` could be the name of a place, a business or a person. */
export function isProperName(span, maxWordCount) {
  return (
    THREE_LETTERS.test(getSpanText(span)) &&
    listSpanWords(span).length <= maxWordCount &&
    !isLabelSpan(span) &&
    listSentenceWords(span).length === 0
  );
}

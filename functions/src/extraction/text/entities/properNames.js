import { isPreposition } from '../page/labels.js';
import { createListMatcher, parsePhraseList } from '../page/phrases.js';
import { getSpanText, isCovered, listFragments, listSpanWords, listWithin } from '../page/spans.js';
import { PLACE_PARTICLES, SENTENCE_WORDS } from '../vocabulary/names.js';

// Example: "the" in "the station".
const LOWER_CASE_START = /^\p{Ll}/u;
// Example: "Ulm".
const THREE_LETTERS = /\p{L}{3}/u;
// Example: "7".
const DIGIT = /\d/;
// Example: ", " or ". " between two capitalized words.
const RUN_BOUNDARY = /[,;:!?()"]|\. /;
// Example: "confirmed." or "right?", but not an abbreviation such as "Intl.".
const SENTENCE_END = /[!?]|\p{L}{5}\.(?:[ "”]|$)|\d\.(?: \p{L}{2}|$)|\p{L}{3}\.$/u;
const MIN_PROSE_WORD_COUNT = 6;
const PARTICLES = new Set(parsePhraseList(PLACE_PARTICLES));

const matchSentenceWords = createListMatcher(SENTENCE_WORDS);

export function listSentenceWords(span) {
  return matchSentenceWords(listSpanWords(span));
}

export function startsInLowerCase(page, span) {
  return page.hasMixedCase && LOWER_CASE_START.test(getSpanText(span));
}

/** True when labels cover every word of `span`. */
export function isLabelSpan(span) {
  return isCovered(listSpanWords(span), listWithin(span.cell.labels, span));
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

/** Returns each run of capitalized words in `span`, with the particles between them. */
export function listCapitalizedRuns(span) {
  const runs = [];
  let isOpen = false;
  for (const word of listSpanWords(span)) {
    const run = runs.at(-1);
    const isCapitalized =
      !LOWER_CASE_START.test(span.cell.text[word.start]) && !DIGIT.test(word.text);
    isOpen &&= !RUN_BOUNDARY.test(span.cell.text.slice(run.end, word.start));
    if (isCapitalized && isOpen) run.end = word.end;
    else if (isCapitalized) runs.push({ cell: span.cell, start: word.start, end: word.end });
    isOpen = isCapitalized || (isOpen && PARTICLES.has(word.text));
  }
  return runs;
}

/** True when `cell` is running text, as opposed to a heading or a value. */
export function isProse(cell) {
  if (cell.words.length < MIN_PROSE_WORD_COUNT) return false;
  const freeWords = listFragments(cell).flatMap(listSpanWords);
  const sentenceWordCount = matchSentenceWords(freeWords).length;
  const prepositionCount = cell.labels.filter(isPreposition).length;
  return (
    freeWords.length >= MIN_PROSE_WORD_COUNT &&
    sentenceWordCount + prepositionCount >= 1 &&
    (SENTENCE_END.test(cell.text) ||
      (sentenceWordCount >= 1 && freeWords.length >= 2 * MIN_PROSE_WORD_COUNT))
  );
}

import { createListMatcher } from '../page/phrases.js';
import { listSentences, listSpanWords } from '../page/spans.js';
import { CANCELLATION_NOUNS, CANCELLED_PHRASES, CONDITION_WORDS } from '../vocabulary/topics.js';

const MAX_SENTENCE_WORD_COUNT = 30;
// An announcement comes first; further down, the same words belong to the terms.
const MAX_LINE_COUNT = 25;

const matchCancelled = createListMatcher(CANCELLED_PHRASES);
const matchSubjectPhrases = createListMatcher(`${CANCELLED_PHRASES}, ${CANCELLATION_NOUNS}`);
const matchConditions = createListMatcher(CONDITION_WORDS);

function hasAnnouncement(cell, matchPhrases) {
  return listSentences(cell)
    .map(listSpanWords)
    .some(
      (words) =>
        words.length <= MAX_SENTENCE_WORD_COUNT &&
        matchPhrases(words).length > 0 &&
        matchConditions(words).length === 0,
    );
}

/** True when `page` says that its booking has been cancelled, and not merely that it can be. */
export function isCancellation(page) {
  const openingCells = page.lines.slice(0, MAX_LINE_COUNT).flatMap((line) => line.cells);
  return (
    hasAnnouncement(page.subject, matchSubjectPhrases) ||
    openingCells.some((cell) => !cell.isSuperseded && hasAnnouncement(cell, matchCancelled))
  );
}

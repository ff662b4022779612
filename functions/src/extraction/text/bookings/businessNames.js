import { createListMatcher, createPhraseMatcher, getPhraseKey } from '../page/phrases.js';
import { AGENCY_WORDS } from '../vocabulary/names.js';

// Example: ",\n  " between two names.
const LIST_SEPARATOR = /[,\n]\s*/;

/** Builds a function that returns the first of the listed names that `cells` contain. */
export function createNameFinder(list) {
  const entries = list.split(LIST_SEPARATOR).map((name) => [getPhraseKey(name), name]);
  const matchNames = createPhraseMatcher(entries);
  return (cells) => cells.flatMap((cell) => matchNames(cell.words))[0]?.values[0];
}

export const matchAgencyWords = createListMatcher(AGENCY_WORDS);

/** Returns the sender's name if the page repeats it, which sets a business apart from a friend. */
export function findSenderBusiness({ sender, cells }) {
  const [firstWord] = sender.words;
  const isRepeated =
    cells.some(({ words }) => words.some(({ text }) => text === firstWord?.text)) ||
    sender.topics.length > 0;
  return isRepeated && matchAgencyWords(sender.words).length === 0 ? sender.text : undefined;
}

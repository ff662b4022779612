import { createPhraseMatcher, getPhraseKey } from '../page/phrases.js';

// Example: ",\n  " between two names.
const LIST_SEPARATOR = /[,\n]\s*/;

/** Builds a function that returns the first of the listed names that `cells` contain. */
export function createNameFinder(list) {
  const entries = list.split(LIST_SEPARATOR).map((name) => [getPhraseKey(name), name]);
  const matchNames = createPhraseMatcher(entries);
  return (cells) => cells.flatMap((cell) => matchNames(cell.words))[0]?.values[0];
}

// Finds the person to whom a mail is addressed, who is usually a traveler.
import { createListMatcher } from '../page/phrases.js';
import { getCellSpan, matchSpans, splitSpan, trimSpan } from '../page/spans.js';
import { GREETINGS } from '../vocabulary/names.js';
import { isAddressCell } from './addresses.js';
import { matchTitles, readPersonName } from './personNames.js';

const MAX_OPENING_CELL_COUNT = 10;
// Example: "," or "!" after a name.
const NAME_END = /[,!]/g;
// Example: "Ana Silva" in "Thanks, Ana Silva!".
const ADDRESSED_NAME = /(?<=^[^,]{2,40}, )[^,.!]{5,40}(?=[.!])/g;

export const matchGreetings = createListMatcher(GREETINGS);

function listSpansAfter(cell, phrases) {
  return phrases.flatMap(({ end }) =>
    splitSpan(trimSpan({ ...getCellSpan(cell), start: end }), NAME_END).slice(0, 1),
  );
}

function listGreetedSpans(cell) {
  return listSpansAfter(
    cell,
    matchGreetings(cell.words.slice(0, 3)).filter(({ start }) => start === 0),
  );
}

/** A mail's first line may be just the customer's name and the reference. */
function isBesideReference(cell) {
  const isReference = cell.right?.labels[0]?.values.includes('reference');
  return isReference && cell.index === 0 && cell.labels.length === 0 && cell.topics.length === 0;
}

/** Returns the names that `page` addresses, the likeliest first. */
export function listAddressees(page) {
  const openingCells = page.cells
    .slice(0, MAX_OPENING_CELL_COUNT)
    .filter((cell) => !isAddressCell(cell));
  return [
    ...page.cells.flatMap(listGreetedSpans),
    ...openingCells.flatMap((cell) => matchSpans(cell, ADDRESSED_NAME)),
    ...openingCells.flatMap((cell) => listSpansAfter(cell, matchTitles(cell.words))),
    ...openingCells.filter(isBesideReference).map(getCellSpan),
  ].flatMap((span) => readPersonName(page, span) ?? []);
}

import { listTokens, MAX_TOKENS_PER_CELL } from '../page/spans.js';
import { claimDates } from './dates.js';
import { isProse } from './properNames.js';
import { resolveDates } from './resolveDates.js';
import { assignRoles } from './roles.js';
import { markSupersededCells } from './scheduleChanges.js';
import { claimServiceNumbers } from './serviceNumbers.js';
import { claimBareTimes, claimTimes } from './times.js';

// Example: "7" or "noon". A cell without either holds no token.
const VALUE_SIGN = /\d|noon|midday|mediodia|meio-dia|mezzogiorno/;

/** Adds the dates, times and service numbers of `page` to its cells, the surest patterns first. */
export function annotatePage(page) {
  const cells = [page.subject, ...page.cells].filter((cell) => VALUE_SIGN.test(cell.folded));
  cells.forEach(claimDates);
  claimTimes(cells);
  for (const cell of cells) claimServiceNumbers(page, cell);
  claimBareTimes(cells);
  page.isTruncated ||= cells.some(({ tokens }) => tokens.length >= MAX_TOKENS_PER_CELL);
  resolveDates(page, listTokens(cells, 'date'));
  markSupersededCells(page);
  cells.forEach(assignRoles);
  for (const cell of page.cells) cell.isProse = isProse(cell);
}

/** Returns the valid dates or times of `cells` that belong to the booking itself. */
export function listBookingTokens(cells, kind) {
  return listTokens(cells, kind).filter((token) => token.value && !token.isIgnored);
}

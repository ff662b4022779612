export const MAX_TOKENS_PER_CELL = 16;
// Example: " - " or ": " at the start of a text.
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+/u;
// Example: " (" or "," at the end of a text. A closing bracket or full stop belongs to the text.
const TRAILING_PUNCTUATION = /[^\p{L}\p{N}).]{1,20}$/u;
// Example: ". " between two sentences, but not after an abbreviation such as "max.".
const SENTENCE_END = /(?<=\S{4}|\d ?[a-z]{2})[.!?] /g;

export function getSpanText({ cell, start, end }) {
  return cell.text.slice(start, end);
}

export function getFoldedText({ cell, start, end }) {
  return cell.folded.slice(start, end);
}

export function getCellSpan(cell) {
  return { cell, start: 0, end: cell.text.length };
}

/** Returns the members of `items`, such as words or labels, that lie inside `span`. */
export function listWithin(items, { start, end }) {
  return items.filter((item) => item.start >= start && item.end <= end);
}

export function listSpanWords(span) {
  return listWithin(span.cell.words, span);
}

/** True when each of `words` lies inside one of `phrases`. */
export function isCovered(words, phrases) {
  return words.every((word) =>
    phrases.some(({ start, end }) => start <= word.start && word.end <= end),
  );
}

/** True when `span` holds every word of its cell. */
export function isWholeCell(span) {
  return listSpanWords(span).length === span.cell.words.length;
}

export function isOverlapping(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** Narrows `span` to exclude the punctuation around it. */
export function trimSpan(span) {
  const text = getSpanText(span);
  const start = span.start + (LEADING_PUNCTUATION.exec(text)?.[0].length ?? 0);
  const end = span.end - (TRAILING_PUNCTUATION.exec(text)?.[0].length ?? 0);
  return { ...span, start, end: Math.max(start, end) };
}

/** Splits `span` at each match of the global `pattern`, and drops the parts without words. */
export function splitSpan(span, pattern) {
  const separators = Array.from(
    span.cell.folded.slice(span.start, span.end).matchAll(pattern),
    ({ 0: text, index }) => ({ start: span.start + index, end: span.start + index + text.length }),
  );
  return subtractSpans(span, separators);
}

/** Returns the trimmed parts of `span` that lie between the ordered `gaps`. */
export function subtractSpans(span, gaps) {
  const starts = [span.start, ...gaps.map((gap) => gap.end)];
  return starts
    .map((start, index) => trimSpan({ ...span, start, end: gaps[index]?.start ?? span.end }))
    .filter(({ start, end }) => end > start);
}

export function listSentences(cell) {
  return splitSpan(getCellSpan(cell), SENTENCE_END);
}

/** Returns the parts of `cell` that no token covers. */
export function listFragments(cell) {
  return subtractSpans(getCellSpan(cell), cell.tokens);
}

/** Records `token` in its cell, unless another token already covers some of its text. */
export function claimToken(token) {
  const { tokens } = token.cell;
  if (tokens.length >= MAX_TOKENS_PER_CELL || tokens.some((other) => isOverlapping(token, other)))
    return false;
  tokens.push(token);
  tokens.sort((first, second) => first.start - second.start);
  return true;
}

/** Returns `{ cell, start, end, groups }` for each match of `pattern` in the folded text. */
export function matchSpans(cell, pattern) {
  // Most cells have no match, and `search` finds that out without copying the pattern.
  if (cell.folded.search(pattern) < 0) return [];
  return Array.from(cell.folded.matchAll(pattern), ({ 0: text, index, groups }) => ({
    cell,
    start: index,
    end: index + text.length,
    groups,
  }));
}

export function listTokens(cells, kind) {
  return cells.flatMap((cell) => cell.tokens.filter((token) => token.kind === kind));
}

/** Returns the item with the highest score, the first of them in a tie, or undefined. */
export function findBest(items, getScore) {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

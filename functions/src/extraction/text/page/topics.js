const NEARBY_LINE_COUNT = 4;

export function countTopic(cells, topic) {
  return cells.reduce((count, cell) => count + (cell.topics.includes(topic) ? 1 : 0), 0);
}

/** Counts the cells about `topic` in the whole page, its subject and its sender's name. */
export function countPageTopic(page, topic) {
  return countTopic(page.cells, topic) + countTopic([page.subject, page.sender], topic);
}

/** Returns the cells of the lines from `firstLine` to `lastLine` and of a few lines around them. */
export function listNearbyCells(page, { firstLine, lastLine }, margin = NEARBY_LINE_COUNT) {
  return page.lines
    .slice(Math.max(0, firstLine - margin), lastLine + margin + 1)
    .flatMap((line) => line.cells);
}

/** How strongly the lines of `range` are about `topic`. Distant cells only break ties. */
export function getTopicScore(page, range, topic) {
  return (
    4 * countTopic(listNearbyCells(page, range, 0), topic) +
    2 * countTopic(listNearbyCells(page, range), topic) +
    3 * countTopic([page.subject, page.sender], topic) +
    Math.min(3, countTopic(page.cells, topic) / 2)
  );
}

/** Returns the `{ firstLine, lastLine }` that `spans` cover. */
export function getLineRange(spans) {
  const lineIndexes = spans.map((span) => Math.max(0, span.cell.line.index));
  return { firstLine: Math.min(...lineIndexes), lastLine: Math.max(...lineIndexes) };
}

/** Returns how many lines `span` lies outside `range`. */
export function getLineDistance(span, { firstLine, lastLine }) {
  const { index } = span.cell.line;
  return Math.max(0, firstLine - index, index - lastLine);
}

// What flights and trains share once their legs are found.
import { findOwnerIndex } from '../legs/repeatedLegs.js';
import { getTopicScore } from '../page/topics.js';

/** True when the text around `leg` is more about `type` than about any other kind of booking. */
export function isAbout(page, leg, type, bonus = 0) {
  const score = getTopicScore(page, leg.range, type) + bonus;
  const rivalTopics = ['flight', 'train', 'car', 'unsupported'].filter((topic) => topic !== type);
  return score > 0 && rivalTopics.every((topic) => getTopicScore(page, leg.range, topic) <= score);
}

/**
 * Returns the distinct values of `spans` for each of `legs`. A row below all legs that holds one
 * value for each leg is dealt out in order.
 */
export function distributeValues(legs, spans) {
  const valuesByLeg = legs.map(() => new Set());
  const lastLine = Math.max(...legs.map(({ range }) => range.lastLine));
  const firstLine = Math.min(...legs.map(({ range }) => range.firstLine));
  for (const span of spans) {
    const { line } = span.cell;
    const rowSpans = spans.filter(({ cell }) => cell.line === line);
    const isSideBySide =
      legs.length > 1 &&
      legs.every(
        ({ range }) =>
          range.firstLine <= line.index && range.firstLine <= legs[0].range.lastLine - 1,
      );
    const isOutside = line.index > lastLine + 2 || line.index < firstLine;
    const hasNoneBetween = !spans.some(
      ({ cell }) => cell.line.index >= firstLine && cell.line.index < legs.at(-1).range.firstLine,
    );
    const isDealt =
      rowSpans.length === legs.length &&
      (isSideBySide ||
        ((isOutside || new Set(rowSpans.map(({ cell }) => cell)).size > 1) && hasNoneBetween));
    const index = isDealt ? rowSpans.indexOf(span) : findOwnerIndex(legs, span);
    valuesByLeg[Math.max(0, index)].add(span.value);
  }
  return valuesByLeg.map((values) => [...values]);
}

export function listDoubtfulFields(doubtsByField) {
  return Object.keys(doubtsByField).filter((field) => doubtsByField[field]);
}

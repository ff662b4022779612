// Cuts a sequence of tokens into legs. Vendors print number, places, dates and times in every
// order, so no order is assumed: each run of tokens is scored as a leg, and dynamic programming
// picks the runs with the highest total.
import { readLeg } from './readLeg.js';

const MIN_RUN_LENGTH = 3;
const MAX_RUN_LENGTH = 26;
const MAX_ROW_GAP = 12;
const MAX_TIME_COUNT = 6;
const SCORES = { token: 0.08, row: -0.06, cutRow: -1, cutRowAtKeyValue: -2, innerHeading: -2.5 };

function scoreCut(outside, inside) {
  if (outside?.row !== inside.row) return 0;
  return outside.kind === 'number' || outside.kind === 'time'
    ? SCORES.cutRowAtKeyValue
    : SCORES.cutRow;
}

/** Prefers runs that are compact, cover whole rows and start at their heading. */
function scoreShape(run, before, after) {
  const firstValueIndex = run.findIndex(({ kind }) => kind === 'time' || kind === 'place');
  const innerHeadings = run.filter(
    ({ kind }, index) => kind === 'heading' && index > firstValueIndex,
  );
  return (
    SCORES.token * run.length +
    SCORES.row * (run.at(-1).row - run[0].row) +
    SCORES.innerHeading * innerHeadings.length +
    scoreCut(before, run[0]) +
    scoreCut(after, run.at(-1))
  );
}

/** Returns the indexes at which a run that ends before `end` may start, the nearest first. */
function listRunStarts(tokens, end, needsTime) {
  const starts = [];
  let timeCount = 0;
  for (let start = end - 1; start >= Math.max(0, end - MAX_RUN_LENGTH); start -= 1) {
    if (tokens[start].kind === 'time') timeCount += 1;
    const rowGap = start + 1 < end ? tokens[start + 1].row - tokens[start].row : 0;
    if (rowGap > MAX_ROW_GAP || timeCount > MAX_TIME_COUNT) break;
    if (end - start >= MIN_RUN_LENGTH && (timeCount > 0 || !needsTime)) starts.push(start);
  }
  return starts;
}

/**
 * Returns `{ legs, score }` for `tokens`, each of which has its `row` and `index`. `isLenient` is
 * passed on to `readLeg`.
 */
export function segmentLegs(tokens, mode, isLenient) {
  // best[n] is the best reading of the first n tokens, as a linked list of legs.
  const best = [{ score: 0 }];
  for (let end = 1; end <= tokens.length; end += 1) {
    best[end] = best[end - 1];
    for (const start of listRunStarts(tokens, end, !isLenient)) {
      const run = tokens.slice(start, end);
      const leg = readLeg(run, mode, isLenient);
      if (!leg) continue;
      const score = best[start].score + leg.score + scoreShape(run, tokens[start - 1], tokens[end]);
      if (score > best[end].score) best[end] = { score, leg, previous: best[start] };
    }
  }
  const legs = [];
  for (let entry = best.at(-1); entry.leg; entry = entry.previous) legs.unshift(entry.leg);
  return { legs, score: best.at(-1).score };
}

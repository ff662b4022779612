// Cuts a sequence of tokens into legs. Vendors print number, places, dates and times in every
// order, so no order is assumed: each run of tokens is scored as a leg, and dynamic programming
// picks the runs with the highest total.
import { findBest } from '../page/spans.js';
import { readRoute } from './route.js';
import { readDates, readTimes } from './schedule.js';

const MAX_LEG_TOKEN_COUNT = 26;
const MAX_ROW_GAP = 12;
const MAX_LEG_TIME_COUNT = 6;
// Subtracted from every leg, so that two halves score less than the whole.
const LEG_COST = 2.2;

function readNumber(tokens) {
  const number = findBest(tokens, (token) => token.weight);
  // A second number in the same cell, or one with little weight, is a codeshare.
  const rivals = tokens.filter(
    ({ value, cell, weight }) => value !== number.value && cell !== number.cell && weight > 0.5,
  );
  return { number, score: number ? 3 * number.weight - 5 * rivals.length : 0 };
}

/** Prefers runs that are compact, cover whole rows and start at their heading. */
function scoreShape(run, before, after) {
  const [first, last] = [run[0], run.at(-1)];
  const cutCost = (outside, inside) => {
    if (outside?.row !== inside.row) return 0;
    return outside.kind === 'number' || outside.kind === 'time' ? 2 : 1;
  };
  const firstValueIndex = run.findIndex(({ kind }) => kind === 'time' || kind === 'place');
  const innerHeadings = run.filter(
    ({ kind }, index) => kind === 'heading' && index > firstValueIndex,
  );
  return (
    0.08 * run.length -
    0.06 * (last.row - first.row) -
    cutCost(before, first) -
    cutCost(after, last) -
    2.5 * innerHeadings.length
  );
}

function readLeg(run, mode, isTimeOptional) {
  const listKind = (kind) => run.filter((token) => token.kind === kind);
  const times = readTimes(listKind('time'));
  const number = readNumber(listKind('number'));
  if (!times.departure && !(isTimeOptional && number.number)) return undefined;
  const route = readRoute(listKind('place'), times, mode);
  const dates = readDates(listKind('date'), times);
  const hasRoute = Boolean(route.origin && route.destination);
  const partCount = [hasRoute, times.departure, number.number, dates.startDate].filter(
    Boolean,
  ).length;
  if (partCount < 3 && !(hasRoute && times.departure)) return undefined;

  const leg = { ...times, ...dates, ...route, ...number, tokens: run };
  leg.score =
    (hasRoute ? times.score + route.score : times.score / 3 - 1.5) +
    (hasRoute && times.arrival ? number.score : Math.min(number.score, 2)) +
    dates.score +
    (hasRoute ? mode.scorePlausibility(leg) : 0) -
    LEG_COST;
  return leg;
}

function findBestRuns(tokens, mode, isTimeOptional) {
  // best[n] is the best reading of the first n tokens, as a linked list of legs.
  const best = [{ score: 0 }];
  for (let end = 1; end <= tokens.length; end += 1) {
    best[end] = best[end - 1];
    let timeCount = 0;
    for (let start = end - 1; start >= Math.max(0, end - MAX_LEG_TOKEN_COUNT); start -= 1) {
      if (tokens[start].kind === 'time') timeCount += 1;
      const rowGap = start + 1 < end ? tokens[start + 1].row - tokens[start].row : 0;
      if (rowGap > MAX_ROW_GAP || timeCount > MAX_LEG_TIME_COUNT) break;
      const run = tokens.slice(start, end);
      const leg = run.length >= 3 && readLeg(run, mode, isTimeOptional);
      if (!leg) continue;
      const score = best[start].score + leg.score + scoreShape(run, tokens[start - 1], tokens[end]);
      if (score > best[end].score) best[end] = { score, leg, previous: best[start] };
    }
  }
  const legs = [];
  for (let entry = best.at(-1); entry.leg; entry = entry.previous) legs.unshift(entry.leg);
  return { legs, score: best.at(-1).score };
}

/**
 * Returns `{ legs, score }` for `tokens`, each of which has its `row` and `index`. Legs without a
 * time, as on some boarding passes, are read only where there are no others.
 */
export function segmentLegs(tokens, mode) {
  const timed = findBestRuns(tokens, mode, false);
  return timed.legs.length > 0 ? timed : findBestRuns(tokens, mode, true);
}

import { findBest } from '../page/spans.js';
import { readRoute } from './route.js';
import { readDates, readTimes } from './schedule.js';

const SCORES = {
  // Every leg costs something, so that two halves score less than the whole.
  leg: -2.2,
  number: 3,
  rivalNumber: -5,
  missingRoute: -1.5,
};
// A fragment gains less from a number than a whole leg, so it does not take its neighbour's.
const MAX_FRAGMENT_NUMBER_SCORE = 2;
const MAX_CODESHARE_WEIGHT = 0.5;

function readNumber(tokens) {
  const number = findBest(tokens, (token) => token.weight);
  if (!number) return { score: 0 };
  // A second number in the same cell is a codeshare too.
  const rivals = tokens.filter(
    ({ value, cell, weight }) =>
      value !== number.value && cell !== number.cell && weight > MAX_CODESHARE_WEIGHT,
  );
  return {
    number,
    hasRivalNumber: rivals.length > 0,
    score: SCORES.number * number.weight + SCORES.rivalNumber * rivals.length,
  };
}

/**
 * Terms and adverts are full of dates, times and places. So a table borrows only a number or a
 * date above it from running text, and a time in running text needs its places there too.
 */
function isInSameRegister({ kind, cell, row }, departure) {
  if (kind === 'number' || cell === departure.cell) return true;
  if (kind === 'date') return !cell.isProse || row < departure.row;
  const isNeighbour = Math.abs(row - departure.row) <= 1;
  return departure.cell.isProse ? cell.isProse && isNeighbour : !cell.isProse;
}

/**
 * Reads a run of tokens as one leg with a `score`, or returns undefined. `isLenient` admits a leg
 * that has no time, or that is pieced together from tables and running text.
 */
export function readLeg(run, mode, isLenient) {
  const allTimes = run.filter(({ kind }) => kind === 'time');
  const anchor = allTimes.find(({ cell }) => !cell.isProse) ?? allTimes[0];
  const tokens = isLenient
    ? run
    : run.filter((token) => token.kind === 'heading' || isInSameRegister(token, anchor));
  const listKind = (kind) => tokens.filter((token) => token.kind === kind);

  const times = readTimes(listKind('time'));
  const number = readNumber(listKind('number'));
  if (!times.departure && !(isLenient && number.number)) return undefined;
  const route = readRoute(listKind('place'), times, mode);
  const dates = readDates(listKind('date'), times);
  const hasRoute = Boolean(route.origin && route.destination);
  const parts = [hasRoute, times.departure, number.number, dates.startDate];
  if (parts.filter(Boolean).length < 3 && !(hasRoute && times.departure)) return undefined;

  const { departure, arrival } = times;
  const { origin, destination, weight, isDoubtful } = route;
  const { startDate, endDate, isArrivalDay } = dates;
  const routeScore = hasRoute
    ? times.score +
      route.score +
      mode.scorePlausibility({ origin, destination, departure, arrival, startDate })
    : times.score / 3 + SCORES.missingRoute;
  const numberScore =
    hasRoute && arrival ? number.score : Math.min(number.score, MAX_FRAGMENT_NUMBER_SCORE);
  // Fields are listed because this runs for every run of tokens, and spreading is much slower.
  return {
    tokens,
    isLenient,
    number: number.number,
    hasRivalNumber: number.hasRivalNumber,
    hasRivalTime: times.hasRivalTime,
    departure,
    arrival,
    startDate,
    endDate,
    isArrivalDay,
    origin,
    destination,
    weight,
    isDoubtful,
    score: SCORES.leg + dates.score + routeScore + numberScore,
  };
}

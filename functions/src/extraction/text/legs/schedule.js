// Chooses the departure and the arrival among the times and dates that one leg mentions.
import { getDaysBetween } from '../../../../domain/time.js';
import { findBest } from '../page/spans.js';

const MINUTES_PER_DAY = 24 * 60;
const MAX_DEADLINE_LEAD_MINUTES = 120;
const MAX_ARRIVAL_DAY_OFFSET = 3;
// A duration differs from the difference of two local times by the offset between their zones.
const ZONE_OFFSET_MINUTES = [-60, 0, 60];
const SCORES = {
  arrival: 6,
  labelledTime: 0.3,
  reversedTimes: -3,
  extraTime: -1.5,
  extraLabelledTime: -4,
  dateBeside: 2.2,
  dateAbove: 1.8,
  dateBelow: 1.3,
  arrivalDate: 0.2,
  conflictingDate: -3,
};

function toMinutes({ value }) {
  return Number(value.slice(0, 2)) * 60 + Number(value.slice(3));
}

function listDistinctTimes(times) {
  const isSame = (first, second) =>
    first.value === second.value && (!first.role || !second.role || first.role === second.role);
  return times.filter((time) => times.find((other) => isSame(time, other)) === time);
}

/** Drops an unlabelled "02:40" that is the difference of the two other times. */
function dropDuration(times) {
  if (times.length !== 3) return times;
  const duration = times.find((candidate) => {
    const [start, end] = times.filter((time) => time !== candidate).map(toMinutes);
    const difference = (end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return !candidate.role && ZONE_OFFSET_MINUTES.includes(difference - toMinutes(candidate));
  });
  return times.filter((time) => time !== duration);
}

/** Drops a check-in deadline: a further time on the row of the first, and shortly before it. */
function dropDeadlines(times) {
  const [first] = times;
  const isDeadline = (time) => {
    const leadMinutes = toMinutes(first) - toMinutes(time);
    return (
      !time.role &&
      time.row === first.row &&
      leadMinutes > 0 &&
      leadMinutes <= MAX_DEADLINE_LEAD_MINUTES
    );
  };
  if (times.length < 3) return times;
  const kept = times.filter((time) => !isDeadline(time));
  return kept.length >= 2 ? kept : times;
}

/** Returns `{ departure, arrival, hasRivalTime, score }` for the time tokens of a leg. */
export function readTimes(tokens) {
  const times = dropDuration(dropDeadlines(listDistinctTimes(tokens)));
  const findRole = (role) => times.find((time) => time.role === role);
  const departure = findRole('departure') ?? findRole(undefined);
  if (!departure) return { score: times.length * SCORES.extraTime };

  const followsDeparture = (time) => time.index > departure.index;
  const arrival = findRole('arrival') ?? times.find((time) => !time.role && followsDeparture(time));
  const getTimeScore = (time) => {
    if (time === departure || time === arrival) return time.role ? SCORES.labelledTime : 0;
    return time.role ? SCORES.extraLabelledTime : SCORES.extraTime;
  };
  const isReversed = arrival && !followsDeparture(arrival) && arrival.row !== departure.row;
  const score =
    (arrival ? SCORES.arrival : 0) +
    (isReversed ? SCORES.reversedTimes : 0) +
    times.reduce((total, time) => total + getTimeScore(time), 0);
  // Of three unlabelled times, the first may as well be the boarding time.
  const hasRivalTime = !departure.role && times.filter((time) => !time.role).length > 2;
  return { departure, arrival, hasRivalTime, score };
}

/** True when a table prints `date` directly above or below `time`. */
function isStacked(date, time) {
  const { cell } = date;
  const isTable = cell.line.cells.length > 1 && time?.cell.line.cells.length > 1;
  return isTable && Math.abs(date.row - time.row) === 1 && cell.column === time.cell.column;
}

function scoreDatePosition(date, departure) {
  if (date.row === departure?.row || isStacked(date, departure)) return SCORES.dateBeside;
  return date.row > departure?.row ? SCORES.dateBelow : SCORES.dateAbove;
}

function belongsToArrival(date, { departure, arrival }) {
  return date.role === 'arrival' || (date.row === arrival?.row && date.row !== departure.row);
}

/** Prefers the labelled date, then one on the departure's row, then the nearest one above. */
function chooseStartDate(dates, times) {
  const { departure = dates[0], arrival } = times;
  const [first, second] = dates;
  const isPrintedInPairs =
    second?.index === first.index + 1 && arrival?.index === departure.index + 1;
  const isOvernightPair =
    (arrival?.value < departure.value || isPrintedInPairs) &&
    dates.length === 2 &&
    getDaysBetween(first.value, second.value) === 1;
  if (isOvernightPair && second.role !== 'departure') return first;

  const candidates = dates.length === 1 ? dates : dates.filter((d) => !belongsToArrival(d, times));
  return findBest(candidates, (date) => {
    const isFirstOfRow = dates.find(({ row }) => row === date.row) === date;
    return (
      (date.role === 'departure' ? 200 : 0) +
      (date.row === departure.row || isStacked(date, departure) ? 200 : 0) +
      (isFirstOfRow ? 100 : 0) +
      (date.index < departure.index ? 100 : 0) -
      Math.abs(date.index - departure.index)
    );
  });
}

function isArrivalDate(date, startDate, times) {
  const { departure, arrival } = times;
  if (!arrival || date.index < startDate.index) return false;
  const dayOffset = getDaysBetween(startDate.value, date.value);
  if (dayOffset < -1 || dayOffset > MAX_ARRIVAL_DAY_OFFSET) return false;
  const isBesideArrival = belongsToArrival(date, times) || date.row <= arrival.row + 1;
  return isBesideArrival || arrival.value < departure.value;
}

/** Returns `{ startDate, endDate, isArrivalDay, score }` for the date tokens of a leg. */
export function readDates(dates, times) {
  const startDate = dates.length > 0 && chooseStartDate(dates, times);
  if (!startDate) return { score: 0 };

  const otherDates = dates.filter((date) => date.value !== startDate.value);
  const endDate = otherDates.find((date) => isArrivalDate(date, startDate, times));
  const conflictCount = otherDates.filter((date) => date.value !== endDate?.value).length;
  const score =
    scoreDatePosition(startDate, times.departure) +
    (endDate ? SCORES.arrivalDate : 0) +
    conflictCount * SCORES.conflictingDate;
  return { startDate, endDate, isArrivalDay: belongsToArrival(startDate, times), score };
}

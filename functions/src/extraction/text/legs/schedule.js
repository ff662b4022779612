// Chooses the departure and the arrival among the times and dates that one leg mentions.
import { getDaysBetween } from '../../../../domain/time.js';
import { findBest } from '../page/spans.js';

const MINUTES_PER_DAY = 24 * 60;
const MAX_ARRIVAL_DAY_OFFSET = 3;

function toMinutes({ value }) {
  return Number(value.slice(0, 2)) * 60 + Number(value.slice(3));
}

function listDistinct(tokens) {
  return tokens.filter(
    (token, index) =>
      !tokens
        .slice(0, index)
        .some(
          ({ value, role }) =>
            value === token.value && (!role || !token.role || role === token.role),
        ),
  );
}

/** Drops an unlabelled "02:40" that is the difference of the two other times. */
function dropDuration(times) {
  if (times.length !== 3) return times;
  const duration = times.find((candidate) => {
    const [start, end] = times.filter((time) => time !== candidate).map(toMinutes);
    const error = ((end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY) - toMinutes(candidate);
    return !candidate.role && [-60, 0, 60].includes(error);
  });
  return times.filter((time) => time !== duration);
}

/** Returns `{ departure, arrival, score }` for the time tokens of a leg. */
export function readTimes(tokens) {
  const times = dropDuration(listDistinct(tokens));
  const unlabelled = times.filter((time) => !time.role);
  const departure = times.find((time) => time.role === 'departure') ?? unlabelled.shift();
  const followsDeparture = (time) => time.index > departure?.index;
  const arrival =
    times.find((time) => time.role === 'arrival') ?? unlabelled.find(followsDeparture);
  if (!departure) return { score: -2 * times.length };

  const extraTimes = times.filter((time) => time !== departure && time !== arrival);
  const isReversed = arrival && !followsDeparture(arrival) && arrival.row !== departure.row;
  const labelledCount = [departure, arrival].filter((time) => time?.role).length;
  const score =
    (arrival ? 6 : 0) +
    0.3 * labelledCount -
    (isReversed ? 3 : 0) -
    extraTimes.reduce((total, time) => total + (time.role ? 4 : 1.5), 0);
  return { departure, arrival, score };
}

/** Returns `{ startDate, endDate, score }` for the date tokens of a leg. */
export function readDates(tokens, { departure, arrival }) {
  if (tokens.length === 0) return { score: 0 };
  const belongsToArrival = (date) =>
    date.role === 'arrival' || (arrival && date.row === arrival.row && date.row !== departure.row);
  const anchor = departure ?? tokens[0];
  const startDate = findBest(
    tokens.filter((date) => !belongsToArrival(date) || tokens.length === 1),
    (date) => {
      const isSameRow = date.row === anchor.row;
      const distance = Math.abs(date.index - anchor.index);
      const isFirstOfRow = tokens.find(({ row }) => row === date.row) === date;
      return (
        (date.role === 'departure' ? 20 : 0) +
        (isSameRow ? 20 : 0) +
        (isFirstOfRow ? 10 : 0) +
        (date.index < anchor.index ? 10 - distance / 10 : -distance / 10) +
        (date === tokens[0] &&
        arrival?.index === anchor.index + 1 &&
        tokens[1]?.index === date.index + 1
          ? 1
          : 0)
      );
    },
  );
  if (!startDate) return { score: 0 };

  const isArrivalDate = (date) => {
    const offset = getDaysBetween(startDate.value, date.value);
    const staysOnDay = !belongsToArrival(date) && arrival?.value > departure?.value;
    const isNear = offset >= -1 && offset <= MAX_ARRIVAL_DAY_OFFSET;
    return (
      arrival &&
      date.index > startDate.index &&
      isNear &&
      !(staysOnDay && date.row > arrival.row + 1)
    );
  };
  const otherDates = tokens.filter((date) => date.value !== startDate.value);
  const endDate = otherDates.find(isArrivalDate);
  const conflictCount = otherDates.filter((date) => date.value !== endDate?.value).length;
  const precedesDeparture = startDate.row <= anchor.row;
  return {
    startDate,
    endDate,
    isArrivalDay: belongsToArrival(startDate),
    score: (precedesDeparture ? 1.8 : 1.3) + (endDate ? 0.2 : 0) - 3 * conflictCount,
  };
}

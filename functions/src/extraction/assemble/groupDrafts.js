// Finds the drafts that describe one booking.
import { getAirlineOfFlight } from '../../../domain/airlines.js';
import { getComparisonKey } from '../../../domain/text.js';
import { isComplete, isDoubtful } from '../draft.js';
import { getStationKey } from '../places/stations.js';

/** Sources in order of trust. */
const SOURCES = ['barcode', 'markup', 'pass', 'calendar', 'text', 'ocr'];
const TEXT_SOURCES = ['text', 'ocr'];
const MIN_MATCH_SCORE = 3;
// Example: "621" in "ALVIA 00621".
const TRAILING_NUMBER = /[1-9]\d*(?=\D*$)/;

function isEqual(first, second) {
  return first === second;
}

function matchByContainment(getKey) {
  return (first, second) => {
    const [firstKey, secondKey] = [first, second].map(getKey);
    return firstKey.includes(secondKey) || secondKey.includes(firstKey);
  };
}

function isSameTrainNumber(first, second) {
  return TRAILING_NUMBER.exec(first)?.[0] === TRAILING_NUMBER.exec(second)?.[0];
}

/** "EZY871" and "U2871" are one flight, under the ICAO and the IATA code of its airline. */
function isSameFlightNumber(first, second) {
  const getIataNumber = (number) => {
    const airline = getAirlineOfFlight(number);
    return airline?.icao ? number.replace(airline.icao, airline.iata) : number;
  };
  return getIataNumber(first) === getIataNumber(second);
}

/** A trait adds `gain` to a match where two drafts agree on it, and takes `loss` where they differ. */
function defineTrait(field, { gain, loss, isSame = isEqual, getValue }) {
  return { field, gain, loss, isSame, getValue: getValue ?? ((draft) => draft.details[field]) };
}

const isSameName = matchByContainment(getComparisonKey);
const isSameStation = matchByContainment(getStationKey);
const START_DATE = defineTrait('start', { gain: 1, loss: 1, getValue: ({ start }) => start.date });
const START_TIME = defineTrait('startTime', {
  gain: 2,
  loss: 2,
  getValue: ({ start }) => start.time,
});
const END_DATE = defineTrait('end', { gain: 2, loss: 1, getValue: ({ end }) => end.date });
const CODE = defineTrait('confirmationCode', {
  gain: 3,
  loss: 0,
  getValue: (draft) => draft.confirmationCode,
});

const TRAITS_BY_TYPE = {
  flight: [
    defineTrait('flightNumber', { gain: 3, loss: 0, isSame: isSameFlightNumber }),
    defineTrait('fromIata', { gain: 1, loss: 2 }),
    defineTrait('toIata', { gain: 1, loss: 2 }),
    START_DATE,
    START_TIME,
  ],
  train: [
    defineTrait('trainNumber', { gain: 3, loss: 1, isSame: isSameTrainNumber }),
    defineTrait('fromStation', { gain: 1, loss: 1, isSame: isSameStation }),
    defineTrait('toStation', { gain: 1, loss: 2, isSame: isSameStation }),
    START_DATE,
    START_TIME,
  ],
  hotel: [
    defineTrait('name', { gain: 2, loss: 0, isSame: isSameName }),
    START_DATE,
    END_DATE,
    CODE,
  ],
  car: [
    defineTrait('pickupPlace', { gain: 1, loss: 0, isSame: isSameName }),
    START_DATE,
    START_TIME,
    END_DATE,
    CODE,
  ],
};

/** Returns 1 where the drafts agree, -1 where both are certain and differ, and otherwise 0. */
function compareTrait({ field, isSame, getValue }, first, second) {
  const values = [first, second].map(getValue);
  if (!values.every(Boolean)) return 0;
  if (isSame(...values)) return 1;
  const sources = [first.source, second.source];
  const isMisread = sources.includes('ocr') && sources.includes('barcode');
  return isMisread || isDoubtful(first, field) || isDoubtful(second, field) ? 0 : -1;
}

function scoreMatch(first, second) {
  return TRAITS_BY_TYPE[first.type].reduce((score, trait) => {
    const comparison = compareTrait(trait, first, second);
    return score + comparison * (comparison > 0 ? trait.gain : trait.loss);
  }, 0);
}

/** One source does not contradict itself: where it differs, it means another booking. */
function isDistinct(first, second) {
  if (first.source !== second.source || first.isSupplement || second.isSupplement) return false;
  const isText = TEXT_SOURCES.includes(first.source);
  // Two texts, such as a mail and its invoice, may name different references for one booking.
  const traits = isText ? [START_DATE, START_TIME] : [...TRAITS_BY_TYPE[first.type], CODE];
  const isSecondRoom =
    first.type === 'hotel' &&
    first.partIndex === second.partIndex &&
    compareTrait(CODE, first, second) < 0;
  return isSecondRoom || traits.some((trait) => compareTrait(trait, first, second) < 0);
}

function findGroup(groups, draft) {
  let best = { group: undefined, score: MIN_MATCH_SCORE - 0.5 };
  for (const group of groups) {
    if (group[0].type !== draft.type || group.some((member) => isDistinct(member, draft))) continue;
    const isSameCode = compareTrait(CODE, group[0], draft) > 0;
    const score =
      Math.max(...group.map((member) => scoreMatch(member, draft))) + (isSameCode ? 0.25 : 0);
    if (score > best.score) best = { group, score };
  }
  return best.group;
}

function getRank(draft) {
  const sourceRank = SOURCES.indexOf(draft.source) + (draft.isSupplement ? SOURCES.length : 0);
  return sourceRank + (isComplete(draft) ? 0 : 0.5);
}

/** Free text that matches nothing is a misreading if it is a fragment, or starts with another leg. */
function isMisreading(draft, groups) {
  if (!TEXT_SOURCES.includes(draft.source) || draft.isCancelled) return false;
  const others = groups
    .flat()
    .filter((other) => other.partIndex !== draft.partIndex || other.source !== draft.source);
  const startsTogether = (other) =>
    other.type !== 'hotel' &&
    [START_DATE, START_TIME].every((trait) => compareTrait(trait, other, draft) > 0);
  const isBetter = (other) =>
    other.type === draft.type && (isComplete(other) || other.source === 'barcode');
  return others.some(startsTogether) || (!isComplete(draft) && others.some(isBetter));
}

/** Returns one list of drafts for each booking, the most trusted draft first. */
export function groupDrafts(drafts) {
  const groups = [];
  for (const draft of drafts.toSorted((first, second) => getRank(first) - getRank(second))) {
    const group = findGroup(groups, draft);
    if (group) group.push(draft);
    else if (!draft.isSupplement && !isMisreading(draft, groups)) groups.push([draft]);
  }
  return groups;
}

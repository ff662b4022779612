import { listTrainSeats } from '../entities/seats.js';
import { listStationMentions } from '../entities/stationMentions.js';
import { findLegs } from '../legs/findLegs.js';
import { listFieldValues } from '../page/labels.js';
import { getSpanText, listTokens } from '../page/spans.js';
import { countPageTopic, listNearbyCells } from '../page/topics.js';
import { RAIL_OPERATORS } from '../vocabulary/topics.js';
import { createNameFinder } from './businessNames.js';
import { listDoubtfulFields } from './doubts.js';
import { distributeValues, findServiceNumber, isAbout } from './legDetails.js';

const MIN_PLACE_WEIGHT = 0.4;
const MIN_CERTAIN_PLACE_WEIGHT = 1.3;

const findOperator = createNameFinder(RAIL_OPERATORS);

/** "London" and "London Euston" are one place; the surer mention, or else the longer, names it. */
function mergePlace(first, second) {
  const [shorter, longer] =
    first.key.length <= second.key.length ? [first, second] : [second, first];
  if (!` ${longer.key} `.includes(` ${shorter.key} `)) return undefined;
  return shorter.weight > longer.weight + 1 ? shorter : longer;
}

function scorePlausibility({ departure, arrival }) {
  // Only night trains arrive at an earlier hour than they leave.
  const isBackwards = arrival && arrival.value < departure.value;
  return isBackwards && departure.value < '16:00' ? -3 : 0;
}

function isTrain(page, leg) {
  const hasRoute = leg.origin && leg.destination && leg.weight >= MIN_PLACE_WEIGHT;
  const hasStrongRoute = leg.weight >= MIN_CERTAIN_PLACE_WEIGHT;
  if (!hasRoute || !(hasStrongRoute || leg.number || leg.arrival)) return false;
  return isAbout(page, leg, 'train', leg.number?.weight === 1 ? 5 : 0);
}

/** Returns the trains of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readTrains(page, usedTokens) {
  const hasTrainNumber = listTokens(page.cells, 'number').some(
    (t) => t.train?.weight === 1 && !usedTokens.has(t),
  );
  if (!hasTrainNumber && countPageTopic(page, 'train') === 0) return [];
  const listPlaces = (cell) => listStationMentions(page, cell);
  const isLeg = (leg) => isTrain(page, leg);
  const mode = { type: 'train', listPlaces, mergePlace, scorePlausibility, isLeg };
  const legs = findLegs(page, mode, usedTokens);
  if (legs.length === 0) return [];

  const { coaches, seats } = listTrainSeats(page);
  const coachesByLeg = distributeValues(legs, coaches);
  const seatsByLeg = distributeValues(legs, seats);
  return legs.map((leg, index) => {
    const nearbyCells = listNearbyCells(page, leg.range, 2);
    const [labelledOperator] = listFieldValues(nearbyCells, (kinds) => kinds.includes('carrier'));
    const isTypeDoubtful = !leg.number && countPageTopic(page, 'train') < 2;
    const isRouteDoubtful =
      isTypeDoubtful || leg.isDoubtful || leg.weight < MIN_CERTAIN_PLACE_WEIGHT;
    return {
      type: 'train',
      range: leg.range,
      tokens: leg.copies.flatMap((copy) => copy.tokens),
      start: leg.start,
      end: leg.end,
      details: {
        operator: labelledOperator
          ? getSpanText(labelledOperator)
          : findOperator([...nearbyCells, page.sender, page.subject, ...page.cells]),
        trainNumber: findServiceNumber(page, legs, leg, 'train')?.value,
        fromStation: leg.origin.name,
        toStation: leg.destination.name,
        coach: coachesByLeg[index][0],
        seats: seatsByLeg[index],
      },
      doubtfulFields: listDoubtfulFields({
        startAt: leg.isDateDoubtful,
        fromStation: isRouteDoubtful,
        toStation: isRouteDoubtful,
      }),
    };
  });
}

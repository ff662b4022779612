import { listTrainSeats } from '../entities/seats.js';
import { listStationMentions } from '../entities/stationMentions.js';
import { TRAIN_WEIGHTS } from '../entities/trainNumbers.js';
import { findLegs } from '../legs/findLegs.js';
import { listTokens } from '../page/spans.js';
import { countPageTopic, countTopic, listNearbyCells } from '../page/topics.js';
import { RAIL_OPERATORS } from '../vocabulary/topics.js';
import { createNameFinder } from './businessNames.js';
import { listDoubtfulFields } from './doubts.js';
import { distributeValues, findCarrierField, findServiceNumber, isAbout } from './legDetails.js';

// Thresholds on the weight of the less certain station of a leg.
const PLACE_WEIGHTS = { possible: 0.4, certain: 1.3, knownStation: 2.5 };
const NUMBER_TOPIC_BONUS = 5;
const EARLIEST_NIGHT_DEPARTURE = '16:00';
const LATEST_NIGHT_ARRIVAL = '15:00';

const findOperator = createNameFinder(RAIL_OPERATORS);

/** "London" and "London Euston" are one place; the surer mention, or else the longer, names it. */
function mergePlace(first, second) {
  const [shorter, longer] =
    first.key.length <= second.key.length ? [first, second] : [second, first];
  if (!` ${longer.key} `.includes(` ${shorter.key} `)) return undefined;
  return shorter.weight > longer.weight + 1 ? shorter : longer;
}

/** Only a night train arrives at an earlier hour than it leaves. */
function hasImplausibleTimes({ departure, arrival }) {
  if (!arrival || arrival.value >= departure.value) return false;
  return departure.value < EARLIEST_NIGHT_DEPARTURE || arrival.value > LATEST_NIGHT_ARRIVAL;
}

function isTrain(page, leg) {
  if (!leg.origin || !leg.destination || leg.weight < PLACE_WEIGHTS.possible) return false;
  if (leg.number?.weight === TRAIN_WEIGHTS.certain)
    return isAbout(page, leg, 'train', NUMBER_TOPIC_BONUS);

  if (leg.isLenient || leg.departure.cell.isProse) {
    return leg.weight >= PLACE_WEIGHTS.knownStation && isAbout(page, leg, 'train');
  }
  // Without a number, a train that the small print mentions is not enough.
  const headings = [page.subject, page.sender, ...page.cells.filter((cell) => !cell.isProse)];
  const isAnnounced = countTopic(headings, 'train') > 0 || leg.weight >= PLACE_WEIGHTS.knownStation;
  const isWhole =
    Boolean(leg.arrival) ||
    (leg.weight >= PLACE_WEIGHTS.certain && countPageTopic(page, 'train') > 1);
  return isAnnounced && isWhole && !hasImplausibleTimes(leg) && isAbout(page, leg, 'train');
}

/** Returns the trains of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readTrains(page, usedTokens) {
  const hasTrainNumber = listTokens(page.cells, 'number').some(
    (token) => token.train?.weight === TRAIN_WEIGHTS.certain && !usedTokens.has(token),
  );
  const topicCount = countPageTopic(page, 'train');
  if (!hasTrainNumber && topicCount === 0) return [];
  const mode = {
    type: 'train',
    mergePlace,
    isLeg: (leg) => isTrain(page, leg),
    listPlaces: (cell) => listStationMentions(page, cell),
    scorePlausibility: (leg) => (hasImplausibleTimes(leg) ? -3 : 0),
  };
  const legs = findLegs(page, mode, usedTokens);
  if (legs.length === 0) return [];

  const { coaches, seats } = listTrainSeats(page);
  const coachesByLeg = distributeValues(legs, coaches);
  const seatsByLeg = distributeValues(legs, seats);
  const isBarelyAboutTrains = topicCount < 2 && !page.sender.topics.includes('train');
  const pageOperator = findOperator([page.sender, page.subject, ...page.cells]);
  return legs.map((leg, index) => {
    const nearbyOperator =
      findCarrierField(page, leg) ?? findOperator(listNearbyCells(page, leg.range, 1));
    const isRouteDoubtful =
      leg.isDoubtful ||
      leg.weight < PLACE_WEIGHTS.certain ||
      (!leg.number && (isBarelyAboutTrains || leg.departure.cell.isProse));
    return {
      type: 'train',
      range: leg.range,
      tokens: leg.copies.flatMap((copy) => copy.tokens),
      start: leg.start,
      end: leg.end,
      details: {
        operator: nearbyOperator ?? pageOperator,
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

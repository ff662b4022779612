import { getAirlineOfFlight } from '../../../../domain/airlines.js';
import { listAirportMentions } from '../entities/airportMentions.js';
import { listBaggageAllowances } from '../entities/baggage.js';
import { FLIGHT_WEIGHTS } from '../entities/flightNumbers.js';
import { listAircraftSeats } from '../entities/seats.js';
import { TRAIN_WEIGHTS } from '../entities/trainNumbers.js';
import { findLegs } from '../legs/findLegs.js';
import { getSpanText, listFragments, listTokens } from '../page/spans.js';
import { countPageTopic, listNearbyCells } from '../page/topics.js';
import { listDoubtfulFields } from './doubts.js';
import { chooseAirports, listPlausibleRoutes } from './flightRoutes.js';
import {
  distributeValues,
  findCarrierField,
  findOwnerIndex,
  findServiceNumber,
  isAbout,
} from './legDetails.js';

// Added to the topic score of a leg, for evidence that only a flight has.
const TOPIC_BONUSES = { number: 6, airportCodes: 8 };
// Example: "Skylark Air" or "Air Azul".
const AIRLINE_NAME = /^(?:air [a-z]+|[a-z]+(?: [a-z]+)? (?:air|airlines?|airways))$/i;

function mergePlace(first, second) {
  const candidates = first.candidates.filter((iata) => second.candidates.includes(iata));
  if (candidates.length === 0) return undefined;
  return { candidates, isCode: first.isCode || second.isCode };
}

function isFlight(page, leg) {
  const { origin, destination, number } = leg;
  const flightCount = countPageTopic(page, 'flight');
  // A hotel or a rental desk often notes the flight on which its customer arrives.
  const isSideNote = ['hotel', 'car'].some((topic) => countPageTopic(page, topic) > flightCount);
  if (leg.isLenient && isSideNote) return false;
  if (!origin || !destination)
    return number?.weight >= FLIGHT_WEIGHTS.named && isAbout(page, leg, 'flight');

  const hasCodes = origin.isCode && destination.isCode;
  if (!number) return Boolean(leg.arrival || hasCodes) && isAbout(page, leg, 'flight');
  const isTrainNumberToo = number.source.train?.weight === TRAIN_WEIGHTS.certain;
  const bonus =
    (isTrainNumberToo ? 0 : TOPIC_BONUSES.number * number.weight) +
    (hasCodes ? TOPIC_BONUSES.airportCodes : 0);
  return isAbout(page, leg, 'flight', bonus);
}

/** The mode for `findLegs`. It also collects the page's airport `mentions`. */
function createFlightMode(page) {
  const scoresByKey = new Map();
  const mentions = [];
  return {
    type: 'flight',
    mentions,
    mergePlace,
    isLeg: (leg) => isFlight(page, leg),
    listPlaces(cell) {
      const cellMentions = listAirportMentions(page, cell);
      mentions.push(...cellMentions);
      return cellMentions;
    },
    scorePlausibility({ origin, destination, departure, arrival, startDate }) {
      if (!arrival) return 0;
      const start = { date: startDate?.value ?? page.referenceDate, time: departure.value };
      const key = [origin.candidates, destination.candidates, start.time, arrival.value].join(' ');
      if (!scoresByKey.has(key)) {
        const end = { time: arrival.value };
        const routes = listPlausibleRoutes(origin.candidates, destination.candidates, start, end);
        scoresByKey.set(key, routes.length > 0 ? 1 : -1);
      }
      return scoresByKey.get(key);
    },
  };
}

/** A number beside `leg` that no leg has taken suggests that the legs were cut wrongly. */
function hasStrayNumber(page, legs, leg) {
  const isTaken = ({ flight, cell }) =>
    legs.some(({ number }) => number?.value === flight.value || number?.cell === cell);
  const cells = listNearbyCells(page, leg.range).filter(
    (cell) => !cell.isProse && !cell.isSuperseded,
  );
  const numbers = listTokens(cells, 'number').filter(
    ({ flight, train }) =>
      flight?.weight >= FLIGHT_WEIGHTS.coded && train?.weight !== TRAIN_WEIGHTS.certain,
  );
  const carrier = leg.number?.value?.slice(0, 2);
  return numbers.some((token) => token.flight.value.startsWith(carrier) && !isTaken(token));
}

/** The airline table has each code's present holder, so a different printed name wins. */
function findAirlineName(page, leg, flightNumber) {
  const labelledName = findCarrierField(page, leg);
  if (labelledName) return labelledName;
  const listedName = flightNumber && getAirlineOfFlight(flightNumber)?.name;
  const listedWord = listedName?.split(' ')[0].toLowerCase();
  const isPrinted =
    listedName && [page.sender, ...page.cells].some(({ folded }) => folded.includes(listedWord));
  if (isPrinted) return listedName;
  const names = [...listNearbyCells(page, leg.range), page.sender]
    .flatMap(listFragments)
    .map(getSpanText);
  return names.find((name) => AIRLINE_NAME.test(name)) ?? listedName;
}

/** Returns the flights of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readFlights(page, usedTokens) {
  const hasFlightNumber = listTokens(page.cells, 'number').some((token) => token.flight);
  if (!hasFlightNumber && countPageTopic(page, 'flight') === 0) return [];
  const mode = createFlightMode(page);
  const legs = findLegs(page, mode, usedTokens);
  if (legs.length === 0) return [];

  const seatsByLeg = distributeValues(legs, listAircraftSeats(page));
  const allowances = listBaggageAllowances(page);
  const allowanceOwners = allowances.map((span) => findOwnerIndex(legs, span));
  return legs.map((leg, index) => {
    const number = findServiceNumber(page, legs, leg, 'flight');
    const [origin, destination] = chooseAirports(leg, mode.mentions);
    const allowance = allowances[allowanceOwners.indexOf(index)] ?? allowances[0];
    return {
      type: 'flight',
      range: leg.range,
      tokens: leg.copies.flatMap((copy) => copy.tokens),
      start: { ...leg.start, timeZone: origin.timeZone },
      end: { ...leg.end, timeZone: destination.timeZone },
      details: {
        airline: findAirlineName(page, leg, number?.value),
        flightNumber: number?.value,
        fromIata: origin.iata,
        toIata: destination.iata,
        seats: seatsByLeg[index],
        baggage: allowance?.value,
      },
      doubtfulFields: listDoubtfulFields({
        startAt: leg.isDateDoubtful,
        fromIata: origin.isDoubtful,
        toIata: destination.isDoubtful,
        flightNumber:
          number?.weight <= FLIGHT_WEIGHTS.loose ||
          leg.hasRivalNumber ||
          hasStrayNumber(page, legs, leg),
      }),
    };
  });
}

import { getAirlineOfFlight } from '../../../../domain/airlines.js';
import { isPlausibleFlight } from '../../plausibility.js';
import { findAirport, hasClearFavorite, sortByProminence } from '../entities/airportIndex.js';
import { listAirportMentions } from '../entities/airportMentions.js';
import { listBaggageAllowances } from '../entities/baggage.js';
import { listAircraftSeats } from '../entities/seats.js';
import { findLegs } from '../legs/findLegs.js';
import { getSpanText, listFragments, listTokens } from '../page/spans.js';
import { countPageTopic, listNearbyCells } from '../page/topics.js';
import { listDoubtfulFields } from './doubts.js';
import { distributeValues, findOwnerIndex, findServiceNumber, isAbout } from './legDetails.js';

const MAX_CANDIDATE_COUNT = 4;
const MIN_CERTAIN_PLACE_WEIGHT = 1;
// Example: "Skylark Air" or "Air Azul".
const AIRLINE_NAME = /^(?:air [a-z]+|[a-z]+(?: [a-z]+)? (?:air|airlines?|airways))$/i;

function mergePlace(first, second) {
  const candidates = first.candidates.filter((iata) => second.candidates.includes(iata));
  if (candidates.length === 0) return undefined;
  return { candidates, isCode: first.isCode || second.isCode };
}

function getCurrentCode(iata) {
  return findAirport(iata).successor ?? iata;
}

/** Returns the `{ fromIata, toIata }` pairs that fit the flight time, the likeliest first. */
function listPlausibleRoutes(origins, destinations, start, end) {
  const listLikeliest = (codes) => sortByProminence(codes).slice(0, MAX_CANDIDATE_COUNT);
  return listLikeliest(origins)
    .flatMap((fromIata) => listLikeliest(destinations).map((toIata) => ({ fromIata, toIata })))
    .filter(({ fromIata, toIata }) =>
      isPlausibleFlight({
        fromIata: getCurrentCode(fromIata),
        toIata: getCurrentCode(toIata),
        start,
        end,
      }),
    );
}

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

/** "London" means Heathrow when that is the only London airport that the page names. */
function narrowCandidates(place, mentions) {
  if (!place) return [];
  const named = place.candidates.filter((iata) =>
    mentions.some(({ candidates }) => candidates.length === 1 && candidates[0] === iata),
  );
  return named.length > 0 ? named : place.candidates;
}

function chooseAirports(leg, mentions) {
  const [origins, destinations] = ['origin', 'destination'].map((end) =>
    narrowCandidates(leg[end], mentions),
  );
  const routes = listPlausibleRoutes(origins, destinations, leg.start, leg.end);
  const choose = (field, codes) => {
    const remaining = routes.length > 0 ? routes.map((route) => route[field]) : codes;
    const isCertain = hasClearFavorite(remaining) && leg.weight >= MIN_CERTAIN_PLACE_WEIGHT;
    return {
      iata: routes[0]?.[field] ?? sortByProminence(codes)[0],
      isDoubtful: !isCertain || leg.isDoubtful,
    };
  };
  return { from: choose('fromIata', origins), to: choose('toIata', destinations) };
}

function isFlight(page, leg) {
  const hasCodes = leg.origin?.isCode && leg.destination?.isCode;
  const hasRoute = leg.origin && leg.destination;
  const hasOwnNumber = leg.number && leg.number.source.train?.weight !== 1;
  if (!hasRoute && !(leg.number?.weight >= 0.8 && countPageTopic(page, 'flight') > 0)) return false;
  if (!leg.number && !(leg.arrival || hasCodes)) return false;
  const bonus = (hasOwnNumber ? 6 * leg.number.weight : 0) + (hasCodes && leg.number ? 8 : 0);
  return isAbout(page, leg, 'flight', hasRoute ? bonus : 0);
}

/** The airline table has each code's present holder, so a name printed beside the leg wins. */
function findAirlineName(page, leg, flightNumber) {
  const listedName = flightNumber && getAirlineOfFlight(flightNumber)?.name;
  const listedWord = listedName?.split(' ')[0].toLowerCase();
  const isListedNamePrinted = [page.sender, ...page.cells].some(({ folded }) =>
    folded.includes(listedWord),
  );
  if (isListedNamePrinted) return listedName;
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
  return legs.map((leg, index) => {
    const number = findServiceNumber(page, legs, leg, 'flight');
    const { from, to } = chooseAirports(leg, mode.mentions);
    const allowance =
      allowances.find((span) => findOwnerIndex(legs, span) === index) ?? allowances[0];
    return {
      type: 'flight',
      range: leg.range,
      tokens: leg.copies.flatMap((copy) => copy.tokens),
      start: { ...leg.start, timeZone: findAirport(from.iata)?.timeZone },
      end: { ...leg.end, timeZone: findAirport(to.iata)?.timeZone },
      details: {
        airline: findAirlineName(page, leg, number?.value),
        flightNumber: number?.value,
        fromIata: from.iata,
        toIata: to.iata,
        seats: seatsByLeg[index],
        baggage: allowance?.value,
      },
      doubtfulFields: listDoubtfulFields({
        startAt: leg.isDateDoubtful,
        fromIata: from.isDoubtful,
        toIata: to.isDoubtful,
        flightNumber: number?.weight < 0.6,
      }),
    };
  });
}

// Settles which airports the places of a flight mean, using its duration and the rest of the page.
import { isPlausibleFlight } from '../../plausibility.js';
import { findAirport, hasClearFavorite, sortByProminence } from '../entities/airportIndex.js';

const MAX_CANDIDATE_COUNT = 4;
// Without an arrival time, no flight duration backs the airports.
const MIN_CERTAIN_PLACE_WEIGHTS = { withArrival: 1, withoutArrival: 2 };

function getCurrentCode(iata) {
  return findAirport(iata).successor ?? iata;
}

/** Returns the `[origin, destination]` codes that fit the flight time, the likeliest first. */
export function listPlausibleRoutes(origins, destinations, start, end) {
  const listLikeliest = (codes) => sortByProminence(codes).slice(0, MAX_CANDIDATE_COUNT);
  return listLikeliest(origins)
    .flatMap((origin) => listLikeliest(destinations).map((destination) => [origin, destination]))
    .filter((route) => {
      const [fromIata, toIata] = route.map(getCurrentCode);
      return isPlausibleFlight({ fromIata, toIata, start, end });
    });
}

/** "London" means Heathrow when that is the only London airport that the page names. */
function narrowCandidates(place, mentions) {
  if (!place) return [];
  const named = place.candidates.filter((iata) =>
    mentions.some(({ candidates }) => candidates.length === 1 && candidates[0] === iata),
  );
  return named.length > 0 ? named : place.candidates;
}

/** Returns `{ iata, timeZone, isDoubtful }` for the origin and for the destination of `leg`. */
export function chooseAirports(leg, mentions) {
  const ends = [leg.origin, leg.destination].map((place) => narrowCandidates(place, mentions));
  const routes = listPlausibleRoutes(...ends, leg.start, leg.end);
  const minWeight = MIN_CERTAIN_PLACE_WEIGHTS[leg.arrival ? 'withArrival' : 'withoutArrival'];
  const isRouteCertain = leg.weight >= minWeight && !leg.isDoubtful;
  return ends.map((candidates, index) => {
    const codes =
      routes.length > 0 ? routes.map((route) => route[index]) : sortByProminence(candidates);
    const [iata] = codes;
    const isDoubtful = !isRouteCertain || !hasClearFavorite(codes);
    return { iata, timeZone: findAirport(iata)?.timeZone, isDoubtful };
  });
}

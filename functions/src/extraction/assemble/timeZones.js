import { findAddressTimeZone } from '../places/addressTimeZone.js';
import { findStation } from '../places/stations.js';
import { findAirport } from '../text/entities/airportIndex.js';

function findFirstTimeZone(addresses) {
  for (const address of addresses.filter(Boolean)) {
    const timeZone = findAddressTimeZone(address);
    if (timeZone) return timeZone;
  }
  return null;
}

function findStationTimeZone(name) {
  return name && (findStation(name)?.timeZone ?? findAddressTimeZone(name));
}

// Each returns the zones at the start and at the end of a booking.
const TIME_ZONE_FINDERS = {
  flight: ({ details }) =>
    [details.fromIata, details.toIata].map((iata) => findAirport(iata)?.timeZone),
  hotel: ({ details, locationHints }) => [
    findFirstTimeZone([details.address, ...locationHints, details.name]),
  ],
  train: ({ details, locationHints }) => [
    findFirstTimeZone(locationHints) ?? findStationTimeZone(details.fromStation),
    findStationTimeZone(details.toStation),
  ],
  car: ({ details, locationHints }) => [
    findFirstTimeZone([...locationHints, details.pickupPlace]),
    findFirstTimeZone([details.dropoffPlace]),
  ],
};

/**
 * Returns `{ start, end }`, the zones of the draft's locations, each null when unknown. A ground
 * booking with one known zone takes it for both ends.
 */
export function findLocationTimeZones(draft) {
  const [start, end] = TIME_ZONE_FINDERS[draft.type](draft);
  if (draft.type === 'flight') return { start: start ?? null, end: end ?? null };
  return { start: start ?? end ?? null, end: end ?? start ?? null };
}

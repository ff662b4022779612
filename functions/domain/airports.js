import airportRows from '../data/airports.json' with { type: 'json' };

let airportsByIata;

function getAirportsByIata() {
  airportsByIata ??= new Map(
    airportRows.map(
      ([iata, name, city, municipality, countryIso2, timeZone, latitude, longitude, rank]) => [
        iata,
        { iata, name, city, municipality, countryIso2, timeZone, latitude, longitude, rank },
      ],
    ),
  );
  return airportsByIata;
}

/**
 * Returns the airport for an IATA code, or undefined. `rank` is 3 for a large airport down to 0 for
 * one without scheduled service. `municipality` is empty where it equals `city`.
 */
export function getAirport(iata) {
  return getAirportsByIata().get(iata);
}

export function listAirports() {
  return [...getAirportsByIata().values()];
}

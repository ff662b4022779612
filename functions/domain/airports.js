import airportRows from '../data/airports.json' with { type: 'json' };

let airportsByIata;

function parseAirportRow(row) {
  const [iata, name, city, municipality, countryIso2, timeZone, ...numbers] = row.split('|');
  const [latitude, longitude, rank] = numbers.map(Number);
  return { iata, name, city, municipality, countryIso2, timeZone, latitude, longitude, rank };
}

function getAirportsByIata() {
  airportsByIata ??= new Map(
    airportRows.map(parseAirportRow).map((airport) => [airport.iata, airport]),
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

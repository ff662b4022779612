import airlineRows from '../data/airlines.json' with { type: 'json' };

// Example: "TP1351", "U28714" or "EZY871". A three-character carrier code is all letters.
const CARRIER_AND_NUMBER = /^([A-Z]{3}|[A-Z0-9]{2})(\d{1,4})$/;
const SEPARATORS = /[\s-]/g;

export const AIRLINES = airlineRows.map(([iata, icao, name]) => ({ iata, icao, name }));

const airlinesByCode = new Map(
  AIRLINES.flatMap((airline) => [
    [airline.iata, airline],
    [airline.icao, airline],
  ]).filter(([code]) => code),
);

/** Returns the airline for an IATA or ICAO code, or undefined. */
export function getAirline(code) {
  return airlinesByCode.get(code);
}

/** "tp 1351" → "TP1351". */
export function normalizeFlightNumber(text) {
  return text.toUpperCase().replace(SEPARATORS, '');
}

/** "TP1351" → "TP 1351". */
export function formatFlightNumber(flightNumber) {
  return flightNumber.replace(CARRIER_AND_NUMBER, '$1 $2');
}

export function getAirlineOfFlight(flightNumber) {
  return getAirline(CARRIER_AND_NUMBER.exec(normalizeFlightNumber(flightNumber))?.[1]);
}

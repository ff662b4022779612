// Usage: node scripts/referenceData/buildFlightTables.js <inputDirectory>
import { getInputDirectory, readCsv, writeTable } from './files.js';

const RANK_BY_AIRPORT_TYPE = { large_airport: 3, medium_airport: 2 };
const RESERVATION_SYSTEM_TYPE = 'G';

function roundCoordinate(text) {
  return Math.round(Number(text) * 100) / 100;
}

/** One string per airport takes half the Hermes bytecode of an array. */
function toAirportRow(airport) {
  return [
    airport.iata,
    airport.name,
    airport.city || airport.municipality,
    airport.municipality === airport.city ? '' : airport.municipality,
    airport.country_iso2,
    airport.time_zone,
    roundCoordinate(airport.latitude),
    roundCoordinate(airport.longitude),
    airport.scheduled_service === 'yes' ? (RANK_BY_AIRPORT_TYPE[airport.type] ?? 1) : 0,
  ].join('|');
}

/** Leaves out airstrips, heliports and seaplane bases that have no scheduled service. */
function isTicketedAirport({ scheduled_service: scheduledService, type }) {
  return scheduledService === 'yes' || type === 'former_code' || type in RANK_BY_AIRPORT_TYPE;
}

/** Where two carriers share a code, the input lists the busier one first. */
function listAirlineRows(airlines) {
  const rowsByCode = new Map();
  for (const { iata, icao, name, type } of airlines) {
    if (type !== RESERVATION_SYSTEM_TYPE && !rowsByCode.has(iata))
      rowsByCode.set(iata, [iata, icao, name]);
  }
  return [...rowsByCode.values()];
}

const inputDirectory = getInputDirectory();
const airports = readCsv(inputDirectory, 'airports.csv').filter(isTicketedAirport);
writeTable('functions/data/airports.json', airports.map(toAirportRow));
writeTable(
  'functions/data/airlines.json',
  listAirlineRows(readCsv(inputDirectory, 'airlines.csv')),
);

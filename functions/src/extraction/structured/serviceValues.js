import { AIRLINES, normalizeFlightNumber } from '../../../domain/airlines.js';
import { getComparisonKey } from '../../../domain/text.js';

// Example: "0482", "ZY0482", "EZY482" or "482A".
const FLIGHT_DESIGNATOR =
  /^(?<carrier>[A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])??0*(?<number>[1-9]\d{0,3})[A-Z]?$/;
// Example: "00" in "007C".
const LEADING_ZEROS = /^0+(?=\d)/;
// Example: "12A, 12B" or "61 62".
const SEAT = /\b\d{1,3}(?: ?[A-Z]\b)?/gi;

/**
 * Joins a flight number with its carrier: ("0482", { carrierCode: "ZY" }) → "ZY482". Returns
 * undefined when `text` is no flight number or no carrier is known. An ICAO code stays as printed.
 */
export function buildFlightNumber(text, { carrierCode, airlineName } = {}) {
  const designator = normalizeFlightNumber(text ?? '');
  const code = carrierCode?.toUpperCase();
  // Some vendors repeat the carrier: "ZY ZY482".
  const bare =
    code && designator.startsWith(code + code) ? designator.slice(code.length) : designator;
  const groups = FLIGHT_DESIGNATOR.exec(bare)?.groups;
  const nameKey = airlineName && getComparisonKey(airlineName);
  const findByName = () => AIRLINES.find(({ name }) => getComparisonKey(name) === nameKey)?.iata;
  const carrier = groups && (groups.carrier ?? code ?? (nameKey && findByName()));
  return carrier ? `${carrier}${groups.number}` : undefined;
}

/** "007C, 07D" → ["7C", "7D"]. Placeholders such as "GATE", "INF" or "000" give none. */
export function parseSeats(text) {
  return (text?.match(SEAT) ?? [])
    .map((seat) => seat.replace(' ', '').replace(LEADING_ZEROS, '').toUpperCase())
    .filter((seat) => !seat.startsWith('0'));
}

// The row layouts that src/data/embassies.js reads.
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { listAirports } from '../../../functions/domain/airports.js';
import { COORDINATE_SCALE } from '../../../functions/domain/emergency.js';
import { getDistanceKilometers } from './missions.js';
import { SOURCES } from './sources.js';

const MAX_AIRPORT_DISTANCE_KILOMETERS = 40;
const MIN_AIRPORT_RANK = 2;

// A name that the app cannot compose from the kind. Example: "Taipei Representative Office".
const DISTINCTIVE_NAME = /\b(office|mission|delegation|institute|nunciature|interests)\b/i;
// Example: the "Address:" of "Address:, 28 Main Street".
const ADDRESS_LABEL = /^(\w+ )?Address:/i;
const LATIN_TEXT = /^[\p{Script=Latin}\P{L}]+$/u;

const majorAirports = listAirports().filter(({ rank }) => rank >= MIN_AIRPORT_RANK);

/** The row's city if an English speaker can read it, else the city of the nearest airport. */
function describeLocality(row) {
  if (LATIN_TEXT.test(row.city)) return row.city;
  const [nearest] = majorAirports
    .filter(({ countryIso2 }) => countryIso2 === row.listed_for_iso2)
    .map((airport) => ({ city: airport.city, distance: getDistanceKilometers(row, airport) }))
    .filter(({ distance }) => distance <= MAX_AIRPORT_DISTANCE_KILOMETERS)
    .sort((first, second) => first.distance - second.distance);
  return nearest ? `${nearest.city} area` : row.city;
}

/** Adds spaces to an E.164 number. One whose digits the library would change is left as it is. */
function formatPhone(e164) {
  const grouped = e164 && parsePhoneNumberWithError(e164).formatInternational();
  return grouped.replaceAll(' ', '') === e164 ? grouped : e164;
}

/** Drops a leading label, and empty or repeated parts. */
function cleanAddress(address) {
  const parts = address
    .replace(ADDRESS_LABEL, '')
    .split(',')
    .map((part) => part.trim());
  return parts.filter((part, index) => part && part !== parts[index - 1]).join(', ');
}

function toScaledCoordinate(text) {
  return text ? Math.round(Number(text) * COORDINATE_SCALE) : null;
}

export function toGovernmentRow(row) {
  const hasCityInName = row.name.includes(row.city);
  return [
    row.listed_for_iso2,
    row.sending_iso2,
    row.kind,
    hasCityInName ? row.name : `${row.name}, ${row.city}`,
    formatPhone(row.phone_e164),
    row.phone_region,
    formatPhone(row.emergency_phone_e164),
    cleanAddress(row.address),
    row.as_of,
    SOURCES[row.source].name,
  ];
}

export function toMappedRow(row) {
  return [
    row.listed_for_iso2,
    row.sending_iso2,
    row.kind,
    describeLocality(row),
    formatPhone(row.phone_e164),
    toScaledCoordinate(row.latitude),
    toScaledCoordinate(row.longitude),
    ...(DISTINCTIVE_NAME.test(row.name) ? [row.name] : []),
  ];
}

export function toHotline(row) {
  return {
    forNationality: row.sending_iso2,
    name: row.name,
    phone: formatPhone(row.phone_e164),
    isAlwaysOpen: row.stated_24_hours === 'yes',
    verifiedAt: row.as_of,
    isVerified: true,
    sources: [new URL(row.source_url).hostname.replace(/^www\./, '')],
  };
}

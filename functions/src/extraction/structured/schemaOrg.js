// Turns schema.org reservations into drafts. It also reads the older names of Gmail's markup.
import { createDraft, markDoubtful } from '../draft.js';
import { PART_LIMITS } from '../problems.js';
import { readBoardingPass } from './boardingPass.js';
import { parseIsoMoment } from './isoMoment.js';
import { getText, getTypeName, isItem, listValues, toText } from './schemaItem.js';
import { buildFlightNumber, parseSeats } from './serviceValues.js';
import { findAirportCode, formatTravelerName } from './textValues.js';

const MAX_SEARCH_DEPTH = 12;
const ADDRESS_PARTS = ['streetAddress', 'postalCode', 'addressLocality', 'addressRegion'];
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
// Example: "PT".
const COUNTRY_CODE = /^[A-Z]{2}$/;
// Example: "http://schema.org/ReservationCancelled".
const CANCELLED_STATUS = /cancell?ed$/i;
// Example: "http://schema.org/ReservationPending".
const UNCONFIRMED_STATUS = /(?:pending|hold)$/i;
// Example: "aztecCode:M1SILVA/ANA".
const TICKET_TOKEN =
  /^(?<format>aztec|qr|pdf417|datamatrix|barcode128)(?:code|bin)?:(?<payload>.+)$/is;

function formatAddress(location) {
  const [address] = listValues(location, 'address');
  if (!isItem(address)) return toText(address);
  const country = getText(address, 'addressCountry') ?? '';
  const countryName = COUNTRY_CODE.test(country) ? COUNTRY_NAMES.of(country) : country;
  const parts = [...ADDRESS_PARTS.map((part) => getText(address, part)), countryName];
  return [...new Set(parts.filter(Boolean))].join(', ');
}

function listSeats(reservation) {
  const ticketedSeats = listValues(reservation, 'reservedTicket.ticketedSeat').map((seat) => {
    const number = isItem(seat) ? getText(seat, 'seatNumber') : toText(seat);
    // A row matters only beside a bare letter, as in row "12", seat "A".
    return parseSeats(number).length > 0
      ? number
      : `${getText(seat, 'seatRow') ?? ''}${number ?? ''}`;
  });
  return [...listValues(reservation, 'airplaneSeat').map(toText), ...ticketedSeats].flatMap(
    parseSeats,
  );
}

function readAirport(flight, property) {
  const code = getText(flight, `${property}.iataCode`)?.toUpperCase();
  return findAirportCode(code, getText(flight, property));
}

function readFlight(reservation, flight, getMoment) {
  const from = readAirport(flight, 'departureAirport');
  const to = readAirport(flight, 'arrivalAirport');
  const airlineName = getText(flight, 'airline', 'provider', 'carrier', 'seller');
  const carrierCode = getText(flight, 'airline.iataCode', 'provider.iataCode', 'carrier.iataCode');
  return {
    start: getMoment(flight, 'departureTime'),
    end: getMoment(flight, 'arrivalTime'),
    doubtfulFields: [from.isDoubtful && 'fromIata', to.isDoubtful && 'toIata'].filter(Boolean),
    details: {
      airline: airlineName === carrierCode ? null : airlineName,
      flightNumber: buildFlightNumber(getText(flight, 'flightNumber'), {
        carrierCode,
        airlineName,
      }),
      fromIata: from.iata,
      toIata: to.iata,
      seats: listSeats(reservation),
    },
  };
}

function readStay(reservation, lodging, getMoment) {
  const getStayMoment = (...paths) => {
    const moment = getMoment(reservation, ...paths);
    // Midnight stands for a date without a time.
    return moment.time === '00:00' ? { date: moment.date } : moment;
  };
  return {
    start: getStayMoment('checkinDate', 'checkinTime', 'reservationFor.checkinTime'),
    end: getStayMoment('checkoutDate', 'checkoutTime', 'reservationFor.checkoutTime'),
    details: { name: toText(lodging), address: formatAddress(lodging) },
  };
}

function readTrain(reservation, trip, getMoment) {
  return {
    start: getMoment(trip, 'departureTime'),
    end: getMoment(trip, 'arrivalTime'),
    locationHints: listValues(trip, 'departureStation').map(formatAddress).filter(Boolean),
    details: {
      operator: getText(trip, 'trainCompany', 'provider') ?? getText(reservation, 'provider'),
      trainNumber: getText(trip, 'trainNumber', 'trainCode'),
      fromStation: getText(trip, 'departureStation'),
      toStation: getText(trip, 'arrivalStation'),
      coach: getText(reservation, 'reservedTicket.ticketedSeat.seatSection'),
      seats: listSeats(reservation),
    },
  };
}

function readRental(reservation, car, getMoment) {
  const [pickup] = listValues(reservation, 'pickupLocation');
  const [dropoff] = listValues(reservation, 'dropoffLocation');
  return {
    start: getMoment(reservation, 'pickupTime'),
    end: getMoment(reservation, 'dropoffTime'),
    locationHints: [formatAddress(pickup)].filter(Boolean),
    details: {
      company: getText(car, 'rentalCompany') ?? getText(reservation, 'provider', 'rentalCompany'),
      pickupPlace: toText(pickup) ?? formatAddress(pickup),
      dropoffPlace: toText(dropoff) ?? formatAddress(dropoff),
    },
  };
}

const READERS_BY_TYPE_NAME = new Map([
  ['flightreservation', { type: 'flight', read: readFlight }],
  ['lodgingreservation', { type: 'hotel', read: readStay }],
  ['trainreservation', { type: 'train', read: readTrain }],
  ['rentalcarreservation', { type: 'car', read: readRental }],
]);

function listTravelers(reservation) {
  const getName = (person) =>
    toText(person) ??
    ['givenName', 'familyName'].flatMap((part) => getText(person, part) ?? []).join(' ');
  const namesByPath = ['reservedTicket.underName', 'underName', 'reservationFor.underName'].map(
    (path) => listValues(reservation, path).map(getName).filter(Boolean),
  );
  return (namesByPath.find((names) => names.length > 0) ?? []).map(formatTravelerName);
}

function listBarcodes(reservation, travelers) {
  const traveler = travelers.length === 1 ? travelers[0] : null;
  return ['ticketToken', 'reservedTicket.ticketToken']
    .flatMap((path) => listValues(reservation, path))
    .flatMap((token) => (typeof token === 'string' && TICKET_TOKEN.exec(token)?.groups) || [])
    .map(({ format, payload }) => ({
      format: format.toLowerCase().replace('bar', ''),
      payload,
      traveler,
    }));
}

function readReservation({ item, packageCode }, referenceDate) {
  const { type, read } = READERS_BY_TYPE_NAME.get(getTypeName(item));
  const getMoment = (owner, ...paths) => {
    const moments = paths.map((path) => parseIsoMoment(getText(owner, path), referenceDate));
    // A date and its time may come in separate properties.
    return { ...moments.find(({ time }) => time), date: moments.find(({ date }) => date)?.date };
  };
  const status = getText(item, 'reservationStatus') ?? '';
  const travelers = listTravelers(item);
  const barcodes = listBarcodes(item, travelers);
  const subjects = listValues(item, 'reservationFor');
  const drafts = (subjects.length > 0 ? subjects : [{}]).map((subject) => {
    const draft = createDraft(type, {
      ...read(item, subject, getMoment),
      source: 'markup',
      confirmationCode:
        getText(item, 'reservationNumber', 'reservationId', 'confirmationNumber') ?? packageCode,
      isCancelled: CANCELLED_STATUS.test(status),
      travelers,
      barcodes,
    });
    return UNCONFIRMED_STATUS.test(status) ? markDoubtful(draft, 'confirmationCode') : draft;
  });
  return [...drafts, ...barcodes.flatMap((barcode) => readBoardingPass(barcode, referenceDate))];
}

/** Reservations may sit in a list, a `@graph`, a package or a message, or inside one another. */
function listReservations(value, packageCode, depth) {
  if (!isItem(value) || depth > MAX_SEARCH_DEPTH) return [];
  const code = getText(value, 'reservationNumber', 'reservationId') ?? packageCode;
  const nested = Object.values(value).flatMap((child) => listReservations(child, code, depth + 1));
  const isReservation = READERS_BY_TYPE_NAME.has(getTypeName(value));
  return isReservation ? [{ item: value, packageCode }, ...nested] : nested;
}

/** Returns a draft for each flight, lodging, train and rental car reservation in `items`. */
export function readSchemaOrgDrafts(items, referenceDate) {
  return listReservations(items, undefined, 0)
    .slice(0, PART_LIMITS.drafts)
    .flatMap((reservation) => readReservation(reservation, referenceDate));
}

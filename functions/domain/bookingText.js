// Display text for a booking, shared by the timeline, Up next, the detail screen and warnings.
import { formatFlightNumber } from './airlines.js';
import { getAirport } from './airports.js';
import { buildDefaultTitle } from './booking.js';
import { formatCount } from './text.js';
import { getDaysBetween } from './time.js';

/** What happens at each end of a booking, by type. */
export const ENDPOINT_NAMES = {
  flight: { start: 'Departure', end: 'Arrival' },
  train: { start: 'Departure', end: 'Arrival' },
  hotel: { start: 'Check-in', end: 'Check-out' },
  car: { start: 'Pick-up', end: 'Drop-off' },
};

/** Joins the `facts` that are present with a middle dot. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}

/** The title if the user wrote it, and otherwise null. */
export function getCustomTitle(booking) {
  return booking.title === buildDefaultTitle(booking) ? null : booking.title;
}

/** "TP 1351" or "AP 133"; empty without a number. */
export function formatServiceNumber({ details }) {
  return details.flightNumber
    ? formatFlightNumber(details.flightNumber)
    : (details.trainNumber ?? '');
}

/** "TAP Air Portugal · TP 1351" or "CP · AP 133". */
export function formatService(booking) {
  const { airline, operator } = booking.details;
  return joinFacts(airline ?? operator, formatServiceNumber(booking));
}

/** The city or station at the `side`, "start" or "end", of a flight or train; or null. */
export function getStopName({ details }, side) {
  const iata = side === 'start' ? details.fromIata : details.toIata;
  const station = side === 'start' ? details.fromStation : details.toStation;
  return getAirport(iata)?.city || iata || station || null;
}

/** The address of a stay, or the place at the `side` of a rental; or null. */
export function getStreetAddress({ details }, side) {
  return details.address ?? (side === 'start' ? details.pickupPlace : details.dropoffPlace) ?? null;
}

/** "Coach 4 · Seats 61, 62"; empty without either. */
export function formatSeating({ details: { coach, seats } }) {
  return joinFacts(
    coach && `Coach ${coach}`,
    seats.length > 0 && `${seats.length === 1 ? 'Seat' : 'Seats'} ${seats.join(', ')}`,
  );
}

/** "3 nights", or null if the stay lacks a date or its dates are out of order. */
export function formatStayLength({ details: { checkIn, checkOut } }) {
  const nightCount = checkIn && checkOut ? getDaysBetween(checkIn, checkOut) : 0;
  return nightCount > 0 ? formatCount(nightCount, 'night') : null;
}

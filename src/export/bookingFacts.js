// What an export says about a booking. Both exports read private fields only through this module.
import { getAirport } from '../../functions/domain/airports.js';
import { formatService } from '../../functions/domain/bookingText.js';
import { formatTravelerName } from '../../functions/domain/travelers.js';

/** Exports go to people outside the trip, so each private field is left out until switched on. */
export const DEFAULT_EXPORT_OPTIONS = {
  includesCodes: false,
  includesNames: false,
  includesNotes: false,
};

function describeAirport(iata) {
  const airport = getAirport(iata);
  return airport ? `${airport.name} (${iata})` : iata;
}

/** Where a booking starts and ends, as `{ origin, destination }`. Either may be null. */
export function getBookingLocations({ type, details }) {
  if (type === 'flight')
    return {
      origin: describeAirport(details.fromIata),
      destination: describeAirport(details.toIata),
    };
  if (type === 'train') return { origin: details.fromStation, destination: details.toStation };
  if (type === 'car')
    return {
      origin: details.pickupPlace,
      destination: details.dropoffPlace ?? details.pickupPlace,
    };
  return { origin: details.address, destination: details.address };
}

/** The `{ label, text }` pairs of a booking, other than its times and locations. */
export function listBookingFacts(booking, options) {
  const { type, details, confirmationCode, travelers, notes } = booking;
  const facts = {
    [type === 'flight' ? 'Flight' : 'Train']: formatService(booking),
    Coach: details.coach,
    Seats: details.seats?.join(', '),
    Baggage: details.baggage,
    Confirmation: options.includesCodes && confirmationCode,
    Travelers: options.includesNames && travelers.map(formatTravelerName).join(', '),
    Notes: options.includesNotes && notes,
  };
  return Object.entries(facts)
    .filter(([, text]) => text)
    .map(([label, text]) => ({ label, text }));
}

/** Unconfirmed bookings are left out, since a reader could not tell a guess from a fact. */
export function isExportable({ reviewState, startAt }) {
  return reviewState === 'confirmed' && Boolean(startAt);
}

import { findTravelerMember, formatTravelerName } from '../../../functions/domain/travelers.js';

const PASS_NAMES_BY_TYPE = {
  flight: 'Boarding pass',
  train: 'Ticket',
  hotel: 'Voucher',
  car: 'Voucher',
};

export function getPassName({ type }) {
  return PASS_NAMES_BY_TYPE[type];
}

/**
 * The seat that an IATA boarding pass gives for this leg, else all of the booking's seats.
 * Example: "012A" in "LHRLISTP 1351 123Y012A" (route, carrier, number, day of year, cabin, seat).
 */
function listSeats({ payload }, { fromIata, toIata, seats = [] }) {
  const seat = new RegExp(`${fromIata}${toIata}.{8}\\d{3}[A-Z]0*(\\d{1,3}[A-Z])`).exec(
    payload,
  )?.[1];
  return seat ? [seat] : seats;
}

/** One `{ barcode, travelerName, seats }` for each barcode of `booking`, the user's own first. */
export function listPasses({ members, userId }, { barcodes = [], details }) {
  const isOwn = ({ traveler }) =>
    Boolean(traveler) && findTravelerMember(traveler, members)?.userId === userId;
  return [...barcodes.filter(isOwn), ...barcodes.filter((barcode) => !isOwn(barcode))].map(
    (barcode) => ({
      barcode,
      seats: listSeats(barcode, details),
      travelerName: barcode.traveler && formatTravelerName(barcode.traveler),
    }),
  );
}

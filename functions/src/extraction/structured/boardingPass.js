// IATA bar-coded boarding passes (BCBP, Resolution 792). They hold a day of the year, but no time.
import { decode } from 'bcbp';
import { getDayOfYear } from 'date-fns';
import { addDays, getDaysBetween } from '../../../domain/time.js';
import { createDraft } from '../draft.js';
import { buildFlightNumber, parseSeats } from './serviceValues.js';
import { formatTravelerName } from './textValues.js';

// The mandatory items of the first leg, which the decoder does not validate.
// Example: "M1SILVA/ANA           EK7QX2M LISFRAZZ 0021 129Y012A0007 100".
const MANDATORY_ITEMS =
  /^M[1-4].{20}[A-Z ][A-Z\d ]{7}[A-Z]{6}[A-Z\d ]{3}[\d ]{4}[A-Z\d ][\d ]{2}\d/;
// Example: "MRS" in "SILVA/ANAMRS".
const JOINED_TITLE = /(?<=\/.{3,20})(MRS?|MS|MISS|MSTR)$/;
// Example: "1PC", "20K" or "40L".
const BAGGAGE_ALLOWANCE = /^0*(?<amount>[1-9]\d?) ?(?<unit>PC|K|L)$/;
const BAGGAGE_UNITS = { PC: 'PC', K: ' kg', L: ' lb' };
// A pass is shown up to this long after its flight, or else is for a flight to come.
const MAX_PAST_DAY_COUNT = 120;
const MAX_ISSUE_AGE_DAY_COUNT = 3 * 366;

export function isBoardingPass({ payload }) {
  return MANDATORY_ITEMS.test(payload);
}

function toDate(utcDate) {
  return utcDate?.toJSON()?.slice(0, 10);
}

/** The decoder takes the year from the date of issue, which some passes lack or fill with zeros. */
function resolveFlightDate(leg, issueDate, referenceDate) {
  const decodedDate = toDate(leg.flightDate);
  if (!decodedDate) return null;
  const issueAge = getDaysBetween(issueDate, referenceDate);
  if (issueAge >= -1 && issueAge <= MAX_ISSUE_AGE_DAY_COUNT) return decodedDate;

  const dayOfYear = getDayOfYear(`${decodedDate}T12:00`);
  const referenceYear = Number(referenceDate.slice(0, 4));
  return [-1, 0, 1]
    .map((yearOffset) => addDays(`${referenceYear + yearOffset}-01-01`, dayOfYear - 1))
    .find((date) => getDaysBetween(date, referenceDate) <= MAX_PAST_DAY_COUNT);
}

function formatBaggage(allowance = '') {
  const groups = BAGGAGE_ALLOWANCE.exec(allowance)?.groups;
  return groups && `${groups.amount}${BAGGAGE_UNITS[groups.unit]}`;
}

/** Returns a draft for each leg of `barcode`, or none when it is not a boarding pass. */
export function readBoardingPass(barcode, referenceDate) {
  if (!isBoardingPass(barcode)) return [];
  const { data } = decode(barcode.payload, Number(referenceDate.slice(0, 4)));
  const traveler =
    data.passengerName && formatTravelerName(data.passengerName.replace(JOINED_TITLE, ' $1'));
  return data.legs
    .filter((leg) => leg.departureAirport && leg.arrivalAirport)
    .map((leg) =>
      createDraft('flight', {
        source: 'barcode',
        confirmationCode: leg.operatingCarrierPNR?.trim(),
        travelers: traveler ? [traveler] : [],
        barcodes: [{ format: barcode.format, payload: barcode.payload, traveler }],
        start: { date: resolveFlightDate(leg, toDate(data.issuanceDate), referenceDate) },
        details: {
          flightNumber: buildFlightNumber(leg.flightNumber, {
            carrierCode: leg.operatingCarrierDesignator,
          }),
          fromIata: leg.departureAirport,
          toIata: leg.arrivalAirport,
          seats: parseSeats(leg.seatNumber),
          baggage: formatBaggage(leg.freeBaggageAllowance),
        },
      }),
    );
}

// Turns a Wallet pass into drafts, from its semantic tags, its fields and its barcode.
import { attachBarcodes, createDraft, markDoubtful } from '../draft.js';
import { findStation } from '../places/stations.js';
import { readTextDrafts } from '../text/index.js';
import { readBoardingPass } from './boardingPass.js';
import { parseIsoMoment } from './isoMoment.js';
import { layoutPassFields, listPassFields } from './passFields.js';
import { getText, listValues } from './schemaItem.js';
import { buildFlightNumber, parseSeats } from './serviceValues.js';
import { createLine, findAirportCode, formatTravelerName, isLabel } from './textValues.js';

const TYPES_BY_TRANSIT_TYPE = new Map([
  ['PKTransitTypeAir', 'flight'],
  ['PKTransitTypeTrain', 'train'],
]);
const BARCODE_FORMAT_PREFIX = 'pkbarcodeformat';
// Example: "7".
const DIGIT = /\d/;

function readBarcode(pass) {
  const [barcode] = [...listValues(pass, 'barcodes'), ...listValues(pass, 'barcode')];
  if (typeof barcode?.message !== 'string') return undefined;
  const isUtf8 = getText(barcode, 'messageEncoding')?.toLowerCase() === 'utf-8';
  return {
    format: getText(barcode, 'format')?.toLowerCase().replace(BARCODE_FORMAT_PREFIX, ''),
    payload: isUtf8 ? Buffer.from(barcode.message).toString('latin1') : barcode.message,
  };
}

function findValue(fields, kind, isAccepted = Boolean) {
  const isMatch = ({ kinds, value }) =>
    kinds.includes(kind) && kinds.every((other) => other !== 'unrelatedTime') && isAccepted(value);
  return fields.find(isMatch)?.value;
}

function hasDigit(text) {
  return DIGIT.test(text);
}

/** Finds the departure or arrival. A primary field may show it under the station's name. */
function findMoment(fields, kind, primaryField) {
  const candidates = fields.filter(
    (field) =>
      field === primaryField ||
      (field.kinds.includes(kind) && !field.kinds.includes('unrelatedTime')),
  );
  const moments = candidates.map((field) => field.moment);
  const timed = moments.find(({ time }) => time);
  return { ...timed, date: timed?.date ?? moments.find(({ date }) => date)?.date };
}

function readSchedule(pass, fields, primaryFields, referenceDate) {
  const getTag = (...paths) => parseIsoMoment(getText(pass, ...paths), referenceDate);
  const [start, end] = ['Departure', 'Arrival'].map((name, index) => {
    const tag = getTag(`semantics.current${name}Date`, `semantics.original${name}Date`);
    return tag.date ? tag : findMoment(fields, name.toLowerCase(), primaryFields[index]);
  });
  const relevant = getTag('relevantDate', 'relevantDates.date', 'relevantDates.startDate');
  const dateField = fields.find(({ section, moment }) => section !== 'backFields' && moment.date);
  start.date ??= dateField?.moment.date ?? relevant.date;
  // The relevant date is the departure on some passes and the boarding time on others.
  if (!start.time && relevant.time) return { start: relevant, end, doubtfulFields: ['startTime'] };
  return { start, end, doubtfulFields: [] };
}

function readSeats(pass, fields) {
  const tagged = listValues(pass, 'semantics.seats').map(
    (seat) => `${getText(seat, 'seatRow') ?? ''}${getText(seat, 'seatNumber') ?? ''}`,
  );
  return parseSeats(tagged.join(', ') || findValue(fields, 'seat', hasDigit));
}

function readFlightDetails(pass, fields, primaryFields) {
  const [from, to] = ['departure', 'destination'].map((name, index) => {
    const { label, value } = primaryFields[index] ?? {};
    return findAirportCode(getText(pass, `semantics.${name}AirportCode`), value, label);
  });
  const airlineName = getText(pass, 'organizationName');
  const carrier = { carrierCode: getText(pass, 'semantics.airlineCode'), airlineName };
  const number =
    getText(pass, 'semantics.flightCode', 'semantics.flightNumber') ??
    findValue(fields, 'flight', (value) => buildFlightNumber(value, carrier));
  return {
    doubtfulFields: [from.isDoubtful && 'fromIata', to.isDoubtful && 'toIata'].filter(Boolean),
    details: {
      flightNumber: buildFlightNumber(number, carrier),
      fromIata: from.iata,
      toIata: to.iata,
    },
  };
}

/** The name is the value, unless the value is a time or an abbreviation of the label. */
function getStationName({ label, value, moment } = {}) {
  const isAbbreviation = value?.length <= 4 && !isLabel(label) && !findStation(value);
  return moment?.time || isAbbreviation ? label : value;
}

function readTrainDetails(pass, fields, primaryFields) {
  return {
    doubtfulFields: [],
    details: {
      operator: getText(pass, 'semantics.transitProvider', 'organizationName'),
      trainNumber: getText(pass, 'semantics.vehicleNumber') ?? findValue(fields, 'train', hasDigit),
      fromStation:
        getText(pass, 'semantics.departureStationName') ?? getStationName(primaryFields[0]),
      toStation:
        getText(pass, 'semantics.destinationStationName') ?? getStationName(primaryFields[1]),
      coach: getText(pass, 'semantics.carNumber') ?? findValue(fields, 'coach'),
    },
  };
}

function readLeg(type, pass, fields, referenceDate) {
  const primaryFields = fields.filter(({ section }) => section === 'primaryFields');
  const readDetails = type === 'flight' ? readFlightDetails : readTrainDetails;
  const { details, doubtfulFields } = readDetails(pass, fields, primaryFields);
  const taggedName = ['givenName', 'familyName']
    .flatMap((part) => getText(pass, `semantics.passengerName.${part}`) ?? [])
    .join(' ');
  const isName = (value) => value && !hasDigit(value);
  const name =
    taggedName || findValue(fields, 'traveler', isName) || findValue(fields, 'name', isName);
  const isCode = (value) => value && !value.includes(' ');
  const draft = createDraft(type, {
    ...readSchedule(pass, fields, primaryFields, referenceDate),
    confirmationCode:
      getText(pass, 'semantics.confirmationNumber') ??
      findValue(fields, 'reference', isCode) ??
      findValue(fields, 'booking', isCode),
    travelers: name ? [formatTravelerName(name)] : [],
    details: { ...details, seats: readSeats(pass, fields) },
  });
  return markDoubtful(draft, ...doubtfulFields);
}

/** Returns the drafts of `{ pass, translations }`. A pass for a bus or an event gives none. */
export function readPassDrafts(openedPass, context) {
  const { pass } = openedPass;
  const { referenceDate } = context;
  const fields = listPassFields(openedPass, referenceDate);
  const type = TYPES_BY_TRANSIT_TYPE.get(getText(pass, 'boardingPass.transitType'));
  const titleLines = ['organizationName', 'description', 'logoText'].map((name) =>
    createLine(getText(pass, name) ?? ''),
  );
  const textDrafts = readTextDrafts([...titleLines, ...layoutPassFields(fields)], context);
  const passDrafts = type ? [readLeg(type, pass, fields, referenceDate)] : textDrafts;
  const barcode = readBarcode(pass);
  return [
    ...passDrafts.map((draft) => ({
      ...attachBarcodes(draft, barcode ? [barcode] : []),
      source: 'pass',
    })),
    ...(type ? textDrafts.map((draft) => ({ ...draft, isSupplement: true })) : []),
    ...(barcode ? readBoardingPass(barcode, referenceDate) : []),
  ];
}

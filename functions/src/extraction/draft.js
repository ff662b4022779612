// A draft is what one reader found about one booking, before zones and validation are applied.
// A moment is `{ date, time, timeZone }`, with the wall-clock date and time as printed.
// Structured data may add the `utcOffsetMinutes` that it states.
import { listBookingProblems } from '../../domain/bookingSchema.js';
import { dateSchema, timeSchema } from '../../domain/fieldSchemas.js';

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2200-01-01';

const EMPTY_DETAILS = {
  flight: {
    airline: null,
    flightNumber: null,
    fromIata: null,
    toIata: null,
    seats: [],
    baggage: null,
  },
  hotel: { name: null, address: null },
  train: {
    operator: null,
    trainNumber: null,
    fromStation: null,
    toStation: null,
    coach: null,
    seats: [],
  },
  car: { company: null, pickupPlace: null, dropoffPlace: null },
};

const EMPTY_MOMENT = { date: null, time: null, timeZone: null };

function applyDefaults(defaults, values) {
  const definedEntries = Object.entries(values ?? {}).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  return { ...structuredClone(defaults), ...Object.fromEntries(definedEntries) };
}

/**
 * Returns a draft of `type` with a default for every field that `fields` lacks. For a hotel,
 * `start` and `end` are check-in and check-out. An `end` with a time but no date is inferred later.
 * A supplement only fills gaps in other drafts, and never becomes a booking of its own.
 * `isTruncated` is set when a limit left some of the draft's text unread.
 */
export function createDraft(type, { start, end, details, ...fields } = {}) {
  const defaults = {
    source: 'text',
    isSupplement: false,
    isTruncated: false,
    confirmationCode: null,
    travelers: [],
    isCancelled: false,
    barcodes: [],
    doubtfulFields: [],
    locationHints: [],
  };
  return {
    ...applyDefaults(defaults, fields),
    type,
    start: applyDefaults(EMPTY_MOMENT, start),
    end: applyDefaults(EMPTY_MOMENT, end),
    details: applyDefaults(EMPTY_DETAILS[type], details),
  };
}

/**
 * Maps the parts of a draft's moments to the booking fields that show them. In `doubtfulFields`,
 * 'start' or that booking field means the date, and 'startTime' means the time.
 */
export function getMomentFieldNames(type) {
  return type === 'hotel'
    ? { start: 'checkIn', end: 'checkOut', startTime: 'checkInTime', endTime: 'checkOutTime' }
    : { start: 'startAt', end: 'endAt', startTime: 'startAt', endTime: 'endAt' };
}

export function markDoubtful(draft, ...fields) {
  return { ...draft, doubtfulFields: [...new Set([...draft.doubtfulFields, ...fields])] };
}

export function isDoubtful({ type, doubtfulFields }, field) {
  const isDate = field === 'start' || field === 'end';
  return (
    doubtfulFields.includes(field) ||
    (isDate && doubtfulFields.includes(getMomentFieldNames(type)[field]))
  );
}

/** True when `draft` has every field that a booking of its type requires. */
export function isComplete({ type, start, end, details }) {
  const startAt = start.date && start.time;
  const stay = { checkIn: start.date, checkOut: end.date };
  return listBookingProblems({ type, startAt, details: { ...details, ...stay } }).length === 0;
}

/** Adds `barcodes` to `draft`. They belong to its traveler when it has only one. */
export function attachBarcodes(draft, barcodes) {
  const traveler = draft.travelers.length === 1 ? draft.travelers[0] : null;
  const added = barcodes.map(({ format, payload }) => ({ format, payload, traveler }));
  return { ...draft, barcodes: [...draft.barcodes, ...added] };
}

export function isValidDate(date) {
  return dateSchema.safeParse(date).success && date >= MIN_DATE && date < MAX_DATE;
}

export function isValidTime(time) {
  return timeSchema.safeParse(time).success;
}

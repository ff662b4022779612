// The booking form holds one flat set of values for all four types, so switching type loses nothing.
// Dates and times are wall-clock. `airline`, `endDate`, `startTz` and `endTz` are null, and `title`
// and `dropoffPlace` blank, for as long as they follow other fields.
import { getAirlineOfFlight } from '../../../functions/domain/airlines.js';
import {
  getLocalEnd,
  getLocalStart,
  UNKNOWN_TIME_ZONE,
} from '../../../functions/domain/booking.js';
import { getCustomTitle } from '../../../functions/domain/bookingText.js';
import { addDays, getMinutesBetween, toInstant } from '../../../functions/domain/time.js';

// Longer than any scheduled flight, and short enough that a mistyped hour is not read as next day.
const MAX_INFERRED_MINUTES = 20 * 60;
const INFERRED_DAY_OFFSETS = [0, 1, -1, 2];

const EMPTY_VALUES = {
  type: 'flight',
  title: '',
  startDate: null,
  startTime: null,
  startTz: null,
  endDate: null,
  endTime: null,
  endTz: null,
  confirmationCode: '',
  travelers: [],
  travelerDraft: '',
  notes: '',
  airline: null,
  flightNumber: '',
  fromIata: null,
  toIata: null,
  seats: '',
  baggage: '',
  name: '',
  address: '',
  checkIn: null,
  checkOut: null,
  checkInTime: null,
  checkOutTime: null,
  operator: '',
  trainNumber: '',
  fromStation: '',
  toStation: '',
  coach: '',
  company: '',
  pickupPlace: '',
  dropoffPlace: '',
};

/** The end date that puts a flight's or train's arrival soon after its departure, else the same day. */
export function inferEndDate({ type, startDate, startTime, startTz, endTime, endTz }) {
  if (type === 'car' || !(startDate && startTime && endTime)) return startDate;
  const startAt = toInstant(startDate, startTime, startTz ?? UNKNOWN_TIME_ZONE);
  const isPlausible = (date) => {
    const endAt = toInstant(date, endTime, endTz ?? UNKNOWN_TIME_ZONE);
    const minuteCount = getMinutesBetween(startAt, endAt);
    return minuteCount >= 0 && minuteCount <= MAX_INFERRED_MINUTES;
  };
  const dates = INFERRED_DAY_OFFSETS.map((dayOffset) => addDays(startDate, dayOffset));
  return dates.find(isPlausible) ?? startDate;
}

export function inferAirline(flightNumber) {
  return getAirlineOfFlight(flightNumber)?.name ?? '';
}

/** The values of a new booking of `type`, with any `details` that are already known. */
export function createFormValues(type = EMPTY_VALUES.type, details = {}) {
  const knownEntries = Object.entries(details).filter(
    ([name, value]) => value && name in EMPTY_VALUES,
  );
  return { ...EMPTY_VALUES, ...Object.fromEntries(knownEntries), type };
}

function getScheduleValues(booking) {
  const { type, startTz, endTz } = booking;
  const { date: startDate = null, time: startTime = null } = getLocalStart(booking) ?? {};
  const { date: endDate = null, time: endTime = null } = getLocalEnd(booking) ?? {};
  const isInferred =
    endDate === inferEndDate({ type, startDate, startTime, startTz, endTime, endTz });
  return { startDate, startTime, endDate: isInferred ? null : endDate, endTime };
}

/** The values of a stored or imported booking. Its zones come from `suggestTimeZones`. */
export function toFormValues(booking) {
  const { type, confirmationCode, travelers, notes, details } = booking;
  const values = createFormValues(type, {
    ...details,
    ...(type !== 'hotel' && getScheduleValues(booking)),
    title: getCustomTitle(booking),
    seats: details.seats?.join(', '),
    dropoffPlace: details.dropoffPlace !== details.pickupPlace && details.dropoffPlace,
    confirmationCode,
    travelers,
    notes,
  });
  const airline = details.airline ?? '';
  return { ...values, airline: airline === inferAirline(values.flightNumber) ? null : airline };
}

/** The form fields that hold `field`, a key of a booking or of its details. */
export function listFormFields(type, field) {
  const namesByField =
    type === 'hotel'
      ? { startAt: ['checkIn'], endAt: ['checkOut'], endTz: ['startTz'] }
      : { startAt: ['startDate', 'startTime'], endAt: ['endDate', 'endTime'] };
  return namesByField[field] ?? [field];
}

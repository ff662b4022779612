import { normalizeFlightNumber } from '../../../functions/domain/airlines.js';
import {
  buildDefaultTitle,
  getStayTimes,
  UNKNOWN_TIME_ZONE,
} from '../../../functions/domain/booking.js';
import { bookingSchema } from '../../../functions/domain/bookingSchema.js';
import { formatStayLength } from '../../../functions/domain/bookingText.js';
import { timeSchema } from '../../../functions/domain/fieldSchemas.js';
import { formatDayOffset, formatDuration } from '../../../functions/domain/format.js';
import {
  getDaysBetween,
  getMinutesBetween,
  toInstant,
  toLocal,
} from '../../../functions/domain/time.js';
import { listFormFields } from './formValues.js';
import { completeFormValues } from './suggestions.js';

const LONG_FLIGHT_MINUTES = 24 * 60;
// Example: the ", " of "12A, 12B", or the space of "12A 12B". "Berth 12" stays one seat.
const SEAT_SEPARATOR = /[,;]|(?<=\d[A-Za-z]?)\s+(?=\d)/;

/** An unchanged time keeps `savedInstant`, which may be the second of two equal clock times. */
function buildInstant({ date, time, timeZone }, savedInstant) {
  if (!date || !time) return null;
  const zone = timeZone ?? UNKNOWN_TIME_ZONE;
  const saved = savedInstant && toLocal(savedInstant, zone);
  return saved?.date === date && saved.time === time ? savedInstant : toInstant(date, time, zone);
}

function buildSchedule(values, booking) {
  const { type, startDate, startTime, startTz, endDate, endTime, endTz } = values;
  if (type === 'hotel') {
    // A stay has one zone field, which reports a missing zone for both ends.
    return { ...getStayTimes(values, startTz ?? UNKNOWN_TIME_ZONE), startTz };
  }
  const startAt = buildInstant(
    { date: startDate, time: startTime, timeZone: startTz },
    booking?.startAt,
  );
  const endAt = buildInstant({ date: endDate, time: endTime, timeZone: endTz }, booking?.endAt);
  return { startAt, startTz, endAt, endTz: endAt && endTz };
}

/** The title of the booking in `completedValues` unless the user gives one. */
export function suggestTitle({ type, flightNumber, fromIata, toIata, ...values }) {
  const names = ['name', 'fromStation', 'toStation', 'company'];
  const details = Object.fromEntries(names.map((name) => [name, values[name].trim()]));
  return buildDefaultTitle({
    type,
    details: { ...details, fromIata, toIata, flightNumber: normalizeFlightNumber(flightNumber) },
  });
}

/** The input of `bookingSchema`, which drops the details of the other types. */
function buildContent(completedValues, booking) {
  const { type, title, confirmationCode, travelers, travelerDraft, notes, seats } = completedValues;
  return {
    type,
    title: title.trim() || suggestTitle(completedValues),
    ...buildSchedule(completedValues, booking),
    confirmationCode,
    travelers: addTraveler(travelers, travelerDraft),
    notes,
    details: {
      ...completedValues,
      seats: seats.split(SEAT_SEPARATOR).filter((seat) => seat.trim()),
    },
  };
}

/** Appends `name` to `travelers` unless it is blank or already there. */
export function addTraveler(travelers, name) {
  const trimmedName = name.trim();
  return trimmedName && !travelers.includes(trimmedName) ? [...travelers, trimmedName] : travelers;
}

/** Returns `[name, message]` for each date that the user chose without its time. */
function listMissingTimeErrors(values) {
  if (values.type === 'hotel') return [];
  return ['startTime', ...(values.endDate ? ['endTime'] : [])].flatMap((name) => {
    const { error } = timeSchema.safeParse(values[name]);
    return error ? [[name, error.issues[0].message]] : [];
  });
}

/**
 * Returns `{ content, errors }`. `errors` holds a message for each invalid form field; when it is
 * empty, `content` is the output of `bookingSchema`.
 */
export function parseFormValues(values, context) {
  const completedValues = completeFormValues(values, context);
  const { data, error } = bookingSchema.safeParse(buildContent(completedValues, context.booking));
  const schemaErrors = (error?.issues ?? []).flatMap(({ path, message }) => {
    const field = path[0] === 'details' ? path[1] : path[0];
    const [name] = listFormFields(values.type, field);
    const isOnlyTimeMissing = name === 'startDate' && values.startDate;
    return isOnlyTimeMissing ? [] : [[name, message]];
  });
  // Of two messages for one field, the first is shown.
  const errors = Object.fromEntries([...schemaErrors, ...listMissingTimeErrors(values)].reverse());
  return { content: data, errors };
}

/**
 * Returns `{ text, dayOffsetText, isLongFlight }` for the length of the booking in
 * `completedValues`, or null while its end is missing or precedes its start.
 */
export function describeDuration(completedValues, booking) {
  const { type, startDate, endDate } = completedValues;
  if (type === 'hotel') {
    const text = formatStayLength({ details: completedValues });
    return text && { text };
  }
  const { startAt, endAt } = buildSchedule(completedValues, booking);
  if (!startAt || !endAt || endAt < startAt) return null;
  const minuteCount = getMinutesBetween(startAt, endAt);
  return {
    text: formatDuration(minuteCount),
    dayOffsetText: type === 'car' ? null : formatDayOffset(getDaysBetween(startDate, endDate)),
    isLongFlight: type === 'flight' && minuteCount > LONG_FLIGHT_MINUTES,
  };
}

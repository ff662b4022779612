import { getAirport } from '../../../domain/airports.js';
import { UNKNOWN_TIME_ZONE } from '../../../domain/booking.js';
import { dateSchema, timeSchema } from '../../../domain/fieldSchemas.js';
import { getDaysBetween, isTimeZone } from '../../../domain/time.js';
import { getMomentFieldNames, markDoubtful } from '../draft.js';
import { getDurationMinutes, inferEndDate, isPlausibleFlight } from '../plausibility.js';
import { findLocationTimeZones } from './timeZones.js';

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2200-01-01';
const MAX_DURATION_DAYS = { hotel: 90, train: 4, car: 90 };
// A train that would take longer with an inferred arrival day more likely has its times swapped.
const MAX_INFERRED_TRAIN_MINUTES = 20 * 60;

export function isValidDate(date) {
  return dateSchema.safeParse(date).success && date >= MIN_DATE && date < MAX_DATE;
}

function sanitizeMoment({ date, time, timeZone }, locationTimeZone) {
  const statedTimeZone = timeZone && isTimeZone(timeZone) ? timeZone : UNKNOWN_TIME_ZONE;
  return {
    date: isValidDate(date) ? date : null,
    time: timeSchema.safeParse(time).success ? time : null,
    timeZone: locationTimeZone ?? statedTimeZone,
  };
}

/** Tickets often repeat the departure date beside an arrival after midnight, or print none. */
function inferArrivalDate(draft) {
  const { type, start, end } = draft;
  if (type === 'hotel' || !start.date || !start.time || !end.time) return draft;
  if (type === 'car') return end.date ? draft : markDoubtful(draft, 'endAt');
  if (end.date && end.date !== start.date) return draft;

  const inferred = { ...draft, end: { ...end, date: inferEndDate(start, end) } };
  const isImplausibleTrain =
    type === 'train' && getDurationMinutes(start, inferred.end) > MAX_INFERRED_TRAIN_MINUTES;
  return isImplausibleTrain ? markDoubtful(inferred, 'endAt') : inferred;
}

function listImplausibleFlightFields({ details, start, end }) {
  const unknownAirportFields = ['fromIata', 'toIata'].filter((key) => !getAirport(details[key]));
  if (unknownAirportFields.length > 0) return unknownAirportFields;
  if (details.fromIata === details.toIata) return ['toIata'];
  return isPlausibleFlight({ ...details, start, end }) ? [] : ['startAt', 'endAt'];
}

function listImplausibleFields(draft) {
  const { type, details, start, end } = draft;
  if (type === 'flight') return listImplausibleFlightFields(draft);
  if (type === 'train' && details.toStation && details.fromStation === details.toStation) {
    return ['toStation'];
  }
  const isTooLong =
    start.date && end.date && getDaysBetween(start.date, end.date) > MAX_DURATION_DAYS[type];
  return isTooLong ? [getMomentFieldNames(type).end] : [];
}

/** Gives both moments of `draft` a zone, infers the arrival day and marks what is implausible. */
export function resolveSchedule(draft) {
  const timeZones = findLocationTimeZones(draft);
  const scheduled = inferArrivalDate({
    ...draft,
    start: sanitizeMoment(draft.start, timeZones.start),
    end: sanitizeMoment(draft.end, timeZones.end),
  });
  return markDoubtful(scheduled, ...listImplausibleFields(scheduled));
}

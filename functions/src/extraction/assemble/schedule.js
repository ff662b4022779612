import { getAirport } from '../../../domain/airports.js';
import { UNKNOWN_TIME_ZONE } from '../../../domain/booking.js';
import { getDaysBetween, isTimeZone } from '../../../domain/time.js';
import { getMomentFieldNames, isValidDate, isValidTime, markDoubtful } from '../draft.js';
import { getDurationMinutes, inferEndDate, isPlausibleFlight } from '../plausibility.js';
import { findLocationTimeZones } from './timeZones.js';

const MAX_TRANSFER_MINUTES = 12;
const MAX_DURATION_DAYS = { hotel: 90, train: 4, car: 90 };
// A train that would take longer with an inferred arrival day more likely has its times swapped.
const MAX_INFERRED_TRAIN_MINUTES = 20 * 60;

function sanitizeMoment({ date, time, timeZone }, locationTimeZone) {
  const statedTimeZone = timeZone && isTimeZone(timeZone) ? timeZone : UNKNOWN_TIME_ZONE;
  return {
    date: isValidDate(date) ? date : null,
    time: isValidTime(time) ? time : null,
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

/** Journey planners list a walk or a metro ride between two stations like a train. */
function isLocalTransfer({ details, start, end }) {
  const hasTimes = start.date && start.time && end.date && end.time;
  return !details.trainNumber && hasTimes && getDurationMinutes(start, end) <= MAX_TRANSFER_MINUTES;
}

function listImplausibleFields(draft) {
  const { type, details, start, end } = draft;
  if (type === 'flight') return listImplausibleFlightFields(draft);
  if (type === 'train' && details.toStation && details.fromStation === details.toStation) {
    return ['toStation'];
  }
  if (type === 'train' && isLocalTransfer(draft)) return ['trainNumber'];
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

// A form's `context` is `{ trip, booking, otherBookings, today, deviceTimeZone }`, where `booking`
// is the stored or imported booking that it edits, if any.
import { getAirport } from '../../../functions/domain/airports.js';
import { findNearestTimeZone, UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import { addDays, isTimeZone, toInstant } from '../../../functions/domain/time.js';
import { inferAirline, inferEndDate, toFormValues } from './formValues.js';
import { findPlaceTimeZone } from './placeTimeZone.js';

const PLACE_FIELDS = {
  flight: { startTz: 'fromIata', endTz: 'toIata' },
  hotel: { startTz: 'address', endTz: 'address' },
  train: { startTz: 'fromStation', endTz: 'toStation' },
  car: { startTz: 'pickupPlace', endTz: 'dropoffPlace' },
};

function isKnownZone(timeZone) {
  return Boolean(timeZone) && timeZone !== UNKNOWN_TIME_ZONE && isTimeZone(timeZone);
}

export function listTripTimeZones({ otherBookings }) {
  const timeZones = otherBookings.flatMap(({ startTz, endTz }) => [startTz, endTz]);
  return [...new Set(timeZones)].filter(isKnownZone);
}

/** The date at which the picker of a booking's first date opens. */
export function suggestStartDate(type, { trip, otherBookings, today }) {
  const checkOutDates =
    type === 'hotel' ? otherBookings.map(({ details }) => details.checkOut) : [];
  const isWithinTrip = (date) => Boolean(date) && !(trip.endDate && date >= trip.endDate);
  const dates = [trip.startDate, today, ...checkOutDates].filter(isWithinTrip);
  return dates.sort().at(-1) ?? trip.startDate ?? today;
}

export function suggestCheckOutDate(checkIn, { trip }) {
  return trip.endDate && trip.endDate > checkIn ? trip.endDate : addDays(checkIn, 1);
}

/** An instant on the booking's first day, for choosing a zone and showing its offset. */
export function getReferenceInstant({ type, checkIn, startDate, startTime }, context) {
  const [date, time] = type === 'hotel' ? [checkIn, '18:00'] : [startDate, startTime ?? '12:00'];
  return toInstant(date ?? suggestStartDate(type, context), time, UNKNOWN_TIME_ZONE);
}

function findPlace(values, zoneField, context) {
  const place = values[PLACE_FIELDS[values.type][zoneField]];
  if (!place) return null;
  if (values.type !== 'flight') return findPlaceTimeZone(place, listTripTimeZones(context));
  const airport = getAirport(place);
  return airport && { name: place, timeZone: airport.timeZone };
}

/** The zone that the user chose, else the saved one while its place is unchanged, else the place's. */
function findDirectZone(values, zoneField, context) {
  if (values[zoneField]) return { timeZone: values[zoneField], source: 'user' };
  const { booking } = context;
  const place = findPlace(values, zoneField, context);
  if (isKnownZone(booking?.[zoneField])) {
    const savedPlace = findPlace(toFormValues(booking), zoneField, context);
    const isPlaceChanged = place && place.timeZone !== savedPlace?.timeZone;
    if (!isPlaceChanged) return { timeZone: booking[zoneField], source: 'booking' };
  }
  return place && { timeZone: place.timeZone, source: 'place', placeName: place.name };
}

function findFallbackZone(values, context) {
  const nearestZone = findNearestTimeZone(
    context.otherBookings,
    getReferenceInstant(values, context),
  );
  if (isKnownZone(nearestZone)) return { timeZone: nearestZone, source: 'trip' };
  // The phone's zone says nothing about a ticket, and must never change a saved booking.
  const isDeviceZoneUsable = !context.booking && isKnownZone(context.deviceTimeZone);
  return isDeviceZoneUsable
    ? { timeZone: context.deviceTimeZone, source: 'device' }
    : { timeZone: null, source: 'none' };
}

/** Returns `{ timeZone, source, placeName }` for `startTz` and `endTz`. `timeZone` may be null. */
export function suggestTimeZones(values, context) {
  const start = findDirectZone(values, 'startTz', context);
  if (values.type === 'hotel') {
    const stayZone = start ?? findFallbackZone(values, context);
    return { startTz: stayZone, endTz: stayZone };
  }
  const end = findDirectZone(values, 'endTz', context);
  // A train or a car usually stays in one zone.
  const otherEnd = values.type !== 'flight' && (start ?? end);
  const fallback = otherEnd
    ? { timeZone: otherEnd.timeZone, source: start ? 'start' : 'end' }
    : findFallbackZone(values, context);
  return { startTz: start ?? fallback, endTz: end ?? fallback };
}

/** Fills in the values that follow other fields, and adds `zones` from `suggestTimeZones`. */
export function completeFormValues(values, context) {
  const zones = suggestTimeZones(values, context);
  const zonedValues = { ...values, startTz: zones.startTz.timeZone, endTz: zones.endTz.timeZone };
  return {
    ...zonedValues,
    zones,
    endDate: values.endDate ?? inferEndDate(zonedValues),
    airline: values.airline ?? inferAirline(values.flightNumber),
    dropoffPlace: values.dropoffPlace.trim() || values.pickupPlace,
  };
}

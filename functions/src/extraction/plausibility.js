import { getAirport } from '../../domain/airports.js';
import { addDays, getMinutesBetween, toInstant } from '../../domain/time.js';

const EARTH_RADIUS_KM = 6371;
// Bounds on scheduled gate-to-gate time: a jet with a tailwind, and a turboprop or a detour.
const MAX_SPEED_KM_PER_MINUTE = 1080 / 60;
const MIN_SPEED_KM_PER_MINUTE = 550 / 60;
const MAX_GROUND_MINUTES = 120;
// An arrival can fall on the day before (across the date line) up to two days after departure.
const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2];

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function getDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Minutes from `start` to `end`. Both moments need a date, a time and a zone. */
export function getDurationMinutes(start, end) {
  return getMinutesBetween(
    toInstant(start.date, start.time, start.timeZone),
    toInstant(end.date, end.time, end.timeZone),
  );
}

/** The first date on which `end.time` falls after `start`. Both moments need a zone. */
export function inferEndDate(start, end) {
  return ARRIVAL_DAY_OFFSETS.map((dayOffset) => addDays(start.date, dayOffset)).find(
    (date) => getDurationMinutes(start, { ...end, date }) > 0,
  );
}

/**
 * False when an airport is unknown, both are the same, or the flight time does not fit the
 * distance. Without both times there is nothing to contradict. A missing `end.date` is inferred.
 */
export function isPlausibleFlight({ fromIata, toIata, start, end }) {
  const origin = getAirport(fromIata);
  const destination = getAirport(toIata);
  if (!origin || !destination || origin === destination) return false;
  if (!start?.date || !start.time || !end?.time) return true;

  const departure = { ...start, timeZone: origin.timeZone };
  const arrival = { ...end, timeZone: destination.timeZone };
  arrival.date ??= inferEndDate(departure, arrival);
  const durationMinutes = getDurationMinutes(departure, arrival);
  const distanceKm = getDistanceKm(origin, destination);
  return (
    durationMinutes >= distanceKm / MAX_SPEED_KM_PER_MINUTE &&
    durationMinutes <= distanceKm / MIN_SPEED_KM_PER_MINUTE + MAX_GROUND_MINUTES
  );
}

import { formatCount } from './text.js';
import { getDaysBetween } from './time.js';

/** A trip is upcoming through its last day, and while it has no end date. */
export function isPastTrip({ endDate }, today) {
  return Boolean(endDate) && endDate < today;
}

/** Returns `upcoming` trips, soonest first and undated last, and `past` trips, latest first. */
export function groupTrips(trips, today) {
  const getSortKey = (trip) => `${trip.startDate ?? trip.endDate ?? '9999'} ${trip.name}`;
  const sortedTrips = [...trips].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
  return {
    upcoming: sortedTrips.filter((trip) => !isPastTrip(trip, today)),
    past: sortedTrips.filter((trip) => isPastTrip(trip, today)).reverse(),
  };
}

/** "Planning", "In 5 months", "Tomorrow", "Today" or "Day 2", for a trip that is not past. */
export function describeTripCountdown({ startDate }, today) {
  if (!startDate) return 'Planning';
  const dayCount = getDaysBetween(today, startDate);
  if (dayCount < 0) return `Day ${1 - dayCount}`;
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount < 60) return `In ${formatCount(dayCount, 'day')}`;
  if (dayCount >= 730) return `In ${Math.round(dayCount / 365)} years`;
  return `In ${formatCount(Math.round(dayCount / 30.4), 'month')}`;
}

import { formatStayLength, getStopName } from './bookingText.js';
import { formatDate, formatDateRange, formatDuration } from './format.js';
import { getTravelerResolver } from './myPlan.js';
import { formatCount } from './text.js';
import { addDays, getMinutesBetween } from './time.js';
import { MIN_CONNECTION_MINUTES } from './warnings.js';

const TITLES_BY_KIND = {
  tight_connection: 'Tight connection',
  overlap_stay: 'Overlapping stays',
  missing_night: 'Missing night',
};

const LEG_EVENTS = {
  flight: { arrival: 'landing', departure: 'take-off' },
  train: { arrival: 'arrival', departure: 'departure' },
};

function explainTightConnection([arriving, departing]) {
  const gapMinutes = getMinutesBetween(arriving.endAt, departing.startAt);
  const { arrival } = LEG_EVENTS[arriving.type];
  const { departure } = LEG_EVENTS[departing.type];
  const stop = `${departing.type === 'flight' ? 'in' : 'at'} ${getStopName(departing, 'start')}`;
  if (gapMinutes < 0) {
    return {
      explanation: `The ${departing.type} leaves ${formatDuration(-gapMinutes)} before ${arrival} ${stop}`,
      advice: 'Check both times. If they are right, one of the two needs rebooking.',
    };
  }
  return {
    explanation: `${formatCount(gapMinutes, 'minute')} between ${arrival} and ${departure} ${stop}`,
    advice: `With less than ${MIN_CONNECTION_MINUTES} minutes, a small delay can cost the connection.`,
  };
}

function explainOverlap([earlierStay, laterStay], { today }) {
  const { checkIn } = laterStay.details;
  const [checkOut] = [earlierStay.details.checkOut, laterStay.details.checkOut].sort();
  const length = formatStayLength({ details: { checkIn, checkOut } });
  return {
    explanation: `Two stays are booked for ${length}, ${formatDateRange(checkIn, checkOut, today)}`,
    advice: 'If you don’t need both, change the dates or cancel one.',
  };
}

function explainMissingNight(_, { night }) {
  return { explanation: `Nowhere to stay on the night of ${formatDate(night)}`, advice: null };
}

const EXPLAINERS = {
  tight_connection: explainTightConnection,
  overlap_stay: explainOverlap,
  missing_night: explainMissingNight,
};

function hasDifferentTravelers(bookings, members) {
  if (bookings.some(({ travelers }) => travelers.length === 0)) return false;
  const getTravelerId = getTravelerResolver(members);
  const travelerLists = bookings.map(({ travelers }) =>
    [...new Set(travelers.map(getTravelerId))].sort().join(),
  );
  return new Set(travelerLists).size > 1;
}

/** `{ title, explanation, advice, bookings }` for a warning of the trip in `view`. */
export function describeWarning({ kind, night, bookingIds }, view, today) {
  const bookings = bookingIds.map((bookingId) => view.bookings.find(({ id }) => id === bookingId));
  const { explanation, advice } = EXPLAINERS[kind](bookings, { night, today });
  return {
    title: TITLES_BY_KIND[kind],
    explanation,
    advice: hasDifferentTravelers(bookings, view.members)
      ? 'These bookings list different travelers, so this may be fine.'
      : advice,
    bookings,
  };
}

export function listOpenWarnings(warnings) {
  return warnings.filter(({ dismissed }) => !dismissed);
}

export function listMissingNights(warnings) {
  return warnings.filter(({ kind }) => kind === 'missing_night').map(({ night }) => night);
}

/** "3 nights with nowhere to stay" or "2 things to check". */
export function summarizeWarnings(warnings) {
  return listMissingNights(warnings).length === warnings.length
    ? `${formatCount(warnings.length, 'night')} with nowhere to stay`
    : `${formatCount(warnings.length, 'thing')} to check`;
}

/** `{ checkIn, checkOut }` of a stay that covers `night` and the missing nights that adjoin it. */
export function getMissingNightRun(warnings, night) {
  const missingNights = new Set(listMissingNights(warnings));
  let checkIn = night;
  let checkOut = addDays(night, 1);
  while (missingNights.has(addDays(checkIn, -1))) checkIn = addDays(checkIn, -1);
  while (missingNights.has(checkOut)) checkOut = addDays(checkOut, 1);
  return { checkIn, checkOut };
}

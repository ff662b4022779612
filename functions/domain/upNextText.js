import { isTransportLeg } from './booking.js';
import { ENDPOINT_NAMES, formatServiceNumber, getStopName } from './bookingText.js';
import { formatDate, formatDuration } from './format.js';
import { getDaysBetween, MINUTE_MS, toLocal } from './time.js';

const LEG_VERBS = {
  flight: { start: 'Departs', end: 'Lands' },
  train: { start: 'Departs', end: 'Arrives' },
};

/** "today", "tomorrow" or "on Mon 3 May", as seen in the zone of `endpoint`. */
function formatRelativeDate({ date, timeZone }, now) {
  const dayCount = getDaysBetween(toLocal(now, timeZone).date, date);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `on ${formatDate(date)}`;
}

function formatCountdown({ booking, schedule, side, phase }, now) {
  if (phase === 'cancelled') return 'Flight cancelled';
  const endpoint = schedule[side];
  const eventName = (LEG_VERBS[booking.type] ?? ENDPOINT_NAMES[booking.type])[side];
  if (!endpoint.time) return `${eventName} ${formatRelativeDate(endpoint, now)}`;
  const minuteCount = Math.round((endpoint.instantMs - Date.parse(now)) / MINUTE_MS);
  return minuteCount > 0 ? `${eventName} in ${formatDuration(minuteCount)}` : `${eventName} now`;
}

function formatSubject(booking) {
  const destination = isTransportLeg(booking) && getStopName(booking, 'end');
  if (!destination) return booking.title;
  const serviceName =
    booking.type === 'flight' ? formatServiceNumber(booking) || 'Flight' : 'Train';
  return `${serviceName} to ${destination}`;
}

function listFacts({ booking, schedule, side, phase }) {
  const { time, replacedTime, isLate } = schedule[side];
  const { seats = [], coach } = booking.details;
  const timeFact = { label: ENDPOINT_NAMES[booking.type][side], value: time, replacedTime, isLate };
  const codeFact = { label: 'Code', value: booking.confirmationCode };
  const seatingFacts = [
    { label: 'Coach', value: coach },
    { label: seats.length > 1 ? 'Seats' : 'Seat', value: seats.join(', ') },
  ];
  const factsByPhase = {
    upcoming: [timeFact, codeFact],
    boarding: [
      timeFact,
      { label: 'Gate', value: schedule.status?.gate },
      ...seatingFacts,
      codeFact,
    ],
    enRoute: [timeFact, ...seatingFacts],
    cancelled: [codeFact],
  };
  return factsByPhase[phase].filter(({ value }) => value).slice(0, 3);
}

/** `{ countdown, subject, facts }` for a result of `findUpNext`. A fact has a `label` and a `value`. */
export function describeUpNext(step, now) {
  return {
    countdown: formatCountdown(step, now),
    subject: formatSubject(step.booking),
    facts: listFacts(step),
  };
}

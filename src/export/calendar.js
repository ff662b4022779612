import ICAL from 'ical.js';
import { getLocalEnd, getLocalStart } from '../../functions/domain/booking.js';
import { ENDPOINT_NAMES } from '../../functions/domain/bookingText.js';
import { formatDate } from '../../functions/domain/format.js';
import { addDays } from '../../functions/domain/time.js';
import {
  DEFAULT_EXPORT_OPTIONS,
  getBookingLocations,
  isExportable,
  listBookingFacts,
} from './bookingFacts.js';

// A CR, alone or before an LF. iCalendar escapes only LF.
const CARRIAGE_RETURN = /\r\n?/g;
// Calendars accept an update only with a higher SEQUENCE, which must fit 32 bits.
const SEQUENCE_EPOCH_MS = Date.parse('2025-01-01T00:00:00Z');

// Properties are in jCal form (RFC 7265): [name, parameters, type, value].
const toText = (name, text) => [name, {}, 'text', text.replace(CARRIAGE_RETURN, '\n')];
const toDate = (name, date) => [name, {}, 'date', date];
const toUtcTime = (name, instant) => [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];

/** A stay fills whole days; DTEND is exclusive, so it is the day after check-out. */
function listTimeProperties({ type, details, startAt, endAt }) {
  if (type === 'hotel')
    return [
      toDate('dtstart', details.checkIn),
      toDate('dtend', addDays(details.checkOut, 1)),
      toText('transp', 'TRANSPARENT'),
    ];
  return [toUtcTime('dtstart', startAt), endAt && toUtcTime('dtend', endAt)];
}

/** A calendar shows instants in the reader's zone, so the description gives the local times. */
function describeBooking(booking, options) {
  const { start: startLabel, end: endLabel } = ENDPOINT_NAMES[booking.type];
  const { origin, destination } = getBookingLocations(booking);
  const describeTime = (label, local, location) =>
    local &&
    [`${label}: ${formatDate(local.date)}`, local.time && `${local.time} local time`, location]
      .filter(Boolean)
      .join(', ');
  return [
    describeTime(startLabel, getLocalStart(booking), origin),
    describeTime(endLabel, getLocalEnd(booking), destination),
    ...listBookingFacts(booking, options).map(({ label, text }) => `${label}: ${text}`),
  ]
    .filter(Boolean)
    .join('\n');
}

function buildEvent(booking, { options, now }) {
  const { origin } = getBookingLocations(booking);
  const sequence = Math.max(
    0,
    Math.floor((Date.parse(booking.updatedAt ?? now) - SEQUENCE_EPOCH_MS) / 1000),
  );
  const properties = [
    toText('uid', `${booking.id}@fellowfare`),
    toUtcTime('dtstamp', now),
    ['sequence', {}, 'integer', sequence],
    ...listTimeProperties(booking),
    toText('summary', booking.title),
    origin && toText('location', origin),
    toText('description', describeBooking(booking, options)),
    toText('status', booking.cancelledAt ? 'CANCELLED' : 'CONFIRMED'),
  ];
  return ['vevent', properties.filter(Boolean), []];
}

/** The text of an iCalendar file. UIDs are stable, so importing it again updates its events. */
export function buildCalendar({ trip, bookings, now, options = DEFAULT_EXPORT_OPTIONS }) {
  const properties = [
    toText('version', '2.0'),
    toText('prodid', '-//Fellowfare//Trip export//EN'),
    toText('name', trip.name),
  ];
  const events = bookings
    .filter(isExportable)
    .map((booking) => buildEvent(booking, { options, now }));
  return ICAL.stringify(['vcalendar', properties, events]);
}

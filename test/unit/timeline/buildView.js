import { buildFlightStatus } from '../../../dev/seedFlightStatus.js';

const MEMBERS = [
  { userId: 'ana', displayName: 'Ana Example' },
  { userId: 'ben', displayName: 'Ben Example' },
];

/** Ana's view of a trip with Ben. Each of `statuses` is `[flight, fields of its status]`. */
export function buildView(bookings, { trip = {}, statuses = [] } = {}) {
  return {
    trip,
    bookings,
    userId: 'ana',
    members: MEMBERS,
    flightStatusesByBookingId: Object.fromEntries(
      statuses.map(([flight, fields]) => [flight.id, buildFlightStatus(flight, fields)]),
    ),
  };
}

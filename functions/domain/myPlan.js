import { getComparisonKey } from './text.js';
import { findTravelerMember, formatTravelerName } from './travelers.js';

/**
 * Returns `getTravelerId(name)`: the user id of the member with that name, or else a key of the
 * name. Matching is slow and a trip repeats few names, so results are cached.
 */
export function createTravelerResolver(members) {
  const idsByName = new Map();
  return function getTravelerId(name) {
    if (!idsByName.has(name)) {
      const member = findTravelerMember(name, members);
      idsByName.set(name, member?.userId ?? `name:${getComparisonKey(formatTravelerName(name))}`);
    }
    return idsByName.get(name);
  };
}

/** A booking with no travelers belongs to everyone. */
export function hasSharedTraveler(firstBooking, secondBooking, getTravelerId) {
  if (firstBooking.travelers.length === 0 || secondBooking.travelers.length === 0) return true;
  const firstIds = firstBooking.travelers.map(getTravelerId);
  return secondBooking.travelers.some((name) => firstIds.includes(getTravelerId(name)));
}

/**
 * The bookings that name the member `userId` or nobody. A booking whose names match no member
 * belongs to its creator, so that a nickname does not hide a member's own ticket.
 */
export function listMemberBookings({ bookings, members }, userId) {
  const getTravelerId = createTravelerResolver(members);
  const memberIds = new Set(members.map((member) => member.userId));
  return bookings.filter(({ travelers, createdBy }) => {
    if (travelers.length === 0) return true;
    const travelingMemberIds = travelers.map(getTravelerId).filter((id) => memberIds.has(id));
    return (travelingMemberIds.length > 0 ? travelingMemberIds : [createdBy]).includes(userId);
  });
}

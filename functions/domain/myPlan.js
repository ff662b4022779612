import { getComparisonKey } from './text.js';
import { findTravelerMember, formatTravelerName } from './travelers.js';

const resolversByMembers = new WeakMap();

function getNameKey(name) {
  return getComparisonKey(formatTravelerName(name ?? ''));
}

function createTravelerResolver(members) {
  const memberKeys = members.map(({ displayName }) => getNameKey(displayName));
  const idsByName = new Map();
  return function getTravelerId(name) {
    if (!idsByName.has(name)) {
      const nameKey = getNameKey(name);
      const namesakes = members.filter((_, index) => memberKeys[index] === nameKey);
      const member = namesakes.length === 1 ? namesakes[0] : findTravelerMember(name, members);
      idsByName.set(name, member?.userId ?? `name:${nameKey}`);
    }
    return idsByName.get(name);
  };
}

/**
 * Returns `getTravelerId(name)`: the user id of the member with that name, or else a key of the
 * name. Inexact matching is slow, so results are cached for as long as `members` lives.
 */
export function getTravelerResolver(members) {
  if (!resolversByMembers.has(members)) {
    resolversByMembers.set(members, createTravelerResolver(members));
  }
  return resolversByMembers.get(members);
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
  const getTravelerId = getTravelerResolver(members);
  const memberIds = new Set(members.map((member) => member.userId));
  return bookings.filter(({ travelers, createdBy }) => {
    if (travelers.length === 0) return true;
    const travelingMemberIds = travelers.map(getTravelerId).filter((id) => memberIds.has(id));
    return (travelingMemberIds.length > 0 ? travelingMemberIds : [createdBy]).includes(userId);
  });
}

// Merges the travelers of two versions of a booking, with the seats and barcodes of each traveler.
import { MAX_LENGTH } from './limits.js';
import { getComparisonKey } from './text.js';
import { isSameTraveler } from './travelers.js';

const SEAT_ENTRIES = {
  list: listSeatAssignments,
  getKey: ({ seat }) => getComparisonKey(seat),
};
const BARCODE_ENTRIES = {
  list: ({ barcodes }) => barcodes ?? [],
  getKey: ({ payload }) => payload,
};

/** `{ seat, traveler }` for each seat: as recorded by an import, else by position, else null. */
export function listSeatAssignments({ details: { seats = [] }, travelers, seatAssignments = [] }) {
  const inferTraveler = (index) => {
    if (travelers.length === 1) return travelers[0];
    return travelers.length === seats.length ? travelers[index] : null;
  };
  return seats.map(
    (seat, index) =>
      seatAssignments.find((assignment) => assignment.seat === seat) ?? {
        seat,
        traveler: inferTraveler(index),
      },
  );
}

function listNewTravelers(known, other) {
  return other.travelers.filter(
    (name) => !known.travelers.some((knownName) => isSameTraveler(knownName, name)),
  );
}

function mergeEntries(stored, incoming, { list, getKey }, canReplace) {
  const listEntriesAbsentFrom = (entries, otherEntries) =>
    entries.filter((entry) => !otherEntries.some((other) => getKey(other) === getKey(entry)));
  const storedEntries = list(stored);
  const incomingEntries = list(incoming);
  const newEntries = listEntriesAbsentFrom(incomingEntries, storedEntries);
  const omittedEntries = listEntriesAbsentFrom(storedEntries, incomingEntries);

  // An entry without a traveler competes with another only if both bookings cover the same people.
  const isSameParty =
    stored.travelers.length > 0 && incoming.travelers.length > 0
      ? [...listNewTravelers(stored, incoming), ...listNewTravelers(incoming, stored)].length === 0
      : incomingEntries.length >= storedEntries.length;
  const hasConflict = (entry, otherEntries) =>
    otherEntries.some(({ traveler }) =>
      traveler && entry.traveler ? isSameTraveler(traveler, entry.traveler) : isSameParty,
    );

  const replacedEntries = omittedEntries.filter(
    (entry) => canReplace && hasConflict(entry, newEntries),
  );
  const addedEntries = newEntries.filter(
    (entry) => canReplace || !hasConflict(entry, omittedEntries),
  );
  const keptEntries = storedEntries.filter((entry) => !replacedEntries.includes(entry));
  return {
    entries: [...keptEntries, ...addedEntries].slice(0, MAX_LENGTH.list),
    hasRejectedEntry: addedEntries.length < newEntries.length,
  };
}

/** Orders seats like their travelers, which is how a booking without assignments is read. */
function sortByTraveler(assignments, travelers) {
  const getIndex = ({ traveler }) =>
    traveler ? travelers.findIndex((name) => isSameTraveler(name, traveler)) : travelers.length;
  return [...assignments].sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Adds the travelers, seats and barcodes of `incoming` to `stored`. A traveler's stored seat or
 * barcode gives way to a new one only if `canReplace(field)`; otherwise `hasRejectedValue` is true.
 */
export function mergeTravelers(stored, incoming, canReplace) {
  const travelers = [...stored.travelers, ...listNewTravelers(stored, incoming)].slice(
    0,
    MAX_LENGTH.list,
  );
  const seats = mergeEntries(stored, incoming, SEAT_ENTRIES, canReplace('seats'));
  const barcodes = mergeEntries(stored, incoming, BARCODE_ENTRIES, canReplace('barcodes'));
  const booking = { ...stored, travelers, barcodes: barcodes.entries };
  if (seats.entries.some(({ seat }) => !stored.details.seats.includes(seat))) {
    booking.seatAssignments = sortByTraveler(seats.entries, travelers);
    booking.details = { ...stored.details, seats: booking.seatAssignments.map(({ seat }) => seat) };
  } else if (travelers.length > stored.travelers.length) {
    booking.seatAssignments = seats.entries;
  }
  return { booking, hasRejectedValue: seats.hasRejectedEntry || barcodes.hasRejectedEntry };
}

// Decides which of a page's references belongs to which of its bookings.
import { findBest } from '../page/spans.js';
import { getLineDistance } from '../page/topics.js';

function getLabelText({ cell, start }) {
  const labelCell = start > 0 ? cell : (cell.left ?? cell.line.previous?.cells[0]);
  return labelCell?.folded.slice(0, start > 0 ? start : undefined);
}

/** The legs of one journey share a reference, unless its label recurs further down with another. */
function chooseJourneyReference(references, { range }) {
  const first = findBest(references, ({ weight }) => weight);
  const isRecurrence = (reference) =>
    reference.cell.index >= 0 &&
    reference.cell.line.index <= range.lastLine &&
    getLabelText(reference) === getLabelText(first);
  return references.findLast(isRecurrence) ?? first;
}

/** In an itinerary of several services, each reference belongs to the booking nearest to it. */
function chooseServiceReference(references, booking, bookings) {
  const findOwner = (reference) =>
    findBest(bookings, ({ range }) => -getLineDistance(reference, range));
  const own = references.filter((reference) => findOwner(reference) === booking);
  const ofSameType = references.filter((reference) => findOwner(reference).type === booking.type);
  const candidates = own.length > 0 ? own : ofSameType;
  // The first reference of an itinerary is the agency's, which covers every service.
  if (candidates.length === 0) return references[0];
  return findBest(
    candidates.toReversed(),
    (reference) => reference.weight - getLineDistance(reference, booking.range) / 100,
  );
}

/** Returns the confirmation code of `booking`, one of `bookings`, or undefined. */
export function chooseConfirmationCode(references, booking, bookings) {
  if (references.length === 0) return undefined;
  const isOneJourney = bookings.every(
    ({ type }) =>
      type === booking.type && (bookings.length === 1 || type === 'flight' || type === 'train'),
  );
  return isOneJourney
    ? chooseJourneyReference(references, booking).value
    : chooseServiceReference(references, booking, bookings).value;
}

// Reads bookings from free text, in stages: page/ ties labels to cells, entities/ recognizes
// values, legs/ groups them into journeys, and bookings/ assembles each type.
import { BOOKING_TYPES } from '../../../domain/bookingSchema.js';
import { createDraft, markDoubtful } from '../draft.js';
import { chooseConfirmationCode } from './bookings/confirmationCodes.js';
import { readFlights } from './bookings/flights.js';
import { readRentals } from './bookings/rentals.js';
import { readStays } from './bookings/stays.js';
import { readTrains } from './bookings/trains.js';
import { annotatePage } from './entities/annotatePage.js';
import { isCancellation } from './entities/cancellation.js';
import { listReferences } from './entities/references.js';
import { listCurrentHeadings } from './entities/scheduleChanges.js';
import { listTravelers } from './entities/travelers.js';
import { createPage } from './page/createPage.js';
import { removeForwardHeaders } from './page/forwardHeaders.js';
import { findBest } from './page/spans.js';
import { countPageTopic } from './page/topics.js';

// Each reader leaves the dates, times and numbers that it has not used to the next.
const READERS = [readRentals, readFlights, readTrains, readStays];

function readBookings(page) {
  const usedTokens = new Set();
  const bookings = READERS.flatMap((read) => {
    const found = read(page, usedTokens);
    for (const token of found.flatMap(({ tokens }) => tokens)) {
      usedTokens.add(token.source ?? token);
      if (token.kind === 'place' && token.weight > 1) token.cell.isPlace = true;
    }
    return found;
  });
  return bookings.sort((first, second) => first.range.firstLine - second.range.firstLine);
}

/** A cancellation may hold little more than its reference. */
function readBareCancellation(page) {
  const type = findBest([...BOOKING_TYPES, 'unsupported'], (topic) => countPageTopic(page, topic));
  const isBooking = type !== 'unsupported' && countPageTopic(page, type) > 0;
  return isBooking ? [{ type, range: { firstLine: 0, lastLine: 0 } }] : [];
}

/**
 * Returns a draft for each flight, stay, train and car rental that `lines` describe. `context` is
 * `{ referenceDate, subject, senderName, isOcr }`; `referenceDate` supplies missing years.
 */
export function readTextDrafts(lines, context) {
  const { lines: bodyLines, ...original } = removeForwardHeaders(lines);
  const page = createPage(bodyLines, { ...context, ...original });
  annotatePage(page);
  const references = listReferences(page);
  if (references.length === 0 && countPageTopic(page, 'offer') > 0) return [];

  const announcesCancellation = isCancellation(page);
  const found = readBookings(page);
  const isBare = found.length === 0 && announcesCancellation && references.length > 0;
  const bookings = isBare ? readBareCancellation(page) : found;
  if (bookings.length === 0) return [];

  const travelers = listTravelers(page);
  // What follows "Your new trip" replaces the cancelled booking.
  const [replacementHeading] = listCurrentHeadings(page);
  return bookings.map((booking) => {
    const { type, range, tokens, ...fields } = booking;
    const confirmationCode = chooseConfirmationCode(references, booking, bookings);
    const isCancelled = announcesCancellation && !(replacementHeading?.index < range.lastLine);
    const draft = createDraft(type, {
      ...fields,
      confirmationCode,
      travelers,
      isCancelled,
      isTruncated: page.isTruncated,
    });
    // Two dates and a hotel's name alone could as well be an offer.
    const isUnproven = type === 'hotel' && !confirmationCode && travelers.length === 0;
    return isUnproven ? markDoubtful(draft, 'checkIn') : draft;
  });
}

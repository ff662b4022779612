// Reads bookings from free text, in stages: page/ ties labels to cells, entities/ recognizes
// values, legs/ groups them into journeys, and bookings/ assembles each type.
import { BOOKING_TYPES } from '../../../domain/bookingSchema.js';
import { createDraft, getMomentFieldNames, markDoubtful } from '../draft.js';
import { chooseConfirmationCode } from './bookings/confirmationCodes.js';
import { readFlights } from './bookings/flights.js';
import { readRentals } from './bookings/rentals.js';
import { readStays } from './bookings/stays.js';
import { readTrains } from './bookings/trains.js';
import { annotatePage } from './entities/annotatePage.js';
import { isCancellation } from './entities/cancellation.js';
import { listReferences } from './entities/references.js';
import { listTravelers } from './entities/travelers.js';
import { createPage } from './page/createPage.js';
import { removeForwardHeaders } from './page/forwardHeaders.js';
import { findBest } from './page/spans.js';
import { countPageTopic } from './page/topics.js';

// Each reader leaves the dates, times and numbers that it has not used to the next.
const READERS = [readRentals, readFlights, readTrains, readStays];

function readBookings(page) {
  const usedTokens = new Set();
  return READERS.flatMap((read) => {
    const bookings = read(page, usedTokens);
    for (const token of bookings.flatMap(({ tokens }) => tokens)) {
      usedTokens.add(token.source ?? token);
      if (token.kind === 'place') token.cell.isPlace = true;
    }
    return bookings;
  });
}

/** A cancellation may hold little more than its reference. */
function readBareCancellation(page, references) {
  const type = findBest([...BOOKING_TYPES, 'unsupported'], (topic) => countPageTopic(page, topic));
  if (references.length === 0 || type === 'unsupported' || countPageTopic(page, type) === 0)
    return [];
  return [{ type, range: { firstLine: 0, lastLine: 0 } }];
}

/**
 * Returns a draft for each flight, stay, train and car rental that `lines` describe.
 * `referenceDate` ("YYYY-MM-DD") supplies missing years; `isOcr` allows for misread characters.
 */
export function readTextDrafts(lines, context) {
  const { lines: bodyLines, ...original } = removeForwardHeaders(lines);
  const page = createPage(bodyLines, { ...context, ...original });
  annotatePage(page);
  const references = listReferences(page);
  const isCancelled = isCancellation(page);
  const found = readBookings(page);
  const bookings =
    found.length === 0 && isCancelled ? readBareCancellation(page, references) : found;
  if (bookings.length === 0) return [];

  const isOffer = references.length === 0 && countPageTopic(page, 'offer') > 0;
  if (isOffer) return [];
  const travelers = listTravelers(page);
  return bookings.map((booking) => {
    const { type, range, tokens, ...fields } = booking;
    const confirmationCode = chooseConfirmationCode(references, booking, bookings);
    const draft = createDraft(type, { ...fields, confirmationCode, travelers, isCancelled });
    const isUnproven = type === 'hotel' && !confirmationCode && travelers.length === 0;
    return isUnproven ? markDoubtful(draft, getMomentFieldNames(type).start) : draft;
  });
}

// A reading is what one part of a mail yields: `{ drafts, facts, problemCodes }`. `facts` lists
// what each of its texts states apart from whole bookings.
import { attachBarcodes, createDraft } from '../draft.js';
import { PART_LIMITS } from '../problems.js';
import { isBoardingPass, readBoardingPass } from '../structured/boardingPass.js';
import { readTextFacts } from '../structured/textValues.js';
import { readTextDrafts } from '../text/index.js';

// Example: "https://example.com/app", which is an advertisement and not a ticket.
const WEB_ADDRESS = /^(?:https?:\/\/|www\.)/i;

export function createReading(fields) {
  return { drafts: [], facts: [], problemCodes: [], ...fields };
}

export function joinReadings(readings) {
  return {
    drafts: readings.flatMap((reading) => reading.drafts),
    facts: readings.flatMap((reading) => reading.facts),
    problemCodes: [...new Set(readings.flatMap((reading) => reading.problemCodes))],
  };
}

/** Returns `reading` with drafts that only fill gaps in the bookings of other readings. */
export function toSupplement(reading) {
  return { ...reading, drafts: reading.drafts.map((draft) => ({ ...draft, isSupplement: true })) };
}

function limitLines(lines) {
  let characterCount = 0;
  return lines.filter(({ cells }) => {
    characterCount += cells.reduce((sum, cell) => sum + cell.text.length + 1, 0);
    return characterCount <= PART_LIMITS.textCharacters;
  });
}

/** Reads free text, up to the limit on its length. Facts take a second pass, so they are optional. */
export function readLines(allLines, context, { needsFacts = true } = {}) {
  const lines = limitLines(allLines);
  const drafts = readTextDrafts(lines, context);
  const isTruncated = lines.length < allLines.length || drafts.some((draft) => draft.isTruncated);
  return createReading({
    drafts: drafts.map((draft) => ({
      ...draft,
      isTruncated,
      source: context.isOcr ? 'ocr' : 'text',
    })),
    facts: needsFacts ? [readTextFacts(lines, context)] : [],
    problemCodes: isTruncated ? ['text-too-long'] : [],
  });
}

function listTicketBarcodes(barcodes) {
  return barcodes.filter(
    (barcode) => !isBoardingPass(barcode) && !WEB_ADDRESS.test(barcode.payload),
  );
}

/** Adds the barcodes that were found beside the text of `reading` to it. */
export function addBarcodes(reading, barcodes, context) {
  const ticketBarcodes = listTicketBarcodes(barcodes);
  const textDrafts = reading.drafts.map((draft) =>
    draft.type === 'flight' ? draft : attachBarcodes(draft, ticketBarcodes),
  );
  const legs = barcodes.flatMap((barcode) => readBoardingPass(barcode, context.referenceDate));
  const isOneFlight = new Set(legs.map((leg) => leg.details.fromIata)).size === 1;
  const { departureTime, arrivalTime } = reading.facts[0] ?? {};
  // The barcode has no times. Where the text gave no flight, its labelled times are the flight's.
  const timeDrafts =
    isOneFlight && departureTime ? [createTimeDraft(legs[0], departureTime, arrivalTime)] : [];
  return { ...reading, drafts: [...legs, ...textDrafts, ...timeDrafts] };
}

function createTimeDraft(
  { details: { flightNumber, fromIata, toIata } },
  departureTime,
  arrivalTime,
) {
  return createDraft('flight', {
    isSupplement: true,
    start: { time: departureTime },
    end: { time: arrivalTime },
    details: { flightNumber, fromIata, toIata },
  });
}

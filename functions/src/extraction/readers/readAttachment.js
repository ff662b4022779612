import { readCalendarDrafts } from '../structured/calendar.js';
import { listCalendarEvents } from '../structured/calendarEvents.js';
import { listPasses } from '../structured/passArchive.js';
import { readPassDrafts } from '../structured/walletPass.js';
import { readBody } from './readBody.js';
import {
  addBarcodes,
  createReading,
  joinReadings,
  readLines,
  toSupplement,
} from './textReading.js';

function readCalendar(content, context) {
  return createReading({ drafts: readCalendarDrafts(listCalendarEvents(content), context) });
}

function readArchive(content, context) {
  return createReading({
    drafts: listPasses(content).flatMap((pass) => readPassDrafts(pass, context)),
  });
}

/** A barcode belongs to the legs on its own page or, if that page has none, to all legs. */
function readPageBarcodes(page, documentReading, context) {
  const pageReading = readLines(page.lines, context);
  const { drafts } = pageReading.drafts.length > 0 ? pageReading : documentReading;
  return addBarcodes(toSupplement({ ...pageReading, drafts }), page.barcodes, context);
}

/** The reading's `scans` are page images that need OCR. */
async function readPdf(content, context) {
  const { decodePdf } = await import('../pdf/decodePdf.js');
  const { pages, scans, problemCodes } = await decodePdf(content);
  const documentReading = readLines(
    pages.flatMap((page) => page.lines),
    context,
  );
  const barcodeReadings = pages
    .filter((page) => page.barcodes.length > 0)
    .map((page) => readPageBarcodes(page, documentReading, context));
  return {
    ...joinReadings([documentReading, ...barcodeReadings, createReading({ problemCodes })]),
    scans,
  };
}

const READERS_BY_KIND = {
  calendar: readCalendar,
  archive: readArchive,
  pdf: readPdf,
  html: (content, context) => readBody({ html: new TextDecoder().decode(content), context }),
  text: (content, context) => readBody({ text: new TextDecoder().decode(content), context }),
};

/** Reads an attachment of any kind but 'mail' and 'image'. */
export function readAttachment({ kind, content, context }) {
  return READERS_BY_KIND[kind](content, context);
}

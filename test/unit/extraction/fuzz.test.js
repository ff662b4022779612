// Calls the stages in this thread, where a crash fails the test and does not become a problem.
import fc from 'fast-check';
import {
  barcodeSchema,
  bookingSchema,
  partialBookingSchema,
} from '../../../functions/domain/bookingSchema.js';
import { assembleBookings } from '../../../functions/src/extraction/assemble/assembleBookings.js';
import { decodeMail } from '../../../functions/src/extraction/decode/mail.js';
import { findGlyphs } from '../../../functions/src/extraction/image/glyphs.js';
import { findSegments, renderSegment } from '../../../functions/src/extraction/image/segments.js';
import { estimateTextAngle } from '../../../functions/src/extraction/image/textAngle.js';
import { ExtractionError } from '../../../functions/src/extraction/problems.js';
import { readAttachment } from '../../../functions/src/extraction/readers/readAttachment.js';
import { readBody } from '../../../functions/src/extraction/readers/readBody.js';
import { readScan } from '../../../functions/src/extraction/readers/readScan.js';
import {
  BOARDING_PASS,
  buildJsonLd,
  buildPassArchive,
  buildPdf,
  CONTEXT,
  FLIGHT_LINES,
  readFixture,
} from './buildInputs.js';

// FUZZ_SEED and FUZZ_RUN_COUNT allow a longer search outside the test suite.
const OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 2027),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
};

const tokenArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    ...FLIGHT_LINES,
    ...`Hotel Exemplo|Check-in|Check-out|Pick-up|Drop-off|Rental car|Train|ICE 618|Köln Hbf|Paris|Seat 12A|Coach 7
      |cancelled|Subject: Fwd|Date:|→|to|LHR|LIS|QQQ|ZZ21|07:45|24:00|99:99|3pm|+1|03/05/27|29 Feb|31.02.2027|6 May 2027
      |0000-00-00|9999-12-31T23:59-23:59|2027-03-28T02:30Z|2027-05-03T07:45+01:00|constructor|__proto__|aztecCode:|${BOARDING_PASS}`
      .split('|')
      .map((token) => token.trim()),
  ),
);
const phraseArbitrary = fc
  .array(tokenArbitrary, { minLength: 1, maxLength: 3 })
  .map((tokens) => tokens.join(' '));
const rowsArbitrary = fc.array(fc.array(phraseArbitrary, { maxLength: 4 }), {
  maxLength: 30,
  size: 'max',
});

/** Splices random tokens into `content`, which is taken as bytes. */
function mutateContent(content) {
  const editArbitrary = fc.tuple(fc.nat(content.length), fc.nat(12), tokenArbitrary);
  const applyEdit = (text, [index, deleteCount, token]) =>
    text.slice(0, index) + token + text.slice(index + deleteCount);
  return fc
    .array(editArbitrary, { maxLength: 4 })
    .map((edits) => Buffer.from(edits.reduce(applyEdit, content.toString('latin1')), 'latin1'));
}

/** Fills the properties `names` with text, with values of any type, or with such objects again. */
function defineLooseObject(names, childArbitrary = phraseArbitrary) {
  const valueArbitrary = fc.oneof(
    tokenArbitrary,
    childArbitrary,
    fc.array(childArbitrary, { maxLength: 3 }),
    fc.jsonValue({ maxDepth: 1 }),
  );
  return fc.record(Object.fromEntries(names.split(/\s+/).map((name) => [name, valueArbitrary])), {
    requiredKeys: [],
  });
}

/** Passes when `read` gives only valid bookings, or refuses its input with a known code. */
async function expectValidResult(read) {
  const reading = await read().catch((error) => {
    if (error instanceof ExtractionError) return { drafts: [], facts: [] };
    throw error;
  });
  for (const booking of assembleBookings([reading])) {
    const schema = booking.reviewState === 'confirmed' ? bookingSchema : partialBookingSchema;
    expect(schema.safeParse(booking).error).toBeUndefined();
    expect(barcodeSchema.array().safeParse(booking.barcodes).error).toBeUndefined();
  }
}

function fuzzReader(arbitrary, read) {
  return fc.assert(
    fc.asyncProperty(arbitrary, (input) => expectValidResult(async () => read(input))),
    OPTIONS,
  );
}

function createAttachmentReader(kind) {
  return (content) => readAttachment({ kind, content, context: CONTEXT });
}

describe('seeded fuzzing finds no crash and no invalid booking in', () => {
  test.each(['flight-forwarded.eml', 'rental-json-ld.eml', 'train-microdata.eml'])(
    'mutations of %s',
    (filename) =>
      fuzzReader(mutateContent(readFixture(filename)), async (content) =>
        readBody({ ...(await decodeMail(content)), context: CONTEXT }),
      ),
  );

  test('text and tables of travel vocabulary', () =>
    fuzzReader(rowsArbitrary, (rows) => {
      const html = `<table>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table>`;
      const text = rows.map((cells) => cells.join('  ')).join('\n');
      return readBody({ html, text, hasOtherParts: true, context: CONTEXT });
    }));

  test('schema.org items', () => {
    const locationArbitrary = defineLooseObject('name iataCode address seatNumber');
    const childArbitrary = defineLooseObject(
      `name address flightNumber airline departureAirport arrivalAirport departureStation arrivalStation
       departureTime arrivalTime ticketToken ticketedSeat`,
      locationArbitrary,
    );
    const itemArbitrary = fc
      .tuple(
        fc.constantFrom('Flight', 'Lodging', 'Train', 'RentalCar'),
        defineLooseObject(
          `reservationNumber reservationStatus underName reservationFor reservedTicket checkinDate checkoutDate
         pickupTime dropoffTime pickupLocation airplaneSeat`,
          childArbitrary,
        ),
      )
      .map(([name, item]) => ({ ...item, '@type': `${name}Reservation` }));
    return fuzzReader(fc.array(itemArbitrary, { maxLength: 4 }), (items) =>
      readBody({ html: buildJsonLd(items), context: CONTEXT }),
    );
  });

  test('Wallet passes', () => {
    const fieldArbitrary = defineLooseObject('key label value dateStyle');
    const passArbitrary = fc.record({
      boardingPass: fc
        .tuple(
          fc.constantFrom('Air', 'Train', 'Bus'),
          defineLooseObject('primaryFields auxiliaryFields backFields', fieldArbitrary),
        )
        .map(([name, sections]) => ({ ...sections, transitType: `PKTransitType${name}` })),
      barcode: defineLooseObject('format message messageEncoding'),
      semantics: defineLooseObject('flightCode seats originalDepartureDate departureAirportCode'),
      relevantDate: tokenArbitrary,
    });
    return fuzzReader(
      passArbitrary.map((pass) => buildPassArchive(pass)),
      createAttachmentReader('archive'),
    );
  });

  test('mutations of an archive', () =>
    fuzzReader(
      mutateContent(buildPassArchive({ generic: {} })),
      createAttachmentReader('archive'),
    ));

  test('mutations of a calendar', () =>
    fuzzReader(mutateContent(readFixture('flight-event.ics')), createAttachmentReader('calendar')));

  test('mutations of a PDF', async () =>
    fuzzReader(mutateContent(await buildPdf([FLIGHT_LINES])), createAttachmentReader('pdf')));

  test('text boxes beside a mutated boarding pass', () => {
    const sizeArbitrary = fc.nat(200);
    const boxArbitrary = fc
      .record({
        text: phraseArbitrary,
        left: sizeArbitrary,
        top: sizeArbitrary,
        width: sizeArbitrary,
        height: fc.nat(20),
      })
      .map((box) => ({ ...box, words: [{ text: box.text, confidence: box.left }] }));
    const scanArbitrary = fc.tuple(
      fc.array(boxArbitrary),
      mutateContent(Buffer.from(BOARDING_PASS)),
    );
    return fuzzReader(scanArbitrary, ([textBoxes, payload]) =>
      readScan({
        textBoxes,
        barcodes: [{ format: 'aztec', payload: payload.toString('latin1') }],
        context: CONTEXT,
      }),
    );
  });

  test('images of random rectangles', () => {
    const rectangleArbitrary = fc.tuple(
      fc.nat(90),
      fc.nat(60),
      fc.nat(20),
      fc.nat(20),
      fc.nat(255),
    );
    const checkImage = (width, height, rectangles) => {
      const pixels = new Uint8Array(width * height).fill(200);
      for (const [left, top, columnCount, rowCount, level] of rectangles) {
        for (let y = top; y < top + rowCount; y += 1)
          pixels.fill(level, y * width + left, y * width + left + columnCount);
      }
      const image = { width, height, pixels };
      const glyphs = findGlyphs(image);
      const crops = findSegments(glyphs, width, estimateTextAngle(glyphs)).map((segment) =>
        renderSegment(segment, image, 1),
      );
      expect(crops.filter((crop) => !(crop.pixels.length > 0))).toEqual([]);
    };
    const sideArbitrary = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(
        sideArbitrary,
        sideArbitrary,
        fc.array(rectangleArbitrary, { maxLength: 30 }),
        checkImage,
      ),
      OPTIONS,
    );
  });
});

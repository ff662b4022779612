import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../../functions/domain/limits.js';
import { createTicketReader } from '../../../functions/src/adapters/ticketReader.js';
import {
  BOARDING_PASS,
  extractMail,
  FLIGHT_LINES,
  formatSchedule,
  REFERENCE_DATE,
  renderBarcode,
  renderTicket,
} from './buildInputs.js';

const EXPECTED_SCHEDULES = ['2027-05-03 07:45 → 2027-05-03 10:25'];
const TABLE = { background: '#654' };
const ticketReader = createTicketReader();

function readPhoto(image, signal) {
  return ticketReader.read(image, { referenceDate: REFERENCE_DATE, signal });
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, ...TABLE } });
}

describe('TicketReader', () => {
  test.each([7, 95, 176])('reads a ticket that is turned by %d degrees', async (angle) => {
    const photo = await sharp(await renderTicket(FLIGHT_LINES))
      .rotate(angle, TABLE)
      .jpeg()
      .toBuffer();
    expect((await readPhoto(photo)).map(formatSchedule)).toEqual(EXPECTED_SCHEDULES);
  });

  test('applies a mirrored EXIF orientation', async () => {
    const mirrored = sharp(await renderTicket(FLIGHT_LINES)).flop();
    const photo = await mirrored.withMetadata({ orientation: 2 }).jpeg().toBuffer();
    expect((await readPhoto(photo)).map(formatSchedule)).toEqual(EXPECTED_SCHEDULES);
  });

  test('reads light text on a dark ground', async () => {
    const screenshot = await renderTicket(FLIGHT_LINES, { paper: '#125', ink: '#fff' });
    expect((await readPhoto(screenshot)).map(formatSchedule)).toEqual(EXPECTED_SCHEDULES);
  });

  test('confirms a tilted pass by its barcode', async () => {
    const barcode = await renderBarcode('pdf417', BOARDING_PASS, { scale: 4, padding: 4 });
    const photo = await sharp(await renderTicket(FLIGHT_LINES, { barcode }))
      .rotate(-9, TABLE)
      .jpeg()
      .toBuffer();
    expect(await readPhoto(photo)).toMatchObject([
      { reviewState: 'confirmed', details: { seats: ['23C'] }, barcodes: [{ format: 'pdf417' }] },
    ]);
  });

  test('a photo attached to a mail needs review when no barcode backs its code', async () => {
    const attachments = [{ filename: 'ticket.png', content: await renderTicket(FLIGHT_LINES) }];
    const { bookings } = await extractMail({ attachments });
    expect(bookings).toMatchObject([
      { reviewFields: expect.arrayContaining(['confirmationCode']) },
    ]);
  });

  test.each([
    [800, 600],
    [1, 1],
    [3000, 2],
  ])('finds nothing in a blank photo of %d × %d pixels', async (width, height) => {
    expect(await readPhoto(await createBlankImage(width, height).png().toBuffer())).toEqual([]);
  });

  test.each([
    ['too many bytes', 'image-too-large', () => Buffer.alloc(PHOTO_LIMITS.bytes + 1)],
    ['too many pixels', 'image-too-large', () => createBlankImage(8100, 8000).png().toBuffer()],
    ['another format', 'image-unsupported', () => createBlankImage(80, 60).webp().toBuffer()],
    [
      'a truncated file',
      'image-unsupported',
      async () => (await renderTicket([])).subarray(0, 200),
    ],
  ])('refuses %s with %s', async (_, code, createImage) => {
    await expect(readPhoto(await createImage())).rejects.toMatchObject({ code });
  });

  test('rejects with the reason of an abort, and reads again afterwards', async () => {
    const photo = await renderTicket(FLIGHT_LINES);
    await expect(readPhoto(photo, AbortSignal.timeout(100))).rejects.toMatchObject({
      name: 'TimeoutError',
    });
    expect(await readPhoto(photo)).toHaveLength(1);
  });
});

import { degrees, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { layoutPositionedText } from '../../../functions/src/extraction/layout/positionedLayout.js';
import {
  BOARDING_PASS,
  buildPdf,
  extractFile,
  FLIGHT_LINES,
  formatSchedule,
  renderBarcode,
  renderTicket,
} from './buildInputs.js';

const TIME_LINES = ['Boarding pass', 'Boarding: 07:05', 'Departure: 07:45', 'Arrival: 10:25'];
const EXPECTED_SCHEDULE = '2027-05-03 07:45 → 2027-05-03 10:25';

function createImageDrawer(png, size) {
  return async (page, pdf) => page.drawImage(await pdf.embedPng(png), { x: 50, y: 50, ...size });
}

async function drawBarcodeModules(page) {
  const png = await renderBarcode('azteccode', BOARDING_PASS, { scale: 1 });
  const { data, info } = await sharp(png)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  data.forEach((level, index) => {
    const [x, y] = [50 + (index % info.width), 300 - Math.floor(index / info.width)];
    if (level < 128) page.drawRectangle({ x, y, width: 1, height: 1, color: rgb(0, 0, 0) });
  });
}

describe('positioned text', () => {
  const createBox = (text, left, top) => ({ text, left, top, width: text.length * 6, height: 10 });
  const listTexts = (boxes) =>
    layoutPositionedText(boxes).map(({ cells }) => cells.map(({ text }) => text));

  test('near boxes join into a cell, and distant ones do not', () => {
    const boxes = [
      createBox('07:45', 200, 1),
      createBox('Lis', 0, 0),
      createBox('bon', 18, 0),
      createBox('(LIS)', 40, 0),
    ];
    expect(listTexts(boxes)).toEqual([['Lisbon (LIS)', '07:45']]);
  });

  test('a value has the column of the label above it', () => {
    const boxes = [createBox('Gate', 0, 0), createBox('Seat', 120, 0), createBox('23C', 120, 14)];
    expect(layoutPositionedText(boxes).map(({ cells }) => cells.at(-1).column)).toEqual([20, 20]);
  });

  test('runs of spaces separate cells', () => {
    expect(listTexts([createBox('ZZ 1357   03MAY', 0, 0)])).toEqual([['ZZ 1357', '03MAY']]);
  });

  test('text that is printed twice for boldness counts once', () => {
    expect(listTexts([createBox('Seat', 0, 0), createBox('Seat', 0.4, 0)])).toEqual([['Seat']]);
  });
});

describe('PDF files', () => {
  test('a booking may span two pages', async () => {
    const { bookings } = await extractFile(
      await buildPdf([FLIGHT_LINES.slice(0, 5), FLIGHT_LINES.slice(5)]),
    );
    expect(bookings.map(formatSchedule)).toEqual([EXPECTED_SCHEDULE]);
  });

  test('a rotated page reads like an upright one', async () => {
    const pdf = await buildPdf([FLIGHT_LINES], (page) => page.setRotation(degrees(90)));
    expect((await extractFile(pdf)).bookings.map(formatSchedule)).toEqual([EXPECTED_SCHEDULE]);
  });

  test.each([
    ['azteccode', 'aztec'],
    ['pdf417', 'pdf417'],
    ['qrcode', 'qr'],
    ['datamatrix', 'datamatrix'],
  ])('an embedded %s supplies the flight for the printed times', async (encoderName, format) => {
    const png = await renderBarcode(encoderName, BOARDING_PASS, { scale: 1 });
    const { bookings } = await extractFile(await buildPdf([TIME_LINES], createImageDrawer(png)));
    expect(bookings).toMatchObject([
      {
        title: 'ZZ 1357 · LHR → LIS',
        reviewState: 'confirmed',
        barcodes: [{ format, payload: BOARDING_PASS }],
      },
    ]);
    expect(formatSchedule(bookings[0])).toBe(EXPECTED_SCHEDULE);
  });

  test('a barcode that is drawn as shapes is read', async () => {
    const { bookings } = await extractFile(await buildPdf([TIME_LINES], drawBarcodeModules));
    expect(bookings).toMatchObject([{ barcodes: [{ payload: BOARDING_PASS }] }]);
  });

  test('a binary barcode stays with the train on its page', async () => {
    const buildPage = (date, origin, destination) => [
      'Train ticket',
      `Date: ${date}`,
      'Train: ICE 618',
      `From: ${origin}`,
      `To: ${destination}`,
      'Departure: 08:09',
      'Arrival: 12:14',
    ];
    const pages = [
      buildPage('3 May 2027', 'Köln Hbf', 'Hamburg Hbf'),
      buildPage('6 May 2027', 'Hamburg Hbf', 'Köln Hbf'),
    ];
    const png = await renderBarcode('azteccode', '#T^000^200^255', { parse: true });
    const { bookings } = await extractFile(await buildPdf(pages, createImageDrawer(png)));
    expect(bookings.map(({ barcodes }) => barcodes.map(({ payload }) => payload))).toEqual([
      ['#T\x00\xc8\xff'],
      [],
    ]);
  });

  test('a scanned page is read by OCR', async () => {
    const drawScan = createImageDrawer(await renderTicket(FLIGHT_LINES), {
      width: 500,
      height: 350,
    });
    const { bookings } = await extractFile(await buildPdf([[]], drawScan));
    expect(bookings.map(formatSchedule)).toEqual([EXPECTED_SCHEDULE]);
  });
});

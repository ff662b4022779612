// Builds the inputs of the extraction tests, and reads results back as wall-clock text.
import { readFileSync } from 'node:fs';
import { toSVG } from '@bwip-js/generic';
import { strToU8, zipSync } from 'fflate';
import { createTransport } from 'nodemailer';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { getLocalEnd, getLocalStart } from '../../../functions/domain/booking.js';
import { extractFromFile, extractFromMail } from '../../../functions/src/extraction/index.js';

export const REFERENCE_DATE = '2027-04-20';
export const CONTEXT = { referenceDate: REFERENCE_DATE, subject: '', senderName: '' };
/** ZZ1357 from London to Lisbon on day 123 (3 May), seat 23C. */
export const BOARDING_PASS = 'M1EXEMPLO/ANAMS       EK7QX2M LHRLISZZ 1357 123Y023C0042 100';
export const FLIGHT_LINES = [
  'Booking reference: K7QX2M',
  'Passenger: Ana Exemplo',
  'Flight: ZZ 1357',
  'Date: 3 May 2027',
  'From: London (LHR)',
  'To: Lisbon (LIS)',
  'Departure: 07:45',
  'Arrival: 10:25',
];

const composer = createTransport({ streamTransport: true, buffer: true });

export function readFixture(filename) {
  return readFileSync(new URL(`../../fixtures/files/${filename}`, import.meta.url));
}

/** `fields` are those of a Nodemailer message. */
export async function buildMail(fields) {
  const defaults = {
    from: 'ana@example.com',
    subject: 'Your booking',
    date: `${REFERENCE_DATE}T09:00:00Z`,
  };
  return (await composer.sendMail({ ...defaults, to: 'trip@example.com', ...fields })).message;
}

export async function extractMail(fields) {
  return extractFromMail(await buildMail(fields), { referenceDate: REFERENCE_DATE });
}

export function extractFile(content) {
  return extractFromFile(Buffer.from(content), { referenceDate: REFERENCE_DATE });
}

export function buildJsonLd(items, visibleText = '') {
  return `<script type="application/ld+json">${JSON.stringify(items)}</script><pre>${visibleText}</pre>`;
}

export function buildPassArchive(pass, files = {}) {
  return Buffer.from(zipSync({ 'pass.json': strToU8(JSON.stringify(pass)), ...files }));
}

export function renderBarcode(format, payload, options) {
  const svg = toSVG({ bcid: format, text: payload, backgroundcolor: 'FFFFFF', ...options });
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** `drawPage(page, pdf)` adds to the first page. Each of `pages` is a list of text lines. */
export async function buildPdf(pages, drawPage) {
  const pdf = await PDFDocument.create();
  for (const lines of pages) {
    const page = pdf.addPage();
    lines.forEach((line, index) => page.drawText(line, { x: 50, y: 780 - index * 20, size: 11 }));
  }
  await drawPage?.(pdf.getPage(0), pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** Renders `lines`, and a barcode given as PNG, on paper. */
export async function renderTicket(lines, { barcode, paper = '#eee', ink = '#111' } = {}) {
  const texts = lines.map((line, index) => `<text x="60" y="${90 + index * 64}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1300" height="900" font-size="38"
    font-family="sans-serif" fill="${ink}"><rect width="1300" height="900" fill="${paper}"/>${texts.join('')}</svg>`;
  const overlays = barcode ? [{ input: barcode, left: 60, top: 640 }] : [];
  return sharp(Buffer.from(svg)).composite(overlays).png().toBuffer();
}

/** "2027-05-03 07:45 → 2027-05-03 10:25", in the booking's own zones. */
export function formatSchedule(booking) {
  const formatMoment = (moment) => [moment?.date, moment?.time].filter(Boolean).join(' ');
  return [getLocalStart(booking), getLocalEnd(booking)].map(formatMoment).join(' → ');
}

export function listProblemCodes({ problems }) {
  return problems.map((problem) => problem.code);
}

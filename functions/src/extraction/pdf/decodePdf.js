import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { scanEmbeddedImage } from '../image/barcodes.js';
import { createProjection } from '../image/raster.js';
import { layoutPositionedText } from '../layout/positionedLayout.js';
import { ExtractionError, PART_LIMITS } from '../problems.js';
import { listPageImages } from './pageImages.js';

const MAX_IMAGE_PIXEL_COUNT = 16_000_000;
const MIN_SCAN_PIXEL_COUNT = 300_000;
const MAX_SCAN_COUNT = 2;
// A page with fewer lines than this is a scan, at most with a printed header and footer.
const MIN_TEXT_LINE_COUNT = 3;

// PDF.js needs this method to decode images and fonts, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(
  byteLength = this.byteLength,
) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(this, 0, Math.min(byteLength, this.byteLength)));
  return bytes.buffer;
};

/** Text in another direction, such as a rotated stub, forms its own lines after the main text. */
async function readPageLines(page, { Util }) {
  const { transform: pageMatrix } = page.getViewport({ scale: 1 });
  const boxesByTurnCount = [[], [], [], []];
  for (const item of (await page.getTextContent()).items) {
    if (!item.str?.trim()) continue;
    const [a, b, c, d, x, y] = Util.transform(pageMatrix, item.transform);
    const turnCount = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
    const origin = createProjection((turnCount * Math.PI) / 2)(x, y);
    const height = Math.hypot(c, d);
    const box = {
      text: item.str,
      left: origin.x,
      top: origin.y - height,
      width: item.width,
      height,
    };
    boxesByTurnCount[turnCount]?.push(box);
  }
  return boxesByTurnCount
    .sort((first, second) => second.length - first.length)
    .flatMap(layoutPositionedText);
}

async function decodePage(page, pdfjs) {
  const lines = await readPageLines(page, pdfjs);
  const images = await listPageImages(page, pdfjs);
  const barcodes = (await Promise.all(images.map(scanEmbeddedImage))).flat();
  const isScan = (image) =>
    lines.length < MIN_TEXT_LINE_COUNT && image.pixels.length >= MIN_SCAN_PIXEL_COUNT;
  page.cleanup();
  return { lines, barcodes, scans: images.filter(isScan) };
}

async function openPdf(content) {
  try {
    // PDF.js detaches the buffer that it is given.
    return await getDocumentProxy(new Uint8Array(content), {
      maxImageSize: MAX_IMAGE_PIXEL_COUNT,
      verbosity: 0,
    });
  } catch (cause) {
    const code = cause.name === 'PasswordException' ? 'pdf-encrypted' : 'part-damaged';
    throw new ExtractionError(code, { cause });
  }
}

/**
 * Returns `{ pages, scans, problemCodes }`. A page is `{ lines, barcodes }`, and `scans` are the
 * grayscale images of the first pages that have no text.
 */
export async function decodePdf(content) {
  const pdfjs = await getResolvedPDFJS();
  const pdf = await openPdf(content);
  const decoded = { pages: [], scans: [], problemCodes: [] };
  if (pdf.numPages > PART_LIMITS.pdfPages) decoded.problemCodes.push('pdf-too-long');
  try {
    for (let number = 1; number <= Math.min(pdf.numPages, PART_LIMITS.pdfPages); number += 1) {
      const { scans, ...page } = await decodePage(await pdf.getPage(number), pdfjs);
      decoded.pages.push(page);
      decoded.scans = [...decoded.scans, ...scans].slice(0, MAX_SCAN_COUNT);
    }
  } catch {
    // The pages before the damaged one are still read.
    decoded.problemCodes.push('part-damaged');
  } finally {
    await pdf.destroy();
  }
  return decoded;
}

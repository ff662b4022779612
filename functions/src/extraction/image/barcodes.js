import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { encodePgm, enlargeImage, getBounds } from './raster.js';

const FORMATS_BY_SYMBOLOGY = {
  Aztec: 'aztec',
  PDF417: 'pdf417',
  QRCode: 'qr',
  DataMatrix: 'datamatrix',
  Code128: 'code128',
};
const MAX_BARCODE_COUNT = 12;
const MIN_BARCODE_SIZE = 15;
// Sizes in pixels that a generated barcode image is enlarged towards.
const TARGET_WIDTH = 500;
const TARGET_HEIGHT = 150;
const QUIET_ZONE = 24;

// Without `wasmBinary`, the library downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

/** Returns `{ format, payload, bounds }` for each barcode in a grayscale image. */
export async function scanBarcodes(image) {
  const results = await readBarcodes(encodePgm(image), {
    formats: Object.keys(FORMATS_BY_SYMBOLOGY),
    maxNumberOfSymbols: MAX_BARCODE_COUNT,
  });
  return results
    .filter((result) => result.isValid && FORMATS_BY_SYMBOLOGY[result.symbology])
    .map((result) => ({
      format: FORMATS_BY_SYMBOLOGY[result.symbology],
      payload: Buffer.from(result.bytes).toString('latin1'),
      bounds: getBounds(Object.values(result.position)),
    }));
}

/** Scans a generated image, which often has one pixel per module and no quiet zone. */
export async function scanEmbeddedImage(image) {
  if (Math.max(image.width, image.height) < MIN_BARCODE_SIZE) return [];
  const scaleX = Math.ceil(TARGET_WIDTH / Math.max(image.width, image.height));
  const scaleY = Math.max(scaleX, Math.ceil(TARGET_HEIGHT / image.height));
  return scanBarcodes(enlargeImage(image, { scaleX, scaleY, margin: QUIET_ZONE }));
}

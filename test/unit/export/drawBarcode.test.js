import { jest } from '@jest/globals';
import sharp from 'sharp';
import { scanBarcodes } from '../../../functions/src/extraction/image/barcodes.js';
import { drawBarcode } from '../../../src/utils/drawBarcode.js';

const BOARDING_PASS = 'M1EXAMPLE/ANA         EK7QP2M LHRLISTP 1351 123Y012A0025 100^160SIGNATURE  ';
const EVERY_BYTE = String.fromCharCode(...Array.from({ length: 256 }, (_, byte) => byte));

/** Rasterizes the drawing and reads it with the importer's scanner, which is a different library. */
async function scanDrawing({ svg }) {
  const { data, info } = await sharp(Buffer.from(svg), { density: 288 })
    .flatten({ background: 'white' })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: 'white' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return scanBarcodes({ pixels: data, width: info.width, height: info.height });
}

describe.each(['aztec', 'pdf417', 'qr', 'datamatrix'])('a drawn %s code', (format) => {
  test.each([
    ['a boarding pass', BOARDING_PASS],
    ['binary data', EVERY_BYTE],
  ])('decodes to exactly the payload of %s', async (_, payload) => {
    expect(await scanDrawing(drawBarcode({ format, payload }))).toMatchObject([
      { format, payload },
    ]);
  });
});

test('a drawn Code 128 decodes to exactly its payload', async () => {
  const barcode = { format: 'code128', payload: 'TKT-0471902' };

  expect(await scanDrawing(drawBarcode(barcode))).toMatchObject([barcode]);
});

test('a payload too long for its format gives no drawing', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  expect(drawBarcode({ format: 'pdf417', payload: EVERY_BYTE.repeat(15) })).toBeNull();
});

import { runDocumentTask, runImageTask } from './workers/pool.js';

// sharp is loaded on first use, because most mail has no picture to read.
function importDecoder() {
  return import('./image/decodeImage.js');
}

/** Reads the text and barcodes of a grayscale image. */
export async function readGrayscaleImage(image, context, signal) {
  const preview = await (await importDecoder()).createPreview(image);
  const scan = await runImageTask('scanImage', { image, preview }, signal);
  return runDocumentTask('readScan', { ...scan, context }, signal);
}

/** Reads the text and barcodes of a JPEG or PNG file. */
export async function readImageFile(content, context, signal) {
  return readGrayscaleImage(await (await importDecoder()).decodeImage(content), context, signal);
}

/** Reads only the barcodes of a JPEG or PNG file, which takes a fraction of the time. */
export async function readImageBarcodes(content, context, signal) {
  const image = await (await importDecoder()).decodeImage(content);
  const barcodes = await runDocumentTask('scanEmbeddedImage', image, signal);
  return runDocumentTask('readScan', { textBoxes: [], barcodes, context }, signal);
}

import { decodeMail } from '../decode/mail.js';
import { readAttachment } from '../readers/readAttachment.js';
import { readBody } from '../readers/readBody.js';
import { readScan } from '../readers/readScan.js';
import { defineTasks } from './defineTasks.js';

async function scanEmbeddedImage(image) {
  const barcodeScanner = await import('../image/barcodes.js');
  return barcodeScanner.scanEmbeddedImage(image);
}

export default defineTasks({ decodeMail, readBody, readAttachment, readScan, scanEmbeddedImage });

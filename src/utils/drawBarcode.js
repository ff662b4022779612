import { azteccode, code128, datamatrix, drawingSVG, pdf417, qrcode } from '@bwip-js/generic';

const ENCODERS_BY_FORMAT = { aztec: azteccode, pdf417, qr: qrcode, datamatrix, code128 };

// Example: 'viewBox="0 0 103 21"'.
const VIEW_BOX_SIZE = /viewBox="0 0 ([\d.]+) ([\d.]+)"/;

/** Returns `{ svg, aspectRatio }` for a stored barcode, or null if its format cannot hold the payload. */
export function drawBarcode({ format, payload }) {
  try {
    // `binarytext` encodes each character as one byte instead of as UTF-8.
    const svg = ENCODERS_BY_FORMAT[format]({ text: payload, binarytext: true }, drawingSVG());
    const [, width, height] = VIEW_BOX_SIZE.exec(svg);
    return { svg, aspectRatio: width / height };
  } catch (error) {
    console.warn(`Cannot encode a ${payload.length}-byte payload as ${format}: ${error}`);
    return null;
  }
}

import { scanBarcodes } from './barcodes.js';
import { findGlyphs } from './glyphs.js';
import { createProjection, deskewImage, getRotatedBounds } from './raster.js';
import { recognizeText } from './recognizeText.js';
import { estimateTextAngle } from './textAngle.js';

const QUARTER_TURN = Math.PI / 2;

/** The modules of a barcode look like letters, and would be read as noise. */
function removeBarcodeGlyphs(glyphs, barcodes, preview, skew) {
  const project = createProjection(skew);
  const origin = getRotatedBounds(preview, skew);
  return glyphs.filter((glyph) => {
    const point = project(glyph.x, glyph.y);
    const [x, y] = [point.x - origin.left, point.y - origin.top];
    return !barcodes.some(
      ({ bounds }) =>
        x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom,
    );
  });
}

/**
 * Returns `{ textBoxes, barcodes }` of a photo or screenshot in any orientation. `preview` is the
 * scaled copy of the grayscale `image` that `createPreview` returns.
 */
export async function scanImage({ image, preview }) {
  const allGlyphs = findGlyphs(preview);
  const angle = estimateTextAngle(allGlyphs);
  // PDF417 decodes only when its rows are parallel to an edge of the image.
  const skew = angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
  const barcodes = await scanBarcodes(deskewImage(preview, skew));
  const glyphs = removeBarcodeGlyphs(allGlyphs, barcodes, preview, skew);
  const textAngle = barcodes.length > 0 ? estimateTextAngle(glyphs) : angle;
  const textBoxes = await recognizeText({ image, preview, glyphs, angle: textAngle });

  const mayHaveFineBarcode = barcodes.length === 0 && image.width > preview.width;
  if (!mayHaveFineBarcode) return { textBoxes, barcodes };
  return { textBoxes, barcodes: await scanBarcodes(deskewImage(image, skew)) };
}

import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../../domain/limits.js';
import { detectFileKind } from '../decode/fileKind.js';
import { ExtractionError } from '../problems.js';

// Longer sides in pixels. Text is located in the preview and read from the image.
const MAX_IMAGE_SIZE = 3600;
const PREVIEW_SIZE = 2000;
const MAX_PREVIEW_ENLARGEMENT = 2;
const DECODE_TIMEOUT_SECONDS = 15;

async function toGrayscale(pipeline) {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw({ depth: 'uchar' })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

function rejectAsUnsupported(cause) {
  throw new ExtractionError('image-unsupported', { cause });
}

/** Decodes a JPEG or PNG file into an upright grayscale image. */
export async function decodeImage(content) {
  if (content.length > PHOTO_LIMITS.bytes) throw new ExtractionError('image-too-large');
  if (detectFileKind({ content }) !== 'image') rejectAsUnsupported();
  const input = sharp(content, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { width, height } = await input.metadata().catch(rejectAsUnsupported);
  if (width * height > PHOTO_LIMITS.pixels) throw new ExtractionError('image-too-large');
  return toGrayscale(
    input
      .flatten({ background: 'white' })
      .resize(MAX_IMAGE_SIZE, MAX_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true }),
  ).catch(rejectAsUnsupported);
}

/** Scales a grayscale image to the size that the glyph finder's constants assume. */
export function createPreview({ width, height, pixels }) {
  const size = Math.min(PREVIEW_SIZE, Math.max(width, height) * MAX_PREVIEW_ENLARGEMENT);
  const input = sharp(pixels, { raw: { width, height, channels: 1 } });
  return toGrayscale(input.resize(size, size, { fit: 'inside' }));
}

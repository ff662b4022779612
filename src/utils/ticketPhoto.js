import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

// Keeps small print and barcodes legible, and the upload far below the 10 MB limit.
const MAX_EDGE_PIXELS = 2600;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

/**
 * Resolves to the photo from `source` ("camera" or "library"), or to undefined if the user cancels.
 * The system's photo picker needs no permission.
 */
export async function pickPhoto(source) {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return (await launchPicker(PICKER_OPTIONS)).assets?.[0];
}

/** Converts a picked photo, which may be HEIC or 48 megapixels, to a downscaled JPEG in base64. */
export async function encodePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return base64;
}

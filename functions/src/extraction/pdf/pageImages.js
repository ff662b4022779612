// Collects what may be a barcode or a scan from a page's drawing operations, without rendering it.
import { createImage, getBounds, mergeBounds, WHITE } from '../image/raster.js';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const MAX_IMAGE_COUNT = 12;
// A barcode drawn as shapes has many of them, each small. Sizes are in points.
const MIN_MODULE_COUNT = 40;
const MAX_MODULE_AREA = 2500;
const VECTOR_PIXELS_PER_POINT = 4;
const MAX_VECTOR_PIXEL_COUNT = 12_000_000;
const VECTOR_MARGIN = 6;
// Example: "#1a1a1a".
const DARK_COLOR = /^#[0-7].[0-7].[0-9].$/;
// The commands of a PDF.js path, and how many numbers follow each.
const MOVE_TO = 0;
const OPERAND_COUNTS = [2, 2, 6, 4, 0];

function unpackBits({ width, height, data }) {
  const rowByteCount = Math.ceil(width / 8);
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const x = index % width;
    const byte = data[Math.floor(index / width) * rowByteCount + (x >> 3)];
    return byte & (0x80 >> (x % 8)) ? WHITE : 0;
  });
  return { width, height, pixels };
}

/** PDF.js decodes to packed bits, RGB or RGBA. The green channel stands for brightness. */
function toGrayscale(pdfImage) {
  const { width, height, data } = pdfImage;
  const channelCount = data.length / (width * height);
  if (channelCount < 3) return unpackBits(pdfImage);
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const opacity = channelCount === 4 ? data[index * 4 + 3] / WHITE : 1;
    return WHITE - (WHITE - data[index * channelCount + 1]) * opacity;
  });
  return { width, height, pixels };
}

function getPageObject(page, objectId) {
  const objects = objectId.startsWith('g_') ? page.commonObjs : page.objs;
  return new Promise((resolve) => objects.get(objectId, resolve));
}

/** An operand is an image, the id of an image, or a mask whose `data` is such an id. */
async function loadImage(page, operand) {
  const objectId = [operand, operand.data].find((value) => typeof value === 'string');
  const pdfImage = objectId ? await getPageObject(page, objectId) : operand;
  return pdfImage?.data ? [toGrayscale(pdfImage)] : [];
}

function listSubpathBounds(path, [a, b, c, d, e, f]) {
  const subpaths = [];
  for (let index = 0; index < path.length; index += 1 + OPERAND_COUNTS[path[index]]) {
    if (path[index] === MOVE_TO) subpaths.push([]);
    if (OPERAND_COUNTS[path[index]] !== 2) continue;
    const [x, y] = [path[index + 1], path[index + 2]];
    subpaths.at(-1)?.push({ x: a * x + c * y + e, y: -(b * x + d * y + f) });
  }
  return subpaths.map(getBounds);
}

function listDarkRectangles(operations, { OPS, Util }) {
  const rectangles = [];
  const savedStates = [];
  let state = { matrix: IDENTITY_MATRIX, isDark: true };
  const applyMatrix = (matrix) => ({ ...state, matrix: Util.transform(state.matrix, matrix) });
  for (const { code, operands } of operations) {
    if (code === OPS.save || code === OPS.paintFormXObjectBegin) savedStates.push(state);
    if (code === OPS.restore || code === OPS.paintFormXObjectEnd)
      state = savedStates.pop() ?? state;
    if (code === OPS.transform) state = applyMatrix(operands);
    if (code === OPS.paintFormXObjectBegin) state = applyMatrix(operands[0] ?? IDENTITY_MATRIX);
    if (code === OPS.setFillRGBColor) state = { ...state, isDark: DARK_COLOR.test(operands[0]) };
    if (code === OPS.constructPath && state.isDark) {
      const [paintCode, [path]] = operands;
      const isFilled = [OPS.fill, OPS.eoFill, OPS.fillStroke].includes(paintCode);
      if (isFilled && path) rectangles.push(listSubpathBounds(path, state.matrix));
    }
  }
  return rectangles
    .flat()
    .filter((box) => (box.right - box.left) * (box.bottom - box.top) <= MAX_MODULE_AREA);
}

function paintRectangles(rectangles) {
  if (rectangles.length < MIN_MODULE_COUNT) return [];
  const bounds = mergeBounds(rectangles);
  const toX = (x) => Math.round((x - bounds.left + VECTOR_MARGIN) * VECTOR_PIXELS_PER_POINT);
  const toY = (y) => Math.round((y - bounds.top + VECTOR_MARGIN) * VECTOR_PIXELS_PER_POINT);
  const width = toX(bounds.right + VECTOR_MARGIN);
  const height = toY(bounds.bottom + VECTOR_MARGIN);
  if (width * height > MAX_VECTOR_PIXEL_COUNT) return [];
  const image = createImage(width, height);
  for (const { left, top, right, bottom } of rectangles) {
    for (let y = toY(top); y < toY(bottom); y += 1) {
      image.pixels.fill(0, y * width + toX(left), y * width + toX(right));
    }
  }
  return [image];
}

/** Returns the page's embedded images, and one image of its small dark shapes, in grayscale. */
export async function listPageImages(page, pdfjs) {
  const { OPS } = pdfjs;
  const { fnArray, argsArray } = await page.getOperatorList();
  const operations = fnArray.map((code, index) => ({ code, operands: argsArray[index] }));
  const imageCodes = [
    OPS.paintImageXObject,
    OPS.paintInlineImageXObject,
    OPS.paintImageMaskXObject,
  ];
  const images = await Promise.all(
    operations
      .filter(({ code }) => imageCodes.includes(code))
      .slice(0, MAX_IMAGE_COUNT)
      .map(({ operands }) => loadImage(page, operands[0])),
  );
  return [...images.flat(), ...paintRectangles(listDarkRectangles(operations, pdfjs))];
}

// Finds letter-sized marks, dark on light and light on dark, under uneven lighting.
import { createImage, invertImage, WHITE } from './raster.js';

const TILE_SIZE = 4;
// Radii in tiles. The background window must be wider than the thickest stroke, and the ink window
// narrow enough that a gray label is not measured against the black value beside it.
const BACKGROUND_RADIUS = 5;
const INK_RADIUS = 1;
const MIN_CONTRAST = 16;
const MIN_PIXEL_COUNT = 4;
const MAX_GLYPH_SIZE = 260;
// Of the square on a mark's longer side. Rules and wood grain cover less.
const MIN_AREA_SHARE = 0.045;
const MAX_GLYPH_COUNT = 20_000;
const SURROUND_MARGIN = 2;
// Neighboring letters darken the lowest third of a surround. Above that, paper is nearly uniform.
const SURROUND_QUANTILES = [
  { share: 0.38, minContrastShare: 0.62 },
  { share: 0.6, minContrastShare: 0.82 },
];
const TEXT_CONTRAST_RANK = 40;

/** Takes the maximum within `radius` along each row, and returns the result transposed. */
function dilateRows({ width, height, pixels }, radius) {
  const output = createImage(height, width);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const lastIndex = y * width + Math.min(width - 1, x + radius);
      let maximum = 0;
      for (let index = y * width + Math.max(0, x - radius); index <= lastIndex; index += 1) {
        if (pixels[index] > maximum) maximum = pixels[index];
      }
      output.pixels[x * height + y] = maximum;
    }
  }
  return output;
}

function dilateImage(image, radius) {
  return dilateRows(dilateRows(image, radius), radius);
}

function erodeImage(image, radius) {
  return invertImage(dilateImage(invertImage(image), radius));
}

/** The mean and the minimum of each tile. */
function summarizeTiles({ width, height, pixels }) {
  const means = createImage(Math.floor(width / TILE_SIZE), Math.floor(height / TILE_SIZE));
  const minima = createImage(means.width, means.height);
  const sums = new Uint16Array(means.pixels.length);
  for (let y = 0; y < means.height * TILE_SIZE; y += 1) {
    for (let x = 0; x < means.width * TILE_SIZE; x += 1) {
      const tileIndex = ((y / TILE_SIZE) | 0) * means.width + ((x / TILE_SIZE) | 0);
      const value = pixels[y * width + x];
      sums[tileIndex] += value;
      if (value < minima.pixels[tileIndex]) minima.pixels[tileIndex] = value;
    }
  }
  means.pixels.set(sums.map((sum) => sum / TILE_SIZE ** 2));
  return { means, minima };
}

/** Marks the pixels that are nearer to the local ink level than to the local background. */
function thresholdDarkPixels(image) {
  const { means, minima } = summarizeTiles(image);
  // A morphological closing removes strokes but keeps the edges of paper, bands and shadows.
  const background = erodeImage(dilateImage(means, BACKGROUND_RADIUS), BACKGROUND_RADIUS).pixels;
  const ink = erodeImage(minima, INK_RADIUS).pixels;
  const thresholds = background.map((level, index) =>
    Math.max(0, level - Math.max(MIN_CONTRAST, 0.45 * (level - ink[index]))),
  );
  const mask = new Uint8Array(image.pixels.length);
  // The outermost pixels stay unmarked, so that every marked pixel has eight neighbors.
  for (let y = 1; y < means.height * TILE_SIZE - 1; y += 1) {
    for (let x = 1; x < means.width * TILE_SIZE - 1; x += 1) {
      const tileIndex = ((y / TILE_SIZE) | 0) * means.width + ((x / TILE_SIZE) | 0);
      const index = y * image.width + x;
      if (image.pixels[index] < thresholds[tileIndex]) mask[index] = 1;
    }
  }
  return mask;
}

/** Yields the pixel indexes of each 8-connected component. It clears `mask`. */
function* iterateComponents(mask, width) {
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const queue = new Int32Array(mask.length);
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    let length = 1;
    queue[0] = seed;
    mask[seed] = 0;
    for (let head = 0; head < length; head += 1) {
      for (const offset of neighborOffsets) {
        const neighbor = queue[head] + offset;
        if (!mask[neighbor]) continue;
        mask[neighbor] = 0;
        queue[length] = neighbor;
        length += 1;
      }
    }
    if (length >= MIN_PIXEL_COUNT) yield queue.subarray(0, length);
  }
}

function measureComponent(indexes, { width, pixels }) {
  const glyph = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  let levelSum = 0;
  for (const index of indexes) {
    const x = index % width;
    const y = (index / width) | 0;
    glyph.left = Math.min(glyph.left, x);
    glyph.right = Math.max(glyph.right, x);
    glyph.top = Math.min(glyph.top, y);
    glyph.bottom = Math.max(glyph.bottom, y);
    levelSum += pixels[index];
  }
  glyph.size = Math.max(glyph.right - glyph.left, glyph.bottom - glyph.top) + 1;
  glyph.level = levelSum / indexes.length;
  return glyph;
}

/**
 * How much lighter than `glyph` its surround is. It is 0 unless most of the surround is equally
 * light: a letter stands on a clear background, while wood grain and letter gaps do not.
 */
function measureContrast(glyph, { width, height, pixels }) {
  const margin = SURROUND_MARGIN + (glyph.size >> 4);
  const left = Math.max(0, glyph.left - margin);
  const right = Math.min(width - 1, glyph.right + margin);
  const top = Math.max(0, glyph.top - margin);
  const bottom = Math.min(height - 1, glyph.bottom + margin);
  const levels = [];
  for (let x = left; x <= right; x += 1)
    levels.push(pixels[top * width + x], pixels[bottom * width + x]);
  for (let y = top; y <= bottom; y += 1)
    levels.push(pixels[y * width + left], pixels[y * width + right]);
  const sortedLevels = new Uint8Array(levels).sort();
  const getQuantile = (share) => sortedLevels[Math.floor(levels.length * share)] ?? WHITE;
  const contrast = getQuantile(0.85) - glyph.level;
  const isClear = SURROUND_QUANTILES.every(
    ({ share, minContrastShare }) =>
      getQuantile(share) - glyph.level >= minContrastShare * contrast,
  );
  return isClear ? contrast : 0;
}

function findDarkGlyphs(image, isLight) {
  const glyphs = [];
  for (const indexes of iterateComponents(thresholdDarkPixels(image), image.width)) {
    const glyph = measureComponent(indexes, image);
    const isRule = indexes.length < MIN_AREA_SHARE * glyph.size ** 2;
    if (isRule || glyph.size > MAX_GLYPH_SIZE) continue;
    const contrast = measureContrast(glyph, image);
    if (contrast < MIN_CONTRAST) continue;
    const x = (glyph.left + glyph.right) / 2;
    const y = (glyph.top + glyph.bottom) / 2;
    glyphs.push({ ...glyph, x, y, contrast, isLight, indexes: indexes.slice() });
    if (glyphs.length === MAX_GLYPH_COUNT) break;
  }
  return glyphs;
}

/** Drops the counters of letters such as "O", which appear as marks of the other polarity. */
function removeCounters(glyphs, oppositeGlyphs, height) {
  const oppositeGlyphsByRow = Array.from({ length: height }, () => []);
  for (const outer of oppositeGlyphs) {
    for (let y = outer.top + 1; y < outer.bottom; y += 1) oppositeGlyphsByRow[y].push(outer);
  }
  const isCounterOf = (inner, outer) =>
    outer.left < inner.left && outer.right > inner.right && outer.bottom > inner.bottom;
  return glyphs.filter(
    (glyph) => !oppositeGlyphsByRow[glyph.top].some((outer) => isCounterOf(glyph, outer)),
  );
}

/**
 * Returns `{ x, y, size, contrast, isLight, indexes }` for each mark that may be a letter: its
 * center, longer side, contrast and polarity, and the indexes of its pixels.
 */
export function findGlyphs(image) {
  const dark = findDarkGlyphs(image, false);
  const light = findDarkGlyphs(invertImage(image), true);
  return [
    ...removeCounters(dark, light, image.height),
    ...removeCounters(light, dark, image.height),
  ];
}

/** The contrast of the most distinct text, ignoring a few outliers. */
export function getTextContrast(glyphs) {
  const contrasts = glyphs.map((glyph) => glyph.contrast).sort((first, second) => second - first);
  return contrasts.slice(0, TEXT_CONTRAST_RANK).at(-1) ?? 0;
}

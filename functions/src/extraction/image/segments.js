// A segment is a run of glyphs on one line without a wide gap: a label, a value or a sentence.
import {
  createProjection,
  cropRotated,
  enlargeImage,
  getBounds,
  invertImage,
  mergeBounds,
  WHITE,
} from './raster.js';

const MIN_TEXT_HEIGHT = 6;
const MAX_WORD_ASPECT_RATIO = 12;
// Ratios to the height of the line.
const MAX_GAP = 1.35;
const MAX_GLYPH_HEIGHT = 2.1;
const MIN_LETTER_HEIGHT = 0.5;
const CROP_PADDING = 0.22;
const MAX_CONTRAST_RATIO = 2.5;
const RECENT_LETTER_COUNT = 5;
const MIN_SLOPE_LETTER_COUNT = 12;
const LEVEL_SAMPLE_STRIDE = 3;
const INK_QUANTILE = 0.02;
const PAPER_QUANTILE = 0.65;
// In pixels of the image that the recognizer receives.
const OUTPUT_TEXT_HEIGHT = 34;
const OUTPUT_MARGIN = 12;

function getHeight(box) {
  return box.bottom - box.top + 1;
}

function projectGlyphs(glyphs, imageWidth, angle) {
  const project = createProjection(angle);
  return getBounds(
    glyphs.flatMap(({ indexes }) =>
      Array.from(indexes, (index) => project(index % imageWidth, Math.floor(index / imageWidth))),
    ),
  );
}

/** How well `box` continues `run`, from 0 (not at all) to 1. */
function getContinuationScore({ band, letters }, box) {
  const previous = letters.at(-1);
  const bandHeight = getHeight(band);
  const boxHeight = getHeight(box);
  const overlap = Math.min(band.bottom, box.bottom) - Math.max(band.top, box.top) + 1;
  const isCompatible =
    previous.isLight === box.isLight &&
    box.contrast <= MAX_CONTRAST_RATIO * previous.contrast &&
    previous.contrast <= MAX_CONTRAST_RATIO * box.contrast &&
    boxHeight <= MAX_GLYPH_HEIGHT * bandHeight &&
    overlap >= 0.5 * Math.min(bandHeight, boxHeight);
  return isCompatible ? overlap / Math.max(bandHeight, boxHeight) : 0;
}

/** Adds `box` to `run`, and returns whether it counts as a letter and not as punctuation. */
function extendRun(run, box) {
  run.boxes.push(box);
  run.right = Math.max(run.right, box.right);
  if (getHeight(box) < MIN_LETTER_HEIGHT * getHeight(run.band)) return false;
  run.letters.push(box);
  run.band = mergeBounds(run.letters.slice(-RECENT_LETTER_COUNT));
  return true;
}

/** Sweeps from left to right. A run's band follows its last letters, so a line may slope. */
function collectRuns(boxes) {
  const runs = [];
  let openRuns = [];
  for (const box of boxes.sort((first, second) => first.left - second.left)) {
    openRuns = openRuns.filter((run) => box.left - run.right <= MAX_GAP * getHeight(run.band));
    const scores = openRuns.map((run) => getContinuationScore(run, box));
    const bestScore = Math.max(0, ...scores);
    const isContinuation = bestScore > 0;
    if (isContinuation && extendRun(openRuns[scores.indexOf(bestScore)], box)) continue;
    if (getHeight(box) < MIN_TEXT_HEIGHT) continue;
    // What is punctuation beside a logo or a large word may also begin a line of smaller text.
    const minLetterCount = isContinuation ? 3 : 1;
    const run = { boxes: [box], letters: [box], band: box, right: box.right, minLetterCount };
    runs.push(run);
    openRuns.push(run);
  }
  return runs.filter((run) => run.letters.length >= run.minLetterCount);
}

function isTextRun({ letters }) {
  const bounds = mergeBounds(letters);
  const aspectRatio = (bounds.right - bounds.left + 1) / getHeight(bounds);
  if (letters.length > 1) return aspectRatio > 0.5;
  // One mark is a single character, or a word whose letters blur together.
  return aspectRatio > 0.25 && aspectRatio < MAX_WORD_ASPECT_RATIO;
}

/** Perspective tilts each line differently. Compares the median baselines of the two halves. */
function getResidualAngle(letters) {
  if (letters.length < MIN_SLOPE_LETTER_COUNT) return 0;
  const middle = letters.length >> 1;
  const [first, second] = [letters.slice(0, middle), letters.slice(middle)].map((half) => ({
    x: half[half.length >> 1].left,
    y: half.map((box) => box.bottom).sort((a, b) => a - b)[half.length >> 1],
  }));
  return Math.atan2(second.y - first.y, second.x - first.x);
}

/**
 * Groups `glyphs` into segments that run in the direction `angle`. `bounds` is in the frame of
 * `angle`, and `cropBounds` in the frame of the segment's own `cropAngle`.
 */
export function findSegments(glyphs, imageWidth, angle) {
  const boxes = glyphs.map((glyph) => ({
    ...projectGlyphs([glyph], imageWidth, angle),
    isLight: glyph.isLight,
    contrast: glyph.contrast,
    indexes: glyph.indexes,
  }));
  return collectRuns(boxes)
    .filter(isTextRun)
    .map((run) => {
      const cropAngle = angle + getResidualAngle(run.letters);
      return {
        isLight: run.letters[0].isLight,
        letterCount: run.letters.length,
        contrast: run.letters.reduce((sum, box) => sum + box.contrast, 0) / run.letters.length,
        bounds: mergeBounds(run.boxes),
        baselinePoints: run.letters.map((box) => ({
          x: (box.left + box.right) / 2,
          y: box.bottom,
        })),
        cropAngle,
        cropBounds: projectGlyphs(run.boxes, imageWidth, cropAngle),
      };
    });
}

/** The brightness of the paper in each column, which a shadow changes along a line. */
function listPaperLevels({ width, height, pixels }) {
  const maxima = new Uint8Array(width);
  for (let index = 0; index < pixels.length; index += 1) {
    maxima[index % width] = Math.max(maxima[index % width], pixels[index]);
  }
  return maxima.map((_, x) => {
    const window = maxima.slice(Math.max(0, x - height / 4), x + height / 4 + 1).sort();
    return Math.max(1, window[window.length >> 1]);
  });
}

/** Stretches the levels between ink and paper to black and white, and adds a white margin. */
function normalizeContrast(image) {
  const { width, height, pixels } = image;
  const paperLevels = listPaperLevels(image);
  const levels = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    levels[index] = (WHITE * pixels[index]) / paperLevels[index % width];
  }
  const sortedLevels = levels.filter((_, index) => index % LEVEL_SAMPLE_STRIDE === 0).sort();
  const inkLevel = sortedLevels[Math.floor(sortedLevels.length * INK_QUANTILE)];
  const paperLevel = sortedLevels[Math.floor(sortedLevels.length * PAPER_QUANTILE)];
  for (let index = 0; index < levels.length; index += 1) {
    levels[index] = (WHITE * (levels[index] - inkLevel)) / (paperLevel - inkLevel || 1);
  }
  return enlargeImage(
    { width, height, pixels: levels },
    { scaleX: 1, scaleY: 1, margin: OUTPUT_MARGIN },
  );
}

/**
 * Cuts `segment` out of `image` as level, dark-on-white text of a fixed height. `image` is
 * `imageScale` times as large as the image in which the segment was found.
 */
export function renderSegment(segment, image, imageScale) {
  const { cropBounds, cropAngle, isLight } = segment;
  const textHeight = getHeight(cropBounds);
  const padding = CROP_PADDING * textHeight + 1;
  const bounds = {
    left: (cropBounds.left - 2 * padding) * imageScale,
    top: (cropBounds.top - padding) * imageScale,
    right: (cropBounds.right + 1 + 2 * padding) * imageScale,
    bottom: (cropBounds.bottom + 1 + padding) * imageScale,
  };
  const crop = cropRotated(image, bounds, cropAngle, OUTPUT_TEXT_HEIGHT / textHeight / imageScale);
  return normalizeContrast(isLight ? invertImage(crop) : crop);
}

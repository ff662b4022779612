import { findBest } from '../text/page/spans.js';
import { getTextContrast } from './glyphs.js';
import { createProjection } from './raster.js';

const DEGREE = Math.PI / 180;
const MIN_GLYPH_SIZE = 7;
const MIN_CONTRAST_SHARE = 0.45;
const MAX_SIZE_RATIO = 1.7;
// In glyph sizes.
const MAX_NEIGHBOR_DISTANCE = 1.6;
const VOTE_WINDOW_DEGREES = 10;
const REFINEMENT_RANGE_DEGREES = 8;
const REFINEMENT_STEP_DEGREES = 0.1;
const PROFILE_BIN_SIZE = 3;
// Enough for the diagonal of a preview.
const PROFILE_BIN_COUNT = 1200;

/** Pairs each glyph with its nearest neighbor of similar size. `glyphs` is sorted by x. */
function findNeighbor(glyphs, index) {
  const glyph = glyphs[index];
  let nearest = { distance: MAX_NEIGHBOR_DISTANCE * glyph.size, neighbor: null };
  for (const step of [-1, 1]) {
    for (let otherIndex = index + step; glyphs[otherIndex]; otherIndex += step) {
      const other = glyphs[otherIndex];
      if (Math.abs(other.x - glyph.x) > nearest.distance) break;
      const sizeRatio = Math.max(other.size, glyph.size) / Math.min(other.size, glyph.size);
      const distance = Math.hypot(other.x - glyph.x, other.y - glyph.y);
      if (sizeRatio <= MAX_SIZE_RATIO && distance < nearest.distance) {
        nearest = { distance, neighbor: other };
      }
    }
  }
  return nearest.neighbor;
}

/** A letter's nearest neighbor is usually the next letter of its word. */
function voteForDegrees(pairs) {
  const directions = pairs.map(
    ({ glyph, neighbor }) => Math.atan2(neighbor.y - glyph.y, neighbor.x - glyph.x) / DEGREE,
  );
  const candidates = Array.from({ length: 180 }, (_, index) => index - 90);
  return findBest(candidates, (degrees) =>
    directions.reduce((score, direction) => {
      const difference = Math.abs(((direction - degrees + 450) % 180) - 90);
      return score + Math.max(0, VOTE_WINDOW_DEGREES - difference);
    }, 0),
  );
}

/** Highest when the y coordinates in `positions` fall into few rows. */
export function getProfileSharpness(positions) {
  const minPosition = positions.reduce((min, position) => Math.min(min, position), Infinity);
  const weights = new Float32Array(PROFILE_BIN_COUNT);
  for (const position of positions) {
    const offset = (position - minPosition) / PROFILE_BIN_SIZE;
    const bin = Math.floor(offset);
    weights[bin] += 1 - (offset - bin);
    weights[bin + 1] += offset - bin;
  }
  return weights.reduce((sum, weight) => sum + weight ** 2, 0);
}

/** The direction of the text lines in radians. The text may be upside down in that direction. */
export function estimateTextAngle(allGlyphs) {
  const minContrast = MIN_CONTRAST_SHARE * getTextContrast(allGlyphs);
  const glyphs = allGlyphs
    .filter(({ size, contrast }) => size >= MIN_GLYPH_SIZE && contrast >= minContrast)
    .sort((a, b) => a.x - b.x);
  const pairs = glyphs
    .map((glyph, index) => ({ glyph, neighbor: findNeighbor(glyphs, index) }))
    .filter(({ neighbor }) => neighbor);
  if (pairs.length === 0) return 0;

  const firstDegrees = voteForDegrees(pairs) - REFINEMENT_RANGE_DEGREES;
  const angles = Array.from(
    { length: (2 * REFINEMENT_RANGE_DEGREES) / REFINEMENT_STEP_DEGREES + 1 },
    (_, index) => (firstDegrees + index * REFINEMENT_STEP_DEGREES) * DEGREE,
  );
  return findBest(angles, (angle) => {
    const project = createProjection(angle);
    return getProfileSharpness(pairs.map(({ glyph }) => project(glyph.x, glyph.y).y));
  });
}

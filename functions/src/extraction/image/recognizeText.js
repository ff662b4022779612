import { getTextContrast } from './glyphs.js';
import { recognizeLine, recognizeLineCarefully } from './ocr.js';
import { fitLeveler } from './perspective.js';
import { mergeBounds } from './raster.js';
import { findSegments, renderSegment } from './segments.js';

const MAX_SEGMENT_COUNT = 200;
const PROBE_SEGMENT_COUNT = 4;
const PROBE_LETTER_COUNT = 14;
const QUARTER_TURN_COUNTS = [0, 2, 1, 3];
// Tesseract's confidences, from 0 to 100.
const CERTAIN_CONFIDENCE = 75;
const MIN_CONFIDENCE = 35;
const MIN_SHORT_TEXT_CONFIDENCE = 55;
const MAX_SHORT_TEXT_ASPECT_RATIO = 1.7;
// A segment with less than this share of the strongest contrast is a gray label or a texture.
const FAINT_CONTRAST_SHARE = 0.4;
const MIN_DISTINCT_LETTER_COUNT = 3;
// In pixels of the preview.
const TEXT_AREA_MARGIN = 60;
const SEARCH_MARGIN = 350;
// Example: "LIS" or "07:45".
const WORD_LIKE = /[\p{L}\p{N}:]{3}/u;
// Example: "Gate".
const LONG_WORD = /[\p{L}\p{N}]{4}/u;
// Example: "BCN", "38" or "Seat".
const VALUE_LIKE = /[A-Z]{3}|\d[\dA-Z:]|\p{L}{4}/u;
// Example: "| " or " —", read from a border or a rule beside the text.
const EDGE_NOISE = /^[|_—‘'"„\s]+|[|_—‘'"\s]+$/g;

/** The mean confidence on the few segments whose length is nearest to that of a short phrase. */
async function probeConfidence(segments, renderCrop) {
  const getDistance = (segment) => Math.abs(segment.letterCount - PROBE_LETTER_COUNT);
  const probes = segments
    .toSorted((first, second) => getDistance(first) - getDistance(second))
    .slice(0, PROBE_SEGMENT_COUNT);
  let confidenceSum = 0;
  for (const segment of probes)
    confidenceSum += (await recognizeLine(renderCrop(segment))).confidence;
  return confidenceSum / PROBE_SEGMENT_COUNT;
}

function isFaint({ contrast }, textContrast) {
  return contrast < FAINT_CONTRAST_SHARE * textContrast;
}

/** Distinct segments are surely text. The others may also be texture around the ticket. */
function partitionSegments(segments, textContrast) {
  const isDistinct = (segment) =>
    !isFaint(segment, textContrast) && segment.letterCount >= MIN_DISTINCT_LETTER_COUNT;
  return {
    distinct: segments.filter(isDistinct),
    others: segments.filter((segment) => !isDistinct(segment)),
  };
}

/** Tries the four directions, most likely first, until one reads well. */
async function findUprightSegments(findInDirection, angle, renderCrop) {
  let best = { confidence: MIN_CONFIDENCE, segments: { distinct: [], others: [] } };
  for (const turnCount of QUARTER_TURN_COUNTS) {
    const segments = findInDirection(angle + (turnCount * Math.PI) / 2);
    const confidence = await probeConfidence(segments.distinct, renderCrop);
    if (confidence > best.confidence) best = { confidence, segments };
    if (confidence >= CERTAIN_CONFIDENCE) break;
  }
  return best.segments;
}

async function recognizeSegments(segments, renderCrop) {
  const longestFirst = segments.toSorted((a, b) => b.letterCount - a.letterCount);
  const lines = [];
  for (const segment of longestFirst.slice(0, MAX_SEGMENT_COUNT)) {
    const { left, top, right, bottom } = segment.bounds;
    const isShort = right - left <= MAX_SHORT_TEXT_ASPECT_RATIO * (bottom - top);
    const line = await recognizeLineCarefully(renderCrop(segment), { isShort });
    const text = line.text.replace(EDGE_NOISE, '');
    const minConfidence = WORD_LIKE.test(text) ? MIN_CONFIDENCE : MIN_SHORT_TEXT_CONFIDENCE;
    if (line.confidence >= minConfidence) lines.push({ ...line, ...segment, text });
  }
  return lines;
}

function getTextArea(lines) {
  const isWordy = ({ confidence, text }) =>
    confidence >= MIN_SHORT_TEXT_CONFIDENCE && LONG_WORD.test(text);
  return mergeBounds(lines.filter(isWordy).map((line) => line.bounds));
}

function isNearArea({ bounds }, area, margin) {
  return (
    bounds.right >= area.left - margin &&
    bounds.left <= area.right + margin &&
    bounds.bottom >= area.top - margin &&
    bounds.top <= area.bottom + margin
  );
}

/** Away from the other text, a seat number is kept and what is read into a table top is not. */
function isPartOfTicket(line, area) {
  const isCertainValue = line.confidence >= CERTAIN_CONFIDENCE && VALUE_LIKE.test(line.text);
  return isCertainValue || isNearArea(line, area, TEXT_AREA_MARGIN);
}

function toTextBox({ text, words, bounds, cropBounds }, getLevelY) {
  const height = cropBounds.bottom - cropBounds.top;
  const center = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  const width = bounds.right - bounds.left;
  return { text, words, left: bounds.left, top: getLevelY(center) - height / 2, width, height };
}

/**
 * Reads the text that `glyphs` form in `preview`, from the larger copy `image`. Returns a box
 * `{ text, words, left, top, width, height }` for each segment, in upright coordinates.
 */
export async function recognizeText({ image, preview, glyphs, angle }) {
  const renderCrop = (segment) => renderSegment(segment, image, image.width / preview.width);
  const textContrast = getTextContrast(glyphs);
  const findInDirection = (direction) =>
    partitionSegments(findSegments(glyphs, preview.width, direction), textContrast);
  const { distinct, others } = await findUprightSegments(findInDirection, angle, renderCrop);
  const distinctLines = await recognizeSegments(distinct, renderCrop);
  const area = getTextArea(distinctLines);
  const shortSegments = others.filter(
    (segment) => !isFaint(segment, textContrast) && isNearArea(segment, area, SEARCH_MARGIN),
  );
  const strongLines = [
    ...distinctLines,
    ...(await recognizeSegments(shortSegments, renderCrop)),
  ].filter((line) => isPartOfTicket(line, area));
  const fullArea = mergeBounds(strongLines.map((line) => line.bounds));
  const faintSegments = others.filter(
    (segment) => isFaint(segment, textContrast) && isNearArea(segment, fullArea, TEXT_AREA_MARGIN),
  );
  const lines = [...strongLines, ...(await recognizeSegments(faintSegments, renderCrop))];
  const getLevelY = fitLeveler(lines.flatMap((line) => line.baselinePoints));
  return lines.map((line) => toTextBox(line, getLevelY));
}

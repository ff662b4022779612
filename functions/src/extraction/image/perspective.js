// A photo taken at an angle makes the lines of a page converge, so a label and its value no longer
// share a y coordinate. Their slope is modelled as `slope + convergence * y`.
import { findBest } from '../text/page/spans.js';
import { getBounds } from './raster.js';
import { getProfileSharpness } from './textAngle.js';

const MAX_SLOPE = 0.06;
// Between the middle and the top or bottom line.
const MAX_SLOPE_CHANGE = 0.09;
const STEP_COUNT = 18;
const MAX_POINT_COUNT = 600;

/** From 0 outwards, so that a tie keeps the smaller correction. */
function listSteps(maxValue) {
  return Array.from({ length: 2 * STEP_COUNT + 1 }, (_, index) => {
    const sign = index % 2 === 0 ? -1 : 1;
    return (sign * Math.ceil(index / 2) * maxValue) / STEP_COUNT;
  });
}

/** Returns a function from a point to its y on a level page, given points on the baselines. */
export function fitLeveler(baselinePoints) {
  const stride = Math.ceil(baselinePoints.length / MAX_POINT_COUNT);
  const points = baselinePoints.filter((_, index) => index % stride === 0);
  const { left, top, right, bottom } = getBounds(points);
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  const halfHeight = Math.max(1, (bottom - top) / 2);
  const levelers = listSteps(MAX_SLOPE_CHANGE / halfHeight).flatMap((convergence) =>
    listSteps(MAX_SLOPE).map(
      (slope) =>
        ({ x, y }) =>
          y - (x - centerX) * (slope + convergence * (y - centerY)),
    ),
  );
  return findBest(levelers, (getLevelY) => getProfileSharpness(points.map(getLevelY)));
}

import { fitLeveler } from '../../../functions/src/extraction/image/perspective.js';

test('the two ends of each converging line are levelled to one height', () => {
  const lines = [-300, -200, -100, 0, 100, 200, 300].map((y) =>
    [-500, -480, -460, -440, 440, 460, 480, 500].map((x) => ({ x, y: y + x * (0.01 + y / 6000) })),
  );
  const getLevelY = fitLeveler(lines.flat());
  const heightDifferences = lines.map((points) =>
    Math.abs(getLevelY(points[0]) - getLevelY(points.at(-1))),
  );
  expect(Math.max(...heightDifferences)).toBeLessThan(6);
});

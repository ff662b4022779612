// An image is `{ width, height, pixels }`: 8-bit grayscale, row by row.

export const WHITE = 255;

export function createImage(width, height, fillValue = WHITE) {
  return { width, height, pixels: new Uint8Array(width * height).fill(fillValue) };
}

export function invertImage(image) {
  const pixels = new Uint8Array(image.pixels);
  for (let index = 0; index < pixels.length; index += 1) pixels[index] = WHITE - pixels[index];
  return { ...image, pixels };
}

/** Encodes `image` as a binary PGM file. */
export function encodePgm({ width, height, pixels }) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}

/** Returns a function from image coordinates to those of a frame whose x axis points at `angle`. */
export function createProjection(angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return (x, y) => ({ x: x * cos + y * sin, y: y * cos - x * sin });
}

/** The bounding box `{ left, top, right, bottom }` of points `{ x, y }`. */
export function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function mergeBounds(boxes) {
  return getBounds(
    boxes.flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]),
  );
}

/**
 * Copies `bounds`, given in the frame of `angle`, out of `image` with bilinear sampling, enlarged
 * by `scale`. Coordinates outside the image repeat its edge.
 */
export function cropRotated(image, bounds, angle, scale) {
  const output = createImage(
    Math.max(1, Math.round((bounds.right - bounds.left) * scale)),
    Math.max(1, Math.round((bounds.bottom - bounds.top) * scale)),
  );
  const { width, height, pixels } = image;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (let row = 0; row < output.height; row += 1) {
    const frameY = bounds.top + row / scale;
    for (let column = 0; column < output.width; column += 1) {
      const frameX = bounds.left + column / scale;
      const x = Math.min(Math.max(frameX * cos - frameY * sin, 0), width - 1.001);
      const y = Math.min(Math.max(frameX * sin + frameY * cos, 0), height - 1.001);
      const index = Math.floor(y) * width + Math.floor(x);
      const weightX = x - Math.floor(x);
      const upper = pixels[index] + (pixels[index + 1] - pixels[index]) * weightX;
      const lower =
        pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * weightX;
      output.pixels[row * output.width + column] = upper + (lower - upper) * (y - Math.floor(y));
    }
  }
  return output;
}

/** The bounds of the whole of `image` in the frame of `angle`. */
export function getRotatedBounds(image, angle) {
  const project = createProjection(angle);
  return getBounds([0, image.width].flatMap((x) => [project(x, 0), project(x, image.height)]));
}

/** Rotates the whole of `image` so that the direction `angle` becomes horizontal. */
export function deskewImage(image, angle) {
  return cropRotated(image, getRotatedBounds(image, angle), angle, 1);
}

/** Repeats each pixel `scaleX` by `scaleY` times and adds a white margin. */
export function enlargeImage({ width, height, pixels }, { scaleX, scaleY, margin }) {
  const output = createImage(width * scaleX + 2 * margin, height * scaleY + 2 * margin);
  for (let y = 0; y < height * scaleY; y += 1) {
    for (let x = 0; x < width * scaleX; x += 1) {
      const value = pixels[Math.floor(y / scaleY) * width + Math.floor(x / scaleX)];
      output.pixels[(y + margin) * output.width + x + margin] = value;
    }
  }
  return output;
}

// The Fellowfare mark on a 100 × 100 canvas: two paper planes on one heading.
export const LOGO_SHAPES = [
  { path: 'M90 10 L26 35 L55 45 L65 74 Z', opacity: 1 },
  { path: 'M43 57 L11 69.5 L25.5 74.5 L30.5 89 Z', opacity: 0.62 },
];
export const LOGO_STROKE_WIDTH = 6;

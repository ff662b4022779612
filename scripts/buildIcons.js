// Renders the app icon, splash image and notification icon in assets/ from the logo's shapes.
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_SHAPES, LOGO_STROKE_WIDTH } from '../src/styles/logo.js';
import { colors } from '../src/styles/tokens.js';

const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.6, hasBackground: true },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.42 },
  { fileName: 'splash-icon.png', size: 512, markScale: 0.62 },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92, paint: colors.white },
];

function buildSvg({ size, markScale, hasBackground, paint = 'url(#mark)' }) {
  const margin = (100 - 100 * markScale) / 2;
  const shapes = LOGO_SHAPES.map((shape) => `<path d="${shape.path}" opacity="${shape.opacity}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="mark" x1="0" y1="100" x2="100" y2="0" gradientUnits="userSpaceOnUse">
      <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.brightAccent}"/>
    </linearGradient>
    <radialGradient id="glow" r="0.75">
      <stop stop-color="#2E2A1C"/><stop offset="1" stop-color="${colors.background}"/>
    </radialGradient>
    ${hasBackground ? '<rect width="100" height="100" fill="url(#glow)"/>' : ''}
    <g transform="translate(${margin} ${margin}) scale(${markScale})" fill="${paint}" stroke="${paint}"
      stroke-width="${LOGO_STROKE_WIDTH}" stroke-linejoin="round">${shapes.join('')}</g>
  </svg>`;
}

for (const icon of ICONS) {
  await sharp(Buffer.from(buildSvg(icon))).toFile(
    path.join(import.meta.dirname, '../assets', icon.fileName),
  );
}

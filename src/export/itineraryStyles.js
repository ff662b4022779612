import { colors, paperColors } from '../styles/tokens.js';

export const ITINERARY_STYLES = `
  @page { size: A4; margin: 16mm; }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${paperColors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header { padding: 20pt 22pt; border-radius: 12pt; background: ${colors.background}; color: ${colors.text}; }
  header p { color: ${colors.brightAccent}; font-weight: 600; }
  h1 { margin: 4pt 0; font-size: 26pt; line-height: 1.15; letter-spacing: -0.6pt; }
  h2, dt, .eyebrow { font-size: 7.5pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
  h2 { padding: 18pt 0 5pt; font-size: 9.5pt; border-bottom: 1.5pt solid ${colors.accent}; }
  article, section:not(:first-of-type) { break-inside: avoid; }
  article { display: flex; padding: 9pt 0; border-bottom: 0.5pt solid ${paperColors.border}; }
  .when { flex: 0 0 78pt; }
  .when b { display: block; font-size: 13pt; line-height: 1.3; font-variant-numeric: tabular-nums; }
  .when .eyebrow { color: ${paperColors.accent}; }
  .what { flex: 1; }
  h3 { font-size: 12pt; }
  .what p, dt, footer { color: ${paperColors.secondaryText}; }
  dl { display: flex; flex-wrap: wrap; }
  dl div { margin: 6pt 20pt 0 0; }
  dd { font-weight: 500; white-space: pre-line; }
  footer { padding-top: 14pt; font-size: 8.5pt; }
`;

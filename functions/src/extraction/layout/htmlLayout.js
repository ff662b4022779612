import { load } from 'cheerio/slim';
import { layoutPlainText } from './plainTextLayout.js';

// Example: a no-break space.
const WHITESPACE = /\s+/g;
const PAGE_WIDTH = 100;
// Bounds the recursion. Elements nested deeper are not read.
const MAX_DEPTH = 400;
const SKIPPED_TAGS = new Set('head title script style svg template del s strike'.split(' '));
const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption center dd div dl dt fieldset footer form h1 h2 h3 h4
   h5 h6 header hr li main nav ol p section table tbody td tfoot th thead ul`.split(WHITESPACE),
);
// Struck-through text is a value that no longer holds. Example: "display: none".
const SKIPPED_STYLE = /display: ?none|line-through/i;
// Example: "display:flex".
const ROW_STYLE = /display: ?(?:flex|table-row)\b(?!.{0,200}direction: ?column)/i;
// Example: "display: block".
const BLOCK_STYLE = /display: ?block/i;
// Example: "\n    " between two words of the source.
const SOURCE_WHITESPACE = /[ \t\r\n]+/g;
// Example: three no-break spaces that push a value away from its label.
const CELL_GAP = /\s{3,}| \| /;

/** Collects inline text and finished lines for the horizontal range `left` to `left + width`. */
function createBox(left, width) {
  return { left, width, lines: [], inlineText: '' };
}

function endLine(box, page) {
  const texts = box.inlineText
    .replace(SOURCE_WHITESPACE, ' ')
    .split(CELL_GAP)
    .map((text) => text.replace(WHITESPACE, ' ').trim())
    .filter(Boolean);
  box.inlineText = '';
  if (texts.length === 0) return;
  const sourceIndex = page.lineCount++;
  const cellWidth = box.width / texts.length;
  box.lines.push({
    cells: texts.map((text, index) => ({
      text,
      column: box.left + index * cellWidth,
      sourceIndex,
    })),
  });
}

function getColumnSpan(node) {
  return Math.max(1, Number.parseInt(node.attribs?.colspan, 10) || 1);
}

/** Lays the children of `row` out side by side: the nth lines of all children form one line. */
function layoutRow(row, box, page, depth) {
  const children = row.children.filter((child) => child.attribs || child.data?.trim());
  const spanCount = children.reduce((total, child) => total + getColumnSpan(child), 0);
  const firstLineIndex = box.lines.length;
  let left = box.left;
  for (const child of children) {
    const childBox = createBox(left, (box.width * getColumnSpan(child)) / spanCount);
    layoutNode(child, childBox, page, depth + 1);
    endLine(childBox, page);
    childBox.lines.forEach(({ cells }, index) => {
      const line = (box.lines[firstLineIndex + index] ??= { cells: [] });
      for (const cell of cells) line.cells.push(cell);
    });
    left += childBox.width;
  }
}

function layoutChildren(node, box, page, depth) {
  for (const child of node.children) {
    // Style sheets separate adjacent elements, as in <span>Seat</span><span>12A</span>.
    if (child.attribs && child.prev?.attribs) box.inlineText += ' ';
    layoutNode(child, box, page, depth + 1);
  }
}

function getPreformattedText(node, depth) {
  if (node.name === 'br') return '\n';
  if (node.type === 'text') return node.data;
  const children = depth > MAX_DEPTH ? [] : (node.children ?? []);
  return children.map((child) => getPreformattedText(child, depth + 1)).join('');
}

function layoutNode(node, box, page, depth) {
  if (node.type === 'text') box.inlineText += node.data;
  if (!node.attribs || depth > MAX_DEPTH) return;
  const style = node.attribs.style ?? '';
  if (SKIPPED_TAGS.has(node.name) || SKIPPED_STYLE.test(style)) return;

  if (node.name === 'pre') {
    endLine(box, page);
    for (const line of layoutPlainText(getPreformattedText(node, depth))) box.lines.push(line);
  } else if (node.name === 'tr' || ROW_STYLE.test(style)) {
    endLine(box, page);
    layoutRow(node, box, page, depth);
  } else if (BLOCK_TAGS.has(node.name) || BLOCK_STYLE.test(style)) {
    endLine(box, page);
    layoutChildren(node, box, page, depth);
    endLine(box, page);
  } else {
    layoutChildren(node, box, page, depth);
  }
}

/**
 * Returns the visible text of `html` as lines of cells. `column` is the cell's left edge in percent
 * of the page width, and `sourceIndex` is its position in the source, which runs down each table
 * cell before it moves right.
 */
export function layoutHtml(html) {
  const page = { lineCount: 0 };
  const box = createBox(0, PAGE_WIDTH);
  layoutChildren(load(html).root()[0], box, page, 0);
  endLine(box, page);
  return box.lines;
}

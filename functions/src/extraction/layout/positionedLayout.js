// Gaps are measured in text heights. A smaller gap than the first joins parts of one word, and a
// larger gap or overlap than the second separates cells.
const WORD_GAP = 0.12;
const CELL_GAP = 0.7;
const MIN_ROW_OVERLAP = 0.5;
// Example: "  " or a no-break space.
const WHITESPACE_RUN = /\s+/g;
// Words joined by single spaces. Example: "07 MAY" in "TP1351   07 MAY".
const WORD_GROUP = /\S+(?:\s\S+)*/g;

/** Fixed-width text arrives as one box with runs of spaces between its cells. */
function splitAtSpaceRuns(box) {
  const characterWidth = box.width / box.text.length;
  return [...box.text.matchAll(WORD_GROUP)].map((match) => ({
    ...box,
    text: match[0].replace(WHITESPACE_RUN, ' '),
    left: box.left + match.index * characterWidth,
    width: match[0].length * characterWidth,
  }));
}

function getCenterY(box) {
  return box.top + box.height / 2;
}

function isSameRow(first, second) {
  const overlap =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return overlap >= MIN_ROW_OVERLAP * Math.min(first.height, second.height);
}

/** A row is compared by its smallest box, so that one tall box does not join two rows. */
function groupRows(boxes) {
  const rows = [];
  for (const box of boxes.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    if (row && isSameRow(row.smallestBox, box)) {
      row.boxes.push(box);
      if (box.height < row.smallestBox.height) row.smallestBox = box;
    } else {
      rows.push({ smallestBox: box, boxes: [box] });
    }
  }
  return rows.map((row) => row.boxes.sort((first, second) => first.left - second.left));
}

function joinCells(row, getColumn) {
  const cells = [];
  row.forEach((box, index) => {
    const previous = row[index - 1];
    // Some generators print bold text twice, slightly offset.
    if (previous?.text === box.text && box.left - previous.left < box.width / 4) return;
    const gap = previous
      ? (box.left - previous.left - previous.width) / Math.min(box.height, previous.height)
      : Infinity;
    if (Math.abs(gap) > CELL_GAP) cells.push({ text: box.text, column: getColumn(box) });
    else cells.at(-1).text += gap > WORD_GAP ? ` ${box.text}` : box.text;
  });
  return cells;
}

/**
 * Arranges the text boxes `{ text, left, top, width, height }` of one page into lines. A cell's
 * `column` is its approximate character offset from the left edge.
 */
export function layoutPositionedText(textBoxes) {
  const boxes = textBoxes
    .filter((box) => box.width > 0 && box.height > 0)
    .flatMap(splitAtSpaceRuns);
  const characterWidths = boxes.map((box) => box.width / box.text.length).sort((a, b) => a - b);
  const medianCharacterWidth = characterWidths[Math.floor(characterWidths.length / 2)];
  const leftEdge = boxes.reduce((min, box) => Math.min(min, box.left), Infinity);
  const getColumn = (box) => Math.round((box.left - leftEdge) / medianCharacterWidth);
  return groupRows(boxes).map((row) => ({ cells: joinCells(row, getColumn) }));
}

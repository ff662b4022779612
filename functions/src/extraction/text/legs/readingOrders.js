// A reading order is a list of rows, each a list of cells. Most itineraries read row by row, but
// some print one leg in each column.

/** Splits `lines` into runs of lines with several cells, and the single-cell lines between. */
function groupTableLines(lines) {
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && line.cells.length > 1 && group[0].cells.length > 1) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Columns are counted from the right, because a header row often lacks the corner cell. */
function transposeTable(lines) {
  const columnCount = Math.max(...lines.map((line) => line.cells.length));
  return Array.from({ length: columnCount }, (_, index) =>
    lines.flatMap((line) => line.cells.at(index - columnCount) ?? []).map((cell) => [cell]),
  ).flat();
}

function listSourceRows(page) {
  const rows = new Map();
  const cells = page.cells.toSorted((first, second) => first.sourceIndex - second.sourceIndex);
  for (const cell of cells)
    rows.set(cell.sourceIndex, [...(rows.get(cell.sourceIndex) ?? []), cell]);
  return [...rows.values()];
}

/** Returns the reading orders worth trying for `page`, the usual one first. */
export function listReadingOrders(page) {
  const orders = [page.lines.map((line) => line.cells)];
  if (page.lines.every((line) => line.cells.length === 1)) return orders;
  orders.push(groupTableLines(page.lines).flatMap(transposeTable));
  if (page.cells.every((cell) => cell.sourceIndex !== undefined)) orders.push(listSourceRows(page));
  return orders;
}

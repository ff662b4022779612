import { findAlignedCell, findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { getCellSpan, getSpanText, isOverlapping, matchSpans } from '../page/spans.js';
import { readPersonName } from './personNames.js';
import { listTravelers } from './travelers.js';

// Example: "23C", "048-L" or "7 A".
const AIRCRAFT_SEAT =
  /(?<![a-z\d.,:])0?(?<row>[1-9]\d?|0[1-9])(?:-?| (?=[a-l](?![ ][a-z]{2})))(?<letter>[a-l])(?![a-z\d])/g;
// Example: "71", "12B" or "A12", but not a count, a price or a class.
const TRAIN_SEAT =
  /(?<![a-z\d.,:])(?:\d{1,3}(?:-?[a-f])?|[a-f]\d{1,2})(?![a-z\d]|[.,:]\d| ?[€$£%]| x\b)/g;
// Example: "005" or "C".
const COACH = /(?<![a-z\d.,:])(?:\d{1,3}|[a-z]\d?)(?![a-z\d]|[.,:]\d)/g;
// Example: ", ", " and " or " (window), " between two seats of a list.
const LIST_SEPARATOR = /^(?: ?\([^()]{1,20}\))?(?:[ ,/&+;-]{1,3}| (?:and|und|et|y|e|en) )$/;
// Example: " Fenster" in "1 Fenster", which makes the number a count.
const COUNTED_WORD = /^ [a-z]{4}/;
// Example: "00" in "005".
const LEADING_ZEROS = /^0+(?=\d)/;
// Example: "carr. 6", which makes the seat after it one on a train.
const COACH_FIELD = /\b(?:coach|wagen|wg|voiture|coche|carr\w*)[.:]? \d/;
const RIVAL_KINDS = ['other', 'baggage', 'reference', 'address'];

function isFree(span) {
  return !span.cell.tokens.some((token) => isOverlapping(token, span));
}

function hasLabelNearby(cell, kind) {
  return [cell.line, cell.line.previous].some((line) =>
    line?.cells.some(({ labels }) => labels.some(({ values }) => values.includes(kind))),
  );
}

/** An unlabelled seat counts below a seat, beside or below a name, or under a heading about seats. */
function isAircraftSeat(page, span, acceptedSeats, travelers) {
  const kind = findLabelKind({ ...span, kind: 'seat' }, ['seat', ...RIVAL_KINDS]);
  if (kind) return kind === 'seat' && !COACH_FIELD.test(span.cell.folded);
  const { line } = span.cell;
  const continuesList = [line, line.previous].includes(acceptedSeats.at(-1)?.cell.line);
  const isLastWord = span.end === span.cell.text.length;
  const isOwnCell = isLastWord && span.start === 0 && line.cells.length > 1;
  const isListed = () =>
    hasLabelNearby(span.cell, 'seat') || readPersonName(page, getCellSpan(line.cells[0]));
  const above = findAlignedCell(span.cell, line.previous);
  const isUnderName =
    span.start === 0 && above && travelers.includes(readPersonName(page, getCellSpan(above)));
  if (isUnderName) return true;
  return (isLastWord && continuesList) || (isOwnCell && Boolean(isListed()));
}

/** Returns the spans of the flight seats in `page`, each with its `value`. */
export function listAircraftSeats(page) {
  const seats = [];
  const travelers = listTravelers(page);
  for (const cell of page.cells.filter(({ isSuperseded }) => !isSuperseded)) {
    for (const span of matchSpans(cell, AIRCRAFT_SEAT).filter(isFree)) {
      const value = `${Number(span.groups.row)}${span.groups.letter.toUpperCase()}`;
      if (isAircraftSeat(page, span, seats, travelers)) seats.push({ ...span, value });
    }
  }
  return seats;
}

function listLabelledValues(page, pattern, kind) {
  return page.cells
    .filter((cell) => hasLabelNearby(cell, kind) || cell.line.cells.length > 1)
    .flatMap((cell) => {
      const accepted = [];
      for (const span of matchSpans(cell, pattern).filter(isFree)) {
        const previous = accepted.at(-1);
        const continuesList =
          previous &&
          LIST_SEPARATOR.test(cell.folded.slice(previous.end, span.start)) &&
          !COUNTED_WORD.test(cell.folded.slice(span.end));
        const kinds = listAdjacentKinds(span);
        const isLabelled = kinds.includes(kind) && !(span.start === 0 && cell.words.length > 4);
        if (isLabelled || continuesList) accepted.push({ ...span, kinds });
      }
      return accepted;
    })
    .map((span) => ({
      ...span,
      value: getSpanText(span).replace(LEADING_ZEROS, '').replace('-', '').toUpperCase(),
    }));
}

/** Returns `{ coaches, seats }` as spans with a `value`. "Coach/Seat: 1/48" holds one of each. */
export function listTrainSeats(page) {
  const isCombined = ({ kinds }) => kinds.includes('coach') && kinds.includes('seat');
  const coaches = listLabelledValues(page, COACH, 'coach').filter(({ kinds }) =>
    kinds.includes('coach'),
  );
  const seats = listLabelledValues(page, TRAIN_SEAT, 'seat').filter((span) => !isCombined(span));
  return { coaches, seats };
}

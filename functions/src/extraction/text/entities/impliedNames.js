// Finds the travelers of a page that has no list of them, by what stands around a name.
import { getCellSpan, listTokens, matchSpans, trimSpan } from '../page/spans.js';
import { countPageTopic } from '../page/topics.js';
import { matchAirportNames } from './airportIndex.js';
import { readPersonName, SLASHED_NAME } from './personNames.js';

const MAX_OPENING_CELL_COUNT = 3;
// Example: "0162345678901" or "016-2345678901", the number of a flight ticket.
const TICKET_NUMBER = /(?<![\d+])\d{3}[ -]?\d{10}(?!\d)/;
// Example: "Mr Rui Costa" in "7A confirmed for Mr Rui Costa", or the name after "Room 1: ".
const ASSIGNED_NAME = /(?:(?<=\bfor )(?:mrs?|ms|miss)\b|(?<=^room \d: )).+$/g;

function isUnlabelledText({ left, isProse, topics, labels }) {
  return !left && !isProse && topics.length === 0 && labels[0]?.start !== 0;
}

function hasTicketBeside(cell) {
  const neighbour = cell.right ?? cell.line.next?.cells[0];
  return [cell, neighbour].some((other) => TICKET_NUMBER.test(other?.text ?? ''));
}

/** A boarding pass may open with "DOE/JANE", but also with "LONDON/HEATHROW". */
function isOpeningName({ index, folded, words }) {
  return (
    index < MAX_OPENING_CELL_COUNT &&
    SLASHED_NAME.test(folded) &&
    matchAirportNames(words).length === 0
  );
}

function listSubjectSpans({ subject }) {
  return subject.labels
    .filter(({ values }) => values.includes('traveler'))
    .map(({ end }) => trimSpan({ ...getCellSpan(subject), start: end }));
}

/** Returns the names beside a ticket, a seat or a room, at the top of `page` or in its subject. */
export function listImpliedNames(page) {
  // Elsewhere, thirteen digits are more likely a phone number.
  const isAboutFlights =
    countPageTopic(page, 'flight') > 0 ||
    listTokens(page.cells, 'number').some(({ flight }) => flight);
  const nameCells = page.cells
    .filter(isUnlabelledText)
    .filter((cell) => (isAboutFlights && hasTicketBeside(cell)) || isOpeningName(cell));
  return [
    ...nameCells.map(getCellSpan),
    ...page.cells.flatMap((cell) => matchSpans(cell, ASSIGNED_NAME)),
    ...listSubjectSpans(page),
  ].flatMap((span) => readPersonName(page, span) ?? []);
}

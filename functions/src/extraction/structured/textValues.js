// Reads single values with the free-text reader's vocabulary, for formats that carry free text in
// their fields. No other module outside text/ knows how that reader represents a page.
import { BOOKING_TYPES } from '../../../domain/bookingSchema.js';
import { getAirport } from '../../../domain/airports.js';
import {
  hasClearFavorite,
  matchAirportNames,
  sortByProminence,
} from '../text/entities/airportIndex.js';
import { annotatePage } from '../text/entities/annotatePage.js';
import { listReferences } from '../text/entities/references.js';
import { listTravelers } from '../text/entities/travelers.js';
import { createCell, createPage } from '../text/page/createPage.js';
import { removeForwardHeaders } from '../text/page/forwardHeaders.js';
import { createListMatcher } from '../text/page/phrases.js';
import { findBest, listTokens } from '../text/page/spans.js';
import { countPageTopic } from '../text/page/topics.js';
import { STAY_NAME_PREFIXES } from '../text/vocabulary/names.js';

// Example: "LIS" in "Lisbon (LIS)", or on its own.
const AIRPORT_CODE = /^([A-Z]{3})$|\(([A-Z]{3})\)/;

const matchStayPrefixes = createListMatcher(STAY_NAME_PREFIXES);

/** Returns one line with a cell for each text. */
export function createLine(...texts) {
  return { cells: texts.map((text, column) => ({ text, column })) };
}

function createAnnotatedPage(lines, context) {
  const page = createPage(lines, context);
  annotatePage(page);
  return page;
}

/** The kinds of label that `text` contains, such as 'departure' or 'seat'. */
export function listLabelKinds(text) {
  return createCell(text).labels.flatMap((label) => label.values);
}

export function isLabel(text) {
  return createCell(text).labelKinds.length > 0;
}

/** Returns the first `{ date, time }` in `text`. Either may be undefined. */
export function parseMoment(text, referenceDate) {
  const { cells } = createAnnotatedPage([createLine(`Time: ${text}`)], { referenceDate });
  return { date: listTokens(cells, 'date')[0]?.value, time: listTokens(cells, 'time')[0]?.value };
}

/** "SILVA/ANA MS" → "Ana Silva". A text that is not recognized as one name is kept as it is. */
export function formatTravelerName(text) {
  const names = listTravelers(createPage([createLine('Passenger', text)], {}));
  return names.length === 1 ? names[0] : text;
}

/** "Stay at Casa Azul" → "Casa Azul". */
export function removeStayPrefix(text) {
  const cell = createCell(text);
  const [prefix] = matchStayPrefixes(cell.words);
  return prefix ? cell.text.slice(prefix.end).trim() || text : text;
}

/** Returns `{ iata, isDoubtful }` for the code, airport or city in the first text that has one. */
export function findAirportCode(...texts) {
  const cells = texts.filter(Boolean).map((text) => createCell(text));
  const iata = cells
    .map(({ text }) => AIRPORT_CODE.exec(text)?.slice(1).find(getAirport))
    .find(Boolean);
  if (iata) return { iata, isDoubtful: false };
  const [first, ...others] = cells.flatMap(({ words }) => matchAirportNames(words));
  const shared = first?.values.filter((code) =>
    others.every(({ values }) => values.includes(code)),
  );
  if (!shared?.length) return { iata: sortByProminence(first?.values ?? [])[0], isDoubtful: true };
  return { iata: sortByProminence(shared)[0], isDoubtful: !hasClearFavorite(shared) };
}

/** The booking type that `lines` are mostly about, or undefined. */
export function findTopic(lines) {
  const page = createPage(lines, {});
  const topic = findBest([...BOOKING_TYPES, 'unsupported'], (name) => countPageTopic(page, name));
  return topic !== 'unsupported' && countPageTopic(page, topic) > 0 ? topic : undefined;
}

function findOnlyValue(items) {
  const values = new Set(items.map((item) => item.value));
  return values.size === 1 ? [...values][0] : undefined;
}

/**
 * Returns what `lines` state even when they describe no whole booking: the only reference, the
 * travelers, the only labelled departure and arrival times, and every printed time.
 */
export function readTextFacts(lines, context) {
  const { lines: bodyLines, ...original } = removeForwardHeaders(lines);
  const page = createAnnotatedPage(bodyLines, { ...context, ...original });
  const times = listTokens(page.cells, 'time');
  const references = listReferences(page);
  const topWeight = Math.max(...references.map((reference) => reference.weight));
  return {
    confirmationCode: findOnlyValue(references.filter(({ weight }) => weight === topWeight)),
    travelers: listTravelers(page),
    departureTime: findOnlyValue(times.filter(({ role }) => role === 'departure')),
    arrivalTime: findOnlyValue(times.filter(({ role }) => role === 'arrival')),
    printedTimes: times.map((token) => token.value),
  };
}

/** Returns the quoted mail headers in `lines` as `texts`, and the innermost subject and sender. */
export function readForwardHeaders(lines) {
  const { lines: bodyLines, ...original } = removeForwardHeaders(lines);
  const bodyLineSet = new Set(bodyLines);
  const texts = lines
    .filter((line) => !bodyLineSet.has(line))
    .map((line) => line.cells.map((cell) => cell.text).join(' '));
  return { ...original, texts };
}

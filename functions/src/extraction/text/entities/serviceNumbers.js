// Recognizes flight and train numbers. One `number` token may be readable as both: "FR 9612".
import { getAirline } from '../../../../domain/airlines.js';
import { findKind, findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { createListMatcher, parsePhraseList } from '../page/phrases.js';
import { claimToken, getSpanText, listSpanWords, listTokens, matchSpans } from '../page/spans.js';
import { findPageAirline, listAirlineNames } from './airlines.js';

// Example: "TP 1351", "U2-8714" or "EZY871".
const CODED_NUMBER =
  /(?<![a-z\d])(?<carrier>[a-z]{2,3}|[a-z]\d|\d[a-z])(?<gap> ?-? ?)(?<digits>\d{1,5})(?![a-z\d]|[.,:]\d)/g;
// Example: "2163" in "Flight 2163".
const BARE_NUMBER = /(?<![a-z\d.,:/+€$£-])(?<digits>\d{1,6})(?![a-z\d]|[.,:]\d)/g;
// Example: "A320" or "B 737".
const AIRCRAFT_TYPE = /^(?:a ?[23]\d\d|b ?7\d\d|e ?[12]\d\d|q ?400)$/;
// Example: "O" in "LH4O0".
const OCR_DIGIT = /(?<=\b[a-z]{2} ?\d{1,3})[oil](?=\d{0,2}\b)/g;
// Example: " Inc " or " #" between an airline's name and a number.
const NAME_GAP = /^(?: (?:inc|ltd|airlines?|airways)\.?)? #?$/;
// Example: "R " or "Sp " before the number of a regional train.
const SHORT_CATEGORY = /(?<![a-z\d.])(?<category>[a-z]{1,2}) ?$/;
const OCR_DIGITS = { o: '0', i: '1', l: '1' };
const MAX_FLIGHT_DIGIT_COUNT = 4;

/** Carrier codes that are common words too, as in "at 10" or "ab 15". */
const WORD_CODES = new Set(
  parsePhraseList(`at, to, no, nr, in, on, or, is, of, by, be, as, an, am, pm, up, us, we, my, ab, um
    im, zu, de, du, le, la, el, en, et, au, al, da, di, do, il, na, em, os, om, op, te, se, si, un, id
    st, pl, wg, kg, km, cm, pc, co, po, cp, fl, kl, ca, rd, mr, dr`),
);
const matchTrainCategories = createListMatcher(`ice, ic, ec, ece, ecx, en, nj, rj, rjx, re, rb, ire
  ir, rex, cjx, flx, wb, mex, tgv, inoui, tgv inoui, lyria, tgv lyria, ouigo, ter, intercités, es, est
  eurostar, tha, thalys, ave, avlo, alvia, avant, md, euromed, iryo, ap, alfa pendular, intercidades
  fr, fa, fb, av, frecciarossa, frecciargento, frecciabianca, italo, rv, reg, regionale
  regionale veloce, regional, intercity, intercity direct, intercity notte, icn, icd, eurocity
  nightjet, railjet, railjet xpress, sprinter, eip, eic, tlk, sc, acela, snabbtåg, nozomi, hikari, kodama
  sakura, hayabusa, ktx`);

function formatFlight(carrier, digits) {
  return `${carrier.toUpperCase()}${Number(digits)}`;
}

function isAlone(span) {
  return listSpanWords(span).length === span.cell.words.length;
}

/** Returns the weight of the evidence that `span` is a flight number; 0 means none. */
function weighCodedFlight(page, span, kinds) {
  const { carrier, gap, digits } = span.groups;
  const isKnown = Boolean(getAirline(carrier.toUpperCase()));
  const isCapitalized = getSpanText(span).startsWith(carrier.toUpperCase()) && page.hasMixedCase;
  const isInCapitals = span.cell.text === span.cell.text.toUpperCase();
  const isWord =
    gap && WORD_CODES.has(carrier) && (!isCapitalized || (isInCapitals && span.start > 0));
  if (digits.length > MAX_FLIGHT_DIGIT_COUNT || (carrier.length === 3 && !isKnown)) return 0;
  if (AIRCRAFT_TYPE.test(span.cell.folded.slice(span.start, span.end))) return 0;
  if (kinds.includes('flight') && !kinds.includes('reference')) {
    return isWord && (!isKnown || ['no', 'nr'].includes(carrier) || digits.length < 2) ? 0 : 1;
  }
  if (findKind(kinds, ['reference', 'ticket']) || (kinds.includes('seat') && digits.length < 3))
    return 0;
  if (digits.length < 2 && (!isKnown || !isAlone(span) || /\d/.test(carrier))) return 0;
  if (isWord && !isAlone(span)) return 0;
  if (page.hasMixedCase && !isCapitalized) return 0;
  if (!isKnown) return isAlone(span) && digits.length >= 3 ? 0.5 : 0;
  return carrier.length === 3 && gap ? 0.5 : 0.9;
}

function readCodedFlights(page, cell) {
  const folded = page.isOcr ? cell.folded.replace(OCR_DIGIT, (c) => OCR_DIGITS[c]) : cell.folded;
  return matchSpans({ folded }, CODED_NUMBER).flatMap((match) => {
    const span = { ...match, cell, kind: 'number' };
    const weight = weighCodedFlight(page, span, listAdjacentKinds(span));
    if (weight === 0) return [];
    const value = formatFlight(span.groups.carrier, span.groups.digits);
    const isCodeshare = findLabelKind(span, ['operatedBy', 'flight']) === 'operatedBy';
    return [{ ...span, flight: { value, weight: isCodeshare ? 0.4 : weight } }];
  });
}

/** Reads "Flight 2163" and "Delta 139", whose carrier is named and not coded. */
function readBareFlight(page, span) {
  const { cell, start, groups } = span;
  if (groups.digits.length > MAX_FLIGHT_DIGIT_COUNT) return undefined;
  const kinds = listAdjacentKinds(span);
  const isLabelled = kinds.includes('flight') && !kinds.includes('reference');
  // "Flight 1" and "Flight 2" number the legs.
  if (groups.digits.length < 2) return undefined;
  const names = listAirlineNames(cell).filter(({ end }) => end <= start);
  const name = names.at(-1);
  const isNamed =
    name &&
    NAME_GAP.test(cell.folded.slice(name.end, start)) &&
    (name.start === 0 || cell.words.length < 7);
  const codeCell =
    isAlone(span) && cell.left?.text.length === 2 && !findKind(kinds, ['seat', 'coach', 'other'])
      ? cell.left
      : undefined;
  const codedAirline = codeCell && getAirline(codeCell.text.toUpperCase());
  if (!isLabelled && !isNamed && !codedAirline) return undefined;
  const airline = codedAirline ?? names.at(-1)?.airline ?? findPageAirline(page, cell);
  const value = airline ? formatFlight(airline.iata, groups.digits) : null;
  return { value, weight: isLabelled || name?.start === 0 ? 0.8 : 0.6 };
}

/** Reads a number whose category is not listed, such as "Os 9012", on a row with a time. */
function readUnlistedTrain(span) {
  const { cell, end, groups } = span;
  const match = SHORT_CATEGORY.exec(cell.folded.slice(0, end - groups.digits.length));
  if (!match || groups.digits.length < 2 || listTokens(cell.line.cells, 'time').length === 0)
    return undefined;
  const { category } = match.groups;
  const isWord = WORD_CODES.has(category) || cell.labels.some(({ key }) => key === category);
  if (isWord || end < cell.text.length) return undefined;
  return { start: match.index, train: { value: cell.text.slice(match.index, end), weight: 0.5 } };
}

/** Reads "ICE 597" and "Train no: 9001". The result may start earlier than the digits. */
function readTrain(span) {
  const { cell } = span;
  const digitsStart = span.end - span.groups.digits.length;
  const prefixWords = span.groups.carrier
    ? [{ text: span.groups.carrier, start: span.start, end: digitsStart }]
    : cell.words.filter(({ end }) => end <= span.start);
  const category = matchTrainCategories(prefixWords).at(-1);
  const infix = category && cell.folded.slice(category.end, digitsStart);
  const hasCategory = category && /^ ?(?:n[or°]?\.? ?[°o]? ?|#)?$/.test(infix);
  if (hasCategory && (!WORD_CODES.has(category.key) || span.groups.digits.length > 2)) {
    const value = cell.text.slice(category.start, span.end);
    return { start: category.start, train: { value, weight: 1 } };
  }
  const [leftCategory] = matchTrainCategories(isAlone(span) ? (cell.left?.words ?? []) : []);
  if (leftCategory?.key === cell.left?.folded && leftCategory && !span.groups.carrier) {
    return { start: span.start, train: { value: `${cell.left.text} ${cell.text}`, weight: 1 } };
  }
  const kinds = listAdjacentKinds(span);
  const isWord = WORD_CODES.has(span.groups.carrier) || span.groups.carrier === 'n';
  if (kinds.includes('reference') || isWord) return undefined;
  if (!kinds.includes('train')) return readUnlistedTrain(span);
  if (getSpanText(span).length < 2) return undefined;
  return { start: span.start, train: { value: getSpanText(span), weight: 1 } };
}

/** Adds `number` tokens to `cell`, each with a `flight` or `train` reading, or both. */
export function claimServiceNumbers(page, cell) {
  const flights = readCodedFlights(page, cell);
  const spans = [...matchSpans(cell, CODED_NUMBER), ...matchSpans(cell, BARE_NUMBER)];
  for (const flightToken of flights) {
    claimToken({ ...flightToken, train: readTrain(flightToken)?.train });
  }
  for (const span of spans) {
    if (cell.tokens.some(({ start, end }) => start < span.end && span.end <= end)) continue;
    const flight = span.groups.carrier ? undefined : readBareFlight(page, span);
    const train = readTrain(span);
    if (flight || train) claimToken({ ...span, kind: 'number', flight, ...train });
  }
}

import { getAirline } from '../../../../domain/airlines.js';
import { findKind, findLabelKind, listAdjacentKinds } from '../page/labels.js';
import { getFoldedText, getSpanText, isWholeCell } from '../page/spans.js';
import { isWordCode } from '../vocabulary/serviceCodes.js';
import { findPageCarrier, listAirlineNames } from './airlines.js';

/** How surely a text is the number of the booked flight. */
export const FLIGHT_WEIGHTS = { labelled: 1, coded: 0.9, named: 0.8, loose: 0.5, codeshare: 0.4 };
const MAX_DIGIT_COUNT = 4;
// Example: the aircraft "A320", or the duration "8h00".
const LOOKALIKE = /^(?:a ?[23]\d\d|b ?7\d\d|e ?[12]\d\d|q ?400|\dh\d\d)$/;
// Example: " Inc ", " (LH) " or " #" between an airline's name and a number.
const NAME_GAP = /^(?: (?:inc|ltd|airlines?|airways)\.?| \([a-z\d]{2}\))?(?: -|,)? #?$/;
// Example: "7".
const DIGIT = /\d/;

function formatNumber(carrier, digits) {
  return `${carrier.toUpperCase()}${Number(digits)}`;
}

function hasFlightLabel(kinds) {
  return kinds.includes('flight') && !kinds.includes('reference');
}

/** Returns the airline whose name stands directly before `span`. */
function findAdjacentName({ cell, start }) {
  return listAirlineNames(cell).find(
    ({ end }) => end <= start && NAME_GAP.test(cell.folded.slice(end, start)),
  );
}

/** True for the "at 10" of a sentence, as opposed to Royal Air Maroc's "AT 10". */
function readsAsWord(page, span, isCapitalized) {
  const { carrier, gap } = span.groups;
  const standsOut = isCapitalized && span.cell.text !== span.cell.text.toUpperCase();
  const isWord = gap && (isWordCode(carrier) || carrier.length === 3);
  return isWord && !standsOut && !findAdjacentName(span);
}

function weighCodedNumber(page, span) {
  const { carrier, digits } = span.groups;
  const kinds = listAdjacentKinds(span);
  const isKnown = Boolean(getAirline(carrier.toUpperCase()));
  const isCapitalized = getSpanText(span).startsWith(carrier.toUpperCase());
  if (digits.length > MAX_DIGIT_COUNT || LOOKALIKE.test(getFoldedText(span))) return 0;
  if (carrier.length === 3 && !isKnown) return 0;
  const isWord = readsAsWord(page, span, isCapitalized);
  if (hasFlightLabel(kinds)) {
    const isNumberSign = carrier === 'no' || carrier === 'nr';
    return isWord && (!isKnown || isNumberSign || digits.length < 2) ? 0 : FLIGHT_WEIGHTS.labelled;
  }

  const isOtherField =
    findKind(kinds, ['reference', 'ticket']) || (kinds.includes('seat') && digits.length < 3);
  if (isOtherField || (page.hasMixedCase && !isCapitalized)) return 0;
  if (!isWholeCell(span) && (isWord || !isKnown || digits.length < 2)) return 0;
  if (!isKnown) return digits.length >= 3 ? FLIGHT_WEIGHTS.loose : 0;
  // "B12" is a gate, and not flight 2 of the carrier B1.
  if (digits.length < 2 && DIGIT.test(carrier)) return 0;
  return carrier.length === 3 && isWord ? FLIGHT_WEIGHTS.loose : FLIGHT_WEIGHTS.coded;
}

function readCodedNumber(page, span) {
  const weight = weighCodedNumber(page, span);
  if (weight === 0) return undefined;
  const isCodeshare = findLabelKind(span, ['operatedBy', 'flight']) === 'operatedBy';
  const value = formatNumber(span.groups.carrier, span.groups.digits);
  return { value, weight: isCodeshare ? FLIGHT_WEIGHTS.codeshare : weight };
}

/** Returns the carrier code that fills the cell before a number that fills its own. */
function findCodeBeside(span, kinds) {
  const { left } = span.cell;
  const isPair =
    isWholeCell(span) && left?.text.length === 2 && !findKind(kinds, ['seat', 'coach', 'other']);
  return isPair ? getAirline(left.text.toUpperCase())?.iata : undefined;
}

/** "Flight 1" counts the legs, but "Qantas flight 1" may be a flight number. */
function readSingleDigit({ cell, end, groups }, kinds) {
  if (!hasFlightLabel(kinds) || end < cell.text.length) return undefined;
  const [name] = listAirlineNames(cell);
  return name && { value: formatNumber(name.iata, groups.digits), weight: FLIGHT_WEIGHTS.loose };
}

/** Reads "Flight 2163" and "Delta 139", whose carrier is not part of the number. */
function readBareNumber(page, span) {
  const { cell, groups } = span;
  if (groups.digits.length > MAX_DIGIT_COUNT) return undefined;
  const kinds = listAdjacentKinds(span);
  if (groups.digits.length === 1) return readSingleDigit(span, kinds);
  const name = findAdjacentName(span);
  const ownCarrier = name?.iata ?? findCodeBeside(span, kinds);
  if (!hasFlightLabel(kinds) && !ownCarrier) return undefined;
  const carrier = ownCarrier ?? listAirlineNames(cell)[0]?.iata ?? findPageCarrier(page, cell);
  const isInSentence = !hasFlightLabel(kinds) && name?.start > 0 && cell.words.length > 6;
  return {
    value: carrier ? formatNumber(carrier, groups.digits) : null,
    weight: isInSentence ? FLIGHT_WEIGHTS.loose : FLIGHT_WEIGHTS.named,
  };
}

/** Returns `{ value, weight }` if `span`, with `groups` from its pattern, is a flight number. */
export function readFlightNumber(page, span) {
  return span.groups.carrier ? readCodedNumber(page, span) : readBareNumber(page, span);
}

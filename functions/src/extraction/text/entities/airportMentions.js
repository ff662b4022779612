// Finds airports by code, name or city. A mention is a `place` token whose `candidates` are the
// codes that it could mean.
import { findKind, isLabelCell, listAdjacentKinds } from '../page/labels.js';
import { parsePhraseList } from '../page/phrases.js';
import { isOverlapping, listFragments, listSpanWords } from '../page/spans.js';
import { AMBIGUOUS_PLACE_NAMES } from '../vocabulary/airports.js';
import { listAirlineNames } from './airlines.js';
import { AIRPORT_WEIGHTS, isInBrackets, listCodeMentions } from './airportCodes.js';
import { findAirport, listDistinctiveWords, matchAirportNames } from './airportIndex.js';
import { startsInLowerCase } from './properNames.js';

const MIN_DISTINCTIVE_LENGTH = 4;
const AMBIGUOUS_NAME_SET = new Set(parsePhraseList(AMBIGUOUS_PLACE_NAMES));
const ROUTE_KINDS = ['from', 'to', 'departure', 'arrival', 'flight'];
// Example: " - ", "→" or " to " between an origin and a destination.
const ROUTE_SEPARATOR = /[→>✈➔➝⇒–—]| - |\b(?:to|nach|naar|vers|para|a)\b/;
// Example: ", " or " (" before a region or a second name of the same place.
const QUALIFIER_OPENING = /^(?:, | ?\()(?:[a-z]{2}[ ,(]{1,2})?$/;

function hasRank(codes, minRank) {
  return codes.some((iata) => findAirport(iata).rank >= minRank);
}

/** Narrows a city to the airport whose own name the cell also holds: "Paris (Orly)". */
function narrowByNameWords(codes, cell) {
  const isInCell = (word) =>
    word.length >= MIN_DISTINCTIVE_LENGTH && cell.words.some(({ text }) => text === word);
  const narrowed = codes.filter((iata) => listDistinctiveWords(findAirport(iata)).some(isInCell));
  return narrowed.length > 0 ? narrowed : codes;
}

/** A small airport, or a name that is also a word, counts only by its position. */
function weighName(name, candidates, fragment) {
  const isShort = name.key.length < MIN_DISTINCTIVE_LENGTH;
  if (hasRank(candidates, 2) && !isShort && !AMBIGUOUS_NAME_SET.has(name.key)) {
    return candidates.length < name.values.length ? AIRPORT_WEIGHTS.airport : AIRPORT_WEIGHTS.city;
  }
  const isLeading = name.start === fragment.start;
  const isLikely = isLeading && (name.end === fragment.end || (!isShort && hasRank(candidates, 3)));
  return isLikely ? AIRPORT_WEIGHTS.likely : AIRPORT_WEIGHTS.weak;
}

/** "Singapore Airlines" and "Delta" are no places, but "Singapore" alone is. */
function isAirlineName(name, cell) {
  return listAirlineNames(cell).some(
    (airline) =>
      isOverlapping(airline, name) &&
      (airline.end - airline.start > name.key.length || !hasRank(name.values, 3)),
  );
}

function listFragmentMentions(page, fragment) {
  const { cell } = fragment;
  const names = matchAirportNames(listSpanWords(fragment));
  const codes = listCodeMentions(page, fragment, names);
  const nameMentions = names
    .filter((name) => !codes.some((code) => isOverlapping(code, name)))
    .filter((name) => !startsInLowerCase(page, { ...name, cell }) && !isAirlineName(name, cell))
    .map((name) => {
      const candidates = narrowByNameWords(name.values, cell);
      const weight = weighName(name, candidates, fragment);
      return { cell, start: name.start, end: name.end, candidates, weight };
    });
  return [...codes, ...nameMentions].sort((first, second) => first.start - second.start);
}

/** Returns the one mention that `previous` and `mention` form, as in "Milan Bergamo (BGY)". */
function joinMentions(previous, mention, gap) {
  const candidates = previous.candidates.filter((iata) => mention.candidates.includes(iata));
  if (candidates.length > 0) {
    const weight = Math.max(previous.weight, mention.weight, AIRPORT_WEIGHTS.airport);
    return {
      ...previous,
      end: mention.end,
      candidates,
      weight,
      isCode: previous.isCode || mention.isCode,
    };
  }
  const isCodeOfName =
    !previous.isCode && mention.isCode && isInBrackets(mention) && !ROUTE_SEPARATOR.test(gap);
  return isCodeOfName ? { ...mention, start: previous.start } : undefined;
}

function mergeAdjacentMentions(mentions) {
  const merged = mentions.slice(0, 1);
  for (const mention of mentions.slice(1)) {
    const previous = merged.at(-1);
    const gap = mention.cell.folded.slice(previous.end, mention.start);
    const joined = joinMentions(previous, mention, gap);
    // "New York" in "Buffalo, New York" is a region.
    const isQualifier =
      !mention.isCode && previous.weight > AIRPORT_WEIGHTS.weak && QUALIFIER_OPENING.test(gap);
    if (joined) merged[merged.length - 1] = joined;
    else merged.push(isQualifier ? { ...mention, weight: AIRPORT_WEIGHTS.weak } : mention);
  }
  return merged;
}

/** "PSA" in "Operated by PSA Airlines" is no airport. */
function isOperatorName({ cell, start }) {
  return cell.labels.some(({ values, end }) => values.includes('operatedBy') && end === start - 1);
}

function isOtherField(span) {
  const kinds = listAdjacentKinds(span);
  if (kinds.includes('transfer') || isOperatorName(span)) return true;
  return (
    !findKind(kinds, ROUTE_KINDS) && Boolean(findKind(kinds, ['traveler', 'name', 'reference']))
  );
}

/** Returns the airport mentions of `cell`, in order. */
export function listAirportMentions(page, cell) {
  if (isLabelCell(cell) && !cell.text.endsWith(':')) return [];
  return listFragments(cell)
    .flatMap((fragment) => mergeAdjacentMentions(listFragmentMentions(page, fragment)))
    .map((mention) => ({ ...mention, kind: 'place' }))
    .filter((mention) => !isOtherField(mention));
}

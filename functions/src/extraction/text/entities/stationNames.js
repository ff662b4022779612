// Cuts the names that could be stations out of the text around them.
import { findStation } from '../../places/stations.js';
import { findKind, isPreposition } from '../page/labels.js';
import { createListMatcher } from '../page/phrases.js';
import {
  getFoldedText,
  getSpanText,
  listFragments,
  listSpanWords,
  listTokens,
  listWithin,
  splitSpan,
  trimSpan,
} from '../page/spans.js';
import { RAIL_OPERATORS } from '../vocabulary/topics.js';
import {
  isLabelSpan,
  isProperName,
  listCapitalizedRuns,
  listSentenceWords,
  startsInLowerCase,
} from './properNames.js';
import { isTrainCategory } from './trainNumbers.js';

export const ROUTE_KINDS = ['from', 'to', 'departure', 'arrival', 'location'];
export const FIELD_KINDS = [
  'traveler',
  'reference',
  'operatedBy',
  'checkIn',
  'checkOut',
  'unrelatedTime',
];
const AFFIX_KINDS = ['departure', 'arrival', 'outbound', 'return', 'time', 'date'];
const MAX_WORD_COUNT = 7;
// Example: " → ", " - " or " to ".
const ROUTE_SEPARATOR =
  / ?(?:[→➔➝➜➞⟶⇒⇨►▶›»↔⇄>]|<>) ?| [-–—] | (?:to|nach|naar|vers|para|a(?! coruna)|per) /g;
// Example: " · " or ": " between unrelated items of one cell.
const ITEM_SEPARATOR = /[·•;!?]|: /g;
// Example: ", Gleis 7" or " (platform 2)".
const TRAILING_DETAIL =
  /[ ,(]{1,3}(?:platform|plat|track|gleis|gl|voie|quai|via|anden|linha|binario|bin|spoor|perron|coach|wagen|voiture|coche|carrozza|seat)\b\.? ?(?:[a-z]?\d.*)?$| \([^)]*$/;
// Example: "7".
const DIGIT = /\d/;
// Example: "Heathrow Terminal 5", "Paris Montparnasse 1 et 2" or "Aéroport CDG 2 TGV".
const NUMBERED_STATION = /^[a-z'.-]{3,}(?: [a-z'.-]+){1,4} \d(?: (?:et|and|&) \d| tgv)?$/;
// Example: "Northern Vale Railway".
const SERVICE_NAME = /\b(?:railways?|rail|trains|express|intercity|eurocity|sprinter|regionale?)$/;

const matchOperators = createListMatcher(RAIL_OPERATORS);

function isAffix(label) {
  return isPreposition(label) || Boolean(findKind(label.values, AFFIX_KINDS));
}

/** Removes the labels around a name: "ab Berlin Hbf um" → "Berlin Hbf". "Le Mans" stays whole. */
function stripLabels(span) {
  let result = span;
  for (const label of listWithin(span.cell.labels, span).reverse()) {
    if (label.end < result.end - 1 || !isAffix(label) || span.cell.text[label.start - 1] !== ' ')
      break;
    result = trimSpan({ ...result, end: label.start });
  }
  for (const label of listWithin(span.cell.labels, result)) {
    const isArticle = label.values.join() === 'filler' && findStation(getSpanText(result));
    if (label.start !== result.start || !isAffix(label) || isArticle) break;
    result = trimSpan({ ...result, start: label.end });
  }
  return result;
}

function stripTrailingDetail(span) {
  const detail = TRAILING_DETAIL.exec(getFoldedText(span));
  return detail ? trimSpan({ ...span, end: span.start + detail.index }) : span;
}

/** In a sentence, keeps the words after "from" and before the next word that no name contains. */
function cutFromSentence(span, isDestination) {
  const [sentenceWord] = listSentenceWords(span);
  if (!sentenceWord) return span;
  const origin = listWithin(span.cell.labels, span).find(
    ({ values, start }) => start > sentenceWord.start && findKind(values, ['from', 'departure']),
  );
  if (!isDestination && !origin) return span;
  const rest = isDestination ? span : trimSpan({ ...span, start: origin.end });
  return trimSpan({ ...rest, end: listSentenceWords(rest)[0]?.start ?? rest.end });
}

function cleanName(span, isDestination) {
  return stripTrailingDetail(stripLabels(cutFromSentence(span, isDestination)));
}

/** A name may end in a digit when a time stands beside it. */
function isNumberedStation(span) {
  const hasTime = listTokens(span.cell.line.cells, 'time').length > 0;
  const hasSeatLabel = listWithin(span.cell.labels, span).some(({ values }) =>
    findKind(values, ['seat', 'coach']),
  );
  return hasTime && !hasSeatLabel && NUMBERED_STATION.test(getFoldedText(span));
}

function isStationName(page, span) {
  const text = getSpanText(span);
  if (!isProperName(span, MAX_WORD_COUNT)) return false;
  if (DIGIT.test(text) && !isNumberedStation(span)) return false;
  const isService =
    isTrainCategory(span) ||
    SERVICE_NAME.test(getFoldedText(span)) ||
    matchOperators(listSpanWords(span)).length > 0;
  const [label] = listWithin(span.cell.labels, span);
  if (label?.start === span.start && findKind(label.values, FIELD_KINDS)) return false;
  // "'s-Hertogenbosch" starts in lower case.
  return !isService && (!startsInLowerCase(page, span) || text.includes('-'));
}

function splitRoute(item) {
  const parts = splitSpan(item, ROUTE_SEPARATOR);
  const whole = cleanName(item, false);
  const isOneStation = parts.length > 1 && findStation(getSpanText(whole));
  return isOneStation ? [whole] : parts.map((part, index) => cleanName(part, index > 0));
}

/** Without letter case, a sentence yields only the listed stations that follow a preposition. */
function listKnownStations(item) {
  const prepositions = listWithin(item.cell.labels, item).filter(({ values }) =>
    findKind(values, ROUTE_KINDS),
  );
  return prepositions.flatMap(({ end }) => {
    const words = listSpanWords({ ...item, start: end }).slice(0, MAX_WORD_COUNT);
    const spans = words.map((word) => ({ ...item, start: words[0].start, end: word.end }));
    return spans.findLast((span) => findStation(getSpanText(span)) && !isLabelSpan(span)) ?? [];
  });
}

function listSentenceNames(page, item) {
  return (page.hasMixedCase ? listCapitalizedRuns(item) : listKnownStations(item)).map(stripLabels);
}

function listNames(page, item) {
  const { isProse } = item.cell;
  const spans = isProse ? listSentenceNames(page, item) : splitRoute(item);
  const names = spans.filter((span) => isStationName(page, span));
  return names.map((span) => ({ ...span, kind: 'place', isInRoute: !isProse && names.length > 1 }));
}

/** Returns the possible station names of `cell`. `isInRoute` marks the two ends of "A → B". */
export function listStationNames(page, cell) {
  return listFragments(cell)
    .flatMap((fragment) => splitSpan(fragment, ITEM_SEPARATOR))
    .flatMap((item) => listNames(page, item));
}

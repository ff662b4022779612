// Finds station names. No table lists every station, so a name also counts by its position: beside
// a time, after a label, or on either side of an arrow.
import { findStation } from '../../places/stations.js';
import {
  findKind,
  findLabelKind,
  isLabelCell,
  isPreposition,
  listAdjacentKinds,
} from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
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
import { STATION_WORDS } from '../vocabulary/names.js';
import { RAIL_OPERATORS } from '../vocabulary/topics.js';
import {
  isProperName,
  listCapitalizedRuns,
  listSentenceWords,
  startsInLowerCase,
} from './properNames.js';

const MAX_WORD_COUNT = 7;
const NAME_WEIGHTS = { station: 1.6, stationWord: 1.4, city: 1.2 };
const POSITION_WEIGHTS = { labelled: 1.8, besideTime: 1.4, inRoute: 1.2, nearTime: 0.4 };
const ROUTE_KINDS = ['from', 'to', 'departure', 'arrival', 'location'];
const AFFIX_KINDS = ['departure', 'arrival', 'outbound', 'return', 'time', 'date'];
const FIELD_KINDS = ['traveler', 'reference', 'operatedBy', 'checkIn', 'checkOut', 'unrelatedTime'];
const OTHER_KINDS = [
  ...FIELD_KINDS,
  'carrier',
  'seat',
  'coach',
  'train',
  'transfer',
  'other',
  'unknown',
];
// Example: " → ", " - " or " to ".
const ROUTE_SEPARATOR =
  / ?(?:[→➔➝➜⇒►▶>]|<>) ?| [-–—] | (?:to|nach|naar|vers|para|a(?! coruna)|per) /g;
// Example: " · " or ": " between unrelated items of one cell.
const ITEM_SEPARATOR = /[·•;!?]|: /g;
// Example: ", Gleis 7" or " (platform 2)".
const TRAILING_DETAIL =
  /[ ,(]{1,3}(?:platform|plat|track|gleis|gl|voie|quai|via|anden|linha|binario|bin|spoor|perron|coach|wagen|voiture|coche|carrozza|seat)\b\.? ?(?:[a-z]?\d.*)?$| \([^)]*$/;
// Example: "7".
const DIGIT = /\d/;
// Example: "Northern Vale Railway".
const SERVICE_NAME = /\b(?:railways?|rail|trains|express|intercity|eurocity|sprinter|regionale?)$/;

const matchStationWords = createListMatcher(STATION_WORDS);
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

function isStationName(page, span) {
  const text = getSpanText(span);
  if (!isProperName(span, MAX_WORD_COUNT) || DIGIT.test(text)) return false;
  const isService =
    SERVICE_NAME.test(getFoldedText(span)) || matchOperators(listSpanWords(span)).length > 0;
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

function listNames(page, item) {
  const isInSentence = item.cell.isProse && page.hasMixedCase;
  const spans = isInSentence ? listCapitalizedRuns(item).map(stripLabels) : splitRoute(item);
  const names = spans.filter((span) => isStationName(page, span));
  return names.map((span) => ({
    ...span,
    kind: 'place',
    isInRoute: !isInSentence && names.length > 1,
  }));
}

function isOtherField(span) {
  const kinds = listAdjacentKinds(span);
  return (
    kinds.includes('name') ||
    (!findKind(kinds, ROUTE_KINDS) && Boolean(findKind(kinds, OTHER_KINDS)))
  );
}

function weighName(span) {
  const station = findStation(getSpanText(span));
  if (station && !station.isCity) return NAME_WEIGHTS.station;
  if (matchStationWords(listSpanWords(span)).length > 0) return NAME_WEIGHTS.stationWord;
  return station ? NAME_WEIGHTS.city : 0;
}

function weighPosition(span) {
  const { cell } = span;
  const hasTime = (line) => line && listTokens(line.cells, 'time').length > 0;
  if (cell.isProse)
    return findKind(listAdjacentKinds(span), ROUTE_KINDS) ? POSITION_WEIGHTS.labelled : 0;
  if (findLabelKind(span, ROUTE_KINDS)) return POSITION_WEIGHTS.labelled;
  if (hasTime(cell.line)) return POSITION_WEIGHTS.besideTime;
  if (span.isInRoute) return POSITION_WEIGHTS.inRoute;
  const isNearTime =
    cell.words.length <= 4 && (hasTime(cell.line.previous) || hasTime(cell.line.next));
  return isNearTime ? POSITION_WEIGHTS.nearTime : 0;
}

/** Returns the station mentions of `cell` as `place` tokens, in order. */
export function listStationMentions(page, cell) {
  if (isLabelCell(cell) || cell.line.isHeader) return [];
  return listFragments(cell)
    .flatMap((fragment) => splitSpan(fragment, ITEM_SEPARATOR))
    .flatMap((item) => listNames(page, item))
    .filter((span) => !isOtherField(span))
    .map((span) => ({
      ...span,
      name: getSpanText(span),
      key: getPhraseKey(getSpanText(span)),
      weight: weighName(span) + weighPosition(span),
    }))
    .filter(({ weight }) => weight > 0);
}

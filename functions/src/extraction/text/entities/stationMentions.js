// Finds station names. No table lists every station, so a name also counts by its position: beside
// a time, after a label, or on either side of an arrow.
import { findStation } from '../../places/stations.js';
import { findLabelKind, isPreposition, listAdjacentKinds } from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
import {
  getSpanText,
  listFragments,
  listSpanWords,
  listWithin,
  splitSpan,
  trimSpan,
} from '../page/spans.js';
import { STATION_WORDS } from '../vocabulary/names.js';
import { RAIL_OPERATORS } from '../vocabulary/topics.js';
import { isProperName, listSentenceWords, startsInLowerCase } from './properNames.js';

const MAX_WORD_COUNT = 7;
const ROUTE_KINDS = ['from', 'to', 'departure', 'arrival', 'location'];
const OTHER_KINDS = [
  'traveler',
  'name',
  'reference',
  'carrier',
  'operatedBy',
  'seat',
  'coach',
  'train',
  'unrelatedTime',
];
// Example: " → ", " - " or " to ".
const ROUTE_SEPARATOR =
  / ?(?:[→➔➝➜⇒►▶>]|-+>|<>) ?| [-–—] | (?:to|nach|naar|vers|para|a(?! coruna)|per) /g;
// Example: " · " between unrelated items of one cell.
const ITEM_SEPARATOR = /[·•;!?]|: |\. (?=[a-z]{4,} [a-z]+ [a-z]+ )/g;
// Example: ", Gleis 7" or " (platform 2)".
const TRAILING_DETAIL =
  /[ ,(]{1,3}(?:platform|plat|track|gleis|gl|voie|quai|via|anden|linha|binario|bin|spoor|perron|coach|wagen|voiture|coche|carrozza|seat)\b\.? ?(?:[a-z]?\d.*)?$| \([a-z]{3}\)$/;
// Example: "7".
const DIGIT = /\d/;
// Example: "Northern Vale Railway".
const OPERATOR_NAME = /\b(?:railways?|rail|trains|express|intercity|sprinter|regionale?)$/;

const matchStationWords = createListMatcher(STATION_WORDS);
const matchOperators = createListMatcher(RAIL_OPERATORS);

/** Removes the labels around a name: "ab Berlin Hbf um" → "Berlin Hbf". */
function stripLabels(span) {
  const isRemovable = (label) =>
    isPreposition(label) ||
    label.values.some((kind) =>
      ['departure', 'arrival', 'outbound', 'return', 'time', 'date'].includes(kind),
    );
  let result = span;
  for (const label of listWithin(span.cell.labels, span)) {
    if (label.start !== result.start || !isRemovable(label)) break;
    if (
      findStation(getSpanText(result)) &&
      isPreposition(label) &&
      label.key.length > 1 &&
      !/^(?:de|du)$/.test(label.key)
    )
      break;
    result = trimSpan({ ...result, start: label.end });
  }
  for (const label of listWithin(span.cell.labels, result).reverse()) {
    if (label.end < result.end - 1 || !isRemovable(label) || label.key.length < 2) break;
    result = trimSpan({ ...result, end: label.start });
  }
  return result;
}

/** In a sentence, keeps the words between a "from" and the next word that no name contains. */
function cutFromSentence(span, isDestination) {
  const sentenceWords = listSentenceWords(span);
  const origin = listWithin(span.cell.labels, span).find(
    ({ values, start }) =>
      (values.includes('from') || values.includes('departure')) &&
      start >= (sentenceWords[0]?.end ?? 0),
  );
  const start = !isDestination && origin && sentenceWords.length > 0 ? origin.end : span.start;
  const rest = trimSpan({ ...span, start });
  const end = listSentenceWords(rest)[0]?.start ?? rest.end;
  return start > span.start || isDestination ? trimSpan({ ...rest, end }) : span;
}

function cleanName(span, isDestination) {
  const stripped = stripLabels(cutFromSentence(span, isDestination));
  const detail = TRAILING_DETAIL.exec(span.cell.folded.slice(stripped.start, stripped.end));
  return detail ? trimSpan({ ...stripped, end: stripped.start + detail.index }) : stripped;
}

function isStationName(page, span) {
  const text = getSpanText(span);
  const words = listSpanWords(span);
  if (!isProperName(span, MAX_WORD_COUNT) || DIGIT.test(text)) return false;
  if (OPERATOR_NAME.test(getPhraseKey(text)) || matchOperators(words).length > 0) return false;
  return !startsInLowerCase(page, span) || text.includes('-');
}

function isBesideTime(span) {
  const { cell } = span;
  const hasTime = (other) => other?.tokens.some((token) => token.kind === 'time');
  return cell.line.cells.some(hasTime);
}

function weighStation(span, isInRoute) {
  const station = findStation(getSpanText(span));
  const { previous, next } = span.cell.line;
  const isNearTime = [previous, next].some((line) =>
    line?.cells.some(({ tokens }) => tokens.some((token) => token.kind === 'time')),
  );
  const nameWeight = Math.max(
    station ? (station.isCity ? 1.2 : 1.6) : 0,
    matchStationWords(listSpanWords(span)).length > 0 ? 1.4 : 0,
  );
  const positionWeight = Math.max(
    findLabelKind({ ...span, kind: 'place' }, ROUTE_KINDS) ? 1.8 : 0,
    isBesideTime(span) ? 1.4 : 0,
    isInRoute ? 1.2 : 0,
    isNearTime && span.cell.words.length <= 4 ? 0.4 : 0,
  );
  return nameWeight + positionWeight;
}

function listNameSpans(page, item) {
  const whole = cleanName(item, false);
  const parts = splitSpan(item, ROUTE_SEPARATOR);
  const isOneStation =
    parts.length > 1 && whole.end > whole.start && findStation(getSpanText(whole));
  const spans = isOneStation ? [whole] : parts.map((part, index) => cleanName(part, index > 0));
  const names = spans.filter((span) => isStationName(page, span));
  return names.map((span) => ({ ...span, isInRoute: names.length > 1 }));
}

/** Returns the station mentions of `cell` as `place` tokens, in order. */
export function listStationMentions(page, cell) {
  if (cell.labelKinds.length > 0) return [];
  return listFragments(cell)
    .flatMap((fragment) => splitSpan(fragment, ITEM_SEPARATOR))
    .flatMap((item) => listNameSpans(page, item))
    .filter((span) => {
      const kinds = listAdjacentKinds(span);
      const hasKind = (kind) => kinds.includes(kind);
      return ROUTE_KINDS.some(hasKind)
        ? !hasKind('name')
        : ![...OTHER_KINDS, 'other', 'unknown'].some(hasKind);
    })
    .map((span) => ({
      ...span,
      kind: 'place',
      name: getSpanText(span),
      key: getPhraseKey(getSpanText(span)),
      weight: weighStation(span, span.isInRoute),
    }))
    .filter(({ weight }) => weight > 0);
}

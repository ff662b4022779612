// Weighs station names. No table lists every station, so a name also counts by its position: beside
// a time, after a label, or on either side of an arrow.
import { findStation } from '../../places/stations.js';
import { findKind, findLabelKind, isLabelCell, listAdjacentKinds } from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
import { getSpanText, listSpanWords, listTokens } from '../page/spans.js';
import { STATION_WORDS } from '../vocabulary/names.js';
import { FIELD_KINDS, listStationNames, ROUTE_KINDS } from './stationNames.js';

const NAME_WEIGHTS = { station: 1.6, stationWord: 1.4, city: 1.2 };
const POSITION_WEIGHTS = { labelled: 1.8, besideTime: 1.4, inRoute: 1.2, nearTime: 0.4 };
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

const matchStationWords = createListMatcher(STATION_WORDS);

function isOtherField(span) {
  const kinds = listAdjacentKinds(span);
  return (
    Boolean(findKind(kinds, ['name', 'reference'])) ||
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
  return listStationNames(page, cell)
    .filter((span) => !isOtherField(span))
    .map((span) => ({
      ...span,
      name: getSpanText(span),
      key: getPhraseKey(getSpanText(span)),
      weight: weighName(span) + weighPosition(span),
    }))
    .filter(({ weight }) => weight > 0);
}

import { isAddressCell } from '../entities/addresses.js';
import { isProperName, listSentenceWords } from '../entities/properNames.js';
import {
  findKind,
  isLabelCell,
  isPreposition,
  listAdjacentKinds,
  splitAtColon,
} from '../page/labels.js';
import { getFoldedText, getSpanText, listWithin, subtractSpans, trimSpan } from '../page/spans.js';

const MAX_CERTAIN_LINE_DISTANCE = 4;
const MAX_PLACE_WORD_COUNT = 16;
const OTHER_KINDS = [
  'traveler',
  'name',
  'reference',
  'company',
  'other',
  'unrelatedTime',
  'flight',
];
// Example: "Same as pick-up" or "wie Abholung".
const SAME_PLACE =
  /^(?:same|wie|gleiche|identique|meme|mism[ao]|mesm[ao]|stess[ao]|idem|zelfde|dezelfde)\b/;
// Example: "from " or "at our " before a place.
const PLACE_PREPOSITION =
  /\b(?:from|at|in|am|bei|a|au|en|em|no|presso|op|bij) (?:(?:our|the|unserer|notre|nuestra|ons|onze) )?/;
// Example: "Golf or similar".
const VEHICLE = /\b(?:similar|similaire|simile|ahnlich|vergelijkbaar)\b/;
// Example: "Abholort" or "ophaallocatie".
const LOCATION_COMPOUND = /(?:ort|station|locatie)$/;

/** Removes "Location:" or "at" before a place, and "on" after it. */
function stripLabels(span) {
  const field = splitAtColon(span.cell);
  let result =
    field && field.value.start > span.start
      ? trimSpan({ ...span, start: Math.min(span.end, field.value.start) })
      : span;
  for (const label of listWithin(span.cell.labels, result)) {
    const isInSentence = result.start > 0;
    if (label.start !== result.start || !isPreposition(label) || !isInSentence) break;
    result = trimSpan({ ...result, start: label.end });
  }
  for (const label of listWithin(span.cell.labels, result).reverse()) {
    if (label.end !== result.end || !isPreposition(label)) break;
    result = trimSpan({ ...result, end: label.start });
  }
  return result;
}

/** In "collect your car from Faro Airport at", the place follows the preposition. */
function cutFromSentence(span) {
  if (span.cell.words.length <= MAX_PLACE_WORD_COUNT && listSentenceWords(span).length === 0)
    return span;
  const preposition = PLACE_PREPOSITION.exec(getFoldedText(span));
  if (!preposition || span.start === 0) return span;
  return trimSpan({ ...span, start: span.start + preposition.index + preposition[0].length });
}

/** Returns the spans of `section` that could name a place, in order. */
function listPlaces(section) {
  return section.spans
    .filter(({ cell }) => !isLabelCell(cell) && !VEHICLE.test(cell.folded))
    .flatMap((span) =>
      subtractSpans(
        span,
        listWithin(span.cell.tokens, span).filter(({ kind }) => kind !== 'number'),
      ),
    )
    .map(cutFromSentence)
    .map(stripLabels)
    .filter((span) => {
      const kinds = listAdjacentKinds(span);
      const isOtherField = !kinds.includes('location') && findKind(kinds, OTHER_KINDS);
      return !isOtherField && isProperName(span, MAX_PLACE_WORD_COUNT);
    });
}

function isLocationSection({ marker }) {
  const kinds = isLabelCell(marker.cell)
    ? marker.cell.labelKinds
    : (splitAtColon(marker.cell)?.kinds ?? []);
  return LOCATION_COMPOUND.test(marker.key) || Boolean(findKind(kinds, ['location', 'address']));
}

/**
 * Returns `{ name, hints, isDoubtful, isSame }` for one end of a rental. Of its `sections`, one
 * labelled as a location wins over `datedSection`, which holds the date.
 */
export function findRentalPlace(sections, datedSection) {
  const locationSections = sections.filter(isLocationSection);
  const [place, ...others] = [...locationSections, datedSection].flatMap(listPlaces);
  if (!place) return { hints: [] };
  const address = others.find(({ cell }) => isAddressCell(cell));
  const lineDistance = place.cell.line.index - datedSection.marker.cell.line.index;
  return {
    name: getSpanText(place),
    hints: [address, ...others.slice(0, 2)].filter(Boolean).map(getSpanText),
    isDoubtful: locationSections.length === 0 && lineDistance > MAX_CERTAIN_LINE_DISTANCE,
    isSame: SAME_PLACE.test(getFoldedText(place)),
  };
}

import { getDaysBetween } from '../../../../domain/time.js';
import { isAddressCell } from '../entities/addresses.js';
import { isProperName, listSentenceWords } from '../entities/properNames.js';
import {
  isLabelCell,
  isPreposition,
  listAdjacentKinds,
  listFieldValues,
  splitAtColon,
} from '../page/labels.js';
import { getFoldedText, getSpanText, listWithin, subtractSpans, trimSpan } from '../page/spans.js';
import { countPageTopic, getLineRange, getTopicScore, listNearbyCells } from '../page/topics.js';
import { RENTAL_COMPANIES } from '../vocabulary/topics.js';
import { createNameFinder, findSenderBusiness } from './businessNames.js';
import { listDoubtfulFields } from './doubts.js';
import { listSections, pairSections } from './sections.js';

const MAX_RENTAL_DAY_COUNT = 120;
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

const findCompany = createNameFinder(RENTAL_COMPANIES);

function isValidRental(pickupDate, dropoffDate) {
  const dayCount = getDaysBetween(pickupDate, dropoffDate);
  return dayCount >= 0 && dayCount <= MAX_RENTAL_DAY_COUNT;
}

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
      const isOtherField =
        !kinds.includes('location') && OTHER_KINDS.some((kind) => kinds.includes(kind));
      return !isOtherField && isProperName(span, MAX_PLACE_WORD_COUNT);
    });
}

/** A section labelled as a location wins over the one that holds the date. */
function findPlace(sections, datedSection) {
  const isLocationLabel = ({ marker }) => {
    const kinds = isLabelCell(marker.cell)
      ? marker.cell.labelKinds
      : splitAtColon(marker.cell)?.kinds;
    const isCompound = /(?:ort|station|locatie)$/.test(
      marker.cell.folded.slice(marker.start, marker.end),
    );
    return isCompound || kinds?.includes('location') || kinds?.includes('address');
  };
  const places = [...sections.filter(isLocationLabel), datedSection].flatMap(listPlaces);
  const [place] = places;
  const address = places.find(({ cell }) => isAddressCell(cell));
  const distance = place && place.cell.line.index - datedSection.marker.cell.line.index;
  return {
    name: place && getSpanText(place),
    hints: [address, ...places.slice(1, 3)].filter(Boolean).map(getSpanText),
    isDoubtful: !sections.some(isLocationLabel) && distance > 4,
    isSame: place && SAME_PLACE.test(place.cell.folded.slice(place.start)),
  };
}

function readMoment(section, sections) {
  const time = section.times[0] ?? sections.flatMap(({ times }) => times)[0];
  return { date: section.dates[0].value, time: time?.value };
}

/** A page that is mainly about a car may use general labels, such as "Départ" and "Retour". */
function listRentalSections(page, usedTokens) {
  const sections = listSections(page, ['pickup'], ['dropoff', 'return'], usedTokens);
  const rivalCounts = ['flight', 'train', 'hotel'].map((topic) => countPageTopic(page, topic));
  const isAboutCar = countPageTopic(page, 'car') > Math.max(1, ...rivalCounts);
  if (!isAboutCar || pairSections(sections, isValidRental).length > 0) return sections;
  return listSections(
    page,
    ['pickup', 'departure', 'from'],
    ['dropoff', 'return', 'arrival', 'to'],
    usedTokens,
  );
}

/** Returns the car rentals of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readRentals(page, usedTokens) {
  const sections = listRentalSections(page, usedTokens);
  const [labelledCompany] = listFieldValues(page.cells, (kinds) => kinds.includes('company'));
  return pairSections(sections, isValidRental).flatMap(({ start, end }) => {
    const range = getLineRange([start.marker, end.marker, end.dates[0]]);
    const company = findCompany([page.sender, page.subject, ...listNearbyCells(page, range, 3)]);
    const carScore = getTopicScore(page, range, 'car') + (company ? 6 : 0);
    if (carScore <= getTopicScore(page, range, 'unsupported')) return [];
    const pickup = findPlace(sections.starts, start);
    const dropoff = findPlace(sections.ends, end);
    return {
      type: 'car',
      range,
      tokens: listNearbyCells(page, range, 0).flatMap((cell) => cell.tokens),
      start: readMoment(start, sections.starts),
      end: readMoment(end, sections.ends),
      details: {
        company: labelledCompany
          ? getSpanText(labelledCompany)
          : (company ?? findCompany(page.cells) ?? findSenderBusiness(page)),
        pickupPlace: pickup.name,
        dropoffPlace: dropoff.isSame ? pickup.name : dropoff.name,
      },
      locationHints: pickup.hints,
      doubtfulFields: listDoubtfulFields({
        startAt: start.dates[0].isDoubtful,
        endAt: end.dates[0].isDoubtful,
        pickupPlace: pickup.isDoubtful,
      }),
    };
  });
}

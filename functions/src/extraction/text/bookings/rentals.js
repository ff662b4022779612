import { getDaysBetween } from '../../../../domain/time.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { listFieldValues } from '../page/labels.js';
import { getSpanText } from '../page/spans.js';
import { countPageTopic, getLineRange, getTopicScore, listNearbyCells } from '../page/topics.js';
import { RENTAL_COMPANIES } from '../vocabulary/topics.js';
import { createNameFinder, findSenderBusiness } from './businessNames.js';
import { listDoubtfulFields } from './doubts.js';
import { findRentalPlace } from './rentalPlaces.js';
import { listSections, pairSections } from './sections.js';

const MAX_RENTAL_DAY_COUNT = 120;
const COMPANY_TOPIC_BONUS = 6;
const MIN_CERTAIN_TOPIC_COUNT = 2;

const findCompany = createNameFinder(RENTAL_COMPANIES);

function isValidRental(pickupDate, dropoffDate) {
  const dayCount = getDaysBetween(pickupDate, dropoffDate);
  return dayCount >= 0 && dayCount <= MAX_RENTAL_DAY_COUNT;
}

/** A section may also print the opening hours, so a time beside the date wins. */
function findTimeBesideDate({ times, dates: [{ cell }] }) {
  return (
    times.find((time) => time.cell === cell) ?? times.find((time) => time.cell.line === cell.line)
  );
}

function hasRivalTimes(section) {
  return !findTimeBesideDate(section) && new Set(section.times.map(({ value }) => value)).size > 1;
}

function readMoment(section, sections) {
  const time =
    findTimeBesideDate(section) ?? section.times[0] ?? sections.flatMap(({ times }) => times)[0];
  return { date: section.dates[0].value, time: time?.value };
}

function isAboutCar(page) {
  const rivalCounts = ['flight', 'train', 'hotel'].map((topic) => countPageTopic(page, topic));
  return countPageTopic(page, 'car') > Math.max(1, ...rivalCounts);
}

/** Reads "3 May 10:00 - 6 May 09:00", which has no labels, as the period of a rental. */
function listUnlabelledPeriods(page, sections) {
  const line = page.lines.find(({ cells }) =>
    ['date', 'time'].every((kind) => listBookingTokens(cells, kind).length === 2),
  );
  if (!line || !isAboutCar(page)) return [];
  const [dates, times] = ['date', 'time'].map((kind) => listBookingTokens(line.cells, kind));
  const [start, end] = [sections.starts, sections.ends].map(([placeSection], index) => ({
    marker: dates[index],
    spans: placeSection?.spans ?? [],
    dates: [{ ...dates[index], isDoubtful: true }],
    times: [times[index]],
  }));
  return isValidRental(dates[0].value, dates[1].value) ? [{ start, end }] : [];
}

/** A page that is mainly about a car may use general labels, such as "Départ" and "Retour". */
function listRentalSections(page, usedTokens) {
  const sections = listSections(page, ['pickup'], ['dropoff', 'return'], usedTokens);
  if (!isAboutCar(page) || pairSections(sections, isValidRental).length > 0) return sections;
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
  const labelledPeriods = pairSections(sections, isValidRental);
  const periods =
    labelledPeriods.length > 0 ? labelledPeriods : listUnlabelledPeriods(page, sections);
  return periods.flatMap(({ start, end }) => {
    const range = getLineRange([start.marker, end.marker, end.dates[0]]);
    const company = findCompany([page.sender, page.subject, ...listNearbyCells(page, range, 3)]);
    const carScore = getTopicScore(page, range, 'car') + (company ? COMPANY_TOPIC_BONUS : 0);
    if (carScore <= getTopicScore(page, range, 'unsupported')) return [];
    // A shop order has a pick-up and a return too.
    const isBarelyAboutCars = !company && countPageTopic(page, 'car') < MIN_CERTAIN_TOPIC_COUNT;
    const pickup = findRentalPlace(sections.starts, start);
    const dropoff = findRentalPlace(sections.ends, end);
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
        startAt: start.dates[0].isDoubtful || hasRivalTimes(start),
        endAt: end.dates[0].isDoubtful,
        pickupPlace: pickup.isDoubtful || isBarelyAboutCars,
      }),
    };
  });
}

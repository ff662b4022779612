// An event gives times but leaves the rest to free text. Its times are therefore written out as
// labelled lines below that text, and the whole is passed to the free-text reader.
import { getDaysBetween } from '../../../domain/time.js';
import { convertMoment } from '../assemble/statedOffsets.js';
import { findLocationTimeZones } from '../assemble/timeZones.js';
import { createDraft, markDoubtful } from '../draft.js';
import { layoutPlainText } from '../layout/plainTextLayout.js';
import { readTextDrafts } from '../text/index.js';
import { parseLenientJson } from './markupItems.js';
import { readSchemaOrgDrafts } from './schemaOrg.js';
import { createLine, findTopic, removeStayPrefix } from './textValues.js';

const PERIOD_LABELS = {
  hotel: { start: 'Check-in', end: 'Check-out', location: 'Address' },
  car: { start: 'Pick-up', end: 'Drop-off', location: 'Pick-up location' },
};

function formatMoment({ date, time }) {
  return [date, time].filter(Boolean).join(' ');
}

function layoutEvent({ summary, description }) {
  return layoutPlainText(`${summary}\n${description}`);
}

function readLines(lines, event, context) {
  const subject = [event.summary, context.subject].filter(Boolean).join(' | ');
  return readTextDrafts(lines, { ...context, subject, referenceDate: event.start.date });
}

function toCalendarDraft(draft, event, moments) {
  const isCancelled = draft.isCancelled || event.isCancelled;
  return createDraft(draft.type, { ...draft, ...moments, isCancelled, source: 'calendar' });
}

function hasRoute({ details }) {
  return (details.fromIata && details.toIata) || (details.fromStation && details.toStation);
}

function readTimetable(event, date, context) {
  const lines = [createLine('Date', date), ...layoutPlainText(event.description)];
  return readLines(lines, event, context).filter((draft) => hasRoute(draft) && draft.start.time);
}

/** A description with its own timetable is more exact than an event that spans all its legs. */
function readDescribedLegs(event, context) {
  const firstReading = readTimetable(event, event.start.date, context);
  if (firstReading.length === 0) return [];
  // The event's date may be a UTC date, and the origin's zone is known only after a first reading.
  const localStart = convertMoment(event.start, findLocationTimeZones(firstReading[0]).start);
  const legs = localStart ? readTimetable(event, localStart.date, context) : firstReading;
  return legs.map((draft) => {
    const isWholeEvent = legs.length === 1 && !draft.end.time && event.end.time;
    return toCalendarDraft(draft, event, isWholeEvent ? { end: event.end } : {});
  });
}

function readEventAsLeg(event, context) {
  const { start, end } = event;
  const departureLine = createLine('Departure', formatMoment(start));
  const summaryLines = [...layoutPlainText(event.summary), departureLine];
  const descriptionLines = layoutPlainText(event.description);
  const locationLines = layoutPlainText(event.location);
  // The arrival comes last, because a UTC time would mislead the choice of airport by flight time.
  const arrivalLines = end.time ? [createLine('Arrival', formatMoment(end))] : [];
  const drafts = [
    [...summaryLines, ...descriptionLines],
    [...summaryLines, ...locationLines, ...descriptionLines],
    [...summaryLines, ...arrivalLines, ...descriptionLines],
  ].flatMap((lines) => readLines(lines, event, context));
  const draft = drafts.find(hasRoute) ?? drafts.find(({ details }) => details.flightNumber);
  return draft ? [toCalendarDraft(draft, event, { start, end: end.time ? end : {} })] : [];
}

function readJourney(event, context) {
  const legs = readDescribedLegs(event, context);
  return legs.length > 0 ? legs : readEventAsLeg(event, context);
}

function readPeriod({ type, event, end }, context) {
  const labels = PERIOD_LABELS[type];
  const summary = type === 'hotel' ? removeStayPrefix(event.summary) : event.summary;
  const lines = [
    ...layoutEvent({ ...event, summary }),
    ...(event.location ? [createLine(labels.location, event.location)] : []),
  ];
  const findDraft = (momentLines) =>
    readLines([...lines, ...momentLines], { ...event, summary }, context).find(
      (draft) => draft.type === type,
    );
  const described = findDraft([]);
  if (described?.start.date && described.end.date) return [toCalendarDraft(described, event)];

  const found = findDraft([
    createLine(labels.start, formatMoment(event.start)),
    createLine(labels.end, formatMoment(end)),
  ]);
  if (!found) return [];
  const draft = toCalendarDraft(found, event, { start: event.start, end });
  // An all-day event ends the day after its last day, but vendors differ on whether they obey that.
  return [end === event.end && !end.time ? markDoubtful(draft, 'end') : draft];
}

/** A stay or a rental is one long event, or a short event at each end. */
function listPeriods(type, events) {
  const isLong = ({ start, end }) => getDaysBetween(start.date, end.date) >= 1;
  const isOneDay = ({ start, end }) => !start.time && getDaysBetween(start.date, end.date) === 1;
  const isMarker = (event) => !isLong(event) || (events.length > 1 && isOneDay(event));
  const markers = events
    .filter(isMarker)
    .sort((first, second) => formatMoment(first.start).localeCompare(formatMoment(second.start)));
  return [
    ...events.filter((event) => !isMarker(event)).map((event) => ({ type, event, end: event.end })),
    ...markers.flatMap((event, index) =>
      index % 2 === 0 ? [{ type, event, end: markers[index + 1]?.start ?? {} }] : [],
    ),
  ];
}

/** Returns the drafts for the travel events among `events`. Other appointments give none. */
export function readCalendarDrafts(events, context) {
  const drafts = [];
  const periodEvents = { hotel: [], car: [] };
  for (const event of events) {
    const embedded = readSchemaOrgDrafts(parseLenientJson(event.structuredData), event.start.date);
    const found = embedded.length > 0 ? embedded : readJourney(event, context);
    if (found.length === 0) periodEvents[findTopic(layoutEvent(event))]?.push(event);
    drafts.push(...found);
  }
  const periods = Object.entries(periodEvents).flatMap(([type, list]) => listPeriods(type, list));
  return [...drafts, ...periods.flatMap((period) => readPeriod(period, context))];
}

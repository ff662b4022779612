// Structured data states times with a UTC offset, but many vendors append "Z" or their own offset
// to a local time. Where the offset is not that of the location, both readings are weighed.
import { addMinutes, getUtcOffsetMinutes, toLocal } from '../../../domain/time.js';
import { isValidDate, isValidTime, markDoubtful } from '../draft.js';
import { isPlausibleFlight } from '../plausibility.js';
import { findLocationTimeZones } from './timeZones.js';

const ENDS = ['start', 'end'];
// A time that is also printed scores 1, so a plausible duration outweighs one of them but not both.
const PLAUSIBILITY_SCORE = 1.5;

function isValidMoment({ date, time }) {
  return isValidDate(date) && isValidTime(time);
}

function hasOffset(moment) {
  return Number.isFinite(moment.utcOffsetMinutes) && isValidMoment(moment);
}

/** Returns the local moment that `moment` denotes, or null if that is the same as its wall clock. */
export function convertMoment(moment, timeZone) {
  if (!hasOffset(moment) || !timeZone) return null;
  const instant = addMinutes(`${moment.date}T${moment.time}:00Z`, -moment.utcOffsetMinutes);
  const isLocalOffset = getUtcOffsetMinutes(instant, timeZone) === moment.utcOffsetMinutes;
  return isLocalOffset ? null : { ...toLocal(instant, timeZone), timeZone };
}

function scoreReading(draft, printedTimes) {
  const { type, details, start, end } = draft;
  const isCheckable = type === 'flight' && isValidMoment(start) && isValidMoment(end);
  const isPlausible = isCheckable && isPlausibleFlight({ ...details, start, end });
  return (
    ENDS.filter((key) => printedTimes.has(draft[key].time)).length +
    (isPlausible ? PLAUSIBILITY_SCORE : 0)
  );
}

/** Without evidence, calendars follow the standard, and other sources only for a UTC journey. */
function chooseWithoutEvidence(asWritten, converted, changedEnds) {
  if (asWritten.source === 'calendar') return converted;
  if (asWritten.type === 'hotel') {
    // Local midnight in UTC falls on the day before, east of Greenwich.
    const isDateOnly = converted.start.time === '00:00';
    const removeTime = (key) => ({ ...converted[key], time: null });
    return isDateOnly
      ? { ...converted, start: removeTime('start'), end: removeTime('end') }
      : asWritten;
  }
  const isUtcJourney = asWritten.type !== 'car' && asWritten[changedEnds[0]].utcOffsetMinutes === 0;
  return markDoubtful(
    isUtcJourney ? converted : asWritten,
    ...changedEnds.flatMap((key) => [key, `${key}Time`]),
  );
}

/** Returns `draft` with local wall-clock times. `printedTimes` holds the mail's visible times. */
export function resolveStatedOffsets(draft, printedTimes) {
  if (!ENDS.some((key) => hasOffset(draft[key]))) return draft;
  const timeZones = findLocationTimeZones(draft);
  const isUnplacedUtc =
    !timeZones.start && draft.start.utcOffsetMinutes === 0 && draft.type !== 'hotel';
  if (isUnplacedUtc && !printedTimes.has(draft.start.time))
    return markDoubtful(draft, 'startTime', 'endTime');

  const changes = ENDS.map((key) => [key, convertMoment(draft[key], timeZones[key])]).filter(
    ([, moment]) => moment,
  );
  if (changes.length === 0) return draft;
  const converted = { ...draft, ...Object.fromEntries(changes) };
  const lead = scoreReading(converted, printedTimes) - scoreReading(draft, printedTimes);
  if (lead !== 0) return lead > 0 ? converted : draft;
  return chooseWithoutEvidence(
    draft,
    converted,
    changes.map(([key]) => key),
  );
}

// The text between two cards: a layover, a wait or a change of time zone.
import { isTransportLeg, UNKNOWN_TIME_ZONE } from './booking.js';
import { ENDPOINT_NAMES, getStopName } from './bookingText.js';
import { formatDuration } from './format.js';
import { hasSharedTraveler } from './myPlan.js';
import { getMinutesBetween, getUtcOffsetMinutes } from './time.js';
import { hasEndEntry } from './timelineEntries.js';
import { findConnections, MIN_CONNECTION_MINUTES } from './warnings.js';

// A longer stop is a visit.
const MAX_GAP_MINUTES = 18 * 60;
// Bounds the search for a traveler's previous entry, which keeps grouping linear.
const MAX_LOOKBACK_COUNT = 30;

/** Whether `entry` is the last entry of a flight or train that has an arrival time. */
function isArrivalEntry({ booking, schedule, side }) {
  if (!isTransportLeg(booking) || !schedule.end || schedule.isCancelled) return false;
  return side === 'end' || !hasEndEntry(booking, schedule);
}

/** The nearest entries before `index` that share a traveler, back to the last stay or rental. */
function listPreviousLegEntries(entries, index, getTravelerId) {
  const { booking } = entries[index];
  const legEntries = [];
  for (let offset = 1; offset <= Math.min(index, MAX_LOOKBACK_COUNT); offset++) {
    const entry = entries[index - offset];
    if (entry.schedule.isCancelled) continue;
    if (!hasSharedTraveler(entry.booking, booking, getTravelerId)) continue;
    if (!isTransportLeg(entry.booking)) break;
    legEntries.push(entry);
  }
  return legEntries;
}

function getGapMinutes(previousEntry, entry) {
  return getMinutesBetween(previousEntry.schedule.end.instant, entry.schedule.start.instant);
}

function describeLayover(previousEntry, entry) {
  const minuteCount = getGapMinutes(previousEntry, entry);
  const stopName = getStopName(entry.booking, 'start');
  const isTight = minuteCount < MIN_CONNECTION_MINUTES;
  if (minuteCount < 0) {
    const overlap = formatDuration(-minuteCount);
    return { isTight, text: `Leaves ${stopName} ${overlap} before you arrive` };
  }
  const stop = entry.booking.type === 'flight' ? 'layover in' : 'to change at';
  const text = `${formatDuration(minuteCount)} ${stop} ${stopName}`;
  return { isTight, text: isTight ? `Only ${text}` : text };
}

function describeWait(previousEntry, entry) {
  const arrival = previousEntry.schedule.end;
  const { start } = entry.schedule;
  const minuteCount = getGapMinutes(previousEntry, entry);
  if (minuteCount <= 0 || arrival.date !== start.date || arrival.timeZone !== start.timeZone) {
    return null;
  }
  const eventName = ENDPOINT_NAMES[entry.booking.type].start.toLowerCase();
  return { isTight: false, text: `${formatDuration(minuteCount)} until ${eventName}` };
}

/**
 * Returns `{ text, isTight }` for the time before `entries[index]`, or null. A layover names its
 * stop, so other travelers' entries may lie between its legs. A wait follows the entry right above.
 */
export function describeGapBefore(entries, index, getTravelerId) {
  const entry = entries[index];
  if (entry.side !== 'start' || !entry.schedule.start.time || entry.schedule.isCancelled) {
    return null;
  }
  const arrivalEntries = listPreviousLegEntries(entries, index, getTravelerId).filter(
    (previous) => previous.schedule.end && getGapMinutes(previous, entry) <= MAX_GAP_MINUTES,
  );
  const connectingEntry = arrivalEntries.find(
    (previous) => findConnections([previous.booking, entry.booking]).length > 0,
  );
  if (connectingEntry) return describeLayover(connectingEntry, entry);
  const [previousEntry] = arrivalEntries;
  const isAdjacent = previousEntry && previousEntry === entries[index - 1];
  return isAdjacent && isArrivalEntry(previousEntry) ? describeWait(previousEntry, entry) : null;
}

/** "Clocks go forward 1 h in Madrid" after a leg that changes the UTC offset; otherwise null. */
export function describeZoneChangeAfter(entry) {
  if (!isArrivalEntry(entry)) return null;
  const { start, end } = entry.schedule;
  if (start.timeZone === UNKNOWN_TIME_ZONE || end.timeZone === UNKNOWN_TIME_ZONE) return null;
  const shiftMinutes =
    getUtcOffsetMinutes(end.instant, end.timeZone) -
    getUtcOffsetMinutes(start.instant, start.timeZone);
  if (shiftMinutes === 0) return null;
  const direction = shiftMinutes > 0 ? 'forward' : 'back';
  const text = `Clocks go ${direction} ${formatDuration(Math.abs(shiftMinutes))}`;
  const stopName = getStopName(entry.booking, 'end');
  return stopName ? `${text} in ${stopName}` : text;
}

// The text between two cards: a layover, a wait or a change of time zone.
import { isTransportLeg, UNKNOWN_TIME_ZONE } from './booking.js';
import { getMinutesBetweenEndpoints } from './bookingSchedule.js';
import { ENDPOINT_NAMES, formatServiceNumber, getStopName } from './bookingText.js';
import { formatDuration } from './format.js';
import { hasSharedTraveler } from './myPlan.js';
import { MINUTE_MS } from './time.js';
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

/**
 * The legs before `entries[index]` that share a traveler with it and arrive within MAX_GAP_MINUTES,
 * nearest first. A stay or rental of those travelers ends the search.
 */
function listRecentLegEntries(entries, index, getTravelerId) {
  const entry = entries[index];
  const legEntries = [];
  for (let offset = 1; offset <= Math.min(index, MAX_LOOKBACK_COUNT); offset++) {
    const previous = entries[index - offset];
    if (previous.schedule.isCancelled) continue;
    if (!hasSharedTraveler(previous.booking, entry.booking, getTravelerId)) continue;
    if (!isTransportLeg(previous.booking)) break;
    if (previous.schedule.end && getGapMinutes(previous, entry) <= MAX_GAP_MINUTES) {
      legEntries.push(previous);
    }
  }
  return legEntries;
}

function getGapMinutes(previousEntry, entry) {
  return getMinutesBetweenEndpoints(previousEntry.schedule.end, entry.schedule.start);
}

function formatLegName(booking) {
  return formatServiceNumber(booking) || booking.title;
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
 * first leg if other travelers' entries lie in between. A wait follows the entry right above.
 */
export function describeGapBefore(entries, index, getTravelerId) {
  const entry = entries[index];
  if (entry.side !== 'start' || !entry.schedule.start.time || entry.schedule.isCancelled) {
    return null;
  }
  const legEntries = listRecentLegEntries(entries, index, getTravelerId);
  const entryAbove = entries[index - 1];
  const connectingEntry =
    isTransportLeg(entry.booking) &&
    legEntries.find(({ booking }) => findConnections([booking, entry.booking]).length > 0);
  if (connectingEntry) {
    const layover = describeLayover(connectingEntry, entry);
    if (connectingEntry === entryAbove) return layover;
    return { ...layover, text: `${layover.text}, after ${formatLegName(connectingEntry.booking)}` };
  }
  const isWait = legEntries.includes(entryAbove) && isArrivalEntry(entryAbove);
  return isWait ? describeWait(entryAbove, entry) : null;
}

/** Minutes east of UTC, read off the wall clock. Rounding up cancels the seconds that `time` omits. */
function getOffsetMinutes({ date, time, instantMs }) {
  return Math.ceil((Date.parse(`${date}T${time}Z`) - instantMs) / MINUTE_MS);
}

/** "Clocks go forward 1 h in Madrid" after a leg that changes the UTC offset; otherwise null. */
export function describeZoneChangeAfter(entry) {
  if (!isArrivalEntry(entry)) return null;
  const { start, end } = entry.schedule;
  if (start.timeZone === UNKNOWN_TIME_ZONE || end.timeZone === UNKNOWN_TIME_ZONE) return null;
  const shiftMinutes = getOffsetMinutes(end) - getOffsetMinutes(start);
  if (shiftMinutes === 0) return null;
  const direction = shiftMinutes > 0 ? 'forward' : 'back';
  const text = `Clocks go ${direction} ${formatDuration(Math.abs(shiftMinutes))}`;
  const stopName = getStopName(entry.booking, 'end');
  return stopName ? `${text} in ${stopName}` : text;
}

import { getBookingSchedule } from './bookingSchedule.js';
import { joinFacts } from './bookingText.js';
import { getDelayMinutes, STATUS_WINDOW_MINUTES } from './flightStatus.js';
import { formatDuration, formatTimeAgo } from './format.js';
import { getMinutesBetween } from './time.js';

const DESCRIPTIONS_BY_STATE = {
  scheduled: { text: 'On time', tone: 'success' },
  delayed: { text: 'Delayed', tone: 'warning' },
  departed: { text: 'Departed', tone: 'info' },
  landed: { text: 'Landed', tone: 'success' },
  cancelled: { text: 'Cancelled', tone: 'danger' },
};

/** `{ text, tone }` for the last state that a fetch of `status` reported. */
export function describeLastKnownState(booking, status) {
  const { lastKnownState } = status;
  const delayMinutes = getDelayMinutes(booking, status);
  if (delayMinutes > 0 && ['scheduled', 'delayed'].includes(lastKnownState)) {
    return { text: `Delayed ${formatDuration(delayMinutes)}`, tone: 'warning' };
  }
  return DESCRIPTIONS_BY_STATE[lastKnownState] ?? null;
}

/** Whether it is too early at `now` for the flight's status to be fetched. */
export function isBeforeStatusWindow({ startAt }, now) {
  return !startAt || getMinutesBetween(now, startAt) > STATUS_WINDOW_MINUTES;
}

/** `{ text, tone }` for the chip of a flight or of a cancelled booking; null for any other. */
export function describeBookingStatus(booking, storedStatus, now) {
  if (booking.cancelledAt) return DESCRIPTIONS_BY_STATE.cancelled;
  if (booking.type !== 'flight') return null;
  const { status } = getBookingSchedule(booking, storedStatus);
  if (!status && isBeforeStatusWindow(booking, now)) return { text: 'Booked', tone: 'neutral' };
  if (status && status.state !== 'unknown') return describeLastKnownState(booking, status);
  const fetchTime = status?.fetchedAt && formatTimeAgo(status.fetchedAt, now);
  return { text: joinFacts('Status unknown', fetchTime), tone: 'neutral' };
}

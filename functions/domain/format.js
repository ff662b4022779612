// Display text for dates and durations. A date is parsed and formatted in the same zone, so the
// zone of the device never changes the result.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './text.js';
import { getMinutesBetween } from './time.js';

/** Formats a "YYYY-MM-DD" date with a date-fns pattern; the default gives "Mon 3 May". */
export function formatDate(date, pattern = 'EEE d MMM') {
  return format(parseISO(date), pattern);
}

/** "3–6 May" or "28 Apr – 6 May". The year is shown unless it is the year of `today`. */
export function formatDateRange(startDate, endDate, today = '') {
  const formatEnd = (date) => formatDate(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
  if (!startDate && !endDate) return 'No dates yet';
  if (!endDate) return `From ${formatEnd(startDate)}`;
  if (!startDate) return `Until ${formatEnd(endDate)}`;
  if (startDate === endDate) return formatEnd(endDate);
  if (!isSameYear(startDate, endDate)) {
    return `${formatDate(startDate, 'd MMM yyyy')} – ${formatDate(endDate, 'd MMM yyyy')}`;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatDate(startDate, 'd')}–${formatEnd(endDate)}`;
  }
  return `${formatDate(startDate, 'd MMM')} – ${formatEnd(endDate)}`;
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** "40 min", "2 h 40 min" or, from 48 hours, "3 days 4 h". */
export function formatDuration(minuteCount) {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return `${minuteCount} min`;
  if (hourCount < 48) {
    return minuteCount % 60 ? `${hourCount} h ${minuteCount % 60} min` : `${hourCount} h`;
  }
  const days = formatCount(Math.floor(hourCount / 24), 'day');
  return hourCount % 24 ? `${days} ${hourCount % 24} h` : days;
}

/** "just now", "2 min ago", "3 h ago" or "5 days ago". */
export function formatTimeAgo(instant, now) {
  const minuteCount = getMinutesBetween(instant, now);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  return `${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}

/** "+1 day", "−1 day", or null for 0. */
export function formatDayOffset(dayCount) {
  if (dayCount === 0) return null;
  return `${dayCount > 0 ? '+' : '−'}${formatCount(Math.abs(dayCount), 'day')}`;
}

import { formatDate } from '../../functions/domain/format.js';
import { formatCount } from '../../functions/domain/text.js';
import { getDaysBetween } from '../../functions/domain/time.js';
import { getDeviceDate } from './clock.js';

const BOOKING_NOUNS = { flight: 'flight', hotel: 'stay', train: 'train', car: 'car' };

export function isFromUnknownSender({ error }) {
  return error === 'unknown sender';
}

function getDayTitle(date, today) {
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'EEE d MMM yyyy';
  return ['Today', 'Yesterday'][getDaysBetween(date, today)] ?? formatDate(date, pattern);
}

/** Returns `{ title, items }` for each day on which mail arrived, by the device's clock, newest first. */
export function groupInboxItems(items, now) {
  const itemsByDate = new Map();
  for (const item of [...items].sort((first, second) =>
    second.receivedAt.localeCompare(first.receivedAt),
  )) {
    const date = getDeviceDate(item.receivedAt);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  const today = getDeviceDate(now);
  return [...itemsByDate].map(([date, dayItems]) => ({
    title: getDayTitle(date, today),
    items: dayItems,
  }));
}

/** "2 flights and 1 stay". */
function countBookings(bookings) {
  const counts = Object.entries(BOOKING_NOUNS).flatMap(([type, noun]) => {
    const count = bookings.filter((booking) => booking.type === type).length;
    return count > 0 ? [formatCount(count, noun)] : [];
  });
  return [counts.slice(0, -1).join(', '), counts.at(-1)].filter(Boolean).join(' and ');
}

/** What a mail did, given those of its `bookings` that still exist, or null if it did nothing. */
export function describeInboxOutcome({ state }, bookings) {
  if (state === 'processing') return 'Reading this email…';
  if (state === 'failed') return null;
  if (bookings.length === 0) return 'No longer in this trip';
  if (bookings.every(({ cancelledAt }) => cancelledAt))
    return `${countBookings(bookings)} cancelled`;
  return `${countBookings(bookings)} ${state === 'added' ? 'added' : 'found'}`;
}

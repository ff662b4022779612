import { getTravelerResolver } from './myPlan.js';
import { addDays, getDaysBetween, listNights } from './time.js';
import { listTimelineEntries } from './timelineEntries.js';
import { describeGapBefore, describeZoneChangeAfter } from './timelineGaps.js';

/** 1 on the trip's first day; null outside the trip's dates. */
function getDayNumber({ startDate, endDate }, date) {
  if (!startDate || date < startDate || (endDate && date > endDate)) return null;
  return getDaysBetween(startDate, date) + 1;
}

/** Entries stay in UTC order, so a date gets a second header after a date-line crossing. */
function buildDayRows(entries, { trip, members, flightStatusesByBookingId = {} }, today) {
  const getTravelerId = getTravelerResolver(members);
  const headerCountsByDate = new Map();
  const rows = [];
  entries.forEach((entry, index) => {
    const { booking, side, date } = entry;
    if (date !== entries[index - 1]?.date) {
      const headerCount = (headerCountsByDate.get(date) ?? 0) + 1;
      headerCountsByDate.set(date, headerCount);
      rows.push({
        kind: 'day',
        key: `${date}:${headerCount}`,
        date,
        dayNumber: getDayNumber(trip, date),
        isToday: date === today,
        isRepeated: headerCount > 1,
      });
    }
    const gap = describeGapBefore(entries, index, getTravelerId);
    rows.push({
      kind: 'entry',
      key: `${booking.id}:${side}`,
      date,
      booking,
      side,
      status: flightStatusesByBookingId[booking.id],
      gapText: gap?.text ?? null,
      isGapTight: gap?.isTight ?? false,
      zoneChangeText: describeZoneChangeAfter(entry),
    });
  });
  return rows;
}

function buildReviewRows(undatedBookings) {
  if (undatedBookings.length === 0) return [];
  return [
    { kind: 'reviewHeader', key: 'reviewHeader' },
    ...undatedBookings.map((booking) => ({ kind: 'review', key: booking.id, booking })),
  ];
}

/** The index of the first of `rows` on or after `date`, or -1. */
export function findDayIndex(rows, date) {
  const exactIndex = rows.findIndex((row) => row.date === date);
  return exactIndex >= 0 ? exactIndex : rows.findIndex((row) => row.date > date);
}

/**
 * Turns `{ trip, bookings, members, flightStatusesByBookingId }` into the rows of the list. Each has
 * a `kind` and a `key`, and holds only primitives and objects of the view, so that a shallow
 * comparison finds the unchanged ones.
 *
 * The list opens at the "overview" row, which the undated bookings follow. It is the first row,
 * except that during the trip the days before `today` lie above it.
 */
export function buildTimelineRows(view, today) {
  const { entries, undatedBookings } = listTimelineEntries(view);
  const dayRows = buildDayRows(entries, view, today);
  const hasStarted = !view.trip.startDate || view.trip.startDate <= today;
  const todayIndex = hasStarted ? Math.max(0, findDayIndex(dayRows, today)) : 0;
  return [
    ...dayRows.slice(0, todayIndex),
    { kind: 'overview', key: 'overview' },
    ...buildReviewRows(undatedBookings),
    ...dayRows.slice(todayIndex),
  ];
}

/** `{ date, hasBookings }` for each date of the trip or of one of `rows`, in order. */
export function listTimelineDays({ startDate, endDate }, rows) {
  const bookedDates = new Set(rows.filter(({ kind }) => kind === 'day').map(({ date }) => date));
  const tripDates = startDate && endDate ? listNights(startDate, addDays(endDate, 1)) : [];
  return [...new Set([...tripDates, ...bookedDates])]
    .sort()
    .map((date) => ({ date, hasBookings: bookedDates.has(date) }));
}

import { escape } from 'html-escaper';
import { isTransportLeg } from '../../functions/domain/booking.js';
import { getDayOffset, getDurationMinutes } from '../../functions/domain/bookingSchedule.js';
import { ENDPOINT_NAMES, formatStayLength, joinFacts } from '../../functions/domain/bookingText.js';
import {
  formatDate,
  formatDateRange,
  formatDayOffset,
  formatDuration,
} from '../../functions/domain/format.js';
import { listTimelineEntries } from '../../functions/domain/timelineEntries.js';
import {
  DEFAULT_EXPORT_OPTIONS,
  getBookingLocations,
  isExportable,
  listBookingFacts,
} from './bookingFacts.js';
import { ITINERARY_STYLES } from './itineraryStyles.js';

/** All text enters the document through this function, which escapes it. Empty text gives nothing. */
function renderText(tag, text, className = '') {
  return text ? `<${tag} class="${className}">${escape(text)}</${tag}>` : '';
}

function listLocationLines({ booking, schedule, side }) {
  const { origin, destination } = getBookingLocations(booking);
  if (side === 'end') return [destination];
  if (!isTransportLeg(booking)) return [joinFacts(formatStayLength(booking), origin)];
  const durationMinutes = getDurationMinutes(schedule);
  const arrival =
    schedule.end &&
    joinFacts(
      `arrives ${schedule.end.time}`,
      formatDayOffset(getDayOffset(schedule, schedule.end)),
    );
  return [
    `From ${origin}`,
    joinFacts(`To ${destination}`, arrival, durationMinutes && formatDuration(durationMinutes)),
  ];
}

function renderEntry(entry, options) {
  const { booking, schedule, side } = entry;
  const facts = side === 'start' ? listBookingFacts(booking, options) : [];
  return `<article>
    <div class="when">
      ${renderText('b', schedule[side].time)}
      ${renderText('span', ENDPOINT_NAMES[booking.type][side], 'eyebrow')}
    </div>
    <div class="what">
      ${renderText('h3', booking.title)}
      ${listLocationLines(entry)
        .map((line) => renderText('p', line))
        .join('')}
      <dl>${facts.map(({ label, text }) => `<div>${renderText('dt', label)}${renderText('dd', text)}</div>`).join('')}</dl>
    </div>
  </article>`;
}

/** One section for each run of entries on the same date. */
function renderDays(entries, options) {
  const days = [];
  for (const entry of entries) {
    if (days.at(-1)?.date !== entry.date) days.push({ date: entry.date, articles: [] });
    days.at(-1).articles.push(renderEntry(entry, options));
  }
  const renderDay = ({ date, articles }) =>
    `<section>${renderText('h2', formatDate(date, 'EEEE d MMMM'))}${articles.join('')}</section>`;
  return days.map(renderDay).join('');
}

/** The HTML of the printed itinerary, with the booked times and without cancelled bookings. */
export function buildItineraryHtml({ trip, bookings, today, options = DEFAULT_EXPORT_OPTIONS }) {
  const { entries } = listTimelineEntries({
    bookings: bookings.filter((booking) => isExportable(booking) && !booking.cancelledAt),
  });
  const dates = formatDateRange(
    trip.startDate ?? entries.at(0)?.date,
    trip.endDate ?? entries.at(-1)?.date,
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderText('title', trip.name)}
    <style>${ITINERARY_STYLES}</style>
  </head>
  <body>
    <header>${renderText('p', 'Itinerary', 'eyebrow')}${renderText('h1', trip.name)}${renderText('p', dates)}</header>
    ${renderDays(entries, options)}
    ${renderText('footer', `All times are local. Made with Fellowfare on ${formatDate(today, 'd MMMM yyyy')}.`)}
  </body>
</html>`;
}

// Prints the day and time of some timeline rows, for a test that runs it in several zones.
import { buildCar, buildHotel } from '../../../dev/bookingBuilders.js';
import { getBookingSchedule } from '../../../functions/domain/bookingSchedule.js';
import { formatDate } from '../../../functions/domain/format.js';
import { buildTimelineRows } from '../../../functions/domain/timeline.js';
import { buildView } from './buildView.js';

const view = buildView([
  buildCar({ startLocal: '2027-05-16T21:30', endLocal: null, startTz: 'Pacific/Honolulu' }),
  buildHotel({ checkIn: '2027-05-03', checkOut: '2027-05-06' }),
]);
const rowTimes = buildTimelineRows(view, '2027-01-01')
  .filter(({ kind }) => kind === 'entry')
  .map(({ booking, date, side }) => ({
    type: booking.type,
    header: formatDate(date),
    time: getBookingSchedule(booking)[side].time,
  }));

console.log(JSON.stringify(rowTimes));

import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildCar, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { generateTrip } from '../../../dev/generateBookings.js';
import { getBookingSchedule, getDayOffset } from '../../../functions/domain/bookingSchedule.js';
import {
  buildTimelineRows,
  findDayIndex,
  listTimelineDays,
} from '../../../functions/domain/timeline.js';
import { buildTestFlight } from './buildTestFlight.js';
import { buildView } from './buildView.js';

const BEFORE_TRIP = '2027-01-01';

function describeRow({ kind, date, booking, side }) {
  if (!booking) return date ?? kind;
  return `${side ?? kind} ${booking.details.flightNumber ?? booking.title}`;
}

function describeRows(bookings, { today = BEFORE_TRIP, ...options } = {}) {
  return buildTimelineRows(buildView(bookings, options), today).map(describeRow);
}

const buildStay = (name, checkIn, checkOut, fields) =>
  buildHotel({ name, checkIn: `2027-${checkIn}`, checkOut: `2027-${checkOut}`, ...fields });

test('on a moving day the flight lies between an untimed check-out and check-in', () => {
  const rows = describeRows([
    buildStay('Casa Exemplo', '05-03', '05-06'),
    buildStay('Hostal Ejemplo', '05-06', '05-09', { timeZone: 'Europe/Madrid' }),
    buildTestFlight('ZZ15', 'LIS-MAD', '05-06T17:00', '05-06T19:20'),
  ]);
  expect(rows.slice(rows.indexOf('2027-05-06') + 1, rows.indexOf('2027-05-09'))).toEqual([
    'end Casa Exemplo',
    'start ZZ15',
    'start Hostal Ejemplo',
  ]);
});

test('an untimed check-out precedes a dawn departure', () => {
  const flight = buildTestFlight('ZZ15', 'LIS-MAD', '05-06T05:30', '05-06T07:50');
  expect(describeRows([flight, buildHotel()]).slice(-2)).toEqual([
    'end Casa Exemplo',
    'start ZZ15',
  ]);
});

test('an untimed check-out precedes an untimed check-in further east', () => {
  const laterStay = buildStay('Hostal Ejemplo', '05-06', '05-09', { timeZone: 'Europe/Madrid' });
  expect(describeRows([laterStay, buildHotel()]).slice(4, 6)).toEqual([
    'end Casa Exemplo',
    'start Hostal Ejemplo',
  ]);
});

test('a car and an overnight train each show on both of their days', () => {
  const train = buildTrain({ title: 'Sleeper', endLocal: '2027-05-07T08:00' });
  expect(describeRows([train, buildCar()]).slice(1)).toEqual([
    ...['2027-05-04', 'start Exemplo Cars', '2027-05-05', 'end Exemplo Cars'],
    ...['2027-05-06', 'start Sleeper', '2027-05-07', 'end Sleeper'],
  ]);
});

describe('across the date line', () => {
  const flight = buildTestFlight('ZZ184', 'HND-LAX', '05-17T00:30', '05-16T18:45');

  test('the arrival is a day earlier', () => {
    const schedule = getBookingSchedule(flight);
    expect(getDayOffset(schedule, schedule.end)).toBe(-1);
  });

  test('the repeated date gets a second header, and each stay keeps its side of the flight', () => {
    const rows = describeRows([
      buildStay('Motel', '05-16', '05-18', { timeZone: 'America/Los_Angeles' }),
      buildStay('Ryokan', '05-16', '05-17', { timeZone: 'Asia/Tokyo' }),
      flight,
    ]);
    expect(rows.slice(1)).toEqual([
      ...['2027-05-16', 'start Ryokan', '2027-05-17', 'end Ryokan', 'start ZZ184'],
      ...['2027-05-16', 'end ZZ184', 'start Motel', '2027-05-18', 'end Motel'],
    ]);
  });
});

test('bookings in different zones are ordered by instant, not by wall clock', () => {
  const rows = describeRows([
    buildTestFlight('ZZ1', 'LHR-LIS', '05-03T07:20', '05-03T10:00'),
    buildTestFlight('ZZ2', 'ORY-MAD', '05-03T08:05', '05-03T10:15'),
  ]);
  expect(rows.slice(2)).toEqual(['start ZZ2', 'start ZZ1']);
});

test('undated bookings come first, under their own header', () => {
  const undated = buildTrain({ title: 'Undated', startLocal: null, endLocal: null });
  expect(describeRows([buildCar(), undated]).slice(0, 4)).toEqual([
    'overview',
    'reviewHeader',
    'review Undated',
    '2027-05-04',
  ]);
});

test('a booking with an unknown zone name is shown in UTC', () => {
  const car = { ...buildCar(), startTz: 'Mars/Olympus' };
  expect(getBookingSchedule(car).start).toMatchObject({ date: '2027-05-04', time: '08:00' });
});

test.each([
  ['before the trip', '2027-05-02', '2027-05-03'],
  ['on a day with a booking', '2027-05-06', '2027-05-06'],
  ['on a free day', '2027-05-04', '2027-05-06'],
  ['after the trip', '2027-05-07', '2027-05-03'],
])('%s, the overview lies right above the day to open at', (_, today, expectedDate) => {
  const trip = { startDate: '2027-05-03', endDate: '2027-05-06' };
  const rows = describeRows([buildHotel()], { trip, today });
  expect(rows[rows.indexOf('overview') + 1]).toBe(expectedDate);
});

test('the day strip lists free days too, and a free day jumps to the next booked one', () => {
  const trip = { startDate: '2027-05-03', endDate: '2027-05-05' };
  const rows = buildTimelineRows(buildView([buildHotel()], { trip }), BEFORE_TRIP);
  expect(listTimelineDays(trip, rows)).toEqual([
    { date: '2027-05-03', hasBookings: true },
    { date: '2027-05-04', hasBookings: false },
    { date: '2027-05-05', hasBookings: false },
    { date: '2027-05-06', hasBookings: true },
  ]);
  expect(rows[findDayIndex(rows, '2027-05-04')]).toMatchObject({ kind: 'day', date: '2027-05-06' });
});

test('rows have unique keys and do not depend on the order of the bookings', () => {
  const view = generateTrip(300, { seed: 7 });
  const rows = buildTimelineRows(view, BEFORE_TRIP);
  const reversedView = { ...view, bookings: [...view.bookings].reverse() };
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  expect(buildTimelineRows(reversedView, BEFORE_TRIP)).toEqual(rows);
});

// Jest cannot change the zone of its own process.
test.each(['Europe/Lisbon', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'a Honolulu evening and a date-only stay keep their days on a device in %s',
  async (timeZone) => {
    const scriptPath = fileURLToPath(new URL('printRowTimes.js', import.meta.url));
    const { stdout } = await promisify(execFile)(process.execPath, [scriptPath], {
      env: { TZ: timeZone },
    });
    expect(JSON.parse(stdout)).toEqual([
      { type: 'hotel', header: 'Mon 3 May', time: null },
      { type: 'hotel', header: 'Thu 6 May', time: null },
      { type: 'car', header: 'Sun 16 May', time: '21:30' },
    ]);
  },
);

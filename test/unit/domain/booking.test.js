import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import {
  buildDefaultTitle,
  findNearestTimeZone,
  getLocalEnd,
  getLocalStart,
} from '../../../functions/domain/booking.js';
import { bookingSchema, partialBookingSchema } from '../../../functions/domain/bookingSchema.js';
import { getDaysBetween, getMinutesBetween } from '../../../functions/domain/time.js';

function listErrorPaths(booking) {
  return bookingSchema.safeParse(booking).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function withDetails(booking, details) {
  return { ...booking, details: { ...booking.details, ...details } };
}

describe('bookingSchema', () => {
  test.each([buildFlight(), buildHotel(), buildTrain(), buildCar()])(
    'accepts a $type',
    (booking) => {
      expect(listErrorPaths(booking)).toEqual([]);
    },
  );

  test('accepts a flight that lands the day before it departs, across the date line', () => {
    const times = { startLocal: '2027-05-17T00:30', endLocal: '2027-05-16T18:45' };
    const flight = bookingSchema.parse(buildFlight({ fromIata: 'HND', toIata: 'LAX', ...times }));
    expect(getMinutesBetween(flight.startAt, flight.endAt)).toBe(615);
    expect(getDaysBetween(getLocalStart(flight).date, getLocalEnd(flight).date)).toBe(-1);
  });

  test('accepts a train whose arrival clock time is earlier, across a zone border', () => {
    const train = bookingSchema.parse(
      buildTrain({
        startLocal: '2027-05-06T14:10',
        startTz: 'Europe/Madrid',
        endLocal: '2027-05-06T13:25',
        endTz: 'Europe/Lisbon',
      }),
    );
    expect(getMinutesBetween(train.startAt, train.endAt)).toBe(15);
  });

  test.each(['Asia/Kolkata', 'Asia/Calcutta'])('accepts a stay in %s', (timeZone) => {
    const stay = bookingSchema.parse(buildHotel({ timeZone, checkInTime: '14:00' }));
    expect(stay.startAt).toBe('2027-05-03T08:30:00.000Z');
  });

  test('normalizes a flight number, an airport code and blank text', () => {
    const input = withDetails(buildFlight(), {
      flightNumber: 'tp 1351',
      toIata: ' lis',
      baggage: ' ',
    });
    expect(bookingSchema.parse(input).details).toMatchObject({
      flightNumber: 'TP1351',
      toIata: 'LIS',
      baggage: null,
    });
  });

  test.each([
    ['endAt', buildFlight({ endLocal: '2027-05-03T07:19' })],
    ['details.checkOut', buildHotel({ checkOut: '2027-05-03' })],
    ['details.checkIn', withDetails(buildHotel(), { checkIn: '2027-02-30' })],
    ['details.flightNumber', withDetails(buildFlight(), { flightNumber: 'TAP13511' })],
    ['details.toIata', withDetails(buildFlight(), { toIata: 'LISB' })],
    ['details.fromStation', buildTrain({ fromStation: null })],
    ['startTz', { ...buildCar(), startTz: 'Mars/Base' }],
    ['endTz', { ...buildCar(), endTz: null }],
    ['notes', { ...buildCar(), notes: 'x'.repeat(2001) }],
  ])('reports an invalid %s at its path', (path, booking) => {
    expect(listErrorPaths(booking)).toEqual([path]);
  });

  test('only the partial schema accepts a missing required field', () => {
    const flight = buildFlight({ startLocal: null });
    expect(partialBookingSchema.safeParse(flight).success).toBe(true);
    expect(listErrorPaths(flight)).toEqual(['startAt']);
  });
});

test.each([
  ['TP 1351 · LHR → LIS', buildFlight()],
  ['Casa Exemplo', buildHotel()],
  ['Train', buildTrain({ toStation: null })],
])('the default title is "%s"', (expected, booking) => {
  expect(buildDefaultTitle(booking)).toBe(expected);
});

test('a stay without times shows none', () => {
  expect(getLocalStart(buildHotel())).toEqual({ date: '2027-05-03', time: null });
});

test('findNearestTimeZone takes the nearest start or end whose zone is known', () => {
  const bookings = [buildFlight({ toIata: 'MAD' }), buildCar({ startTz: 'UTC' })];
  expect(findNearestTimeZone(bookings, '2027-05-04T09:00:00.000Z')).toBe('Europe/Madrid');
  expect(findNearestTimeZone([], '2027-05-04T09:00:00.000Z')).toBeNull();
});

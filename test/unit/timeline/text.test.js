import { buildHotel } from '../../../dev/bookingBuilders.js';
import { buildFlightStatus } from '../../../dev/seedFlightStatus.js';
import { describeBookingStatus } from '../../../functions/domain/flightStatusText.js';
import { computeWarnings } from '../../../functions/domain/warnings.js';
import { describeWarning, getMissingNightRun } from '../../../functions/domain/warningText.js';
import { buildTestFlight } from './buildTestFlight.js';
import { buildView } from './buildView.js';

const buildArrival = (fields) =>
  buildTestFlight('TP1351', 'LHR-LIS', '05-03T07:20', '05-03T10:00', fields);
const buildDeparture = (time, fields) =>
  buildTestFlight('TP1014', 'LIS-MAD', `05-03T${time}`, '05-03T13:00', fields);

function describeOnlyWarning(bookings) {
  const view = buildView(bookings);
  const [warning] = computeWarnings(view);
  return describeWarning(warning, view, '2027-01-01');
}

describe('warning text', () => {
  test.each([
    ['10:40', '40 minutes between landing and take-off in Lisbon'],
    ['09:45', 'The flight leaves 15 min before landing in Lisbon'],
  ])('explains a connection at %s', (time, expected) => {
    expect(describeOnlyWarning([buildArrival(), buildDeparture(time)]).explanation).toBe(expected);
  });

  test('names the nights that two stays share', () => {
    const laterStay = buildHotel({ checkIn: '2027-05-05', checkOut: '2027-05-07' });
    expect(describeOnlyWarning([buildHotel(), laterStay]).explanation).toBe(
      'Two stays are booked for 1 night, 5–6 May',
    );
  });

  test.each([
    ['Ben Example', true],
    ['EXAMPLE/ANA MS', false],
  ])('compares the traveler Ana Example with %s', (name, isDifferent) => {
    const { advice } = describeOnlyWarning([
      buildArrival({ travelers: ['Ana Example'] }),
      buildDeparture('10:40', { travelers: [name] }),
    ]);
    expect(advice.includes('different travelers')).toBe(isDifferent);
  });

  test('a run of missing nights ends at the nearest stay', () => {
    const trip = { startDate: '2027-04-30', endDate: '2027-05-08' };
    const warnings = computeWarnings({ trip, bookings: [buildHotel()] });
    expect(getMissingNightRun(warnings, '2027-05-01')).toEqual({
      checkIn: '2027-04-30',
      checkOut: '2027-05-03',
    });
  });
});

describe('flight status chip', () => {
  const flight = buildArrival();
  const now = '2027-05-03T05:00:00.000Z';

  test.each([
    ['On time', { state: 'scheduled', delayMinutes: 0 }],
    ['Delayed 25 min', { state: 'delayed' }],
    ['Departed', { state: 'departed' }],
    ['Status unknown · 42 min ago', { state: 'unknown', fetchedAt: '2027-05-03T04:18:00.000Z' }],
    ['Status unknown', { flightKey: 'TP1_2027-05-03' }],
  ])('reads "%s" for %j', (expectedText, fields) => {
    const status = buildFlightStatus(flight, fields);
    expect(describeBookingStatus(flight, status, now).text).toBe(expectedText);
  });

  test('claims no status before one can be fetched', () => {
    expect(describeBookingStatus(flight, undefined, '2027-05-01T00:00:00.000Z').text).toBe(
      'Booked',
    );
  });
});

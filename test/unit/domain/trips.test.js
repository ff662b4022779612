import { describeTripCountdown, groupTrips } from '../../../functions/domain/trips.js';

const buildTrip = (name, startDate = null, endDate = null) => ({ name, startDate, endDate });
const listNames = (trips) => trips.map(({ name }) => name);

test('a trip is upcoming through its last day, and past from the next', () => {
  const trips = [buildTrip('Lisbon', '2027-05-03', '2027-05-06')];

  expect(groupTrips(trips, '2027-05-06')).toEqual({ upcoming: trips, past: [] });
  expect(groupTrips(trips, '2027-05-07')).toEqual({ upcoming: [], past: trips });
});

test('upcoming trips run soonest first, with undated ones last', () => {
  const trips = [
    buildTrip('Undated'),
    buildTrip('Later', '2027-09-01'),
    buildTrip('Sooner', '2027-06-01'),
  ];

  expect(listNames(groupTrips(trips, '2027-05-01').upcoming)).toEqual([
    'Sooner',
    'Later',
    'Undated',
  ]);
});

test('past trips run latest first', () => {
  const trips = [
    buildTrip('Older', '2025-01-01', '2025-01-02'),
    buildTrip('Newer', '2026-01-01', '2026-01-02'),
  ];

  expect(listNames(groupTrips(trips, '2027-05-01').past)).toEqual(['Newer', 'Older']);
});

test.each([
  [null, 'Planning'],
  ['2027-04-30', 'Day 2'],
  ['2027-05-01', 'Today'],
  ['2027-05-02', 'Tomorrow'],
  ['2027-05-13', 'In 12 days'],
  ['2027-10-01', 'In 5 months'],
  ['2030-05-01', 'In 3 years'],
])('on 1 May, a trip that starts on %s reads "%s"', (startDate, expectedText) => {
  expect(describeTripCountdown({ startDate }, '2027-05-01')).toBe(expectedText);
});

import { buildHotel } from '../../../dev/bookingBuilders.js';
import { buildTimelineRows } from '../../../functions/domain/timeline.js';
import { buildTestFlight } from './buildTestFlight.js';
import { buildView } from './buildView.js';

const ANA = { travelers: ['EXAMPLE/ANA MS'] };
const BEN = { travelers: ['Ben Example'] };

const buildFirstLeg = (fields) =>
  buildTestFlight('ZZ21', 'LIS-FRA', '05-09T07:00', '05-09T11:10', fields);
const buildSecondLeg = (fields) =>
  buildTestFlight('ZZ716', 'FRA-HND', '05-09T14:00', '05-10T09:50', fields);

function listRowValues(field, bookings, options) {
  const rows = buildTimelineRows(buildView(bookings, options), '2027-01-01');
  return rows.map((row) => row[field]).filter(Boolean);
}

const listGaps = (bookings, options) => listRowValues('gapText', bookings, options);

test('connecting flights have a layover between them', () => {
  expect(listGaps([buildFirstLeg(), buildSecondLeg()])).toEqual([
    '2 h 50 min layover in Frankfurt am Main',
  ]);
});

test.each([
  [130, 'Only 40 min layover in Frankfurt am Main'],
  [180, 'Leaves Frankfurt am Main 10 min before you arrive'],
])('a delay of %i minutes makes the layover tight', (delayMinutes, expectedText) => {
  const bookings = [buildFirstLeg(), buildSecondLeg()];
  const options = { statuses: [[bookings[0], { delayMinutes }]] };
  expect(listGaps(bookings, options)).toEqual([expectedText]);
  expect(listRowValues('isGapTight', bookings, options)).toEqual([true]);
});

test('legs of different travelers have no layover', () => {
  expect(listGaps([buildFirstLeg(ANA), buildSecondLeg(BEN)])).toEqual([]);
});

test('a layover names its first leg when another traveler’s flight lies in between', () => {
  const otherFlight = buildTestFlight('ZZ5', 'LHR-FRA', '05-09T09:00', '05-09T11:40', BEN);
  const secondLeg = buildSecondLeg({ travelers: ['Ana Example'] });
  expect(listGaps([buildFirstLeg(ANA), otherFlight, secondLeg])).toEqual([
    '2 h 50 min layover in Frankfurt am Main, after ZZ 21',
  ]);
});

test('a cancelled leg has no layover', () => {
  const cancelledLeg = buildFirstLeg({ cancelledAt: '2027-04-01T00:00:00.000Z' });
  expect(listGaps([cancelledLeg, buildSecondLeg()])).toEqual([]);
});

test('a return flight days later is no layover', () => {
  const returnFlight = buildTestFlight('ZZ22', 'FRA-LIS', '05-12T12:00', '05-12T14:10');
  expect(listGaps([buildFirstLeg(), returnFlight])).toEqual([]);
});

test.each([
  ['15:00', ['3 h 50 min until check-in']],
  [null, []],
])('the wait for a check-in at %s', (checkInTime, expectedTexts) => {
  const dates = { checkIn: '2027-05-09', checkOut: '2027-05-10' };
  const stay = buildHotel({ ...dates, checkInTime, timeZone: 'Europe/Berlin' });
  expect(listGaps([buildFirstLeg(), stay])).toEqual(expectedTexts);
});

test.each([
  ['LIS-FRA', '05-09T11:10', ['Clocks go forward 1 h in Frankfurt am Main']],
  ['HND-LAX', '05-09T01:00', ['Clocks go back 16 h in Los Angeles']],
  ['LHR-BOM', '05-10T01:00', ['Clocks go forward 4 h 30 min in Mumbai']],
  ['LHR-LIS', '05-09T09:40', []],
])(
  'the change of zone on %s is stated once, if the offset changes',
  (route, end, expectedTexts) => {
    const flight = buildTestFlight('ZZ1', route, '05-09T07:00', end);
    expect(listRowValues('zoneChangeText', [flight])).toEqual(expectedTexts);
  },
);

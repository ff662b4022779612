import {
  formatDateRange,
  formatDayOffset,
  formatDuration,
  formatTimeAgo,
} from '../../../functions/domain/format.js';

test.each([
  ['2027-05-03', '2027-05-06', '3–6 May'],
  ['2027-04-28', '2027-05-06', '28 Apr – 6 May'],
  ['2028-05-03', '2028-05-06', '3–6 May 2028'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ['2027-05-03', '2027-05-03', '3 May'],
  ['2027-05-03', null, 'From 3 May'],
  [null, '2027-05-06', 'Until 6 May'],
  [null, null, 'No dates yet'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-11')).toBe(expected);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [160, '2 h 40 min'],
  [48 * 60, '2 days'],
  [76 * 60, '3 days 4 h'],
])('formats %i minutes as "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  ['2027-05-03T12:05:00Z', 'just now'],
  ['2027-05-03T11:58:00Z', '2 min ago'],
  ['2027-05-03T09:00:00Z', '3 h ago'],
  ['2027-05-02T12:00:00Z', '1 day ago'],
])('formats %s, seen at noon on 3 May, as "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, '2027-05-03T12:00:00Z')).toBe(expected);
});

test.each([
  [0, null],
  [2, '+2 days'],
  [-1, '−1 day'],
])('formats a day offset of %i as %j', (dayCount, expected) => {
  expect(formatDayOffset(dayCount)).toBe(expected);
});

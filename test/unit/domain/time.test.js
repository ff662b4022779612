import {
  addDays,
  getDaysBetween,
  getUtcOffsetMinutes,
  isTimeZone,
  listCountryTimeZones,
  listNights,
  toInstant,
  toLocal,
} from '../../../functions/domain/time.js';

test.each([
  ['2027-05-03', '07:20', 'Europe/London', '2027-05-03T06:20:00.000Z'],
  ['2027-05-03', '14:00', 'Asia/Kolkata', '2027-05-03T08:30:00.000Z'],
  ['2027-05-03', '14:00', 'Asia/Calcutta', '2027-05-03T08:30:00.000Z'],
  ['2027-05-03', '00:15', 'Asia/Kathmandu', '2027-05-02T18:30:00.000Z'],
  ['2027-05-16', '21:30', 'Pacific/Honolulu', '2027-05-17T07:30:00.000Z'],
])('%s %s in %s converts to %s and back', (date, time, timeZone, instant) => {
  expect(toInstant(date, time, timeZone)).toBe(instant);
  expect(toLocal(instant, timeZone)).toEqual({ date, time });
});

test('a time skipped by daylight saving moves forward', () => {
  const instant = toInstant('2027-03-28', '02:30', 'Europe/Madrid');
  expect(toLocal(instant, 'Europe/Madrid').time).toBe('03:30');
});

test('a repeated time takes its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', 'Europe/Madrid')).toBe('2027-10-31T00:30:00.000Z');
});

test.each([
  ['Asia/Tokyo', 540],
  ['America/Los_Angeles', -420],
  ['UTC', 0],
])('the offset of %s is %i minutes east', (timeZone, expectedOffset) => {
  expect(getUtcOffsetMinutes('2027-05-03T00:00:00.000Z', timeZone)).toBe(expectedOffset);
});

test('an unknown zone is refused by name', () => {
  expect(isTimeZone('Mars/Base')).toBe(false);
  expect(() => toInstant('2027-05-03', '07:20', 'Mars/Base')).toThrow(
    'Unknown timeZone: Mars/Base',
  );
});

test('lists the zones of a country, and none for an unknown code', () => {
  expect(listCountryTimeZones('PT')).toContain('Atlantic/Azores');
  expect(listCountryTimeZones('ZZ')).toEqual([]);
});

test('date arithmetic crosses leap days and clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(getDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
});

test('listNights excludes the end date, and is empty for a reversed range', () => {
  expect(listNights('2027-12-31', '2028-01-02')).toEqual(['2027-12-31', '2028-01-01']);
  expect(listNights('2027-05-06', '2027-05-03')).toEqual([]);
});

import { searchAirports } from '../../../src/utils/bookingForm/airportSearch.js';
import {
  describeTimeZone,
  searchTimeZones,
} from '../../../src/utils/bookingForm/timeZoneSearch.js';

describe('searchAirports', () => {
  test.each([
    ['lis', ['LIS']],
    ['Lisboa', ['LIS']],
    ['lon', ['LHR', 'LGW', 'STN', 'LTN']],
    ['paris', ['CDG', 'ORY', 'BVA']],
    ['new york', ['JFK', 'EWR', 'LGA']],
    ['porto', ['OPO']],
    ['roma', ['FCO', 'CIA']],
    ['heathrow', ['LHR']],
    ['tokyo narita', ['NRT']],
    [' SAO PAULO ', ['GRU']],
    ['zürich', ['ZRH']],
  ])('"%s" lists %j first', (query, expected) => {
    const codes = searchAirports(query).map(({ iata }) => iata);

    expect(codes.slice(0, expected.length)).toEqual(expected);
  });

  test.each(['', '?!', 'qqqqq'])('"%s" finds nothing', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });
});

describe('searchTimeZones', () => {
  test.each([
    ['porto', 'Europe/Lisbon', 'Porto, Portugal'],
    ['Portugal', 'Europe/Lisbon', 'Lisbon, Portugal'],
    ['japan', 'Asia/Tokyo', 'Japan'],
    ['iceland', 'Atlantic/Reykjavik', 'Iceland'],
    ['mumbai', 'Asia/Kolkata', 'Mumbai, India'],
    ['san fran', 'America/Los_Angeles', 'San Francisco, United States'],
  ])('"%s" lists %s first, as "%s"', (query, timeZone, placeName) => {
    expect(searchTimeZones(query)[0]).toMatchObject({ timeZone, placeName });
  });

  test('a country lists each of its zones once', () => {
    const timeZones = searchTimeZones('portugal').map(({ timeZone }) => timeZone);

    expect(timeZones).toEqual(['Europe/Lisbon', 'Atlantic/Azores', 'Atlantic/Madeira']);
  });
});

test.each([
  ['Europe/Lisbon', '2027-01-11T12:00:00Z', 'Lisbon time · GMT'],
  ['Europe/Lisbon', '2027-05-03T12:00:00Z', 'Lisbon time · GMT+1'],
  ['America/St_Johns', '2027-01-11T12:00:00Z', 'St Johns time · GMT−3:30'],
])('describeTimeZone(%s, %s) is "%s"', (timeZone, instant, expected) => {
  expect(describeTimeZone(timeZone, instant)).toBe(expected);
});

import { buildFlight, buildHotel } from '../../../dev/bookingBuilders.js';
import { toFormValues } from '../../../src/utils/bookingForm/formValues.js';
import { findPlaceTimeZone } from '../../../src/utils/bookingForm/placeTimeZone.js';
import { suggestStartDate, suggestTimeZones } from '../../../src/utils/bookingForm/suggestions.js';
import { buildContext, buildValues } from './formFixtures.js';

describe('findPlaceTimeZone', () => {
  test.each([
    ['Lisboa Oriente', 'Europe/Lisbon'],
    ['Roma Termini', 'Europe/Rome'],
    ['MÜNCHEN Hbf', 'Europe/Berlin'],
    ['New York Penn Station', 'America/New_York'],
    ['Rua de Madrid 5, 1200-001 Lisboa', 'Europe/Lisbon'],
    ['Shimogyo Ward, Kyoto, Japan', 'Asia/Tokyo'],
    ['300 King St, London, Canada', 'America/Toronto'],
    ['Victoria station', undefined],
    ['Elvas', undefined],
    ['浅草', undefined],
  ])('"%s" is in %s', (place, expected) => {
    expect(findPlaceTimeZone(place)?.timeZone).toBe(expected);
  });

  test('a small city counts only on a continent that the trip visits', () => {
    expect(findPlaceTimeZone('Badajoz', ['Europe/Lisbon']).timeZone).toBe('Europe/Madrid');
    expect(findPlaceTimeZone('Badajoz', ['Asia/Tokyo'])).toBeNull();
  });
});

describe('suggestTimeZones', () => {
  const suggestStartZone = (values, contextFields) =>
    suggestTimeZones(values, buildContext(contextFields)).startTz;

  test('the phone’s zone is the suggestion for a first booking without a known place', () => {
    expect(suggestStartZone(buildValues('hotel'))).toEqual({
      timeZone: 'America/Chicago',
      source: 'device',
    });
  });

  test('a stay takes the zone where that day’s flight lands', () => {
    const values = buildValues('hotel', { checkIn: '2027-05-03' });

    const zone = suggestStartZone(values, { otherBookings: [buildFlight()] });

    expect(zone).toEqual({ timeZone: 'Europe/Lisbon', source: 'trip' });
  });

  test('the user’s choice outranks the airport', () => {
    const values = buildValues('flight', { fromIata: 'LHR', startTz: 'Asia/Tokyo' });

    expect(suggestStartZone(values).timeZone).toBe('Asia/Tokyo');
  });

  test('a train’s unknown station takes the zone of its other station', () => {
    const values = buildValues('train', { fromStation: 'Tunes', toStation: 'Lisboa Oriente' });

    expect(suggestStartZone(values).timeZone).toBe('Europe/Lisbon');
  });

  test('a saved zone gives way when the airport changes', () => {
    const booking = buildFlight();

    const zone = suggestStartZone({ ...toFormValues(booking), fromIata: 'JFK' }, { booking });

    expect(zone.timeZone).toBe('America/New_York');
  });
});

describe('suggestStartDate', () => {
  test.each([
    ['the trip’s first day before the trip', 'flight', {}, '2027-05-03'],
    ['today during the trip', 'flight', { today: '2027-05-05' }, '2027-05-05'],
    ['the trip’s first day after the trip', 'flight', { today: '2027-08-01' }, '2027-05-03'],
    ['today for a trip without dates', 'flight', { trip: {} }, '2027-01-11'],
    [
      'the last check-out for another stay',
      'hotel',
      { otherBookings: [buildHotel()] },
      '2027-05-06',
    ],
  ])('is %s', (description, type, contextFields, expected) => {
    expect(suggestStartDate(type, buildContext(contextFields))).toBe(expected);
  });
});

import { buildFlight } from '../../../dev/bookingBuilders.js';
import { getMinutesBetween } from '../../../functions/domain/time.js';
import { describeDuration, parseFormValues } from '../../../src/utils/bookingForm/formContent.js';
import { completeFormValues } from '../../../src/utils/bookingForm/suggestions.js';
import { buildContext, buildValues, editBooking } from './formFixtures.js';

const FLIGHT = {
  flightNumber: 'TP1351',
  fromIata: 'LHR',
  toIata: 'LIS',
  startDate: '2027-05-03',
  startTime: '07:20',
};

function submitValues(type, fields, context = buildContext()) {
  const values = buildValues(type, fields);
  const duration = describeDuration(completeFormValues(values, context));
  return { ...parseFormValues(values, context), duration };
}

describe('times', () => {
  test('a flight across the date line is valid and arrives the day before', () => {
    const { content, duration } = submitValues('flight', {
      flightNumber: 'ZZ184',
      fromIata: 'HND',
      toIata: 'LAX',
      startDate: '2027-05-17',
      startTime: '00:30',
      endDate: '2027-05-16',
      endTime: '18:45',
    });

    expect(content).toMatchObject({
      startAt: '2027-05-16T15:30:00.000Z',
      endAt: '2027-05-17T01:45:00.000Z',
    });
    expect(duration).toEqual({ text: '10 h 15 min', dayOffsetText: '−1 day', isLongFlight: false });
  });

  test('a westbound train may arrive at an earlier clock time', () => {
    const { content } = submitValues('train', {
      fromStation: 'Badajoz',
      toStation: 'Elvas',
      startDate: '2027-05-06',
      startTime: '14:10',
      startTz: 'Europe/Madrid',
      endTime: '13:25',
      endTz: 'Europe/Lisbon',
    });

    expect(getMinutesBetween(content.startAt, content.endAt)).toBe(15);
  });

  test.each(['Asia/Kolkata', 'Asia/Calcutta'])(
    'a stay saves on a phone whose zone is named %s',
    (deviceTimeZone) => {
      const stay = {
        name: 'Casa Exemplo',
        checkIn: '2027-05-03',
        checkInTime: '14:00',
        checkOut: '2027-05-06',
      };

      const { content } = submitValues('hotel', stay, buildContext({ deviceTimeZone }));

      expect(content.startAt).toBe('2027-05-03T08:30:00.000Z');
    },
  );

  test('a mistyped arrival year makes a long flight', () => {
    const { content, duration } = submitValues('flight', {
      ...FLIGHT,
      fromIata: 'BOS',
      startDate: '2027-05-02',
      startTime: '21:00',
      endDate: '2028-05-03',
      endTime: '08:30',
    });

    expect(getMinutesBetween(content.startAt, content.endAt)).toBe(527_430);
    expect(duration.isLongFlight).toBe(true);
  });

  test.each([
    ['07:20', false],
    ['07:21', true],
  ])('a flight that lands at %s the next day has isLongFlight=%s', (endTime, expected) => {
    const { duration } = submitValues('flight', { ...FLIGHT, endDate: '2027-05-04', endTime });

    expect(duration.isLongFlight).toBe(expected);
  });

  test.each([
    ['LHR', '07:20', 'LIS', '10:00', null],
    ['BOS', '21:00', 'LIS', '08:30', '+1 day'],
    ['HND', '00:30', 'LAX', '18:45', '−1 day'],
    ['LAX', '22:30', 'SYD', '06:30', '+2 days'],
  ])(
    'the arrival date of %s %s to %s %s is inferred',
    (fromIata, startTime, toIata, endTime, expected) => {
      const { duration } = submitValues('flight', {
        ...FLIGHT,
        fromIata,
        startTime,
        toIata,
        endTime,
      });

      expect(duration.dayOffsetText).toBe(expected);
    },
  );
});

describe('errors', () => {
  test('malformed and missing fields are reported together', () => {
    const { errors } = submitValues('flight', { flightNumber: 'Lisbon', notes: 'x'.repeat(2001) });

    expect(errors).toEqual({
      flightNumber: 'Enter a flight number like TP1351',
      fromIata: 'Choose the departure airport',
      toIata: 'Choose the arrival airport',
      startDate: 'Choose the departure date and time',
      startTime: 'Choose a time',
      notes: 'Use at most 2000 characters',
    });
  });

  test.each([
    [{ startTime: null }, { startTime: 'Choose a time' }],
    [{ endDate: '2027-05-04' }, { endTime: 'Choose a time' }],
    [{ endTime: '06:20' }, { endDate: 'Arrival can’t be before departure' }],
    [{ seats: `12A, ${'x'.repeat(41)}` }, { seats: 'Use at most 40 characters' }],
  ])('a flight with %j has the errors %j', (changes, expected) => {
    expect(submitValues('flight', { ...FLIGHT, ...changes }).errors).toEqual(expected);
  });

  test('a stay must end after its first day', () => {
    const { errors } = submitValues('hotel', {
      name: 'Casa',
      checkIn: '2027-05-03',
      checkOut: '2027-05-03',
    });

    expect(errors).toEqual({ checkOut: 'Check-out must be after check-in' });
  });

  test('what was typed for another type is neither checked nor saved', () => {
    const stay = { name: 'Casa', checkIn: '2027-05-03', checkOut: '2027-05-04' };

    const { content } = submitValues('hotel', {
      ...stay,
      flightNumber: '?',
      endDate: '2020-01-01',
    });

    expect(content.details).toEqual({
      ...stay,
      address: null,
      checkInTime: null,
      checkOutTime: null,
    });
  });
});

describe('values that follow other fields', () => {
  test('a flight number in lower case gives the airline and the title', () => {
    const { content } = submitValues('flight', { ...FLIGHT, flightNumber: 'tp 1351' });

    expect(content.title).toBe('TP 1351 · LHR → LIS');
    expect(content.details).toMatchObject({
      flightNumber: 'TP1351',
      airline: buildFlight().details.airline,
    });
  });

  test('a default title follows an edit, and the user’s own title does not', () => {
    const changes = { toIata: 'OPO' };

    expect(editBooking(buildFlight(), changes).content.title).toBe('TP 1351 · LHR → OPO');
    expect(editBooking(buildFlight({ title: 'Way out' }), changes).content.title).toBe('Way out');
  });

  test('an inferred arrival date moves with the departure date', () => {
    const { content } = editBooking(buildFlight(), { startDate: '2027-05-05' });

    expect(content.endAt).toBe('2027-05-05T09:00:00.000Z');
  });

  test('a car is dropped off where it was picked up', () => {
    const { content } = submitValues('car', { ...FLIGHT, pickupPlace: 'Faro Airport' });

    expect(content.details.dropoffPlace).toBe('Faro Airport');
  });

  test.each([
    ['12A, 12B,', ['12A', '12B']],
    ['12A 12B', ['12A', '12B']],
    ['Berth 12; Berth 13', ['Berth 12', 'Berth 13']],
  ])('the seats "%s" are %j', (seats, expected) => {
    expect(submitValues('flight', { ...FLIGHT, seats }).content.details.seats).toEqual(expected);
  });

  test('a traveler who was typed but not yet added is saved', () => {
    const { content } = submitValues('flight', {
      ...FLIGHT,
      travelers: ['Ana'],
      travelerDraft: ' Ben ',
    });

    expect(content.travelers).toEqual(['Ana', 'Ben']);
  });
});

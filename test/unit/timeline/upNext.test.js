import { buildHotel } from '../../../dev/bookingBuilders.js';
import { findUpNext } from '../../../functions/domain/upNext.js';
import { describeUpNext } from '../../../functions/domain/upNextText.js';
import { buildTestFlight } from './buildTestFlight.js';
import { buildView } from './buildView.js';

const trip = { startDate: '2027-05-03', endDate: '2027-05-06' };
// 06:20 to 09:00 UTC.
const flight = buildTestFlight('TP1351', 'LHR-LIS', '05-03T07:20', '05-03T10:00', {
  confirmationCode: 'K7QP2M',
  seats: ['12A'],
  travelers: ['EXAMPLE/ANA MS'],
});
const stay = buildHotel();

/** Up next at `utcTime` ("05-03T06:00"), on a device in UTC, with its facts as "Label value". */
function getUpNextAt(view, utcTime) {
  const now = `2027-${utcTime}:00.000Z`;
  const step = findUpNext(view, now, now.slice(0, 10));
  if (!step) return null;
  const { facts, ...text } = describeUpNext(step, now);
  return { ...step, ...text, facts: facts.map(({ label, value }) => `${label} ${value}`) };
}

describe('with a flight delayed by 90 minutes', () => {
  const buildDelayedView = (state) =>
    buildView([flight, stay], { trip, statuses: [[flight, { state, delayMinutes: 90 }]] });
  const view = buildDelayedView('delayed');

  test('there is nothing two days before the trip', () => {
    expect(getUpNextAt(view, '05-01T23:00')).toBeNull();
  });

  test('the day before gives the new departure time and the code', () => {
    expect(getUpNextAt(view, '05-02T19:50')).toMatchObject({
      countdown: 'Departs in 12 h',
      subject: 'TP 1351 to Lisbon',
      facts: ['Departure 08:50', 'Code K7QP2M'],
    });
  });

  test('past the booked departure it still gives the gate and seat', () => {
    expect(getUpNextAt(view, '05-03T07:00')).toMatchObject({
      countdown: 'Departs in 50 min',
      facts: ['Departure 08:50', 'Gate A14', 'Seat 12A'],
    });
  });

  test('past the booked arrival it gives the new arrival and tonight’s stay', () => {
    expect(getUpNextAt(buildDelayedView('departed'), '05-03T09:30')).toMatchObject({
      countdown: 'Lands in 1 h',
      facts: ['Arrival 11:30', 'Seat 12A'],
      stay,
    });
  });

  test.each([
    ['at the estimated arrival', 'delayed', '05-03T10:30'],
    ['on an early landing', 'landed', '05-03T10:00'],
  ])('it moves on to the check-in %s', (_, state, utcTime) => {
    expect(getUpNextAt(buildDelayedView(state), utcTime)).toMatchObject({
      countdown: 'Check-in today',
      subject: 'Casa Exemplo',
      facts: [],
    });
  });

  test('it counts the days to check-out, and ends after it', () => {
    expect(getUpNextAt(view, '05-05T12:00').countdown).toBe('Check-out tomorrow');
    expect(getUpNextAt(view, '05-06T12:00')).toBeNull();
  });
});

describe('across the date line', () => {
  // 16 May 15:30 to 17 May 01:45 UTC.
  const pacificFlight = buildTestFlight('ZZ184', 'HND-LAX', '05-17T00:30', '05-16T18:45');
  const dates = { checkIn: '2027-05-16', checkOut: '2027-05-17' };
  const motel = buildHotel({ ...dates, checkInTime: '15:00', timeZone: 'America/Los_Angeles' });
  const view = buildView([motel, pacificFlight], { trip: { startDate: '2027-05-10' } });

  test.each([
    ['05-16T10:30', { countdown: 'Departs in 5 h' }],
    ['05-16T23:45', { countdown: 'Lands in 2 h', stay: motel }],
    ['05-17T02:30', { countdown: 'Check-in now', booking: motel }],
  ])('at %s UTC', (utcTime, expected) => {
    expect(getUpNextAt(view, utcTime)).toMatchObject(expected);
  });
});

test('a check-in waits for the flight that leads to it', () => {
  const eveningFlight = buildTestFlight('ZZ1', 'LHR-LIS', '05-03T19:00', '05-03T21:40');
  const view = buildView([buildHotel({ checkInTime: '15:00' }), eveningFlight], { trip });
  expect(getUpNextAt(view, '05-03T13:30').booking).toBe(eveningFlight);
});

describe('on a group trip', () => {
  const bensFlight = buildTestFlight('IB574', 'ORY-LIS', '05-03T06:00', '05-03T07:30', {
    travelers: ['Ben Example'],
  });

  test('the user’s own flight wins over an earlier one', () => {
    const view = buildView([bensFlight, flight], { trip });
    expect(getUpNextAt(view, '05-03T02:00').booking).toBe(flight);
  });

  test('another member’s flight shows if the user has no booking', () => {
    expect(getUpNextAt(buildView([bensFlight], { trip }), '05-03T02:00').booking).toBe(bensFlight);
  });
});

test('a flight that the airline cancels says so', () => {
  const view = buildView([flight, stay], { trip, statuses: [[flight, { state: 'cancelled' }]] });
  expect(getUpNextAt(view, '05-03T05:00').countdown).toBe('Flight cancelled');
});

test('a cancelled booking is skipped', () => {
  const view = buildView([{ ...flight, cancelledAt: '2027-04-01T00:00:00.000Z' }, stay], { trip });
  expect(getUpNextAt(view, '05-03T05:00').booking).toBe(stay);
});

test('a trip without dates shows a booking from 24 hours before it', () => {
  const view = buildView([flight]);
  expect(getUpNextAt(view, '05-02T06:19')).toBeNull();
  expect(getUpNextAt(view, '05-02T06:20').booking).toBe(flight);
});

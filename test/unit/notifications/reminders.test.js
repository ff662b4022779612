import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { getFlightKey } from '../../../functions/domain/flightStatus.js';
import { diffReminders, listReminders } from '../../../functions/domain/reminders.js';
import { addDays } from '../../../functions/domain/time.js';

const NOW = '2027-05-01T00:00:00.000Z';
const MEMBERS = [
  { userId: 'ana', displayName: 'Ana Example' },
  { userId: 'ben', displayName: 'Ben Example' },
];

// It departs at 06:20 UTC.
const flight = buildFlight({ startLocal: '2027-05-03T07:20' });

function buildTrip(bookings, status) {
  const [booking] = bookings;
  const flightStatusesByBookingId = status
    ? { [booking.id]: { flightKey: getFlightKey(booking), ...status } }
    : {};
  return { trip: { id: 'lisbon' }, members: MEMBERS, bookings, flightStatusesByBookingId };
}

function listAnasReminders(bookings, { status, now = NOW, toggles } = {}) {
  return listReminders({ trips: [buildTrip(bookings, status)], userId: 'ana', toggles, now });
}

const listFireTimes = (...parameters) =>
  listAnasReminders(...parameters).map(({ fireAt }) => fireAt);

test('a flight has a check-in reminder 24 hours before and a departure reminder', () => {
  expect(listAnasReminders([flight])).toMatchObject([
    {
      fireAt: '2027-05-02T06:20:00.000Z',
      title: 'Time to check in for TP 1351',
      body: 'London → Lisbon leaves on Mon 3 May at 07:20.',
      data: { tripId: 'lisbon', bookingId: flight.id },
    },
    {
      fireAt: '2027-05-03T03:20:00.000Z',
      title: '3 h until TP 1351 departs',
      body: 'London → Lisbon leaves at 07:20.',
    },
  ]);
});

test('a train has only a departure reminder', () => {
  expect(listAnasReminders([buildTrain({ startLocal: '2027-05-06T14:09' })])).toMatchObject([
    { fireAt: '2027-05-06T12:09:00.000Z', title: '1 h until your train departs' },
  ]);
});

test.each([
  ['a stay', buildHotel()],
  ['a rental', buildCar()],
  ['a cancelled booking', buildFlight({ cancelledAt: NOW })],
  ['a flight with no date', buildFlight({ startLocal: null, endLocal: null })],
  ['a train in an unknown zone', buildTrain({ startTz: 'UTC' })],
  ['another member’s flight', buildFlight({ travelers: ['EXAMPLE/BEN MR'] })],
])('%s has no reminder', (_, booking) => {
  expect(listAnasReminders([booking])).toEqual([]);
});

test('a name in ticket notation counts as the user', () => {
  expect(listAnasReminders([buildFlight({ travelers: ['EXAMPLE/ANA MS'] })])).toHaveLength(2);
});

test.each([
  ['checkInReminders', '2027-05-03T03:20:00.000Z'],
  ['departureReminders', '2027-05-02T06:20:00.000Z'],
])('switching off %s leaves the other reminder', (toggleName, expectedTime) => {
  expect(listFireTimes([flight], { toggles: { [toggleName]: false } })).toEqual([expectedTime]);
});

describe('a flight delayed by two hours', () => {
  const status = {
    lastKnownState: 'delayed',
    estDeparture: '2027-05-03T08:20:00.000Z',
    gate: 'A14',
  };

  test('before the booked reminder time, the reminder moves and names the delay', () => {
    expect(listAnasReminders([flight], { status, now: '2027-05-03T01:00:00.000Z' })).toMatchObject([
      {
        fireAt: '2027-05-03T05:20:00.000Z',
        body: 'London → Lisbon leaves at 09:20 from gate A14, 2 h late.',
      },
    ]);
  });

  test('between the booked and the moved reminder time, it is still pending', () => {
    expect(listFireTimes([flight], { status, now: '2027-05-03T04:00:00.000Z' })).toEqual([
      '2027-05-03T05:20:00.000Z',
    ]);
  });

  test.each([
    ['during the wait at the gate', 'delayed', '2027-05-03T07:00:00.000Z'],
    ['during the flight', 'departed', '2027-05-03T09:00:00.000Z'],
    ['after landing', 'landed', '2027-05-03T12:00:00.000Z'],
    ['once the airline cancels it', 'cancelled', '2027-05-03T01:00:00.000Z'],
  ])('%s, nothing is pending', (_, lastKnownState, now) => {
    expect(listFireTimes([flight], { status: { ...status, lastKnownState }, now })).toEqual([]);
  });

  test('the delay is ignored once the flight number is edited', () => {
    const staleStatus = { ...status, flightKey: 'TP1_2027-05-03' };

    expect(listFireTimes([flight], { status: staleStatus })).toEqual(listFireTimes([flight]));
  });
});

test('across the date line, reminders use the instant and show the local departure', () => {
  const pacificFlight = buildFlight({
    fromIata: 'HND',
    toIata: 'LAX',
    startLocal: '2027-05-17T00:30',
    endLocal: '2027-05-16T18:45',
  });

  expect(listAnasReminders([pacificFlight])).toMatchObject([
    { fireAt: '2027-05-15T15:30:00.000Z', body: expect.stringContaining('Mon 17 May at 00:30') },
    { fireAt: '2027-05-16T12:30:00.000Z', body: expect.stringContaining('at 00:30') },
  ]);
});

test('only the soonest 64 reminders across all trips are kept', () => {
  const trips = Array.from({ length: 40 }, (_, index) => {
    const date = addDays('2027-06-11', -index);
    return buildTrip([buildFlight({ startLocal: `${date}T07:20`, endLocal: `${date}T10:00` })]);
  });

  const reminders = listReminders({ trips, userId: 'ana', now: NOW });

  expect(reminders).toHaveLength(64);
  expect(reminders[0].fireAt).toBe('2027-05-02T06:20:00.000Z');
  expect(reminders.at(-1).fireAt).toBe('2027-06-03T03:20:00.000Z');
});

describe('diffReminders', () => {
  const pending = listAnasReminders([flight]);

  test('unchanged reminders are left alone', () => {
    expect(diffReminders(pending, listAnasReminders([flight]), NOW)).toEqual({
      obsoleteIds: [],
      changedReminders: [],
    });
  });

  test('a new gate reschedules only the departure reminder', () => {
    const reminders = listAnasReminders([flight], { status: { gate: 'B2' } });

    expect(diffReminders(pending, reminders, NOW)).toEqual({
      obsoleteIds: [],
      changedReminders: [reminders[1]],
    });
  });

  test('a reminder that is due but not yet delivered is not cancelled', () => {
    expect(diffReminders(pending, [], '2027-05-02T06:25:00.000Z').obsoleteIds).toEqual([
      pending[1].id,
    ]);
  });
});

import { buildFlight, buildTrain } from '../../../dev/bookingBuilders.js';
import { getFlightKey } from '../../../functions/domain/flightStatus.js';
import { addMinutes } from '../../../functions/domain/time.js';
import {
  listConnectionAlerts,
  listFlightAlerts,
} from '../../../functions/src/flights/alertRules.js';

const booking = buildFlight();

function buildStatus({ delay = 0, state = 'delayed', ...fields }, flight = booking) {
  return {
    flightKey: getFlightKey(flight),
    state,
    lastKnownState: state,
    estDeparture: addMinutes(flight.startAt, delay),
    estArrival: null,
    gate: null,
    ...fields,
  };
}

test.each([
  ['a delay that grows', { delay: 20 }, { delay: 45 }, ['delay']],
  ['a delay that ends', { delay: 20 }, { delay: 0 }, []],
  ['a delay first seen at departure', {}, { delay: 30, state: 'departed' }, ['delay']],
  ['the departure of a late flight', { delay: 30 }, { delay: 33, state: 'departed' }, []],
  ['the first gate', {}, { gate: 'A12' }, []],
  ['a delay and a new gate', { gate: 'A1' }, { delay: 30, gate: 'B7' }, ['delay', 'gate_change']],
  ['a late flight being cancelled', {}, { delay: 90, state: 'cancelled' }, ['cancellation']],
  ['the same delay after an outage', { delay: 30, state: 'unknown' }, { delay: 30 }, []],
])('the alerts for %s', (_, before, after, expectedKinds) => {
  const change = { booking, previousStatus: buildStatus(before), status: buildStatus(after) };
  expect(listFlightAlerts(change).map(({ kind }) => kind)).toEqual(expectedKinds);
});

describe('a connection booked with 90 minutes', () => {
  const onwardFlight = buildFlight({
    flightNumber: 'TP1930',
    fromIata: 'LIS',
    toIata: 'OPO',
    startLocal: '2027-05-03T11:30',
    endLocal: '2027-05-03T12:30',
  });

  function listAlerts({ delayBefore = 0, delay, onwardStatus = {} }) {
    const buildStatuses = (inboundDelay) =>
      new Map([
        [booking.id, buildStatus({ delay: inboundDelay })],
        [onwardFlight.id, buildStatus(onwardStatus, onwardFlight)],
      ]);
    const bookings = [booking, onwardFlight, buildTrain()];
    return listConnectionAlerts(bookings, buildStatuses(delayBefore), buildStatuses(delay));
  }

  test('raises an alert when 59 minutes remain', () => {
    expect(listAlerts({ delay: 31 })).toEqual([
      {
        kind: 'tight_connection',
        bookingId: booking.id,
        title: 'Tight connection at LIS',
        body: 'TP 1351 · LHR → LIS now arrives only 59 min before TP 1930 · LIS → OPO leaves.',
      },
    ]);
  });

  test.each([
    ['60 minutes remain', { delay: 30 }],
    ['it was already tight', { delayBefore: 40, delay: 50 }],
    ['the onward flight is as late', { delay: 45, onwardStatus: { delay: 45 } }],
    ['the onward flight is cancelled', { delay: 45, onwardStatus: { state: 'cancelled' } }],
  ])('raises none when %s', (_, options) => {
    expect(listAlerts(options)).toEqual([]);
  });
});

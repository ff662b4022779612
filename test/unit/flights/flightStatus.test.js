import { buildFlight, buildHotel } from '../../../dev/bookingBuilders.js';
import { createScriptedFlightStatusSource } from '../../../dev/functions/scriptedFlightStatusSource.js';
import {
  getCurrentFlightStatus,
  getDelayMinutes,
  getExpectedTimes,
  getFlightKey,
  isInStatusWindow,
} from '../../../functions/domain/flightStatus.js';
import { addMinutes } from '../../../functions/domain/time.js';

const flight = buildFlight();
const buildStatus = (delayMinutes) => ({
  flightKey: getFlightKey(flight),
  estDeparture: addMinutes(flight.startAt, delayMinutes),
  estArrival: null,
});

test('the flight key has the local departure date', () => {
  const redEye = buildFlight({ fromIata: 'BOS', startLocal: '2027-05-02T23:40' });
  expect(getFlightKey(redEye)).toBe('TP1351_2027-05-02');
});

test.each([
  ['number', { flightNumber: 'TP1353' }],
  ['date', { startLocal: '2027-05-02T07:20' }],
])('editing the %s of a flight drops its status', (_, edit) => {
  expect(getCurrentFlightStatus(buildFlight(edit), buildStatus(30))).toBeNull();
});

test('an early departure is no delay', () => {
  expect(getDelayMinutes(flight, buildStatus(-5))).toBe(0);
});

test('without an estimated arrival, the arrival moves with the delay', () => {
  expect(getExpectedTimes(flight, buildStatus(30))).toEqual({
    startAt: addMinutes(flight.startAt, 30),
    endAt: addMinutes(flight.endAt, 30),
  });
});

test.each([
  ['startAt', -1441, false],
  ['startAt', -1440, true],
  ['endAt', 1440, true],
  ['endAt', 1441, false],
])('at %s plus %i minutes, isInStatusWindow is %s', (field, minuteCount, expected) => {
  expect(isInStatusWindow(flight, addMinutes(flight[field], minuteCount))).toBe(expected);
});

test.each([
  ['a stay', buildHotel()],
  ['a cancelled booking', buildFlight({ cancelledAt: flight.startAt })],
  ['a flight without a number', buildFlight({ flightNumber: null })],
])('%s has no status window', (_, booking) => {
  expect(isInStatusWindow(booking, booking.startAt)).toBe(false);
});

test.each([
  ['TP1351', -300, { state: 'scheduled', gate: 'A12' }],
  ['TP1351', -200, { state: 'delayed', gate: 'A12' }],
  ['TP1351', -60, { state: 'delayed', gate: 'B7' }],
  ['TP1351', 30, { state: 'departed' }],
  ['TP1351', 200, { state: 'landed' }],
  ['TP1399', -300, { state: 'cancelled' }],
])('the scripted source reports %s at %i minutes as %j', async (flightNumber, offset, expected) => {
  const report = await createScriptedFlightStatusSource().fetchStatus(
    { flightNumber, scheduledDeparture: flight.startAt, scheduledArrival: flight.endAt },
    { now: addMinutes(flight.startAt, offset) },
  );
  expect(report).toMatchObject(expected);
});

import { jest } from '@jest/globals';
import { logger } from 'firebase-functions/v2';
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { addMinutes } from '../../../functions/domain/time.js';
import { DEFAULT_NOTIFICATIONS } from '../../../functions/domain/userSchema.js';
import { createHttpFlightStatusSource } from '../../../functions/src/adapters/httpFlightStatusSource.js';
import { runFlightStatusRefresh } from '../../../functions/src/flights/index.js';
import { startHttpServer } from '../../support/startHttpServer.js';
import { createFlightProject } from './createFlightProject.js';

const flight = buildFlight();
const FIRST_RUN_AT = addMinutes(flight.startAt, -180);

jest.spyOn(logger, 'warn').mockImplementation(() => {});

function buildReport({ delay = 0, ...fields } = {}) {
  const state = delay > 0 ? 'delayed' : 'scheduled';
  const estDeparture = addMinutes(flight.startAt, delay);
  return { state, estDeparture, estArrival: null, gate: 'A12', ...fields };
}

/** Each call of `refreshWithReport` is the next scheduled run, ten minutes after the previous one. */
async function createProject(bookings = [flight]) {
  const project = await createFlightProject(bookings);
  let runCount = 0;
  const runRefresh = (overrides, options) =>
    runFlightStatusRefresh(
      { ...project.context, ...overrides },
      { now: addMinutes(FIRST_RUN_AT, 10 * runCount++), ...options },
    );
  const refreshWithReport = (report, overrides) =>
    runRefresh({ flightStatusSource: { fetchStatus: async () => report }, ...overrides });
  const listAlertKinds = async () => (await project.listAlerts()).map(({ kind }) => kind).sort();
  return { ...project, refreshWithReport, runRefresh, listAlertKinds };
}

describe('alerts', () => {
  test('a delay of 14 minutes sends none and one of 15 sends one', async () => {
    const { refreshWithReport, trip, organizer, listAlerts } = await createProject();
    await refreshWithReport(buildReport({ delay: 14 }));
    expect(await listAlerts()).toEqual([]);
    await refreshWithReport(buildReport({ delay: 15 }));
    expect(await listAlerts()).toMatchObject([
      {
        userId: organizer.id,
        tripId: trip.id,
        bookingId: flight.id,
        kind: 'delay',
        title: 'TP 1351 is delayed by 15 min',
        body: 'LHR → LIS now departs at 07:35 instead of 07:20.',
        readAt: null,
      },
    ]);
  });

  test('repeated and overlapping runs, and an outage between them, send none again', async () => {
    const { refreshWithReport, listAlertKinds } = await createProject();
    const report = buildReport({ delay: 30, gate: 'B7' });
    await refreshWithReport(buildReport());
    await Promise.all([refreshWithReport(report), refreshWithReport(report)]);
    await refreshWithReport(null);
    await refreshWithReport(report);
    expect(await listAlertKinds()).toEqual(['delay', 'gate_change']);
  });

  test('a slow run does not overwrite the status from a later one', async () => {
    const { refreshWithReport, runRefresh, listStatuses } = await createProject();
    const fetchStatus = async () => {
      await refreshWithReport(buildReport({ gate: 'B7' }));
      return buildReport({ gate: 'A12' });
    };
    await runRefresh({ flightStatusSource: { fetchStatus } });
    expect(await listStatuses()).toMatchObject([{ gate: 'B7' }]);
  });

  test('each member gets only the kinds that are switched on', async () => {
    const { context, organizer, refreshWithReport, listAlerts } = await createProject([]);
    const notifications = { ...DEFAULT_NOTIFICATIONS, delays: false };
    const member = await seedUser(context, { notifications });
    await seedBookings(context, await seedTrip(context, { organizer, members: [member] }), [
      flight,
    ]);
    await refreshWithReport(buildReport({ delay: 30 }));
    await refreshWithReport(buildReport({ state: 'cancelled' }));
    const alerts = await listAlerts();
    const listKinds = ({ id }) =>
      alerts.filter(({ userId }) => userId === id).map(({ kind }) => kind);
    expect(listKinds(organizer).sort()).toEqual(['cancellation', 'delay']);
    expect(listKinds(member)).toEqual(['cancellation']);
  });

  test('a failed send is dropped, and the status still updates', async () => {
    const { refreshWithReport, listAlerts, listStatuses } = await createProject();
    const pushSender = { send: () => Promise.reject(new Error('Send failed')) };
    await refreshWithReport(buildReport({ delay: 30 }), { pushSender });
    expect(await listStatuses()).toMatchObject([{ state: 'delayed' }]);
    await refreshWithReport(buildReport({ delay: 30 }));
    expect(await listAlerts()).toEqual([]);
  });

  test('a delay that brings a connection under 60 minutes alerts once', async () => {
    const onwardFlight = buildFlight({
      flightNumber: 'TP1930',
      fromIata: 'LIS',
      toIata: 'OPO',
      startLocal: '2027-05-03T11:05',
      endLocal: '2027-05-03T12:05',
    });
    const { runRefresh, listAlertKinds } = await createProject([flight, onwardFlight]);
    for (const delay of [10, 12]) {
      const fetchStatus = async ({ fromIata }) =>
        fromIata === 'LHR' ? buildReport({ delay }) : null;
      await runRefresh({ flightStatusSource: { fetchStatus } });
    }
    expect(await listAlertKinds()).toEqual(['tight_connection']);
  });
});

describe('polling', () => {
  test('asks once for a flight that several bookings share', async () => {
    const { runRefresh, listStatuses } = await createProject([flight, buildFlight()]);
    const fetchStatus = jest.fn(async () => buildReport());
    await runRefresh({ flightStatusSource: { fetchStatus } });
    expect(fetchStatus).toHaveBeenCalledTimes(1);
    expect(await listStatuses()).toHaveLength(2);
  });

  test.each(['landed', 'cancelled'])('stops once the flight has state %s', async (state) => {
    const { refreshWithReport } = await createProject();
    await refreshWithReport(buildReport({ state }));
    expect(await refreshWithReport(buildReport())).toEqual({ bookingCount: 0, flightCount: 0 });
  });

  test.each([
    [1440, 1],
    [1441, 0],
  ])('%i minutes after the scheduled arrival covers %i flights', async (offset, flightCount) => {
    const { runRefresh } = await createProject();
    const now = addMinutes(flight.endAt, offset);
    expect(await runRefresh({}, { now })).toMatchObject({ flightCount });
  });

  test('an edited flight number inherits nothing from the old status', async () => {
    const { context, refreshWithReport, listStatuses } = await createProject();
    await refreshWithReport(buildReport({ state: 'cancelled' }));
    const bookingReference = context.firestore.doc(`bookings/${flight.id}`);
    await bookingReference.update({ 'details.flightNumber': 'TP1353' });
    await refreshWithReport(null);
    expect(await listStatuses()).toMatchObject([
      { flightKey: 'TP1353_2027-05-03', lastKnownState: null, gate: null, fetchedAt: null },
    ]);
  });

  test('a trip deleted during the fetch gets no status', async () => {
    const { context, trip, runRefresh, listStatuses } = await createProject();
    const fetchStatus = async () => {
      await context.firestore.doc(`trips/${trip.id}`).update({ deletedAt: new Date() });
      return buildReport();
    };
    await runRefresh({ flightStatusSource: { fetchStatus } });
    expect(await listStatuses()).toEqual([]);
  });

  test('one failing flight stops no other', async () => {
    const otherFlight = buildFlight({ flightNumber: 'TP1353' });
    const { runRefresh, listStatuses } = await createProject([flight, otherFlight]);
    const fetchStatus = async ({ flightNumber }) => {
      if (flightNumber === 'TP1351') throw new Error('Source failed');
      return buildReport();
    };
    await runRefresh({ flightStatusSource: { fetchStatus } });
    const states = (await listStatuses()).map(({ state }) => state);
    expect(states.sort()).toEqual(['scheduled', 'unknown']);
  });
});

test.each([
  ['errors', { status: 500 }],
  ['hangs', new Promise(() => {})],
  ['returns no JSON', { body: '<html>' }],
  ['returns an unlisted state', { body: { state: 'boarding' } }],
  ['returns a time in another year', { body: buildReport({ delay: 600_000 }) }],
])('when the HTTP source %s, the state is unknown and fetchedAt is kept', async (_, response) => {
  const { refreshWithReport, runRefresh, listStatuses } = await createProject();
  await refreshWithReport(buildReport({ delay: 5 }));
  const flightStatusSource = createHttpFlightStatusSource(await startHttpServer(() => response));
  await runRefresh({ flightStatusSource }, { sourceTimeoutMs: 500 });
  expect(await listStatuses()).toMatchObject([
    { state: 'unknown', lastKnownState: 'delayed', gate: 'A12', fetchedAt: FIRST_RUN_AT },
  ]);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { Query } from 'firebase-admin/firestore';
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedBookings } from '../../../dev/seedDocuments.js';
import { addMinutes } from '../../../functions/domain/time.js';
import {
  CONCURRENCY,
  runFlightStatusRefresh,
} from '../../../functions/src/flights/runFlightStatusRefresh.js';
import { createFlightProject } from './createFlightProject.js';

const BATCH_SIZE = 2000;
// One batch is in the window; the nearest others are just outside it, on both sides.
const BATCH_OFFSET_HOURS = [0, -27, 25, -48, 48, -240, 240, -2400, 2400, 4800];
const REPORT = { state: 'scheduled', estDeparture: null, estArrival: null, gate: null };

const template = buildFlight();

function buildBatch(offsetHours) {
  return Array.from({ length: BATCH_SIZE }, (_, index) => ({
    ...template,
    id: `flight-${offsetHours}-${index}`,
    startAt: addMinutes(template.startAt, offsetHours * 60),
    endAt: addMinutes(template.endAt, offsetHours * 60),
    details: { ...template.details, flightNumber: `TP${index + 1}` },
  }));
}

test('a run among 20,000 flights reads only the 2,000 in their window', async () => {
  const { context, trip, listStatuses } = await createFlightProject([]);
  for (const offset of BATCH_OFFSET_HOURS) await seedBookings(context, trip, buildBatch(offset));
  const calls = { active: 0, peak: 0 };
  const fetchStatus = async () => {
    calls.peak = Math.max(calls.peak, ++calls.active);
    await sleep(200);
    calls.active--;
    return REPORT;
  };
  const getSpy = jest.spyOn(Query.prototype, 'get');

  await runFlightStatusRefresh(
    { ...context, flightStatusSource: { fetchStatus } },
    { now: template.startAt },
  );

  const querySnapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  expect(querySnapshots.reduce((count, { size }) => count + size, 0)).toBe(BATCH_SIZE);
  expect(calls.peak).toBe(CONCURRENCY);
  expect(await listStatuses()).toHaveLength(BATCH_SIZE);
}, 240_000);

import { createHttpFlightStatusSource } from '../../../functions/src/adapters/httpFlightStatusSource.js';
import { startHttpServer } from '../../support/startHttpServer.js';

const FLIGHT = {
  flightNumber: 'TP1351',
  date: '2027-05-03',
  fromIata: 'LHR',
  toIata: 'LIS',
  scheduledDeparture: '2027-05-03T06:20:00.000Z',
};

const fetchStatus = (options) =>
  createHttpFlightStatusSource(options).fetchStatus({ ...FLIGHT, scheduledArrival: null }, {});

test('sends the known fields of the flight as a query, with the bearer token', async () => {
  const { url, requests } = await startHttpServer(() => ({ body: { state: 'scheduled' } }));
  await fetchStatus({ url: `${url}/status?plan=basic`, token: 'secret' });
  const query = Object.fromEntries(new URL(requests[0].url, url).searchParams);
  expect(query).toEqual({ plan: 'basic', ...FLIGHT });
  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('converts estimates to UTC and absent fields to null', async () => {
  const body = { state: 'delayed', estDeparture: '2027-05-03T07:45:00+01:00', terminal: '2' };
  expect(await fetchStatus(await startHttpServer(() => ({ body })))).toEqual({
    state: 'delayed',
    estDeparture: '2027-05-03T06:45:00.000Z',
    estArrival: null,
    gate: null,
  });
});

test('has no status for a flight that the service does not know', async () => {
  expect(await fetchStatus(await startHttpServer(() => ({ status: 404 })))).toBeNull();
});

test('has no status without a url', async () => {
  expect(await fetchStatus({ url: '' })).toBeNull();
});

// Jest cannot change the zone of its own process, so each case runs in a child process.
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SCRIPT_PATH = fileURLToPath(new URL('printZoneResults.js', import.meta.url));
const DELETE_INTL = ['--import', 'data:text/javascript,delete globalThis.Intl'];

test.each([
  ['in Los Angeles', 'America/Los_Angeles', [], { offsetMinutes: -420, hasIntl: true }],
  ['in Auckland', 'Pacific/Auckland', [], { offsetMinutes: 720, hasIntl: true }],
  ['without Intl', 'Europe/Lisbon', DELETE_INTL, { offsetMinutes: 60, hasIntl: false }],
])('dates, zones and warnings are the same %s', async (_, timeZone, nodeArguments, host) => {
  const { stdout } = await promisify(execFile)(process.execPath, [...nodeArguments, SCRIPT_PATH], {
    env: { TZ: timeZone },
  });
  expect(JSON.parse(stdout)).toEqual({
    host,
    kolkataInstant: '2027-05-03T08:30:00.000Z',
    kyivInstant: '2027-05-03T11:00:00.000Z',
    honoluluPickup: { date: '2027-05-16', time: '21:30' },
    stayDates: ['2027-05-03', '2027-05-06'],
    stayLabels: ['Mon 3 May', '3–6 May 2027'],
    dateLineInstants: ['2027-05-16T15:30:00.000Z', '2027-05-17T01:45:00.000Z'],
    missingNights: ['2027-03-26'],
  });
});

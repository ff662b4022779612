import packedData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import timeZoneTable from '../../../functions/data/timeZones.json' with { type: 'json' };
import { listAirports } from '../../../functions/domain/airports.js';
import { isTimeZone } from '../../../functions/domain/time.js';

test('the table was built from the installed zone data', () => {
  expect(timeZoneTable.version).toBe(packedData.version);
});

test('the table has the zone of every airport', () => {
  expect(listAirports().filter(({ timeZone }) => !isTimeZone(timeZone))).toEqual([]);
});

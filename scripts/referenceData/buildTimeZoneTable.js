// Cuts moment-timezone's IANA data down to the years that a booking can fall in, which takes a tenth
// of the app's bytecode that the full data would. Run it after updating that package.
import { writeFileSync } from 'node:fs';
import moment from 'moment-timezone';
import packedData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import 'moment-timezone/moment-timezone-utils.js';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2050;

const unpackedData = {
  ...packedData,
  zones: packedData.zones.map(moment.tz.unpack),
  links: [],
  countries: [],
};
// A link may point at a zone that the filter merges into another, so each is expanded first.
const linkedZones = packedData.links.map((link) => {
  const [zoneName, name] = link.split('|');
  return { ...unpackedData.zones.find((zone) => zone.name === zoneName), name, population: 0 };
});
const table = moment.tz.filterLinkPack(
  { ...unpackedData, zones: [...unpackedData.zones, ...linkedZones] },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(
  new URL('../../functions/data/timeZones.json', import.meta.url),
  `${JSON.stringify({ ...table, countries: packedData.countries }, null, 1)}\n`,
);

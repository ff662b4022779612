// Reads the tables that scripts/referenceData/buildEmergencyTables.js writes.
import { COORDINATE_SCALE } from '../../functions/domain/emergency.js';
import { getCountryNameInSentence } from '../utils/countries.js';
import governmentRows from './embassies/government.json' with { type: 'json' };
import hotlines from './embassies/hotlines.json' with { type: 'json' };
import mapSources from './embassies/map-sources.json' with { type: 'json' };
import openStreetMapRows from './embassies/openstreetmap.json' with { type: 'json' };
import wikidataRows from './embassies/wikidata.json' with { type: 'json' };

const TITLE_BY_KIND = { embassy: 'Embassy', consulate: 'Consulate', honorary: 'Honorary consul' };

function readGovernmentRow([countryIso2, forNationality, kind, name, ...contact]) {
  const [phone, phoneRegion, afterHoursPhone, address, verifiedAt, source] = contact;
  return {
    countryIso2,
    forNationality,
    kind,
    name,
    phone,
    // Set only if the number is abroad, as when an embassy in a neighbouring country covers this one.
    phoneCountryIso2: phoneRegion === countryIso2 ? '' : phoneRegion,
    afterHoursPhone,
    address,
    verifiedAt,
    isVerified: true,
    sources: [source],
  };
}

function readMappedRow([countryIso2, forNationality, kind, ...contact], sourceId) {
  const [locality, phone, latitude, longitude, name] = contact;
  const source = mapSources.find(({ id }) => id === sourceId);
  return {
    countryIso2,
    forNationality,
    kind,
    name: name ?? `${TITLE_BY_KIND[kind]} of ${getCountryNameInSentence(forNationality)}`,
    phone,
    locality,
    coordinates:
      latitude === null ? '' : `${latitude / COORDINATE_SCALE},${longitude / COORDINATE_SCALE}`,
    verifiedAt: source.date,
    isVerified: false,
    sources: [source.name],
  };
}

/** The offices that serve `forNationality` in a country. An unknown field is an empty string. */
export function listBundledEmbassies(countryIso2, forNationality) {
  const isMatch = (row) => row[0] === countryIso2 && row[1] === forNationality;
  return [
    ...governmentRows.filter(isMatch).map(readGovernmentRow),
    ...openStreetMapRows.filter(isMatch).map((row) => readMappedRow(row, 'openstreetmap')),
    ...wikidataRows.filter(isMatch).map((row) => readMappedRow(row, 'wikidata')),
  ];
}

/** The foreign ministry's central consular line, or undefined. */
export function getHotline(nationality) {
  return hotlines.find(({ forNationality }) => forNationality === nationality);
}

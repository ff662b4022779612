// Chooses which embassies and consulates to bundle. Inputs and outputs are rows of the CSV files.
import { getComparisonKey } from '../../../functions/domain/text.js';

// Offices that serve no traveler. Example: "Permanent Mission of Canada to the United Nations".
const NON_CONSULAR_NAME =
  /permanent|ständige|to the (EU|European Union|United Nations)\b|r[eé]sid[eê]n|резиденц|\bvisa|cultur|commerc|military|defen[cs]e|attaché|\bannex/i;

const SAME_BUILDING_KILOMETERS = 0.3;
const KILOMETERS_PER_DEGREE = 111;

/** A flat-earth estimate, good within a city. NaN if either point lacks coordinates. */
export function getDistanceKilometers(first, second) {
  const getDifference = (field) => parseFloat(first[field]) - parseFloat(second[field]);
  const longitudeScale = Math.cos((first.latitude * Math.PI) / 180);
  return (
    KILOMETERS_PER_DEGREE *
    Math.hypot(getDifference('latitude'), getDifference('longitude') * longitudeScale)
  );
}

function isSameListing(first, second) {
  const getKey = ({ name, city, phone_e164 }) => getComparisonKey(name + city + phone_e164);
  return getKey(first) === getKey(second) && (first.phone_e164 || first.address === second.address);
}

/** Whether the mapped `row` adds nothing to `keptRow`, which comes from an equal or better source. */
function isRedundant(row, keptRow) {
  if (row.phone_e164) return row.phone_e164 === keptRow.phone_e164;
  return (
    (row.kind === 'embassy' && keptRow.kind === 'embassy') ||
    getDistanceKilometers(row, keptRow) < SAME_BUILDING_KILOMETERS
  );
}

function removeDuplicates(rows, isDuplicate, earlierRows = []) {
  const keptRows = [];
  for (const row of rows) {
    if (![...earlierRows, ...keptRows].some((keptRow) => isDuplicate(row, keptRow)))
      keptRows.push(row);
  }
  return keptRows;
}

/** Rows with a phone, then rows of the `locationOnlyKinds` that have only coordinates. */
function listUsableRows(rows, locationOnlyKinds) {
  const consularRows = rows.filter(
    ({ kind, name }) => kind !== 'other' && !NON_CONSULAR_NAME.test(name),
  );
  return [
    ...consularRows.filter((row) => row.phone_e164),
    ...consularRows.filter(
      (row) => !row.phone_e164 && row.latitude && locationOnlyKinds.includes(row.kind),
    ),
  ];
}

/** Selects among the rows of one sending country in one destination. */
export function selectMissions({ government = [], openstreetmap = [], wikidata = [] }) {
  const listings = removeDuplicates(
    government.filter((row) => row.phone_e164 || row.emergency_phone_e164 || row.address),
    isSameListing,
  );
  // A map is used only where the government lists no phone in the destination itself.
  if (listings.some((row) => row.phone_region === row.listed_for_iso2))
    return { government: listings, openstreetmap: [], wikidata: [] };

  const mappedRows = removeDuplicates(
    listUsableRows(openstreetmap, listings.length > 0 ? [] : ['embassy', 'consulate']),
    isRedundant,
    listings,
  );
  // Wikidata may list closed missions, so it only fills a gap.
  const earlierRows = [...listings, ...mappedRows];
  const gapRows = listUsableRows(wikidata, listings.length > 0 ? [] : ['embassy']).filter(
    (row) => !earlierRows.some(({ kind, phone_e164 }) => kind === row.kind && phone_e164),
  );
  return {
    government: listings,
    openstreetmap: mappedRows,
    wikidata: removeDuplicates(gapRows, isRedundant, earlierRows),
  };
}

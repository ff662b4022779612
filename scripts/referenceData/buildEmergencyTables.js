// Usage: node scripts/referenceData/buildEmergencyTables.js <inputDirectory>
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildCountryRows } from './emergency/countries.js';
import { toGovernmentRow, toHotline, toMappedRow } from './emergency/missionRows.js';
import { selectMissions } from './emergency/missions.js';
import { buildEmergencyInfo } from './emergency/numbers.js';
import { SOURCES } from './emergency/sources.js';
import { getInputDirectory, readCsv, writeTable } from './files.js';

const MAP_SOURCE_IDS = ['openstreetmap', 'wikidata'];

const inputDirectory = getInputDirectory();

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(inputDirectory, fileName), 'utf8'));
}

function writeCountryTables() {
  const votesByCountry = readJson('emergency_crosscheck.json');
  const pagesByCountry = readJson('emergency_sources.json');
  const countryCodes = Object.keys(votesByCountry);
  writeTable('src/data/countries.json', buildCountryRows(countryCodes));
  writeTable(
    'src/data/emergency-numbers.json',
    countryCodes.flatMap(
      (code) => buildEmergencyInfo(code, votesByCountry[code], pagesByCountry[code]) ?? [],
    ),
  );
}

/** One `{ government, openstreetmap, wikidata }` for each destination and sending country. */
function readMissionGroups() {
  const groupsByPair = {};
  for (const fileId of ['government', ...MAP_SOURCE_IDS]) {
    for (const row of readCsv(inputDirectory, `missions_${fileId}.csv`)) {
      const group = (groupsByPair[row.listed_for_iso2 + row.sending_iso2] ??= {});
      (group[fileId] ??= []).push(row);
    }
  }
  return Object.keys(groupsByPair)
    .sort()
    .map((pair) => groupsByPair[pair]);
}

function writeMissionTables() {
  const selections = readMissionGroups().map(selectMissions);
  const listRows = (fileId) => selections.flatMap((selection) => selection[fileId]);
  writeTable('src/data/embassies/government.json', listRows('government').map(toGovernmentRow));
  for (const id of MAP_SOURCE_IDS) {
    writeTable(`src/data/embassies/${id}.json`, listRows(id).map(toMappedRow));
  }
  writeTable(
    'src/data/embassies/map-sources.json',
    MAP_SOURCE_IDS.map((id) => ({ id, ...SOURCES[id] })),
  );
  writeTable(
    'src/data/embassies/hotlines.json',
    readCsv(inputDirectory, 'consular_hotlines.csv').map(toHotline),
  );
}

writeCountryTables();
writeMissionTables();

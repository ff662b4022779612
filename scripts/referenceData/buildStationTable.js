// Usage: node scripts/referenceData/buildStationTable.js <inputDirectory>
// The output derives from the Trainline stations database and stays under the ODbL 1.0.
import { getInputDirectory, readCsv, writeTable } from './files.js';

function parseCoordinate(text) {
  return text ? Number(Number(text).toFixed(2)) : null;
}

function toStationRow(station) {
  return [
    station.name,
    station.name_en,
    station.country,
    station.time_zone,
    parseCoordinate(station.latitude),
    parseCoordinate(station.longitude),
    station.is_city === 't' ? 1 : 0,
  ];
}

function getImportance(station) {
  return Number(station.is_main_station === 't') * 2 + Number(station.is_city === 't');
}

// Main stations come first, because the first row wins where two stations share a name.
const stations = readCsv(getInputDirectory(), 'train_stations.csv')
  .filter((station) => station.name && station.time_zone)
  .sort((first, second) => getImportance(second) - getImportance(first));
writeTable('functions/data/stations.json', stations.map(toStationRow));

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function readCsv(inputDirectory, fileName) {
  return parse(readFileSync(path.join(inputDirectory, fileName)), { columns: true });
}

/** Writes `rows` as a JSON array with one row per line, so that a rebuild gives a readable diff. */
export function writeTable(projectPath, rows) {
  const outputPath = path.join(PROJECT_DIRECTORY, projectPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`${projectPath}: ${rows.length} rows`);
}

export function getInputDirectory() {
  const [inputDirectory] = process.argv.slice(2);
  if (!inputDirectory) throw new Error('Missing argument: inputDirectory');
  return inputDirectory;
}

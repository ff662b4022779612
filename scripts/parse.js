// Usage: npm run parse -- [--date YYYY-MM-DD] FILE...
// Prints one JSON line per file. `--date` supplies missing years where a file has no Date header.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { dateSchema } from '../functions/domain/fieldSchemas.js';
import { extractFromFile } from '../functions/src/extraction/index.js';

const USAGE = 'Usage: npm run parse -- [--date YYYY-MM-DD] FILE...';

async function parseFile(file, referenceDate) {
  // npm runs scripts from the project root and keeps the caller's directory in INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file));
  const startMs = performance.now();
  const result = await extractFromFile(content, { referenceDate });
  return { file, elapsedMs: Math.round(performance.now() - startMs), ...result };
}

const { values: options, positionals: files } = parseArgs({
  options: { date: { type: 'string', default: new Date().toISOString().slice(0, 10) } },
  allowPositionals: true,
});
if (files.length === 0 || !dateSchema.safeParse(options.date).success) {
  console.error(USAGE);
  process.exit(2);
}
for (const file of files) {
  try {
    console.log(JSON.stringify(await parseFile(file, options.date)));
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}

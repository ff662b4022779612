// Usage: node scripts/publishEmergencyCorrections.js <projectId> <inputFile>
// See docs/emergency-data.md for the file's format. It uses Application Default Credentials.
import { readFileSync } from 'node:fs';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { embassySchema, emergencyInfoSchema } from '../functions/domain/emergency.js';

const correctionsSchema = z.strictObject({
  emergencyInfo: z.array(emergencyInfoSchema).default([]),
  embassies: z.array(embassySchema).default([]),
});

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function readCorrections(inputFile) {
  const { data, error } = correctionsSchema.safeParse(JSON.parse(readFileSync(inputFile, 'utf8')));
  if (error) exitWithError(`Invalid inputFile ${inputFile}:\n${z.prettifyError(error)}`);
  return data;
}

/** The stored embassies of each country and nationality that occurs in `embassies`. */
async function listReplacedEmbassies(firestore, embassies) {
  const queriesByPair = new Map(
    embassies.map(({ countryIso2, forNationality }) => [
      countryIso2 + forNationality,
      firestore
        .collection('embassies')
        .where('countryIso2', '==', countryIso2)
        .where('forNationality', '==', forNationality),
    ]),
  );
  const snapshots = await Promise.all([...queriesByPair.values()].map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

async function publishCorrections(firestore, { emergencyInfo, embassies }) {
  const batch = firestore.batch();
  for (const info of emergencyInfo) {
    batch.set(firestore.doc(`emergencyInfo/${info.countryIso2}`), info);
  }
  for (const { ref } of await listReplacedEmbassies(firestore, embassies)) batch.delete(ref);
  for (const embassy of embassies) batch.set(firestore.collection('embassies').doc(), embassy);
  await batch.commit();
  console.log(
    `emergencyInfo: ${emergencyInfo.length} written, embassies: ${embassies.length} written`,
  );
}

const [projectId, inputFile] = process.argv.slice(2);
if (!inputFile) exitWithError('Expected two arguments: projectId and inputFile');
const corrections = readCorrections(inputFile);
await publishCorrections(getFirestore(initializeApp({ projectId })), corrections);

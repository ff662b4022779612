import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../../dev/config.js';
import { seedUser } from '../../../dev/seedDocuments.js';
import { getCorrectionKey } from '../../../src/stores/emergencyStore.js';
import { admin } from '../../support/emulators.js';
import { startApp } from '../../support/startApp.js';
import { waitUntil } from '../../support/waitUntil.js';

// The codes from QM to QZ are reserved for private use, so these tests change no real country.
const PROVENANCE = { verifiedAt: '2027-02-01', isVerified: true, sources: ['Example ministry'] };

const buildEmbassy = (fields) => ({
  countryIso2: 'QN',
  forNationality: 'QO',
  phone: '+44 20 7946 0000',
  ...PROVENANCE,
  ...fields,
});

async function runPublishScript(corrections) {
  const directory = await mkdtemp(path.join(tmpdir(), 'corrections-'));
  const inputFile = path.join(directory, 'corrections.json');
  await writeFile(inputFile, JSON.stringify(corrections));
  const scriptArguments = ['scripts/publishEmergencyCorrections.js', PROJECT_ID, inputFile];
  return promisify(execFile)(process.execPath, scriptArguments, { env: process.env }).finally(() =>
    rm(directory, { recursive: true }),
  );
}

function getCorrections(app, ...keyParts) {
  return app.getUser().emergency.getState().correctionsByKey[getCorrectionKey(...keyParts)];
}

async function fetchCorrections(app, ...keyParts) {
  const stopWatching = app
    .getUser()
    .emergency.getState()
    .watchCorrections(...keyParts);
  return waitUntil(() => getCorrections(app, ...keyParts)).finally(stopWatching);
}

test('published numbers are fetched, and are still there after a restart offline', async () => {
  const info = { countryIso2: 'QM', police: '071', ...PROVENANCE };
  await runPublishScript({ emergencyInfo: [info] });
  const app = await startApp(await seedUser(admin));

  await fetchCorrections(app, 'QM');
  app.device.setConnected(false);

  expect(getCorrections(await app.restart(), 'QM')).toMatchObject([info]);
});

test('publishing embassies replaces those of the same country and nationality only', async () => {
  await runPublishScript({
    embassies: [
      buildEmbassy({ name: 'Closed' }),
      buildEmbassy({ name: 'Other', forNationality: 'QP' }),
    ],
  });
  await runPublishScript({ embassies: [buildEmbassy({ name: 'Moved' })] });
  const app = await startApp(await seedUser(admin));

  expect(await fetchCorrections(app, 'QN', 'QO')).toMatchObject([{ name: 'Moved' }]);
  expect(await fetchCorrections(app, 'QN', 'QP')).toMatchObject([{ name: 'Other' }]);
});

test('a file with one invalid entry names the field and publishes nothing', async () => {
  const emergencyInfo = [
    { countryIso2: 'QR', police: '71', ...PROVENANCE },
    { countryIso2: 'QS', police: 71, ...PROVENANCE },
  ];

  await expect(runPublishScript({ emergencyInfo })).rejects.toThrow('emergencyInfo[1].police');
  expect((await admin.firestore.doc('emergencyInfo/QR').get()).exists).toBe(false);
});

test('the app skips a malformed document', async () => {
  await admin.firestore
    .doc('embassies/QT-valid')
    .set(buildEmbassy({ countryIso2: 'QT', name: 'Valid' }));
  await admin.firestore
    .doc('embassies/QT-malformed')
    .set(buildEmbassy({ countryIso2: 'QT', name: 7 }));
  const app = await startApp(await seedUser(admin));

  expect(await fetchCorrections(app, 'QT', 'QO')).toMatchObject([{ name: 'Valid' }]);
});

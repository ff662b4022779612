// `npm run dev`: the emulators, demo data, the mail host, the flight status timer and Expo.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { runFlightStatusRefresh } from '../functions/src/flights/index.js';
import { connectAdmin } from './admin.js';
import { MAIL_DOMAIN, PORTS } from './config.js';
import { seedDemoData } from './demoData.js';
import { startDevMailHost } from './mailHost.js';
import { PREVIEW_URL, runThenExit, startEmulators, startExpo } from './services.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '.emulator-data');
const FLIGHT_REFRESH_INTERVAL_MS = 60_000;

const INSTRUCTIONS = `
Fellowfare is starting. Ctrl+C stops everything.

  Browser preview     ${PREVIEW_URL}
  Test logins         ana@example.com (organizer), ben@, cleo@ and dara@example.com, or any new address.
                      The sign-in code is printed here. "Continue with Google" needs no code.
  Forwarding address  lisbondemo@${MAIL_DOMAIN}, on SMTP port ${PORTS.smtp}
  Forward a mail      npm run dev:mail -- dev/sample-confirmation.eml
  Reset the data      delete dev/.emulator-data while stopped
`;

/** The emulators do not run scheduled functions. */
function startFlightStatusTimer(admin) {
  const refreshStatuses = () => runFlightStatusRefresh(admin).catch(console.error);
  setInterval(refreshStatuses, FLIGHT_REFRESH_INTERVAL_MS);
  return refreshStatuses();
}

await runThenExit(async () => {
  const importArguments = existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : [];
  const emulators = await startEmulators({
    configFile: 'firebase.dev.json',
    extraArguments: [...importArguments, '--export-on-exit', DATA_DIRECTORY],
    output: 'inherit',
  });
  const admin = connectAdmin();
  if ((await admin.firestore.collection('users').limit(1).get()).empty) await seedDemoData(admin);
  await startDevMailHost();
  await startFlightStatusTimer(admin);
  console.log(INSTRUCTIONS);
  const expo = await startExpo({
    extraArguments: ['--dev-client', '--scheme', 'fellowfare'],
    stdio: 'inherit',
  });
  const [exitCode] = await Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);
  return exitCode;
});

import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { admin } from '../../support/emulators.js';
import { startApp } from '../../support/startApp.js';
import { pressButton, pressTab, renderApp } from './renderApp.js';

/** Seeds "Lisbon", which Ana organizes and Ben has joined. */
export async function seedGroupTrip(fields) {
  const [ana, ben] = await Promise.all([
    seedUser(admin),
    seedUser(admin, { displayName: 'Ben Example' }),
  ]);
  return { ana, ben, trip: await seedTrip(admin, { organizer: ana, members: [ben], ...fields }) };
}

/** Starts the app of `user` on a second device, without screens, and waits until it has `trip`. */
export async function startSecondClient(user, trip) {
  const app = await startApp(user);
  await app.waitForTrip(trip.id);
  return app;
}

export async function renderTripTab(user, tabName, adapters) {
  const app = await renderApp({ user, ...adapters });
  await pressButton(/Lisbon/);
  await pressTab(tabName);
  return app;
}

export function listStoredKeys(device, text) {
  return [...device.storage.valuesByKey]
    .filter(([key, value]) => key.includes(text) || value.includes(text))
    .map(([key]) => key);
}

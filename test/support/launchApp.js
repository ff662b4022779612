// Runs the app's stores without screens, for integration tests and benchmarks.
import { createStores } from '../../src/stores/createStores.js';
import { waitUntil } from './waitUntil.js';

const runningApps = new Set();

export function stopAllApps() {
  return Promise.all([...runningApps].map((app) => app.stop()));
}

/** Resolves once the signed-in user's stores have loaded from `device`. */
export async function launchApp(firebase, device) {
  const stores = createStores({ firebase, device });
  const stopStores = stores.startStores();
  const getUser = () => stores.session.getState().user;
  const app = {
    firebase,
    device,
    stores,
    getUser,
    getView: (tripId) => getUser().tripViews.getState().viewsById[tripId],
    getMutations: () => getUser().queue.getState().mutations,
    get actions() {
      return getUser().actions;
    },
    waitForTrip: (tripId) =>
      waitUntil(() =>
        ['bookings', 'members'].every((part) => app.getView(tripId)?.hasLoaded(part)),
      ),
    waitForSync: () => waitUntil(() => app.getMutations().every(({ refusal }) => refusal)),
    stop() {
      runningApps.delete(app);
      return stopStores();
    },
    /** Resolves to a new app that shares only the device and the session with this one. */
    async restart(nextFirebase = firebase) {
      await app.stop();
      return launchApp(nextFirebase, device);
    },
  };
  runningApps.add(app);
  await waitUntil(getUser, { intervalMs: 1 });
  return app;
}

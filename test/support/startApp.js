import { connectClient } from './emulators.js';
import { createFakeDevice } from './fakeDevice.js';
import { launchApp, stopAllApps } from './launchApp.js';

/** Starts an app signed in as `user`. `ports` overrides the emulators' ports. */
export async function startApp(user, { device = createFakeDevice(), ports } = {}) {
  return launchApp(await connectClient(user, { ports }), device);
}

afterEach(stopAllApps);

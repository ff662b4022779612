// Connections to the emulators for one test file. Tests use random ids and never clear data.
import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { connectAdmin } from '../../dev/admin.js';
import { createEmulatorClients } from '../../dev/firebaseClients.js';

// Under concurrent writes the Firestore emulator occasionally corrupts a gRPC stream ("Received
// message larger than max"), fails a write with UNKNOWN, or loses a write made while a listener is
// being registered. Each failed attempt is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

/** The functions' context on the project that the Functions emulator serves. */
export const admin = connectAdmin();

/** The same context on a project without triggers, for calling handlers on bulk data. */
export const triggerlessAdmin = connectAdmin('demo-fellowfare-triggerless');

const openClients = [];

/** Returns the app's Firebase clients, signed in as `user` if given, and `callFunction(name, input)`. */
export async function connectClient(user, options) {
  const clients = createEmulatorClients({ appName: randomUUID(), ...options });
  openClients.push(clients);
  if (user) await signInWithCustomToken(clients.auth, await admin.auth.createCustomToken(user.id));
  return {
    ...clients,
    callFunction: async (name, input) => (await httpsCallable(clients.functions, name)(input)).data,
  };
}

afterAll(async () => {
  for (const { app, firestore } of openClients) {
    await terminate(firestore);
    await deleteApp(app);
  }
  for (const { adminApp, firestore } of [admin, triggerlessAdmin]) {
    await firestore.terminate();
    await deleteAdminApp(adminApp);
  }
});

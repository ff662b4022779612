import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from './config.js';
import { createDevContext } from './functions/context.js';

/** Returns the functions' context for use in a script or test. It never reaches a real project. */
export function connectAdmin(projectId = PROJECT_ID) {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`Environment variable ${name} is not set`);
  }
  const adminApp = initializeApp({ projectId }, projectId);
  return { adminApp, ...createDevContext(adminApp) };
}

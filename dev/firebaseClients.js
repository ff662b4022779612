import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { PORTS, PROJECT_ID } from './config.js';

/** Returns `{ app, auth, firestore, functions }` connected to the emulators on `host`. */
export function createEmulatorClients({ host = '127.0.0.1', ports = PORTS, appName, persistence }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, {});
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { app, auth, firestore, functions };
}

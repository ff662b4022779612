export const PROJECT_ID = 'demo-fellowfare';
export const MAIL_DOMAIN = 'trips.example.com';
export const LINK_BASE_URL = 'https://trips.example.com';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, expo: 8081 };
export const FUNCTIONS_URL = `http://127.0.0.1:${PORTS.functions}/${PROJECT_ID}/us-central1`;

/** Points the Firebase SDKs of a Node process at the emulators and disables their network probes. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export const MAIL_SIGNING_SECRET = 'development-mail-signing-secret';

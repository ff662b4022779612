import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAlertPushSender } from '../../functions/src/adapters/alertPushSender.js';
import { createTicketReader } from '../../functions/src/adapters/ticketReader.js';
import { MAIL_SIGNING_SECRET } from '../config.js';
import { createRecordingMailSender, createRecordingPushSender } from './recordingSenders.js';
import { createScriptedFlightStatusSource } from './scriptedFlightStatusSource.js';

/** The argument of `createFunctions` for the emulators. */
export function createDevContext(adminApp) {
  const firestore = getFirestore(adminApp);
  return {
    firestore,
    auth: getAuth(adminApp),
    mailSender: createRecordingMailSender(firestore),
    pushSender: createRecordingPushSender(firestore, createAlertPushSender(firestore)),
    ticketReader: createTicketReader(),
    flightStatusSource: createScriptedFlightStatusSource(),
    config: {
      mailSigningSecret: MAIL_SIGNING_SECRET,
      secretNames: { mailSigning: [], smtp: [], flightSource: [] },
      appLinks: {
        appleAppId: 'DEVTEAM123.app.fellowfare',
        androidPackage: 'app.fellowfare',
        androidCertificateFingerprints: [],
        appStoreUrl: null,
        playStoreUrl: null,
      },
    },
  };
}

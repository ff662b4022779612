// The production entry. docs/deployment.md lists the settings and secrets.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAlertPushSender } from './src/adapters/alertPushSender.js';
import { createHttpFlightStatusSource } from './src/adapters/httpFlightStatusSource.js';
import { createSmtpMailSender } from './src/adapters/smtpMailSender.js';
import { createTicketReader } from './src/adapters/ticketReader.js';
import { createFunctions } from './src/createFunctions.js';

// A secret is in the environment only of the functions that list its name.
const { env } = process;
const adminApp = initializeApp();
const firestore = getFirestore(adminApp);

const context = {
  firestore,
  auth: getAuth(adminApp),
  mailSender: createSmtpMailSender({ url: env.SMTP_URL, from: env.MAIL_FROM }),
  pushSender: createAlertPushSender(firestore),
  ticketReader: createTicketReader(),
  flightStatusSource: createHttpFlightStatusSource({
    url: env.FLIGHT_STATUS_URL,
    token: env.FLIGHT_STATUS_TOKEN,
  }),
  config: {
    mailSigningSecret: env.MAIL_SIGNING_SECRET,
    secretNames: {
      mailSigning: ['MAIL_SIGNING_SECRET'],
      smtp: ['SMTP_URL'],
      flightSource: ['FLIGHT_STATUS_TOKEN'],
    },
    appLinks: {
      appleAppId: env.APPLE_APP_ID,
      androidPackage: 'app.fellowfare',
      androidCertificateFingerprints: env.ANDROID_CERTIFICATE_FINGERPRINTS?.match(/[^,\s]+/g) ?? [],
      appStoreUrl: env.APP_STORE_URL,
      playStoreUrl: env.PLAY_STORE_URL,
    },
  },
};

export const {
  sendSignInCode,
  issueToken,
  ensureProfile,
  getServerTime,
  sendSenderCode,
  addSenderAddress,
  removeSenderAddress,
  syncDisplayName,
  deleteAccount,
  createTrip,
  deleteTrip,
  purgeDeletedTrips,
  getInvitePreview,
  joinTrip,
  resetInviteToken,
  removeMember,
  leaveTrip,
  serveInvitePage,
  updateMemberBooking,
  deleteMemberBooking,
  deleteWishItem,
  dismissWarning,
  recomputeWarnings,
  recomputeTripWarnings,
  saveImportedBookings,
  readTicket,
  inboundMail,
  settleInboxItems,
  refreshFlightStatus,
} = createFunctions(context);

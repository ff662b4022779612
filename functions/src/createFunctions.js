import { createAuthFunctions } from './auth/index.js';
import { createBookingFunctions } from './bookings/index.js';
import { createFlightFunctions } from './flights/index.js';
import { createImportFunctions } from './imports/index.js';
import { createMailFunctions } from './mail/index.js';
import { createTripFunctions } from './trips/index.js';

/**
 * Builds every Cloud Function.
 *
 * @param context `{ firestore, auth, mailSender, pushSender, ticketReader, flightStatusSource, config }`
 */
export function createFunctions(context) {
  return {
    ...createAuthFunctions(context),
    ...createTripFunctions(context),
    ...createBookingFunctions(context),
    ...createImportFunctions(context),
    ...createMailFunctions(context),
    ...createFlightFunctions(context),
  };
}

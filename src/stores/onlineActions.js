import { PHOTO_LIMITS } from '../../functions/domain/limits.js';
import { callFunction } from '../services/functions.js';
import { ServiceError } from '../services/serviceError.js';
import { getDeviceDate } from '../utils/clock.js';

const DELETION_TIMEOUT_MS = 300_000;
const JOINED_TRIP_TIMEOUT_MS = 15_000;

/** Resolves once `store` satisfies `predicate`, or after `timeoutMs`. */
function waitForState(store, predicate, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = store.subscribe((state) => predicate(state) && finishWaiting());
    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    if (predicate(store.getState())) finishWaiting();
  });
}

/** The actions that need a connection. Each rejects with a ServiceError. */
export function createOnlineActions({ firebase, connection, tripViews, runTripExit }) {
  async function callOnline(name, input, options) {
    if (!connection.getState().isConnected)
      throw new ServiceError('unreachable', `Cannot call ${name} offline`);
    return callFunction(firebase, name, input, options);
  }

  return {
    getInvitePreview: (inviteToken) => callOnline('getInvitePreview', { inviteToken }),

    /** Resolves to the trip's id once the trip can be opened. */
    async joinTrip(inviteToken) {
      const { tripId } = await callOnline('joinTrip', { inviteToken });
      await waitForState(tripViews, ({ viewsById }) => viewsById[tripId], JOINED_TRIP_TIMEOUT_MS);
      return tripId;
    },

    resetInviteToken: (tripId) => callOnline('resetInviteToken', { tripId }),
    removeMember: (tripId, memberId) => callOnline('removeMember', { tripId, memberId }),
    leaveTrip: (tripId) => runTripExit([tripId], () => callOnline('leaveTrip', { tripId })),
    deleteTrip: (tripId) =>
      runTripExit([tripId], () =>
        callOnline('deleteTrip', { tripId }, { timeout: DELETION_TIMEOUT_MS }),
      ),

    /** Resolves to the bookings on the ticket. Nothing is saved. */
    async readTicket(imageBase64) {
      const input = { imageBase64, referenceDate: getDeviceDate() };
      return (await callOnline('readTicket', input, { timeout: PHOTO_LIMITS.timeoutMs })).bookings;
    },
    saveImportedBookings: (tripId, bookings) =>
      callOnline('saveImportedBookings', { tripId, bookings }),

    sendSenderCode: (email) => callOnline('sendSenderCode', { email }),
    addSenderAddress: (email, code) => callOnline('addSenderAddress', { email, code }),
    removeSenderAddress: (email) => callOnline('removeSenderAddress', { email }),

    deleteAccountData: () =>
      runTripExit(Object.keys(tripViews.getState().viewsById), () =>
        callOnline('deleteAccount', {}, { timeout: DELETION_TIMEOUT_MS }),
      ),
  };
}

// Flight statuses for tests and screenshots.
import { toDocumentData } from '../functions/domain/documents.js';
import { getFlightKey } from '../functions/domain/flightStatus.js';
import { addMinutes } from '../functions/domain/time.js';

/** A status of `booking`: by default a delay of 25 minutes at gate A14, fetched 2 minutes ago. */
export function buildFlightStatus(
  booking,
  { state = 'delayed', delayMinutes = 25, ...fields } = {},
) {
  return {
    tripId: booking.tripId,
    bookingId: booking.id,
    flightKey: getFlightKey(booking),
    state,
    lastKnownState: state,
    estDeparture: addMinutes(booking.startAt, delayMinutes),
    estArrival: addMinutes(booking.endAt, delayMinutes),
    gate: 'A14',
    fetchedAt: addMinutes(new Date().toISOString(), -2),
    ...fields,
  };
}

export function seedFlightStatus({ firestore }, booking, fields) {
  const status = buildFlightStatus(booking, fields);
  return firestore.doc(`flightStatus/${booking.id}`).set(toDocumentData(status));
}

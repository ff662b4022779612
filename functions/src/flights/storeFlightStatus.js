import { fromSnapshot, toDocumentData } from '../../domain/documents.js';
import { getCurrentFlightStatus, getFlightKey } from '../../domain/flightStatus.js';

const EMPTY_STATUS = {
  lastKnownState: null,
  estDeparture: null,
  estArrival: null,
  gate: null,
  fetchedAt: null,
};

/** Without a `report`, only `state` changes. A report that omits the gate keeps the known one. */
function buildStatus(booking, previousStatus, report, now) {
  const { id, ...knownFields } = previousStatus ?? EMPTY_STATUS;
  const reportedFields = report && {
    ...report,
    lastKnownState: report.state,
    gate: report.gate ?? knownFields.gate,
    fetchedAt: now,
  };
  return {
    ...knownFields,
    tripId: booking.tripId,
    bookingId: booking.id,
    flightKey: getFlightKey(booking),
    state: 'unknown',
    ...reportedFields,
  };
}

/**
 * Stores `report`, null for a failed fetch, and returns `{ booking, previousStatus, status }`. Of
 * overlapping runs, only one sees each change. Returns null, storing nothing, if the booking or its
 * trip is gone, it is now another flight, or a run that started no earlier has stored a report.
 */
export function storeFlightStatus(firestore, fetchedBooking, report, now) {
  const statusReference = firestore.doc(`flightStatus/${fetchedBooking.id}`);
  return firestore.runTransaction(async (transaction) => {
    const [trip, bookingSnapshot, statusSnapshot] = await transaction.getAll(
      firestore.doc(`trips/${fetchedBooking.tripId}`),
      firestore.doc(`bookings/${fetchedBooking.id}`),
      statusReference,
    );
    if (!trip.exists || trip.get('deletedAt') || !bookingSnapshot.exists) return null;
    const booking = fromSnapshot(bookingSnapshot);
    if (getFlightKey(booking) !== getFlightKey(fetchedBooking)) return null;

    const storedStatus = statusSnapshot.exists ? fromSnapshot(statusSnapshot) : null;
    const previousStatus = getCurrentFlightStatus(booking, storedStatus);
    if (previousStatus?.fetchedAt >= now) return null;
    if (!report && previousStatus?.state === 'unknown') return null;
    const status = buildStatus(booking, previousStatus, report, now);
    transaction.set(statusReference, toDocumentData(status));
    return { booking, previousStatus, status };
  });
}

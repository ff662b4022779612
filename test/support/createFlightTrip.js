import { buildFlight } from '../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../dev/seedDocuments.js';
import { toDocumentData } from '../../functions/domain/documents.js';
import { getFlightKey } from '../../functions/domain/flightStatus.js';
import { addMinutes } from '../../functions/domain/time.js';
import { admin } from './emulators.js';

/** A new user's trip with one flight, and the writes that the server makes about that flight. */
export async function createFlightTrip({ hoursToDeparture = 48 } = {}) {
  const user = await seedUser(admin);
  const trip = await seedTrip(admin, { organizer: user });
  const startAt = addMinutes(new Date().toISOString(), hoursToDeparture * 60);
  const [flight] = await seedBookings(admin, trip, [
    buildFlight({ startAt, endAt: addMinutes(startAt, 160) }),
  ]);
  const target = { tripId: trip.id, bookingId: flight.id };

  return {
    user,
    trip,
    flight,

    /** Resolves to the alert's document reference. */
    sendAlert: (title, fields) =>
      admin.firestore.collection('alerts').add({
        ...target,
        userId: user.id,
        kind: 'delay',
        title,
        body: 'LHR → LIS now departs later.',
        createdAt: new Date(),
        readAt: null,
        ...fields,
      }),

    writeStatus: (state, fields) =>
      admin.firestore.doc(`flightStatus/${flight.id}`).set(
        toDocumentData({
          ...target,
          flightKey: getFlightKey(flight),
          state,
          lastKnownState: state,
          ...fields,
        }),
      ),
  };
}

import { forwardMail } from '../../dev/forwardMail.js';
import { seedTrip, seedUser } from '../../dev/seedDocuments.js';
import { fromSnapshot } from '../../functions/domain/documents.js';
import { buildConfirmationMail } from '../fixtures/mail/confirmationMail.js';

/** Seeds a trip of `organizer` and `member`, with functions that mail it at `port` and read it back. */
export async function createImportTrip(context, { port, ...tripFields } = {}) {
  const [organizer, member] = await Promise.all(
    ['Ana Example', 'Ben Example'].map((displayName) => seedUser(context, { displayName })),
  );
  const trip = await seedTrip(context, { organizer, members: [member], ...tripFields });
  const listDocuments = async (collection) => {
    const query = context.firestore.collection(collection).where('tripId', '==', trip.id);
    return (await query.get()).docs.map(fromSnapshot);
  };
  return {
    trip,
    organizer,
    member,
    listDocuments,
    listBookings: () => listDocuments('bookings'),
    listInboxItems: () => listDocuments('inboundEmails'),
    forward: async (reservations, { date, ...options } = {}) =>
      forwardMail({
        port,
        from: member.email,
        to: trip.inboxAlias,
        content: await buildConfirmationMail(reservations, { date }),
        ...options,
      }),
  };
}

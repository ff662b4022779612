import { randomUUID } from 'node:crypto';
import { partialBookingSchema } from '../../../functions/domain/bookingSchema.js';
import { planImport } from '../../../functions/domain/importPlan.js';
import { addMinutes } from '../../../functions/domain/time.js';

export const ORIGINAL_MAIL_DATE = '2027-03-01T09:00:00.000Z';
export const LATER_MAIL_DATE = '2027-03-05T09:00:00.000Z';
// Imports and edits happen from this instant on, after both mails were issued.
const START_INSTANT = '2027-03-10T09:00:00.000Z';
export const MAIL_DATE_AFTER_EDITS = '2027-03-11T09:00:00.000Z';

function toExtractedBooking(booking) {
  const { reviewState, reviewFields = [], barcodes = [], isCancelled = false } = booking;
  const content = { ...partialBookingSchema.parse(booking), barcodes, isCancelled };
  return { ...content, reviewState, reviewFields, fingerprint: JSON.stringify(content) };
}

/** A trip in memory, organized by `ana`, that applies each import plan to its `bookings`. */
export function createTestTrip(manualBookings = []) {
  let now = START_INSTANT;
  const advanceClock = () => (now = addMinutes(now, 1));
  const bookingsById = new Map(
    manualBookings.map((booking) => [booking.id, { createdBy: 'ana', ...booking, updatedAt: now }]),
  );
  return {
    get bookings() {
      return [...bookingsById.values()];
    },
    importMail(mailBookings, { userId = 'ana', issuedAt = ORIGINAL_MAIL_DATE } = {}) {
      const outcomes = planImport(this.bookings, mailBookings.map(toExtractedBooking), {
        tripId: 'trip',
        userId,
        isOrganizer: userId === 'ana',
        source: 'email',
        issuedAt,
        now: advanceClock(),
        nearbyBookings: this.bookings,
        createId: randomUUID,
      });
      for (const { booking } of outcomes) bookingsById.set(booking.id, booking);
      return outcomes;
    },
    editByHand({ details, ...fields }) {
      const [booking] = this.bookings;
      bookingsById.set(booking.id, {
        ...booking,
        ...fields,
        details: { ...booking.details, ...details },
        updatedAt: advanceClock(),
      });
    },
  };
}

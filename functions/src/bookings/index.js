import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { z } from 'zod';
import { bookingSchema } from '../../domain/bookingSchema.js';
import { idSchema, instantSchema } from '../../domain/fieldSchemas.js';
import { defineCallable } from '../common/callable.js';
import { createKeyedQueue } from '../common/keyedQueue.js';
import { deleteMemberBooking, updateMemberBooking } from './memberBookings.js';
import { dismissWarning, refreshWarnings } from './storedWarnings.js';

const bookingInput = z.object({ tripId: idSchema, bookingId: idSchema });
const editInput = bookingInput.extend({ content: bookingSchema, editedAt: instantSchema });
const dismissalInput = z.object({
  tripId: idSchema,
  key: z.string().min(1).max(20_000),
  dismissed: z.boolean(),
});

function haveDatesChanged({ before, after }) {
  return ['startDate', 'endDate'].some((field) => before.get(field) !== after.get(field));
}

export function createBookingFunctions(context) {
  // An instance handles many events at once. Queued by trip, the first event of a burst recomputes
  // and the rest find their change already reflected.
  const enqueueTask = createKeyedQueue();
  const enqueueRefresh = (tripId, changeTime) =>
    enqueueTask(tripId, () => refreshWarnings(context, { tripId, changeTime }));

  return {
    updateMemberBooking: defineCallable(editInput, (input) => updateMemberBooking(context, input)),
    deleteMemberBooking: defineCallable(bookingInput, (input) =>
      deleteMemberBooking(context, input),
    ),
    dismissWarning: defineCallable(dismissalInput, (input) => dismissWarning(context, input)),
    recomputeWarnings: onDocumentWritten(
      { document: 'bookings/{bookingId}', retry: true },
      ({ data: { before, after } }) =>
        enqueueRefresh(after.get('tripId') ?? before.get('tripId'), after.updateTime),
    ),
    recomputeTripWarnings: onDocumentWritten(
      { document: 'trips/{tripId}', retry: true },
      ({ data, params }) =>
        haveDatesChanged(data) && enqueueRefresh(params.tripId, data.after.updateTime),
    ),
  };
}

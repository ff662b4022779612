import { z } from 'zod';
import { barcodeSchema, bookingSchema } from '../../domain/bookingSchema.js';
import { dateSchema, idSchema } from '../../domain/fieldSchemas.js';
import { MAX_LENGTH } from '../../domain/limits.js';
import { defineCallable } from '../common/callable.js';
import { readTicket } from './readTicket.js';
import { saveImportedBookings } from './saveImportedBookings.js';

// A 64-megapixel image decodes to 192 MB, beside the OCR engine.
const READ_TICKET_OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 2, timeoutSeconds: 60 };

const readTicketSchema = z.object({ imageBase64: z.string().min(1), referenceDate: dateSchema });

const barcodesSchema = z.object({
  barcodes: z.array(barcodeSchema).max(MAX_LENGTH.list).default([]),
});
const saveImportedBookingsSchema = z.object({
  tripId: idSchema,
  bookings: z.array(bookingSchema.and(barcodesSchema)).min(1).max(MAX_LENGTH.list),
});

export function createImportFunctions(context) {
  return {
    readTicket: defineCallable(
      readTicketSchema,
      (input) => readTicket(context, input),
      READ_TICKET_OPTIONS,
    ),
    saveImportedBookings: defineCallable(saveImportedBookingsSchema, (input) =>
      saveImportedBookings(context, input),
    ),
  };
}

import { z } from 'zod';
import { normalizeFlightNumber } from './airlines.js';
import {
  dateSchema,
  defineOptional,
  defineOptionalText,
  defineRequiredText,
  instantSchema,
  timeSchema,
  timeZoneSchema,
} from './fieldSchemas.js';
import { MAX_LENGTH } from './limits.js';

// Example: "TP1351".
const FLIGHT_NUMBER = /^[A-Z0-9]{2,3}\d{1,4}$/;
// Example: "LIS".
const IATA_CODE = /^[A-Z]{3}$/;

export const BOOKING_TYPES = ['flight', 'hotel', 'train', 'car'];
export const BARCODE_FORMATS = ['aztec', 'pdf417', 'qr', 'datamatrix', 'code128'];

function defineTextList(maxLength) {
  return z
    .array(defineRequiredText(maxLength, 'Remove the empty entry'))
    .max(MAX_LENGTH.list, `Add at most ${MAX_LENGTH.list}`)
    .default([]);
}

const text = defineOptionalText(MAX_LENGTH.text);
const address = defineOptionalText(MAX_LENGTH.address);
const seats = defineTextList(MAX_LENGTH.code);
const iata = defineOptional(
  z.string().trim().toUpperCase().regex(IATA_CODE, 'An airport code has 3 letters'),
);
const flightNumber = defineOptional(
  z
    .string()
    .overwrite(normalizeFlightNumber)
    .regex(FLIGHT_NUMBER, 'Enter a flight number like TP1351'),
);

const DETAIL_FIELDS = {
  flight: { airline: text, flightNumber, fromIata: iata, toIata: iata, seats, baggage: text },
  hotel: {
    name: text,
    address,
    checkIn: defineOptional(dateSchema),
    checkOut: defineOptional(dateSchema),
    checkInTime: defineOptional(timeSchema),
    checkOutTime: defineOptional(timeSchema),
  },
  train: {
    operator: text,
    trainNumber: defineOptionalText(MAX_LENGTH.code),
    fromStation: text,
    toStation: text,
    coach: defineOptionalText(MAX_LENGTH.code),
    seats,
  },
  car: { company: text, pickupPlace: address, dropoffPlace: address },
};

const COMMON_FIELDS = {
  title: defineRequiredText(MAX_LENGTH.text, 'Enter a title'),
  startAt: defineOptional(instantSchema),
  startTz: defineOptional(timeZoneSchema),
  endAt: defineOptional(instantSchema),
  endTz: defineOptional(timeZoneSchema),
  confirmationCode: defineOptionalText(MAX_LENGTH.code),
  travelers: defineTextList(MAX_LENGTH.text),
  notes: defineOptionalText(MAX_LENGTH.notes),
};

/** The fields of a booking that its form edits. */
export const CONTENT_FIELD_NAMES = ['type', ...Object.keys(COMMON_FIELDS), 'details'];

const REQUIRED_FIELD_MESSAGES = {
  flight: {
    flightNumber: 'Enter the flight number',
    fromIata: 'Choose the departure airport',
    toIata: 'Choose the arrival airport',
    startAt: 'Choose the departure date and time',
  },
  hotel: {
    name: 'Enter the name of the stay',
    checkIn: 'Choose the check-in date',
    checkOut: 'Choose the check-out date',
  },
  train: {
    fromStation: 'Enter the departure station',
    toStation: 'Enter the arrival station',
    startAt: 'Choose the departure date and time',
  },
  car: { pickupPlace: 'Enter the pick-up place', startAt: 'Choose the pick-up date and time' },
};

/**
 * Returns `{ field, message }` for each required field that is missing and each pair of times that
 * is out of order. `field` is a key of the booking or of its details.
 */
export function listBookingProblems(booking) {
  const { type, startAt, endAt, details } = booking;
  const problems = Object.entries(REQUIRED_FIELD_MESSAGES[type])
    .filter(([field]) => !(booking[field] ?? details[field]))
    .map(([field, message]) => ({ field, message }));
  if (type === 'hotel') {
    if (details.checkIn && details.checkOut && details.checkOut <= details.checkIn) {
      problems.push({ field: 'checkOut', message: 'Check-out must be after check-in' });
    }
  } else if (startAt && endAt && endAt < startAt) {
    const message =
      type === 'car' ? 'Drop-off can’t be before pick-up' : 'Arrival can’t be before departure';
    problems.push({ field: 'endAt', message });
  }
  return problems;
}

/** Booking content with valid types and sizes. Required fields may be null, as after an import. */
export const partialBookingSchema = z
  .discriminatedUnion(
    'type',
    BOOKING_TYPES.map((type) =>
      z.object({ type: z.literal(type), ...COMMON_FIELDS, details: z.object(DETAIL_FIELDS[type]) }),
    ),
  )
  .refine(({ startAt, startTz }) => !startAt || startTz, {
    path: ['startTz'],
    error: 'Choose a time zone',
  })
  .refine(({ endAt, endTz }) => !endAt || endTz, { path: ['endTz'], error: 'Choose a time zone' });

/** Booking content that a user may save. */
export const bookingSchema = partialBookingSchema.superRefine((booking, context) => {
  for (const { field, message } of listBookingProblems(booking)) {
    const path = field in booking ? [field] : ['details', field];
    context.addIssue({ code: 'custom', path, message });
  }
});

export const barcodeSchema = z.object({
  format: z.enum(BARCODE_FORMATS),
  // One character per byte (ISO 8859-1), so that binary payloads survive storage as text.
  payload: z.string().min(1).max(MAX_LENGTH.barcodePayload),
  traveler: text,
});

import { z } from 'zod';
import { dateSchema, defineOptional, defineRequiredText } from './fieldSchemas.js';
import { MAX_LENGTH, TRIP_LIMITS } from './limits.js';
import { getDaysBetween } from './time.js';

export const TRIP_COLORS = ['gold', 'blue', 'green', 'red', 'purple', 'teal'];

function countNights({ startDate, endDate }) {
  return startDate && endDate ? getDaysBetween(startDate, endDate) : 0;
}

/** The fields of a trip that its form edits. */
export const tripSchema = z
  .object({
    name: defineRequiredText(MAX_LENGTH.tripName, 'Give the trip a name'),
    startDate: defineOptional(dateSchema),
    endDate: defineOptional(dateSchema),
    color: defineOptional(z.enum(TRIP_COLORS)),
  })
  .refine((trip) => countNights(trip) >= 0, {
    path: ['endDate'],
    error: 'The trip can’t end before it starts',
  })
  .refine((trip) => countNights(trip) <= TRIP_LIMITS.nights, {
    path: ['endDate'],
    error: `A trip can last up to ${TRIP_LIMITS.nights} nights`,
  });

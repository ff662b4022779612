import { z } from 'zod';
import { defineOptional, defineOptionalText } from '../../domain/fieldSchemas.js';
import { MAX_LENGTH } from '../../domain/limits.js';
import { getMinutesBetween } from '../../domain/time.js';

// An estimate further than this from the scheduled departure belongs to another flight.
const MAX_ESTIMATE_DISTANCE_MINUTES = 72 * 60;

function defineResponseSchema({ scheduledDeparture }) {
  const estimateSchema = defineOptional(
    z.iso
      .datetime({ offset: true })
      .transform((instant) => new Date(instant).toISOString())
      .refine(
        (instant) =>
          Math.abs(getMinutesBetween(scheduledDeparture, instant)) <= MAX_ESTIMATE_DISTANCE_MINUTES,
        `Estimate is too far from scheduledDeparture ${scheduledDeparture}`,
      ),
  );
  return z.object({
    state: z.enum(['scheduled', 'delayed', 'departed', 'landed', 'cancelled']),
    estDeparture: estimateSchema,
    estArrival: estimateSchema,
    gate: defineOptionalText(MAX_LENGTH.code),
  });
}

/**
 * The `FlightStatusSource` that calls `url` as docs/flight-status.md specifies. `fetchStatus`
 * resolves to null for a flight without a status, and for every flight if `url` is empty.
 */
export function createHttpFlightStatusSource({ url, token }) {
  return {
    async fetchStatus(flight, { signal }) {
      if (!url) return null;
      const requestUrl = new URL(url);
      for (const [name, value] of Object.entries(flight)) {
        if (value) requestUrl.searchParams.set(name, value);
      }
      const response = await fetch(requestUrl, {
        headers: { accept: 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        signal,
      });
      if (response.ok) return defineResponseSchema(flight).parse(await response.json());
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`${requestUrl.origin} answered with status ${response.status}`);
    },
  };
}
